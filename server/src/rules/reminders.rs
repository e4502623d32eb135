//! When a patient's reminder is due.

use chrono::{DateTime, NaiveDate, NaiveDateTime, NaiveTime, Offset, TimeDelta, TimeZone, Utc};
use chrono_tz::Tz;

/// A reminder that was missed, for example during a restart, is still sent this much later.
const MAX_LATENESS: TimeDelta = TimeDelta::minutes(15);

/// Returns the local date whose reminder is due at `now`, if there is one.
pub fn find_due_reminder_date(
    now: DateTime<Utc>,
    reminder_time: NaiveTime,
    zone: Tz,
) -> Option<NaiveDate> {
    let date = now.with_timezone(&zone).date_naive();
    let due_at = resolve_local_time(date.and_time(reminder_time), zone);
    (due_at..due_at + MAX_LATENESS)
        .contains(&now)
        .then_some(date)
}

/// A repeated local time means its first occurrence. A skipped one moves forward with the clock
/// change, so 02:30 becomes 03:30.
fn resolve_local_time(local_time: NaiveDateTime, zone: Tz) -> DateTime<Utc> {
    match zone.from_local_datetime(&local_time).earliest() {
        Some(instant) => instant.to_utc(),
        None => {
            let earlier_offset = zone.offset_from_utc_datetime(&(local_time - TimeDelta::days(1)));
            (local_time - earlier_offset.fix()).and_utc()
        }
    }
}

#[cfg(test)]
mod tests {
    use chrono_tz::Europe::Berlin;

    use super::*;

    /// Lists the UTC times on `date` at which the reminder goes from not due to due.
    fn list_firing_times(date: &str, reminder_time: &str) -> Vec<String> {
        let midnight: DateTime<Utc> = format!("{date}T00:00:00Z").parse().unwrap();
        let reminder_time = reminder_time.parse().unwrap();
        let is_due = |now| find_due_reminder_date(now, reminder_time, Berlin).is_some();
        (0..24 * 60)
            .map(|minute| midnight + TimeDelta::minutes(minute))
            .filter(|&now| is_due(now) && !is_due(now - TimeDelta::minutes(1)))
            .map(|now| now.format("%H:%M").to_string())
            .collect()
    }

    #[test]
    fn keeps_its_local_time_across_a_clock_change() {
        assert_eq!(list_firing_times("2027-03-27", "08:00"), ["07:00"]);
        assert_eq!(list_firing_times("2027-03-28", "08:00"), ["06:00"]);
    }

    #[test]
    fn fires_once_when_its_local_time_is_skipped() {
        assert_eq!(list_firing_times("2027-03-28", "02:30"), ["01:30"]);
    }

    #[test]
    fn fires_once_when_its_local_time_is_repeated() {
        assert_eq!(list_firing_times("2027-10-31", "02:30"), ["00:30"]);
    }

    #[test]
    fn belongs_to_the_local_date() {
        let now = "2027-03-01T21:00:00Z".parse().unwrap();

        let date = find_due_reminder_date(now, "08:00".parse().unwrap(), Tz::Australia__Sydney);

        assert_eq!(date, NaiveDate::from_ymd_opt(2027, 3, 2));
    }
}
