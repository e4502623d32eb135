//! One valid request for each operation of the OpenAPI document.
//!
//! `{name}` stands for the id of an existing record, as in `RecordIds`, and `{new:name}` for a
//! client-generated id of that kind of record.

use crate::{clinic::*, records::RecordIds, support::*};

/// Who may call an operation.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Audience {
    Public,
    Users,
    Patients,
    Clinicians,
}

#[derive(Clone, Debug)]
pub struct Operation {
    pub id: &'static str,
    pub audience: Audience,
    pub path: String,
    pub body: Value,
}

const TIME: &str = "2027-03-01T09:00:00Z";

/// The requests succeed in this order: those that remove something come after its last use.
#[rustfmt::skip]
pub fn list_operations() -> Vec<Operation> {
    use Audience::*;
    let dose = json!({ "exerciseId": "{exercise}", "sets": 3, "reps": 10, "holdSeconds": 0 });
    let program = json!({
        "name": "Knee", "weekdays": [1], "startDate": "2027-03-01",
        "prescriptions": [{ "prescriptionKey": "{prescriptionKey}", "dose": dose }],
    });
    let email = "new@example.com";
    let figure_path = format!("/figures/{}", get_heel_slide_id());
    let none = || Value::Null;
    [
        ("getHealth", Public, "/health", none()),
        ("signUp", Public, "/auth/signup", json!({ "email": email, "password": PASSWORD, "role": "patient", "displayName": "Ana" })),
        ("signIn", Public, "/auth/login", json!({ "email": email, "password": PASSWORD })),
        ("requestPasswordReset", Public, "/auth/forgot-password", json!({ "email": email })),
        ("resetPassword", Public, "/auth/reset-password", json!({ "email": email, "code": "123456", "newPassword": PASSWORD })),
        ("getMe", Users, "/me", none()),
        ("exportPersonalData", Users, "/me/export", none()),
        ("getLink", Patients, "/me/link", none()),
        ("listInvites", Clinicians, "/invites", none()),
        ("listPatients", Clinicians, "/patients", none()),
        ("getPatient", Clinicians, "/patients/{patient}", none()),
        ("getActiveProgram", Users, "/patients/{patient}/program", none()),
        ("listPrograms", Users, "/patients/{patient}/programs?limit=30", none()),
        ("getProgress", Users, "/patients/{patient}/progress", none()),
        ("listSessions", Users, "/patients/{patient}/sessions?limit=30", none()),
        ("listJournalEntries", Users, "/patients/{patient}/journal?limit=30", none()),
        ("listPrescriptionLogs", Users, "/patients/{patient}/prescriptions/{prescriptionKey}/logs?limit=30", none()),
        ("listRecommendations", Clinicians, "/patients/{patient}/recommendations", none()),
        ("getProgram", Users, "/programs/{program}", none()),
        ("getSession", Users, "/sessions/{session}", none()),
        ("listOpenAlerts", Clinicians, "/alerts", none()),
        ("listAcknowledgedAlerts", Clinicians, "/alerts/acknowledged?limit=30", none()),
        ("listConversations", Users, "/conversations", none()),
        ("listMessages", Users, "/conversations/{link}/messages?limit=30", none()),
        ("downloadPdf", Users, "/pdfs/{pdf}", none()),
        ("listExercises", Clinicians, "/exercises", none()),
        ("getExercise", Users, "/exercises/{exercise}", none()),
        ("downloadMedia", Users, "/media/{media}", none()),
        ("downloadMediaThumbnail", Users, "/media/{media}/thumbnail", none()),
        ("listFigureThumbnails", Users, "/figures/thumbnails", none()),
        ("getFigureThumbnail", Users, &format!("{figure_path}/thumbnail?side=left"), none()),
        ("getFigureAnimation", Users, &format!("{figure_path}/animation?side=left"), none()),
        ("listStars", Clinicians, "/stars", none()),
        ("listTemplates", Clinicians, "/templates", none()),
        ("updateMe", Users, "/me", json!({ "displayName": "Ana" })),
        ("createInvite", Clinicians, "/invites", none()),
        ("uploadMedia", Clinicians, "/media", none()),
        ("saveExercise", Clinicians, "/exercises/{new:exercise}", build_exercise_body(json!({ "mediaId": "{media}" }))),
        ("starExercise", Clinicians, "/stars/{exercise}", none()),
        ("unstarExercise", Clinicians, "/stars/{exercise}", none()),
        ("saveTemplate", Clinicians, "/templates/{new:template}", json!({ "name": "Knee", "weekdays": [1], "sessionsPerDay": 1, "items": [dose] })),
        ("deleteTemplate", Clinicians, "/templates/{template}", none()),
        ("markConversationRead", Users, "/conversations/{link}/read", json!({ "messageId": "{message}" })),
        ("shareProgramPdf", Clinicians, "/programs/{program}/pdf", json!({ "id": "{new:message}" })),
        ("acknowledgeAlert", Clinicians, "/alerts/{alert}/acknowledge", json!({ "revision": 1 })),
        ("dismissRecommendation", Clinicians, "/recommendations/{otherRecommendation}/dismiss", none()),
        ("applyRecommendation", Clinicians, "/recommendations/{recommendation}/apply", none()),
        ("saveSession", Patients, "/sessions/{new:session}", json!({ "programId": "{program}", "status": "completed", "scheduledDate": "2027-03-01", "startedAt": TIME })),
        ("saveLog", Patients, "/logs/{new:log}", json!({ "sessionId": "{session}", "prescriptionId": "{prescription}", "revision": 2, "completed": true, "loggedAt": TIME })),
        ("saveJournalEntry", Patients, "/journal/{new:entry}", json!({ "revision": 2, "pain": 8, "fatigue": 1, "mood": 1, "createdAt": TIME, "updatedAt": TIME })),
        ("deleteJournalEntry", Patients, &format!("/journal/{{entry}}?deletedAt={TIME}"), none()),
        ("reviseProgram", Clinicians, "/programs/{program}/versions", json!({ "id": "{new:program}", "baseVersion": 2, "program": program })),
        ("assignProgram", Clinicians, "/patients/{patient}/programs", json!({ "id": "{new:program}", "replacedProgramId": "{program}", "program": program })),
        ("archiveExercise", Clinicians, "/exercises/{exercise}", none()),
        ("revokeInvite", Clinicians, "/invites/{invite}", none()),
        ("endLink", Users, "/links/{link}", none()),
        ("redeemInvite", Patients, "/me/link", json!({ "code": "AAAAAA" })),
        ("changePassword", Users, "/me/password", json!({ "currentPassword": PASSWORD, "newPassword": PASSWORD })),
        ("signOut", Users, "/auth/logout", none()),
        ("deleteAccount", Users, "/me", none()),
    ]
    .into_iter()
    .map(|(id, audience, path, body)| Operation { id, audience, path: path.to_owned(), body })
    .collect()
}

