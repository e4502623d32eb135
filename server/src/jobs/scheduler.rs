//! Ticks the background work. Every instance runs the same ticks, in UTC.

use std::{sync::Arc, time::Duration};

use tokio::{sync::Semaphore, time::timeout};
use tokio_cron_scheduler::{Job as CronJob, JobScheduler, JobSchedulerError};
use tokio_util::{sync::CancellationToken, task::TaskTracker};

use super::{delete_expired_rows, enqueue_due_reminders, worker::run_batch};
use crate::state::AppState;

/// Overlapping runs keep one slow mail from delaying the jobs that become due after it.
const MAX_CONCURRENT_WORKERS: usize = 4;
/// A run that waits on a dead database connection must not block the later runs of its task.
const STEP_TIMEOUT: Duration = Duration::from_secs(60);

#[derive(Clone, Copy, Debug)]
enum Task {
    RunJobs,
    EnqueueReminders,
    DeleteExpiredRows,
}

/// Each task with its cron expression (seconds first) and the number of runs that may overlap.
const SCHEDULE: [(Task, &str, usize); 3] = [
    (Task::RunJobs, "* * * * * *", MAX_CONCURRENT_WORKERS),
    (Task::EnqueueReminders, "1 * * * * *", 1),
    (Task::DeleteExpiredRows, "30 17 * * * *", 1),
];

pub struct Scheduler {
    cron: JobScheduler,
    running_tasks: TaskTracker,
    shutdown: CancellationToken,
}

impl Scheduler {
    pub async fn start(state: AppState) -> Result<Self, JobSchedulerError> {
        let scheduler = Self {
            cron: JobScheduler::new().await?,
            running_tasks: TaskTracker::new(),
            shutdown: CancellationToken::new(),
        };
        for (task, expression, max_concurrent_runs) in SCHEDULE {
            let permits = Arc::new(Semaphore::new(max_concurrent_runs));
            let (state, shutdown) = (state.clone(), scheduler.shutdown.clone());
            let running_tasks = scheduler.running_tasks.clone();
            let cron_job = CronJob::new_async(expression, move |_, _| {
                let (state, shutdown) = (state.clone(), shutdown.clone());
                let permit = Arc::clone(&permits).try_acquire_owned();
                Box::pin(running_tasks.track_future(async move {
                    let Ok(_permit) = permit else { return };
                    if let Err(error) = run_task(task, &state, &shutdown).await {
                        tracing::error!(?task, %error, "background task failed");
                    }
                }))
            })?;
            scheduler.cron.add(cron_job).await?;
        }
        scheduler.cron.start().await?;
        Ok(scheduler)
    }

    /// Stops ticking and waits for the jobs that are already claimed.
    pub async fn stop(mut self) -> Result<(), JobSchedulerError> {
        self.shutdown.cancel();
        self.cron.shutdown().await?;
        self.running_tasks.close();
        self.running_tasks.wait().await;
        Ok(())
    }
}

async fn run_task(
    task: Task,
    state: &AppState,
    shutdown: &CancellationToken,
) -> anyhow::Result<()> {
    match task {
        Task::RunJobs => {
            while !shutdown.is_cancelled() && timeout(STEP_TIMEOUT, run_batch(state)).await?? {}
        }
        Task::EnqueueReminders => timeout(STEP_TIMEOUT, enqueue_due_reminders(state)).await??,
        Task::DeleteExpiredRows => timeout(STEP_TIMEOUT, delete_expired_rows(state)).await??,
    }
    Ok(())
}
