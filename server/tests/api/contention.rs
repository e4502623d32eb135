//! Requests that race with each other, or that wait on a database which does not answer.

use futures_util::future::join_all;
use limbwise_server::{database::build_connect_options, services::access::lock_patient};
use sea_orm::{Database, TransactionTrait};
use tokio::net::{TcpListener, TcpStream};
use tokio_util::sync::CancellationToken;
use url::Url;

use crate::{clinic::*, operations::*, support::*};

const ROUND_COUNT: usize = 6;

/// Returns the URL of a proxy that stops forwarding, but closes nothing, once `stall` is cancelled.
async fn start_stalling_proxy(database_url: &str, stall: CancellationToken) -> Url {
    let mut url: Url = database_url.parse().unwrap();
    let database_addresses = url.socket_addrs(|| Some(5432)).unwrap();
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    url.set_host(Some("127.0.0.1")).unwrap();
    url.set_port(Some(listener.local_addr().unwrap().port()))
        .unwrap();
    tokio::spawn(async move {
        while let Ok((mut client, _)) = listener.accept().await {
            let mut server = TcpStream::connect(&*database_addresses).await.unwrap();
            let stall = stall.clone();
            tokio::spawn(async move {
                tokio::select! {
                    biased;
                    () = stall.cancelled() => std::future::pending().await,
                    _ = tokio::io::copy_bidirectional(&mut client, &mut server) => {}
                }
            });
        }
    });
    url
}

#[tokio::test]
async fn a_database_that_hangs_gives_503() {
    let app = TestApp::start().await;
    let patient = app.sign_up_patient().await;
    let stall = CancellationToken::new();
    let url = start_stalling_proxy(&app.database.get_url(), stall.clone()).await;
    let mut options = build_connect_options(url.as_str(), 2);
    // Without a ping at acquisition, the request's own statement is what hangs.
    options.test_before_acquire_if_idle_for(std::time::Duration::MAX);
    let db = Database::connect(options).await.unwrap();
    let instance =
        TestApp::start_instance(app.database.clone(), app.clock.clone(), |dependencies| {
            dependencies.db = db
        })
        .await;
    let mut client = instance.anonymous();
    client.token = patient.token;

    stall.cancel();

    client
        .get("/me")
        .await
        .expect_error(503, "service_unavailable");
}

#[tokio::test]
async fn a_lock_that_a_frozen_instance_holds_gives_503() {
    let clinic = Clinic::start().await;
    let txn = clinic.app.state.db.begin().await.unwrap();
    lock_patient(&txn, clinic.patient.id).await.unwrap();

    let response = clinic.save_entry(Uuid::new_v4(), json!({})).await;

    response.expect_error(503, "service_unavailable");
}

#[tokio::test]
async fn of_two_patients_who_race_for_one_id_the_second_is_refused() {
    let clinic = Clinic::start().await;
    let other_clinic = clinic.start_other_clinic().await;

    for _ in 0..ROUND_COUNT {
        let id = Uuid::new_v4();
        let (first, second) = tokio::join!(
            clinic.save_entry(id, json!({})),
            other_clinic.save_entry(id, json!({}))
        );

        let mut statuses = [first.status.as_u16(), second.status.as_u16()];
        statuses.sort_unstable();
        assert_eq!(statuses, [200, 409]);
    }
}

#[tokio::test]
async fn a_patient_and_their_clinician_can_delete_their_accounts_at_once() {
    let first_clinic = Clinic::start().await;

    for _ in 0..ROUND_COUNT {
        let clinic = first_clinic.start_other_clinic().await;
        let responses = tokio::join!(clinic.patient.delete("/me"), clinic.clinician.delete("/me"));

        responses.0.expect_ok();
        responses.1.expect_ok();
    }
}

#[tokio::test]
async fn no_write_fails_with_a_server_error_while_a_link_or_an_account_ends() {
    let first_clinic = Clinic::start().await;

    for round in 0..ROUND_COUNT {
        let clinic = first_clinic.start_other_clinic().await;
        let ids = clinic.add_records().await;
        let mut requests: Vec<_> = list_operations()
            .iter()
            .filter(|operation| !operation.list_record_names(&ids).is_empty())
            .filter(|operation| operation.get_method() != Method::GET)
            .map(|operation| (clinic.get_caller(operation), operation.with_own_ids(&ids)))
            .collect();
        let deletion = list_operations()
            .into_iter()
            .find(|operation| operation.id == "deleteAccount");
        let deleted_user = [&clinic.patient, &clinic.clinician][round % 2];
        requests.insert(
            round * requests.len() / ROUND_COUNT,
            (deleted_user, deletion.unwrap()),
        );

        let responses = join_all(
            requests
                .iter()
                .map(|(caller, request)| request.send_as(caller)),
        )
        .await;

        for ((_, request), response) in requests.iter().zip(responses) {
            assert!(
                !response.status.is_server_error(),
                "{request:?}: {response:?}"
            );
        }
    }
}
