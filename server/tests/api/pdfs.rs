use limbwise_server::services::files::{PendingFiles, UNCOMMITTED_FILE_LIFETIME, build_pdf_key};
use object_store::ObjectStoreExt;

use crate::support::*;

struct Scenario {
    app: TestApp,
    clinician: TestClient,
    patient: TestClient,
    program: Value,
}

impl Scenario {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let (clinician, patient) = app.sign_up_linked_pair().await;
        let exercise = json!({ "id": get_heel_slide_id() });
        let program = assign_exercise(&clinician, &patient, &exercise).await;
        Self {
            app,
            clinician,
            patient,
            program,
        }
    }

    async fn share_pdf(&self) -> Value {
        self.clinician
            .share_pdf(&self.program, Uuid::new_v4())
            .await
            .expect_ok()
    }

    async fn list_messages(&self, pdf: &Value) -> Vec<Value> {
        let path = format!(
            "/conversations/{}/messages",
            parse_id(&pdf["conversationId"])
        );
        let page = self.patient.get(&path).await.expect_ok();
        page["items"].as_array().unwrap().clone()
    }
}

async fn download_pdf(client: &TestClient, pdf: &Value) -> TestResponse {
    client.get(pdf["fileUrl"].as_str().unwrap()).await
}

#[tokio::test]
async fn a_shared_pdf_appears_in_the_conversation() {
    let scenario = Scenario::start().await;

    let pdf = scenario.share_pdf().await;

    let messages = scenario.list_messages(&pdf).await;
    assert_eq!(messages.len(), 1);
    assert_eq!(messages[0]["attachmentUrl"], pdf["fileUrl"]);
}

#[tokio::test]
async fn the_patient_reads_the_program_in_the_pdf() {
    let scenario = Scenario::start().await;
    let rename = json!({ "displayName": "Иван Müller" });
    scenario.patient.patch("/me", rename).await.expect_ok();

    let download = download_pdf(&scenario.patient, &scenario.share_pdf().await).await;

    assert_eq!(download.headers["content-type"], "application/pdf");
    let text = lopdf::Document::load_mem(&download.body)
        .unwrap()
        .extract_text(&[1])
        .unwrap();
    for expected in [
        "Иван Müller",
        "Heel Slide",
        "3 × 10",
        "Monday, Wednesday and Friday",
        "START",
    ] {
        assert!(text.contains(expected), "{expected:?} is not in {text:?}");
    }
}

#[tokio::test]
async fn the_pdf_shows_the_photo_of_a_custom_exercise() {
    let app = TestApp::start().await;
    let (clinician, patient) = app.sign_up_linked_pair().await;
    let exercise = clinician.create_exercise_with_media(GEOTAGGED_PHOTO).await;
    let program = assign_exercise(&clinician, &patient, &exercise).await;

    let pdf = clinician
        .share_pdf(&program, Uuid::new_v4())
        .await
        .expect_ok();

    let photo = patient
        .get(exercise["thumbnailUrl"].as_str().unwrap())
        .await;
    assert!(contains_bytes(
        &download_pdf(&patient, &pdf).await.body,
        &photo.body
    ));
}

#[tokio::test]
async fn repeats_of_one_request_leave_one_message_and_one_file() {
    let scenario = Scenario::start().await;
    let message_id = Uuid::new_v4();
    let share = || scenario.clinician.share_pdf(&scenario.program, message_id);

    let (first, concurrent) = tokio::join!(share(), share());
    let later = share().await;

    let pdf = first.expect_ok();
    assert_eq!(concurrent.expect_ok(), pdf);
    assert_eq!(later.expect_ok(), pdf);
    assert_eq!(scenario.list_messages(&pdf).await.len(), 1);
    scenario.app.clock.advance(UNCOMMITTED_FILE_LIFETIME);
    scenario.app.run_jobs().await;
    assert_eq!(scenario.app.count_stored_files().await, 1);
}

#[tokio::test]
async fn a_file_whose_row_never_commits_is_deleted() {
    let app = TestApp::start().await;
    let keys = [build_pdf_key(Uuid::new_v4())];
    let _never_kept = PendingFiles::register(&app.state, &keys).await.unwrap();
    app.state
        .file_store
        .put(&keys[0], "%PDF".into())
        .await
        .unwrap();

    app.clock.advance(UNCOMMITTED_FILE_LIFETIME);
    app.run_jobs().await;

    assert_eq!(app.count_stored_files().await, 0);
}

#[tokio::test]
async fn the_id_of_another_conversations_message_is_refused() {
    let scenario = Scenario::start().await;
    let message_id = Uuid::new_v4();
    scenario
        .clinician
        .share_pdf(&scenario.program, message_id)
        .await
        .expect_ok();
    let (clinician, patient) = scenario.app.sign_up_linked_pair().await;
    let program =
        assign_exercise(&clinician, &patient, &json!({ "id": get_heel_slide_id() })).await;

    let response = clinician.share_pdf(&program, message_id).await;

    response.expect_error(409, "id_conflict");
}

#[tokio::test]
async fn a_replaced_program_cannot_be_shared() {
    let Scenario {
        app: _app,
        clinician,
        patient,
        program,
    } = Scenario::start().await;
    assign_exercise(&clinician, &patient, &json!({ "id": get_heel_slide_id() })).await;

    let response = clinician.share_pdf(&program, Uuid::new_v4()).await;

    response.expect_error(409, "version_conflict");
}

#[tokio::test]
async fn after_the_link_ends_only_the_patient_can_download_the_pdf() {
    let scenario = Scenario::start().await;
    let pdf = scenario.share_pdf().await;
    assert_eq!(download_pdf(&scenario.clinician, &pdf).await.status, 200);

    end_active_link(&scenario.patient).await;

    let (later_clinician, other_patient) = scenario.app.sign_up_linked_pair().await;
    scenario.app.link(&later_clinician, &scenario.patient).await;
    assert_eq!(download_pdf(&scenario.patient, &pdf).await.status, 200);
    for client in [&scenario.clinician, &later_clinician, &other_patient] {
        download_pdf(client, &pdf)
            .await
            .expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn an_unlinked_clinician_cannot_share_the_program() {
    let scenario = Scenario::start().await;
    let stranger = scenario.app.sign_up_clinician().await;

    let response = stranger.share_pdf(&scenario.program, Uuid::new_v4()).await;

    response.expect_error(404, "not_found");
}
