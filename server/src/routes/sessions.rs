use axum::Json;
use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::{BearerToken, CurrentUser, Patient};
use crate::contract::sessions::{
    ExerciseLog, SaveLogRequest, SaveSessionRequest, SavedLog, Session,
};
use crate::error::ApiResult;
use crate::extract::{Path, ValidJson, ValidQuery};
use crate::pagination::{Page, PageQuery};
use crate::services::{access, logs, sessions};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(save_session))
        .routes(routes!(get_session))
        .routes(routes!(list_sessions))
        .routes(routes!(save_log))
        .routes(routes!(list_prescription_logs))
}

/// Creates a session or moves its status forwards. `id` is client-generated.
#[utoipa::path(
    put,
    path = "/sessions/{id}",
    params(("id" = Uuid, Path)),
    request_body = SaveSessionRequest,
    responses((status = 200, body = Session))
)]
async fn save_session(
    State(state): State<AppState>,
    patient: Patient,
    Path(id): Path<Uuid>,
    ValidJson(request): ValidJson<SaveSessionRequest>,
) -> ApiResult<Json<Session>> {
    sessions::save_session(&state, patient.id, id, request)
        .await
        .map(Json)
}

/// Returns one session with its logs.
#[utoipa::path(
    get,
    path = "/sessions/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 200, body = Session))
)]
async fn get_session(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Session>> {
    let session = sessions::get_session(&state.db, state.clock.now(), id).await?;
    access::require_record_access(&state.db, user, session.patient_id, "session").await?;
    Ok(Json(session))
}

/// Lists the patient's sessions with their logs, newest first.
#[utoipa::path(
    get,
    path = "/patients/{patientId}/sessions",
    params(("patientId" = Uuid, Path), PageQuery),
    responses((status = 200, body = Page<Session>))
)]
async fn list_sessions(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(patient_id): Path<Uuid>,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<Session>>> {
    access::require_patient_access(&state.db, user, patient_id).await?;
    sessions::list_sessions(&state, patient_id, &query)
        .await
        .map(Json)
}

/// Creates or replaces the log of a session and prescription. `id` is client-generated.
#[utoipa::path(
    put,
    path = "/logs/{id}",
    params(("id" = Uuid, Path)),
    request_body = SaveLogRequest,
    responses((status = 200, body = SavedLog))
)]
async fn save_log(
    State(state): State<AppState>,
    token: BearerToken,
    Path(id): Path<Uuid>,
    ValidJson(request): ValidJson<SaveLogRequest>,
) -> ApiResult<Json<SavedLog>> {
    logs::save_log(&state, &token, id, request).await.map(Json)
}

/// Lists the logs of one prescription across program versions, newest first.
#[utoipa::path(
    get,
    path = "/patients/{patientId}/prescriptions/{prescriptionKey}/logs",
    params(("patientId" = Uuid, Path), ("prescriptionKey" = Uuid, Path), PageQuery),
    responses((status = 200, body = Page<ExerciseLog>))
)]
async fn list_prescription_logs(
    State(state): State<AppState>,
    user: CurrentUser,
    Path((patient_id, prescription_key)): Path<(Uuid, Uuid)>,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<ExerciseLog>>> {
    access::require_patient_access(&state.db, user, patient_id).await?;
    logs::list_prescription_logs(&state.db, patient_id, prescription_key, &query)
        .await
        .map(Json)
}
