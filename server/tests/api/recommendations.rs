use serde_json::{Value, json};

use crate::clinic::*;
use crate::support::*;

const EASY: (i16, i16) = (2, 4);

/// Completes three easy sessions of the first two exercises, which suggests progress for both.
async fn start_with_recommendations() -> (Clinic, Value) {
    let clinic = Clinic::start_with_program().await;
    for _ in 0..3 {
        clinic.complete_session(&[EASY, EASY]).await;
    }
    let recommendations = clinic.review("/recommendations").await;
    (clinic, recommendations)
}

async fn list_texts(clinic: &Clinic) -> Value {
    pluck(&clinic.review("/recommendations").await, "text")
}

async fn list_ids(clinic: &Clinic) -> Value {
    pluck(&clinic.review("/recommendations").await, "id")
}

async fn send_decision(clinic: &Clinic, recommendation: &Value, decision: &str) -> TestResponse {
    let path = format!(
        "/recommendations/{}/{decision}",
        parse_id(&recommendation["id"])
    );
    clinic.clinician.post_empty(&path).await
}

async fn revise_first_prescription(clinic: &Clinic, edit: impl FnOnce(&mut Value)) {
    let base = clinic.get_program().await;
    clinic
        .revise(&base, |input| edit(&mut input["prescriptions"][0]))
        .await
        .expect_ok();
}

#[tokio::test]
async fn the_third_easy_session_suggests_two_more_reps_with_its_rule_and_scores() {
    let (_clinic, recommendations) = start_with_recommendations().await;
    assert_eq!(recommendations[0]["text"], "Consider increasing reps to 12");
    assert!(
        recommendations[0]["ruleText"]
            .as_str()
            .unwrap()
            .contains("last 3 logs")
    );
    assert_eq!(
        pluck(&recommendations[0]["scores"], "rpe"),
        json!([4, 4, 4])
    );
}

#[tokio::test]
async fn a_partial_session_is_not_evaluated() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    clinic
        .save_log(&session, 0, json!({ "pain": 8 }))
        .await
        .expect_ok();
    clinic
        .save_session(&session, json!({ "status": "partial" }))
        .await
        .expect_ok();
    assert_eq!(list_texts(&clinic).await, json!([]));
}

#[tokio::test]
async fn a_further_easy_session_keeps_the_same_recommendation() {
    let (clinic, recommendations) = start_with_recommendations().await;
    clinic.complete_session(&[EASY, EASY]).await;
    assert_eq!(list_ids(&clinic).await, pluck(&recommendations, "id"));
}

#[tokio::test]
async fn one_high_log_suggests_one_set_fewer() {
    let clinic = Clinic::start_with_program().await;
    clinic.complete_session(&[(7, 4)]).await;
    assert_eq!(
        list_texts(&clinic).await,
        json!(["Consider reducing sets to 2"])
    );
}

#[tokio::test]
async fn a_high_log_withdraws_pending_progress_at_once() {
    let (clinic, recommendations) = start_with_recommendations().await;
    let session = clinic.start_session().await;
    clinic
        .save_log(&session, 0, json!({ "pain": 7 }))
        .await
        .expect_ok();
    assert_eq!(list_ids(&clinic).await, json!([recommendations[1]["id"]]));
}

#[tokio::test]
async fn a_recommendation_whose_rule_no_longer_holds_is_withdrawn() {
    let (clinic, recommendations) = start_with_recommendations().await;
    clinic.complete_session(&[(5, 4), EASY]).await;
    assert_eq!(list_ids(&clinic).await, json!([recommendations[1]["id"]]));
}

#[tokio::test]
async fn logs_are_ordered_by_event_time_and_not_by_arrival() {
    let (clinic, recommendations) = start_with_recommendations().await;
    let session = clinic.start_session().await;
    let old_log = json!({ "pain": 5, "rpe": 8, "loggedAt": "2027-02-20T09:00:00Z" });
    clinic.save_log(&session, 0, old_log).await.expect_ok();
    clinic.finish_session(&session).await;
    assert_eq!(list_ids(&clinic).await, pluck(&recommendations, "id"));
}

