//! Ends requests that wait on a database which keeps its connections open but does not answer.

use std::time::Duration;

use anyhow::Context;
use axum::{
    extract::{Request, State},
    middleware::Next,
    response::{IntoResponse, Response},
};
use sea_orm::DatabaseConnection;

use crate::{error::ApiError, state::AppState};

/// A request that takes less than this causes no probe.
const PROBE_INTERVAL: Duration = Duration::from_secs(1);

/// Probes the database while a request is slow. Unlike a fixed deadline, this lets a long upload
/// or a queued password hash finish.
pub async fn abort_on_database_hang(
    State(state): State<AppState>,
    request: Request,
    next: Next,
) -> Response {
    tokio::select! {
        biased;
        response = next.run(request) => response,
        cause = wait_for_probe_failure(&state.db) => {
            ApiError::unavailable("the database", cause).into_response()
        }
    }
}

async fn wait_for_probe_failure(db: &DatabaseConnection) -> anyhow::Error {
    loop {
        tokio::time::sleep(PROBE_INTERVAL).await;
        // Boxed, so that the future of every request stays small.
        if let Err(error) = Box::pin(probe_database(db)).await {
            return error;
        }
    }
}

async fn probe_database(db: &DatabaseConnection) -> anyhow::Result<()> {
    let timeout = db
        .get_postgres_connection_pool()
        .options()
        .get_acquire_timeout();
    let answer = tokio::time::timeout(timeout, db.ping()).await;
    Ok(answer.with_context(|| format!("no answer to a ping within {timeout:?}"))??)
}
