//! Every operation, tried by every kind of wrong caller.

use std::collections::BTreeSet;

use axum::body::Bytes;

use crate::{clinic::*, operations::*, records::RecordIds, support::*};

/// A foreign id in these positions matches nothing, so the request succeeds as for an unknown id.
const UNMATCHED_IDS: [(&str, &str); 4] = [
    ("unstarExercise", "exercise"),
    ("listPrescriptionLogs", "prescriptionKey"),
    ("reviseProgram", "prescriptionKey"),
    ("assignProgram", "prescriptionKey"),
];

/// What a clinician keeps when a link ends.
const LIBRARY_RECORD_NAMES: [&str; 4] = ["exercise", "media", "template", "invite"];

fn list_protected_operations() -> impl Iterator<Item = Operation> {
    list_operations()
        .into_iter()
        .filter(|operation| operation.audience != Audience::Public)
}

async fn read_all_records(clinic: &Clinic, ids: &RecordIds) -> Vec<Bytes> {
    let export = clinic.patient.get("/me/export").await;
    let mut bodies = vec![export.body];
    for operation in list_read_operations() {
        let request = operation.with_own_ids(ids);
        bodies.push(request.send_as(clinic.get_caller(&operation)).await.body);
    }
    bodies
}

#[track_caller]
fn assert_reveals_nothing(request: &Operation, response: &TestResponse, foreign_ids: &RecordIds) {
    assert!(response.status.is_success(), "{request:?}: {response:?}");
    for (name, id) in foreign_ids {
        let is_revealed = contains_bytes(&response.body, id.as_str().unwrap().as_bytes());
        assert!(
            !is_revealed,
            "{request:?} revealed the id of a foreign {name}"
        );
    }
}

#[track_caller]
fn assert_is_refused(request: &Operation, response: &TestResponse) {
    let is_refused = matches!(response.status.as_u16(), 404 | 409 | 422);
    assert!(is_refused, "{request:?}: {response:?}");
}

/// Tries each operation as `stranger`, with all of its ids taken from `foreign_ids`.
async fn try_foreign_records(stranger: &TestClient, role: Audience, foreign_ids: &RecordIds) {
    let unknown_ids: RecordIds = foreign_ids
        .keys()
        .map(|&name| (name, json!(Uuid::new_v4())))
        .collect();
    for operation in list_protected_operations() {
        let request = operation.with_existing_ids(foreign_ids);
        let names_records = !operation.list_record_names(foreign_ids).is_empty();
        let is_read = operation.get_method() == Method::GET;
        if ![Audience::Users, role].contains(&operation.audience) {
            request
                .send_as(stranger)
                .await
                .expect_error(403, "forbidden");
        } else if names_records && operation.id != "unstarExercise" {
            let response = request.send_as(stranger).await;
            assert_is_refused(&request, &response);
            if !operation.path.contains("{new:") && operation.id != "deleteJournalEntry" {
                let missing = operation
                    .with_existing_ids(&unknown_ids)
                    .send_as(stranger)
                    .await;
                assert_eq!(
                    response.body, missing.body,
                    "{request:?} tells that its record exists"
                );
            }
        } else if names_records || is_read {
            assert_reveals_nothing(&request, &request.send_as(stranger).await, foreign_ids);
        }
    }
}

#[test]
fn every_documented_operation_is_covered() {
    let documented: BTreeSet<_> = list_definitions()
        .map(|(_, definition)| {
            let is_public = definition["security"] == json!([{}]);
            (definition["operationId"].as_str().unwrap(), is_public)
        })
        .collect();

    let covered = list_operations()
        .iter()
        .map(|operation| (operation.id, operation.audience == Audience::Public))
        .collect();

    let differences: Vec<_> = documented.symmetric_difference(&covered).collect();
    assert!(
        differences.is_empty(),
        "update list_operations for {differences:?}"
    );
}

