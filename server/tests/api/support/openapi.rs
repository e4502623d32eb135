//! Checks responses and socket events against the OpenAPI document.

use std::{
    collections::HashMap,
    sync::{Arc, LazyLock, Mutex},
};

use axum::http::{Method, header};
use jsonschema::Validator;
use serde_json::{Value, json};

use super::TestResponse;

pub static DOCUMENT: LazyLock<Value> =
    LazyLock::new(|| serde_json::to_value(limbwise_server::routes::build_openapi()).unwrap());
static VALIDATORS: LazyLock<Mutex<HashMap<String, Arc<Validator>>>> = LazyLock::new(Mutex::default);

pub fn assert_response_is_documented(method: &Method, path: &str, response: &TestResponse) {
    let status = response.status;
    if *method == Method::HEAD {
        return;
    }
    if status.is_client_error() || status.is_server_error() {
        return assert_matches_component("ErrorResponse", &response.json());
    }

    let documented = find_operation(method, path)
        .and_then(|operation| operation["responses"].get(status.as_str()))
        .unwrap_or_else(|| panic!("{method} {path} returned {status}, which is not documented"));
    let is_plain_json = !response.headers.contains_key(header::CONTENT_ENCODING)
        && response
            .headers
            .get(header::CONTENT_TYPE)
            .is_some_and(|content_type| content_type == "application/json");
    if is_plain_json && !response.body.is_empty() {
        let schema = &documented["content"]["application/json"]["schema"];
        assert!(
            schema.is_object(),
            "{method} {path} has no JSON schema for {status}"
        );
        assert_matches_schema(schema, &response.json());
    }
}

pub fn assert_matches_component(name: &str, value: &Value) {
    assert_matches_schema(
        &json!({ "$ref": format!("#/components/schemas/{name}") }),
        value,
    );
}

fn assert_matches_schema(schema: &Value, value: &Value) {
    let validator = VALIDATORS
        .lock()
        .unwrap_or_else(|poisoned| poisoned.into_inner())
        .entry(schema.to_string())
        .or_insert_with(|| {
            let root = json!({ "allOf": [schema], "components": DOCUMENT["components"] });
            Arc::new(jsonschema::draft202012::new(&root).unwrap())
        })
        .clone();
    if let Err(error) = validator.validate(value) {
        panic!(
            "the value disagrees with its schema at {}: {error}",
            error.instance_path()
        );
    }
}

/// Prefers literal segments to parameters, as the router does.
fn find_operation(method: &Method, path: &str) -> Option<&'static Value> {
    let (_, path_item) = DOCUMENT["paths"]
        .as_object()?
        .iter()
        .filter(|(template, _)| matches_template(template, path))
        .min_by_key(|(template, _)| template.matches('{').count())?;
    path_item.get(method.as_str().to_lowercase())
}

fn matches_template(template: &str, path: &str) -> bool {
    template.split('/').count() == path.split('/').count()
        && template
            .split('/')
            .zip(path.split('/'))
            .all(|(expected, actual)| expected == actual || expected.starts_with('{'))
}
