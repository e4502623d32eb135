use axum::Json;
use axum::extract::multipart::MultipartRejection;
use axum::extract::{DefaultBodyLimit, Multipart, State};
use axum::http::{HeaderMap, StatusCode, header};
use axum::response::Response;
use futures_util::TryStreamExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::auth::{Clinician, CurrentUser};
use crate::contract::media::{FileContent, Media, UploadMediaRequest};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::Path;
use crate::media::{MAX_PHOTO_BYTES, MAX_VIDEO_BYTES};
use crate::response::stored_file::stream_stored_file;
use crate::services::files::{build_media_key, build_thumbnail_key};
use crate::services::media;
use crate::state::AppState;

/// The largest file, plus an allowance for multipart boundaries and headers.
const MAX_UPLOAD_BODY_BYTES: usize = MAX_VIDEO_BYTES as usize + 64 * 1024;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_media))
        .layer(DefaultBodyLimit::max(MAX_UPLOAD_BODY_BYTES))
        .routes(routes!(download_media))
        .routes(routes!(download_media_thumbnail))
}

/// Stores a photo or video without its metadata. The type is detected from the content.
#[utoipa::path(
    post,
    path = "/media",
    request_body(content = UploadMediaRequest, content_type = "multipart/form-data"),
    responses((status = CREATED, body = Media))
)]
async fn upload_media(
    State(state): State<AppState>,
    clinician: Clinician,
    headers: HeaderMap,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<(StatusCode, Json<Media>)> {
    check_declared_length(&headers)?;
    let mut multipart = multipart?;
    let field = multipart
        .next_field()
        .await?
        .filter(|field| field.name() == Some("file"))
        .ok_or_else(|| ApiError::invalid_field("file", "must be the first multipart field"))?;
    let media = media::upload_media(&state, clinician.id, field.err_into()).await?;
    Ok((StatusCode::CREATED, Json(media)))
}

/// Refuses an oversized upload before any of it is read.
fn check_declared_length(headers: &HeaderMap) -> ApiResult<()> {
    let declared_length = headers
        .get(header::CONTENT_LENGTH)
        .and_then(|value| value.to_str().ok()?.parse::<usize>().ok());
    if let Some(length) = declared_length
        && length > MAX_UPLOAD_BODY_BYTES
    {
        let message = format!(
            "file must be at most {MAX_PHOTO_BYTES} bytes for a photo or {MAX_VIDEO_BYTES} bytes \
             for a video, got a body of {length} bytes"
        );
        return Err(ApiError::new(ErrorCode::PayloadTooLarge, message).with_field("file"));
    }
    Ok(())
}

/// Downloads a photo or video, whole or as the one byte range in `Range`.
#[utoipa::path(
    get,
    path = "/media/{id}",
    params(("id" = Uuid, Path)),
    responses(
        (status = OK, content(
            (FileContent = "image/jpeg"),
            (FileContent = "video/mp4"),
            (FileContent = "video/quicktime"),
        )),
        (status = PARTIAL_CONTENT, body = FileContent, content_type = "*/*"),
    )
)]
async fn download_media(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let media = media::get_readable_media(&state.db, user, id).await?;
    let key = build_media_key(media.id);
    stream_stored_file(&state.file_store, &key, &media.content_type, &headers).await
}

/// Downloads a small copy of a photo.
#[utoipa::path(
    get,
    path = "/media/{id}/thumbnail",
    params(("id" = Uuid, Path)),
    responses(
        (status = OK, body = FileContent, content_type = "image/jpeg"),
        (status = PARTIAL_CONTENT, body = FileContent, content_type = "image/jpeg"),
    )
)]
async fn download_media_thumbnail(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let media = media::get_readable_media(&state.db, user, id).await?;
    let key = build_thumbnail_key(media.id);
    stream_stored_file(&state.file_store, &key, &media.content_type, &headers).await
}
