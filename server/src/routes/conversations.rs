use axum::{Json, extract::State, http::StatusCode};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::CurrentUser,
    contract::messages::{Conversation, MarkReadRequest, Message},
    error::ApiResult,
    extract::{Path, ValidJson, ValidQuery},
    pagination::{Page, PageQuery},
    services::{conversations, messages},
    state::AppState,
};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_conversations))
        .routes(routes!(list_messages))
        .routes(routes!(mark_conversation_read))
}

/// Lists the caller's conversations, most recently active first.
#[utoipa::path(
    get,
    path = "/conversations",
    responses((status = OK, description = "The conversations", body = Vec<Conversation>))
)]
async fn list_conversations(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<Conversation>>> {
    conversations::list_conversations(&state.db, user)
        .await
        .map(Json)
}

/// Lists a conversation's messages, newest first.
#[utoipa::path(
    get,
    path = "/conversations/{id}/messages",
    params(("id" = Uuid, Path), PageQuery),
    responses((status = OK, description = "One page of messages", body = Page<Message>))
)]
async fn list_messages(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<Message>>> {
    let link = conversations::require_conversation(&state.db, user, id).await?;
    messages::list_messages(&state.db, link.id, &query)
        .await
        .map(Json)
}

/// Marks the other side's messages as read, up to and including `messageId`.
#[utoipa::path(
    post,
    path = "/conversations/{id}/read",
    params(("id" = Uuid, Path)),
    request_body = MarkReadRequest,
    responses((status = NO_CONTENT, description = "Marked as read"))
)]
async fn mark_conversation_read(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    ValidJson(request): ValidJson<MarkReadRequest>,
) -> ApiResult<StatusCode> {
    let link = conversations::require_conversation(&state.db, user, id).await?;
    messages::mark_read(&state, &link, user.id, request.message_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
