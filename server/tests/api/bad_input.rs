//! Seeded property tests: no input gives a 5xx. `TestClient` checks the shape of each refusal.

use percent_encoding::{NON_ALPHANUMERIC, utf8_percent_encode};
use proptest::{
    collection::vec,
    prelude::*,
    sample::{Index, select},
    strategy::ValueTree,
    test_runner::TestRunner,
};

use crate::{clinic::*, fields::*, operations::*, support::*};

const CASES_PER_FIELD: usize = 12;
const CASES_PER_FILE: usize = 60;

const EXTREME_DATES: [&str; 8] = [
    "0000-01-01",
    "1969-12-31",
    "1970-01-01",
    "2027-02-29",
    "2200-12-31",
    "9999-12-31",
    "+262142-12-31",
    "-262143-01-01",
];
const EXTREME_TIMES: [&str; 4] = [
    "T00:00:00+23:59",
    "T23:59:60Z",
    "T23:59:59.999999999-23:59",
    "T24:00:00",
];
const ODD_TEXTS: [&str; 14] = [
    "",
    " \t\r\n",
    "\0",
    "a\0b",
    "👩🏽‍⚕️",
    "\u{202e}\u{feff}\u{ffff}",
    "'; DROP TABLE users; --",
    "a@b.co\r\nBcc: c@d.co",
    "../../etc",
    "Mars/Olympus_Mons",
    "Pacific/Kiritimati",
    "24:60",
    "00000000-0000-0000-0000-000000000000",
    "8210266876799000000_00000000-0000-0000-0000-000000000000",
];

/// Returns the same values on every run.
fn sample<S: Strategy>(runner: &mut TestRunner, strategy: &S, count: usize) -> Vec<S::Value> {
    (0..count)
        .map(|_| strategy.new_tree(runner).unwrap().current())
        .collect()
}

fn generate_date_time() -> impl Strategy<Value = String> {
    (select(&EXTREME_DATES[..]), select(&EXTREME_TIMES[..]))
        .prop_map(|(date, time)| format!("{date}{time}"))
}

fn generate_text() -> impl Strategy<Value = String> {
    prop_oneof![
        3 => select(&ODD_TEXTS[..]).prop_map(String::from),
        1 => any::<String>(),
        1 => any::<i64>().prop_map(|number| number.to_string()),
        1 => generate_date_time(),
        1 => Just("é".repeat(6000)),
    ]
}

fn generate_number() -> impl Strategy<Value = Value> {
    prop_oneof![
        select(vec![
            -1,
            0,
            32_767,
            32_768,
            i32::MAX.into(),
            i32::MIN.into(),
            i64::MAX
        ])
        .prop_map(Value::from),
        select(vec![0.5, -0.0, 1e308]).prop_map(Value::from),
        any::<u64>().prop_map(Value::from),
    ]
}

fn generate_json() -> impl Strategy<Value = Value> {
    prop_oneof![
        select(vec![
            json!(null),
            json!(true),
            json!([]),
            json!({}),
            json!([[null]]),
            json!({ "\0": "\0" })
        ]),
        generate_number(),
        generate_text().prop_map(Value::from),
    ]
}

/// Mostly values of the field's own type, since those get past deserialization.
fn generate_field_value(field: &Field) -> impl Strategy<Value = Value> {
    let typed_value = match field.schema["format"].as_str() {
        Some("date") => select(&EXTREME_DATES[..]).prop_map(Value::from).boxed(),
        Some("date-time") => generate_date_time().prop_map(Value::from).boxed(),
        _ if field.has_type("integer") => generate_number().boxed(),
        _ => generate_text().prop_map(Value::from).boxed(),
    };
    prop_oneof![2 => typed_value, 1 => generate_json()]
}

/// Overwrites a few bytes of `content`, and truncates it in half of the cases.
fn generate_corruption(content: Vec<u8>) -> impl Strategy<Value = Vec<u8>> {
    let byte = prop_oneof![Just(0), Just(0xff), any::<u8>()];
    (vec((any::<Index>(), byte), 0..24), any::<Option<Index>>()).prop_map(move |(edits, length)| {
        let mut corrupted = content.clone();
        for (index, byte) in edits {
            *index.get_mut(&mut corrupted) = byte;
        }
        corrupted.truncate(length.map_or(content.len(), |length| length.index(content.len())));
        corrupted
    })
}

#[track_caller]
fn assert_no_server_error(input: &impl std::fmt::Debug, response: &TestResponse) {
    assert!(
        !response.status.is_server_error(),
        "{input:?}: {response:?}"
    );
}

