use serde_json::{Value, json};
use uuid::Uuid;

use crate::clinic::*;
use crate::support::{assign_exercise, build_exercise_body, parse_id};

#[tokio::test]
async fn the_patient_reads_the_assigned_program_with_its_optional_fields() {
    let clinic = Clinic::start().await;
    let extras = json!({ "holdSeconds": 30, "bodySide": "each", "resistance": " red band ", "restSeconds": 45 });
    let prescription = json!({ "dose": merge(build_dose("heel-slide"), extras), "note": "Slowly" });
    let changes = json!({ "sessionsPerDay": 2, "precautions": "No twisting", "prescriptions": [prescription] });
    clinic.assign(changes).await.expect_ok();

    let program = clinic.get_program().await;
    let expected = json!({ "version": 1, "sessionsPerDay": 2, "precautions": "No twisting" });
    assert_eq!(merge(program.clone(), expected), program);
    let stored = &program["prescriptions"][0];
    let expected = json!({ "holdSeconds": 30, "bodySide": "each", "resistance": "red band", "restSeconds": 45, "note": "Slowly" });
    assert_eq!(&merge(stored.clone(), expected), stored);
    assert_eq!(stored["exercise"]["name"], "Heel Slide");
}

#[tokio::test]
async fn eleven_sets_are_refused_by_field_and_value() {
    let clinic = Clinic::start().await;
    let dose = merge(build_dose("heel-slide"), json!({ "sets": 11 }));
    let response = clinic
        .assign(json!({ "prescriptions": [{ "dose": dose }] }))
        .await;
    let error = response.expect_error(422, "validation_failed");
    assert_eq!(
        error["fields"],
        json!(["program.prescriptions[0].dose.sets"])
    );
    assert!(
        error["message"]
            .as_str()
            .unwrap()
            .ends_with("sets must be in 1..=10, got 11")
    );
}

#[tokio::test]
async fn a_program_needs_a_name_an_exercise_and_valid_weekdays() {
    let clinic = Clinic::start().await;
    for (field, value) in [
        ("name", json!("  ")),
        ("prescriptions", json!([])),
        ("weekdays", json!([])),
        ("weekdays", json!([7])),
        ("weekdays", json!([1, 1])),
        ("startDate", json!("2031-01-01")),
    ] {
        let error = clinic
            .assign(json!({ field: value }))
            .await
            .expect_error(422, "validation_failed");
        assert_eq!(error["fields"], json!([format!("program.{field}")]));
    }
}

#[tokio::test]
async fn an_exercise_outside_the_library_is_refused() {
    let clinic = Clinic::start().await;
    let response = clinic
        .assign(json!({ "prescriptions": [{ "dose": build_dose("unknown") }] }))
        .await;
    let error = response.expect_error(422, "validation_failed");
    assert_eq!(
        error["fields"],
        json!(["program.prescriptions[0].dose.exerciseId"])
    );
}

#[tokio::test]
async fn repeating_an_assignment_creates_one_version() {
    let clinic = Clinic::start().await;
    let body = json!({ "id": Uuid::new_v4(), "program": clinic.build_program_input() });
    let path = clinic.build_path("/programs");
    let first = clinic.clinician.post(&path, body.clone()).await.expect_ok();
    assert_eq!(clinic.clinician.post(&path, body).await.expect_ok(), first);
}

#[tokio::test]
async fn replacing_a_program_that_the_clinician_has_not_seen_is_refused() {
    let clinic = Clinic::start_with_program().await;
    let body = json!({ "id": Uuid::new_v4(), "program": clinic.build_program_input() });
    let response = clinic
        .clinician
        .post(&clinic.build_path("/programs"), body)
        .await;
    response.expect_error(409, "version_conflict");
}

