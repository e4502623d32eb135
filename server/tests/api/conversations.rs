use crate::support::*;

/// A linked pair. Only the patient is connected.
struct Thread {
    app: TestApp,
    id: Uuid,
    clinician: TestClient,
    patient: TestClient,
    patient_socket: TestSocket,
}

impl Thread {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let clinician = app.sign_up_clinician().await;
        let patient = app.sign_up_patient().await;
        let id = app.link(&clinician, &patient).await;
        let patient_socket = app.connect_socket(&patient).await;
        Self {
            app,
            id,
            clinician,
            patient,
            patient_socket,
        }
    }

    async fn send_as_patient(&mut self, text: &str) -> Value {
        self.patient_socket
            .send_message(Uuid::new_v4(), self.id, text)
            .await
    }

    async fn get_messages(&self, reader: &TestClient, query: &str) -> TestResponse {
        reader
            .get(&format!("/conversations/{}/messages{query}", self.id))
            .await
    }

    async fn mark_read(&self, reader: &TestClient, event: &Value) -> TestResponse {
        let request = json!({ "messageId": event["message"]["id"] });
        reader
            .post(&format!("/conversations/{}/read", self.id), request)
            .await
    }

    async fn end_link(&mut self) {
        self.patient
            .delete(&format!("/links/{}", self.id))
            .await
            .expect_ok();
        self.patient_socket.receive_type("link:ended").await;
    }
}

async fn list_conversations(user: &TestClient) -> Value {
    user.get("/conversations").await.expect_ok()
}

fn list_texts(page: &Value) -> Vec<&str> {
    let messages = page["items"].as_array().unwrap();
    messages
        .iter()
        .map(|message| message["text"].as_str().unwrap())
        .collect()
}

#[tokio::test]
async fn a_message_reaches_both_participants_across_instances() {
    let mut thread = Thread::start().await;
    let second_instance = thread.app.start_second_instance().await;
    let mut clinician_socket = second_instance.connect_socket(&thread.clinician).await;

    let confirmation = thread.send_as_patient(" <b>Sore</b> 🦵 ").await;

    assert_eq!(confirmation["type"], "message:new");
    assert_eq!(confirmation["message"]["text"], "<b>Sore</b> 🦵");
    assert_eq!(clinician_socket.receive().await, confirmation);
}

#[tokio::test]
async fn a_resend_is_confirmed_and_stored_once() {
    let mut thread = Thread::start().await;
    let id = Uuid::new_v4();

    let first = thread
        .patient_socket
        .send_message(id, thread.id, "Hello")
        .await;
    let second = thread
        .patient_socket
        .send_message(id, thread.id, "Hello")
        .await;

    assert_eq!(second, first);
    let page = thread.get_messages(&thread.clinician, "").await.expect_ok();
    assert_eq!(list_texts(&page), ["Hello"]);
}

#[tokio::test]
async fn the_id_of_another_senders_message_is_refused() {
    let mut thread = Thread::start().await;
    let id = parse_id(&thread.send_as_patient("Hello").await["message"]["id"]);
    let (clinician, patient) = thread.app.sign_up_linked_pair().await;
    let conversation_id = parse_id(&list_conversations(&clinician).await[0]["id"]);
    let mut socket = thread.app.connect_socket(&patient).await;

    let event = socket.send_message(id, conversation_id, "Hello").await;

    assert_eq!(event["error"]["code"], "id_conflict");
    assert_eq!(parse_id(&event["messageId"]), id);
}

#[tokio::test]
async fn blank_overlong_and_nul_text_is_refused() {
    let mut thread = Thread::start().await;

    for text in [" \n ", &"a".repeat(4001), "a\0"] {
        let event = thread.send_as_patient(text).await;

        assert_eq!(event["error"]["fields"], json!(["text"]));
    }
}

