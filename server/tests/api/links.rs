use serde_json::json;

use crate::clinic::*;
use crate::support::*;

#[tokio::test]
async fn ending_a_link_removes_the_clinicians_access() {
    let clinic = Clinic::start_with_program().await;
    clinic.end_link().await;
    let response = clinic.clinician.get(&clinic.build_path("/sessions")).await;
    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn the_clinician_can_end_a_link() {
    let clinic = Clinic::start().await;
    let link_id = parse_id(&clinic.review("").await["linkId"]);
    clinic
        .clinician
        .delete(&format!("/links/{link_id}"))
        .await
        .expect_ok();
    assert_eq!(
        clinic.patient.get("/me/link").await.expect_ok(),
        json!({ "link": null })
    );
}

#[tokio::test]
async fn ending_a_link_archives_the_program() {
    let clinic = Clinic::start_with_program().await;
    clinic.end_link().await;
    assert_eq!(
        pluck(&clinic.read("/programs").await["items"], "status"),
        json!(["archived"])
    );
}

#[tokio::test]
async fn the_patient_keeps_their_records_after_a_link_ends() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.complete_session(&[(2, 4)]).await;
    clinic.end_link().await;
    assert_eq!(
        pluck(&clinic.read("/sessions").await["items"], "id"),
        json!([session.id])
    );
}

#[tokio::test]
async fn a_new_link_starts_with_no_open_alert_or_recommendation() {
    let clinic = Clinic::start_with_program().await;
    clinic.complete_session(&[(8, 4)]).await;
    clinic.end_link().await;
    clinic.app.link(&clinic.clinician, &clinic.patient).await;
    assert_eq!(clinic.list_alerts().await, json!([]));
    assert_eq!(clinic.review("/recommendations").await, json!([]));
}

#[tokio::test]
async fn a_later_clinician_sees_earlier_sessions() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.complete_session(&[(2, 4)]).await;
    clinic.end_link().await;
    let successor = clinic.app.sign_up_clinician().await;
    clinic.app.link(&successor, &clinic.patient).await;
    let page = successor
        .get(&clinic.build_path("/sessions"))
        .await
        .expect_ok();
    assert_eq!(pluck(&page["items"], "id"), json!([session.id]));
}
