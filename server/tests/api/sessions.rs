use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::clinic::*;
use crate::support::*;

async fn get_session(clinic: &Clinic, session: &StartedSession) -> Value {
    clinic
        .patient
        .get(&format!("/sessions/{}", session.id))
        .await
        .expect_ok()
}

#[tokio::test]
async fn the_clinician_sees_a_session_with_its_scores_and_notes() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    let scores = json!({ "pain": 2, "rpe": 4, "note": "Easier today 🙂" });
    clinic
        .save_log(&session, 0, scores.clone())
        .await
        .expect_ok();
    let log = &clinic.review("/sessions").await["items"][0]["logs"][0];
    assert_eq!(&merge(log.clone(), scores), log);
    assert_eq!(log["exerciseName"], "Glute Bridge");
}

#[tokio::test]
async fn finishing_twice_stores_one_session() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.build_session().await;
    tokio::join!(
        clinic.finish_session(&session),
        clinic.finish_session(&session)
    );
    assert_eq!(
        pluck(&clinic.read("/sessions").await["items"], "id"),
        json!([session.id])
    );
}

#[tokio::test]
async fn status_never_moves_backwards() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.complete_session(&[]).await;
    for status in ["in_progress", "partial"] {
        let saved = clinic
            .save_session(&session, json!({ "status": status }))
            .await
            .expect_ok();
        assert_eq!(saved["status"], "completed");
    }
}

#[tokio::test]
async fn the_scheduled_date_is_fixed_at_the_start() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    let changes = json!({ "status": "completed", "scheduledDate": "2027-03-02" });
    assert_eq!(
        clinic.save_session(&session, changes).await.expect_ok()["scheduledDate"],
        "2027-03-01"
    );
}

#[tokio::test]
async fn a_session_becomes_partial_twelve_hours_after_its_last_log() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    clinic.app.clock.advance(TimeDelta::hours(1));
    clinic.save_log(&session, 0, json!({})).await.expect_ok();
    clinic.app.clock.advance(TimeDelta::hours(11));
    assert_eq!(
        get_session(&clinic, &session).await["status"],
        "in_progress"
    );
    clinic.app.clock.advance(TimeDelta::hours(1));
    assert_eq!(get_session(&clinic, &session).await["status"], "partial");
}

#[tokio::test]
async fn a_late_finish_completes_an_abandoned_session() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    clinic.advance_days(3);
    assert_eq!(clinic.finish_session(&session).await["status"], "completed");
}

#[tokio::test]
async fn a_session_of_an_archived_version_is_accepted_after_the_link_ended() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.build_session().await;
    clinic.revise(&session.program, |_| {}).await.expect_ok();
    clinic.end_link().await;
    clinic.finish_session(&session).await;
    clinic
        .save_log(&session, 0, json!({ "pain": 2 }))
        .await
        .expect_ok();
    assert_eq!(get_session(&clinic, &session).await["logs"][0]["pain"], 2);
}

#[tokio::test]
async fn client_times_in_the_future_are_clamped() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.build_session().await;
    let future = "2030-01-01T00:00:00Z";
    let saved = clinic
        .save_session(&session, json!({ "startedAt": future }))
        .await
        .expect_ok();
    let log = clinic
        .save_log(&session, 0, json!({ "loggedAt": future }))
        .await
        .expect_ok();
    let now = json!(clinic.app.clock.now());
    assert_eq!([&saved["startedAt"], &log["log"]["loggedAt"]], [&now, &now]);
}

#[tokio::test]
async fn another_patients_session_id_is_refused() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    let other = clinic.app.sign_up_patient().await;
    let response = other
        .put(&format!("/sessions/{}", session.id), session.body)
        .await;
    response.expect_error(409, "id_conflict");
}

#[tokio::test]
async fn saving_a_log_again_replaces_it() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    clinic
        .save_log(&session, 0, json!({ "pain": 2 }))
        .await
        .expect_ok();
    clinic
        .save_log(&session, 0, json!({ "pain": 3, "revision": 2 }))
        .await
        .expect_ok();
    assert_eq!(
        pluck(&get_session(&clinic, &session).await["logs"], "pain"),
        json!([3])
    );
}

