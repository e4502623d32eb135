//! The rules that turn recent logs into a suggested change of dose.

use chrono::{DateTime, Utc};
use sea_orm::FromQueryResult;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::records::is_high_pain;
use crate::entities::prescriptions;
use crate::entities::recommendations::RecommendationKind;

/// The number of recent logs that the rules read.
pub const LOG_COUNT: usize = 3;
const MAX_PROGRESS_PAIN: i16 = 3;
const MAX_PROGRESS_RPE: i16 = 5;
const REPS_INCREMENT: i16 = 2;
/// From this many repetitions on, the hold grows instead.
const REPS_THRESHOLD: i16 = 20;
const HOLD_INCREMENT_SECONDS: i16 = 5;
const MAX_HOLD_SECONDS: i16 = 120;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrescribedDose {
    pub sets: i16,
    pub reps: i16,
    pub hold_seconds: i16,
}

impl From<&prescriptions::Model> for PrescribedDose {
    fn from(prescription: &prescriptions::Model) -> Self {
        Self {
            sets: prescription.sets,
            reps: prescription.reps,
            hold_seconds: prescription.hold_seconds,
        }
    }
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, FromQueryResult)]
#[serde(rename_all = "camelCase")]
pub struct LogScore {
    pub completed: bool,
    #[schema(required)]
    pub pain: Option<i16>,
    #[schema(required)]
    pub rpe: Option<i16>,
    pub logged_at: DateTime<Utc>,
}

#[derive(Debug, PartialEq, Eq)]
pub struct Suggestion {
    pub kind: RecommendationKind,
    pub dose: PrescribedDose,
    pub text: String,
}

/// Applies the rules to the last [`LOG_COUNT`] logs at `dose`, or fewer if no more exist.
pub fn suggest_dose(
    dose: PrescribedDose,
    recent_logs: &[LogScore],
    is_progression_enabled: bool,
) -> Option<Suggestion> {
    if recent_logs
        .iter()
        .filter_map(|log| log.pain)
        .any(is_high_pain)
    {
        return Some(suggest_regression(dose));
    }
    let is_tolerated = recent_logs.len() == LOG_COUNT && recent_logs.iter().all(is_well_tolerated);
    if is_tolerated && is_progression_enabled {
        return suggest_progression(dose);
    }
    None
}

pub fn get_rule_text(kind: RecommendationKind) -> &'static str {
    match kind {
        RecommendationKind::Progress => {
            "Pain 3 or less and effort 5 or less in each of the last 3 logs."
        }
        RecommendationKind::Regress => "Pain of 7 or more in any of the last 3 logs.",
        RecommendationKind::Hold => {
            "Pain of 7 or more in any of the last 3 logs, with the dose already at 1 set."
        }
    }
}

/// Whether logs made under one prescription say anything about the other.
pub fn is_same_load(first: &prescriptions::Model, second: &prescriptions::Model) -> bool {
    first.prescription_key == second.prescription_key
        && PrescribedDose::from(first) == PrescribedDose::from(second)
        && first.body_side == second.body_side
        && first.resistance == second.resistance
}

fn is_well_tolerated(log: &LogScore) -> bool {
    log.completed
        && log.pain.is_some_and(|pain| pain <= MAX_PROGRESS_PAIN)
        && log.rpe.is_some_and(|rpe| rpe <= MAX_PROGRESS_RPE)
}

fn suggest_progression(dose: PrescribedDose) -> Option<Suggestion> {
    if dose.reps < REPS_THRESHOLD {
        let reps = dose.reps + REPS_INCREMENT;
        return Some(Suggestion {
            kind: RecommendationKind::Progress,
            dose: PrescribedDose { reps, ..dose },
            text: format!("Consider increasing reps to {reps}"),
        });
    }
    let hold_seconds = MAX_HOLD_SECONDS.min(dose.hold_seconds + HOLD_INCREMENT_SECONDS);
    (hold_seconds > dose.hold_seconds).then(|| Suggestion {
        kind: RecommendationKind::Progress,
        dose: PrescribedDose {
            hold_seconds,
            ..dose
        },
        text: format!("Consider increasing the hold to {hold_seconds} s"),
    })
}

fn suggest_regression(dose: PrescribedDose) -> Suggestion {
    if dose.sets == 1 {
        return Suggestion {
            kind: RecommendationKind::Hold,
            dose,
            text: "Consider reviewing this exercise with the patient".to_owned(),
        };
    }
    let sets = dose.sets - 1;
    Suggestion {
        kind: RecommendationKind::Regress,
        dose: PrescribedDose { sets, ..dose },
        text: format!("Consider reducing sets to {sets}"),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_log(pain: i16, rpe: i16) -> LogScore {
        LogScore {
            completed: true,
            pain: Some(pain),
            rpe: Some(rpe),
            logged_at: DateTime::UNIX_EPOCH,
        }
    }

    fn get_text((sets, reps, hold_seconds): (i16, i16, i16), logs: &[LogScore]) -> Option<String> {
        let dose = PrescribedDose {
            sets,
            reps,
            hold_seconds,
        };
        suggest_dose(dose, logs, true).map(|suggestion| suggestion.text)
    }

    #[test]
    fn progression_adds_reps_below_twenty_and_hold_from_twenty() {
        let cases = [
            ((3, 10, 0), Some("Consider increasing reps to 12")),
            ((3, 19, 0), Some("Consider increasing reps to 21")),
            ((3, 20, 0), Some("Consider increasing the hold to 5 s")),
            ((3, 20, 118), Some("Consider increasing the hold to 120 s")),
            ((3, 20, 120), None),
        ];
        for (dose, expected) in cases {
            assert_eq!(get_text(dose, &[build_log(3, 5); 3]).as_deref(), expected);
        }
    }

    #[test]
    fn progression_needs_three_logs() {
        assert_eq!(get_text((3, 10, 0), &[build_log(0, 0); 2]), None);
    }

    #[test]
    fn one_hard_skipped_or_unrated_log_prevents_progression() {
        let easy = build_log(2, 4);
        for other in [
            build_log(4, 4),
            build_log(2, 6),
            LogScore {
                completed: false,
                ..easy
            },
            LogScore { pain: None, ..easy },
            LogScore { rpe: None, ..easy },
        ] {
            assert_eq!(
                get_text((3, 10, 0), &[easy, other, easy]),
                None,
                "{other:?}"
            );
        }
    }

    #[test]
    fn one_skipped_log_with_high_pain_suggests_one_set_fewer() {
        let log = LogScore {
            completed: false,
            rpe: None,
            ..build_log(7, 0)
        };
        assert_eq!(
            get_text((3, 10, 0), &[log]).unwrap(),
            "Consider reducing sets to 2"
        );
    }

    #[test]
    fn high_pain_at_one_set_suggests_a_review() {
        let dose = PrescribedDose {
            sets: 1,
            reps: 10,
            hold_seconds: 0,
        };
        let expected = Suggestion {
            kind: RecommendationKind::Hold,
            dose,
            text: "Consider reviewing this exercise with the patient".to_owned(),
        };
        assert_eq!(suggest_dose(dose, &[build_log(9, 5)], true), Some(expected));
    }

    #[test]
    fn disabled_progression_still_allows_regression() {
        let dose = PrescribedDose {
            sets: 3,
            reps: 10,
            hold_seconds: 0,
        };
        assert_eq!(suggest_dose(dose, &[build_log(1, 1); 3], false), None);
        assert!(suggest_dose(dose, &[build_log(8, 1)], false).is_some());
    }
}
