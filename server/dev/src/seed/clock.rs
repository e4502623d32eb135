use std::sync::{Mutex, PoisonError};

use chrono::{DateTime, TimeDelta, Utc};
use limbwise_server::clock::Clock;

/// A clock that stands still between the steps of the seed.
pub struct ScriptedClock {
    /// The real time at which the history ends.
    pub present: DateTime<Utc>,
    time: Mutex<DateTime<Utc>>,
}

impl ScriptedClock {
    pub fn new(present: DateTime<Utc>) -> Self {
        Self {
            present,
            time: Mutex::new(present),
        }
    }

    pub fn set(&self, time: DateTime<Utc>) {
        *self.time.lock().unwrap_or_else(PoisonError::into_inner) = time;
    }

    pub fn advance_minutes(&self, minute_count: i64) {
        self.set(self.now() + TimeDelta::minutes(minute_count));
    }
}

impl Clock for ScriptedClock {
    fn now(&self) -> DateTime<Utc> {
        *self.time.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
