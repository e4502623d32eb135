//! Conversations and their messages.

use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{pdfs::build_pdf_url, text::deserialize_text};
use crate::entities::{links::LinkStatus, messages, program_pdfs};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Conversation {
    /// The id of the link.
    pub id: Uuid,
    /// The other person; null after they deleted their account.
    #[schema(required)]
    pub participant_id: Option<Uuid>,
    #[schema(required)]
    pub participant_name: Option<String>,
    /// An ended conversation is read-only, and only its patient sees it.
    pub status: LinkStatus,
    #[schema(required)]
    pub latest_message: Option<Message>,
    pub unread_count: i64,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    pub id: Uuid,
    pub conversation_id: Uuid,
    /// Null after the sender deleted their account.
    #[schema(required)]
    pub sender_id: Option<Uuid>,
    #[schema(required)]
    pub text: Option<String>,
    /// The API path of an attached PDF. Downloading it needs the bearer token.
    #[schema(required)]
    pub attachment_url: Option<String>,
    #[schema(required)]
    pub attachment_name: Option<String>,
    /// Strictly increasing within a conversation.
    pub sent_at: DateTime<Utc>,
    #[schema(required)]
    pub read_at: Option<DateTime<Utc>>,
}

impl From<(messages::Model, Option<program_pdfs::Model>)> for Message {
    fn from((message, pdf): (messages::Model, Option<program_pdfs::Model>)) -> Self {
        Self {
            id: message.id,
            conversation_id: message.link_id,
            sender_id: message.sender_id,
            text: message.text,
            attachment_url: message.pdf_id.map(build_pdf_url),
            attachment_name: pdf.map(|pdf| pdf.file_name),
            sent_at: message.sent_at,
            read_at: message.read_at,
        }
    }
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SendMessageRequest {
    /// Chosen by the client, so that a resend is harmless.
    #[garde(skip)]
    pub id: Uuid,
    #[garde(skip)]
    pub conversation_id: Uuid,
    #[serde(deserialize_with = "deserialize_text")]
    #[garde(length(chars, min = 1, max = 4000))]
    #[schema(min_length = 1, max_length = 4000)]
    pub text: String,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarkReadRequest {
    /// The newest message that the reader has seen.
    #[garde(skip)]
    pub message_id: Uuid,
}

/// The reader has seen the other side's messages with `sentAt` up to `readUntil`.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReadReceipt {
    pub conversation_id: Uuid,
    pub reader_id: Uuid,
    pub read_until: DateTime<Utc>,
    pub read_at: DateTime<Utc>,
}
