//! Extractors that validate their input and refuse it in the shared error shape.

mod client_ip;
mod json;

use axum::{
    extract::{FromRequestParts, Query},
    http::request::Parts,
};
use garde::Validate;
use serde::de::DeserializeOwned;

pub use self::{
    client_ip::ClientIp,
    json::{ValidJson, parse_json},
};
use crate::error::{ApiError, ApiResult, ErrorCode};

/// Path parameters.
pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        reject_encoded_nul("path", parts.uri.path())?;
        let axum::extract::Path(value) =
            axum::extract::Path::from_request_parts(parts, state).await?;
        Ok(Self(value))
    }
}

/// Query parameters that passed their garde rules.
pub struct ValidQuery<T>(pub T);

impl<T, S> FromRequestParts<S> for ValidQuery<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        reject_encoded_nul("query", parts.uri.query().unwrap_or_default())?;
        let Query(value) = Query::<T>::try_from_uri(&parts.uri)?;
        value.validate()?;
        Ok(Self(value))
    }
}

/// PostgreSQL cannot store or compare a NUL character.
fn reject_encoded_nul(component_name: &str, component: &str) -> ApiResult<()> {
    if component.contains("%00") {
        let message = format!("{component_name} must not contain a NUL character");
        return Err(ApiError::new(ErrorCode::MalformedRequest, message));
    }
    Ok(())
}
