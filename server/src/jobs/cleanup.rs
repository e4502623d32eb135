//! Deletes rows that have expired.

use chrono::TimeDelta;
use sea_orm::{ColumnTrait, DbErr, EntityTrait, QueryFilter};

use crate::{
    auth::TOKEN_IDLE_TIMEOUT,
    entities::{auth_tokens, invites, jobs, password_resets, rate_limits},
    state::AppState,
};

/// Long enough for a reminder's date to have ended in every time zone.
const FINISHED_JOB_RETENTION: TimeDelta = TimeDelta::days(3);

pub async fn delete_expired_rows(state: &AppState) -> Result<(), DbErr> {
    let (db, now) = (&state.db, state.clock.now());
    auth_tokens::Entity::delete_many()
        .filter(auth_tokens::Column::LastUsedAt.lt(now - TOKEN_IDLE_TIMEOUT))
        .exec(db)
        .await?;
    password_resets::Entity::delete_many()
        .filter(password_resets::Column::ExpiresAt.lt(now))
        .exec(db)
        .await?;
    rate_limits::Entity::delete_many()
        .filter(rate_limits::Column::ExpiresAt.lt(now))
        .exec(db)
        .await?;
    invites::Entity::delete_many()
        .filter(invites::Column::ExpiresAt.lt(now))
        .exec(db)
        .await?;
    jobs::Entity::delete_many()
        .filter(jobs::Column::RunAt.is_null())
        .filter(jobs::Column::CreatedAt.lt(now - FINISHED_JOB_RETENTION))
        .exec(db)
        .await?;
    Ok(())
}
