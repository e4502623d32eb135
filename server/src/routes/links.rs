use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::{CurrentUser, Patient};
use crate::contract::links::ActiveLink;
use crate::error::ApiResult;
use crate::extract::Path;
use crate::services::links;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_link))
        .routes(routes!(end_link))
}

/// Returns the patient's active link.
#[utoipa::path(get, path = "/me/link", responses((status = 200, body = ActiveLink)))]
async fn get_link(State(state): State<AppState>, patient: Patient) -> ApiResult<Json<ActiveLink>> {
    let link = links::find_patient_link(&state.db, patient.id).await?;
    Ok(Json(ActiveLink { link }))
}

/// Ends a link from either side, which archives the program and removes the clinician's access.
#[utoipa::path(
    delete,
    path = "/links/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
async fn end_link(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    links::end_own_link(&state, user, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
