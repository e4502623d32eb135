//! The connection pool and schema migration.

use std::time::Duration;

use anyhow::Context;
use limbwise_migration::{Migrator, MigratorTrait};
use sea_orm::{
    ConnectOptions, ConnectionTrait, Database, DatabaseConnection, DbErr, TransactionTrait,
    sqlx::postgres::PgConnectOptions,
};

use crate::{
    clock::{Clock, SystemClock},
    config::Config,
    services::catalog::load_catalog,
};

/// How long a request waits for a connection before it is answered with 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(2);
/// A connection that was used more recently than this is trusted without a round trip.
const PING_AFTER_IDLE: Duration = Duration::from_secs(1);
const MIGRATION_LOCK_KEY: i64 = i64::from_be_bytes(*b"limbwise");

pub fn build_connect_options(database_url: &str, pool_size: u32) -> ConnectOptions {
    let mut options = ConnectOptions::new(database_url);
    options
        .max_connections(pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire_if_idle_for(PING_AFTER_IDLE)
        .sqlx_logging(false)
        .record_stmt_in_spans(false);
    options
}

/// Names the server and database of `options`, without credentials.
pub fn describe_address(options: &PgConnectOptions) -> String {
    let database = options.get_database().unwrap_or_default();
    format!("{}:{}/{database}", options.get_host(), options.get_port())
}

pub async fn connect_and_migrate(config: &Config) -> anyhow::Result<DatabaseConnection> {
    let address = config
        .database_url
        .parse()
        .map(|options| describe_address(&options))
        .context("DATABASE_URL must be a postgres:// URL")?;
    let options = build_connect_options(&config.database_url, config.database_pool_size);
    let db = Database::connect(options)
        .await
        .with_context(|| format!("cannot connect to PostgreSQL at {address} (DATABASE_URL)"))?;
    prepare_database(&db).await?;
    Ok(db)
}

/// Brings the database to the state that this release expects.
pub async fn prepare_database(db: &DatabaseConnection) -> anyhow::Result<()> {
    run_migrations(db).await.context("migration failed")?;
    load_catalog(db, SystemClock.now())
        .await
        .context("cannot load the exercise catalog")
}

/// Applies pending migrations. An advisory lock makes instances that start together take turns.
async fn run_migrations(db: &DatabaseConnection) -> Result<(), DbErr> {
    let txn = db.begin().await?;
    txn.execute_unprepared(&format!(
        "SELECT pg_advisory_xact_lock({MIGRATION_LOCK_KEY})"
    ))
    .await?;
    Migrator::up(&txn, None).await?;
    txn.commit().await
}
