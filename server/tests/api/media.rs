use std::io;

use axum::body::{Body, Bytes};
use axum::http::Request;
use futures_util::stream;
use limbwise_server::media::{MAX_PHOTO_BYTES, MAX_VIDEO_BYTES};
use limbwise_server::services::media::{MAX_UNUSED_MEDIA_COUNT, UNUSED_MEDIA_LIFETIME};

use crate::support::*;

static ZEROS: [u8; 1 << 20] = [0; 1 << 20];

fn get_url<'a>(record: &'a Value, field: &str) -> &'a str {
    record[field].as_str().unwrap()
}

/// Streams `file`, extended to `byte_count` bytes by a `free` box, with no declared length.
async fn upload_padded(client: &TestClient, file: &[u8], byte_count: u64) -> TestResponse {
    let box_size = byte_count as usize - file.len();
    let head = [
        MULTIPART_HEAD,
        file,
        &(box_size as u32).to_be_bytes(),
        b"free",
    ]
    .concat();
    let zero_count = box_size - 8;
    let mut chunks = vec![Bytes::from(head)];
    chunks.extend(vec![Bytes::from_static(&ZEROS); zero_count / ZEROS.len()]);
    chunks.push(Bytes::from_static(&ZEROS[..zero_count % ZEROS.len()]));
    chunks.push(Bytes::from_static(MULTIPART_TAIL));
    let body = Body::from_stream(stream::iter(chunks.into_iter().map(io::Result::Ok)));
    let request = Request::post("/media").header("content-type", MULTIPART_TYPE);
    client.send(request.body(body).unwrap()).await
}

#[tokio::test]
async fn a_downloaded_upload_has_its_detected_type_and_no_location() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;

    for (file, content_type, markers) in [
        (GEOTAGGED_PHOTO, "image/jpeg", ["Exif", "GPSLatitude"]),
        (GEOTAGGED_MP4, "video/mp4", ["51.5007", "loci"]),
        (GEOTAGGED_MOV, "video/quicktime", ["51.5007", "GPSLatitude"]),
    ] {
        let media = clinician.upload_file(file).await.expect_ok();

        let download = clinician.get(get_url(&media, "url")).await;
        assert_eq!(download.headers["content-type"], content_type);
        assert_eq!(media["byteCount"], download.body.len());
        for marker in markers.map(str::as_bytes) {
            assert!(contains_bytes(file, marker));
            assert!(!contains_bytes(&download.body, marker));
        }
    }
}

#[tokio::test]
async fn a_3_mb_clip_is_accepted() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;

    let media = upload_padded(&clinician, GEOTAGGED_MP4, 3_000_000)
        .await
        .expect_ok();

    assert_eq!(media["mediaType"], "video");
    assert_eq!(
        clinician.get(get_url(&media, "url")).await.body.len(),
        3_000_000
    );
}

#[tokio::test]
async fn one_byte_over_the_limit_answers_413_and_states_the_limit() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;

    for (file, limit) in [
        (GEOTAGGED_PHOTO, MAX_PHOTO_BYTES),
        (GEOTAGGED_MP4, MAX_VIDEO_BYTES),
    ] {
        let response = upload_padded(&clinician, file, limit + 1).await;

        let error = response.expect_error(413, "payload_too_large");
        assert!(
            error["message"]
                .as_str()
                .unwrap()
                .contains(&limit.to_string())
        );
    }
    assert_eq!(app.count_stored_files().await, 0);
}

#[tokio::test]
async fn a_declared_length_of_700_mib_is_refused_before_reading() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let unreadable = stream::iter([Err::<Bytes, _>(io::Error::other("the body was read"))]);
    let request = Request::post("/media")
        .header("content-type", MULTIPART_TYPE)
        .header("content-length", 700 << 20)
        .body(Body::from_stream(unreadable));

    let response = clinician.send(request.unwrap()).await;

    response.expect_error(413, "payload_too_large");
}

#[tokio::test]
async fn an_unsupported_or_corrupt_file_answers_415() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let heic = b"\0\0\0\x18ftypheic\0\0\0\0mif1heic";

    for file in [
        b"",
        &b"<svg/>"[..],
        heic,
        &GEOTAGGED_PHOTO[..100],
        &GEOTAGGED_MOV[..2000],
    ] {
        clinician
            .upload_file(file)
            .await
            .expect_error(415, "unsupported_media");
    }
    assert_eq!(app.count_stored_files().await, 0);
}

#[tokio::test]
async fn an_interrupted_upload_stores_nothing() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let body = [MULTIPART_HEAD, GEOTAGGED_MP4].concat();

    let response = clinician
        .send_bytes(Method::POST, "/media", MULTIPART_TYPE, body)
        .await;

    response.expect_error(400, "malformed_request");
    assert_eq!(app.count_stored_files().await, 0);
}

