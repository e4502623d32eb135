use axum::Json;
use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::{BearerToken, Clinician, CurrentUser};
use crate::contract::programs::{
    ActiveProgram, AssignProgramRequest, Program, ReviseProgramRequest,
};
use crate::error::ApiResult;
use crate::extract::{Path, ValidJson, ValidQuery};
use crate::pagination::{Page, PageQuery};
use crate::services::{access, program_assignment, programs};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_active_program))
        .routes(routes!(list_programs))
        .routes(routes!(assign_program))
        .routes(routes!(get_program))
        .routes(routes!(revise_program))
}

/// Returns the patient's active program.
#[utoipa::path(
    get,
    path = "/patients/{patientId}/program",
    params(("patientId" = Uuid, Path)),
    responses((status = 200, body = ActiveProgram))
)]
async fn get_active_program(
    State(state): State<AppState>,
    token: BearerToken,
    Path(patient_id): Path<Uuid>,
) -> ApiResult<Json<ActiveProgram>> {
    let program = programs::find_active_program(&state, &token, patient_id).await?;
    Ok(Json(ActiveProgram { program }))
}

/// Lists every version of the patient's programs, newest first.
#[utoipa::path(
    get,
    path = "/patients/{patientId}/programs",
    params(("patientId" = Uuid, Path), PageQuery),
    responses((status = 200, body = Page<Program>))
)]
async fn list_programs(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(patient_id): Path<Uuid>,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<Program>>> {
    access::require_patient_access(&state.db, user, patient_id).await?;
    programs::list_programs(&state, patient_id, &query)
        .await
        .map(Json)
}

/// Assigns a new program, and archives the active one.
#[utoipa::path(
    post,
    path = "/patients/{patientId}/programs",
    params(("patientId" = Uuid, Path)),
    request_body = AssignProgramRequest,
    responses((status = 200, body = Program))
)]
async fn assign_program(
    State(state): State<AppState>,
    clinician: Clinician,
    Path(patient_id): Path<Uuid>,
    ValidJson(request): ValidJson<AssignProgramRequest>,
) -> ApiResult<Json<Program>> {
    program_assignment::assign_program(&state, clinician.id, patient_id, request)
        .await
        .map(Json)
}

/// Returns one program version, active or archived.
#[utoipa::path(
    get,
    path = "/programs/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 200, body = Program))
)]
async fn get_program(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Program>> {
    let program = programs::get_program(&state, id).await?;
    access::require_record_access(&state.db, user, program.patient_id, "program").await?;
    Ok(Json(program))
}

/// Creates the next version of a program. `id` names any of its versions.
#[utoipa::path(
    post,
    path = "/programs/{id}/versions",
    params(("id" = Uuid, Path)),
    request_body = ReviseProgramRequest,
    responses((status = 200, body = Program))
)]
async fn revise_program(
    State(state): State<AppState>,
    clinician: Clinician,
    Path(id): Path<Uuid>,
    ValidJson(request): ValidJson<ReviseProgramRequest>,
) -> ApiResult<Json<Program>> {
    program_assignment::revise_program(&state, clinician.id, id, request)
        .await
        .map(Json)
}
