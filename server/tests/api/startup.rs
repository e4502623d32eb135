use limbwise_server::database::prepare_database;
use sea_orm::ConnectionTrait;

use crate::support::*;

#[tokio::test]
async fn two_instances_can_migrate_an_empty_database_together() {
    let app = TestApp::start().await;
    let db = &app.state.db;
    db.execute_unprepared("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        .await
        .unwrap();

    tokio::try_join!(prepare_database(db), prepare_database(db)).unwrap();

    app.sign_up_patient().await.get("/me").await.expect_ok();
}

#[test]
fn the_server_refuses_to_start_without_its_required_settings() {
    let output = std::process::Command::new(env!("CARGO_BIN_EXE_limbwise-server"))
        .env_clear()
        .output()
        .unwrap();

    let message = String::from_utf8_lossy(&output.stderr);
    assert!(!output.status.success());
    assert!(
        message.contains("DATABASE_URL") && message.contains("SMTP_URL"),
        "{message}"
    );
}
