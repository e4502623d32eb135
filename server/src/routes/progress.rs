use axum::Json;
use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::CurrentUser;
use crate::contract::progress::Progress;
use crate::error::ApiResult;
use crate::extract::Path;
use crate::services::{access, progress};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_progress))
}

/// Returns the schedule ranges and session summaries behind adherence and streak.
#[utoipa::path(
    get,
    path = "/patients/{patientId}/progress",
    params(("patientId" = Uuid, Path)),
    responses((status = 200, body = Progress))
)]
async fn get_progress(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(patient_id): Path<Uuid>,
) -> ApiResult<Json<Progress>> {
    access::require_patient_access(&state.db, user, patient_id).await?;
    progress::get_progress(&state.db, state.clock.now(), patient_id)
        .await
        .map(Json)
}
