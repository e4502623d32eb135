//! Keys in the file store, and the steps that keep the store consistent with the database.

use chrono::{DateTime, TimeDelta, Utc};
use object_store::path::Path;
use sea_orm::{ConnectionTrait, DbErr};
use uuid::Uuid;

use crate::jobs::{self, Job};
use crate::state::AppState;

/// Longer than any write to the file store takes.
pub const UNCOMMITTED_FILE_LIFETIME: TimeDelta = TimeDelta::hours(1);

pub fn build_media_key(media_id: Uuid) -> Path {
    format!("media/{media_id}").into()
}

pub fn build_thumbnail_key(media_id: Uuid) -> Path {
    format!("thumbnails/{media_id}").into()
}

pub fn build_pdf_key(pdf_id: Uuid) -> Path {
    format!("pdfs/{pdf_id}").into()
}

/// Files that are deleted after [`UNCOMMITTED_FILE_LIFETIME`] unless they are kept. A failure
/// between storing a file and committing its row thus leaves no file that nobody owns.
#[must_use]
pub struct PendingFiles {
    cleanup_job_id: Uuid,
}

impl PendingFiles {
    /// Call before writing to `keys`.
    pub async fn register(state: &AppState, keys: &[Path]) -> Result<Self, DbErr> {
        let now = state.clock.now();
        let run_at = now + UNCOMMITTED_FILE_LIFETIME;
        let cleanup_job_id =
            jobs::schedule(&state.db, now, run_at, build_deletion_job(keys)).await?;
        Ok(Self { cleanup_job_id })
    }

    /// Call in the transaction that inserts the row of the files.
    pub async fn keep(self, txn: &impl ConnectionTrait) -> Result<(), DbErr> {
        jobs::cancel(txn, self.cleanup_job_id).await
    }
}

/// Deletes `keys` from the store once `txn` commits, retrying until the store confirms.
pub async fn enqueue_deletion(
    txn: &impl ConnectionTrait,
    now: DateTime<Utc>,
    keys: &[Path],
) -> Result<(), DbErr> {
    if keys.is_empty() {
        return Ok(());
    }
    jobs::enqueue(txn, now, build_deletion_job(keys)).await
}

fn build_deletion_job(keys: &[Path]) -> Job {
    Job::DeleteFiles {
        keys: keys.iter().map(Path::to_string).collect(),
    }
}
