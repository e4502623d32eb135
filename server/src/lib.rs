//! The Limbwise server.

pub mod auth;
pub mod casing;
pub mod catalog;
pub mod clock;
pub mod config;
pub mod contract;
pub mod database;
pub mod entities;
pub mod error;
pub mod extract;
pub mod file_store;
pub mod jobs;
pub mod logging;
pub mod mail;
pub mod media;
pub mod pagination;
pub mod pdf;
pub mod push;
pub mod rate_limit;
pub mod realtime;
pub mod routes;
pub mod rules;
pub mod server;
pub mod services;
pub mod state;
pub mod validation;
