//! Which program version owns which calendar dates.

use chrono::{DateTime, Datelike, NaiveDate, TimeDelta, Utc};
use chrono_tz::Tz;

pub const ONE_DAY: TimeDelta = TimeDelta::days(1);

/// `time_zone` is a user's stored zone name, which was validated when it was saved.
pub fn get_local_date(now: DateTime<Utc>, time_zone: &str) -> NaiveDate {
    now.with_timezone(&time_zone.parse().unwrap_or(Tz::UTC))
        .date_naive()
}

/// `weekdays` counts from Sunday as 0.
pub fn includes_weekday(weekdays: &[i16], date: NaiveDate) -> bool {
    let weekday = i64::from(date.weekday().num_days_from_sunday());
    weekdays.iter().any(|day| i64::from(*day) == weekday)
}

/// Returns the last date that earlier schedules keep when a program ends or is replaced `today`.
///
/// They give up today, which the patient could no longer complete, unless that would remove a day
/// with exercise done from the streak.
pub fn get_last_retained_date(
    today: NaiveDate,
    has_exercised_today: bool,
    does_successor_schedule_today: bool,
) -> NaiveDate {
    if has_exercised_today && !does_successor_schedule_today {
        today
    } else {
        today - ONE_DAY
    }
}

/// Returns the first date from `start_date` on that no earlier schedule covers.
pub fn get_effective_from(
    start_date: NaiveDate,
    last_covered_date: Option<NaiveDate>,
) -> NaiveDate {
    last_covered_date.map_or(start_date, |date| start_date.max(date + ONE_DAY))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn march(day: u32) -> NaiveDate {
        NaiveDate::from_ymd_opt(2027, 3, day).unwrap()
    }

    #[test]
    fn local_date_follows_the_time_zone() {
        let now = "2027-03-01T20:00:00Z".parse().unwrap();
        assert_eq!(get_local_date(now, "Australia/Sydney"), march(2));
        assert_eq!(get_local_date(now, "America/New_York"), march(1));
    }

    #[test]
    fn weekday_zero_is_sunday() {
        assert!(includes_weekday(&[0], march(7)));
        assert!(!includes_weekday(&[0], march(8)));
    }

    #[test]
    fn today_is_retained_only_when_it_is_done_and_otherwise_unscheduled() {
        assert_eq!(get_last_retained_date(march(10), true, false), march(10));
        assert_eq!(get_last_retained_date(march(10), true, true), march(9));
        assert_eq!(get_last_retained_date(march(10), false, false), march(9));
    }

    #[test]
    fn effective_from_skips_covered_dates() {
        assert_eq!(get_effective_from(march(1), None), march(1));
        assert_eq!(get_effective_from(march(1), Some(march(9))), march(10));
        assert_eq!(get_effective_from(march(20), Some(march(9))), march(20));
    }
}
