//! What every handler and job can reach.

use std::{ops::Deref, sync::Arc};

use ipnet::IpNet;
use object_store::ObjectStore;
use sea_orm::DatabaseConnection;

use crate::{
    auth::{self, AuthenticatedQuery, PasswordHasher},
    clock::Clock,
    mail::Mailer,
    push::PushSender,
    realtime::Hub,
    services::{log_storage::LogWriter, logs, prescription_cache::PrescriptionCache, programs},
};

/// The parts that differ between production, development and tests.
pub struct Dependencies {
    pub db: DatabaseConnection,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub push_sender: Arc<dyn PushSender>,
    pub file_store: Arc<dyn ObjectStore>,
    pub trusted_proxies: Vec<IpNet>,
}

pub struct SharedState {
    pub db: DatabaseConnection,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub push_sender: Arc<dyn PushSender>,
    pub file_store: Arc<dyn ObjectStore>,
    pub trusted_proxies: Vec<IpNet>,
    pub hub: Hub,
    pub password_hasher: PasswordHasher,
    pub batches: Batches,
    pub prescription_cache: PrescriptionCache,
}

/// The statements that concurrent requests share. See [`crate::batch`].
pub struct Batches {
    pub caller: AuthenticatedQuery<0>,
    pub active_program: AuthenticatedQuery<1>,
    pub log_target: AuthenticatedQuery<2>,
    pub log_writer: LogWriter,
}

impl Batches {
    fn start(db: &DatabaseConnection) -> Self {
        Self {
            caller: auth::start_caller_query(db),
            active_program: AuthenticatedQuery::start(db, programs::select_active_program),
            log_target: AuthenticatedQuery::start(db, logs::select_log_target),
            log_writer: LogWriter::start(db),
        }
    }
}

/// A handle to [`SharedState`]. axum clones it for each request, at the cost of one reference count.
#[derive(Clone)]
pub struct AppState(Arc<SharedState>);

impl AppState {
    pub fn new(dependencies: Dependencies) -> Self {
        Self(Arc::new(SharedState {
            batches: Batches::start(&dependencies.db),
            db: dependencies.db,
            clock: dependencies.clock,
            mailer: dependencies.mailer,
            push_sender: dependencies.push_sender,
            file_store: dependencies.file_store,
            trusted_proxies: dependencies.trusted_proxies,
            hub: Hub::default(),
            prescription_cache: PrescriptionCache::default(),
            password_hasher: PasswordHasher::default(),
        }))
    }
}

impl Deref for AppState {
    type Target = SharedState;

    fn deref(&self) -> &SharedState {
        &self.0
    }
}
