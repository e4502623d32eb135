use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::Clinician;
use crate::contract::templates::{SaveTemplateRequest, Template};
use crate::error::ApiResult;
use crate::extract::{Path, ValidJson};
use crate::services::templates;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_templates))
        .routes(routes!(save_template))
        .routes(routes!(delete_template))
}

/// Lists the clinician's own templates, then the built-in ones.
#[utoipa::path(get, path = "/templates", responses((status = 200, body = Vec<Template>)))]
async fn list_templates(
    State(state): State<AppState>,
    clinician: Clinician,
) -> ApiResult<Json<Vec<Template>>> {
    templates::list_templates(&state, clinician.id)
        .await
        .map(Json)
}

/// Creates or replaces one of the clinician's templates. `id` is client-generated.
#[utoipa::path(
    put,
    path = "/templates/{id}",
    params(("id" = Uuid, Path)),
    request_body = SaveTemplateRequest,
    responses((status = 200, body = Template))
)]
async fn save_template(
    State(state): State<AppState>,
    clinician: Clinician,
    Path(id): Path<Uuid>,
    ValidJson(request): ValidJson<SaveTemplateRequest>,
) -> ApiResult<Json<Template>> {
    templates::save_template(&state, clinician.id, id, request)
        .await
        .map(Json)
}

/// Deletes one of the clinician's templates.
#[utoipa::path(
    delete,
    path = "/templates/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
async fn delete_template(
    State(state): State<AppState>,
    clinician: Clinician,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    templates::delete_template(&state, clinician.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
