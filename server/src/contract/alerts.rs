use chrono::{DateTime, Utc};
use garde::Validate;
use sea_orm::FromQueryResult;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::alerts::AlertStatus;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Alert {
    pub id: Uuid,
    pub patient_id: Uuid,
    pub patient_name: String,
    pub patient_time_zone: String,
    /// Also the id of the conversation.
    pub link_id: Uuid,
    #[schema(required)]
    pub session_id: Option<Uuid>,
    /// The log with the highest score; null for an alert from the journal.
    #[schema(required)]
    pub exercise_log_id: Option<Uuid>,
    #[schema(required)]
    pub journal_entry_id: Option<Uuid>,
    /// The highest score.
    pub pain: i16,
    /// When the patient logged the highest score. `createdAt` is later if they were offline.
    pub logged_at: DateTime<Utc>,
    /// One for each exercise or journal entry, highest first.
    pub scores: Vec<AlertScore>,
    pub status: AlertStatus,
    pub revision: i32,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub acknowledged_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Serialize, ToSchema, FromQueryResult)]
#[serde(rename_all = "camelCase")]
pub struct AlertScore {
    /// The id of the exercise log or journal entry.
    pub record_id: Uuid,
    pub pain: i16,
    pub logged_at: DateTime<Utc>,
    #[schema(required)]
    pub exercise_id: Option<Uuid>,
    #[schema(required)]
    pub exercise_name: Option<String>,
    pub is_skipped: bool,
    /// The record's current note.
    #[schema(required)]
    pub note: Option<String>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
pub struct AcknowledgeAlertRequest {
    /// The revision that the clinician saw. A stale one gets 409 and leaves the alert open.
    #[garde(skip)]
    pub revision: i32,
}
