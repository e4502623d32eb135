use axum::Json;
use axum::extract::State;
use axum::http::{HeaderMap, StatusCode};
use axum::response::Response;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::auth::{Clinician, CurrentUser};
use crate::contract::exercises::{Exercise, SaveExerciseRequest, Star};
use crate::error::ApiResult;
use crate::extract::{Path, ValidJson};
use crate::response::cacheable_json::build_revalidated_response;
use crate::services::{exercises, stars};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_exercises))
        .routes(routes!(get_exercise, save_exercise, archive_exercise))
        .routes(routes!(list_stars))
        .routes(routes!(star_exercise, unstar_exercise))
}

/// Lists the built-in exercises and the clinician's own, without archived ones.
#[utoipa::path(
    get,
    path = "/exercises",
    responses((status = OK, body = Vec<Exercise>), (status = NOT_MODIFIED))
)]
async fn list_exercises(
    State(state): State<AppState>,
    clinician: Clinician,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let exercises = exercises::list_exercises(&state.db, clinician.id).await?;
    build_revalidated_response(&exercises, &headers)
}

/// Returns an exercise that is built in, the user's own, or assigned to them or their patient.
#[utoipa::path(
    get,
    path = "/exercises/{id}",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Exercise))
)]
async fn get_exercise(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Exercise>> {
    exercises::get_exercise(&state.db, user, id).await.map(Json)
}

/// Creates or replaces a custom exercise under a client-generated id, and restores an archived one.
#[utoipa::path(
    put,
    path = "/exercises/{id}",
    params(("id" = Uuid, Path)),
    request_body = SaveExerciseRequest,
    responses((status = OK, body = Exercise))
)]
async fn save_exercise(
    State(state): State<AppState>,
    clinician: Clinician,
    Path(id): Path<Uuid>,
    ValidJson(request): ValidJson<SaveExerciseRequest>,
) -> ApiResult<Json<Exercise>> {
    exercises::save_exercise(&state, clinician.id, id, request)
        .await
        .map(Json)
}

/// Removes a custom exercise from the library. Programs and history keep it.
#[utoipa::path(
    delete,
    path = "/exercises/{id}",
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT))
)]
async fn archive_exercise(
    State(state): State<AppState>,
    clinician: Clinician,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    exercises::archive_exercise(&state, clinician.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Lists the clinician's stars, oldest first.
#[utoipa::path(get, path = "/stars", responses((status = OK, body = Vec<Star>)))]
async fn list_stars(
    State(state): State<AppState>,
    clinician: Clinician,
) -> ApiResult<Json<Vec<Star>>> {
    stars::list_stars(&state.db, clinician.id).await.map(Json)
}

/// Stars an exercise. A repeat changes nothing.
#[utoipa::path(
    put,
    path = "/stars/{exerciseId}",
    params(("exerciseId" = Uuid, Path)),
    responses((status = NO_CONTENT))
)]
async fn star_exercise(
    State(state): State<AppState>,
    clinician: Clinician,
    Path(exercise_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    stars::star_exercise(&state, clinician, exercise_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes a star. A repeat changes nothing.
#[utoipa::path(
    delete,
    path = "/stars/{exerciseId}",
    params(("exerciseId" = Uuid, Path)),
    responses((status = NO_CONTENT))
)]
async fn unstar_exercise(
    State(state): State<AppState>,
    clinician: Clinician,
    Path(exercise_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    stars::unstar_exercise(&state.db, clinician.id, exercise_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
