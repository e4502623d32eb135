use limbwise_server::{
    entities::{auth_tokens, jobs as job_rows, password_resets, rate_limits},
    jobs::{self, Job},
};
use object_store::{ObjectStoreExt, path::Path};
use sea_orm::{EntityTrait, PaginatorTrait, TransactionTrait};

use crate::support::*;

async fn count_jobs(app: &TestApp) -> u64 {
    job_rows::Entity::find().count(&app.state.db).await.unwrap()
}

#[tokio::test]
async fn a_job_is_rolled_back_with_its_transaction() {
    let app = TestApp::start().await;
    let user_id = app.sign_up_clinician().await.id;
    let txn = app.state.db.begin().await.unwrap();
    jobs::enqueue(&txn, app.clock.now(), Job::AlertPush { user_id })
        .await
        .unwrap();

    txn.rollback().await.unwrap();

    assert_eq!(count_jobs(&app).await, 0);
}

#[tokio::test]
async fn a_failed_push_is_retried() {
    let app = TestApp::start().await;
    let user_id = app.sign_up_clinician().await.id;
    app.enqueue(Job::AlertPush { user_id }).await;
    app.pushes.fail_next(1);

    app.run_jobs_with_retries(5).await;

    assert_eq!(app.pushes.list_recipients(), [user_id]);
}

#[tokio::test]
async fn a_push_is_dropped_after_its_one_retry() {
    let app = TestApp::start().await;
    let user_id = app.sign_up_clinician().await.id;
    app.enqueue(Job::AlertPush { user_id }).await;
    app.pushes.fail_next(2);

    app.run_jobs_with_retries(5).await;

    assert!(app.pushes.list().is_empty());
    assert_eq!(count_jobs(&app).await, 0);
}

#[tokio::test]
async fn alert_mail_is_retried_until_it_is_accepted() {
    let app = TestApp::start().await;
    let user_id = app.sign_up_clinician().await.id;
    app.enqueue(Job::AlertMail { user_id }).await;
    app.mails.fail_next(40);

    app.run_jobs_with_retries(45).await;

    assert_eq!(app.mails.list().len(), 1);
}

#[tokio::test]
async fn the_delay_between_mail_attempts_doubles() {
    let app = TestApp::start().await;
    let user_id = app.sign_up_clinician().await.id;
    app.enqueue(Job::AlertMail { user_id }).await;
    app.mails.fail_next(3);

    let mut delays = Vec::new();
    for _ in 0..3 {
        app.run_jobs().await;
        let job = job_rows::Entity::find()
            .one(&app.state.db)
            .await
            .unwrap()
            .unwrap();
        let delay = job.run_at.unwrap() - app.clock.now();
        delays.push(delay.num_seconds());
        app.clock.advance(delay);
    }

    assert_eq!(delays, [5, 10, 20]);
}

#[tokio::test]
async fn alert_mail_follows_the_clinicians_setting() {
    let app = TestApp::start().await;
    let clinician = app.sign_up_clinician().await;
    clinician
        .patch("/me", json!({ "alertMailEnabled": false }))
        .await
        .expect_ok();
    app.enqueue(Job::AlertMail {
        user_id: clinician.id,
    })
    .await;

    app.run_jobs().await;

    assert!(app.mails.list().is_empty());
}

#[tokio::test]
async fn concurrent_workers_run_each_job_once() {
    let app = TestApp::start().await;
    let second_instance = app.start_second_instance().await;
    let user_id = app.sign_up_clinician().await.id;
    let pushes = vec![Job::AlertPush { user_id }; 200];
    jobs::enqueue_all(&app.state.db, app.clock.now(), pushes)
        .await
        .unwrap();

    tokio::join!(app.run_jobs(), second_instance.run_jobs());

    assert_eq!(
        app.pushes.list().len() + second_instance.pushes.list().len(),
        200
    );
}

#[tokio::test]
async fn an_alert_push_interrupted_by_a_crash_is_repeated() {
    let app = TestApp::start().await;
    let user_id = app.sign_up_clinician().await.id;
    app.enqueue(Job::AlertPush { user_id }).await;
    app.crash_during_push().await;

    app.run_jobs_with_retries(1).await;

    assert_eq!(app.pushes.list_recipients(), [user_id]);
}

#[tokio::test]
async fn file_deletion_skips_files_that_are_already_gone() {
    let app = TestApp::start().await;
    let path = Path::from("media/present");
    app.state
        .file_store
        .put(&path, "content".into())
        .await
        .unwrap();
    let keys = vec!["media/missing".to_owned(), path.to_string()];
    app.enqueue(Job::DeleteFiles { keys }).await;

    app.run_jobs().await;

    assert!(app.state.file_store.head(&path).await.is_err());
    assert_eq!(count_jobs(&app).await, 0);
}

#[tokio::test]
async fn cleanup_deletes_only_expired_rows() {
    let app = TestApp::start().await;
    let (db, patient) = (&app.state.db, app.sign_up_patient().await);
    patient
        .post("/auth/forgot-password", json!({ "email": patient.email }))
        .await
        .expect_ok();
    let date = app.clock.now().date_naive();
    app.enqueue(Job::Reminder {
        user_id: patient.id,
        date,
    })
    .await;
    app.run_jobs().await;
    app.enqueue(Job::AlertMail {
        user_id: patient.id,
    })
    .await;
    app.clock.advance(TimeDelta::days(80));
    let recent_device = app.sign_in_again(&patient).await;
    app.clock.advance(TimeDelta::days(11));

    jobs::delete_expired_rows(&app.state).await.unwrap();

    recent_device.get("/me").await.expect_ok();
    assert_eq!(auth_tokens::Entity::find().count(db).await.unwrap(), 1);
    assert_eq!(password_resets::Entity::find().count(db).await.unwrap(), 0);
    assert_eq!(rate_limits::Entity::find().count(db).await.unwrap(), 0);
    assert_eq!(count_jobs(&app).await, 1, "the pending mail remains");
}
