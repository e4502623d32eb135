use axum::{
    extract::FromRequestParts,
    http::{header, request::Parts},
};
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::TimeDelta;
use sha2::{Digest, Sha256};

use crate::error::{ApiError, ApiResult, ErrorCode};

/// A token expires when it has not been used for this long.
pub const TOKEN_IDLE_TIMEOUT: TimeDelta = TimeDelta::days(90);

/// Returns 256 random bits as text. Only their hash is stored.
pub fn generate_token() -> String {
    BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>())
}

/// The hash of a presented token, not yet checked against the database.
///
/// A hot handler extracts this and passes it to an [`AuthenticatedQuery`](super::AuthenticatedQuery).
pub struct BearerToken {
    pub hash: Vec<u8>,
}

impl BearerToken {
    pub fn new(token: &str) -> Self {
        Self {
            hash: Sha256::digest(token).to_vec(),
        }
    }
}

impl<S: Send + Sync> FromRequestParts<S> for BearerToken {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        parts
            .headers
            .get(header::AUTHORIZATION)
            .and_then(|value| value.to_str().ok()?.split_once(' '))
            .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("bearer"))
            .map(|(_, token)| Self::new(token.trim()))
            .ok_or_else(|| {
                let message = "the Authorization header must hold a bearer token";
                ApiError::new(ErrorCode::Unauthenticated, message)
            })
    }
}
