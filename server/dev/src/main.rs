//! The Limbwise server with stand-ins for mail, push and the clock, and with demo data.

mod database;
mod demo_accounts;
mod routes;
mod seed;
mod stand_ins;

use std::{path::PathBuf, sync::Arc};

use clap::Parser;
use limbwise_server::{
    config::Config,
    database::connect_and_migrate,
    entities::users,
    file_store::open_file_store,
    logging::init_logging,
    routes::build_router,
    server::run_server,
    state::{AppState, Dependencies},
};
use sea_orm::EntityTrait;
use tower_http::cors::{AllowHeaders, CorsLayer};

use crate::{demo_accounts::DemoAccounts, stand_ins::StandIns};

#[derive(Parser)]
struct DevConfig {
    #[command(flatten)]
    server: Config,

    /// JSON file with the demo logins. Without it, no demo data is created
    #[arg(long, env)]
    demo_accounts_path: Option<PathBuf>,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let config = DevConfig::parse();
    init_logging();
    database::create_database_if_missing(&config.server.database_url).await?;

    let stand_ins = StandIns::default();
    let state = AppState::new(Dependencies {
        db: connect_and_migrate(&config.server).await?,
        clock: Arc::clone(&stand_ins.clock) as _,
        mailer: Arc::clone(&stand_ins.mailer) as _,
        push_sender: Arc::clone(&stand_ins.push_sender) as _,
        file_store: open_file_store(config.server.file_store_url.as_ref())?,
        trusted_proxies: config.server.trusted_proxies.clone(),
    });

    if let Some(path) = &config.demo_accounts_path
        && users::Entity::find().one(&state.db).await?.is_none()
    {
        tracing::info!("seeding demo data");
        seed::seed_demo_data(&state, &DemoAccounts::read(path)?).await?;
    }

    // The browser preview has another origin. A wildcard would not cover Authorization.
    let cors = CorsLayer::permissive().allow_headers(AllowHeaders::mirror_request());
    let router = build_router(state.clone())
        .merge(routes::build_dev_router(state.clone(), stand_ins))
        .layer(cors);
    run_server(&config.server, state, router).await
}
