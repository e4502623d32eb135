//! Gives a clinic records of every kind, for the tests that cover all operations.

use std::collections::BTreeMap;

use limbwise_server::{
    auth::CurrentUser, contract::messages::SendMessageRequest, entities::users::Role,
    services::messages::send_text,
};

use crate::{clinic::*, support::*};

/// The id of one record of each kind, by the name that `operations.rs` uses for it.
pub type RecordIds = BTreeMap<&'static str, Value>;

impl Clinic {
    /// Links `patient` to a new clinician, on another instance of `app`.
    pub async fn start_with_patient(app: &TestApp, patient: TestClient) -> Self {
        let app = app.start_second_instance().await;
        let clinician = app.sign_up_clinician().await;
        let invite = clinician.post_empty("/invites").await.expect_ok();
        patient
            .post("/me/link", json!({ "code": invite["code"] }))
            .await
            .expect_ok();
        Self {
            app,
            clinician,
            patient,
        }
    }

    /// Starts an unrelated clinic on the same database.
    pub async fn start_other_clinic(&self) -> Self {
        Self::start_with_patient(&self.app, self.app.sign_up_patient().await).await
    }

    /// Adds records of every kind. Each further call makes every list longer.
    pub async fn add_records(&self) -> RecordIds {
        let mut ids = self.add_library_records().await;
        let program = self.add_prescription(&ids["exercise"]).await;
        let prescription_count = program["prescriptions"].as_array().unwrap().len();
        let session = self
            .complete_session(&vec![(8, 6); prescription_count])
            .await;
        let session = self
            .patient
            .get(&format!("/sessions/{}", session.id))
            .await
            .expect_ok();
        let alert = self.list_alerts().await[0].clone();
        let path = format!("/alerts/{}/acknowledge", parse_id(&alert["id"]));
        self.clinician
            .post(&path, json!({ "revision": alert["revision"] }))
            .await
            .expect_ok();

        self.app.clock.advance(TimeDelta::minutes(1));
        let entry_id = Uuid::new_v4();
        self.save_entry(entry_id, json!({ "pain": 9, "notes": "Sore" }))
            .await
            .expect_ok();
        let message_id = Uuid::new_v4();
        let pdf = self
            .clinician
            .share_pdf(&program, message_id)
            .await
            .expect_ok();
        self.send_patient_message(parse_id(&pdf["conversationId"]))
            .await;

        let recommendations = self.review("/recommendations").await;
        ids.extend([
            ("patient", json!(self.patient.id)),
            ("link", pdf["conversationId"].clone()),
            ("program", program["id"].clone()),
            ("prescription", program["prescriptions"][0]["id"].clone()),
            (
                "prescriptionKey",
                program["prescriptions"][0]["prescriptionKey"].clone(),
            ),
            ("session", session["id"].clone()),
            ("log", session["logs"][0]["id"].clone()),
            ("entry", json!(entry_id)),
            ("alert", self.list_alerts().await[0]["id"].clone()),
            ("recommendation", recommendations[0]["id"].clone()),
            ("otherRecommendation", recommendations[1]["id"].clone()),
            ("message", json!(message_id)),
            ("pdf", pdf["id"].clone()),
        ]);
        ids
    }

    async fn add_library_records(&self) -> RecordIds {
        let clinician = &self.clinician;
        let exercise = clinician.create_exercise_with_media(GEOTAGGED_PHOTO).await;
        let path = format!("/stars/{}", parse_id(&exercise["id"]));
        clinician.put_empty(&path).await.expect_ok();
        let body = json!({
            "name": "Knee", "weekdays": [1], "sessionsPerDay": 1, "items": [build_dose("heel-slide")],
        });
        let path = format!("/templates/{}", Uuid::new_v4());
        let template = clinician.put(&path, body).await.expect_ok();
        let invite = clinician.post_empty("/invites").await.expect_ok();
        RecordIds::from([
            ("exercise", exercise["id"].clone()),
            ("media", exercise["mediaId"].clone()),
            ("template", template["id"].clone()),
            ("invite", invite["code"].clone()),
        ])
    }

    /// Creates a version of the active program with one more exercise.
    async fn add_prescription(&self, exercise_id: &Value) -> Value {
        if self.get_program().await.is_null() {
            self.assign(json!({})).await.expect_ok();
        }
        let dose = merge(
            build_dose("heel-slide"),
            json!({ "exerciseId": exercise_id }),
        );
        let append_dose = |input: &mut Value| {
            input["prescriptions"]
                .as_array_mut()
                .unwrap()
                .push(json!({ "dose": dose }));
        };
        self.revise(&self.get_program().await, append_dose)
            .await
            .expect_ok()
    }

    async fn send_patient_message(&self, conversation_id: Uuid) {
        let sender = CurrentUser {
            id: self.patient.id,
            role: Role::Patient,
        };
        let request = SendMessageRequest {
            id: Uuid::new_v4(),
            conversation_id,
            text: "Thank you".to_owned(),
        };
        send_text(&self.app.state, sender, request).await.unwrap();
    }
}
