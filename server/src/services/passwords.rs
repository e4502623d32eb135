//! Changing a password, and resetting a forgotten one with a mailed code.

use std::net::IpAddr;

use chrono::TimeDelta;
use sea_orm::{
    ColumnTrait, Condition, DatabaseTransaction, DbErr, EntityTrait, ExprTrait, IntoActiveModel,
    QueryFilter, TransactionTrait,
    sea_query::{Expr, OnConflict},
};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::accounts;
use crate::{
    auth::BearerToken,
    contract::accounts::{AuthSession, ChangePasswordRequest, ResetPasswordRequest},
    entities::{auth_tokens, password_resets, users},
    error::{ApiError, ApiResult, ErrorCode},
    jobs::{self, Job},
    rate_limit,
    realtime::{self, Event},
    state::AppState,
};

pub const RESET_CODE_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const MAX_RESET_CODE_ATTEMPTS: i32 = 5;

pub async fn change_password(
    state: &AppState,
    user_id: Uuid,
    current_token: &BearerToken,
    request: ChangePasswordRequest,
    address: IpAddr,
) -> ApiResult<()> {
    let build_refusal = || {
        ApiError::new(ErrorCode::InvalidCredentials, "currentPassword is wrong")
            .with_field("currentPassword")
    };
    let attempt = rate_limit::consume(state, &rate_limit::PASSWORD_CHECK, user_id, address).await?;
    let old_hash = accounts::get_user(&state.db, user_id).await?.password_hash;
    let hasher = &state.password_hasher;
    if !hasher
        .verify_password(&request.current_password, Some(&old_hash))
        .await?
    {
        return Err(build_refusal());
    }
    attempt.refund(state).await?;
    let new_hash = hasher.hash_password(&request.new_password).await?;

    let txn = state.db.begin().await?;
    if accounts::lock_user(&txn, user_id).await?.password_hash != old_hash {
        return Err(build_refusal());
    }
    replace_password(&txn, user_id, new_hash, Some(current_token)).await?;
    Ok(txn.commit().await?)
}

/// Succeeds for an unknown `email` too, so that the answer reveals no account.
pub async fn request_reset(state: &AppState, email: &str, address: IpAddr) -> ApiResult<()> {
    rate_limit::consume(state, &rate_limit::RESET_REQUEST, email, address).await?;
    if let Some(user) = accounts::find_user_by_email(&state.db, email).await? {
        let job = Job::PasswordResetMail { user_id: user.id };
        jobs::enqueue(&state.db, state.clock.now(), job).await?;
    }
    Ok(())
}

/// Replaces the user's reset code. The mail job calls this, so the job table never holds a code.
pub async fn issue_reset_code(state: &AppState, user_id: Uuid) -> Result<String, DbErr> {
    use password_resets::Column;

    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let reset = password_resets::Model {
        user_id,
        code_hash: hash_reset_code(user_id, &code),
        attempt_count: 0,
        expires_at: state.clock.now() + RESET_CODE_LIFETIME,
    };
    password_resets::Entity::insert(reset.into_active_model())
        .on_conflict(
            OnConflict::column(Column::UserId)
                .update_columns([Column::CodeHash, Column::AttemptCount, Column::ExpiresAt])
                .to_owned(),
        )
        .exec_without_returning(&state.db)
        .await?;
    Ok(code)
}

pub async fn reset_password(
    state: &AppState,
    request: ResetPasswordRequest,
    address: IpAddr,
) -> ApiResult<AuthSession> {
    let build_refusal = || {
        ApiError::new(
            ErrorCode::ResetCodeInvalid,
            "code is wrong, used or expired",
        )
        .with_field("code")
    };
    let attempt = rate_limit::consume(
        state,
        &rate_limit::RESET_CODE_CHECK,
        &request.email,
        address,
    )
    .await?;
    let new_hash = state
        .password_hasher
        .hash_password(&request.new_password)
        .await?;
    let user = accounts::find_user_by_email(&state.db, &request.email).await?;
    let user_id = user.ok_or_else(build_refusal)?.id;

    let txn = state.db.begin().await?;
    let user = accounts::lock_user(&txn, user_id).await?;
    let now = state.clock.now();
    let resets = password_resets::Entity::update_many()
        .col_expr(
            password_resets::Column::AttemptCount,
            Expr::col(password_resets::Column::AttemptCount).add(1),
        )
        .filter(password_resets::Column::UserId.eq(user_id))
        .filter(password_resets::Column::ExpiresAt.gt(now))
        .filter(password_resets::Column::AttemptCount.lt(MAX_RESET_CODE_ATTEMPTS))
        .exec_with_returning(&txn)
        .await?;
    let code_hash = hash_reset_code(user_id, &request.code);
    if !resets.iter().any(|reset| reset.code_hash == code_hash) {
        // The commit keeps the failed attempt on record.
        txn.commit().await?;
        return Err(build_refusal());
    }
    replace_password(&txn, user_id, new_hash, None).await?;
    let session = accounts::issue_token(&txn, now, user).await?;
    txn.commit().await?;
    attempt.refund(state).await?;
    Ok(session)
}

fn hash_reset_code(user_id: Uuid, code: &str) -> Vec<u8> {
    let digits: String = code.chars().filter(char::is_ascii_digit).collect();
    Sha256::digest(format!("{user_id}:{digits}")).to_vec()
}

/// Stores `password_hash`, voids any reset code and revokes every token except `kept_token`.
async fn replace_password(
    txn: &DatabaseTransaction,
    user_id: Uuid,
    password_hash: String,
    kept_token: Option<&BearerToken>,
) -> Result<(), DbErr> {
    users::Entity::update_many()
        .col_expr(users::Column::PasswordHash, Expr::value(password_hash))
        .filter(users::Column::Id.eq(user_id))
        .exec(txn)
        .await?;
    password_resets::Entity::delete_by_id(user_id)
        .exec(txn)
        .await?;
    let is_other_token =
        kept_token.map(|token| auth_tokens::Column::TokenHash.ne(token.hash.clone()));
    auth_tokens::Entity::delete_many()
        .filter(auth_tokens::Column::UserId.eq(user_id))
        .filter(Condition::all().add_option(is_other_token))
        .exec(txn)
        .await?;
    realtime::publish(txn, user_id, Event::TokensRevoked).await
}
