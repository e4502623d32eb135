use chrono::{DateTime, NaiveDate, Utc};
use sea_orm::FromQueryResult;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::progress::Progress;

/// A linked patient, with what a clinician needs for triage.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PatientOverview {
    pub id: Uuid,
    pub display_name: String,
    pub time_zone: String,
    /// Also the id of the conversation.
    pub link_id: Uuid,
    pub linked_at: DateTime<Utc>,
    #[schema(required)]
    pub program: Option<ProgramReference>,
    /// The newest score by event time among logs and journal entries.
    #[schema(required)]
    pub latest_pain: Option<PainScore>,
    /// The highest score among the open alerts; null if none is open.
    #[schema(required)]
    pub open_alert: Option<OpenAlertScore>,
    pub pending_recommendation_count: i64,
    /// The date of the newest session with a completed exercise.
    #[schema(required)]
    pub last_session_date: Option<NaiveDate>,
    /// The last 8 days only.
    pub recent_progress: Progress,
}

#[derive(Debug, Serialize, ToSchema, FromQueryResult)]
#[serde(rename_all = "camelCase")]
pub struct ProgramReference {
    pub id: Uuid,
    pub name: String,
    pub version: i32,
    pub start_date: NaiveDate,
}

#[derive(Debug, Serialize, ToSchema, FromQueryResult)]
#[serde(rename_all = "camelCase")]
pub struct PainScore {
    pub pain: i16,
    pub logged_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema, FromQueryResult)]
#[serde(rename_all = "camelCase")]
pub struct OpenAlertScore {
    pub pain: i16,
    pub logged_at: DateTime<Utc>,
    /// Null for a score from the journal.
    #[schema(required)]
    pub exercise_name: Option<String>,
}
