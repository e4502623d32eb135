//! Forwards PostgreSQL notifications to the hub.

use std::time::Duration;

use anyhow::Context;
use sea_orm::sqlx::{
    Executor,
    postgres::{PgListener, PgPoolOptions},
};
use tokio::{task::JoinHandle, time::timeout};

use super::{CHANNEL_NAME, Notification};
use crate::state::AppState;

const RECONNECT_DELAY: Duration = Duration::from_millis(500);
/// A silent connection is probed after this long, since a failover can drop it without a reset.
const PROBE_INTERVAL: Duration = Duration::from_secs(15);
const NETWORK_TIMEOUT: Duration = Duration::from_secs(5);

/// Returns once this instance is listening. The task then runs until it is aborted.
pub async fn start_listener(state: AppState) -> anyhow::Result<JoinHandle<()>> {
    let mut listener = connect_listener(&state).await?;
    Ok(tokio::spawn(async move {
        loop {
            let Err(error) = forward_notifications(&state, listener).await;
            tracing::warn!("lost the event listener: {error:#}");
            listener = reconnect_listener(&state).await;
            // Events sent meanwhile are lost, revocations included. Reconnecting makes every app
            // authenticate and refetch.
            state.hub.disconnect_all();
        }
    }))
}

/// Uses a connection of its own, so that a busy pool never delays events.
async fn connect_listener(state: &AppState) -> anyhow::Result<PgListener> {
    let options = state.db.get_postgres_connection_pool().connect_options();
    let pool = PgPoolOptions::new()
        .max_connections(1)
        .acquire_timeout(NETWORK_TIMEOUT)
        .connect_lazy_with(options.as_ref().clone());
    let mut listener = PgListener::connect_with(&pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL_NAME).await?;
    Ok(listener)
}

async fn reconnect_listener(state: &AppState) -> PgListener {
    loop {
        match connect_listener(state).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!("cannot restore the event listener: {error:#}"),
        }
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}

async fn forward_notifications(
    state: &AppState,
    mut listener: PgListener,
) -> anyhow::Result<std::convert::Infallible> {
    loop {
        let Ok(received) = timeout(PROBE_INTERVAL, listener.try_recv()).await else {
            timeout(NETWORK_TIMEOUT, listener.execute("SELECT 1")).await??;
            continue;
        };
        let notification = received?.context("the connection closed")?;
        match serde_json::from_str(notification.payload()) {
            Ok(Notification { user_id, event }) => state.hub.deliver(user_id, event),
            Err(error) => tracing::warn!(%error, "ignored an unreadable notification"),
        }
    }
}
