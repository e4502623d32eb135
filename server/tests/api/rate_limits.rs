use std::net::IpAddr;

use axum::{body::Body, http::Request};
use futures_util::future::join_all;
use limbwise_server::{error::ErrorCode, rate_limit};

use crate::support::*;

const MAX_FAILED_SIGN_INS: usize = 10;
const CLIENT_ADDRESS: &str = "192.0.2.1";
const OTHER_ADDRESS: &str = "192.0.2.2";
const PROXY_ADDRESS: &str = "10.0.0.1";

async fn exhaust_sign_in_attempts(app: &TestApp, email: &str) {
    for _ in 0..MAX_FAILED_SIGN_INS {
        let response = app.anonymous().sign_in(email, "wrong password").await;
        response.expect_error(401, "invalid_credentials");
    }
}

async fn sign_in_forwarded(
    app: &TestApp,
    email: &str,
    peer: &str,
    forwarded_for: &str,
) -> TestResponse {
    let mut client = app.anonymous();
    client.address = peer.parse().unwrap();
    let body = json!({ "email": email, "password": PASSWORD }).to_string();
    let request = Request::post("/auth/login").header("x-forwarded-for", forwarded_for);
    client.send(request.body(Body::from(body)).unwrap()).await
}

async fn is_redemption_limited(app: &TestApp, subject: usize, address: IpAddr) -> bool {
    rate_limit::consume(&app.state, &rate_limit::INVITE_REDEMPTION, subject, address)
        .await
        .is_err_and(|error| error.code() == ErrorCode::RateLimited)
}

#[tokio::test]
async fn failed_sign_ins_block_further_attempts_on_every_instance() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    exhaust_sign_in_attempts(&app, &patient.email).await;
    let second_instance = app.start_second_instance().await;

    let response = second_instance
        .anonymous()
        .sign_in(&patient.email, PASSWORD)
        .await;

    response.expect_error(429, "rate_limited");
    assert_eq!(response.headers["retry-after"], "900");
}

#[tokio::test]
async fn the_block_ends_with_its_window() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    exhaust_sign_in_attempts(&app, &patient.email).await;

    app.clock.advance(TimeDelta::minutes(15));

    app.anonymous()
        .sign_in(&patient.email, PASSWORD)
        .await
        .expect_ok();
}

#[tokio::test]
async fn successful_sign_ins_are_not_counted() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;

    for _ in 0..=MAX_FAILED_SIGN_INS {
        app.anonymous()
            .sign_in(&patient.email, PASSWORD)
            .await
            .expect_ok();
    }
}

#[tokio::test]
async fn concurrent_attempts_cannot_exceed_the_limit() {
    let app = TestApp::start().await;
    let client = app.anonymous();

    let responses = join_all((0..30).map(|_| client.sign_in("a@example.com", "wrong"))).await;

    let checked_count = responses
        .iter()
        .filter(|response| response.status == 401)
        .count();
    assert_eq!(checked_count, MAX_FAILED_SIGN_INS);
}

#[tokio::test]
async fn one_blocked_user_does_not_lock_out_others_at_the_same_address() {
    let app = TestApp::start().await;
    let address = CLIENT_ADDRESS.parse().unwrap();
    join_all((0..250).map(|_| is_redemption_limited(&app, 1, address))).await;

    assert!(is_redemption_limited(&app, 1, address).await);
    assert!(!is_redemption_limited(&app, 2, address).await);
}

#[tokio::test]
async fn one_address_cannot_try_unlimited_accounts() {
    let app = TestApp::start().await;
    let address = CLIENT_ADDRESS.parse().unwrap();

    join_all((0..200).map(|subject| is_redemption_limited(&app, subject, address))).await;

    assert!(is_redemption_limited(&app, 200, address).await);
}

#[tokio::test]
async fn a_forwarded_address_counts_only_from_a_trusted_proxy() {
    let app = TestApp::start().await;
    let email = app.sign_up_patient().await.email;
    exhaust_sign_in_attempts(&app, &email).await;

    let untrusted = sign_in_forwarded(&app, &email, CLIENT_ADDRESS, OTHER_ADDRESS).await;
    let same_client = sign_in_forwarded(&app, &email, PROXY_ADDRESS, CLIENT_ADDRESS).await;
    let other_client = sign_in_forwarded(&app, &email, PROXY_ADDRESS, OTHER_ADDRESS).await;

    untrusted.expect_error(429, "rate_limited");
    same_client.expect_error(429, "rate_limited");
    other_client.expect_ok();
}

#[tokio::test]
async fn reset_requests_are_limited_for_unknown_addresses_too() {
    let app = TestApp::start().await;
    let request = json!({ "email": "nobody@example.com" });
    for _ in 0..5 {
        app.anonymous()
            .post("/auth/forgot-password", request.clone())
            .await
            .expect_ok();
    }

    let response = app.anonymous().post("/auth/forgot-password", request).await;

    response.expect_error(429, "rate_limited");
}
