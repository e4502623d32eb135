//! Databases and files as each release stored them, in `tests/fixtures/releases/`. Every later
//! release must read them, so a fixture is never edited or removed.

use std::{
    fs,
    path::{Path, PathBuf},
    process::Command,
};

use futures_util::TryStreamExt;
use limbwise_server::{
    database::prepare_database,
    entities::jobs,
    jobs::Job,
    services::accounts::{get_user, issue_token},
};
use object_store::{ObjectStore, ObjectStoreExt, local::LocalFileSystem};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use serde::{Deserialize, Serialize};

use crate::{clinic::*, operations::*, support::*};

const RELEASES_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/tests/fixtures/releases");

/// These follow the catalog or the table columns, which a release may change.
const UNCOMPARED_OPERATIONS: [&str; 5] = [
    "exportPersonalData",
    "listExercises",
    "listFigureThumbnails",
    "getFigureThumbnail",
    "getFigureAnimation",
];
const UNCOMPARED_FIELDS: [&str; 2] = ["exercise", "exerciseName"];

/// A truncated hash matches no token or code, and the password hash cannot be parsed.
const PREPARE_DUMP: &str = "
UPDATE users SET password_hash = 'disabled';
UPDATE auth_tokens SET token_hash = substring(token_hash FOR 4);
UPDATE password_resets SET code_hash = substring(code_hash FOR 1);
DELETE FROM exercises WHERE is_built_in AND id NOT IN (SELECT exercise_id FROM prescriptions)";

#[derive(Serialize, Deserialize)]
struct Manifest {
    time: chrono::DateTime<chrono::Utc>,
    patient_id: Uuid,
    clinician_id: Uuid,
    reads: Vec<RecordedRead>,
}

#[derive(Serialize, Deserialize)]
struct RecordedRead {
    user_id: Uuid,
    path: String,
    /// The JSON body, the length of a file, or null where only success is expected.
    expected: Value,
}

fn list_release_directories() -> Vec<PathBuf> {
    let entries = fs::read_dir(RELEASES_DIRECTORY).unwrap();
    let directories: Vec<_> = entries.map(|entry| entry.unwrap().path()).collect();
    assert!(!directories.is_empty());
    directories
}

async fn copy_files(source: &dyn ObjectStore, destination: &dyn ObjectStore) {
    for file in source.list(None).try_collect::<Vec<_>>().await.unwrap() {
        let content = source
            .get(&file.location)
            .await
            .unwrap()
            .bytes()
            .await
            .unwrap();
        destination
            .put(&file.location, content.into())
            .await
            .unwrap();
    }
}

async fn restore_release(directory: &Path) -> (TestApp, Manifest) {
    let app = TestApp::start().await;
    let db = &app.state.db;
    let dump = fs::read_to_string(directory.join("database.sql")).unwrap();
    db.execute_unprepared(&format!(
        "DROP SCHEMA public CASCADE; CREATE SCHEMA public; {dump}"
    ))
    .await
    .unwrap();
    prepare_database(db).await.unwrap();
    let files = LocalFileSystem::new_with_prefix(directory.join("files")).unwrap();
    copy_files(&files, &app.state.file_store).await;

    let manifest = fs::read(directory.join("manifest.json")).unwrap();
    let manifest: Manifest = serde_json::from_slice(&manifest).unwrap();
    app.clock.set(manifest.time);
    (app, manifest)
}

async fn create_client(app: &TestApp, user_id: Uuid) -> TestClient {
    let user = get_user(&app.state.db, user_id).await.unwrap();
    let session = issue_token(&app.state.db, app.clock.now(), user)
        .await
        .unwrap();
    app.anonymous().with_session(&json!(session))
}

fn summarize_response(response: &TestResponse) -> Value {
    assert!(response.status.is_success(), "{response:?}");
    serde_json::from_slice(&response.body).unwrap_or_else(|_| json!(response.body.len()))
}

/// Drops what comes from the built-in catalog.
fn remove_catalog_data(value: &mut Value) {
    match value {
        Value::Object(fields) => {
            fields.retain(|name, _| !UNCOMPARED_FIELDS.contains(&name.as_str()));
            fields.values_mut().for_each(remove_catalog_data);
        }
        Value::Array(items) => {
            items.retain(|item| item["isBuiltIn"] != true);
            items.iter_mut().for_each(remove_catalog_data);
        }
        _ => {}
    }
}

/// A later release may add fields, but must keep the recorded ones.
fn assert_includes(actual: &Value, expected: &Value, location: &str) {
    match (actual, expected) {
        (Value::Object(_), Value::Object(fields)) => {
            for (name, field) in fields {
                assert_includes(&actual[name], field, &format!("{location}.{name}"));
            }
        }
        (Value::Array(actual_items), Value::Array(items)) if actual_items.len() == items.len() => {
            for (index, item) in items.iter().enumerate() {
                assert_includes(&actual[index], item, &format!("{location}[{index}]"));
            }
        }
        _ => assert_eq!(actual, expected, "{location}"),
    }
}

