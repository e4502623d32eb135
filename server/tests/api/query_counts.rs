use crate::{clinic::*, operations::*, records::RecordIds, support::*};

async fn send_all_reads(clinic: &Clinic, ids: &RecordIds) -> Vec<(&'static str, TestResponse)> {
    let mut responses = Vec::new();
    for operation in list_read_operations() {
        let response = operation
            .with_own_ids(ids)
            .send_as(clinic.get_caller(&operation))
            .await;
        assert!(response.status.is_success(), "{operation:?}: {response:?}");
        responses.push((operation.id, response));
    }
    responses
}

fn count_items(response: &TestResponse) -> usize {
    let body = response.json();
    body.get("items").unwrap_or(&body).as_array().unwrap().len()
}

#[tokio::test]
async fn no_read_runs_more_queries_for_more_rows() {
    let mut clinic = Clinic::start().await;
    let ids = clinic.add_records().await;
    let small_responses = send_all_reads(&clinic, &ids).await;

    clinic.add_records().await;
    let second_patient = clinic.app.sign_up_patient().await;
    clinic.app.link(&clinic.clinician, &second_patient).await;
    let first_patient = std::mem::replace(&mut clinic.patient, second_patient);
    clinic.add_records().await;
    clinic.patient = first_patient;
    let large_responses = send_all_reads(&clinic, &ids).await;

    for ((id, small), (_, large)) in small_responses.iter().zip(&large_responses) {
        assert_eq!(large.query_count, small.query_count, "{id}");
        if id.starts_with("list") && *id != "listFigureThumbnails" {
            assert!(
                count_items(large) > count_items(small),
                "add_records must add to {id}"
            );
        }
    }
}
