use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::invites;

/// A patient's active link. Its id is also the id of the conversation.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Link {
    pub id: Uuid,
    pub clinician_id: Uuid,
    pub clinician_name: String,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ActiveLink {
    /// Null while no clinician is linked.
    #[schema(required)]
    pub link: Option<Link>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invite {
    pub code: String,
    pub created_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
}

impl From<invites::Model> for Invite {
    fn from(invite: invites::Model) -> Self {
        Self {
            code: invite.code,
            created_at: invite.created_at,
            expires_at: invite.expires_at,
        }
    }
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
pub struct RedeemInviteRequest {
    /// Letter case, spaces and hyphens are ignored.
    #[garde(length(chars, min = 1, max = 32))]
    #[schema(min_length = 1, max_length = 32)]
    pub code: String,
}
