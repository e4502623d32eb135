//! Product rules as functions without I/O.

pub mod reminders;