#[tokio::test]
async fn each_stored_release_reads_as_it_was_written() {
    for directory in list_release_directories() {
        let (app, manifest) = restore_release(&directory).await;

        for read in manifest.reads {
            let response = create_client(&app, read.user_id)
                .await
                .get(&read.path)
                .await;
            let mut actual = summarize_response(&response);
            remove_catalog_data(&mut actual);

            if !read.expected.is_null() {
                assert_includes(&actual, &read.expected, &read.path);
            }
        }
    }
}

#[tokio::test]
async fn the_queued_jobs_of_each_stored_release_run() {
    for directory in list_release_directories() {
        let (app, _) = restore_release(&directory).await;

        app.run_jobs_with_retries(1).await;

        let open_jobs = jobs::Entity::find().filter(jobs::Column::RunAt.is_not_null());
        assert_eq!(open_jobs.all(&app.state.db).await.unwrap(), []);
        assert!(!app.mails.list().is_empty());
    }
}

#[tokio::test]
async fn each_stored_release_accepts_new_records() {
    for directory in list_release_directories() {
        let (app, manifest) = restore_release(&directory).await;
        let clinic = Clinic {
            clinician: create_client(&app, manifest.clinician_id).await,
            patient: create_client(&app, manifest.patient_id).await,
            app,
        };

        let ids = clinic.add_records().await;

        assert_eq!(clinic.get_program().await["id"], ids["program"]);
    }
}

#[tokio::test]
async fn no_stored_release_holds_a_usable_password() {
    for directory in list_release_directories() {
        let (app, manifest) = restore_release(&directory).await;
        let email = create_client(&app, manifest.patient_id).await.email;

        let response = app.anonymous().sign_in(&email, PASSWORD).await;

        response.expect_error(401, "invalid_credentials");
    }
}

/// Fills the tables that `Clinic::add_records` leaves empty, and enqueues each further kind of job.
async fn add_remaining_rows(clinic: &Clinic) {
    let (app, user_id) = (&clinic.app, clinic.patient.id);
    clinic.delete_entry(Uuid::new_v4()).await.expect_ok();
    limbwise_server::services::passwords::issue_reset_code(&app.state, user_id)
        .await
        .unwrap();
    app.enqueue(Job::PasswordResetMail { user_id }).await;
    app.enqueue(Job::Reminder {
        user_id,
        date: clinic.get_today(),
    })
    .await;
    app.enqueue(Job::DeleteFiles {
        keys: vec!["media/missing".to_owned()],
    })
    .await;
}

/// Returns plain SQL with no session setting and no psql command, so that any driver can run it.
fn dump_database(app: &TestApp) -> String {
    let output = Command::new("pg_dump")
        .args([
            "--column-inserts",
            "--rows-per-insert=100",
            "--no-owner",
            "--no-privileges",
        ])
        .arg(app.database.get_url())
        .output()
        .unwrap();
    assert!(output.status.success(), "{output:?}");
    let skipped_prefixes = ["--", "\\", "SET ", "SELECT pg_catalog.set_config"];
    String::from_utf8(output.stdout)
        .unwrap()
        .lines()
        .filter(|line| {
            !line.is_empty()
                && !skipped_prefixes
                    .iter()
                    .any(|prefix| line.starts_with(prefix))
        })
        .flat_map(|line| [line, "\n"])
        .collect()
}

#[tokio::test]
#[ignore = "writes the fixture of this version; run it once for each release, with pg_dump on PATH"]
async fn write_release_fixture() {
    let app = TestApp::start().await;
    let former_clinic = Clinic::start_with_patient(&app, app.sign_up_patient().await).await;
    former_clinic.add_records().await;
    former_clinic.clinician.delete("/me").await.expect_ok();
    former_clinic.advance_days(1);
    let clinic = Clinic::start_with_patient(&app, former_clinic.patient).await;
    let ids = clinic.add_records().await;
    add_remaining_rows(&clinic).await;

    let mut reads = Vec::new();
    for operation in list_read_operations() {
        let user = match operation.audience {
            Audience::Clinicians => &clinic.clinician,
            _ => &clinic.patient,
        };
        let path = operation.with_own_ids(&ids).path;
        let mut expected = Value::Null;
        if !UNCOMPARED_OPERATIONS.contains(&operation.id) {
            expected = summarize_response(&user.get(&path).await);
            remove_catalog_data(&mut expected);
        }
        reads.push(RecordedRead {
            user_id: user.id,
            path,
            expected,
        });
    }
    let manifest = Manifest {
        time: app.clock.now(),
        patient_id: clinic.patient.id,
        clinician_id: clinic.clinician.id,
        reads,
    };
    app.state.db.execute_unprepared(PREPARE_DUMP).await.unwrap();
    let dump = dump_database(&app);
    assert_eq!(
        dump.matches("INSERT INTO").count(),
        dump.matches("CREATE TABLE").count(),
        "every table needs a row"
    );

    let directory = Path::new(RELEASES_DIRECTORY).join(env!("CARGO_PKG_VERSION"));
    fs::create_dir(&directory).expect("this version has no fixture yet");
    fs::create_dir(directory.join("files")).unwrap();
    let files = LocalFileSystem::new_with_prefix(directory.join("files")).unwrap();
    copy_files(&app.state.file_store, &files).await;
    fs::write(directory.join("database.sql"), dump).unwrap();
    fs::write(
        directory.join("manifest.json"),
        serde_json::to_string_pretty(&manifest).unwrap(),
    )
    .unwrap();
}
