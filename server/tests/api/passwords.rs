use crate::support::*;

const NEW_PASSWORD: &str = "a brand new password";

async fn change_password(
    user: &TestClient,
    current_password: &str,
    new_password: &str,
) -> TestResponse {
    let request = json!({ "currentPassword": current_password, "newPassword": new_password });
    user.put("/me/password", request).await
}

async fn request_reset(app: &TestApp, email: &str) -> TestResponse {
    let response = app
        .anonymous()
        .post("/auth/forgot-password", json!({ "email": email }))
        .await;
    app.run_jobs().await;
    response
}

async fn request_code(app: &TestApp, user: &TestClient) -> String {
    request_reset(app, &user.email).await.expect_ok();
    let mail = app.mails.list().pop().unwrap();
    assert_eq!(mail.to, user.email);
    mail.body
        .chars()
        .filter(char::is_ascii_digit)
        .take(6)
        .collect()
}

async fn reset_password(app: &TestApp, email: &str, code: &str) -> TestResponse {
    let request = json!({ "email": email, "code": code, "newPassword": NEW_PASSWORD });
    app.anonymous().post("/auth/reset-password", request).await
}

#[tokio::test]
async fn a_changed_password_replaces_the_old_one() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;

    change_password(&patient, PASSWORD, NEW_PASSWORD)
        .await
        .expect_ok();

    let client = app.anonymous();
    client
        .sign_in(&patient.email, PASSWORD)
        .await
        .expect_error(401, "invalid_credentials");
    client
        .sign_in(&patient.email, NEW_PASSWORD)
        .await
        .expect_ok();
}

#[tokio::test]
async fn changing_the_password_signs_only_other_devices_out() {
    let app = TestApp::start().await;
    let phone = app.sign_up_patient().await;
    let tablet = app.sign_in_again(&phone).await;

    change_password(&phone, PASSWORD, NEW_PASSWORD)
        .await
        .expect_ok();

    phone.get("/me").await.expect_ok();
    tablet.get("/me").await.expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn changing_the_password_needs_the_current_one() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;

    let response = change_password(&patient, "wrong password", NEW_PASSWORD).await;

    let error = response.expect_error(401, "invalid_credentials");
    assert_eq!(error["fields"], json!(["currentPassword"]));
}

#[tokio::test]
async fn a_password_matches_however_its_accents_are_encoded() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;

    change_password(&patient, PASSWORD, "café au lait")
        .await
        .expect_ok();

    app.anonymous()
        .sign_in(&patient.email, "cafe\u{301} au lait")
        .await
        .expect_ok();
}

#[tokio::test]
async fn a_mailed_code_sets_a_new_password_and_signs_other_devices_out() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    let code = request_code(&app, &patient).await;
    let typed_code = format!(" {} {} ", &code[..3], &code[3..]);

    let session = reset_password(&app, &patient.email, &typed_code)
        .await
        .expect_ok();

    app.anonymous()
        .with_session(&session)
        .get("/me")
        .await
        .expect_ok();
    app.anonymous()
        .sign_in(&patient.email, NEW_PASSWORD)
        .await
        .expect_ok();
    patient
        .get("/me")
        .await
        .expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn an_unknown_address_gets_the_same_answers_and_no_mail() {
    let app = TestApp::start().await;

    let request_response = request_reset(&app, "nobody@example.com").await;
    let reset_response = reset_password(&app, "nobody@example.com", "123456").await;

    assert_eq!(request_response.status, 204);
    reset_response.expect_error(422, "reset_code_invalid");
    assert!(app.mails.list().is_empty());
}

#[tokio::test]
async fn a_code_works_once() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    let code = request_code(&app, &patient).await;
    reset_password(&app, &patient.email, &code)
        .await
        .expect_ok();

    let response = reset_password(&app, &patient.email, &code).await;

    response.expect_error(422, "reset_code_invalid");
}

#[tokio::test]
async fn a_code_expires_after_15_minutes() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    let code = request_code(&app, &patient).await;

    app.clock.advance(TimeDelta::minutes(15));

    reset_password(&app, &patient.email, &code)
        .await
        .expect_error(422, "reset_code_invalid");
}

#[tokio::test]
async fn five_wrong_attempts_void_a_code() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    let code = request_code(&app, &patient).await;

    for _ in 0..5 {
        reset_password(&app, &patient.email, "0")
            .await
            .expect_error(422, "reset_code_invalid");
    }

    reset_password(&app, &patient.email, &code)
        .await
        .expect_error(422, "reset_code_invalid");
}

#[tokio::test]
async fn a_code_does_not_reset_another_account() {
    let app = TestApp::start().await;
    let (clinician, patient) = app.sign_up_linked_pair().await;
    let code = request_code(&app, &patient).await;

    let response = reset_password(&app, &clinician.email, &code).await;

    response.expect_error(422, "reset_code_invalid");
}
