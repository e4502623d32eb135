use chrono::{DateTime, Utc};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DatabaseTransaction, EntityTrait,
    IntoActiveModel, QueryFilter, TransactionTrait,
};
use uuid::Uuid;

use super::access::build_id_conflict;
use super::alerts::{self, HighScore, ScoreSource};
use super::{access, links};
use crate::contract::journal::{JournalEntry, SaveJournalEntryRequest, SavedJournalEntry};
use crate::entities::journal_entries::{self, Column};
use crate::entities::journal_tombstones;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::rules::records::{is_high_pain, is_within_edit_window};
use crate::state::AppState;

enum EntryState {
    Missing,
    Stored(journal_entries::Model),
    Deleted,
}

pub async fn list_entries(
    db: &impl ConnectionTrait,
    patient_id: Uuid,
    query: &PageQuery,
) -> ApiResult<Page<JournalEntry>> {
    let select = journal_entries::Entity::find().filter(Column::PatientId.eq(patient_id));
    let entries = query
        .apply(select, Column::CreatedAt, Column::Id)
        .all(db)
        .await?;
    let page = query.build_page(entries, |entry| Cursor {
        time: entry.created_at,
        id: entry.id,
    });
    Ok(page.map(JournalEntry::from))
}

/// Creates or edits an entry. A replay never overwrites a newer revision or revives a deleted entry.
pub async fn save_entry(
    state: &AppState,
    patient_id: Uuid,
    id: Uuid,
    request: SaveJournalEntryRequest,
) -> ApiResult<SavedJournalEntry> {
    let now = state.clock.now();
    let txn = state.db.begin().await?;
    let entry_state = lock_entry(&txn, patient_id, id).await?;
    let created_at = match &entry_state {
        EntryState::Stored(stored) => stored.created_at,
        _ => request.created_at.min(now),
    };
    let submitted = journal_entries::Model {
        id,
        patient_id,
        revision: request.revision,
        pain: request.pain,
        fatigue: request.fatigue,
        mood: request.mood,
        notes: request.notes,
        created_at,
        updated_at: request.updated_at.min(now).max(created_at),
    };
    let score = HighScore {
        patient_id,
        source: ScoreSource::Journal,
        record_id: id,
        pain: submitted.pain,
        logged_at: submitted.updated_at,
    };
    let (entry, is_new_revision) = match entry_state {
        EntryState::Deleted => (None, false),
        EntryState::Stored(stored) if stored.revision >= submitted.revision => {
            (Some(stored), false)
        }
        EntryState::Stored(_) => {
            require_edit_window(created_at, submitted.updated_at, "updatedAt")?;
            (
                Some(
                    submitted
                        .into_active_model()
                        .reset_all()
                        .update(&txn)
                        .await?,
                ),
                true,
            )
        }
        EntryState::Missing => (
            Some(submitted.into_active_model().insert(&txn).await?),
            true,
        ),
    };
    let clinician_notified = is_high_pain(score.pain)
        && alerts::report_high_score(&txn, now, &score, is_new_revision).await?;
    if is_new_revision {
        links::publish_patient_change(&txn, patient_id).await?;
    }
    txn.commit().await?;
    Ok(SavedJournalEntry {
        entry: entry.map(JournalEntry::from),
        clinician_notified,
    })
}

/// Deletes an entry, also one that has not arrived yet. Its alert stays open.
pub async fn delete_entry(
    state: &AppState,
    patient_id: Uuid,
    id: Uuid,
    deleted_at: DateTime<Utc>,
) -> ApiResult<()> {
    let txn = state.db.begin().await?;
    match lock_entry(&txn, patient_id, id).await? {
        EntryState::Deleted => return Ok(()),
        EntryState::Missing => {}
        EntryState::Stored(stored) => {
            require_edit_window(
                stored.created_at,
                deleted_at.min(state.clock.now()),
                "deletedAt",
            )?;
            journal_entries::Entity::delete_by_id(id).exec(&txn).await?;
            links::publish_patient_change(&txn, patient_id).await?;
        }
    }
    journal_tombstones::Model { id, patient_id }
        .into_active_model()
        .insert(&txn)
        .await?;
    Ok(txn.commit().await?)
}

/// Takes the patient's lock and reads what `id` refers to. Another patient's id is refused.
async fn lock_entry(
    txn: &DatabaseTransaction,
    patient_id: Uuid,
    id: Uuid,
) -> ApiResult<EntryState> {
    access::lock_patient(txn, patient_id).await?;
    let (owner_id, entry_state) = match journal_entries::Entity::find_by_id(id).one(txn).await? {
        Some(entry) => (entry.patient_id, EntryState::Stored(entry)),
        None => match journal_tombstones::Entity::find_by_id(id).one(txn).await? {
            Some(tombstone) => (tombstone.patient_id, EntryState::Deleted),
            None => (patient_id, EntryState::Missing),
        },
    };
    (owner_id == patient_id)
        .then_some(entry_state)
        .ok_or_else(build_id_conflict)
}

fn require_edit_window(
    created_at: DateTime<Utc>,
    edited_at: DateTime<Utc>,
    field: &str,
) -> ApiResult<()> {
    if is_within_edit_window(created_at, edited_at) {
        return Ok(());
    }
    let message = format!("{field} must be within 24 hours of {created_at}, got {edited_at}");
    Err(ApiError::new(ErrorCode::EditWindowClosed, message).with_field(field))
}
