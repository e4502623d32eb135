//! The limits that the server enforces are those of the OpenAPI document, and real use fits them.

use crate::{clinic::*, fields::*, operations::*, support::*};

/// Each keyword with the step that crosses its limit.
const LIMIT_KEYWORDS: [(&str, i64); 6] = [
    ("minimum", -1),
    ("maximum", 1),
    ("minLength", -1),
    ("maxLength", 1),
    ("minItems", -1),
    ("maxItems", 1),
];

/// Returns a number, text or array of `size`.
fn build_value(field: &Field, sample: &Value, size: i64) -> Value {
    if field.has_type("integer") {
        json!(size)
    } else if field.schema["format"] == "email" {
        let domain = format!("@{0}.{0}.{0}.com", "d".repeat(62));
        json!("u".repeat(size as usize - domain.len()) + &domain)
    } else if field.has_type("string") {
        // Four bytes and two UTF-16 units, but one character.
        json!("🦵".repeat(size as usize))
    } else if sample[0].is_number() {
        (0..size).collect()
    } else {
        (0..size).map(|_| sample[0].clone()).collect()
    }
}

async fn is_size_refused(clinic: &Clinic, operation: &Operation, field: &Field, size: i64) -> bool {
    let mut request = operation.clone();
    let value = field.get_value(&mut request.body);
    *value = build_value(field, value, size);
    let response = request.send_as(clinic.get_caller(operation)).await;
    assert!(!response.status.is_server_error(), "{response:?}");
    let body = response.json();
    let names_field = |path: &Value| field.path.starts_with(path.as_str().unwrap());
    body["code"] == "validation_failed"
        && body["fields"].as_array().unwrap().iter().any(names_field)
}

#[tokio::test]
async fn each_documented_limit_is_accepted_and_one_beyond_it_is_refused() {
    let clinic = Clinic::start().await;
    let ids = clinic.add_records().await;

    for operation in list_operations() {
        let operation = operation.with_own_ids(&ids);
        for field in list_fields(&operation) {
            for (keyword, step) in LIMIT_KEYWORDS {
                let Some(limit) = field.schema[keyword].as_i64() else {
                    continue;
                };
                let refusals = [
                    is_size_refused(&clinic, &operation, &field, limit).await,
                    is_size_refused(&clinic, &operation, &field, limit + step).await,
                ];

                assert_eq!(
                    refusals,
                    [false, true],
                    "{} {} {keyword}",
                    operation.id,
                    field.path
                );
            }
        }
    }
}

#[tokio::test]
async fn a_number_with_no_documented_limit_has_none() {
    let clinic = Clinic::start().await;
    let ids = clinic.add_records().await;

    for operation in list_operations() {
        let operation = operation.with_own_ids(&ids);
        for field in list_fields(&operation)
            .iter()
            .filter(|field| field.has_type("integer"))
        {
            for (keyword, size) in [("minimum", -30_000), ("maximum", 30_000)] {
                if field.schema.get(keyword).is_none() {
                    let is_refused = is_size_refused(&clinic, &operation, field, size).await;

                    assert!(!is_refused, "{} {} {keyword}", operation.id, field.path);
                }
            }
        }
    }
}

#[test]
fn every_free_text_and_list_has_a_documented_maximum() {
    for operation in list_operations() {
        for field in list_fields(&operation) {
            let is_bounded = ["maxLength", "maxItems", "enum", "format", "pattern"]
                .iter()
                .any(|keyword| field.schema.get(keyword).is_some());
            let needs_bound =
                (field.has_type("string") || field.has_type("array")) && field.path != "timeZone";

            assert!(
                is_bounded || !needs_bound,
                "{} {}",
                operation.id,
                field.path
            );
        }
    }
}

#[tokio::test]
async fn a_phone_replaying_a_week_of_writes_is_never_refused() {
    const SESSIONS_PER_DAY: usize = 5;
    const EXERCISE_COUNT: usize = 10;
    let clinic = Clinic::start().await;
    let prescriptions = vec![json!({ "dose": build_dose("heel-slide") }); EXERCISE_COUNT];
    clinic
        .assign(json!({ "prescriptions": prescriptions }))
        .await
        .expect_ok();
    let first_time = clinic.app.clock.now();
    clinic.advance_days(7);

    for time in (0..7).map(|day| first_time + TimeDelta::days(day)) {
        for _ in 0..SESSIONS_PER_DAY {
            let session = clinic.build_session().await;
            let start = json!({ "startedAt": time, "scheduledDate": time.date_naive() });
            clinic.save_session(&session, start).await.expect_ok();
            for index in 0..EXERCISE_COUNT {
                let log = json!({ "pain": index, "rpe": 4, "loggedAt": time });
                clinic.save_log(&session, index, log).await.expect_ok();
            }
            clinic.finish_session(&session).await;
        }
        let entry = json!({ "createdAt": time, "updatedAt": time });
        clinic.save_entry(Uuid::new_v4(), entry).await.expect_ok();
    }

    let completed_counts = pluck(
        &clinic.read("/progress").await["sessions"],
        "completedCount",
    );
    assert_eq!(
        completed_counts,
        json!(vec![EXERCISE_COUNT; 7 * SESSIONS_PER_DAY])
    );
}
