use std::sync::Arc;

use clap::Parser;
use lettre::message::Mailbox;
use limbwise_server::{
    clock::SystemClock,
    config::Config,
    database, file_store, logging,
    mail::{SmtpMailer, derive_sender},
    push::UnconfiguredPushSender,
    routes, server,
    state::{AppState, Dependencies},
};

const FALLBACK_SENDER: &str = "Limbwise <limbwise@localhost>";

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

    /// Sender of all mail [default: the user of SMTP_URL, if that is an address]
    #[arg(long, env)]
    mail_from: Option<Mailbox>,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    if std::env::args().nth(1).as_deref() == Some("openapi") {
        println!("{}", routes::build_openapi().to_pretty_json()?);
        return Ok(());
    }

    let config = ProductionConfig::parse();
    logging::init_logging();
    let sender = match config.mail_from.or_else(|| derive_sender(&config.smtp_url)) {
        Some(sender) => sender,
        None => {
            tracing::warn!(
                "MAIL_FROM is not set; mail stays queued if the relay refuses {FALLBACK_SENDER}"
            );
            FALLBACK_SENDER.parse()?
        }
    };

    let state = AppState::new(Dependencies {
        mailer: Arc::new(SmtpMailer::new(&config.smtp_url, sender)?),
        file_store: file_store::open_file_store(config.server.file_store_url.as_ref())?,
        db: database::connect_and_migrate(&config.server).await?,
        clock: Arc::new(SystemClock),
        push_sender: Arc::new(UnconfiguredPushSender),
        trusted_proxies: config.server.trusted_proxies.clone(),
    });
    let router = routes::build_router(state.clone());
    server::run_server(&config.server, state, router).await
}
