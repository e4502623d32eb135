//! Every refusal has the shared shape and names its cause.

use axum::{
    body::Body,
    http::{Request, header},
};
use limbwise_server::routes;
use sea_orm::ConnectionTrait;

use crate::support::*;

#[tokio::test]
async fn malformed_json_is_refused() {
    let app = TestApp::start().await;

    for body in [&b"{\"email\":"[..], b"", b"\xff\xfe"] {
        let response = app
            .anonymous()
            .send_bytes(Method::POST, "/auth/login", "application/json", body)
            .await;

        response.expect_error(400, "malformed_request");
    }
}

#[tokio::test]
async fn a_value_of_the_wrong_type_names_its_field() {
    let app = TestApp::start().await;

    let response = app
        .anonymous()
        .post("/auth/login", json!({ "email": "a", "password": 7 }))
        .await;

    assert_eq!(
        response.expect_error(422, "validation_failed")["fields"],
        json!(["password"])
    );
}

#[tokio::test]
async fn a_missing_field_is_named() {
    let app = TestApp::start().await;

    let response = app
        .anonymous()
        .post("/auth/login", json!({ "email": "a" }))
        .await;

    let error = response.expect_error(422, "validation_failed");
    assert_eq!(error["fields"], json!(["password"]));
}

#[tokio::test]
async fn a_nul_character_names_its_field() {
    let app = TestApp::start().await;

    let response = app
        .anonymous()
        .sign_in("helen\0@example.com", PASSWORD)
        .await;

    assert_eq!(
        response.expect_error(422, "validation_failed")["fields"],
        json!(["email"])
    );
}

#[tokio::test]
async fn text_that_only_spells_a_nul_escape_is_accepted() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;

    let user = patient
        .patch("/me", json!({ "displayName": "\\u0000" }))
        .await
        .expect_ok();

    assert_eq!(user["displayName"], "\\u0000");
}

#[tokio::test]
async fn a_number_out_of_range_names_its_bounds_and_value() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;

    let response = patient
        .get(&format!(
            "/conversations/{}/messages?limit=150",
            Uuid::nil()
        ))
        .await;

    let error = response.expect_error(422, "validation_failed");
    assert_eq!(error["message"], "limit must be in 1..=100, got 150");
}

#[tokio::test]
async fn a_malformed_path_or_query_is_refused() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    let messages_path = format!("/conversations/{}/messages", Uuid::nil());

    for path in [
        "/conversations/7/messages".to_owned(),
        format!("{messages_path}?cursor=7"),
        format!("{messages_path}?other=%00"),
    ] {
        patient
            .get(&path)
            .await
            .expect_error(400, "malformed_request");
    }
}

#[tokio::test]
async fn an_oversized_body_is_refused() {
    let app = TestApp::start().await;

    let response = app
        .anonymous()
        .sign_in(&"a".repeat(routes::MAX_BODY_BYTES), PASSWORD)
        .await;

    response.expect_error(413, "payload_too_large");
}

#[tokio::test]
async fn an_unknown_route_or_method_is_refused() {
    let app = TestApp::start().await;

    app.anonymous()
        .get("/unknown")
        .await
        .expect_error(404, "not_found");
    app.anonymous()
        .delete("/health")
        .await
        .expect_error(405, "method_not_allowed");
}

#[tokio::test]
async fn a_plain_request_to_the_socket_route_is_refused() {
    let app = TestApp::start().await;

    app.anonymous()
        .get("/ws")
        .await
        .expect_error(400, "malformed_request");
}

#[tokio::test]
async fn a_request_without_a_bearer_token_is_refused() {
    let app = TestApp::start().await;
    let request = Request::get("/me").header(header::AUTHORIZATION, "Basic abc");

    let response = app
        .anonymous()
        .send(request.body(Body::empty()).unwrap())
        .await;

    response.expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn an_unavailable_database_gives_503_and_not_401() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    patient.get("/health").await.expect_ok();

    app.state.db.close_by_ref().await.unwrap();

    patient
        .get("/me")
        .await
        .expect_error(503, "service_unavailable");
    patient
        .get("/health")
        .await
        .expect_error(503, "service_unavailable");
}

#[tokio::test]
async fn an_internal_error_hides_its_cause() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    app.state
        .db
        .execute_unprepared("DROP TABLE auth_tokens")
        .await
        .unwrap();

    let error = patient.get("/me").await.expect_error(500, "internal_error");

    assert_eq!(error["message"], "internal server error");
}
