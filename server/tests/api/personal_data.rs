use std::collections::BTreeMap;

use sea_orm::{ConnectionTrait, DbBackend, Statement};

use crate::support::*;

/// A clinician and a patient who have both used every feature that stores something.
struct Scenario {
    app: TestApp,
    clinician: TestClient,
    patient: TestClient,
    exercise: Value,
    pdf: Value,
    session_id: Uuid,
}

impl Scenario {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let (clinician, patient) = (app.sign_up_clinician().await, app.sign_up_patient().await);
        let invite = clinician.post_empty("/invites").await.expect_ok();
        patient
            .post("/me/link", json!({ "code": invite["code"] }))
            .await
            .expect_ok();
        let exercise = clinician.create_exercise_with_media(GEOTAGGED_PHOTO).await;
        clinician
            .put_empty(&format!("/stars/{}", get_heel_slide_id()))
            .await
            .expect_ok();
        let program = assign_exercise(&clinician, &patient, &exercise).await;
        let pdf = clinician
            .share_pdf(&program, Uuid::new_v4())
            .await
            .expect_ok();
        let session_id = record_painful_session(&app, &patient, &program).await;
        write_journal_entry(&app, &patient).await;
        let deleted_entry_path = write_journal_entry(&app, &patient).await;
        let deletion = format!("{deleted_entry_path}?deletedAt=2027-03-01T09:00:00Z");
        patient.delete(&deletion).await.expect_ok();
        send_message(&app, &patient, &pdf["conversationId"]).await;
        let reset = json!({ "email": patient.email });
        app.anonymous()
            .post("/auth/forgot-password", reset)
            .await
            .expect_ok();
        app.run_jobs().await;
        Self {
            app,
            clinician,
            patient,
            exercise,
            pdf,
            session_id,
        }
    }

    async fn delete_account(&self, client: &TestClient) {
        client.delete("/me").await.expect_ok();
        // Lets the delayed push of the last message run as well.
        self.app.clock.advance(TimeDelta::minutes(1));
        self.app.run_jobs().await;
    }
}

async fn record_painful_session(app: &TestApp, patient: &TestClient, program: &Value) -> Uuid {
    let (session_id, now) = (Uuid::new_v4(), app.clock.now());
    let path = format!("/sessions/{session_id}");
    let mut session = json!({
        "programId": program["id"],
        "status": "in_progress",
        "scheduledDate": now.date_naive(),
        "startedAt": now,
    });
    patient.put(&path, session.clone()).await.expect_ok();
    let log = json!({
        "sessionId": session_id,
        "prescriptionId": program["prescriptions"][0]["id"],
        "revision": 1,
        "completed": true,
        "pain": 8,
        "note": "Sharp at the top",
        "loggedAt": now,
    });
    patient
        .put(&format!("/logs/{}", Uuid::new_v4()), log)
        .await
        .expect_ok();
    session["status"] = json!("completed");
    session["endedAt"] = json!(now);
    patient.put(&path, session).await.expect_ok();
    session_id
}

async fn write_journal_entry(app: &TestApp, patient: &TestClient) -> String {
    let (path, now) = (format!("/journal/{}", Uuid::new_v4()), app.clock.now());
    let entry = json!({
        "revision": 1, "pain": 3, "fatigue": 4, "mood": 6, "notes": "Slept well",
        "createdAt": now, "updatedAt": now,
    });
    patient.put(&path, entry).await.expect_ok();
    path
}

async fn send_message(app: &TestApp, sender: &TestClient, conversation_id: &Value) {
    app.clock.advance(TimeDelta::minutes(1));
    let mut socket = app.connect_socket(sender).await;
    socket
        .send_message(Uuid::new_v4(), parse_id(conversation_id), "Thank you")
        .await;
}

async fn query_texts(app: &TestApp, sql: String) -> Vec<String> {
    let statement = Statement::from_string(DbBackend::Postgres, sql);
    let rows = app.state.db.query_all_raw(statement).await.unwrap();
    rows.iter()
        .map(|row| row.try_get_by_index(0).unwrap())
        .collect()
}

/// Returns the rows of every table that has any, as text. Built-in exercises are left out.
async fn dump_tables(app: &TestApp) -> BTreeMap<String, Vec<String>> {
    let list_tables = "SELECT tablename::text FROM pg_tables \
        WHERE schemaname = current_schema() AND tablename <> 'seaql_migrations'";
    let mut tables = BTreeMap::new();
    for table in query_texts(app, list_tables.to_owned()).await {
        let filter = if table == "exercises" {
            "WHERE NOT is_built_in"
        } else {
            ""
        };
        let rows = query_texts(app, format!("SELECT t::text FROM {table} t {filter}")).await;
        if !rows.is_empty() {
            tables.insert(table, rows);
        }
    }
    tables
}

fn assert_no_trace(tables: &BTreeMap<String, Vec<String>>, user: &TestClient) {
    for (table, rows) in tables {
        for identifier in [&user.id.to_string(), &user.email] {
            assert!(
                !rows.concat().contains(identifier),
                "{table} has {identifier}"
            );
        }
    }
}

#[tokio::test]
async fn a_deleted_patient_leaves_nothing_in_any_table_or_in_the_file_store() {
    let scenario = Scenario::start().await;
    assert_eq!(scenario.app.count_stored_files().await, 3);

    scenario.delete_account(&scenario.patient).await;

    let tables = dump_tables(&scenario.app).await;
    assert_no_trace(&tables, &scenario.patient);
    // Only the clinician's rows remain, and attempt counters under hashed keys.
    let expected = [
        "auth_tokens",
        "exercises",
        "media",
        "rate_limits",
        "stars",
        "users",
    ];
    assert_eq!(tables.keys().collect::<Vec<_>>(), expected);
    assert_eq!(scenario.app.count_stored_files().await, 2);
    let photo = scenario
        .clinician
        .get(scenario.exercise["mediaUrl"].as_str().unwrap())
        .await;
    assert_eq!(photo.status, 200);
}

