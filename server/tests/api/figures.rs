use flate2::read::GzDecoder;
use limbwise_figure::Side;
use limbwise_server::catalog::{find_catalog_exercise, get_catalog};

use crate::support::*;

fn build_animation_path() -> String {
    format!("/figures/{}/animation", get_heel_slide_id())
}

#[tokio::test]
async fn one_response_holds_every_thumbnail() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;

    let bundle = clinician.get("/figures/thumbnails").await.expect_ok();

    let ids: Vec<_> = bundle
        .as_array()
        .unwrap()
        .iter()
        .map(|item| parse_id(&item["figureId"]))
        .collect();
    let expected: Vec<_> = get_catalog().exercises.iter().map(|item| item.id).collect();
    assert_eq!(ids, expected);
}

#[tokio::test]
async fn a_figure_is_drawn_on_the_requested_side() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    let id = get_heel_slide_id();
    let motion = &find_catalog_exercise(id).unwrap().motion;

    for (query, side) in [("?side=left", Side::Left), ("", Side::Right)] {
        let thumbnail = patient
            .get(&format!("/figures/{id}/thumbnail{query}"))
            .await;
        let animation = patient
            .get(&format!("/figures/{id}/animation{query}"))
            .await;

        assert_eq!(thumbnail.expect_ok(), json!(motion.render_thumbnail(side)));
        assert_eq!(animation.expect_ok(), json!(motion.render_animation(side)));
    }
}

#[tokio::test]
async fn a_figure_is_compressed_for_a_client_that_accepts_gzip() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    let path = build_animation_path();

    let response = patient
        .get_with_header(&path, "accept-encoding", "br, gzip")
        .await;

    assert_eq!(response.headers["content-encoding"], "gzip");
    let decoded: Value = serde_json::from_reader(GzDecoder::new(&response.body[..])).unwrap();
    assert_eq!(decoded, patient.get(&path).await.expect_ok());
}

#[tokio::test]
async fn an_unchanged_figure_answers_304() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    let path = build_animation_path();
    let first = patient.get(&path).await;
    let entity_tag = first.headers["etag"].to_str().unwrap();

    let second = patient
        .get_with_header(&path, "if-none-match", entity_tag)
        .await;

    assert_eq!(second.status, 304);
    assert!(second.body.is_empty());
}

#[tokio::test]
async fn an_unknown_figure_answers_404() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;

    let response = patient
        .get(&format!("/figures/{}/animation", Uuid::new_v4()))
        .await;

    response.expect_error(404, "not_found");
}
