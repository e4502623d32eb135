use axum::Json;
use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::Clinician;
use crate::contract::patients::PatientOverview;
use crate::error::ApiResult;
use crate::extract::Path;
use crate::services::patients;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_patients))
        .routes(routes!(get_patient))
}

/// Lists the clinician's linked patients by name.
#[utoipa::path(get, path = "/patients", responses((status = 200, body = Vec<PatientOverview>)))]
async fn list_patients(
    State(state): State<AppState>,
    clinician: Clinician,
) -> ApiResult<Json<Vec<PatientOverview>>> {
    patients::list_patients(&state, clinician.id)
        .await
        .map(Json)
}

/// Returns one linked patient.
#[utoipa::path(
    get,
    path = "/patients/{patientId}",
    params(("patientId" = Uuid, Path)),
    responses((status = 200, body = PatientOverview))
)]
async fn get_patient(
    State(state): State<AppState>,
    clinician: Clinician,
    Path(patient_id): Path<Uuid>,
) -> ApiResult<Json<PatientOverview>> {
    patients::get_patient(&state, clinician.id, patient_id)
        .await
        .map(Json)
}
