use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::dates::{validate_date, validate_weekdays};
use super::exercises::{Exercise, ExerciseJson};
use super::text::{deserialize_optional_text, deserialize_text};
use crate::entities::prescriptions::BodySide;
use crate::entities::programs::ProgramStatus;
use crate::validation::in_range;

/// One immutable version of a program.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Program {
    pub id: Uuid,
    /// Shared by all versions of one program.
    pub series_id: Uuid,
    pub version: i32,
    pub patient_id: Uuid,
    /// Null after the clinician deleted their account.
    #[schema(required)]
    pub clinician_id: Option<Uuid>,
    #[schema(required)]
    pub clinician_name: Option<String>,
    pub status: ProgramStatus,
    pub name: String,
    /// 0 is Sunday. They apply from `effectiveFrom`; the schedule ranges say what applies today.
    pub weekdays: Vec<i16>,
    pub sessions_per_day: i16,
    #[schema(required)]
    pub precautions: Option<String>,
    pub start_date: NaiveDate,
    pub effective_from: NaiveDate,
    pub created_at: DateTime<Utc>,
    pub prescriptions: Vec<Prescription>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Prescription {
    pub id: Uuid,
    /// Identifies the prescription across versions.
    pub prescription_key: Uuid,
    pub exercise_id: Uuid,
    pub order: i16,
    pub sets: i16,
    pub reps: i16,
    /// The hold of each repetition; 0 for none.
    pub hold_seconds: i16,
    #[schema(required)]
    pub body_side: Option<BodySide>,
    #[schema(required)]
    pub resistance: Option<String>,
    #[schema(required)]
    pub rest_seconds: Option<i16>,
    #[schema(required)]
    pub note: Option<String>,
    pub progression_enabled: bool,
    #[schema(value_type = Exercise)]
    pub exercise: ExerciseJson,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ActiveProgram {
    /// Null while no program is assigned.
    #[schema(required)]
    pub program: Option<Program>,
}

/// An exercise and its dose, with nothing specific to a patient.
#[derive(Clone, Debug, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExerciseDose {
    #[garde(skip)]
    pub exercise_id: Uuid,
    #[garde(custom(in_range(1, 10)))]
    #[schema(minimum = 1, maximum = 10)]
    pub sets: i16,
    #[garde(custom(in_range(1, 50)))]
    #[schema(minimum = 1, maximum = 50)]
    pub reps: i16,
    #[garde(custom(in_range(0, 120)))]
    #[schema(minimum = 0, maximum = 120)]
    pub hold_seconds: i16,
    #[garde(skip)]
    pub body_side: Option<BodySide>,
    #[serde(default, deserialize_with = "deserialize_optional_text")]
    #[garde(length(chars, max = 100))]
    #[schema(max_length = 100)]
    pub resistance: Option<String>,
    #[garde(custom(in_range(0, 300)))]
    #[schema(minimum = 0, maximum = 300)]
    pub rest_seconds: Option<i16>,
}

#[derive(Clone, Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrescriptionInput {
    /// The key of the prescription in the base version that this one continues.
    #[garde(skip)]
    pub prescription_key: Option<Uuid>,
    #[garde(dive)]
    pub dose: ExerciseDose,
    #[serde(default, deserialize_with = "deserialize_optional_text")]
    #[garde(length(chars, max = 1000))]
    #[schema(max_length = 1000)]
    pub note: Option<String>,
    /// Whether progress may be recommended; true by default.
    #[garde(skip)]
    pub progression_enabled: Option<bool>,
}

#[derive(Clone, Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProgramInput {
    #[serde(deserialize_with = "deserialize_text")]
    #[garde(length(chars, min = 1, max = 100))]
    #[schema(min_length = 1, max_length = 100)]
    pub name: String,
    /// 0 is Sunday.
    #[garde(custom(validate_weekdays))]
    #[schema(min_items = 1, max_items = 7, minimum = 0, maximum = 6)]
    pub weekdays: Vec<i16>,
    /// In the patient's time zone. Fixed once it has passed.
    #[garde(custom(validate_date))]
    pub start_date: NaiveDate,
    /// 1 by default.
    #[garde(custom(in_range(1, 5)))]
    #[schema(minimum = 1, maximum = 5)]
    pub sessions_per_day: Option<i16>,
    #[serde(default, deserialize_with = "deserialize_optional_text")]
    #[garde(length(chars, max = 2000))]
    #[schema(max_length = 2000)]
    pub precautions: Option<String>,
    #[garde(length(min = 1, max = 50), dive)]
    #[schema(min_items = 1, max_items = 50)]
    pub prescriptions: Vec<PrescriptionInput>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssignProgramRequest {
    /// Client-generated. Repeating a request returns the version that it created.
    #[garde(skip)]
    pub id: Uuid,
    /// The active version that the clinician saw, or null if there was none. A stale one gets 409.
    #[garde(skip)]
    pub replaced_program_id: Option<Uuid>,
    #[garde(dive)]
    pub program: ProgramInput,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviseProgramRequest {
    /// Client-generated. Repeating a request returns the version that it created.
    #[garde(skip)]
    pub id: Uuid,
    /// The version that the edit started from. A stale one gets 409.
    #[garde(skip)]
    pub base_version: i32,
    #[garde(dive)]
    pub program: ProgramInput,
}
