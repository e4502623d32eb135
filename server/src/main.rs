use std::sync::Arc;

use clap::Parser;
use lettre::message::Mailbox;
use limbwise_server::{
    clock::SystemClock,
    config::Config,
    database, file_store, logging,
    mail::SmtpMailer,
    push::UnconfiguredPushSender,
    routes, server,
    state::{AppState, Dependencies},
};

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// Migrates the database and serves the Limbwise API.
///
/// `limbwise-server openapi` prints the OpenAPI document instead.
#[derive(Parser)]
#[command(version)]
struct ProductionConfig {
    #[command(flatten)]
    server: Config,

    /// SMTP relay for pain alerts and password resets, such as smtps://user:password@host
    #[arg(long, env, hide_env_values = true)]
    smtp_url: String,

    /// Sender of all mail
    #[arg(long, env, default_value = "Limbwise <limbwise@localhost>")]
    mail_from: Mailbox,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    if std::env::args().nth(1).as_deref() == Some("openapi") {
        println!("{}", routes::build_openapi().to_pretty_json()?);
        return Ok(());
    }

    let config = ProductionConfig::parse();
    logging::init_logging();
    if config.mail_from.email.domain() == "localhost" {
        tracing::warn!("MAIL_FROM is not set to a real domain, so the relay may refuse all mail");
    }

    let state = AppState::new(Dependencies {
        mailer: Arc::new(SmtpMailer::new(&config.smtp_url, config.mail_from)?),
        file_store: file_store::open_file_store(config.server.file_store_url.as_ref())?,
        db: database::connect_and_migrate(&config.server).await?,
        clock: Arc::new(SystemClock),
        push_sender: Arc::new(UnconfiguredPushSender),
        trusted_proxies: config.server.trusted_proxies.clone(),
    });
    let router = routes::build_router(state.clone());
    server::run_server(&config.server, state, router).await
}
