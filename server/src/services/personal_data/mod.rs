//! A user's rights over their data: export and deletion.

mod deletion;
mod export;

pub use self::deletion::delete_account;
pub use self::export::export_personal_data;