pub fn list_read_operations() -> Vec<Operation> {
    let is_read = |operation: &Operation| operation.get_method() == Method::GET;
    list_operations().into_iter().filter(is_read).collect()
}

/// Yields the method and the definition of each operation in the OpenAPI document.
pub fn list_definitions() -> impl Iterator<Item = (&'static String, &'static Value)> {
    let paths = DOCUMENT["paths"].as_object().unwrap();
    paths.values().flat_map(|item| item.as_object().unwrap())
}

impl Operation {
    pub fn get_definition(&self) -> &'static Value {
        self.find_definition().1
    }

    pub fn get_method(&self) -> Method {
        self.find_definition().0.to_uppercase().parse().unwrap()
    }

    /// Returns the names of the kinds of record whose ids the request holds.
    pub fn list_record_names(&self, ids: &RecordIds) -> Vec<&'static str> {
        let text = format!("{} {}", self.path, self.body).replace("{new:", "{");
        let is_named = |name: &&str| text.contains(&format!("{{{name}}}"));
        ids.keys().copied().filter(is_named).collect()
    }

    /// Names the records of `ids`, also where a new id belongs. Other placeholders remain.
    pub fn with_existing_ids(&self, ids: &RecordIds) -> Self {
        self.map_text(|text| {
            ids.iter().fold(text, |text, (name, id)| {
                text.replace(&format!("{{new:{name}}}"), id.as_str().unwrap())
                    .replace(&format!("{{{name}}}"), id.as_str().unwrap())
            })
        })
    }

    /// Fills every placeholder as the owner of `ids` would.
    pub fn with_own_ids(&self, ids: &RecordIds) -> Self {
        let with_new_ids = self.map_text(|text| {
            ids.keys().fold(text, |text, name| {
                text.replace(&format!("{{new:{name}}}"), &Uuid::new_v4().to_string())
            })
        });
        with_new_ids.with_existing_ids(ids)
    }

    pub async fn send_as(&self, client: &TestClient) -> TestResponse {
        match &self.body {
            _ if self.id == "uploadMedia" => client.upload_file(GEOTAGGED_PHOTO).await,
            Value::Null => client.send_empty(self.get_method(), &self.path).await,
            body => {
                client
                    .send_json(self.get_method(), &self.path, body.clone())
                    .await
            }
        }
    }

    fn find_definition(&self) -> (&'static String, &'static Value) {
        list_definitions()
            .find(|(_, definition)| definition["operationId"] == self.id)
            .unwrap_or_else(|| panic!("{} is not in the OpenAPI document", self.id))
    }

    fn map_text(&self, convert: impl Fn(String) -> String) -> Self {
        Self {
            path: convert(self.path.clone()),
            body: serde_json::from_str(&convert(self.body.to_string())).unwrap(),
            ..*self
        }
    }
}

impl Clinic {
    /// Returns a member of the clinic who may call `operation`.
    pub fn get_caller(&self, operation: &Operation) -> &TestClient {
        match operation.audience {
            Audience::Patients => &self.patient,
            // The clinician keeps a token for deleteAccount.
            _ if operation.id == "signOut" => &self.patient,
            _ => &self.clinician,
        }
    }

    /// Fills in `operation` for the active program, which earlier requests may have replaced.
    pub async fn prepare_operation(&self, operation: &Operation, ids: &RecordIds) -> Operation {
        let mut prepared = operation.with_own_ids(ids);
        for (field, program_field) in [("baseVersion", "version"), ("replacedProgramId", "id")] {
            if let Some(value) = prepared.body.get_mut(field) {
                *value = self.get_program().await[program_field].clone();
            }
        }
        prepared
    }
}