/// Shows that the refusals below are due to the caller and not to the request.
#[tokio::test]
async fn the_owner_can_call_every_operation() {
    let clinic = Clinic::start().await;
    let ids = clinic.add_records().await;

    for operation in list_operations() {
        let request = clinic.prepare_operation(&operation, &ids).await;
        let response = request.send_as(clinic.get_caller(&operation)).await;

        match operation.id {
            "resetPassword" => drop(response.expect_error(422, "reset_code_invalid")),
            "redeemInvite" => drop(response.expect_error(422, "invite_invalid")),
            _ => assert!(response.status.is_success(), "{request:?}: {response:?}"),
        }
    }
}

#[tokio::test]
async fn a_missing_or_revoked_token_is_refused_everywhere() {
    let clinic = Clinic::start().await;
    let ids = clinic.add_records().await;
    for user in [&clinic.patient, &clinic.clinician] {
        user.post_empty("/auth/logout").await.expect_ok();
    }

    for operation in list_protected_operations() {
        for caller in [&clinic.app.anonymous(), &clinic.patient, &clinic.clinician] {
            let response = operation.with_own_ids(&ids).send_as(caller).await;

            assert_eq!(response.status, 401, "{operation:?}: {response:?}");
        }
    }
}

#[tokio::test]
async fn the_other_role_is_refused_within_a_link() {
    let clinic = Clinic::start().await;
    let ids = clinic.add_records().await;

    for operation in list_operations() {
        let caller = match operation.audience {
            Audience::Patients => &clinic.clinician,
            Audience::Clinicians => &clinic.patient,
            Audience::Public | Audience::Users => continue,
        };
        let response = operation.with_own_ids(&ids).send_as(caller).await;

        assert_eq!(response.status, 403, "{operation:?}: {response:?}");
    }
}

#[tokio::test]
async fn other_patients_and_unlinked_clinicians_read_and_change_nothing() {
    let clinic = Clinic::start().await;
    let ids = clinic.add_records().await;
    let other_clinic = clinic.start_other_clinic().await;
    let fellow_patient = clinic.app.sign_up_patient().await;
    clinic.app.link(&clinic.clinician, &fellow_patient).await;
    let records = read_all_records(&clinic, &ids).await;

    try_foreign_records(&other_clinic.patient, Audience::Patients, &ids).await;
    try_foreign_records(&fellow_patient, Audience::Patients, &ids).await;
    try_foreign_records(&other_clinic.clinician, Audience::Clinicians, &ids).await;

    assert!(read_all_records(&clinic, &ids).await == records);
}

#[tokio::test]
async fn a_former_clinician_reads_and_changes_nothing() {
    let former_clinic = Clinic::start().await;
    let mut earlier_ids = former_clinic.add_records().await;
    former_clinic.end_link().await;
    let clinic = Clinic::start_with_patient(&former_clinic.app, former_clinic.patient).await;
    let ids = clinic.add_records().await;
    earlier_ids.extend(LIBRARY_RECORD_NAMES.map(|name| (name, ids[name].clone())));
    let records = read_all_records(&clinic, &ids).await;

    for foreign_ids in [&earlier_ids, &ids] {
        try_foreign_records(&former_clinic.clinician, Audience::Clinicians, foreign_ids).await;
    }

    assert!(read_all_records(&clinic, &ids).await == records);
}

#[tokio::test]
async fn one_foreign_id_in_an_otherwise_valid_request_gains_nothing() {
    let clinic = Clinic::start().await;
    let foreign_ids = clinic.add_records().await;
    let other_clinic = clinic.start_other_clinic().await;
    let mut own_ids = other_clinic.add_records().await;
    // A log's id is only stored with the first log of its session and prescription.
    own_ids.insert("session", json!(other_clinic.start_session().await.id));
    let records = read_all_records(&clinic, &foreign_ids).await;

    for operation in list_operations() {
        for name in operation.list_record_names(&foreign_ids) {
            let foreign_id = RecordIds::from([(name, foreign_ids[name].clone())]);
            let request = operation.with_existing_ids(&foreign_id);
            let request = other_clinic.prepare_operation(&request, &own_ids).await;
            let response = request.send_as(other_clinic.get_caller(&operation)).await;

            if UNMATCHED_IDS.contains(&(operation.id, name)) {
                assert_reveals_nothing(&request, &response, &foreign_ids);
            } else {
                assert_is_refused(&request, &response);
            }
        }
    }

    assert!(read_all_records(&clinic, &foreign_ids).await == records);
}
