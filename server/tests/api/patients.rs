use serde_json::{Value, json};
use uuid::Uuid;

use crate::clinic::*;

#[tokio::test]
async fn a_new_patient_has_no_program_score_or_alert() {
    let clinic = Clinic::start().await;
    let overview = clinic.review("").await;
    for field in ["program", "latestPain", "openAlert", "lastSessionDate"] {
        assert_eq!(overview[field], Value::Null, "{field}");
    }
}

#[tokio::test]
async fn latest_pain_is_the_newest_by_event_time_among_logs_and_entries() {
    let clinic = Clinic::start_with_program().await;
    clinic.complete_session(&[(2, 4)]).await;
    let earlier = json!({ "pain": 5, "createdAt": "2027-02-28T09:00:00Z" });
    clinic.save_entry(Uuid::new_v4(), earlier).await.expect_ok();
    assert_eq!(clinic.review("").await["latestPain"]["pain"], 2);
    clinic.advance_days(1);
    clinic
        .save_entry(Uuid::new_v4(), json!({ "pain": 4 }))
        .await
        .expect_ok();
    assert_eq!(clinic.review("").await["latestPain"]["pain"], 4);
}

#[tokio::test]
async fn a_row_names_the_highest_open_score_and_counts_recommendations() {
    let clinic = Clinic::start_with_program().await;
    clinic.complete_session(&[(7, 4), (9, 4)]).await;
    let row = &clinic.clinician.get("/patients").await.expect_ok()[0];
    assert_eq!(row["openAlert"]["pain"], 9);
    assert_eq!(row["openAlert"]["exerciseName"], "Heel Slide");
    assert_eq!(row["pendingRecommendationCount"], 2);
}

#[tokio::test]
async fn a_row_carries_the_last_eight_days_and_the_last_session_date() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.complete_session(&[(2, 4)]).await;
    clinic.advance_days(7);
    assert_eq!(
        pluck(&clinic.review("").await["recentProgress"]["sessions"], "id"),
        json!([session.id])
    );
    clinic.advance_days(1);
    let overview = clinic.review("").await;
    assert_eq!(overview["recentProgress"]["sessions"], json!([]));
    assert_eq!(overview["lastSessionDate"], "2027-03-01");
}
