//! Demo data for an empty database: a clinic with six weeks of history that ends today.
//!
//! The history goes through the server's own services under a scripted clock, so its alerts,
//! recommendations and versions follow the real rules.

mod cases;
mod clock;
mod conversation;
mod history;
mod programs;

use std::sync::Arc;

use chrono::TimeDelta;
use limbwise_catalog::{Region, derive_exercise_id};
use limbwise_server::auth::Clinician;
use limbwise_server::contract::accounts::{SignUpRequest, UpdateProfileRequest};
use limbwise_server::contract::exercises::SaveExerciseRequest;
use limbwise_server::entities::{jobs, users::Role};
use limbwise_server::services::{accounts, exercises, invites, stars};
use limbwise_server::state::{AppState, Dependencies};
use sea_orm::EntityTrait;
use uuid::Uuid;

use self::cases::{CASES, Case};
use self::clock::ScriptedClock;
use crate::demo_accounts::{DemoAccount, DemoAccounts};

const HISTORY_LENGTH: TimeDelta = TimeDelta::days(43);

struct Clinic {
    state: AppState,
    clock: Arc<ScriptedClock>,
    clinician_id: Uuid,
}

struct Patient {
    id: Uuid,
    case: &'static Case,
}

pub async fn seed_demo_data(state: &AppState, demo_accounts: &DemoAccounts) -> anyhow::Result<()> {
    let clock = Arc::new(ScriptedClock::new(state.clock.now()));
    let state = AppState::new(Dependencies {
        db: state.db.clone(),
        clock: Arc::clone(&clock) as _,
        mailer: Arc::clone(&state.mailer),
        push_sender: Arc::clone(&state.push_sender),
        file_store: Arc::clone(&state.file_store),
        trusted_proxies: Vec::new(),
    });
    let password = &demo_accounts.password;
    clock.set(clock.present - HISTORY_LENGTH);
    let clinician_id =
        create_account(&state, &demo_accounts.clinician, password, Role::Clinician).await?;
    let clinic = Clinic {
        state,
        clock,
        clinician_id,
    };
    seed_library(&clinic).await?;

    for (account, case) in demo_accounts.patients.iter().zip(CASES.iter().cycle()) {
        clinic
            .clock
            .set(clinic.clock.present - TimeDelta::days(case.day_count + 1));
        let id = create_account(&clinic.state, account, password, Role::Patient).await?;
        let invite = invites::create_invite(&clinic.state, clinician_id).await?;
        invites::redeem_invite(&clinic.state, id, &invite.code).await?;
        let patient = Patient { id, case };
        history::seed_history(&clinic, &patient).await?;
        conversation::seed_conversation(&clinic, &patient).await?;
    }
    clinic.clock.set(clinic.clock.present - TimeDelta::days(2));
    invites::create_invite(&clinic.state, clinician_id).await?;

    // The pushes and mail of past events are not sent.
    jobs::Entity::delete_many().exec(&clinic.state.db).await?;
    Ok(())
}

async fn create_account(
    state: &AppState,
    account: &DemoAccount,
    password: &str,
    role: Role,
) -> anyhow::Result<Uuid> {
    let request = SignUpRequest {
        email: account.email.clone(),
        password: password.to_owned(),
        role,
        display_name: account.display_name.clone(),
        time_zone: None,
    };
    let user = accounts::create_user(state, request).await?;
    let acceptance = UpdateProfileRequest {
        disclaimer_accepted: Some(true),
        ..Default::default()
    };
    accounts::update_profile(state, user.id, acceptance).await?;
    Ok(user.id)
}

async fn seed_library(clinic: &Clinic) -> anyhow::Result<()> {
    let id = clinic.clinician_id;
    for slug in ["glute-bridge", "heel-slide"] {
        stars::star_exercise(&clinic.state, Clinician { id }, derive_exercise_id(slug)).await?;
    }
    let custom_exercise = SaveExerciseRequest {
        name: "Kitchen Counter Squat".to_owned(),
        region: Region::Knee,
        setup_cues: vec!["Stand within reach of the counter.".to_owned()],
        performance_cues: vec![
            "Bend your knees a little, as if to perch on a stool.".to_owned(),
            "Stand up tall again.".to_owned(),
        ],
        media_id: None,
        figure_id: Some(derive_exercise_id("mini-squat")),
    };
    exercises::save_exercise(&clinic.state, id, Uuid::new_v4(), custom_exercise).await?;
    Ok(())
}
