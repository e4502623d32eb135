use chrono::NaiveDate;
use limbwise_server::{
    entities::{
        programs::{self, ProgramStatus},
        sessions::{self, SessionStatus},
        users,
    },
    jobs,
    services::accounts,
};
use sea_orm::{ActiveModelTrait, EntityTrait, IntoActiveModel};

use crate::support::*;

const MONDAY: &str = "2027-03-01";
/// The default reminder time, in the default time zone.
const MONDAY_EVENING: &str = "2027-03-01T18:00:00Z";

fn parse_date(text: &str) -> NaiveDate {
    text.parse().unwrap()
}

/// An active program on Monday, Wednesday and Friday.
fn build_program(patient_id: Uuid) -> programs::Model {
    let id = Uuid::new_v4();
    programs::Model {
        id,
        series_id: id,
        version: 1,
        patient_id,
        clinician_id: None,
        status: ProgramStatus::Active,
        name: "Knee".to_owned(),
        weekdays: vec![1, 3, 5],
        sessions_per_day: 1,
        precautions: None,
        exercise_count: 1,
        start_date: parse_date(MONDAY),
        effective_from: parse_date(MONDAY),
        effective_to: None,
        created_at: parse_time(MONDAY_EVENING),
    }
}

async fn insert_program(app: &TestApp, program: programs::Model) -> programs::Model {
    program
        .into_active_model()
        .insert(&app.state.db)
        .await
        .unwrap()
}

async fn start_with_program() -> (TestApp, TestClient, programs::Model) {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    let program = insert_program(&app, build_program(patient.id)).await;
    (app, patient, program)
}

async fn insert_monday_session(app: &TestApp, program: &programs::Model, status: SessionStatus) {
    let session = sessions::Model {
        id: Uuid::new_v4(),
        patient_id: program.patient_id,
        program_id: program.id,
        status,
        scheduled_date: parse_date(MONDAY),
        started_at: app.clock.now(),
        ended_at: Some(app.clock.now()),
    };
    session
        .into_active_model()
        .insert(&app.state.db)
        .await
        .unwrap();
}

/// Runs the reminder tick at `time`, and returns the number of pushes that it sent.
async fn tick_at(app: &TestApp, time: &str) -> usize {
    let initial_push_count = app.pushes.list().len();
    app.clock.set(parse_time(time));
    jobs::enqueue_due_reminders(&app.state).await.unwrap();
    app.run_jobs().await;
    app.pushes.list().len() - initial_push_count
}

#[tokio::test]
async fn a_reminder_is_sent_once_at_the_local_reminder_time() {
    let (app, patient, _) = start_with_program().await;
    let settings = json!({ "timeZone": "Australia/Sydney", "reminderTime": "08:00" });
    patient.patch("/me", settings).await.expect_ok();

    assert_eq!(tick_at(&app, "2027-03-02T20:59:00Z").await, 0);
    assert_eq!(tick_at(&app, "2027-03-02T21:00:00Z").await, 1);
    assert_eq!(tick_at(&app, "2027-03-02T21:01:00Z").await, 0);
    assert_eq!(app.pushes.list_recipients(), [patient.id]);
}

#[tokio::test]
async fn after_a_completed_monday_the_next_reminder_is_on_wednesday() {
    let (app, _, program) = start_with_program().await;
    insert_monday_session(&app, &program, SessionStatus::Completed).await;

    assert_eq!(tick_at(&app, MONDAY_EVENING).await, 0);
    assert_eq!(tick_at(&app, "2027-03-02T18:00:00Z").await, 0);
    assert_eq!(tick_at(&app, "2027-03-03T18:00:00Z").await, 1);
}

#[tokio::test]
async fn a_partial_session_does_not_suppress_the_reminder() {
    let (app, _, program) = start_with_program().await;
    insert_monday_session(&app, &program, SessionStatus::Partial).await;

    assert_eq!(tick_at(&app, MONDAY_EVENING).await, 1);
}

#[tokio::test]
async fn no_reminder_is_sent_before_the_program_starts() {
    let (app, ..) = start_with_program().await;

    assert_eq!(tick_at(&app, "2027-02-26T18:00:00Z").await, 0);
}

#[tokio::test]
async fn todays_schedule_applies_only_while_some_program_is_active() {
    let app = TestApp::start().await;
    let patient_id = app.sign_up_patient().await.id;
    let archived_version = programs::Model {
        status: ProgramStatus::Archived,
        effective_to: Some(parse_date(MONDAY)),
        ..build_program(patient_id)
    };
    insert_program(&app, archived_version).await;
    assert_eq!(tick_at(&app, MONDAY_EVENING).await, 0);

    let next_version = programs::Model {
        effective_from: parse_date("2027-03-02"),
        ..build_program(patient_id)
    };
    insert_program(&app, next_version).await;

    assert_eq!(tick_at(&app, MONDAY_EVENING).await, 1);
}

#[tokio::test]
async fn moving_the_reminder_time_does_not_repeat_the_days_reminder() {
    let (app, patient, _) = start_with_program().await;
    assert_eq!(tick_at(&app, MONDAY_EVENING).await, 1);

    patient
        .patch("/me", json!({ "reminderTime": "20:00" }))
        .await
        .expect_ok();

    assert_eq!(tick_at(&app, "2027-03-01T20:00:00Z").await, 0);
}

#[tokio::test]
async fn a_failed_reminder_is_retried_once() {
    for (failure_count, expected_push_count) in [(1, 1), (2, 0)] {
        let (app, ..) = start_with_program().await;
        app.pushes.fail_next(failure_count);

        tick_at(&app, MONDAY_EVENING).await;
        app.run_jobs_with_retries(3).await;

        assert_eq!(app.pushes.list().len(), expected_push_count);
    }
}

#[tokio::test]
async fn a_reminder_interrupted_by_a_crash_is_not_repeated() {
    let (app, ..) = start_with_program().await;
    app.clock.set(parse_time(MONDAY_EVENING));
    jobs::enqueue_due_reminders(&app.state).await.unwrap();

    app.crash_during_push().await;

    assert_eq!(tick_at(&app, "2027-03-01T18:10:00Z").await, 0);
}

#[tokio::test]
async fn two_instances_send_10_000_due_reminders_once_each_in_one_tick() {
    let app = TestApp::start().await;
    let second_instance = app.start_second_instance().await;
    let db = &app.state.db;
    let template = accounts::get_user(db, app.sign_up_patient().await.id)
        .await
        .unwrap();
    let patient_ids: Vec<_> = (1..=10_000).map(Uuid::from_u128).collect();
    for ids in patient_ids.chunks(1000) {
        let patients = ids.iter().map(|&id| {
            let email = format!("{id}@example.com");
            users::Model {
                id,
                email,
                ..template.clone()
            }
            .into_active_model()
        });
        let programs = ids.iter().map(|&id| build_program(id).into_active_model());
        users::Entity::insert_many(patients).exec(db).await.unwrap();
        programs::Entity::insert_many(programs)
            .exec(db)
            .await
            .unwrap();
    }

    tokio::join!(
        tick_at(&app, MONDAY_EVENING),
        tick_at(&second_instance, MONDAY_EVENING)
    );

    let mut recipients = app.pushes.list_recipients();
    recipients.extend(second_instance.pushes.list_recipients());
    recipients.sort();
    assert!(recipients == patient_ids, "got {} pushes", recipients.len());
}
