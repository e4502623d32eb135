//! The one error type of the API, and the body that every refusal shares.

mod conversions;

use std::fmt::Display;

use axum::{
    Json,
    http::{HeaderValue, StatusCode, header},
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

/// The stable reason for a refusal. Clients choose their wording by it.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    ValidationFailed,
    MalformedRequest,
    Unauthenticated,
    InvalidCredentials,
    Forbidden,
    NotFound,
    MethodNotAllowed,
    RequestTimeout,
    EmailTaken,
    InviteInvalid,
    AlreadyLinked,
    VersionConflict,
    RevisionConflict,
    IdConflict,
    EditWindowClosed,
    LinkEnded,
    RecommendationClosed,
    ResetCodeInvalid,
    PayloadTooLarge,
    UnsupportedMedia,
    RangeNotSatisfiable,
    LimitReached,
    RateLimited,
    ServiceUnavailable,
    InternalError,
}

impl ErrorCode {
    pub fn to_status(self) -> StatusCode {
        match self {
            Self::MalformedRequest => StatusCode::BAD_REQUEST,
            Self::Unauthenticated | Self::InvalidCredentials => StatusCode::UNAUTHORIZED,
            Self::Forbidden => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::RequestTimeout => StatusCode::REQUEST_TIMEOUT,
            Self::EmailTaken
            | Self::AlreadyLinked
            | Self::VersionConflict
            | Self::RevisionConflict
            | Self::IdConflict
            | Self::EditWindowClosed
            | Self::LinkEnded
            | Self::RecommendationClosed
            | Self::LimitReached => StatusCode::CONFLICT,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::UnsupportedMedia => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            Self::ValidationFailed | Self::InviteInvalid | Self::ResetCodeInvalid => {
                StatusCode::UNPROCESSABLE_ENTITY
            }
            Self::RangeNotSatisfiable => StatusCode::RANGE_NOT_SATISFIABLE,
            Self::RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct ErrorResponse {
    pub code: ErrorCode,
    /// A technical description, for developers.
    pub message: String,
    /// The paths of the request fields at fault, such as `prescriptions[0].holdSeconds`.
    pub fields: Vec<String>,
}

#[derive(Debug, thiserror::Error)]
#[error("{}", body.message)]
pub struct ApiError {
    body: ErrorResponse,
    retry_after_seconds: Option<i64>,
    /// The failure behind a 5xx. It is logged and never sent.
    #[source]
    cause: Option<anyhow::Error>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            body: ErrorResponse {
                code,
                message: message.into(),
                fields: Vec::new(),
            },
            retry_after_seconds: None,
            cause: None,
        }
    }

    /// The answer for a missing record and for another user's record alike.
    pub fn not_found(resource: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource} not found"))
    }

    /// A validation failure that reads "`field` `problem`", as in "startDate must be a Monday".
    pub fn invalid_field(field: &str, problem: impl Display) -> Self {
        Self::new(ErrorCode::ValidationFailed, format!("{field} {problem}")).with_field(field)
    }

    pub fn rate_limited(retry_after_seconds: i64) -> Self {
        let message = format!("too many attempts, retry in {retry_after_seconds} s");
        Self {
            retry_after_seconds: Some(retry_after_seconds),
            ..Self::new(ErrorCode::RateLimited, message)
        }
    }

    pub fn internal(cause: impl Into<anyhow::Error>) -> Self {
        Self {
            cause: Some(cause.into()),
            ..Self::new(ErrorCode::InternalError, "internal server error")
        }
    }

    pub fn unavailable(dependency: &str, cause: impl Into<anyhow::Error>) -> Self {
        let message = format!("{dependency} is unavailable, retry later");
        Self {
            cause: Some(cause.into()),
            ..Self::new(ErrorCode::ServiceUnavailable, message)
        }
    }

    #[must_use]
    pub fn with_field(mut self, field: impl Into<String>) -> Self {
        self.body.fields.push(field.into());
        self
    }

    pub fn code(&self) -> ErrorCode {
        self.body.code
    }

    /// Logs the cause, if any, and returns the part that the client may see.
    pub fn into_body(self) -> ErrorResponse {
        if let Some(cause) = &self.cause {
            tracing::error!("{}: {cause:#}", self.body.message);
        }
        self.body
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let status = self.code().to_status();
        let retry_after_seconds = self.retry_after_seconds;
        let mut response = (status, Json(self.into_body())).into_response();
        let headers = response.headers_mut();
        if let Some(seconds) = retry_after_seconds {
            headers.insert(header::RETRY_AFTER, seconds.into());
        }
        if status == StatusCode::UNAUTHORIZED {
            headers.insert(header::WWW_AUTHENTICATE, HeaderValue::from_static("Bearer"));
        }
        response
    }
}
