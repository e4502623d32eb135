//! The operations behind the routes. A service owns its transaction.

pub mod access;
pub mod accounts;
pub mod alert_lists;
pub mod alerts;
pub mod conversations;
pub mod invites;
pub mod journal;
pub mod links;
pub mod logs;
pub mod messages;
pub mod passwords;
pub mod patients;
pub mod program_assignment;
pub mod program_versions;
pub mod programs;
pub mod progress;
pub mod recommendation_updates;
pub mod recommendations;
pub mod sessions;
pub mod sql;
pub mod templates;
