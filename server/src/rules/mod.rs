//! Product rules as functions without I/O.

pub mod invite_codes;
pub mod recommendations;
pub mod records;
pub mod reminders;
pub mod schedule;
