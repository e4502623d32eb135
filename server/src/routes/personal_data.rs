use axum::Json;
use axum::extract::State;
use axum::http::{StatusCode, header};
use axum::response::IntoResponse;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::auth::CurrentUser;
use crate::contract::personal_data::PersonalData;
use crate::error::ApiResult;
use crate::services::personal_data;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(export_personal_data))
        .routes(routes!(delete_account))
}

/// Returns everything that the user stored, as one JSON file.
#[utoipa::path(get, path = "/me/export", responses((status = OK, body = PersonalData)))]
async fn export_personal_data(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<impl IntoResponse> {
    let data = personal_data::export_personal_data(&state, user).await?;
    let disposition = "attachment; filename=\"limbwise-export.json\"";
    Ok(([(header::CONTENT_DISPOSITION, disposition)], Json(data)))
}

/// Deletes the account and its files, ends its links and closes its sockets.
#[utoipa::path(delete, path = "/me", responses((status = NO_CONTENT)))]
async fn delete_account(State(state): State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    personal_data::delete_account(&state, user).await?;
    Ok(StatusCode::NO_CONTENT)
}
