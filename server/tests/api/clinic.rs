//! A linked clinician and patient, with builders for their programs and records.

use chrono::{NaiveDate, TimeDelta};
use limbwise_catalog::derive_exercise_id;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

pub const EXERCISE_SLUGS: [&str; 3] = ["glute-bridge", "heel-slide", "wall-slide"];

pub struct Clinic {
    pub app: TestApp,
    pub clinician: TestClient,
    pub patient: TestClient,
}

pub struct StartedSession {
    pub id: Uuid,
    pub body: Value,
    pub program: Value,
}

/// Returns `base` with the fields of `changes`.
pub fn merge(mut base: Value, changes: Value) -> Value {
    base.as_object_mut()
        .unwrap()
        .extend(changes.as_object().unwrap().clone());
    base
}

pub fn pluck(items: &Value, field: &str) -> Value {
    items
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}

pub fn build_dose(slug: &str) -> Value {
    json!({ "exerciseId": derive_exercise_id(slug), "sets": 3, "reps": 10, "holdSeconds": 0 })
}

/// Turns a program from a response into the input that would save it unchanged.
pub fn build_input_from(program: &Value) -> Value {
    let prescriptions: Vec<Value> = program["prescriptions"]
        .as_array()
        .unwrap()
        .iter()
        .map(|prescription| merge(prescription.clone(), json!({ "dose": prescription })))
        .collect();
    merge(program.clone(), json!({ "prescriptions": prescriptions }))
}

impl Clinic {
    pub async fn start() -> Self {
        let app = TestApp::start().await;
        let (clinician, patient) = app.sign_up_linked_pair().await;
        Self {
            app,
            clinician,
            patient,
        }
    }

    pub async fn start_with_program() -> Self {
        let clinic = Self::start().await;
        clinic.assign(json!({})).await.expect_ok();
        clinic
    }

    pub fn get_today(&self) -> NaiveDate {
        self.app.clock.now().date_naive()
    }

    pub fn advance_days(&self, day_count: i64) {
        self.app.clock.advance(TimeDelta::days(day_count));
    }

    pub fn build_path(&self, suffix: &str) -> String {
        format!("/patients/{}{suffix}", self.patient.id)
    }

    /// Reads one of the patient's resources as the patient.
    pub async fn read(&self, suffix: &str) -> Value {
        self.patient.get(&self.build_path(suffix)).await.expect_ok()
    }

    /// Reads one of the patient's resources as the clinician.
    pub async fn review(&self, suffix: &str) -> Value {
        self.clinician
            .get(&self.build_path(suffix))
            .await
            .expect_ok()
    }

    pub async fn get_program(&self) -> Value {
        self.read("/program").await["program"].clone()
    }

    pub async fn list_alerts(&self) -> Value {
        self.clinician.get("/alerts").await.expect_ok()
    }

    /// Three exercises at 3 × 10 on Monday, Wednesday and Friday, from today.
    pub fn build_program_input(&self) -> Value {
        let prescriptions = EXERCISE_SLUGS.map(|slug| json!({ "dose": build_dose(slug) }));
        json!({
            "name": "Knee",
            "weekdays": [1, 3, 5],
            "startDate": self.get_today(),
            "prescriptions": prescriptions,
        })
    }

    pub async fn assign(&self, changes: Value) -> TestResponse {
        let body = json!({
            "id": Uuid::new_v4(),
            "replacedProgramId": self.get_program().await["id"],
            "program": merge(self.build_program_input(), changes),
        });
        self.clinician
            .post(&self.build_path("/programs"), body)
            .await
    }

    pub async fn revise(&self, base: &Value, edit: impl FnOnce(&mut Value)) -> TestResponse {
        let mut input = build_input_from(base);
        edit(&mut input);
        let body =
            json!({ "id": Uuid::new_v4(), "baseVersion": base["version"], "program": input });
        let path = format!("/programs/{}/versions", parse_id(&base["id"]));
        self.clinician.post(&path, body).await
    }

    pub async fn end_link(&self) {
        let link = self.patient.get("/me/link").await.expect_ok();
        let path = format!("/links/{}", parse_id(&link["link"]["id"]));
        self.patient.delete(&path).await.expect_ok();
    }

    /// Builds a session of the active program without sending it.
    pub async fn build_session(&self) -> StartedSession {
        let program = self.get_program().await;
        let body = json!({
            "programId": program["id"],
            "status": "in_progress",
            "scheduledDate": self.get_today(),
            "startedAt": self.app.clock.now(),
        });
        StartedSession {
            id: Uuid::new_v4(),
            body,
            program,
        }
    }

    pub async fn start_session(&self) -> StartedSession {
        let session = self.build_session().await;
        self.save_session(&session, json!({})).await.expect_ok();
        session
    }

    pub async fn save_session(&self, session: &StartedSession, changes: Value) -> TestResponse {
        let body = merge(session.body.clone(), changes);
        self.patient
            .put(&format!("/sessions/{}", session.id), body)
            .await
    }

    pub async fn finish_session(&self, session: &StartedSession) -> Value {
        self.save_session(session, json!({ "status": "completed" }))
            .await
            .expect_ok()
    }

    /// Saves revision 1 of a completed log. Its id depends only on `session` and `index`.
    pub async fn save_log(
        &self,
        session: &StartedSession,
        index: usize,
        changes: Value,
    ) -> TestResponse {
        let body = json!({
            "sessionId": session.id,
            "prescriptionId": session.program["prescriptions"][index]["id"],
            "revision": 1,
            "completed": true,
            "loggedAt": self.app.clock.now(),
        });
        let id = Uuid::new_v5(&session.id, &index.to_be_bytes());
        self.patient
            .put(&format!("/logs/{id}"), merge(body, changes))
            .await
    }

    /// Completes a session, a minute from now, with one log for each pair of pain and effort.
    pub async fn complete_session(&self, scores: &[(i16, i16)]) -> StartedSession {
        self.app.clock.advance(TimeDelta::minutes(1));
        let session = self.start_session().await;
        for (index, (pain, rpe)) in scores.iter().enumerate() {
            self.save_log(&session, index, json!({ "pain": pain, "rpe": rpe }))
                .await
                .expect_ok();
        }
        self.finish_session(&session).await;
        session
    }

    pub async fn save_entry(&self, id: Uuid, changes: Value) -> TestResponse {
        let now = self.app.clock.now();
        let body = json!({
            "revision": 1, "pain": 2, "fatigue": 3, "mood": 7, "createdAt": now, "updatedAt": now,
        });
        self.patient
            .put(&format!("/journal/{id}"), merge(body, changes))
            .await
    }

    pub async fn delete_entry(&self, id: Uuid) -> TestResponse {
        let deleted_at = self.app.clock.now().format("%FT%TZ");
        self.patient
            .delete(&format!("/journal/{id}?deletedAt={deleted_at}"))
            .await
    }
}