#[tokio::test]
async fn pages_run_from_newest_to_oldest_even_when_the_clock_goes_back() {
    let mut thread = Thread::start().await;
    for text in ["1", "2", "3"] {
        thread.send_as_patient(text).await;
        thread.app.clock.advance(TimeDelta::seconds(-1));
    }

    let first_page = thread
        .get_messages(&thread.patient, "?limit=2")
        .await
        .expect_ok();
    let query = format!(
        "?limit=2&cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    let last_page = thread
        .get_messages(&thread.patient, &query)
        .await
        .expect_ok();

    assert_eq!(list_texts(&first_page), ["3", "2"]);
    assert_eq!(list_texts(&last_page), ["1"]);
    assert_eq!(last_page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn the_list_shows_the_other_person_the_latest_message_and_the_unread_count() {
    let mut thread = Thread::start().await;
    thread.send_as_patient("First").await;
    thread.send_as_patient("Second").await;

    let clinician_view = &list_conversations(&thread.clinician).await[0];
    let patient_view = &list_conversations(&thread.patient).await[0];

    assert_eq!(clinician_view["participantName"], "Helen Brandt");
    assert_eq!(clinician_view["latestMessage"]["text"], "Second");
    assert_eq!(clinician_view["unreadCount"], 2);
    assert_eq!(patient_view["participantName"], "Dana Okafor");
    assert_eq!(patient_view["unreadCount"], 0);
}

#[tokio::test]
async fn the_list_is_ordered_by_activity_with_a_constant_query_count() {
    let mut thread = Thread::start().await;
    let initial_query_count = thread.clinician.get("/conversations").await.query_count;
    thread.app.clock.advance(TimeDelta::minutes(1));
    let other_patient = thread.app.sign_up_patient().await;
    let other_id = thread.app.link(&thread.clinician, &other_patient).await;
    thread.app.clock.advance(TimeDelta::minutes(1));
    thread.send_as_patient("Hello").await;

    let response = thread.clinician.get("/conversations").await;

    let ids = [0, 1].map(|index| parse_id(&response.json()[index]["id"]));
    assert_eq!(ids, [thread.id, other_id]);
    assert_eq!(response.query_count, initial_query_count);
}

#[tokio::test]
async fn reading_sends_a_receipt_and_leaves_newer_messages_unread() {
    let mut thread = Thread::start().await;
    let seen = thread.send_as_patient("Seen").await;
    thread.send_as_patient("Unseen").await;

    thread.mark_read(&thread.clinician, &seen).await.expect_ok();

    let receipt = thread.patient_socket.receive().await;
    assert_eq!(receipt["type"], "message:read");
    assert_eq!(receipt["readUntil"], seen["message"]["sentAt"]);
    assert_eq!(
        list_conversations(&thread.clinician).await[0]["unreadCount"],
        1
    );
}

#[tokio::test]
async fn a_sender_cannot_mark_their_own_message_as_read() {
    let mut thread = Thread::start().await;
    let event = thread.send_as_patient("Hello").await;

    thread.mark_read(&thread.patient, &event).await.expect_ok();

    assert_eq!(
        list_conversations(&thread.clinician).await[0]["unreadCount"],
        1
    );
}

#[tokio::test]
async fn a_recipient_who_is_away_gets_a_push_without_content() {
    let mut thread = Thread::start().await;
    thread.send_as_patient("My knee hurts").await;

    thread.app.run_jobs_with_retries(1).await;

    assert_eq!(thread.app.pushes.list_recipients(), [thread.clinician.id]);
    let push = &thread.app.pushes.list()[0];
    assert_eq!(
        (&*push.title, &*push.body),
        ("New message", "Open Limbwise to read it.")
    );
}

#[tokio::test]
async fn a_connected_recipient_gets_no_push() {
    let mut thread = Thread::start().await;
    let mut clinician_socket = thread.app.connect_socket(&thread.clinician).await;
    thread.send_as_patient("Hello").await;
    clinician_socket.receive().await;
    clinician_socket.expect_pong().await;

    thread.app.run_jobs_with_retries(1).await;

    assert!(thread.app.pushes.list().is_empty());
}

#[tokio::test]
async fn other_users_cannot_read_mark_or_write() {
    let mut thread = Thread::start().await;
    let event = thread.send_as_patient("Hello").await;
    let (other_clinician, other_patient) = thread.app.sign_up_linked_pair().await;

    for user in [other_clinician, other_patient] {
        thread
            .get_messages(&user, "")
            .await
            .expect_error(404, "not_found");
        thread
            .mark_read(&user, &event)
            .await
            .expect_error(404, "not_found");
        let mut socket = thread.app.connect_socket(&user).await;
        let refusal = socket
            .send_message(Uuid::new_v4(), thread.id, "Hello")
            .await;
        assert_eq!(refusal["error"]["code"], "not_found");
    }
}

#[tokio::test]
async fn an_ended_link_leaves_the_patient_a_read_only_thread() {
    let mut thread = Thread::start().await;
    thread.send_as_patient("Before").await;
    thread.end_link().await;

    let refusal = thread.send_as_patient("After").await;

    assert_eq!(refusal["error"]["code"], "link_ended");
    assert_eq!(
        list_conversations(&thread.patient).await[0]["status"],
        "ended"
    );
    assert_eq!(
        list_texts(&thread.get_messages(&thread.patient, "").await.expect_ok()),
        ["Before"]
    );
}

#[tokio::test]
async fn an_ended_link_shuts_the_clinician_out_on_an_open_socket() {
    let mut thread = Thread::start().await;
    let mut socket = thread.app.connect_socket(&thread.clinician).await;
    thread.end_link().await;
    socket.receive_type("link:ended").await;

    let refusal = socket
        .send_message(Uuid::new_v4(), thread.id, "After")
        .await;

    assert_eq!(refusal["error"]["code"], "not_found");
    assert_eq!(list_conversations(&thread.clinician).await, json!([]));
    thread
        .get_messages(&thread.clinician, "")
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn a_later_clinician_never_sees_an_earlier_thread() {
    let mut thread = Thread::start().await;
    thread.send_as_patient("Private").await;
    thread.end_link().await;
    let next_clinician = thread.app.sign_up_clinician().await;

    thread.app.link(&next_clinician, &thread.patient).await;

    assert_eq!(
        list_conversations(&next_clinician).await[0]["latestMessage"],
        Value::Null
    );
    thread
        .get_messages(&next_clinician, "")
        .await
        .expect_error(404, "not_found");
}
