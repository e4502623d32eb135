//! The rules that every built-in exercise keeps.

use std::collections::BTreeSet;
use std::fmt;

use crate::{CatalogExercise, Dose};

/// Longer cues do not fit two lines of the session screen.
const MAXIMUM_CUE_LENGTH: usize = 90;

/// A broken rule.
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

impl Dose {
    /// Whether a prescription can have this dose.
    pub fn is_valid(&self) -> bool {
        (1..=10).contains(&self.sets) && (1..=50).contains(&self.reps) && self.hold_seconds <= 120
    }
}

/// Checks the text and every frame of each exercise, and that no two exercises are alike.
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
        let mut messages = check_text(exercise);
        messages.extend(inspections[index].list_problems());
        for (other_index, other) in exercises
            .iter()
            .enumerate()
            .filter(|&(other_index, _)| other_index != index)
        {
            let shared_traits = [
                (exercise.slug == other.slug, "slug"),
                (exercise.name.eq_ignore_ascii_case(&other.name), "name"),
                (
                    exercise.performance_cues == other.performance_cues,
                    "performanceCues",
                ),
                (
                    fingerprints[index].is_alike(&fingerprints[other_index]),
                    "animation",
                ),
            ];
            let shared_traits = shared_traits
                .into_iter()
                .filter(|&(is_shared, _)| is_shared);
            messages.extend(
                shared_traits.map(|(_, name)| format!("has the same {name} as {}", other.slug)),
            );
        }
        problems.extend(messages.into_iter().map(|message| Problem {
            slug: exercise.slug.clone(),
            message,
        }));
    }
    problems
}

fn check_text(exercise: &CatalogExercise) -> Vec<String> {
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
