use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use sea_orm::FromQueryResult;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::dates::validate_date;
use super::text::deserialize_optional_text;
use crate::entities::exercise_logs::SkipReason;
use crate::entities::prescriptions::BodySide;
use crate::entities::sessions::SessionStatus;
use crate::validation::in_range;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    pub id: Uuid,
    pub patient_id: Uuid,
    pub program_id: Uuid,
    pub program_name: String,
    pub program_version: i32,
    pub status: SessionStatus,
    pub scheduled_date: NaiveDate,
    pub started_at: DateTime<Utc>,
    #[schema(required)]
    pub ended_at: Option<DateTime<Utc>>,
    /// The number of exercises in the session's program version.
    pub exercise_count: i16,
    /// In the order of the program.
    pub logs: Vec<ExerciseLog>,
}

/// A log with the exercise and dose that it was made for.
#[derive(Debug, Serialize, ToSchema, FromQueryResult)]
#[serde(rename_all = "camelCase")]
pub struct ExerciseLog {
    pub id: Uuid,
    pub session_id: Uuid,
    pub prescription_id: Uuid,
    pub revision: i32,
    pub completed: bool,
    #[schema(required)]
    pub rpe: Option<i16>,
    #[schema(required)]
    pub pain: Option<i16>,
    #[schema(required)]
    pub note: Option<String>,
    #[schema(required)]
    pub skip_reason: Option<SkipReason>,
    pub logged_at: DateTime<Utc>,
    pub prescription_key: Uuid,
    pub order: i16,
    pub exercise_id: Uuid,
    pub exercise_name: String,
    pub sets: i16,
    pub reps: i16,
    pub hold_seconds: i16,
    #[schema(required)]
    pub body_side: Option<BodySide>,
}

/// Only `status` and `endedAt` can change after the first save, and only forwards.
#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SaveSessionRequest {
    #[garde(skip)]
    pub program_id: Uuid,
    #[garde(skip)]
    pub status: SessionStatus,
    #[garde(custom(validate_date))]
    pub scheduled_date: NaiveDate,
    #[garde(custom(validate_date))]
    pub started_at: DateTime<Utc>,
    #[garde(inner(custom(validate_date)))]
    pub ended_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SaveLogRequest {
    #[garde(skip)]
    pub session_id: Uuid,
    #[garde(skip)]
    pub prescription_id: Uuid,
    /// A save replaces the stored log only if its revision is higher.
    #[garde(custom(in_range(1, 1_000_000)))]
    #[schema(minimum = 1, maximum = 1_000_000)]
    pub revision: i32,
    /// False for a skipped exercise.
    #[garde(skip)]
    pub completed: bool,
    #[garde(custom(in_range(0, 10)))]
    #[schema(minimum = 0, maximum = 10)]
    pub rpe: Option<i16>,
    #[garde(custom(in_range(0, 10)))]
    #[schema(minimum = 0, maximum = 10)]
    pub pain: Option<i16>,
    #[serde(default, deserialize_with = "deserialize_optional_text")]
    #[garde(length(chars, max = 2000))]
    #[schema(max_length = 2000)]
    pub note: Option<String>,
    #[garde(skip)]
    pub skip_reason: Option<SkipReason>,
    #[garde(custom(validate_date))]
    pub logged_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SavedLog {
    /// The stored log, which is a newer revision if the request was a stale replay.
    pub log: ExerciseLog,
    /// Whether the request's pain score is in an alert to a clinician.
    pub clinician_notified: bool,
}
