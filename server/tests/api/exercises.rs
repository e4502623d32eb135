use limbwise_server::catalog::get_catalog;
use limbwise_server::entities::exercises;
use limbwise_server::services::catalog::{build_catalog_row, load_catalog};
use sea_orm::{ActiveModelTrait, EntityTrait, IntoActiveModel};

use crate::support::*;

fn build_path(exercise: &Value) -> String {
    format!("/exercises/{}", parse_id(&exercise["id"]))
}

async fn list_exercises(clinician: &TestClient) -> Vec<Value> {
    let list = clinician.get("/exercises").await.expect_ok();
    list.as_array().unwrap().clone()
}

#[tokio::test]
async fn the_library_holds_the_catalog_and_only_the_clinicians_own_exercises() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let own = clinician.create_exercise(json!({})).await;
    app.sign_up_clinician()
        .await
        .create_exercise(json!({}))
        .await;

    let library = list_exercises(&clinician).await;

    assert_eq!(library.len(), get_catalog().exercises.len() + 1);
    assert!(library.contains(&own));
}

#[tokio::test]
async fn the_compressed_library_is_at_most_150_kb() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;

    let response = clinician
        .get_with_header("/exercises", "accept-encoding", "gzip")
        .await;

    assert_eq!(response.status, 200);
    assert!(response.body.len() <= 150_000, "{}", response.body.len());
}

#[tokio::test]
async fn the_library_answers_304_until_it_changes() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let first = clinician.get("/exercises").await;
    let entity_tag = first.headers["etag"].to_str().unwrap();
    let revalidate = || clinician.get_with_header("/exercises", "if-none-match", entity_tag);

    assert_eq!(revalidate().await.status, 304);
    clinician.create_exercise(json!({})).await;
    assert_eq!(revalidate().await.status, 200);
}

#[tokio::test]
async fn two_instances_loading_the_catalog_at_once_create_each_exercise_once() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let expected = list_exercises(&clinician).await;
    exercises::Entity::delete_many()
        .exec(&app.state.db)
        .await
        .unwrap();

    let load = || load_catalog(&app.state.db, app.clock.now());
    tokio::try_join!(load(), load()).unwrap();

    assert_eq!(list_exercises(&clinician).await, expected);
}

#[tokio::test]
async fn an_exercise_that_left_the_catalog_is_archived_and_stays_readable() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let id = Uuid::new_v4();
    let row = exercises::Model {
        id,
        figure_id: Some(id),
        ..build_catalog_row(&get_catalog().exercises[0], app.clock.now())
    };
    row.into_active_model().insert(&app.state.db).await.unwrap();

    load_catalog(&app.state.db, app.clock.now()).await.unwrap();

    let exercise = clinician.get(&format!("/exercises/{id}")).await.expect_ok();
    assert_eq!(exercise["archived"], true);
    assert_eq!(exercise["figureId"], Value::Null);
}

#[tokio::test]
async fn saving_again_replaces_the_exercise_with_normalized_text() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let path = build_path(&clinician.create_exercise(json!({})).await);
    let edit = json!({ "name": " Pilates Ple\u{301} ", "setupCues": [" Stand tall. ", "  "] });

    clinician
        .put(&path, build_exercise_body(edit))
        .await
        .expect_ok();

    let exercise = clinician.get(&path).await.expect_ok();
    assert_eq!(exercise["name"], "Pilates Plé");
    assert_eq!(exercise["setupCues"], json!(["Stand tall."]));
}

#[tokio::test]
async fn a_refusal_names_the_field_at_fault() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let path = format!("/exercises/{}", Uuid::new_v4());

    for (overrides, field) in [
        (json!({ "name": "  " }), "name"),
        (json!({ "setupCues": ["x".repeat(201)] }), "setupCues[0]"),
        (
            json!({ "performanceCues": vec!["x"; 9] }),
            "performanceCues",
        ),
        (json!({ "figureId": Uuid::new_v4() }), "figureId"),
    ] {
        let response = clinician.put(&path, build_exercise_body(overrides)).await;

        let error = response.expect_error(422, "validation_failed");
        assert_eq!(error["fields"], json!([field]));
    }
}

#[tokio::test]
async fn a_copy_keeps_the_figure_and_attributes_of_its_original() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let original = clinician
        .get(&format!("/exercises/{}", get_heel_slide_id()))
        .await
        .expect_ok();

    let copy = clinician
        .create_exercise(json!({ "figureId": original["figureId"] }))
        .await;

    assert_eq!(copy["isBuiltIn"], false);
    for field in [
        "figureId",
        "position",
        "equipment",
        "muscles",
        "hasSides",
        "defaultDose",
    ] {
        assert_eq!(copy[field], original[field], "{field}");
    }
}

#[tokio::test]
async fn a_clinician_cannot_change_a_built_in_or_foreign_exercise() {
    let app = TestApp::start().await;
    let foreign = app
        .sign_up_clinician()
        .await
        .create_exercise(json!({}))
        .await;
    let clinician = app.sign_up_clinician().await;

    for path in [
        build_path(&foreign),
        format!("/exercises/{}", get_heel_slide_id()),
    ] {
        let edit = clinician.put(&path, build_exercise_body(json!({}))).await;
        edit.expect_error(404, "not_found");
        clinician.delete(&path).await.expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn an_archived_exercise_leaves_the_library_and_stays_readable_to_its_patient() {
    let app = TestApp::start().await;
    let (clinician, patient) = app.sign_up_linked_pair().await;
    let exercise = clinician.create_exercise(json!({})).await;
    assign_exercise(&clinician, &patient, &exercise).await;

    clinician.delete(&build_path(&exercise)).await.expect_ok();

    assert_eq!(
        list_exercises(&clinician).await.len(),
        get_catalog().exercises.len()
    );
    let archived = patient.get(&build_path(&exercise)).await.expect_ok();
    assert_eq!(archived["name"], exercise["name"]);
}

#[tokio::test]
async fn saving_an_archived_exercise_restores_it() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let exercise = clinician.create_exercise(json!({})).await;
    clinician.delete(&build_path(&exercise)).await.expect_ok();

    clinician
        .put(&build_path(&exercise), build_exercise_body(json!({})))
        .await
        .expect_ok();

    assert!(list_exercises(&clinician).await.contains(&exercise));
}

#[tokio::test]
async fn starring_and_unstarring_are_idempotent() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let path = format!("/stars/{}", get_heel_slide_id());
    let star = json!({ "exerciseId": get_heel_slide_id(), "createdAt": app.clock.now() });

    for _ in 0..2 {
        clinician.put_empty(&path).await.expect_ok();
        assert_eq!(clinician.get("/stars").await.expect_ok(), json!([star]));
    }
    for _ in 0..2 {
        clinician.delete(&path).await.expect_ok();
        assert_eq!(clinician.get("/stars").await.expect_ok(), json!([]));
    }
}

#[tokio::test]
async fn a_foreign_exercise_cannot_be_starred() {
    let app = TestApp::start().await;
    let foreign = app
        .sign_up_clinician()
        .await
        .create_exercise(json!({}))
        .await;
    let clinician = app.sign_up_clinician().await;

    let response = clinician
        .put_empty(&format!("/stars/{}", parse_id(&foreign["id"])))
        .await;

    response.expect_error(404, "not_found");
}
