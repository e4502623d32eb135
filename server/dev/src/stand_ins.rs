//! A settable clock, and senders that log and record instead of sending.

use std::sync::{
    Arc,
    atomic::{AtomicI64, Ordering},
};

use async_trait::async_trait;
use chrono::{DateTime, TimeDelta, Utc};
use limbwise_server::{
    clock::{Clock, SystemClock},
    mail::{Mail, MailError, Mailer},
    push::PushSender,
};
use serde::Serialize;
use tokio::sync::Mutex;
use uuid::Uuid;

#[derive(Clone, Default)]
pub struct StandIns {
    pub clock: Arc<SettableClock>,
    pub mailer: Arc<FakeMailer>,
    pub push_sender: Arc<FakePushSender>,
}

/// Runs at the speed of the system clock, from any starting point.
#[derive(Default)]
pub struct SettableClock {
    offset_milliseconds: AtomicI64,
}

impl SettableClock {
    /// `None` returns to the system time.
    pub fn set(&self, now: Option<DateTime<Utc>>) {
        let offset = now.map_or(0, |now| {
            now.timestamp_millis() - SystemClock.now().timestamp_millis()
        });
        self.offset_milliseconds.store(offset, Ordering::Relaxed);
    }
}

impl Clock for SettableClock {
    fn now(&self) -> DateTime<Utc> {
        SystemClock.now()
            + TimeDelta::milliseconds(self.offset_milliseconds.load(Ordering::Relaxed))
    }
}

#[derive(Default)]
pub struct FakeMailer {
    pub mails: Mutex<Vec<Mail>>,
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send(&self, mail: Mail) -> Result<(), MailError> {
        tracing::info!("mail to {}: {}\n{}", mail.to, mail.subject, mail.body);
        self.mails.lock().await.push(mail);
        Ok(())
    }
}

#[derive(Clone, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Push {
    user_id: Uuid,
    title: String,
    body: String,
}

#[derive(Default)]
pub struct FakePushSender {
    pub pushes: Mutex<Vec<Push>>,
}

#[async_trait]
impl PushSender for FakePushSender {
    async fn send(&self, user_id: Uuid, title: &str, body: &str) -> anyhow::Result<()> {
        tracing::info!("push to {user_id}: {title}");
        let push = Push {
            user_id,
            title: title.to_owned(),
            body: body.to_owned(),
        };
        self.pushes.lock().await.push(push);
        Ok(())
    }
}
