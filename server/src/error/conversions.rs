//! Translates the errors of libraries into [`ApiError`].

use std::error::Error;

use axum::{
    extract::{
        multipart::{MultipartError, MultipartRejection},
        rejection::{BytesRejection, PathRejection, QueryRejection},
        ws::rejection::WebSocketUpgradeRejection,
    },
    http::StatusCode,
};
use sea_orm::{DbErr, RuntimeErr, sqlx};
use tokio::task::JoinError;
use tower_http::timeout::TimeoutError;

use super::{ApiError, ErrorCode};
use crate::casing::to_camel_case;

const MAX_REPORTED_FIELDS: usize = 20;

const FOREIGN_KEY_VIOLATION: &str = "23503";
const UNIQUE_VIOLATION: &str = "23505";
const DATA_EXCEPTION_CLASS: &str = "22";
const TRANSIENT_STATE_PREFIXES: [&str; 7] = [
    "08",    // connection exception
    "25006", // read-only server, during a failover
    "25P03", // idle_in_transaction_session_timeout
    "40",    // transaction rollback
    "53",    // insufficient resources
    "55P03", // lock_timeout
    "57",    // operator intervention
];

impl From<DbErr> for ApiError {
    fn from(error: DbErr) -> Self {
        let driver_error = match &error {
            DbErr::ConnectionAcquire(_) | DbErr::Conn(_) => {
                return Self::unavailable("the database", error);
            }
            DbErr::Exec(RuntimeErr::SqlxError(cause))
            | DbErr::Query(RuntimeErr::SqlxError(cause)) => cause.as_ref(),
            _ => return Self::internal(error),
        };
        let sql_state = driver_error
            .as_database_error()
            .and_then(|cause| cause.code())
            .unwrap_or_default();
        let is_transient = matches!(
            driver_error,
            sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed
        ) || TRANSIENT_STATE_PREFIXES
            .iter()
            .any(|prefix| sql_state.starts_with(prefix));

        if is_transient {
            Self::unavailable("the database", error)
        } else if sql_state == FOREIGN_KEY_VIOLATION {
            // Services check references first, so the record was deleted since that check.
            Self::not_found("referenced record")
        } else if sql_state == UNIQUE_VIOLATION && is_primary_key_error(driver_error) {
            // Services check client-generated ids first, so another user took this one since.
            Self::new(ErrorCode::IdConflict, "id belongs to another record").with_field("id")
        } else if sql_state.starts_with(DATA_EXCEPTION_CLASS) {
            let message = format!("a value is outside the storable range (SQLSTATE {sql_state})");
            Self::new(ErrorCode::ValidationFailed, message)
        } else {
            Self::internal(error)
        }
    }
}

fn is_primary_key_error(error: &sqlx::Error) -> bool {
    error
        .as_database_error()
        .and_then(|cause| cause.constraint())
        .is_some_and(|constraint_name| constraint_name.ends_with("_pkey"))
}

impl From<object_store::Error> for ApiError {
    fn from(error: object_store::Error) -> Self {
        match error {
            object_store::Error::NotFound { .. } => Self::not_found("file"),
            _ => Self::unavailable("the file store", error),
        }
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::internal(error)
    }
}

impl From<JoinError> for ApiError {
    fn from(error: JoinError) -> Self {
        Self::internal(error)
    }
}

impl From<garde::Report> for ApiError {
    fn from(report: garde::Report) -> Self {
        let mut fields = Vec::new();
        let mut problems = Vec::new();
        for (path, error) in report.iter().take(MAX_REPORTED_FIELDS) {
            let field = to_camel_case(&path.to_string());
            // Custom rules continue a sentence ("must be ..."); garde's own rules do not.
            let separator = if error.message().starts_with("must") {
                " "
            } else {
                ": "
            };
            problems.push(format!("{field}{separator}{error}"));
            fields.push(field);
        }
        fields.dedup();
        let error = Self::new(ErrorCode::ValidationFailed, problems.join("; "));
        fields.into_iter().fold(error, Self::with_field)
    }
}

/// Converts axum's plain-text rejections, which share methods but no trait.
macro_rules! convert_rejections {
    ($($rejection:ty),+) => {$(
        impl From<$rejection> for ApiError {
            fn from(rejection: $rejection) -> Self {
                convert_rejection(&rejection, rejection.status(), rejection.body_text())
            }
        }
    )+};
}

convert_rejections!(
    BytesRejection,
    MultipartError,
    MultipartRejection,
    PathRejection,
    QueryRejection,
    WebSocketUpgradeRejection
);

fn convert_rejection(
    rejection: &(dyn Error + 'static),
    status: StatusCode,
    message: String,
) -> ApiError {
    let has_timed_out = std::iter::successors(Some(rejection), |&error| error.source())
        .any(|error| error.is::<TimeoutError>());
    let code = match status {
        _ if has_timed_out => ErrorCode::RequestTimeout,
        StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::PayloadTooLarge,
        _ => ErrorCode::MalformedRequest,
    };
    ApiError::new(code, message)
}
