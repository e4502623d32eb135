//! The Limbwise server.

pub mod media;
pub mod pdf;
