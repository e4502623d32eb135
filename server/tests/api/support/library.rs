//! Builders for uploads and custom exercises, and readers for what the server stores and sends.

use axum::body::Body;
use axum::http::{Method, Request};
use futures_util::TryStreamExt;
use limbwise_catalog::derive_exercise_id;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestClient, TestResponse, parse_id};

pub const GEOTAGGED_PHOTO: &[u8] = include_bytes!("../../fixtures/media/geotagged.jpg");
pub const GEOTAGGED_MP4: &[u8] = include_bytes!("../../fixtures/media/geotagged.mp4");
pub const GEOTAGGED_MOV: &[u8] = include_bytes!("../../fixtures/media/geotagged.mov");

pub const MULTIPART_TYPE: &str = "multipart/form-data; boundary=BOUNDARY";
/// The declared name and type are wrong for every upload, because the server must ignore them.
pub const MULTIPART_HEAD: &[u8] = b"--BOUNDARY\r\nContent-Type: text/plain\r\n\
    Content-Disposition: form-data; name=\"file\"; filename=\"upload.txt\"\r\n\r\n";
pub const MULTIPART_TAIL: &[u8] = b"\r\n--BOUNDARY--\r\n";

pub fn get_heel_slide_id() -> Uuid {
    derive_exercise_id("heel-slide")
}

pub fn build_exercise_body(overrides: Value) -> Value {
    let mut body = json!({
        "name": "Scar Massage",
        "region": "knee",
        "setupCues": ["Sit with your leg supported."],
        "performanceCues": ["Make small circles with two fingers."],
    });
    for (field, value) in overrides.as_object().unwrap() {
        body[field] = value.clone();
    }
    body
}

pub fn contains_bytes(content: &[u8], pattern: &[u8]) -> bool {
    content
        .windows(pattern.len())
        .any(|window| window == pattern)
}

impl TestClient {
    pub async fn upload_file(&self, content: &[u8]) -> TestResponse {
        let body = [MULTIPART_HEAD, content, MULTIPART_TAIL].concat();
        self.send_bytes(Method::POST, "/media", MULTIPART_TYPE, body)
            .await
    }

    pub async fn create_exercise(&self, overrides: Value) -> Value {
        let path = format!("/exercises/{}", Uuid::new_v4());
        self.put(&path, build_exercise_body(overrides))
            .await
            .expect_ok()
    }

    pub async fn create_exercise_with_media(&self, content: &[u8]) -> Value {
        let media = self.upload_file(content).await.expect_ok();
        self.create_exercise(json!({ "mediaId": media["id"] }))
            .await
    }

    pub async fn get_with_header(&self, path: &str, name: &str, value: &str) -> TestResponse {
        let request = Request::get(path).header(name, value).body(Body::empty());
        self.send(request.unwrap()).await
    }

    pub async fn share_pdf(&self, program: &Value, message_id: Uuid) -> TestResponse {
        let path = format!("/programs/{}/pdf", program["id"].as_str().unwrap());
        self.post(&path, json!({ "id": message_id, "paperSize": "a4" }))
            .await
    }
}

impl TestApp {
    pub async fn count_stored_files(&self) -> usize {
        let files: Vec<_> = self
            .state
            .file_store
            .list(None)
            .try_collect()
            .await
            .unwrap();
        files.len()
    }
}

/// Assigns a Monday, Wednesday and Friday program of 3 × 10 of `exercise`, and returns it.
pub async fn assign_exercise(
    clinician: &TestClient,
    patient: &TestClient,
    exercise: &Value,
) -> Value {
    let active = patient
        .get(&format!("/patients/{}/program", patient.id))
        .await
        .expect_ok();
    let dose = json!({ "exerciseId": exercise["id"], "sets": 3, "reps": 10, "holdSeconds": 0 });
    let body = json!({
        "id": Uuid::new_v4(),
        "replacedProgramId": active["program"]["id"],
        "program": {
            "name": "Knee recovery",
            "weekdays": [1, 3, 5],
            "startDate": "2027-03-01",
            "prescriptions": [{ "dose": dose }],
        },
    });
    clinician
        .post(&format!("/patients/{}/programs", patient.id), body)
        .await
        .expect_ok()
}

pub async fn end_active_link(patient: &TestClient) {
    let active = patient.get("/me/link").await.expect_ok();
    patient
        .delete(&format!("/links/{}", parse_id(&active["link"]["id"])))
        .await
        .expect_ok();
}