#[tokio::test]
async fn a_range_request_returns_those_bytes() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let media = clinician.upload_file(GEOTAGGED_MP4).await.expect_ok();
    let url = get_url(&media, "url");
    let whole = clinician.get(url).await.body;
    let size = whole.len();

    for (header, first, last) in [
        ("bytes=0-1", 0, 1),
        ("bytes=100-", 100, size - 1),
        ("bytes=-10", size - 10, size - 1),
        ("bytes=5-999999", 5, size - 1),
    ] {
        let response = clinician.get_with_header(url, "range", header).await;

        assert_eq!(response.status, 206);
        assert_eq!(
            response.headers["content-range"],
            format!("bytes {first}-{last}/{size}")
        );
        assert_eq!(response.body, whole[first..=last]);
    }
}

#[tokio::test]
async fn a_range_beyond_the_file_answers_416() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let media = clinician.upload_file(GEOTAGGED_MP4).await.expect_ok();
    let range = format!("bytes={}-", GEOTAGGED_MP4.len());

    let response = clinician
        .get_with_header(get_url(&media, "url"), "range", &range)
        .await;

    response.expect_error(416, "range_not_satisfiable");
}

#[tokio::test]
async fn a_patient_can_download_media_only_once_its_exercise_is_assigned() {
    let app = TestApp::start().await;
    let (clinician, patient) = app.sign_up_linked_pair().await;
    let other_patient = app.sign_up_patient().await;
    app.link(&clinician, &other_patient).await;
    let exercise = clinician.create_exercise_with_media(GEOTAGGED_PHOTO).await;

    assign_exercise(&clinician, &patient, &exercise).await;

    for url in ["mediaUrl", "thumbnailUrl"].map(|field| get_url(&exercise, field)) {
        assert_eq!(patient.get(url).await.status, 200);
        other_patient.get(url).await.expect_error(404, "not_found");
        app.anonymous()
            .get(url)
            .await
            .expect_error(401, "unauthenticated");
    }
}

#[tokio::test]
async fn a_later_clinician_sees_a_patients_media_only_while_linked() {
    let app = TestApp::start().await;
    let (owner, patient) = app.sign_up_linked_pair().await;
    let exercise = owner.create_exercise_with_media(GEOTAGGED_PHOTO).await;
    assign_exercise(&owner, &patient, &exercise).await;
    end_active_link(&patient).await;
    let later_clinician = app.sign_up_clinician().await;
    let download = || later_clinician.get(get_url(&exercise, "mediaUrl"));

    download().await.expect_error(404, "not_found");
    app.link(&later_clinician, &patient).await;
    assert_eq!(download().await.status, 200);
    end_active_link(&patient).await;
    download().await.expect_error(404, "not_found");
}

#[tokio::test]
async fn another_clinicians_upload_cannot_be_attached() {
    let app = TestApp::start().await;
    let media = app
        .sign_up_clinician()
        .await
        .upload_file(GEOTAGGED_PHOTO)
        .await
        .expect_ok();
    let clinician = app.sign_up_clinician().await;
    let body = build_exercise_body(json!({ "mediaId": media["id"] }));

    let response = clinician
        .put(&format!("/exercises/{}", Uuid::new_v4()), body)
        .await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn removing_the_media_of_an_exercise_deletes_its_files() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let exercise = clinician.create_exercise_with_media(GEOTAGGED_PHOTO).await;
    let path = format!("/exercises/{}", parse_id(&exercise["id"]));

    clinician
        .put(&path, build_exercise_body(json!({})))
        .await
        .expect_ok();

    app.run_jobs().await;
    assert_eq!(app.count_stored_files().await, 0);
}

#[tokio::test]
async fn unused_uploads_are_limited_until_they_expire() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    let exercise = clinician.create_exercise_with_media(GEOTAGGED_MP4).await;
    for _ in 0..MAX_UNUSED_MEDIA_COUNT {
        clinician.upload_file(GEOTAGGED_MP4).await.expect_ok();
    }
    clinician
        .upload_file(GEOTAGGED_MP4)
        .await
        .expect_error(409, "limit_reached");

    app.clock.advance(UNUSED_MEDIA_LIFETIME);
    clinician.upload_file(GEOTAGGED_MP4).await.expect_ok();

    app.run_jobs().await;
    assert_eq!(app.count_stored_files().await, 2);
    assert_eq!(
        clinician.get(get_url(&exercise, "mediaUrl")).await.status,
        200
    );
}
