use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::dates::validate_date;
use super::text::deserialize_optional_text;
use crate::entities::journal_entries;
use crate::validation::in_range;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JournalEntry {
    pub id: Uuid,
    pub patient_id: Uuid,
    pub revision: i32,
    pub pain: i16,
    pub fatigue: i16,
    pub mood: i16,
    #[schema(required)]
    pub notes: Option<String>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

impl From<journal_entries::Model> for JournalEntry {
    fn from(entry: journal_entries::Model) -> Self {
        Self {
            id: entry.id,
            patient_id: entry.patient_id,
            revision: entry.revision,
            pain: entry.pain,
            fatigue: entry.fatigue,
            mood: entry.mood,
            notes: entry.notes,
            created_at: entry.created_at,
            updated_at: entry.updated_at,
        }
    }
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SaveJournalEntryRequest {
    /// A save replaces the stored entry only if its revision is higher.
    #[garde(custom(in_range(1, 1_000_000)))]
    #[schema(minimum = 1, maximum = 1_000_000)]
    pub revision: i32,
    #[garde(custom(in_range(0, 10)))]
    #[schema(minimum = 0, maximum = 10)]
    pub pain: i16,
    #[garde(custom(in_range(0, 10)))]
    #[schema(minimum = 0, maximum = 10)]
    pub fatigue: i16,
    #[garde(custom(in_range(0, 10)))]
    #[schema(minimum = 0, maximum = 10)]
    pub mood: i16,
    #[serde(default, deserialize_with = "deserialize_optional_text")]
    #[garde(length(chars, max = 5000))]
    #[schema(max_length = 5000)]
    pub notes: Option<String>,
    #[garde(custom(validate_date))]
    pub created_at: DateTime<Utc>,
    /// When the patient made this revision; at most 24 hours after `createdAt` for an edit.
    #[garde(custom(validate_date))]
    pub updated_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SavedJournalEntry {
    /// The stored entry, or null if it has been deleted.
    #[schema(required)]
    pub entry: Option<JournalEntry>,
    /// Whether the request's pain score is in an alert to a clinician.
    pub clinician_notified: bool,
}

#[derive(Debug, Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct DeleteJournalEntryQuery {
    /// When the patient deleted the entry; at most 24 hours after its creation.
    #[garde(custom(validate_date))]
    pub deleted_at: DateTime<Utc>,
}
