//! SeaORM entities, one for each table.

pub mod alert_scores;
pub mod alerts;
pub mod auth_tokens;
pub mod exercise_logs;
pub mod exercises;
pub mod invites;
pub mod jobs;
pub mod journal_entries;
pub mod journal_tombstones;
pub mod links;
pub mod media;
pub mod messages;
pub mod password_resets;
pub mod prescriptions;
pub mod program_pdfs;
pub mod programs;
pub mod rate_limits;
pub mod recommendations;
pub mod sessions;
pub mod stars;
pub mod templates;
pub mod users;
