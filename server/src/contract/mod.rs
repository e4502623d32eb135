//! Request and response types. With the handlers, they produce `openapi.json`.

pub mod text;
