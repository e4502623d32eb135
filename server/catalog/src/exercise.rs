//! A built-in exercise and its file format.

use limbwise_figure::{Equipment, Motion};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::{Uuid, uuid};

/// Stored programs refer to the ids derived from this namespace, so it never changes.
const EXERCISE_NAMESPACE: Uuid = uuid!("6f1c1f0e-52b7-4c58-9a0d-3e7b8a41d2c5");

/// The body region that an exercise is listed under.
#[derive(
    Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema,
)]
#[serde(rename_all = "camelCase")]
pub enum Region {
    Neck,
    Shoulder,
    Back,
    Hip,
    Knee,
    Ankle,
    Core,
    Other,
}

/// The position of the body during an exercise.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Position {
    Standing,
    Seated,
    Supine,
    Prone,
    SideLying,
    Quadruped,
    Kneeling,
}

/// Sets, repetitions and the hold of each repetition.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Dose {
    pub sets: u8,
    pub reps: u8,
    pub hold_seconds: u8,
}

impl Dose {
    /// Whether a prescription can have this dose.
    pub fn is_valid(&self) -> bool {
        (1..=10).contains(&self.sets) && (1..=50).contains(&self.reps) && self.hold_seconds <= 120
    }
}

/// A built-in exercise.
#[derive(Debug, Clone)]
pub struct CatalogExercise {
    /// Derived from `slug`, so it is the same in every database.
    pub id: Uuid,
    /// The file name without its extension.
    pub slug: String,
    pub name: String,
    pub region: Region,
    pub setup_cues: Vec<String>,
    pub performance_cues: Vec<String>,
    /// Synonyms and abbreviations that clinicians search by.
    pub other_names: Vec<String>,
    pub position: Position,
    pub equipment: Vec<Equipment>,
    pub muscles: Vec<String>,
    /// Whether the exercise is prescribed for a left or a right side.
    pub has_sides: bool,
    pub default_dose: Dose,
    pub motion: Motion,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct ExerciseFile {
    name: String,
    other_names: Vec<String>,
    position: Position,
    equipment: Vec<Equipment>,
    muscles: Vec<String>,
    has_sides: bool,
    dose: Dose,
    setup_cues: Vec<String>,
    performance_cues: Vec<String>,
    motion: Motion,
}

/// Returns the id of the built-in exercise whose file is named `slug`.
pub fn derive_exercise_id(slug: &str) -> Uuid {
    Uuid::new_v5(&EXERCISE_NAMESPACE, slug.as_bytes())
}

impl CatalogExercise {
    /// Parses the text of an exercise file.
    pub(crate) fn parse(slug: &str, region: Region, source: &str) -> Result<Self, toml::de::Error> {
        let file: ExerciseFile = toml::from_str(source)?;
        let id = derive_exercise_id(slug);
        Ok(Self {
            id,
            slug: slug.to_owned(),
            name: file.name,
            region,
            setup_cues: file.setup_cues,
            performance_cues: file.performance_cues,
            other_names: file.other_names,
            position: file.position,
            equipment: file.equipment,
            muscles: file.muscles,
            has_sides: file.has_sides,
            default_dose: file.dose,
            motion: file.motion.with_appearance(id.as_bytes()[0]),
        })
    }
}
