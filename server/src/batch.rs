//! Combines the statements of concurrent requests, which then share a round trip and a commit.

use std::{sync::Arc, time::Duration};

use sea_orm::DbErr;
use tokio::sync::{Semaphore, mpsc, oneshot};

const MAX_BATCH_SIZE: usize = 64;
/// While this many batches run, new inputs collect into the next one.
const MAX_RUNNING_BATCHES: usize = 4;
/// A batch that waits on a lock or a dead connection stops counting as running after this time.
const SLOW_BATCH_TIMEOUT: Duration = Duration::from_millis(20);

type Submission<I, O> = (I, oneshot::Sender<Result<O, DbErr>>);

/// Never waits for a batch to fill: on an idle instance each input runs at once, alone.
pub struct Batcher<I, O> {
    sender: mpsc::UnboundedSender<Submission<I, O>>,
}

impl<I: Send + 'static, O: Send + 'static> Batcher<I, O> {
    /// `run_batch` returns an output for each input, in the same order.
    pub fn start<F>(run_batch: impl Fn(Vec<I>) -> F + Send + 'static) -> Self
    where
        F: Future<Output = Result<Vec<O>, DbErr>> + Send + 'static,
    {
        let (sender, receiver) = mpsc::unbounded_channel();
        tokio::spawn(dispatch_batches(receiver, run_batch));
        Self { sender }
    }

    /// Runs `input` in a batch that starts after this call. A batch's error goes to all its inputs.
    pub async fn submit(&self, input: I) -> Result<O, DbErr> {
        let build_error = || DbErr::Custom("the batch ended without an output".to_owned());
        let (reply, output) = oneshot::channel();
        self.sender
            .send((input, reply))
            .map_err(|_| build_error())?;
        output.await.map_err(|_| build_error())?
    }
}

async fn dispatch_batches<I, O: Send + 'static, F>(
    mut receiver: mpsc::UnboundedReceiver<Submission<I, O>>,
    run_batch: impl Fn(Vec<I>) -> F,
) where
    F: Future<Output = Result<Vec<O>, DbErr>> + Send + 'static,
{
    let permits = Arc::new(Semaphore::new(MAX_RUNNING_BATCHES));
    while let Ok(permit) = permits.clone().acquire_owned().await {
        let mut submissions = Vec::new();
        if receiver.recv_many(&mut submissions, MAX_BATCH_SIZE).await == 0 {
            return;
        }
        let (inputs, replies) = submissions.into_iter().unzip();
        let mut batch = Box::pin(run_batch(inputs));
        tokio::spawn(async move {
            let timely_result = tokio::time::timeout(SLOW_BATCH_TIMEOUT, &mut batch).await;
            drop(permit);
            let result = match timely_result {
                Ok(result) => result,
                Err(_elapsed) => batch.await,
            };
            send_replies(replies, result);
        });
    }
}

fn send_replies<O>(replies: Vec<oneshot::Sender<Result<O, DbErr>>>, result: Result<Vec<O>, DbErr>) {
    let results: Vec<Result<O, DbErr>> = match result {
        Ok(outputs) => outputs.into_iter().map(Ok).collect(),
        Err(error) => replies.iter().map(|_| Err(error.clone())).collect(),
    };
    for (reply, result) in replies.into_iter().zip(results) {
        if reply.send(result).is_err() {
            tracing::debug!("a request was cancelled before its batch ended");
        }
    }
}

#[cfg(test)]
mod tests {
    use futures_util::future::join_all;

    use super::*;

    /// Answers each input with the size of its batch.
    fn start_size_reporter() -> Batcher<(), usize> {
        Batcher::start(async |inputs: Vec<()>| Ok(vec![inputs.len(); inputs.len()]))
    }

    #[tokio::test]
    async fn each_input_gets_its_own_output() {
        let batcher =
            Batcher::start(async |inputs: Vec<u32>| Ok(inputs.iter().map(|n| n * 2).collect()));

        let outputs = join_all((1..=3).map(|input| batcher.submit(input))).await;

        assert_eq!(outputs, [Ok(2), Ok(4), Ok(6)]);
    }

    #[tokio::test]
    async fn concurrent_inputs_share_a_batch_up_to_its_maximum_size() {
        let batcher = start_size_reporter();

        let sizes = join_all((0..=MAX_BATCH_SIZE).map(|_| batcher.submit(()))).await;

        assert_eq!(sizes[0], Ok(MAX_BATCH_SIZE));
        assert_eq!(sizes[MAX_BATCH_SIZE], Ok(1));
    }

    #[tokio::test]
    async fn an_error_reaches_every_input_of_the_batch() {
        let batcher: Batcher<(), ()> = Batcher::start(async |_| Err(DbErr::RecordNotInserted));

        let results = join_all([batcher.submit(()), batcher.submit(())]).await;

        assert_eq!(results, vec![Err(DbErr::RecordNotInserted); 2]);
    }

    #[tokio::test]
    async fn batches_that_hang_do_not_block_later_ones() {
        let batcher = Batcher::start(async |should_hang: Vec<bool>| {
            if should_hang[0] {
                std::future::pending::<()>().await;
            }
            Ok(should_hang)
        });
        let hanging_input_count = MAX_BATCH_SIZE * MAX_RUNNING_BATCHES;
        let mut submissions: Vec<_> = (0..hanging_input_count)
            .map(|_| Box::pin(batcher.submit(true)))
            .collect();
        submissions.push(Box::pin(batcher.submit(false)));

        let (result, ..) = futures_util::future::select_all(submissions).await;

        assert_eq!(result, Ok(false));
    }
}
