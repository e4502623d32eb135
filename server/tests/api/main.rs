//! API tests: the real router on a real PostgreSQL database, one for each test.

mod accounts;
mod alerts;
mod clinic;
mod conversations;
mod errors;
mod exercises;
mod figures;
mod invites;
mod jobs;
mod journal;
mod links;
mod mail;
mod media;
mod passwords;
mod patients;
mod pdfs;
mod personal_data;
mod programs;
mod progress;
mod rate_limits;
mod recommendations;
mod reminders;
mod sessions;
mod socket;
mod startup;
pub mod support;
mod templates;
