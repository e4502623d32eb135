use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::programs;
use crate::entities::sessions::SessionStatus;

/// The facts from which the app computes adherence and streak.
#[derive(Debug, Default, Serialize, ToSchema)]
pub struct Progress {
    /// Oldest first. Ranges never overlap.
    pub schedules: Vec<ScheduleRange>,
    /// Oldest first.
    pub sessions: Vec<SessionSummary>,
}

/// The dates on which the weekdays of one program version apply.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScheduleRange {
    pub program_id: Uuid,
    pub series_id: Uuid,
    pub version: i32,
    pub start_date: NaiveDate,
    pub effective_from: NaiveDate,
    /// Inclusive; null for the active version.
    #[schema(required)]
    pub effective_to: Option<NaiveDate>,
    /// 0 is Sunday.
    pub weekdays: Vec<i16>,
    pub sessions_per_day: i16,
}

impl From<programs::Model> for ScheduleRange {
    fn from(program: programs::Model) -> Self {
        Self {
            program_id: program.id,
            series_id: program.series_id,
            version: program.version,
            start_date: program.start_date,
            effective_from: program.effective_from,
            effective_to: program.effective_to,
            weekdays: program.weekdays,
            sessions_per_day: program.sessions_per_day,
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionSummary {
    pub id: Uuid,
    pub program_id: Uuid,
    pub scheduled_date: NaiveDate,
    pub status: SessionStatus,
    pub completed_count: i16,
    pub exercise_count: i16,
    /// The highest pain score, or null if none was given.
    #[schema(required)]
    pub pain: Option<i16>,
    /// The mean effort score to one decimal, or null if none was given.
    #[schema(required)]
    pub rpe: Option<f64>,
}
