use axum::Json;
use axum::extract::State;
use axum::http::{HeaderMap, header};
use axum::response::IntoResponse;
use percent_encoding::{NON_ALPHANUMERIC, utf8_percent_encode};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::auth::{Clinician, CurrentUser};
use crate::contract::media::FileContent;
use crate::contract::pdfs::{ProgramPdf, ShareProgramPdfRequest};
use crate::error::ApiResult;
use crate::extract::{Path, ValidJson};
use crate::response::stored_file::stream_stored_file;
use crate::services::files::build_pdf_key;
use crate::services::pdfs;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(share_program_pdf))
        .routes(routes!(download_pdf))
}

/// Builds the handout of an active program and posts it into the patient's conversation.
#[utoipa::path(
    post,
    path = "/programs/{id}/pdf",
    params(("id" = Uuid, Path)),
    request_body = ShareProgramPdfRequest,
    responses((status = OK, body = ProgramPdf))
)]
async fn share_program_pdf(
    State(state): State<AppState>,
    clinician: Clinician,
    Path(id): Path<Uuid>,
    ValidJson(request): ValidJson<ShareProgramPdfRequest>,
) -> ApiResult<Json<ProgramPdf>> {
    pdfs::share_program_pdf(&state, clinician.id, id, request)
        .await
        .map(Json)
}

/// Downloads a handout from one of the user's conversations.
#[utoipa::path(
    get,
    path = "/pdfs/{id}",
    params(("id" = Uuid, Path)),
    responses(
        (status = OK, body = FileContent, content_type = "application/pdf"),
        (status = PARTIAL_CONTENT, body = FileContent, content_type = "application/pdf"),
    )
)]
async fn download_pdf(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    headers: HeaderMap,
) -> ApiResult<impl IntoResponse> {
    let pdf = pdfs::get_readable_pdf(&state.db, user, id).await?;
    let key = build_pdf_key(pdf.id);
    let file = stream_stored_file(&state.file_store, &key, "application/pdf", &headers).await?;
    let file_name = utf8_percent_encode(&pdf.file_name, NON_ALPHANUMERIC);
    let disposition = format!("attachment; filename*=UTF-8''{file_name}");
    Ok(([(header::CONTENT_DISPOSITION, disposition)], file))
}
