//! A clock that tests set, and senders that record what they are given.

use std::sync::Mutex;

use anyhow::anyhow;
use async_trait::async_trait;
use chrono::{DateTime, TimeDelta, Utc};
use limbwise_server::{
    clock::Clock,
    mail::{Mail, MailError, Mailer},
    push::PushSender,
};
use uuid::Uuid;

/// Stands still until a test moves it.
pub struct TestClock(Mutex<DateTime<Utc>>);

impl TestClock {
    pub fn new(now: DateTime<Utc>) -> Self {
        Self(Mutex::new(now))
    }

    pub fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }

    pub fn set(&self, now: DateTime<Utc>) {
        *self.0.lock().unwrap() = now;
    }

    pub fn advance(&self, delta: TimeDelta) {
        *self.0.lock().unwrap() += delta;
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        TestClock::now(self)
    }
}

#[derive(Clone, Debug)]
pub struct Push {
    pub user_id: Uuid,
    pub title: String,
    pub body: String,
}

pub struct Recorder<T> {
    delivered: Mutex<Vec<T>>,
    pending_failure_count: Mutex<usize>,
}

impl<T> Default for Recorder<T> {
    fn default() -> Self {
        Self {
            delivered: Mutex::default(),
            pending_failure_count: Mutex::default(),
        }
    }
}

impl<T: Clone> Recorder<T> {
    /// Returns the sends that succeeded.
    pub fn list(&self) -> Vec<T> {
        self.delivered.lock().unwrap().clone()
    }

    pub fn fail_next(&self, failure_count: usize) {
        *self.pending_failure_count.lock().unwrap() = failure_count;
    }

    fn record(&self, item: T) -> anyhow::Result<()> {
        let mut pending_failure_count = self.pending_failure_count.lock().unwrap();
        if *pending_failure_count > 0 {
            *pending_failure_count -= 1;
            return Err(anyhow!("injected failure"));
        }
        self.delivered.lock().unwrap().push(item);
        Ok(())
    }
}

impl Recorder<Push> {
    pub fn list_recipients(&self) -> Vec<Uuid> {
        self.list().iter().map(|push| push.user_id).collect()
    }
}

#[async_trait]
impl PushSender for Recorder<Push> {
    async fn send(&self, user_id: Uuid, title: &str, body: &str) -> anyhow::Result<()> {
        self.record(Push {
            user_id,
            title: title.to_owned(),
            body: body.to_owned(),
        })
    }
}

#[async_trait]
impl Mailer for Recorder<Mail> {
    async fn send(&self, mail: Mail) -> Result<(), MailError> {
        self.record(mail)
            .map_err(|error| MailError::Transient(error.to_string()))
    }
}
