//! Drives background jobs through retries and crashes.

use std::sync::Arc;

use async_trait::async_trait;
use chrono::TimeDelta;
use limbwise_server::{
    jobs::{self, Job},
    push::PushSender,
};
use tokio::sync::Notify;
use uuid::Uuid;

use super::TestApp;

/// The longest delay between two attempts of a job.
const MAX_RETRY_DELAY: TimeDelta = TimeDelta::minutes(5);

#[derive(Default)]
struct StallingPushSender {
    send_started: Notify,
}

#[async_trait]
impl PushSender for StallingPushSender {
    async fn send(&self, _user_id: Uuid, _title: &str, _body: &str) -> anyhow::Result<()> {
        self.send_started.notify_one();
        std::future::pending().await
    }
}

impl TestApp {
    pub async fn enqueue(&self, job: Job) {
        jobs::enqueue(&self.state.db, self.clock.now(), job)
            .await
            .unwrap();
    }

    pub async fn run_jobs(&self) {
        jobs::run_due_jobs(&self.state).await.unwrap();
    }

    /// Runs the due jobs, then lets the clock pass `retry_count` retry delays.
    pub async fn run_jobs_with_retries(&self, retry_count: usize) {
        self.run_jobs().await;
        for _ in 0..retry_count {
            self.clock.advance(MAX_RETRY_DELAY);
            self.run_jobs().await;
        }
    }

    /// Has another instance claim the due jobs and stop in the middle of sending a push.
    pub async fn crash_during_push(&self) {
        let sender = Arc::new(StallingPushSender::default());
        let instance =
            Self::start_instance(self.database.clone(), self.clock.clone(), |dependencies| {
                dependencies.push_sender = sender.clone();
            })
            .await;
        tokio::select! {
            () = instance.run_jobs() => panic!("no push was due"),
            () = sender.send_started.notified() => {}
        }
    }
}
