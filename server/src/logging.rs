//! Log output. Log lines never carry names, scores, notes or tokens.

use std::io::{IsTerminal, stdout};

use tracing_subscriber::EnvFilter;

const DEFAULT_FILTER: &str = "warn,limbwise_server=info,limbwise_dev=info,sea_orm_migration=info";

/// Logs to standard output, filtered by `RUST_LOG`.
pub fn init_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_FILTER.into());
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_ansi(stdout().is_terminal())
        .init();
}