#[tokio::test]
async fn a_replayed_log_never_overwrites_a_newer_revision() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    clinic
        .save_log(&session, 0, json!({ "pain": 3, "revision": 2 }))
        .await
        .expect_ok();
    let replay = clinic
        .save_log(&session, 0, json!({ "pain": 2 }))
        .await
        .expect_ok();
    assert_eq!(replay["log"]["pain"], 3);
}

#[tokio::test]
async fn simultaneous_copies_of_a_log_all_succeed() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    let saves = (0..8).map(|_| clinic.save_log(&session, 0, json!({ "pain": 2 })));
    for response in futures_util::future::join_all(saves).await {
        assert_eq!(response.expect_ok()["log"]["pain"], 2);
    }
}

#[tokio::test]
async fn the_id_of_another_log_is_refused() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    clinic.save_log(&session, 0, json!({})).await.expect_ok();
    let changes = json!({ "prescriptionId": session.program["prescriptions"][1]["id"] });
    clinic
        .save_log(&session, 0, changes)
        .await
        .expect_error(409, "id_conflict");
}

#[tokio::test]
async fn a_log_for_a_prescription_of_another_version_is_refused() {
    let clinic = Clinic::start_with_program().await;
    let session = clinic.start_session().await;
    let revised = clinic.revise(&session.program, |_| {}).await.expect_ok();
    let changes = json!({ "prescriptionId": revised["prescriptions"][0]["id"] });
    clinic
        .save_log(&session, 0, changes)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn the_history_of_a_prescription_spans_versions() {
    let clinic = Clinic::start_with_program().await;
    let program = clinic.complete_session(&[(4, 4)]).await.program;
    clinic
        .revise(&program, |input| {
            input["prescriptions"][0]["dose"]["reps"] = json!(8)
        })
        .await
        .expect_ok();
    clinic.complete_session(&[(2, 4)]).await;
    let key = parse_id(&program["prescriptions"][0]["prescriptionKey"]);
    let page = clinic.review(&format!("/prescriptions/{key}/logs")).await;
    assert_eq!(pluck(&page["items"], "reps"), json!([8, 10]));
}

#[tokio::test]
async fn pages_hold_each_log_of_a_prescription_once_even_with_equal_times() {
    let clinic = Clinic::start_with_program().await;
    for (pain, delay_minutes) in [(0, 0), (1, 1), (2, 0), (3, 0), (4, 1), (5, 1)] {
        clinic.app.clock.advance(TimeDelta::minutes(delay_minutes));
        let session = clinic.start_session().await;
        let log = clinic.save_log(&session, 0, json!({ "pain": pain })).await;
        log.expect_ok();
    }
    let key = parse_id(&clinic.get_program().await["prescriptions"][0]["prescriptionKey"]);
    let path = format!("/prescriptions/{key}/logs");

    let mut page = clinic.read(&format!("{path}?limit=1")).await;
    let mut logs = vec![page["items"][0].clone()];
    while let Some(cursor) = page["nextCursor"].as_str() {
        page = clinic
            .read(&format!("{path}?limit=1&cursor={cursor}"))
            .await;
        logs.push(page["items"][0].clone());
    }

    assert_eq!(logs.len(), 6);
    assert_eq!(json!(logs), clinic.read(&path).await["items"]);
}

#[tokio::test]
async fn pages_hold_each_session_once_even_with_equal_start_times() {
    let clinic = Clinic::start_with_program().await;
    let mut expected = Vec::new();
    for _ in 0..3 {
        expected.push(clinic.start_session().await.id);
    }
    expected.sort_unstable_by(|a, b| b.cmp(a));
    let first = clinic.read("/sessions?limit=2").await;
    let second = clinic
        .read(&format!(
            "/sessions?limit=2&cursor={}",
            first["nextCursor"].as_str().unwrap()
        ))
        .await;
    assert_eq!(pluck(&first["items"], "id"), json!(expected[..2]));
    assert_eq!(pluck(&second["items"], "id"), json!(expected[2..]));
    assert_eq!(second["nextCursor"], Value::Null);
}

#[tokio::test]
async fn a_finished_session_reaches_the_clinicians_socket() {
    let clinic = Clinic::start_with_program().await;
    let mut socket = clinic.app.connect_socket(&clinic.clinician).await;
    clinic.complete_session(&[(2, 4)]).await;
    let expected = json!({ "type": "data:changed", "patientId": clinic.patient.id });
    assert_eq!(socket.receive().await, expected);
}
