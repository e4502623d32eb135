//! The export of a user's data.

use chrono::{DateTime, Utc};
use serde::Serialize;
use serde_json::{Map, Value};
use utoipa::ToSchema;

/// A stored record with all of its columns, named in camelCase.
#[derive(Debug, Serialize, ToSchema)]
#[schema(value_type = Object)]
pub struct ExportedRecord(pub Map<String, Value>);

/// Everything that a user stored. A list that does not apply to their role is empty.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PersonalData {
    pub exported_at: DateTime<Utc>,
    pub account: ExportedRecord,
    /// The id and name of each person whom the other lists refer to.
    pub people: Vec<ExportedRecord>,
    pub links: Vec<ExportedRecord>,
    pub programs: Vec<ExportedRecord>,
    pub prescriptions: Vec<ExportedRecord>,
    /// The user's own exercises, and those that the other lists refer to.
    pub exercises: Vec<ExportedRecord>,
    pub messages: Vec<ExportedRecord>,
    /// Each file downloads from `/pdfs/{id}`.
    pub pdfs: Vec<ExportedRecord>,
    pub sessions: Vec<ExportedRecord>,
    pub exercise_logs: Vec<ExportedRecord>,
    pub journal_entries: Vec<ExportedRecord>,
    pub invites: Vec<ExportedRecord>,
    pub templates: Vec<ExportedRecord>,
    pub stars: Vec<ExportedRecord>,
    /// Each file downloads from `/media/{id}`.
    pub media: Vec<ExportedRecord>,
}
