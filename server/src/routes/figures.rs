use axum::http::HeaderMap;
use axum::response::Response;
use limbwise_figure::{Animation, Drawing};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::auth::CurrentUser;
use crate::contract::figures::{FigureQuery, FigureThumbnail};
use crate::error::ApiResult;
use crate::extract::{Path, ValidQuery};
use crate::services::figures;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_figure_thumbnails))
        .routes(routes!(get_figure_thumbnail))
        .routes(routes!(get_figure_animation))
}

/// Returns the static drawing of every built-in exercise.
#[utoipa::path(
    get,
    path = "/figures/thumbnails",
    responses((status = OK, body = Vec<FigureThumbnail>), (status = NOT_MODIFIED))
)]
async fn list_figure_thumbnails(_: CurrentUser, headers: HeaderMap) -> ApiResult<Response> {
    figures::get_thumbnail_bundle()
        .await?
        .build_response(&headers)
}

/// Returns the static drawing of one figure.
#[utoipa::path(
    get,
    path = "/figures/{id}/thumbnail",
    params(("id" = Uuid, Path), FigureQuery),
    responses((status = OK, body = Drawing), (status = NOT_MODIFIED))
)]
async fn get_figure_thumbnail(
    _: CurrentUser,
    Path(id): Path<Uuid>,
    ValidQuery(query): ValidQuery<FigureQuery>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    figures::get_thumbnail(id, query.side)
        .await?
        .build_response(&headers)
}

/// Returns the frames of one figure.
#[utoipa::path(
    get,
    path = "/figures/{id}/animation",
    params(("id" = Uuid, Path), FigureQuery),
    responses((status = OK, body = Animation), (status = NOT_MODIFIED))
)]
async fn get_figure_animation(
    _: CurrentUser,
    Path(id): Path<Uuid>,
    ValidQuery(query): ValidQuery<FigureQuery>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    figures::get_animation(id, query.side)
        .await?
        .build_response(&headers)
}
