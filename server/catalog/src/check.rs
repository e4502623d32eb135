//! Validates the built-in exercises.

use std::collections::BTreeSet;
use std::fmt;

use crate::CatalogExercise;

/// Longer cues do not fit two lines of the session screen.
const MAXIMUM_CUE_LENGTH: usize = 90;

/// A failed check.
#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Problem {
    pub slug: String,
    pub message: String,
}

impl fmt::Display for Problem {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}: {}", self.slug, self.message)
    }
}

/// Checks the fields and every frame of each exercise, and that none duplicates another.
pub fn check_exercises(exercises: &[CatalogExercise]) -> Vec<Problem> {
    let inspections: Vec<_> = exercises
        .iter()
        .map(|exercise| exercise.motion.inspect())
        .collect();
    let fingerprints: Vec<_> = inspections
        .iter()
        .map(|inspection| inspection.compute_fingerprint())
        .collect();
    let mut problems = Vec::new();
    for (index, exercise) in exercises.iter().enumerate() {
        let mut messages = check_fields(exercise);
        messages.extend(inspections[index].list_problems());
        for (other_index, other) in exercises.iter().enumerate() {
            if other_index != index {
                let has_same_animation =
                    fingerprints[index].is_similar_to(&fingerprints[other_index]);
                messages.extend(check_duplicates(exercise, other, has_same_animation));
            }
        }
        problems.extend(messages.into_iter().map(|message| Problem {
            slug: exercise.slug.clone(),
            message,
        }));
    }
    problems
}

fn check_duplicates(
    exercise: &CatalogExercise,
    other: &CatalogExercise,
    has_same_animation: bool,
) -> Vec<String> {
    [
        (exercise.slug == other.slug, "slug"),
        (exercise.name.eq_ignore_ascii_case(&other.name), "name"),
        (
            exercise.performance_cues == other.performance_cues,
            "performanceCues",
        ),
        (has_same_animation, "animation"),
    ]
    .into_iter()
    .filter(|&(is_duplicate, _)| is_duplicate)
    .map(|(_, field)| format!("has the same {field} as {}", other.slug))
    .collect()
}

fn check_fields(exercise: &CatalogExercise) -> Vec<String> {
    let mut messages = Vec::new();
    for (field, cues) in [
        ("setupCues", &exercise.setup_cues),
        ("performanceCues", &exercise.performance_cues),
    ] {
        if !(2..=4).contains(&cues.len()) {
            messages.push(format!("{field} must have 2..=4 items, got {}", cues.len()));
        }
        let is_malformed =
            |cue: &&String| cue.chars().count() > MAXIMUM_CUE_LENGTH || !cue.ends_with('.');
        messages.extend(cues.iter().filter(is_malformed).map(|cue| {
            format!("a cue must have at most {MAXIMUM_CUE_LENGTH} characters and end with a full stop, got {cue:?}")
        }));
    }
    for (field, values) in [
        ("otherNames", &exercise.other_names),
        ("muscles", &exercise.muscles),
    ] {
        if values.is_empty() {
            messages.push(format!("{field} must not be empty"));
        }
    }
    if !exercise.default_dose.is_valid() {
        messages.push(format!(
            "dose must have sets in 1..=10, reps in 1..=50 and holdSeconds in 0..=120, got {:?}",
            exercise.default_dose
        ));
    }
    let listed: BTreeSet<_> = exercise.equipment.iter().copied().collect();
    let drawn = exercise.motion.list_equipment();
    if listed != drawn {
        messages.push(format!(
            "equipment lists {listed:?}, but the motion draws {drawn:?}"
        ));
    }
    messages
}
