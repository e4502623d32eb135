use axum::{
    body::Bytes,
    extract::{FromRequest, Request},
};
use garde::Validate;
use serde::de::DeserializeOwned;
use serde_json::{Value, error::Category};

use crate::error::{ApiError, ApiResult, ErrorCode};

/// A JSON body that passed its garde rules.
pub struct ValidJson<T>(pub T);

impl<T, S> FromRequest<S> for ValidJson<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let body = Bytes::from_request(request, state).await?;
        let text = str::from_utf8(&body).map_err(build_syntax_error)?;
        let value: T = parse_json(text)?;
        value.validate()?;
        Ok(Self(value))
    }
}

/// Deserializes `text`. An error names the field at fault.
pub fn parse_json<T: DeserializeOwned>(text: &str) -> ApiResult<T> {
    reject_nul(text)?;
    // Tracking the path slows deserialization, so it is done only to describe a failure.
    serde_json::from_str(text).map_err(|error| match error.classify() {
        Category::Data => build_data_error::<T>(text, &error),
        _ => build_syntax_error(error),
    })
}

fn build_syntax_error(error: impl std::error::Error) -> ApiError {
    let message = format!("body is not valid JSON: {error}");
    ApiError::new(ErrorCode::MalformedRequest, message)
}

fn build_data_error<T: DeserializeOwned>(text: &str, error: &serde_json::Error) -> ApiError {
    let mut deserializer = serde_json::Deserializer::from_str(text);
    let path = serde_path_to_error::deserialize::<_, T>(&mut deserializer)
        .err()
        .filter(|failure| failure.path().iter().next().is_some())
        .map(|failure| failure.path().to_string());

    // For a missing field the path ends at its parent, and only serde's message has its name.
    let message = error.to_string();
    let missing_name = message
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split('`').next());
    match (path, missing_name) {
        (Some(path), Some(name)) => {
            ApiError::invalid_field(&format!("{path}.{name}"), "is required")
        }
        (None, Some(name)) => ApiError::invalid_field(name, "is required"),
        (Some(path), None) => ApiError::invalid_field(&path, format!("is invalid: {message}")),
        (None, None) => ApiError::new(
            ErrorCode::ValidationFailed,
            format!("body is invalid: {message}"),
        ),
    }
}

/// PostgreSQL cannot store a NUL character. JSON can only spell it as this one escape sequence.
fn reject_nul(text: &str) -> ApiResult<()> {
    if !text.contains("\\u0000") {
        return Ok(());
    }
    let document: Value = serde_json::from_str(text).map_err(build_syntax_error)?;
    match find_nul_path(&document) {
        Some(path) => Err(ApiError::invalid_field(
            path.trim_start_matches('.'),
            "must not contain a NUL character",
        )),
        None => Ok(()),
    }
}

fn find_nul_path(value: &Value) -> Option<String> {
    match value {
        Value::String(text) => text.contains('\0').then(String::new),
        Value::Array(items) => items
            .iter()
            .enumerate()
            .find_map(|(index, item)| Some(format!("[{index}]{}", find_nul_path(item)?))),
        Value::Object(members) => members
            .iter()
            .find_map(|(key, member)| Some(format!(".{key}{}", find_nul_path(member)?))),
        _ => None,
    }
}
