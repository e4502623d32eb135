//! Deferred work. A job is a row that commits with the change that caused it.

mod cleanup;
mod handlers;
mod reminders;
mod scheduler;
mod worker;

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use sea_orm::{
    ColumnTrait, ConnectionTrait, DbErr, EntityTrait, IntoActiveModel, QueryFilter, Set,
    sea_query::OnConflict,
};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

pub use self::{
    cleanup::delete_expired_rows, reminders::enqueue_due_reminders, scheduler::Scheduler,
    worker::run_due_jobs,
};
use crate::entities::jobs;

/// Time for a socket of the recipient to deliver a message and cancel its push.
const MESSAGE_PUSH_DELAY: TimeDelta = TimeDelta::seconds(5);
const FIRST_RETRY_DELAY: TimeDelta = TimeDelta::seconds(5);
const MAX_RETRY_DELAY: TimeDelta = TimeDelta::minutes(5);
/// Keeps one statement under PostgreSQL's limit of 65,535 parameters.
const MAX_ROWS_PER_INSERT: usize = 1000;

/// Stored as JSON, so a release must still read the variants that earlier ones wrote.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum Job {
    AlertPush { user_id: Uuid },
    AlertMail { user_id: Uuid },
    MessagePush { user_id: Uuid, message_id: Uuid },
    Reminder { user_id: Uuid, date: NaiveDate },
    PasswordResetMail { user_id: Uuid },
    DeleteFiles { keys: Vec<String> },
}

impl Job {
    /// The user whose deletion also deletes this job.
    fn get_user_id(&self) -> Option<Uuid> {
        match *self {
            Self::AlertPush { user_id }
            | Self::AlertMail { user_id }
            | Self::MessagePush { user_id, .. }
            | Self::Reminder { user_id, .. }
            | Self::PasswordResetMail { user_id } => Some(user_id),
            Self::DeleteFiles { .. } => None,
        }
    }

    fn build_deduplication_key(&self) -> Option<String> {
        match self {
            Self::MessagePush { message_id, .. } => Some(format!("message:{message_id}")),
            Self::Reminder { user_id, date } => Some(format!("reminder:{user_id}:{date}")),
            _ => None,
        }
    }

    fn get_start_delay(&self) -> TimeDelta {
        match self {
            Self::MessagePush { .. } => MESSAGE_PUSH_DELAY,
            _ => TimeDelta::zero(),
        }
    }

    /// Whether an attempt interrupted by a crash is dropped instead of repeated. The row of such
    /// a job outlives it, so that its deduplication key keeps blocking a second one.
    fn is_at_most_once(&self) -> bool {
        matches!(self, Self::Reminder { .. })
    }

    /// The delay after `attempt_count` reported failures, or `None` to give up.
    fn compute_retry_delay(&self, attempt_count: i32) -> Option<TimeDelta> {
        let max_attempts = match self {
            Self::AlertPush { .. } | Self::MessagePush { .. } | Self::Reminder { .. } => 2,
            // About 15 minutes, after which the user has stopped waiting for the code.
            Self::PasswordResetMail { .. } => 9,
            Self::AlertMail { .. } | Self::DeleteFiles { .. } => i32::MAX,
        };
        let backoff = FIRST_RETRY_DELAY * (1 << (attempt_count - 1).clamp(0, 10));
        (attempt_count < max_attempts).then(|| backoff.min(MAX_RETRY_DELAY))
    }

    fn build_row(&self, now: DateTime<Utc>) -> Result<jobs::ActiveModel, DbErr> {
        let row = jobs::Model {
            id: Uuid::now_v7(),
            user_id: self.get_user_id(),
            payload: serde_json::to_value(self).map_err(|error| DbErr::Json(error.to_string()))?,
            deduplication_key: self.build_deduplication_key(),
            run_at: Some(now + self.get_start_delay()),
            attempt_count: 0,
            created_at: now,
        };
        Ok(row.into_active_model())
    }
}

pub async fn enqueue(db: &impl ConnectionTrait, now: DateTime<Utc>, job: Job) -> Result<(), DbErr> {
    enqueue_all(db, now, [job]).await
}

/// Skips each job whose deduplication key is already in the table.
pub async fn enqueue_all(
    db: &impl ConnectionTrait,
    now: DateTime<Utc>,
    new_jobs: impl IntoIterator<Item = Job>,
) -> Result<(), DbErr> {
    let rows = new_jobs
        .into_iter()
        .map(|job| job.build_row(now))
        .collect::<Result<Vec<_>, _>>()?;
    for chunk in rows.chunks(MAX_ROWS_PER_INSERT) {
        jobs::Entity::insert_many(chunk.to_vec())
            .on_conflict(
                OnConflict::column(jobs::Column::DeduplicationKey)
                    .do_nothing()
                    .to_owned(),
            )
            .exec_without_returning(db)
            .await?;
    }
    Ok(())
}

/// Enqueues `job` for `run_at`, and returns the id with which to [`cancel`] it.
pub async fn schedule(
    db: &impl ConnectionTrait,
    now: DateTime<Utc>,
    run_at: DateTime<Utc>,
    job: Job,
) -> Result<Uuid, DbErr> {
    let mut row = job.build_row(now)?;
    row.run_at = Set(Some(run_at));
    Ok(jobs::Entity::insert(row).exec(db).await?.last_insert_id)
}

pub async fn cancel(db: &impl ConnectionTrait, job_id: Uuid) -> Result<(), DbErr> {
    jobs::Entity::delete_by_id(job_id).exec(db).await.map(drop)
}

/// Removes the queued job that has the deduplication key of `job`.
pub async fn cancel_matching(db: &impl ConnectionTrait, job: &Job) -> Result<(), DbErr> {
    jobs::Entity::delete_many()
        .filter(jobs::Column::DeduplicationKey.is_in(job.build_deduplication_key()))
        .exec(db)
        .await
        .map(drop)
}
