use serde_json::{Value, json};
use uuid::Uuid;

use crate::clinic::*;
use crate::support::*;

async fn save_template(clinician: &TestClient, id: Uuid, name: &str) -> TestResponse {
    let body = json!({ "name": name, "weekdays": [5, 1], "sessionsPerDay": 2, "items": [build_dose("heel-slide")] });
    clinician.put(&format!("/templates/{id}"), body).await
}

async fn list_own_names(clinician: &TestClient) -> Vec<Value> {
    let templates = clinician.get("/templates").await.expect_ok();
    let own_templates = templates
        .as_array()
        .unwrap()
        .iter()
        .filter(|template| template["isBuiltIn"] == false);
    own_templates
        .map(|template| template["name"].clone())
        .collect()
}

#[tokio::test]
async fn saving_a_template_again_replaces_it() {
    let clinic = Clinic::start().await;
    let id = Uuid::new_v4();
    save_template(&clinic.clinician, id, "First")
        .await
        .expect_ok();
    save_template(&clinic.clinician, id, "Second")
        .await
        .expect_ok();
    assert_eq!(list_own_names(&clinic.clinician).await, ["Second"]);
}

#[tokio::test]
async fn a_deleted_template_is_not_listed() {
    let clinic = Clinic::start().await;
    let id = Uuid::new_v4();
    save_template(&clinic.clinician, id, "First")
        .await
        .expect_ok();
    clinic
        .clinician
        .delete(&format!("/templates/{id}"))
        .await
        .expect_ok();
    assert!(list_own_names(&clinic.clinician).await.is_empty());
}

#[tokio::test]
async fn another_clinicians_template_id_is_refused() {
    let clinic = Clinic::start().await;
    let id = Uuid::new_v4();
    save_template(&clinic.clinician, id, "First")
        .await
        .expect_ok();
    let other = clinic.app.sign_up_clinician().await;
    save_template(&other, id, "Second")
        .await
        .expect_error(409, "id_conflict");
}

#[tokio::test]
async fn every_listed_template_can_be_assigned_as_it_is() {
    let clinic = Clinic::start().await;
    save_template(&clinic.clinician, Uuid::new_v4(), "Own")
        .await
        .expect_ok();
    for template in clinic
        .clinician
        .get("/templates")
        .await
        .expect_ok()
        .as_array()
        .unwrap()
    {
        let doses = template["items"].as_array().unwrap().iter();
        let prescriptions: Value = doses.map(|dose| json!({ "dose": dose })).collect();
        let input = merge(template.clone(), json!({ "prescriptions": prescriptions }));
        assert_eq!(
            clinic.assign(input).await.expect_ok()["name"],
            template["name"]
        );
    }
}
