//! Writes the rows of exercise logs: one for a session and prescription, at its highest revision.

use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseConnection, DbErr, EntityTrait, FromQueryResult,
    QueryFilter,
};
use uuid::Uuid;

use super::sql::build_statement;
use crate::batch::Batcher;
use crate::entities::exercise_logs::{Column, Entity, Model};

/// Rows are written in key order, so that two batches cannot deadlock.
const UPSERT_LOGS: &str = "
    INSERT INTO exercise_logs
    SELECT * FROM json_populate_recordset(NULL::exercise_logs, $1::json)
    ORDER BY session_id, prescription_id
    ON CONFLICT (session_id, prescription_id) DO UPDATE
    SET revision = excluded.revision, completed = excluded.completed, rpe = excluded.rpe,
        pain = excluded.pain, note = excluded.note, skip_reason = excluded.skip_reason,
        logged_at = excluded.logged_at
    WHERE exercise_logs.revision < excluded.revision
    RETURNING id, patient_id, session_id, prescription_id, revision, completed, rpe, pain, note,
              skip_reason, logged_at";

pub struct StoredLog {
    pub log: Model,
    /// False if the write was a replay, which changed nothing.
    pub is_new_revision: bool,
}

/// Stores logs that need no transaction. Concurrent ones share a statement and its commit.
pub struct LogWriter {
    db: DatabaseConnection,
    batcher: Batcher<Model, Option<Model>>,
}

impl LogWriter {
    pub fn start(db: &DatabaseConnection) -> Self {
        let batch_db = db.clone();
        let batcher = Batcher::start(move |logs: Vec<Model>| {
            let db = batch_db.clone();
            async move { upsert_logs(&db, &logs).await }
        });
        Self {
            db: db.clone(),
            batcher,
        }
    }

    /// Returns the stored log once it is committed.
    pub async fn write_log(&self, log: &Model) -> Result<Model, DbErr> {
        match self.batcher.submit(log.clone()).await {
            Ok(Some(written)) => Ok(written),
            Ok(None) => get_stored_log(&self.db, log).await,
            // One log fails its whole batch, so only an attempt of its own shows whether this one did.
            Err(error) => {
                tracing::debug!(%error, "retrying a log outside its batch");
                Ok(store_log(&self.db, log).await?.log)
            }
        }
    }
}

pub async fn store_log(db: &impl ConnectionTrait, log: &Model) -> Result<StoredLog, DbErr> {
    let mut results = upsert_logs(db, std::slice::from_ref(log)).await?;
    Ok(match results.pop().flatten() {
        Some(log) => StoredLog {
            log,
            is_new_revision: true,
        },
        None => StoredLog {
            log: get_stored_log(db, log).await?,
            is_new_revision: false,
        },
    })
}

/// Returns the written row of each log, or `None` if the stored revision was not lower.
async fn upsert_logs(
    db: &impl ConnectionTrait,
    logs: &[Model],
) -> Result<Vec<Option<Model>>, DbErr> {
    let json = serde_json::to_string(logs).map_err(|error| DbErr::Json(error.to_string()))?;
    let written = Model::find_by_statement(build_statement(UPSERT_LOGS, [json.into()]))
        .all(db)
        .await?;
    let find_written = |log| written.iter().find(|row| get_key(row) == get_key(log));
    Ok(logs.iter().map(|log| find_written(log).cloned()).collect())
}

async fn get_stored_log(db: &impl ConnectionTrait, log: &Model) -> Result<Model, DbErr> {
    Entity::find()
        .filter(Column::SessionId.eq(log.session_id))
        .filter(Column::PrescriptionId.eq(log.prescription_id))
        .require_one(db)
        .await
}

fn get_key(log: &Model) -> (Uuid, Uuid) {
    (log.session_id, log.prescription_id)
}
