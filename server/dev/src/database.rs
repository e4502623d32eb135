use anyhow::{Context, anyhow};
use limbwise_server::database::describe_address;
use sea_orm::sqlx::{self, AssertSqlSafe, Connection, PgConnection, postgres::PgConnectOptions};

/// The SQLSTATE for a database that does not exist.
const INVALID_CATALOG_NAME: &str = "3D000";

pub async fn create_database_if_missing(database_url: &str) -> anyhow::Result<()> {
    let options: PgConnectOptions = database_url
        .parse()
        .context("DATABASE_URL must be a postgres:// URL")?;
    let address = describe_address(&options);
    match PgConnection::connect_with(&options).await {
        Ok(connection) => Ok(connection.close().await?),
        Err(sqlx::Error::Database(error))
            if error.code().as_deref() == Some(INVALID_CATALOG_NAME) =>
        {
            create_database(&options)
                .await
                .with_context(|| format!("cannot create the database at {address}"))
        }
        Err(error) => Err(anyhow!(
            "cannot connect to PostgreSQL at {address} as {}: {error}\n\
             Start PostgreSQL there, or set DATABASE_URL to \
             postgres://USER:PASSWORD@HOST:PORT/DATABASE.",
            options.get_username()
        )),
    }
}

async fn create_database(options: &PgConnectOptions) -> anyhow::Result<()> {
    let name = options
        .get_database()
        .context("DATABASE_URL must name a database")?;
    let mut connection = PgConnection::connect_with(&options.clone().database("postgres")).await?;
    let statement = format!("CREATE DATABASE \"{}\"", name.replace('"', "\"\""));
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await?;
    tracing::info!("created the database {name}");
    Ok(connection.close().await?)
}
