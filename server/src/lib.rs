//! The Limbwise server.

pub mod catalog;
pub mod contract;
pub mod entities;
pub mod media;
pub mod pdf;
