use limbwise_server::entities::{auth_tokens, users};
use sea_orm::EntityTrait;

use crate::support::*;

fn build_sign_up_request(email: &str) -> Value {
    json!({ "email": email, "password": PASSWORD, "role": "patient", "displayName": "Helen" })
}

#[tokio::test]
async fn sign_up_returns_a_token_for_the_new_account() {
    let app = TestApp::start().await;
    let mut request = build_sign_up_request("helen@example.com");
    request["timeZone"] = json!("Europe/Berlin");

    let session = app
        .anonymous()
        .post("/auth/signup", request)
        .await
        .expect_ok();

    let user = app
        .anonymous()
        .with_session(&session)
        .get("/me")
        .await
        .expect_ok();
    assert_eq!(user, session["user"]);
    assert_eq!(user["timeZone"], "Europe/Berlin");
    assert_eq!(user["alertMailEnabled"], true);
    assert_eq!(user["disclaimerAcceptedAt"], Value::Null);
}

#[tokio::test]
async fn an_email_is_taken_whatever_its_case_and_spaces() {
    let app = TestApp::start().await;
    let client = app.anonymous();
    client
        .post("/auth/signup", build_sign_up_request("helen@example.com"))
        .await
        .expect_ok();

    let response = client
        .post("/auth/signup", build_sign_up_request(" Helen@Example.COM "))
        .await;

    assert_eq!(
        response.expect_error(409, "email_taken")["fields"],
        json!(["email"])
    );
}

#[tokio::test]
async fn sign_up_names_every_invalid_field() {
    let app = TestApp::start().await;
    let request =
        json!({ "email": "helen", "password": "short", "role": "patient", "displayName": " " });

    let response = app.anonymous().post("/auth/signup", request).await;

    let error = response.expect_error(422, "validation_failed");
    assert_eq!(error["fields"], json!(["displayName", "email", "password"]));
}

#[tokio::test]
async fn sign_in_ignores_the_case_and_spaces_of_the_email() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    let typed_email = format!(" {} ", patient.email.to_uppercase());

    let session = app
        .anonymous()
        .sign_in(&typed_email, PASSWORD)
        .await
        .expect_ok();

    assert_eq!(parse_id(&session["user"]["id"]), patient.id);
}

#[tokio::test]
async fn a_wrong_password_and_an_unknown_email_get_the_same_answer() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;

    let wrong_password = app
        .anonymous()
        .sign_in(&patient.email, "wrong password")
        .await;
    let unknown_email = app
        .anonymous()
        .sign_in("nobody@example.com", PASSWORD)
        .await;

    assert_eq!(
        wrong_password.expect_error(401, "invalid_credentials"),
        unknown_email.json()
    );
}

#[tokio::test]
async fn passwords_and_tokens_are_stored_only_as_hashes() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;

    let user = users::Entity::find()
        .one(&app.state.db)
        .await
        .unwrap()
        .unwrap();
    let token = auth_tokens::Entity::find()
        .one(&app.state.db)
        .await
        .unwrap()
        .unwrap();

    assert!(user.password_hash.starts_with("$argon2id$"));
    assert_ne!(token.token_hash, patient.token.as_bytes());
}

#[tokio::test]
async fn sign_out_revokes_only_the_presented_token() {
    let app = TestApp::start().await;
    let phone = app.sign_up_patient().await;
    let tablet = app.sign_in_again(&phone).await;

    phone.post_empty("/auth/logout").await.expect_ok();

    phone.get("/me").await.expect_error(401, "unauthenticated");
    tablet.get("/me").await.expect_ok();
}

#[tokio::test]
async fn a_token_expires_after_90_days_without_use() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;

    app.clock.advance(TimeDelta::days(90));

    patient
        .get("/me")
        .await
        .expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn using_a_token_extends_its_life() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    app.clock.advance(TimeDelta::days(89));
    patient.get("/me").await.expect_ok();

    app.clock.advance(TimeDelta::days(89));

    patient.get("/me").await.expect_ok();
}

#[tokio::test]
async fn authenticating_a_recently_used_token_takes_one_query() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    app.clock.advance(TimeDelta::hours(1));

    let response = patient.get("/me").await;

    assert_eq!(
        response.query_count, 2,
        "one for the token and one for the profile"
    );
}

#[tokio::test]
async fn a_profile_update_changes_only_the_given_fields() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    let mut expected = patient.get("/me").await.expect_ok();
    expected["displayName"] = json!("José");
    expected["reminderTime"] = json!("07:30");

    let request = json!({ "displayName": " Jose\u{301} ", "reminderTime": "07:30" });
    patient.patch("/me", request).await.expect_ok();

    assert_eq!(patient.get("/me").await.expect_ok(), expected);
}

#[tokio::test]
async fn a_profile_update_names_the_invalid_field() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;

    for (field, value) in [
        ("timeZone", "Mars/Olympus"),
        ("reminderTime", "24:00"),
        ("displayName", " "),
    ] {
        let response = patient.patch("/me", json!({ field: value })).await;

        assert_eq!(
            response.expect_error(422, "validation_failed")["fields"],
            json!([field])
        );
    }
}

#[tokio::test]
async fn the_disclaimer_keeps_the_time_of_its_first_acceptance() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    patient
        .patch("/me", json!({ "disclaimerAccepted": true }))
        .await
        .expect_ok();
    app.clock.advance(TimeDelta::days(1));

    let user = patient
        .patch("/me", json!({ "disclaimerAccepted": true }))
        .await
        .expect_ok();

    assert_eq!(user["disclaimerAcceptedAt"], "2027-03-01T09:00:00Z");
}
