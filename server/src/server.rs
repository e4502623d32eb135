//! The lifecycle of one instance: start, serve, shut down gracefully.

use std::{net::SocketAddr, time::Duration};

use anyhow::Context;
use axum::{Router, serve::ListenerExt};
use tokio::net::TcpListener;
use tokio_util::sync::CancellationToken;

use crate::{config::Config, jobs::Scheduler, realtime, state::AppState};

/// How long requests and jobs in progress get to finish after a shutdown signal.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

/// Serves `router` and runs the background work until SIGINT or SIGTERM.
pub async fn run_server(config: &Config, state: AppState, router: Router) -> anyhow::Result<()> {
    let address = SocketAddr::new(config.host, config.port);
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on {address} (HOST, PORT)"))?;
    let event_listener = realtime::start_listener(state.clone()).await?;
    let scheduler = Scheduler::start(state.clone()).await?;
    tracing::info!("listening on http://{}", listener.local_addr()?);

    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    let shutdown = CancellationToken::new();
    let service = router.into_make_service_with_connect_info::<SocketAddr>();
    let http_server = tokio::spawn(
        axum::serve(listener, service)
            .with_graceful_shutdown(shutdown.clone().cancelled_owned())
            .into_future(),
    );

    wait_for_shutdown_signal().await?;
    tracing::info!("shutting down");
    shutdown.cancel();
    event_listener.abort();
    state.hub.disconnect_all();
    let finish_work = async {
        scheduler.stop().await?;
        http_server.await??;
        anyhow::Ok(state.db.close_by_ref().await?)
    };
    tokio::time::timeout(SHUTDOWN_TIMEOUT, finish_work)
        .await
        .with_context(|| format!("work was still in progress after {SHUTDOWN_TIMEOUT:?}"))?
}

#[cfg(unix)]
async fn wait_for_shutdown_signal() -> std::io::Result<()> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut terminate = signal(SignalKind::terminate())?;
    tokio::select! {
        result = tokio::signal::ctrl_c() => result,
        _ = terminate.recv() => Ok(()),
    }
}

#[cfg(not(unix))]
async fn wait_for_shutdown_signal() -> std::io::Result<()> {
    tokio::signal::ctrl_c().await
}
