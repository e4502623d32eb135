//! Exercises and stars.

use std::borrow::Cow;

use chrono::{DateTime, Utc};
use garde::Validate;
use limbwise_catalog::{Dose, Equipment, Position, Region};
use serde::{Deserialize, Deserializer, Serialize};
use serde_json::value::{RawValue, to_raw_value};
use utoipa::ToSchema;
use uuid::Uuid;

use super::media::{build_media_url, build_thumbnail_url};
use super::text::{deserialize_text, normalize_text};
use crate::catalog::find_catalog_exercise;
use crate::entities::exercises::{self, MediaType};
use crate::entities::stars;

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Exercise {
    pub id: Uuid,
    /// Null for a built-in exercise, and after its clinician deleted their account.
    #[schema(required)]
    pub owner_id: Option<Uuid>,
    pub is_built_in: bool,
    pub name: String,
    pub region: Region,
    pub setup_cues: Vec<String>,
    pub performance_cues: Vec<String>,
    pub other_names: Vec<String>,
    #[schema(required)]
    pub position: Option<Position>,
    pub equipment: Vec<Equipment>,
    pub muscles: Vec<String>,
    pub has_sides: bool,
    pub default_dose: Dose,
    /// The figure that shows the exercise when it has no media.
    #[schema(required)]
    pub figure_id: Option<Uuid>,
    #[schema(required)]
    pub media_id: Option<Uuid>,
    #[schema(required)]
    pub media_url: Option<String>,
    #[schema(required)]
    pub media_type: Option<MediaType>,
    /// A small copy of the photo. Null for a video.
    #[schema(required)]
    pub thumbnail_url: Option<String>,
    pub archived: bool,
}

/// A serialized [`Exercise`]. Cues are most of a program's bytes, so a built-in exercise is
/// serialized once and then borrowed.
pub type ExerciseJson = Cow<'static, RawValue>;

pub fn serialize_exercise(row: exercises::Model) -> Box<RawValue> {
    to_raw_value(&Exercise::from(row)).expect("an exercise has no value that JSON cannot hold")
}

/// During an upgrade, a row can name a value or a figure that only another release knows. Such a
/// value is left out, so that the rest of the exercise stays readable.
impl From<exercises::Model> for Exercise {
    fn from(row: exercises::Model) -> Self {
        let media = row.media_id.zip(row.media_type);
        Self {
            id: row.id,
            owner_id: row.owner_id,
            is_built_in: row.is_built_in,
            name: row.name,
            region: serde_plain::from_str(&row.region).unwrap_or(Region::Other),
            setup_cues: row.setup_cues,
            performance_cues: row.performance_cues,
            other_names: row.other_names,
            position: row
                .position
                .and_then(|name| serde_plain::from_str(&name).ok()),
            equipment: row
                .equipment
                .iter()
                .filter_map(|name| serde_plain::from_str(name).ok())
                .collect(),
            muscles: row.muscles,
            has_sides: row.has_sides,
            default_dose: Dose {
                sets: row.default_sets as u8,
                reps: row.default_reps as u8,
                hold_seconds: row.default_hold_seconds as u8,
            },
            figure_id: row
                .figure_id
                .filter(|id| find_catalog_exercise(*id).is_some()),
            media_id: row.media_id,
            media_url: row.media_id.map(build_media_url),
            media_type: row.media_type,
            thumbnail_url: media.and_then(|(id, media_type)| build_thumbnail_url(id, media_type)),
            archived: row.archived_at.is_some(),
        }
    }
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SaveExerciseRequest {
    #[serde(deserialize_with = "deserialize_text")]
    #[garde(length(chars, min = 1, max = 80))]
    #[schema(min_length = 1, max_length = 80)]
    pub name: String,
    pub region: Region,
    /// Each cue has at most 200 characters. Blank cues are dropped.
    #[serde(deserialize_with = "deserialize_cues")]
    #[garde(length(max = 8), inner(length(chars, max = 200)))]
    #[schema(max_items = 8, max_length = 200)]
    pub setup_cues: Vec<String>,
    /// Each cue has at most 200 characters. Blank cues are dropped.
    #[serde(deserialize_with = "deserialize_cues")]
    #[garde(length(max = 8), inner(length(chars, max = 200)))]
    #[schema(max_items = 8, max_length = 200)]
    pub performance_cues: Vec<String>,
    /// One of the clinician's own uploads.
    pub media_id: Option<Uuid>,
    /// The built-in exercise that this one copies. It supplies the figure, other names, position,
    /// equipment, muscles, sides and default dose.
    pub figure_id: Option<Uuid>,
}

fn deserialize_cues<'de, D: Deserializer<'de>>(deserializer: D) -> Result<Vec<String>, D::Error> {
    let cues = Vec::<String>::deserialize(deserializer)?;
    Ok(cues
        .iter()
        .map(|cue| normalize_text(cue))
        .filter(|cue| !cue.is_empty())
        .collect())
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Star {
    pub exercise_id: Uuid,
    pub created_at: DateTime<Utc>,
}

impl From<stars::Model> for Star {
    fn from(row: stars::Model) -> Self {
        Self {
            exercise_id: row.exercise_id,
            created_at: row.created_at,
        }
    }
}
