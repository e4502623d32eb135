//! Concurrent requests that share a statement still get their own answers.

use futures_util::future::join_all;

use crate::{clinic::*, support::*};

async fn start_two_clinics() -> [Clinic; 2] {
    let first = Clinic::start_with_program().await;
    let second = first.start_other_clinic().await;
    second.assign(json!({ "name": "Hip" })).await.expect_ok();
    [first, second]
}

#[tokio::test]
async fn concurrent_users_each_get_their_own_account() {
    let clinic = Clinic::start().await;

    let (patient, clinician) = tokio::join!(clinic.patient.get("/me"), clinic.clinician.get("/me"));

    assert_eq!(patient.expect_ok()["role"], "patient");
    assert_eq!(clinician.expect_ok()["role"], "clinician");
}

#[tokio::test]
async fn concurrent_patients_each_get_their_own_program() {
    let clinics = start_two_clinics().await;

    let programs = join_all(clinics.iter().map(Clinic::get_program)).await;

    assert_eq!(pluck(&json!(programs), "name"), json!(["Knee", "Hip"]));
}

#[tokio::test]
async fn a_request_gains_no_access_from_a_concurrent_one() {
    let [clinic, other_clinic] = start_two_clinics().await;
    let mut unknown_user = clinic.app.anonymous();
    unknown_user.token = "unknown".to_owned();
    let path = clinic.build_path("/program");

    let (unknown, own, foreign) = tokio::join!(
        unknown_user.get(&path),
        clinic.patient.get(&path),
        other_clinic.patient.get(&path)
    );

    unknown.expect_error(401, "unauthenticated");
    own.expect_ok();
    foreign.expect_error(404, "not_found");
}

#[tokio::test]
async fn concurrent_logs_share_their_statements() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;

    let responses = join_all((0..3).map(|index| clinic.save_log(&session, index, json!({})))).await;

    assert_eq!(pluck_query_counts(&responses), [2, 2, 2]);
}

fn pluck_query_counts(responses: &[TestResponse]) -> Vec<usize> {
    responses
        .iter()
        .map(|response| response.query_count)
        .collect()
}

#[tokio::test]
async fn concurrent_logs_each_get_their_own_row() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    let notes = ["\"quoted\" \\ 'text'", "Zoë 💪\nsecond line", "null"];

    let saves =
        (0..3).map(|index| clinic.save_log(&session, index, json!({ "note": notes[index] })));
    let responses = join_all(saves).await;

    for (response, note) in responses.into_iter().zip(notes) {
        assert_eq!(response.expect_ok()["log"]["note"], note);
    }
}

#[tokio::test]
async fn a_refused_log_does_not_fail_a_concurrent_one() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    clinic.save_log(&session, 0, json!({})).await.expect_ok();
    let reused_id = json!({ "prescriptionId": session.program["prescriptions"][1]["id"] });

    let (refused, accepted) = tokio::join!(
        clinic.save_log(&session, 0, reused_id),
        clinic.save_log(&session, 2, json!({}))
    );

    refused.expect_error(409, "id_conflict");
    accepted.expect_ok();
}

#[tokio::test]
async fn of_concurrent_revisions_of_a_log_the_highest_is_kept() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;

    let saves =
        [2, 3, 1].map(|revision| clinic.save_log(&session, 0, json!({ "revision": revision })));
    join_all(saves).await;

    let sessions = clinic.read("/sessions").await;
    assert_eq!(pluck(&sessions["items"][0]["logs"], "revision"), json!([3]));
}
