use axum::{Json, extract::State};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

#[derive(Serialize, ToSchema)]
struct Health {
    status: &'static str,
}

/// Reports whether this instance can reach its database.
#[utoipa::path(
    get,
    path = "/health",
    security(()),
    responses((status = OK, description = "The instance is ready", body = Health))
)]
async fn get_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    state
        .db
        .ping()
        .await
        .map_err(|error| ApiError::unavailable("the database", error))?;
    Ok(Json(Health { status: "ok" }))
}
