//! Demo data for an empty database.

use limbwise_server::{
    contract::accounts::SignUpRequest, entities::users::Role, services::accounts, state::AppState,
};

use crate::demo_accounts::DemoAccounts;

pub async fn seed_demo_data(state: &AppState, demo_accounts: &DemoAccounts) -> anyhow::Result<()> {
    let patients = demo_accounts
        .patients
        .iter()
        .map(|account| (account, Role::Patient));
    for (account, role) in patients.chain([(&demo_accounts.clinician, Role::Clinician)]) {
        let request = SignUpRequest {
            email: account.email.clone(),
            password: demo_accounts.password.clone(),
            role,
            display_name: account.display_name.clone(),
            time_zone: None,
        };
        accounts::create_user(state, request).await?;
    }
    Ok(())
}
