use chrono::TimeDelta;
use serde_json::json;
use uuid::Uuid;

use crate::clinic::*;

async fn start_with_entry() -> (Clinic, Uuid) {
    let clinic = Clinic::start().await;
    let id = Uuid::new_v4();
    clinic.save_entry(id, json!({})).await.expect_ok();
    (clinic, id)
}

#[tokio::test]
async fn entries_are_listed_newest_first() {
    let (clinic, first_id) = start_with_entry().await;
    clinic.advance_days(1);
    let second_id = Uuid::new_v4();
    clinic.save_entry(second_id, json!({})).await.expect_ok();
    assert_eq!(
        pluck(&clinic.review("/journal").await["items"], "id"),
        json!([second_id, first_id])
    );
}

#[tokio::test]
async fn an_edit_after_24_hours_is_refused() {
    let (clinic, id) = start_with_entry().await;
    clinic
        .app
        .clock
        .advance(TimeDelta::hours(24) + TimeDelta::seconds(1));
    clinic
        .save_entry(id, json!({ "revision": 2 }))
        .await
        .expect_error(409, "edit_window_closed");
}

#[tokio::test]
async fn a_deletion_after_24_hours_is_refused() {
    let (clinic, id) = start_with_entry().await;
    clinic.advance_days(2);
    clinic
        .delete_entry(id)
        .await
        .expect_error(409, "edit_window_closed");
}

#[tokio::test]
async fn an_edit_made_in_time_offline_syncs_days_later() {
    let (clinic, id) = start_with_entry().await;
    let edited_at = clinic.app.clock.now() + TimeDelta::hours(23);
    clinic.advance_days(5);
    let changes = json!({ "revision": 2, "notes": "Slept well", "updatedAt": edited_at });
    assert_eq!(
        clinic.save_entry(id, changes).await.expect_ok()["entry"]["notes"],
        "Slept well"
    );
}

#[tokio::test]
async fn a_replay_never_overwrites_a_newer_edit() {
    let (clinic, id) = start_with_entry().await;
    clinic
        .save_entry(id, json!({ "revision": 2, "mood": 9 }))
        .await
        .expect_ok();
    assert_eq!(
        clinic.save_entry(id, json!({})).await.expect_ok()["entry"]["mood"],
        9
    );
}

#[tokio::test]
async fn a_replay_never_revives_a_deleted_entry() {
    let (clinic, id) = start_with_entry().await;
    clinic.delete_entry(id).await.expect_ok();
    clinic
        .save_entry(id, json!({ "revision": 2 }))
        .await
        .expect_ok();
    assert_eq!(clinic.read("/journal").await["items"], json!([]));
}

#[tokio::test]
async fn a_replayed_deletion_succeeds_after_the_edit_window() {
    let (clinic, id) = start_with_entry().await;
    clinic.delete_entry(id).await.expect_ok();
    clinic.advance_days(2);
    assert_eq!(clinic.delete_entry(id).await.status, 204);
}

#[tokio::test]
async fn another_patients_entry_id_is_refused() {
    let (mut clinic, id) = start_with_entry().await;
    clinic.patient = clinic.app.sign_up_patient().await;
    clinic
        .save_entry(id, json!({ "revision": 2 }))
        .await
        .expect_error(409, "id_conflict");
}
