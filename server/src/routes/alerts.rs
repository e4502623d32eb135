use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::Clinician;
use crate::contract::alerts::{AcknowledgeAlertRequest, Alert};
use crate::error::ApiResult;
use crate::extract::{Path, ValidJson, ValidQuery};
use crate::pagination::{Page, PageQuery};
use crate::services::{alert_lists, alerts};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_open_alerts))
        .routes(routes!(list_acknowledged_alerts))
        .routes(routes!(acknowledge_alert))
}

/// Lists the clinician's open alerts, newest first.
#[utoipa::path(get, path = "/alerts", responses((status = 200, body = Vec<Alert>)))]
async fn list_open_alerts(
    State(state): State<AppState>,
    clinician: Clinician,
) -> ApiResult<Json<Vec<Alert>>> {
    alert_lists::list_open_alerts(&state.db, clinician.id)
        .await
        .map(Json)
}

/// Lists the acknowledged alerts of linked patients, newest first.
#[utoipa::path(
    get,
    path = "/alerts/acknowledged",
    params(PageQuery),
    responses((status = 200, body = Page<Alert>))
)]
async fn list_acknowledged_alerts(
    State(state): State<AppState>,
    clinician: Clinician,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<Alert>>> {
    alert_lists::list_acknowledged_alerts(&state.db, clinician.id, &query)
        .await
        .map(Json)
}

/// Closes an alert, unless a score arrived after the named revision.
#[utoipa::path(
    post,
    path = "/alerts/{id}/acknowledge",
    params(("id" = Uuid, Path)),
    request_body = AcknowledgeAlertRequest,
    responses((status = 204))
)]
async fn acknowledge_alert(
    State(state): State<AppState>,
    clinician: Clinician,
    Path(id): Path<Uuid>,
    ValidJson(request): ValidJson<AcknowledgeAlertRequest>,
) -> ApiResult<StatusCode> {
    alerts::acknowledge_alert(&state, clinician.id, id, request.revision).await?;
    Ok(StatusCode::NO_CONTENT)
}
