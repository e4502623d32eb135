use serde_json::{Value, json};
use uuid::Uuid;

use crate::clinic::*;
use crate::support::*;

/// Starts a session whose first exercise is logged with pain 8.
async fn start_with_alert() -> (Clinic, StartedSession, Value) {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    clinic
        .save_log(&session, 0, json!({ "pain": 8, "note": "Sharp" }))
        .await
        .expect_ok();
    let alert = clinic.list_alerts().await[0].clone();
    (clinic, session, alert)
}

async fn acknowledge_alert(clinic: &Clinic, alert: &Value) -> TestResponse {
    let path = format!("/alerts/{}/acknowledge", parse_id(&alert["id"]));
    clinic
        .clinician
        .post(&path, json!({ "revision": alert["revision"] }))
        .await
}

#[tokio::test]
async fn a_high_log_opens_an_alert_before_the_session_ends() {
    let (clinic, _session, alert) = start_with_alert().await;
    assert_eq!(alert["patientId"], json!(clinic.patient.id));
    assert_eq!(alert["pain"], 8);
    assert_eq!(alert["scores"][0]["exerciseName"], "Glute Bridge");
    assert_eq!(alert["scores"][0]["note"], "Sharp");
}

#[tokio::test]
async fn the_threshold_is_seven() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    let six = clinic
        .save_log(&session, 0, json!({ "pain": 6 }))
        .await
        .expect_ok();
    let seven = clinic
        .save_log(&session, 1, json!({ "pain": 7 }))
        .await
        .expect_ok();
    assert_eq!(
        [&six["clinicianNotified"], &seven["clinicianNotified"]],
        [false, true]
    );
}

#[tokio::test]
async fn an_alert_reaches_the_clinicians_socket() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    let mut socket = clinic.app.connect_socket(&clinic.clinician).await;
    clinic
        .save_log(&session, 0, json!({ "pain": 8 }))
        .await
        .expect_ok();
    assert_eq!(socket.receive().await["type"], "alert:new");
}

#[tokio::test]
async fn an_alert_sends_one_push_and_one_mail_with_no_health_data() {
    let (clinic, _session, alert) = start_with_alert().await;
    clinic.app.run_jobs().await;
    let ([push], [mail]) = (&clinic.app.pushes.list()[..], &clinic.app.mails.list()[..]) else {
        panic!("expected one push and one mail");
    };
    assert_eq!(push.user_id, clinic.clinician.id);
    let text = format!(
        "{} {} {} {}",
        push.title, push.body, mail.subject, mail.body
    );
    for secret in [alert["patientName"].as_str().unwrap(), "Sharp", "8"] {
        assert!(!text.contains(secret), "{text} contains {secret}");
    }
}

#[tokio::test]
async fn a_skipped_log_alerts() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    let skipped = json!({ "completed": false, "skipReason": "pain", "pain": 9 });
    clinic.save_log(&session, 0, skipped).await.expect_ok();
    assert_eq!(
        clinic.list_alerts().await[0]["scores"][0]["isSkipped"],
        true
    );
}

#[tokio::test]
async fn a_journal_entry_alerts_in_place_of_a_log() {
    let clinic = Clinic::start().await;
    let id = Uuid::new_v4();
    clinic
        .save_entry(id, json!({ "pain": 7 }))
        .await
        .expect_ok();
    let alert = &clinic.list_alerts().await[0];
    assert_eq!(
        [&alert["journalEntryId"], &alert["exerciseLogId"]],
        [&json!(id), &Value::Null]
    );
}

#[tokio::test]
async fn a_late_alert_shows_when_the_pain_was_logged() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    let logged_at = json!(clinic.app.clock.now());
    clinic.advance_days(6);
    clinic
        .save_log(&session, 0, json!({ "pain": 8, "loggedAt": logged_at }))
        .await
        .expect_ok();
    assert_eq!(clinic.list_alerts().await[0]["loggedAt"], logged_at);
}

#[tokio::test]
async fn only_the_clinician_linked_on_arrival_is_alerted() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    clinic.end_link().await;
    let successor = clinic.app.sign_up_clinician().await;
    clinic.app.link(&successor, &clinic.patient).await;
    clinic
        .save_log(&session, 0, json!({ "pain": 8 }))
        .await
        .expect_ok();
    assert_eq!(clinic.list_alerts().await, json!([]));
    assert_eq!(
        pluck(&successor.get("/alerts").await.expect_ok(), "pain"),
        json!([8])
    );
}

