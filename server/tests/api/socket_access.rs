//! Every socket event, tried by or withheld from every kind of wrong caller.

use std::collections::BTreeSet;

use limbwise_server::realtime::{self, Event};

use crate::{clinic::*, support::*};

/// Answers to a socket's own frames, which hold nobody's records.
const REPLY_TYPES: [&str; 3] = ["ready", "pong", "error"];

fn list_event_types(component_name: &str) -> BTreeSet<&'static str> {
    let variants = DOCUMENT["components"]["schemas"][component_name]["oneOf"].as_array();
    let get_type = |variant: &'static Value| {
        let tagged_part = variant.pointer("/allOf/1").unwrap_or(variant);
        tagged_part["properties"]["type"]["enum"][0]
            .as_str()
            .unwrap()
    };
    variants.unwrap().iter().map(get_type).collect()
}

fn build_client_event(event_type: &str, token: &str, conversation_id: &Value) -> Value {
    match event_type {
        "auth" => json!({ "type": "auth", "token": token }),
        "ping" => json!({ "type": "ping" }),
        "message:send" => json!({
            "type": "message:send", "id": Uuid::new_v4(), "conversationId": conversation_id, "text": "Hello",
        }),
        _ => panic!("update build_client_event for {event_type}"),
    }
}

/// Returns a clinic, and its patient's former clinician, another patient and an unlinked clinician.
async fn start_with_strangers() -> (Clinic, [TestClient; 3]) {
    let former_clinic = Clinic::start().await;
    former_clinic.end_link().await;
    let clinic = Clinic::start_with_patient(&former_clinic.app, former_clinic.patient).await;
    let other_patient = clinic.app.sign_up_patient().await;
    clinic.app.link(&clinic.clinician, &other_patient).await;
    let unlinked_clinician = clinic.app.sign_up_clinician().await;
    (
        clinic,
        [former_clinic.clinician, other_patient, unlinked_clinician],
    )
}

/// Returns the types of the events that were published to `user` before this call.
async fn drain_event_types(
    app: &TestApp,
    user: &TestClient,
    socket: &mut TestSocket,
) -> BTreeSet<String> {
    let patient_id = Uuid::new_v4();
    let end_marker = Event::DataChanged { patient_id };
    realtime::publish(&app.state.db, user.id, end_marker)
        .await
        .unwrap();
    let mut event_types = BTreeSet::new();
    loop {
        let event = socket.receive().await;
        if event["patientId"] == json!(patient_id) {
            return event_types;
        }
        event_types.insert(event["type"].as_str().unwrap().to_owned());
    }
}

#[tokio::test]
async fn no_client_event_is_accepted_without_a_valid_token() {
    let clinic = Clinic::start().await;
    let link_id = &clinic.review("").await["linkId"];
    clinic.patient.post_empty("/auth/logout").await.expect_ok();

    for event_type in list_event_types("ClientEvent") {
        for token in ["", &clinic.patient.token] {
            let mut socket = clinic.app.open_socket().await;
            socket
                .send(build_client_event(event_type, token, link_id))
                .await;

            let expected_code = if event_type == "auth" { 4401 } else { 1008 };
            assert_eq!(socket.receive_close_code().await, expected_code);
        }
    }
    let conversations = clinic.clinician.get("/conversations").await.expect_ok();
    assert_eq!(conversations[0]["latestMessage"], Value::Null);
}

#[tokio::test]
async fn a_socket_cannot_change_its_user() {
    let clinic = Clinic::start().await;
    let mut socket = clinic.app.connect_socket(&clinic.patient).await;

    socket
        .send(json!({ "type": "auth", "token": clinic.clinician.token }))
        .await;

    assert_eq!(socket.receive_close_code().await, 1008);
}

#[tokio::test]
async fn strangers_cannot_send_into_any_of_a_patients_conversations() {
    let (clinic, strangers) = start_with_strangers().await;
    let conversations = clinic.patient.get("/conversations").await.expect_ok();

    for stranger in &strangers {
        let mut socket = clinic.app.connect_socket(stranger).await;
        for conversation in conversations.as_array().unwrap() {
            let reply = socket
                .send_message(Uuid::new_v4(), parse_id(&conversation["id"]), "Hello")
                .await;

            assert_eq!(reply["error"]["code"], "not_found");
        }
    }
    assert_eq!(
        clinic.patient.get("/conversations").await.json(),
        conversations
    );
}

#[tokio::test]
async fn a_foreign_message_id_does_not_return_that_message() {
    let clinic = Clinic::start().await;
    let ids = clinic.add_records().await;
    let (clinician, patient) = (&clinic.clinician, clinic.app.sign_up_patient().await);
    let conversation_id = clinic.app.link(clinician, &patient).await;
    let mut socket = clinic.app.connect_socket(&patient).await;

    let reply = socket
        .send_message(parse_id(&ids["message"]), conversation_id, "Hello")
        .await;

    assert_eq!(reply["error"]["code"], "id_conflict");
}

#[tokio::test]
async fn every_server_event_reaches_the_clinician_and_no_stranger() {
    let (clinic, strangers) = start_with_strangers().await;
    let app = &clinic.app;
    let mut clinician_socket = app.connect_socket(&clinic.clinician).await;
    let mut stranger_sockets = Vec::new();
    for stranger in &strangers {
        stranger_sockets.push(app.connect_socket(stranger).await);
    }

    let ids = clinic.add_records().await;
    let path = format!("/conversations/{}/read", parse_id(&ids["link"]));
    clinic
        .patient
        .post(&path, json!({ "messageId": ids["message"] }))
        .await
        .expect_ok();
    let mut received_types = drain_event_types(app, &clinic.clinician, &mut clinician_socket).await;
    clinic.end_link().await;
    received_types.extend(drain_event_types(app, &clinic.clinician, &mut clinician_socket).await);

    let covered_types: BTreeSet<_> = received_types
        .iter()
        .map(String::as_str)
        .chain(REPLY_TYPES)
        .collect();
    assert_eq!(covered_types, list_event_types("ServerEvent"));
    for (stranger, socket) in strangers.iter().zip(&mut stranger_sockets) {
        assert_eq!(
            drain_event_types(app, stranger, socket).await,
            BTreeSet::new()
        );
    }
}
