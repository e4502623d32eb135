//! Request and response types. With the handlers, they produce `openapi.json`.

pub mod accounts;
pub mod events;
pub mod exercises;
pub mod figures;
pub mod media;
pub mod messages;
pub mod pdfs;
pub mod text;