#[tokio::test]
async fn an_unlinked_patient_is_told_that_nobody_was_notified() {
    let clinic = Clinic::start().await;
    clinic.end_link().await;
    let saved = clinic
        .save_entry(Uuid::new_v4(), json!({ "pain": 9 }))
        .await
        .expect_ok();
    assert_eq!(saved["clinicianNotified"], false);
}

#[tokio::test]
async fn lowering_the_score_leaves_the_alert_open() {
    let (clinic, session, _alert) = start_with_alert().await;
    clinic
        .save_log(&session, 0, json!({ "pain": 1, "revision": 2 }))
        .await
        .expect_ok();
    assert_eq!(pluck(&clinic.list_alerts().await, "pain"), json!([8]));
}

#[tokio::test]
async fn deleting_the_entry_leaves_the_alert_open_without_its_notes() {
    let clinic = Clinic::start().await;
    let id = Uuid::new_v4();
    clinic
        .save_entry(id, json!({ "pain": 7, "notes": "Private" }))
        .await
        .expect_ok();
    clinic.delete_entry(id).await.expect_ok();
    assert_eq!(
        pluck(&clinic.list_alerts().await[0]["scores"], "note"),
        json!([null])
    );
}

#[tokio::test]
async fn two_simultaneous_high_logs_share_one_alert_with_the_highest_score() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    tokio::join!(
        clinic.save_log(&session, 0, json!({ "pain": 7 })),
        clinic.save_log(&session, 1, json!({ "pain": 9 })),
    );
    let alerts = clinic.list_alerts().await;
    assert_eq!(pluck(&alerts, "pain"), json!([9]));
    assert_eq!(
        pluck(&alerts[0]["scores"], "exerciseName"),
        json!(["Heel Slide", "Glute Bridge"])
    );
}

#[tokio::test]
async fn an_acknowledged_alert_moves_to_the_history() {
    let (clinic, _session, alert) = start_with_alert().await;
    acknowledge_alert(&clinic, &alert).await.expect_ok();
    let history = clinic
        .clinician
        .get("/alerts/acknowledged")
        .await
        .expect_ok();
    assert_eq!(clinic.list_alerts().await, json!([]));
    assert_eq!(pluck(&history["items"], "id"), json!([alert["id"]]));
}

#[tokio::test]
async fn a_score_that_arrived_meanwhile_is_not_closed_unseen() {
    let (clinic, session, alert) = start_with_alert().await;
    clinic
        .save_log(&session, 1, json!({ "pain": 7 }))
        .await
        .expect_ok();
    acknowledge_alert(&clinic, &alert)
        .await
        .expect_error(409, "revision_conflict");
}

#[tokio::test]
async fn a_new_high_score_after_acknowledgement_opens_a_new_alert() {
    let (clinic, session, alert) = start_with_alert().await;
    acknowledge_alert(&clinic, &alert).await.expect_ok();
    clinic
        .save_log(&session, 1, json!({ "pain": 7 }))
        .await
        .expect_ok();
    assert_eq!(pluck(&clinic.list_alerts().await, "pain"), json!([7]));
}

#[tokio::test]
async fn a_replay_after_acknowledgement_opens_no_alert() {
    let (clinic, session, alert) = start_with_alert().await;
    acknowledge_alert(&clinic, &alert).await.expect_ok();
    let replay = clinic
        .save_log(&session, 0, json!({ "pain": 8 }))
        .await
        .expect_ok();
    assert_eq!(replay["clinicianNotified"], true);
    assert_eq!(clinic.list_alerts().await, json!([]));
}

#[tokio::test]
async fn editing_only_the_note_after_acknowledgement_opens_no_alert() {
    let (clinic, session, alert) = start_with_alert().await;
    acknowledge_alert(&clinic, &alert).await.expect_ok();
    clinic
        .save_log(
            &session,
            0,
            json!({ "pain": 8, "revision": 2, "note": "Dull" }),
        )
        .await
        .expect_ok();
    assert_eq!(clinic.list_alerts().await, json!([]));
}
