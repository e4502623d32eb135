//! Claims due jobs with `SKIP LOCKED`, runs them and records their outcome.

use std::time::Duration;

use anyhow::anyhow;
use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::join_all;
use sea_orm::{
    ColumnTrait, DatabaseTransaction, DbErr, EntityTrait, ExprTrait, QueryFilter, QueryOrder,
    QuerySelect, TransactionTrait,
    sea_query::{Expr, LockBehavior, LockType},
};
use uuid::Uuid;

use super::{
    Job,
    handlers::{JobError, run_job},
};
use crate::{
    entities::jobs::{self, Column},
    state::AppState,
};

/// The jobs of one batch run concurrently.
const BATCH_SIZE: u64 = 32;
const JOB_TIMEOUT: Duration = Duration::from_secs(20);
/// A claimed job becomes due again after this long, in case its instance crashed.
const LEASE_DURATION: TimeDelta = TimeDelta::seconds(30);

struct ClaimedJob {
    id: Uuid,
    job: Job,
    /// Includes the attempt in progress.
    attempt_count: i32,
}

/// Runs jobs until none is due. Any number of calls may run at once, on any instance.
pub async fn run_due_jobs(state: &AppState) -> Result<(), DbErr> {
    while run_batch(state).await? {}
    Ok(())
}

/// Returns whether any job was due.
pub(super) async fn run_batch(state: &AppState) -> Result<bool, DbErr> {
    let batch = claim_batch(state).await?;
    let results = join_all(batch.iter().map(|claimed| attempt_job(state, claimed))).await;
    results.into_iter().collect::<Result<(), DbErr>>()?;
    Ok(!batch.is_empty())
}

async fn claim_batch(state: &AppState) -> Result<Vec<ClaimedJob>, DbErr> {
    let now = state.clock.now();
    let txn = state.db.begin().await?;
    let rows = jobs::Entity::find()
        .filter(Column::RunAt.lte(now))
        .order_by_asc(Column::RunAt)
        .limit(BATCH_SIZE)
        .lock_with_behavior(LockType::Update, LockBehavior::SkipLocked)
        .all(&txn)
        .await?;

    let (mut batch, mut leased_ids, mut at_most_once_ids) = (Vec::new(), Vec::new(), Vec::new());
    for row in rows {
        match serde_json::from_value::<Job>(row.payload) {
            Ok(job) => {
                if job.is_at_most_once() {
                    at_most_once_ids.push(row.id);
                } else {
                    leased_ids.push(row.id);
                }
                batch.push(ClaimedJob {
                    id: row.id,
                    job,
                    attempt_count: row.attempt_count + 1,
                });
            }
            Err(error) => {
                // During an upgrade, a newer instance picks the job up after the lease.
                tracing::error!(job_id = %row.id, %error, "cannot read the job");
                leased_ids.push(row.id);
            }
        }
    }
    record_attempt(&txn, leased_ids, Some(now + LEASE_DURATION)).await?;
    record_attempt(&txn, at_most_once_ids, None).await?;
    txn.commit().await?;
    Ok(batch)
}

async fn record_attempt(
    txn: &DatabaseTransaction,
    job_ids: Vec<Uuid>,
    next_run_at: Option<DateTime<Utc>>,
) -> Result<(), DbErr> {
    if job_ids.is_empty() {
        return Ok(());
    }
    jobs::Entity::update_many()
        .col_expr(Column::AttemptCount, Expr::col(Column::AttemptCount).add(1))
        .col_expr(Column::RunAt, Expr::value(next_run_at))
        .filter(Column::Id.is_in(job_ids))
        .exec(txn)
        .await
        .map(drop)
}

async fn attempt_job(state: &AppState, claimed: &ClaimedJob) -> Result<(), DbErr> {
    let &ClaimedJob {
        id,
        ref job,
        attempt_count,
    } = claimed;
    let outcome = tokio::time::timeout(JOB_TIMEOUT, run_job(state, job))
        .await
        .unwrap_or_else(|_| Err(anyhow!("timed out after {JOB_TIMEOUT:?}").into()));

    if let Err(JobError {
        cause,
        is_permanent,
    }) = outcome
    {
        match job
            .compute_retry_delay(attempt_count)
            .filter(|_| !is_permanent)
        {
            Some(delay) => {
                tracing::warn!(
                    ?job,
                    attempt_count,
                    "job failed and will be retried: {cause:#}"
                );
                return reschedule_job(state, id, delay).await;
            }
            None => tracing::error!(?job, attempt_count, "job failed and was dropped: {cause:#}"),
        }
    }
    if !job.is_at_most_once() {
        jobs::Entity::delete_by_id(id).exec(&state.db).await?;
    }
    Ok(())
}

async fn reschedule_job(state: &AppState, job_id: Uuid, delay: TimeDelta) -> Result<(), DbErr> {
    jobs::Entity::update_many()
        .col_expr(Column::RunAt, Expr::value(state.clock.now() + delay))
        .filter(Column::Id.eq(job_id))
        .exec(&state.db)
        .await
        .map(drop)
}
