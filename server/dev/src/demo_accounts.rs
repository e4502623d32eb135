use std::path::Path;

use anyhow::Context;
use serde::Deserialize;

/// The contents of `dev/accounts.json`.
#[derive(Deserialize)]
pub struct DemoAccounts {
    pub password: String,
    pub clinician: DemoAccount,
    pub patients: Vec<DemoAccount>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct DemoAccount {
    pub email: String,
    pub display_name: String,
}

impl DemoAccounts {
    pub fn read(path: &Path) -> anyhow::Result<Self> {
        let describe_failure = || format!("cannot read {} (DEMO_ACCOUNTS_PATH)", path.display());
        let text = std::fs::read_to_string(path).with_context(describe_failure)?;
        serde_json::from_str(&text).with_context(describe_failure)
    }
}
