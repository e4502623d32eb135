use limbwise_server::realtime::{self, Event};
use sea_orm::TransactionTrait;

use crate::support::*;

const POLICY_VIOLATION: u16 = 1008;
const SERVICE_RESTART: u16 = 1012;
const UNAUTHENTICATED: u16 = 4401;

async fn publish_alert(app: &TestApp, user: &TestClient) -> Value {
    let alert_id = Uuid::new_v4();
    realtime::publish(&app.state.db, user.id, Event::AlertNew { alert_id })
        .await
        .unwrap();
    json!({ "type": "alert:new", "alertId": alert_id })
}

#[tokio::test]
async fn an_unknown_token_closes_the_socket() {
    let app = TestApp::start().await;
    let mut socket = app.open_socket().await;

    socket
        .send(json!({ "type": "auth", "token": "unknown" }))
        .await;

    assert_eq!(socket.receive_close_code().await, UNAUTHENTICATED);
}

#[tokio::test]
async fn the_first_frame_must_authenticate() {
    let app = TestApp::start().await;
    let mut socket = app.open_socket().await;

    socket.send(json!({ "type": "ping" })).await;

    assert_eq!(socket.receive_close_code().await, POLICY_VIOLATION);
}

#[tokio::test]
async fn an_unreadable_frame_is_refused_and_the_socket_stays_open() {
    let app = TestApp::start().await;
    let mut socket = app.connect_socket(&app.sign_up_patient().await).await;

    socket.send(json!({ "type": "unknown" })).await;

    assert_eq!(socket.receive().await["error"]["code"], "validation_failed");
    socket.expect_pong().await;
}

#[tokio::test]
async fn an_oversized_frame_closes_the_socket() {
    let app = TestApp::start().await;
    let mut socket = app.connect_socket(&app.sign_up_patient().await).await;

    socket
        .send(json!({ "type": "ping", "padding": "a".repeat(64 * 1024) }))
        .await;

    assert_eq!(socket.receive_close_code().await, POLICY_VIOLATION);
}

#[tokio::test]
async fn an_event_reaches_the_users_sockets_on_every_instance() {
    let app = TestApp::start().await;
    let second_instance = app.start_second_instance().await;
    let clinician = app.sign_up_clinician().await;
    let mut phone = app.connect_socket(&clinician).await;
    let mut tablet = second_instance.connect_socket(&clinician).await;

    let expected = publish_alert(&app, &clinician).await;

    assert_eq!(phone.receive().await, expected);
    assert_eq!(tablet.receive().await, expected);
}

#[tokio::test]
async fn a_socket_gets_no_event_of_another_user() {
    let app = TestApp::start().await;
    let (clinician, patient) = app.sign_up_linked_pair().await;
    let mut socket = app.connect_socket(&clinician).await;

    publish_alert(&app, &patient).await;
    let expected = publish_alert(&app, &clinician).await;

    assert_eq!(socket.receive().await, expected);
}

#[tokio::test]
async fn a_rolled_back_event_is_not_delivered() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let mut socket = app.connect_socket(&clinician).await;
    let txn = app.state.db.begin().await.unwrap();
    realtime::publish(&txn, clinician.id, Event::AccountDeleted)
        .await
        .unwrap();

    txn.rollback().await.unwrap();
    let expected = publish_alert(&app, &clinician).await;

    assert_eq!(socket.receive().await, expected);
}

#[tokio::test]
async fn sign_out_closes_only_that_devices_socket_on_any_instance() {
    let app = TestApp::start().await;
    let second_instance = app.start_second_instance().await;
    let phone = app.sign_up_clinician().await;
    let tablet = app.sign_in_again(&phone).await;
    let mut phone_socket = second_instance.connect_socket(&phone).await;
    let mut tablet_socket = second_instance.connect_socket(&tablet).await;

    phone.post_empty("/auth/logout").await.expect_ok();

    assert_eq!(phone_socket.receive_close_code().await, UNAUTHENTICATED);
    let expected = publish_alert(&app, &tablet).await;
    assert_eq!(tablet_socket.receive().await, expected);
}

#[tokio::test]
async fn a_new_password_closes_the_sockets_of_other_devices() {
    let app = TestApp::start().await;
    let phone = app.sign_up_patient().await;
    let mut tablet_socket = app.connect_socket(&app.sign_in_again(&phone).await).await;

    let request = json!({ "currentPassword": PASSWORD, "newPassword": "a brand new password" });
    phone.put("/me/password", request).await.expect_ok();

    assert_eq!(tablet_socket.receive_close_code().await, UNAUTHENTICATED);
}

#[tokio::test]
async fn a_lost_database_connection_makes_apps_reconnect() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let mut socket = app.connect_socket(&clinician).await;

    app.database.terminate_listeners().await;

    assert_eq!(socket.receive_close_code().await, SERVICE_RESTART);
    let mut socket = app.connect_socket(&clinician).await;
    let expected = publish_alert(&app, &clinician).await;
    assert_eq!(socket.receive().await, expected);
}

#[tokio::test]
async fn a_21st_socket_replaces_the_users_oldest() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    let mut sockets = Vec::new();

    for _ in 0..21 {
        sockets.push(app.connect_socket(&patient).await);
    }

    assert_eq!(sockets[0].receive_close_code().await, SERVICE_RESTART);
    sockets[1].expect_pong().await;
}
