//! The database schema, as migrations in the order of their timestamps.

pub use sea_orm_migration::MigratorTrait;
use sea_orm_migration::prelude::*;

/// Defines the module's `Migration`, named after its file, from two SQL scripts.
macro_rules! sql_migration {
    ($up:expr, $down:expr) => {
        #[derive(DeriveMigrationName)]
        pub struct Migration;

        #[async_trait::async_trait]
        impl MigrationTrait for Migration {
            async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
                manager.get_connection().execute_unprepared($up).await?;
                Ok(())
            }

            async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
                manager.get_connection().execute_unprepared($down).await?;
                Ok(())
            }
        }
    };
}

mod m20270111_000001_create_accounts;
mod m20270111_000002_create_links;
mod m20270111_000003_create_exercises;
mod m20270111_000004_create_programs;
mod m20270111_000005_create_records;
mod m20270111_000006_create_alerts;
mod m20270111_000007_create_messages;

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        vec![
            Box::new(m20270111_000001_create_accounts::Migration),
            Box::new(m20270111_000002_create_links::Migration),
            Box::new(m20270111_000003_create_exercises::Migration),
            Box::new(m20270111_000004_create_programs::Migration),
            Box::new(m20270111_000005_create_records::Migration),
            Box::new(m20270111_000006_create_alerts::Migration),
            Box::new(m20270111_000007_create_messages::Migration),
        ]
    }
}
