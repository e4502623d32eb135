use axum::{
    extract::{State, WebSocketUpgrade, ws::rejection::WebSocketUpgradeRejection},
    response::Response,
    routing::get,
};
use utoipa_axum::router::OpenApiRouter;

use crate::{error::ApiResult, realtime, state::AppState};

/// axum's default buffer costs about 130 KiB for each open socket.
const READ_BUFFER_BYTES: usize = 4096;
/// Fits the longest message text with every character escaped.
const MAX_MESSAGE_BYTES: usize = 64 * 1024;

/// OpenAPI cannot describe a socket, so the document has only its frames, as `ClientEvent` and
/// `ServerEvent`.
pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().route("/ws", get(open_socket))
}

async fn open_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    Ok(upgrade?
        .read_buffer_size(READ_BUFFER_BYTES)
        .write_buffer_size(0)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(move |socket| realtime::serve_socket(state, socket)))
}