#[tokio::test]
async fn an_edit_creates_the_next_version_and_leaves_the_previous_unchanged() {
    let clinic = Clinic::start_with_program().await;
    let base = clinic.get_program().await;
    let edit = |input: &mut Value| input["prescriptions"][0]["dose"]["reps"] = json!(12);
    let revised = clinic.revise(&base, edit).await.expect_ok();
    assert_eq!(revised["version"], 2);
    let archived = merge(base, json!({ "status": "archived" }));
    assert_eq!(
        clinic.read("/programs").await["items"],
        json!([revised, archived])
    );
}

#[tokio::test]
async fn prescription_keys_survive_an_edit() {
    let clinic = Clinic::start_with_program().await;
    let base = clinic.get_program().await;
    let revised = clinic
        .revise(&base, |input| input["name"] = json!("Hip"))
        .await
        .expect_ok();
    assert_eq!(
        pluck(&revised["prescriptions"], "prescriptionKey"),
        pluck(&base["prescriptions"], "prescriptionKey")
    );
}

#[tokio::test]
async fn a_new_program_never_reuses_a_prescription_key() {
    let clinic = Clinic::start_with_program().await;
    let first = clinic.get_program().await;
    let second = clinic.assign(build_input_from(&first)).await.expect_ok();
    assert_ne!(
        second["prescriptions"][0]["prescriptionKey"],
        first["prescriptions"][0]["prescriptionKey"]
    );
}

#[tokio::test]
async fn only_one_of_two_saves_from_one_base_version_succeeds() {
    let clinic = Clinic::start_with_program().await;
    let base = clinic.get_program().await;
    let (first, second) = tokio::join!(clinic.revise(&base, |_| {}), clinic.revise(&base, |_| {}));
    let mut statuses = [first.status.as_u16(), second.status.as_u16()];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 409]);
}

#[tokio::test]
async fn a_start_date_is_fixed_once_it_has_passed() {
    let clinic = Clinic::start_with_program().await;
    clinic.advance_days(1);
    let base = clinic.get_program().await;
    let response = clinic
        .revise(&base, |input| input["startDate"] = json!("2027-03-08"))
        .await;
    assert_eq!(
        response.expect_error(422, "validation_failed")["fields"],
        json!(["program.startDate"])
    );
}

#[tokio::test]
async fn another_instance_reads_the_same_program() {
    let clinic = Clinic::start_with_program().await;
    let other_instance = clinic.app.start_second_instance().await;
    let mut patient = other_instance.anonymous();
    patient.token = clinic.patient.token.clone();

    let active = patient
        .get(&clinic.build_path("/program"))
        .await
        .expect_ok();

    assert_eq!(active["program"], clinic.get_program().await);
}

#[tokio::test]
async fn a_program_shows_the_latest_edit_of_a_custom_exercise() {
    let clinic = Clinic::start().await;
    let exercise = clinic.clinician.create_exercise(json!({})).await;
    assign_exercise(&clinic.clinician, &clinic.patient, &exercise).await;

    let path = format!("/exercises/{}", parse_id(&exercise["id"]));
    let body = build_exercise_body(json!({ "name": "Renamed" }));
    clinic.clinician.put(&path, body).await.expect_ok();

    let program = clinic.get_program().await;
    assert_eq!(program["prescriptions"][0]["exercise"]["name"], "Renamed");
}

#[tokio::test]
async fn the_id_of_a_deleted_program_does_not_reveal_its_prescriptions() {
    let clinic = Clinic::start_with_program().await;
    let deleted = clinic.get_program().await;
    let other_clinic = clinic.start_other_clinic().await;
    clinic.patient.delete("/me").await.expect_ok();
    let prescriptions = json!({ "prescriptions": [{ "dose": build_dose("heel-slide") }] });
    let input = merge(other_clinic.build_program_input(), prescriptions);

    let body = json!({ "id": deleted["id"], "program": input });
    let path = other_clinic.build_path("/programs");
    let program = other_clinic.clinician.post(&path, body).await.expect_ok();

    assert_eq!(pluck(&program["prescriptions"], "order"), json!([0]));
}
