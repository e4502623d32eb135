use chrono::TimeDelta;
use serde_json::json;

use crate::clinic::*;
use crate::support::*;

async fn create_code(clinician: &TestClient) -> String {
    let invite = clinician.post_empty("/invites").await.expect_ok();
    invite["code"].as_str().unwrap().to_owned()
}

async fn redeem_code(patient: &TestClient, code: &str) -> TestResponse {
    patient.post("/me/link", json!({ "code": code })).await
}

async fn start_with_invite() -> (TestApp, TestClient, TestClient, String) {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let patient = app.sign_up_patient().await;
    let code = create_code(&clinician).await;
    (app, clinician, patient, code)
}

#[tokio::test]
async fn a_code_typed_in_lower_case_with_separators_links_the_patient() {
    let (_app, clinician, patient, code) = start_with_invite().await;
    let typed = format!(" {}-{} ", &code[..3], &code[3..]).to_lowercase();
    redeem_code(&patient, &typed).await.expect_ok();
    let patients = clinician.get("/patients").await.expect_ok();
    assert_eq!(pluck(&patients, "id"), json!([patient.id]));
}

#[tokio::test]
async fn a_code_expires_after_seven_days() {
    let (app, _clinician, patient, code) = start_with_invite().await;
    app.clock.advance(TimeDelta::days(7));
    redeem_code(&patient, &code)
        .await
        .expect_error(422, "invite_invalid");
}

#[tokio::test]
async fn only_one_of_two_simultaneous_patients_redeems_a_code() {
    let (app, _clinician, first, code) = start_with_invite().await;
    let second = app.sign_up_patient().await;
    let (a, b) = tokio::join!(redeem_code(&first, &code), redeem_code(&second, &code));
    let mut statuses = [a.status.as_u16(), b.status.as_u16()];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 422]);
}

#[tokio::test]
async fn repeating_a_redemption_returns_the_same_link() {
    let (_app, _clinician, patient, code) = start_with_invite().await;
    let link = redeem_code(&patient, &code).await.expect_ok();
    assert_eq!(redeem_code(&patient, &code).await.expect_ok(), link);
}

#[tokio::test]
async fn a_linked_patient_cannot_use_up_another_code() {
    let (app, clinician, _patient, code) = start_with_invite().await;
    let (_other_clinician, linked_patient) = app.sign_up_linked_pair().await;
    redeem_code(&linked_patient, &code)
        .await
        .expect_error(409, "already_linked");
    assert_eq!(
        pluck(&clinician.get("/invites").await.expect_ok(), "code"),
        json!([code])
    );
}

#[tokio::test]
async fn a_revoked_code_is_refused() {
    let (_app, clinician, patient, code) = start_with_invite().await;
    clinician
        .delete(&format!("/invites/{code}"))
        .await
        .expect_ok();
    redeem_code(&patient, &code)
        .await
        .expect_error(422, "invite_invalid");
}

#[tokio::test]
async fn a_used_code_is_no_longer_pending() {
    let (_app, clinician, patient, code) = start_with_invite().await;
    redeem_code(&patient, &code).await.expect_ok();
    assert_eq!(clinician.get("/invites").await.expect_ok(), json!([]));
}
