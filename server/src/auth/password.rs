use std::{num::NonZero, thread::available_parallelism};

use argon2::{
    Argon2,
    password_hash::{self, PasswordHasher as _, PasswordVerifier},
};
use unicode_normalization::UnicodeNormalization;

use crate::{
    blocking::BlockingPool,
    error::{ApiError, ApiResult},
};

/// Each hash in progress holds 19 MiB.
const MAX_CONCURRENT_HASHES: usize = 4;

/// Runs argon2 off the async threads, a bounded number at a time.
pub struct PasswordHasher {
    pool: BlockingPool,
}

impl Default for PasswordHasher {
    fn default() -> Self {
        let core_count = available_parallelism().map_or(1, NonZero::get);
        Self {
            pool: BlockingPool::new(core_count.min(MAX_CONCURRENT_HASHES)),
        }
    }
}

impl PasswordHasher {
    pub async fn hash_password(&self, password: &str) -> ApiResult<String> {
        let password = normalize_password(password);
        self.pool
            .run_task(move || Argon2::default().hash_password(password.as_bytes()))
            .await?
            .map(|hash| hash.to_string())
            .map_err(ApiError::internal)
    }

    /// Without a `password_hash` it does the same work and returns false, so that the response
    /// time does not tell whether an account exists.
    pub async fn verify_password(
        &self,
        password: &str,
        password_hash: Option<&str>,
    ) -> ApiResult<bool> {
        let Some(hash) =
            password_hash.and_then(|hash| password_hash::phc::PasswordHash::new(hash).ok())
        else {
            self.hash_password(password).await?;
            return Ok(false);
        };
        let password = normalize_password(password);
        let verify = move || Argon2::default().verify_password(password.as_bytes(), &hash);
        match self.pool.run_task(verify).await? {
            Ok(()) => Ok(true),
            Err(password_hash::Error::PasswordInvalid) => Ok(false),
            Err(error) => Err(ApiError::internal(error)),
        }
    }
}

/// Keyboards differ in how they encode accented letters.
fn normalize_password(password: &str) -> String {
    password.nfkc().collect()
}