#[tokio::test]
async fn no_value_in_any_body_field_gives_a_server_error() {
    let clinic = Clinic::start().await;
    let ids = clinic.add_records().await;
    let mut runner = TestRunner::deterministic();

    for operation in list_operations() {
        for field in list_fields(&operation) {
            for value in sample(&mut runner, &generate_field_value(&field), CASES_PER_FIELD) {
                let mut request = clinic.prepare_operation(&operation, &ids).await;
                *field.get_value(&mut request.body) = value;

                assert_no_server_error(
                    &request,
                    &request.send_as(clinic.get_caller(&operation)).await,
                );
            }
        }
    }

    // What was accepted must also be readable and printable.
    clinic
        .clinician
        .share_pdf(&clinic.get_program().await, Uuid::new_v4())
        .await
        .expect_ok();
    for operation in list_read_operations() {
        let response = operation
            .with_own_ids(&ids)
            .send_as(clinic.get_caller(&operation))
            .await;
        assert!(response.status.is_success(), "{operation:?}: {response:?}");
    }
}

#[tokio::test]
async fn no_value_in_any_path_or_query_parameter_gives_a_server_error() {
    let clinic = Clinic::start().await;
    let ids = clinic.add_records().await;
    let mut runner = TestRunner::deterministic();

    for operation in list_operations() {
        let parameters = operation.get_definition()["parameters"].as_array();
        let query_names: Vec<_> = parameters
            .into_iter()
            .flatten()
            .filter(|parameter| parameter["in"] == "query")
            .map(|parameter| parameter["name"].as_str().unwrap())
            .collect();
        let route = operation.path.split('?').next().unwrap();
        for text in sample(&mut runner, &generate_text(), CASES_PER_FIELD) {
            let encoded = utf8_percent_encode(&text, NON_ALPHANUMERIC);
            let bad_queries = query_names
                .iter()
                .map(|name| format!("{route}?{name}={encoded}"));
            let placeholders = route.split('/').filter(|segment| segment.starts_with('{'));
            let bad_paths =
                placeholders.map(|segment| route.replace(segment, &format!("x{encoded}")));
            for path in bad_queries.chain(bad_paths) {
                let request = Operation {
                    path,
                    ..operation.clone()
                }
                .with_own_ids(&ids);

                assert_no_server_error(
                    &request,
                    &request.send_as(clinic.get_caller(&operation)).await,
                );
            }
        }
    }
}

#[tokio::test]
async fn no_corrupted_body_gives_a_server_error() {
    let clinic = Clinic::start().await;
    let ids = clinic.add_records().await;
    let mut runner = TestRunner::deterministic();

    for operation in list_operations()
        .iter()
        .filter(|operation| !operation.body.is_null())
    {
        let request = operation.with_own_ids(&ids);
        let corruption = generate_corruption(request.body.to_string().into_bytes());
        let mut bodies = sample(&mut runner, &corruption, CASES_PER_FIELD);
        bodies.push(b"[".repeat(100_000));
        for body in bodies {
            let caller = clinic.get_caller(operation);
            let response = caller
                .send_bytes(
                    request.get_method(),
                    &request.path,
                    "application/json",
                    body.clone(),
                )
                .await;

            assert_no_server_error(&(operation.id, String::from_utf8_lossy(&body)), &response);
        }
    }
}

#[tokio::test]
async fn no_broken_upload_gives_a_server_error() {
    let app = TestApp::start().await;
    let mut runner = TestRunner::deterministic();
    let encode_image = |format| {
        let mut content = std::io::Cursor::new(Vec::new());
        image::RgbaImage::new(16, 16)
            .write_to(&mut content, format)
            .unwrap();
        content.into_inner()
    };
    let (png, webp) = (
        encode_image(image::ImageFormat::Png),
        encode_image(image::ImageFormat::WebP),
    );

    for (file_index, file) in [GEOTAGGED_PHOTO, GEOTAGGED_MP4, GEOTAGGED_MOV, &png, &webp]
        .iter()
        .enumerate()
    {
        let clinician = app.sign_up_clinician().await;
        let form = [MULTIPART_HEAD, file, MULTIPART_TAIL].concat();
        let files = sample(
            &mut runner,
            &generate_corruption(file.to_vec()),
            CASES_PER_FILE,
        );
        let forms = sample(&mut runner, &generate_corruption(form), CASES_PER_FILE / 4);
        for (case_index, content) in files.iter().enumerate() {
            assert_no_server_error(
                &(file_index, case_index),
                &clinician.upload_file(content).await,
            );
        }
        for form in forms {
            let response = clinician
                .send_bytes(Method::POST, "/media", MULTIPART_TYPE, form)
                .await;
            assert_no_server_error(&file_index, &response);
        }
    }
}

#[tokio::test]
async fn no_value_in_a_socket_frame_gives_a_server_error_or_closes_the_socket() {
    let clinic = Clinic::start().await;
    let link_id = &clinic.review("").await["linkId"];
    let mut socket = clinic.app.connect_socket(&clinic.patient).await;
    let mut runner = TestRunner::deterministic();

    for field in ["type", "id", "conversationId", "text"] {
        for value in sample(&mut runner, &generate_json(), 4 * CASES_PER_FIELD) {
            let mut frame = json!({
                "type": "message:send", "id": Uuid::new_v4(), "conversationId": link_id, "text": "Hello",
            });
            frame[field] = value;
            socket.send(frame.clone()).await;

            let code = &socket.receive().await["error"]["code"];
            assert!(
                code != "internal_error" && code != "service_unavailable",
                "{frame}"
            );
        }
    }
}
