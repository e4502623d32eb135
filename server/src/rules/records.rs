//! Thresholds and time limits for what patients record.

use chrono::{DateTime, TimeDelta, Utc};

use crate::entities::sessions::SessionStatus;

const HIGH_PAIN_THRESHOLD: i16 = 7;
const ABANDONMENT_TIMEOUT: TimeDelta = TimeDelta::hours(12);
const JOURNAL_EDIT_WINDOW: TimeDelta = TimeDelta::hours(24);

pub fn is_high_pain(pain: i16) -> bool {
    pain >= HIGH_PAIN_THRESHOLD
}

/// The threshold of `isCountingSession` in the app, which owns adherence. The server needs it only
/// to decide whether today stays scheduled when a program ends.
pub fn has_enough_exercises_to_count(completed_count: i16, exercise_count: i16) -> bool {
    2 * completed_count >= exercise_count
}

/// Reports a session in progress with no activity for 12 hours as partial.
pub fn resolve_session_status(
    stored_status: SessionStatus,
    started_at: DateTime<Utc>,
    last_logged_at: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
) -> SessionStatus {
    let idle_time = now - last_logged_at.unwrap_or(started_at).max(started_at);
    if idle_time >= ABANDONMENT_TIMEOUT {
        stored_status.max(SessionStatus::Partial)
    } else {
        stored_status
    }
}

pub fn is_within_edit_window(created_at: DateTime<Utc>, edited_at: DateTime<Utc>) -> bool {
    edited_at - created_at <= JOURNAL_EDIT_WINDOW
}
