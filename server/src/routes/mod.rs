//! The HTTP routes. A handler parses and authorizes, then calls a service.

mod accounts;
mod alerts;
mod conversations;
mod exercises;
mod figures;
mod health;
mod invites;
mod journal;
mod links;
mod media;
mod openapi;
mod patients;
mod pdfs;
mod personal_data;
mod programs;
mod progress;
mod recommendations;
mod sessions;
mod socket;
mod templates;
mod watchdog;

use std::time::Duration;

use anyhow::anyhow;
use axum::{
    Router,
    extract::{DefaultBodyLimit, MatchedPath, Request},
    http::{Extensions, HeaderMap, HeaderValue, Method, StatusCode, Version, header},
    middleware::from_fn_with_state,
    response::IntoResponse,
};
use tower_http::{
    CompressionLevel,
    catch_panic::CatchPanicLayer,
    compression::{CompressionLayer, Predicate, predicate::SizeAbove},
    set_header::SetResponseHeaderLayer,
    timeout::RequestBodyTimeoutLayer,
    trace::TraceLayer,
};
use tracing::Span;
use utoipa::openapi::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::{
    error::{ApiError, ErrorCode},
    state::AppState,
};

/// The limit for every request body, unless its route raises it.
pub const MAX_BODY_BYTES: usize = 256 * 1024;
/// The longest pause allowed between two chunks of a request body.
const BODY_READ_TIMEOUT: Duration = Duration::from_secs(30);
const MIN_COMPRESSED_BYTES: u16 = 8 * 1024;

fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(openapi::build_base_document())
        .merge(accounts::router())
        .merge(alerts::router())
        .merge(conversations::router())
        .merge(exercises::router())
        .merge(figures::router())
        .merge(health::router())
        .merge(invites::router())
        .merge(journal::router())
        .merge(links::router())
        .merge(media::router())
        .merge(patients::router())
        .merge(pdfs::router())
        .merge(personal_data::router())
        .merge(programs::router())
        .merge(progress::router())
        .merge(recommendations::router())
        .merge(sessions::router())
        .merge(socket::router())
        .merge(templates::router())
}

pub fn build_openapi() -> OpenApi {
    openapi::complete_operations(collect_routes().into_openapi())
}

pub fn build_router(state: AppState) -> Router {
    let middleware = (
        TraceLayer::new_for_http()
            .make_span_with(create_request_span)
            .on_failure(()),
        CompressionLayer::new()
            .quality(CompressionLevel::Fastest)
            .compress_when(SizeAbove::new(MIN_COMPRESSED_BYTES.into()).and(is_json_response)),
        SetResponseHeaderLayer::if_not_present(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ),
        SetResponseHeaderLayer::overriding(
            header::X_CONTENT_TYPE_OPTIONS,
            HeaderValue::from_static("nosniff"),
        ),
        CatchPanicLayer::custom(|_| {
            ApiError::internal(anyhow!("the handler panicked")).into_response()
        }),
        from_fn_with_state(state.clone(), watchdog::abort_on_database_hang),
        RequestBodyTimeoutLayer::new(BODY_READ_TIMEOUT),
        DefaultBodyLimit::max(MAX_BODY_BYTES),
    );
    Router::from(collect_routes())
        .fallback(async || ApiError::not_found("route"))
        .method_not_allowed_fallback(reject_method)
        .layer(middleware)
        .with_state(state)
}

/// Names the route's template and not its URL, which can hold search text or an invite code.
fn create_request_span(request: &Request) -> Span {
    let route = request.extensions().get().map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}

fn is_json_response(_: StatusCode, _: Version, headers: &HeaderMap, _: &Extensions) -> bool {
    headers
        .get(header::CONTENT_TYPE)
        .is_some_and(|content_type| content_type == "application/json")
}

async fn reject_method(method: Method) -> ApiError {
    let message = format!("method {method} is not allowed on this route");
    ApiError::new(ErrorCode::MethodNotAllowed, message)
}
