use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::Clinician;
use crate::contract::recommendations::Recommendation;
use crate::entities::recommendations::RecommendationStatus;
use crate::error::ApiResult;
use crate::extract::Path;
use crate::services::{access, recommendations};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_recommendations))
        .routes(routes!(apply_recommendation))
        .routes(routes!(dismiss_recommendation))
}

/// Lists the patient's pending recommendations.
#[utoipa::path(
    get,
    path = "/patients/{patientId}/recommendations",
    params(("patientId" = Uuid, Path)),
    responses((status = 200, body = Vec<Recommendation>))
)]
async fn list_recommendations(
    State(state): State<AppState>,
    clinician: Clinician,
    Path(patient_id): Path<Uuid>,
) -> ApiResult<Json<Vec<Recommendation>>> {
    access::require_active_link(&state.db, clinician.id, patient_id).await?;
    recommendations::list_pending_recommendations(&state.db, patient_id)
        .await
        .map(Json)
}

/// Creates a program version with the suggested dose. Kind `hold` only closes.
#[utoipa::path(
    post,
    path = "/recommendations/{id}/apply",
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
async fn apply_recommendation(
    State(state): State<AppState>,
    clinician: Clinician,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let status = RecommendationStatus::Applied;
    recommendations::resolve_recommendation(&state, clinician.id, id, status).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Closes a recommendation with no change of dose.
#[utoipa::path(
    post,
    path = "/recommendations/{id}/dismiss",
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
async fn dismiss_recommendation(
    State(state): State<AppState>,
    clinician: Clinician,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let status = RecommendationStatus::Dismissed;
    recommendations::resolve_recommendation(&state, clinician.id, id, status).await?;
    Ok(StatusCode::NO_CONTENT)
}
