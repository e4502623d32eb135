//! An isolated database for each test, copied from a migrated template.

use std::hash::{DefaultHasher, Hash, Hasher};

use limbwise_server::database::prepare_database;
use sea_orm::{
    Database,
    sqlx::{self, AssertSqlSafe, Connection, PgConnection},
};
use tokio::sync::{OnceCell, Semaphore, SemaphorePermit};
use url::Url;
use uuid::Uuid;

const DEFAULT_SERVER_URL: &str = "postgres://postgres:postgres@127.0.0.1:5432/postgres";

/// With the pool size in `app.rs`, this stays under PostgreSQL's default of 100 connections.
static DATABASE_PERMITS: Semaphore = Semaphore::const_new(6);
static TEMPLATE_NAME: OnceCell<String> = OnceCell::const_new();

pub struct TestDatabase {
    pub name: String,
    permit: Option<SemaphorePermit<'static>>,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let permit = DATABASE_PERMITS.acquire().await.unwrap();
        let template = TEMPLATE_NAME.get_or_init(create_template).await;
        let name = format!("{}_{}", build_name_prefix(), Uuid::new_v4().simple());
        execute_on_server(format!("CREATE DATABASE {name} TEMPLATE {template}")).await;
        Self {
            name,
            permit: Some(permit),
        }
    }

    pub fn get_url(&self) -> String {
        build_database_url(&self.name)
    }

    /// Closes the connections that listen for events, as a restart of PostgreSQL does.
    pub async fn terminate_listeners(&self) {
        let name = &self.name;
        execute_on_server(format!(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity \
             WHERE datname = '{name}' AND starts_with(query, 'LISTEN')"
        ))
        .await;
    }
}

impl Drop for TestDatabase {
    /// The test's runtime is ending, so another one drops the database. Whatever the process
    /// leaves behind is dropped with the next template.
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE IF EXISTS {} WITH (FORCE)", self.name);
        let permit = self.permit.take();
        std::thread::spawn(move || {
            let mut builder = tokio::runtime::Builder::new_current_thread();
            builder
                .enable_all()
                .build()
                .unwrap()
                .block_on(execute_on_server(statement));
            drop(permit);
        });
    }
}

/// Replaces the databases that earlier runs from this checkout left with a new template.
async fn create_template() -> String {
    let prefix = build_name_prefix();
    let stale_names: Vec<String> =
        sqlx::query_scalar("SELECT datname::text FROM pg_database WHERE starts_with(datname, $1)")
            .bind(&prefix)
            .fetch_all(&mut connect_to_server().await)
            .await
            .unwrap();
    for name in stale_names {
        execute_on_server(format!("DROP DATABASE IF EXISTS {name} WITH (FORCE)")).await;
    }

    let name = format!("{prefix}_template");
    execute_on_server(format!("CREATE DATABASE {name}")).await;
    let db = Database::connect(build_database_url(&name)).await.unwrap();
    prepare_database(&db).await.unwrap();
    db.close().await.unwrap();
    name
}

/// Differs between checkouts, so that they can share one PostgreSQL server.
fn build_name_prefix() -> String {
    let mut hasher = DefaultHasher::new();
    std::env::current_dir().unwrap().hash(&mut hasher);
    format!("limbwise_test_{:016x}", hasher.finish())
}

fn get_server_url() -> Url {
    let url = std::env::var("TEST_DATABASE_URL").unwrap_or_else(|_| DEFAULT_SERVER_URL.to_owned());
    url.parse().expect("TEST_DATABASE_URL must be a URL")
}

fn build_database_url(name: &str) -> String {
    let mut url = get_server_url();
    url.set_path(name);
    url.into()
}

async fn connect_to_server() -> PgConnection {
    PgConnection::connect(get_server_url().as_str())
        .await
        .expect("cannot connect to PostgreSQL; start it or set TEST_DATABASE_URL")
}

async fn execute_on_server(statement: String) {
    let mut connection = connect_to_server().await;
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await
        .unwrap();
    connection.close().await.unwrap();
}