#[tokio::test]
async fn a_patients_history_stays_whole_after_their_clinician_is_deleted() {
    let scenario = Scenario::start().await;
    let patient = &scenario.patient;
    let before = patient.get("/me/export").await.expect_ok();

    scenario.delete_account(&scenario.clinician).await;

    let after = patient.get("/me/export").await.expect_ok();
    for list in [
        "prescriptions",
        "sessions",
        "exerciseLogs",
        "journalEntries",
        "pdfs",
    ] {
        assert_eq!(after[list], before[list], "{list}");
    }
    let session = patient
        .get(&format!("/sessions/{}", scenario.session_id))
        .await
        .expect_ok();
    assert!(session.to_string().contains("Scar Massage"));
    let conversations = patient.get("/conversations").await.expect_ok();
    assert_eq!(conversations[0]["status"], "ended");
    assert_eq!(conversations[0]["participantName"], Value::Null);
    assert_eq!(after["messages"].as_array().unwrap().len(), 2);
    assert_eq!(
        patient
            .get(scenario.pdf["fileUrl"].as_str().unwrap())
            .await
            .status,
        200
    );
}

#[tokio::test]
async fn a_deleted_clinician_leaves_no_identifier_upload_or_unassigned_exercise() {
    let scenario = Scenario::start().await;
    scenario
        .clinician
        .create_exercise_with_media(GEOTAGGED_MP4)
        .await;

    scenario.delete_account(&scenario.clinician).await;

    let tables = dump_tables(&scenario.app).await;
    assert_no_trace(&tables, &scenario.clinician);
    assert_eq!(tables["exercises"].len(), 1);
    assert!(!tables.contains_key("media"));
    assert_eq!(scenario.app.count_stored_files().await, 1, "the PDF");
}

#[tokio::test]
async fn deleting_the_clinician_and_then_the_patient_leaves_nothing() {
    let scenario = Scenario::start().await;

    scenario.delete_account(&scenario.clinician).await;
    scenario.delete_account(&scenario.patient).await;

    let tables = dump_tables(&scenario.app).await;
    assert_eq!(tables.keys().collect::<Vec<_>>(), ["rate_limits"]);
    assert_eq!(scenario.app.count_stored_files().await, 0);
}

#[tokio::test]
async fn deletion_revokes_the_token_and_closes_the_socket() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    let mut socket = app.connect_socket(&patient).await;

    patient.delete("/me").await.expect_ok();

    assert_eq!(socket.receive_close_code().await, 4401);
    patient
        .get("/me")
        .await
        .expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn deletion_tells_the_other_side_that_the_link_ended() {
    let app = TestApp::start().await;
    let (clinician, patient) = app.sign_up_linked_pair().await;
    let mut socket = app.connect_socket(&clinician).await;

    patient.delete("/me").await.expect_ok();

    assert_eq!(socket.receive().await["type"], "link:ended");
}

#[tokio::test]
async fn a_patients_export_holds_their_records() {
    let scenario = Scenario::start().await;

    let export = scenario.patient.get("/me/export").await.expect_ok();

    assert_eq!(export["account"]["email"], scenario.patient.email);
    assert_eq!(parse_id(&export["people"][0]["id"]), scenario.clinician.id);
    assert_eq!(export["programs"][0]["weekdays"], json!([1, 3, 5]));
    assert_eq!(
        export["exercises"][0]["setupCues"],
        scenario.exercise["setupCues"]
    );
    assert_eq!(export["sessions"][0]["scheduledDate"], "2027-03-01");
    assert_eq!(export["exerciseLogs"][0]["note"], "Sharp at the top");
    assert_eq!(export["journalEntries"][0]["notes"], "Slept well");
    assert_eq!(export["messages"][1]["text"], "Thank you");
}

#[tokio::test]
async fn an_export_holds_no_secret_and_no_other_persons_address() {
    let scenario = Scenario::start().await;

    let export = scenario
        .patient
        .get("/me/export")
        .await
        .expect_ok()
        .to_string();

    for secret in [
        "argon2",
        "pushToken",
        &scenario.patient.token,
        &scenario.clinician.email,
    ] {
        assert!(!export.contains(secret), "{secret}");
    }
}

#[tokio::test]
async fn a_clinicians_export_holds_their_library_and_programs_but_no_patient_records() {
    let scenario = Scenario::start().await;

    let export = scenario.clinician.get("/me/export").await.expect_ok();

    for list in [
        "exercises",
        "media",
        "stars",
        "invites",
        "programs",
        "messages",
    ] {
        assert_ne!(export[list], json!([]), "{list}");
    }
    for list in ["sessions", "exerciseLogs", "journalEntries"] {
        assert_eq!(export[list], json!([]), "{list}");
    }
}

#[tokio::test]
async fn a_clinicians_export_omits_a_former_patient() {
    let scenario = Scenario::start().await;
    end_active_link(&scenario.patient).await;

    let export = scenario.clinician.get("/me/export").await.expect_ok();

    for list in [
        "people",
        "links",
        "programs",
        "prescriptions",
        "messages",
        "pdfs",
    ] {
        assert_eq!(export[list], json!([]), "{list}");
    }
}
