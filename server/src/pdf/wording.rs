//! The sentences of the handout.

use chrono::{NaiveDate, Weekday};

use super::{Handout, HandoutExercise};
use crate::entities::prescriptions::BodySide;

pub const DISCLAIMER: &str = "This handout records the program that your clinician prescribed. \
    Limbwise is not a medical device and gives no medical advice, diagnosis or treatment. If an \
    exercise worries you, stop and contact your clinician. In an emergency, call your local \
    emergency number.";

pub const WEEK: [(Weekday, &str); 7] = [
    (Weekday::Mon, "Monday"),
    (Weekday::Tue, "Tuesday"),
    (Weekday::Wed, "Wednesday"),
    (Weekday::Thu, "Thursday"),
    (Weekday::Fri, "Friday"),
    (Weekday::Sat, "Saturday"),
    (Weekday::Sun, "Sunday"),
];

pub fn format_date(date: NaiveDate) -> String {
    date.format("%-d %B %Y").to_string()
}

pub fn format_schedule(handout: &Handout) -> String {
    let names: Vec<&str> = WEEK
        .iter()
        .filter(|(weekday, _)| handout.weekdays.contains(weekday))
        .map(|(_, name)| *name)
        .collect();
    let days = match &names[..] {
        all if all.len() == WEEK.len() => "Every day".to_owned(),
        [others @ .., last] if !others.is_empty() => format!("{} and {last}", others.join(", ")),
        single => single.concat(),
    };
    match handout.sessions_per_day {
        1 => format!("{days}, once a day"),
        2 => format!("{days}, twice a day"),
        count => format!("{days}, {count} times a day"),
    }
}

pub fn format_dose(exercise: &HandoutExercise) -> String {
    let (sets, reps) = (exercise.sets, exercise.reps);
    match exercise.hold_seconds {
        0 => format!("{sets} × {reps}"),
        seconds => format!("{sets} × {reps}, hold {seconds} s"),
    }
}

/// Joins the side, resistance, rest and mention of a video. The result can be empty.
pub fn format_details(exercise: &HandoutExercise) -> String {
    let side = exercise.side.map(|side| match side {
        BodySide::Left => "Left side".to_owned(),
        BodySide::Right => "Right side".to_owned(),
        BodySide::Each => "Each side".to_owned(),
    });
    let resistance = exercise.resistance.as_ref();
    let rest_seconds = exercise.rest_seconds.filter(|seconds| *seconds > 0);
    let details = [
        side,
        resistance.map(|text| format!("Resistance: {text}")),
        rest_seconds.map(|seconds| format!("Rest {seconds} s between sets")),
        exercise.has_video.then(|| "Video in the app".to_owned()),
    ];
    details
        .into_iter()
        .flatten()
        .collect::<Vec<_>>()
        .join(" · ")
}
