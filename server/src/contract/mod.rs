//! Request and response types. With the handlers, they produce `openapi.json`.

pub mod accounts;
pub mod alerts;
pub mod dates;
pub mod events;
pub mod exercises;
pub mod figures;
pub mod journal;
pub mod links;
pub mod media;
pub mod messages;
pub mod patients;
pub mod pdfs;
pub mod personal_data;
pub mod programs;
pub mod progress;
pub mod recommendations;
pub mod sessions;
pub mod templates;
pub mod text;
