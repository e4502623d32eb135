//! The JSON text frames of `/ws`.
//!
//! Each variant wraps a struct because utoipa ignores serde's `rename_all_fields`.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::messages::{Message, ReadReceipt, SendMessageRequest};
use crate::error::ErrorResponse;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "type")]
pub enum ClientEvent {
    /// The first frame of every connection.
    #[serde(rename = "auth")]
    Auth(AuthPayload),
    #[serde(rename = "ping")]
    Ping,
    #[serde(rename = "message:send")]
    MessageSend(SendMessageRequest),
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type")]
pub enum ServerEvent {
    /// The token was accepted, and no later event is missed while the socket stays open.
    #[serde(rename = "ready")]
    Ready,
    #[serde(rename = "pong")]
    Pong,
    /// Goes to both participants, and so confirms `message:send`.
    #[serde(rename = "message:new")]
    MessageNew(MessagePayload),
    #[serde(rename = "message:read")]
    MessageRead(ReadReceipt),
    #[serde(rename = "alert:new")]
    AlertNew(AlertPayload),
    /// Something about the patient changed, so cached data should be refetched.
    #[serde(rename = "data:changed")]
    DataChanged(DataChangedPayload),
    #[serde(rename = "link:ended")]
    LinkEnded(LinkEndedPayload),
    /// A client frame was refused. The socket stays open.
    #[serde(rename = "error")]
    Error(ErrorPayload),
}

#[derive(Deserialize, ToSchema)]
pub struct AuthPayload {
    pub token: String,
}

#[derive(Serialize, ToSchema)]
pub struct MessagePayload {
    pub message: Message,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AlertPayload {
    pub alert_id: Uuid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DataChangedPayload {
    pub patient_id: Uuid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkEndedPayload {
    pub patient_id: Uuid,
    pub link_id: Uuid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorPayload {
    /// The `id` of the refused `message:send`, if the frame could be read.
    #[schema(required)]
    pub message_id: Option<Uuid>,
    pub error: ErrorResponse,
}