#[tokio::test]
async fn logs_from_earlier_versions_at_the_same_dose_count() {
    let clinic = Clinic::start_with_program().await;
    clinic.complete_session(&[EASY]).await;
    clinic.complete_session(&[EASY]).await;
    revise_first_prescription(&clinic, |input| input["note"] = json!("Slowly")).await;
    clinic.complete_session(&[EASY]).await;
    assert_eq!(
        list_texts(&clinic).await,
        json!(["Consider increasing reps to 12"])
    );
}

#[tokio::test]
async fn logs_at_another_dose_do_not_count() {
    let clinic = Clinic::start_with_program().await;
    clinic.complete_session(&[EASY]).await;
    clinic.complete_session(&[EASY]).await;
    revise_first_prescription(&clinic, |input| input["dose"]["sets"] = json!(4)).await;
    clinic.complete_session(&[EASY]).await;
    assert_eq!(list_texts(&clinic).await, json!([]));
}

#[tokio::test]
async fn editing_a_dose_withdraws_only_its_recommendation() {
    let (clinic, recommendations) = start_with_recommendations().await;
    revise_first_prescription(&clinic, |input| input["dose"]["reps"] = json!(15)).await;
    assert_eq!(list_ids(&clinic).await, json!([recommendations[1]["id"]]));
}

#[tokio::test]
async fn switching_progression_off_withdraws_and_prevents_it() {
    let (clinic, recommendations) = start_with_recommendations().await;
    revise_first_prescription(&clinic, |input| input["progressionEnabled"] = json!(false)).await;
    assert_eq!(list_ids(&clinic).await, json!([recommendations[1]["id"]]));
    clinic.complete_session(&[EASY, EASY]).await;
    assert_eq!(list_ids(&clinic).await, json!([recommendations[1]["id"]]));
}

#[tokio::test]
async fn applying_twice_at_once_changes_the_dose_once() {
    let (clinic, recommendations) = start_with_recommendations().await;
    let apply = || send_decision(&clinic, &recommendations[0], "apply");
    let (first, second) = tokio::join!(apply(), apply());
    assert_eq!([first.status, second.status], [204, 204]);
    let program = clinic.get_program().await;
    assert_eq!(program["version"], 2);
    assert_eq!(
        pluck(&program["prescriptions"], "reps"),
        json!([12, 10, 10])
    );
}

#[tokio::test]
async fn applying_one_keeps_the_others_applicable() {
    let (clinic, recommendations) = start_with_recommendations().await;
    send_decision(&clinic, &recommendations[0], "apply")
        .await
        .expect_ok();
    send_decision(&clinic, &recommendations[1], "apply")
        .await
        .expect_ok();
    assert_eq!(
        pluck(&clinic.get_program().await["prescriptions"], "reps"),
        json!([12, 12, 10])
    );
}

#[tokio::test]
async fn only_newer_logs_count_after_a_dismissal() {
    let (clinic, recommendations) = start_with_recommendations().await;
    send_decision(&clinic, &recommendations[0], "dismiss")
        .await
        .expect_ok();
    let mut pending_counts = Vec::new();
    for _ in 0..3 {
        clinic.complete_session(&[EASY]).await;
        pending_counts.push(list_ids(&clinic).await.as_array().unwrap().len());
    }
    assert_eq!(pending_counts, [1, 1, 2]);
}

#[tokio::test]
async fn a_withdrawn_recommendation_cannot_be_applied() {
    let (clinic, recommendations) = start_with_recommendations().await;
    clinic.complete_session(&[(8, 4)]).await;
    send_decision(&clinic, &recommendations[0], "apply")
        .await
        .expect_error(409, "recommendation_closed");
}

#[tokio::test]
async fn patients_never_see_recommendations() {
    let clinic = Clinic::start().await;
    clinic
        .patient
        .get(&clinic.build_path("/recommendations"))
        .await
        .expect_error(403, "forbidden");
}
