//! Validation rules for dates, times and weekdays in requests.

use std::collections::BTreeSet;
use std::fmt::Display;
use std::ops::RangeInclusive;

use chrono::Datelike;

/// Wide enough that a phone with a wrong clock can still upload its records.
const YEARS: RangeInclusive<i32> = 1970..=2200;

pub fn validate_date<T: Datelike + Display>(date: &T, _context: &()) -> garde::Result {
    if YEARS.contains(&date.year()) {
        return Ok(());
    }
    Err(garde::Error::new(format!(
        "must be in the years {YEARS:?}, got {date}"
    )))
}

pub fn validate_weekdays(weekdays: &[i16], _context: &()) -> garde::Result {
    let valid_weekdays: BTreeSet<&i16> = weekdays
        .iter()
        .filter(|weekday| (0..=6).contains(*weekday))
        .collect();
    if !weekdays.is_empty() && valid_weekdays.len() == weekdays.len() {
        return Ok(());
    }
    Err(garde::Error::new(
        "must hold one or more distinct values in 0..=6",
    ))
}
