//! The test harness.

mod app;
mod client;
mod database;
mod fakes;
mod jobs;
mod library;
mod openapi;
mod socket;

pub use axum::http::Method;
pub use chrono::TimeDelta;
use chrono::{DateTime, Utc};
pub use serde_json::{Value, json};
pub use uuid::Uuid;

pub use self::{
    app::{PASSWORD, TestApp},
    client::{TestClient, TestResponse},
    library::*,
    openapi::DOCUMENT,
    socket::TestSocket,
};

pub fn parse_id(value: &Value) -> Uuid {
    value.as_str().expect("the id is a string").parse().unwrap()
}

pub fn parse_time(text: &str) -> DateTime<Utc> {
    text.parse().unwrap()
}
