//! The operations behind the routes. A service owns its transaction.

pub mod accounts;
pub mod conversations;
pub mod messages;
pub mod passwords;
