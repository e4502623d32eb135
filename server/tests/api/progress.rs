use serde_json::{Value, json};

use crate::clinic::*;
use crate::support::*;

/// Returns each schedule range as its first date, last date and weekdays.
async fn get_ranges(clinic: &Clinic) -> Value {
    let progress = clinic.read("/progress").await;
    let ranges = progress["schedules"].as_array().unwrap().iter();
    ranges
        .map(|range| {
            json!([
                range["effectiveFrom"],
                range["effectiveTo"],
                range["weekdays"]
            ])
        })
        .collect()
}

async fn revise_weekdays(clinic: &Clinic, weekdays: Value) {
    let base = clinic.get_program().await;
    clinic
        .revise(&base, |input| input["weekdays"] = weekdays)
        .await
        .expect_ok();
}

#[tokio::test]
async fn edited_weekdays_apply_from_tomorrow() {
    let clinic = Clinic::start_with_program().await;
    clinic.advance_days(2);
    revise_weekdays(&clinic, json!([2])).await;
    let expected = json!([
        ["2027-03-01", "2027-03-03", [1, 3, 5]],
        ["2027-03-04", null, [2]]
    ]);
    assert_eq!(get_ranges(&clinic).await, expected);
}

#[tokio::test]
async fn tomorrow_is_in_the_patients_time_zone() {
    let clinic = Clinic::start_with_program().await;
    clinic
        .patient
        .patch("/me", json!({ "timeZone": "Australia/Sydney" }))
        .await
        .expect_ok();
    clinic.app.clock.set(parse_time("2027-03-01T20:00:00Z"));
    revise_weekdays(&clinic, json!([2])).await;
    assert_eq!(clinic.get_program().await["effectiveFrom"], "2027-03-03");
}

#[tokio::test]
async fn a_version_replaced_on_the_day_of_its_creation_has_no_range() {
    let clinic = Clinic::start_with_program().await;
    revise_weekdays(&clinic, json!([2])).await;
    revise_weekdays(&clinic, json!([4])).await;
    let expected = json!([
        ["2027-03-01", "2027-03-01", [1, 3, 5]],
        ["2027-03-02", null, [4]]
    ]);
    assert_eq!(get_ranges(&clinic).await, expected);
}

#[tokio::test]
async fn a_first_program_covers_its_past_start_date() {
    let clinic = Clinic::start().await;
    clinic
        .assign(json!({ "startDate": "2027-02-22" }))
        .await
        .expect_ok();
    assert_eq!(
        get_ranges(&clinic).await,
        json!([["2027-02-22", null, [1, 3, 5]]])
    );
}

#[tokio::test]
async fn a_past_start_date_leaves_covered_dates_with_the_earlier_program() {
    let clinic = Clinic::start_with_program().await;
    clinic.advance_days(7);
    clinic
        .assign(json!({ "startDate": "2027-03-03", "weekdays": [2] }))
        .await
        .expect_ok();
    let expected = json!([
        ["2027-03-01", "2027-03-07", [1, 3, 5]],
        ["2027-03-08", null, [2]]
    ]);
    assert_eq!(get_ranges(&clinic).await, expected);
}

#[tokio::test]
async fn a_future_start_date_ends_the_current_program_now() {
    let clinic = Clinic::start_with_program().await;
    clinic.advance_days(2);
    clinic
        .assign(json!({ "startDate": "2027-03-15", "weekdays": [2] }))
        .await
        .expect_ok();
    let expected = json!([
        ["2027-03-01", "2027-03-02", [1, 3, 5]],
        ["2027-03-15", null, [2]]
    ]);
    assert_eq!(get_ranges(&clinic).await, expected);
}

#[tokio::test]
async fn a_day_already_done_stays_scheduled_when_the_program_ends() {
    let clinic = Clinic::start_with_program().await;
    clinic.complete_session(&[(1, 1), (1, 1)]).await;
    clinic.end_link().await;
    assert_eq!(
        get_ranges(&clinic).await,
        json!([["2027-03-01", "2027-03-01", [1, 3, 5]]])
    );
}

#[tokio::test]
async fn a_start_date_that_has_not_passed_can_move() {
    let clinic = Clinic::start().await;
    let base = clinic
        .assign(json!({ "startDate": "2027-03-08" }))
        .await
        .expect_ok();
    clinic
        .revise(&base, |input| input["startDate"] = json!("2027-03-03"))
        .await
        .expect_ok();
    assert_eq!(
        get_ranges(&clinic).await,
        json!([["2027-03-03", null, [1, 3, 5]]])
    );
}

#[tokio::test]
async fn a_summary_counts_completed_logs_and_ignores_absent_scores() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.complete_session(&[(2, 4), (3, 5)]).await;
    clinic
        .save_log(&session, 2, json!({ "completed": false }))
        .await
        .expect_ok();
    let expected = json!([{
        "id": session.id,
        "programId": session.program["id"],
        "scheduledDate": "2027-03-01",
        "status": "completed",
        "completedCount": 2,
        "exerciseCount": 3,
        "pain": 3,
        "rpe": 4.5,
    }]);
    assert_eq!(clinic.review("/progress").await["sessions"], expected);
}
