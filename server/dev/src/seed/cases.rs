//! The course of each demo patient, in the order of the accounts file.

use limbwise_server::entities::prescriptions::BodySide;
use limbwise_server::entities::users::Role::{self, Clinician, Patient};

/// How a history ends.
#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Ending {
    /// Today's session is still to do.
    Ongoing,
    DoneToday,
    HighPainInSession,
    HighPainInJournal,
    StoppedExercising,
    NoProgram,
    StartsLater,
}

pub struct Case {
    pub program_name: &'static str,
    pub exercise_slugs: &'static [&'static str],
    pub body_side: BodySide,
    /// Training days, counted in days after today's weekday, so that today looks the same all week.
    pub weekday_offsets: &'static [i16],
    pub sessions_per_day: i16,
    pub precautions: Option<&'static str>,
    /// Days since the program started.
    pub day_count: i64,
    pub adherence: f64,
    /// Pain at the start and at the end of the history. Effort runs two points above it.
    pub pain_trend: (i16, i16),
    /// Days since the clinician raised the first exercise's repetitions.
    pub revision_age_days: Option<i64>,
    pub ending: Ending,
    pub messages: &'static [(Role, &'static str)],
}

const KNEE: &[&str] = &[
    "heel-slide",
    "glute-bridge",
    "straight-leg-raise",
    "wall-calf-stretch",
    "mini-squat",
];
const SHOULDER: &[&str] = &["wall-slide", "band-external-rotation", "neck-side-bend"];
const BACK: &[&str] = &["bird-dog", "dead-bug", "glute-bridge"];
const HIP: &[&str] = &[
    "glute-bridge",
    "side-lying-leg-lift",
    "mini-squat",
    "bird-dog",
];

const DEFAULT: Case = Case {
    program_name: "Knee, weeks 3–6",
    exercise_slugs: KNEE,
    body_side: BodySide::Right,
    weekday_offsets: &[0, 3, 5],
    sessions_per_day: 1,
    precautions: None,
    day_count: 42,
    adherence: 0.95,
    pain_trend: (6, 2),
    revision_age_days: None,
    ending: Ending::Ongoing,
    messages: &[],
};

pub static CASES: [Case; 10] = [
    Case {
        revision_age_days: Some(1),
        pain_trend: (6, 1),
        messages: &[
            (
                Clinician,
                "Here is your program on paper too. Take the squats slowly.",
            ),
            (Patient, "Thank you. The stairs are already easier."),
            (
                Clinician,
                "Lovely to hear. I have added two heel slides to each set.",
            ),
        ],
        ..DEFAULT
    },
    Case {
        program_name: "Hip strength",
        exercise_slugs: HIP,
        body_side: BodySide::Left,
        adherence: 0.7,
        pain_trend: (4, 5),
        ending: Ending::HighPainInSession,
        messages: &[(
            Patient,
            "The squats have been harder this week. Can we talk on Thursday?",
        )],
        ..DEFAULT
    },
    Case {
        program_name: "Back: daily routine",
        exercise_slugs: BACK,
        body_side: BodySide::Each,
        weekday_offsets: &[0, 1, 2, 3, 4, 5, 6],
        day_count: 30,
        pain_trend: (5, 4),
        ending: Ending::HighPainInJournal,
        ..DEFAULT
    },
    Case {
        program_name: "Shoulder mobility",
        exercise_slugs: SHOULDER,
        adherence: 0.75,
        pain_trend: (5, 4),
        ending: Ending::StoppedExercising,
        messages: &[(
            Clinician,
            "I have not seen a session for a few days. How are you getting on?",
        )],
        ..DEFAULT
    },
    Case {
        program_name: "Shoulder strength",
        exercise_slugs: SHOULDER,
        body_side: BodySide::Left,
        weekday_offsets: &[0, 1, 3, 4, 6],
        adherence: 0.8,
        pain_trend: (5, 4),
        revision_age_days: Some(14),
        ending: Ending::DoneToday,
        ..DEFAULT
    },
    Case {
        program_name: "Core control",
        exercise_slugs: BACK,
        body_side: BodySide::Each,
        weekday_offsets: &[2, 4, 6],
        adherence: 1.0,
        pain_trend: (4, 1),
        revision_age_days: Some(17),
        ..DEFAULT
    },
    Case {
        program_name: "Return to running",
        exercise_slugs: HIP,
        adherence: 0.65,
        pain_trend: (5, 4),
        messages: &[
            (
                Patient,
                "I am away for work next week. Is a hotel towel all right as a mat?",
            ),
            (Clinician, "Yes, as long as it does not slide on the floor."),
        ],
        ..DEFAULT
    },
    Case {
        program_name: "Knee: first two weeks",
        exercise_slugs: &["heel-slide", "straight-leg-raise", "seated-knee-extension"],
        body_side: BodySide::Left,
        weekday_offsets: &[0, 1, 2, 3, 4, 5, 6],
        sessions_per_day: 2,
        precautions: Some("Keep your crutches within reach. Do not kneel until we meet again."),
        day_count: 11,
        pain_trend: (6, 4),
        ending: Ending::DoneToday,
        ..DEFAULT
    },
    Case {
        day_count: 1,
        ending: Ending::NoProgram,
        ..DEFAULT
    },
    Case {
        program_name: "Shoulder: early mobility",
        exercise_slugs: SHOULDER,
        day_count: 2,
        ending: Ending::StartsLater,
        ..DEFAULT
    },
];

pub const SESSION_NOTES: &[&str] = &[
    "Stiff for the first few, then it eased.",
    "Easier than last time.",
    "Needed a longer rest before the last set.",
    "A little clicking, but it did not hurt.",
];

pub const JOURNAL_NOTES: &[&str] = &[
    "Walked to the shop and back.",
    "Woke twice in the night.",
    "A long day on my feet.",
    "Managed an hour in the garden.",
];
