//! Sign-up, sign-in, sign-out and the user's own profile.

use std::net::IpAddr;

use chrono::{DateTime, NaiveTime, Utc};
use chrono_tz::Tz;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DatabaseTransaction, EntityTrait,
    IntoActiveModel, QueryFilter, QuerySelect, SqlErr, TransactionTrait,
    sea_query::{Expr, LockType},
};
use uuid::Uuid;

use crate::{
    auth::{BearerToken, generate_token},
    contract::accounts::{AuthSession, SignInRequest, SignUpRequest, UpdateProfileRequest},
    entities::{auth_tokens, users},
    error::{ApiError, ApiResult, ErrorCode},
    rate_limit,
    realtime::{self, Event},
    state::AppState,
};

const DEFAULT_REMINDER_TIME: NaiveTime = NaiveTime::from_hms_opt(18, 0, 0).unwrap();

pub async fn sign_up(
    state: &AppState,
    request: SignUpRequest,
    address: IpAddr,
) -> ApiResult<AuthSession> {
    rate_limit::consume(state, &rate_limit::SIGN_UP, &request.email, address).await?;
    let user = create_user(state, request).await?;
    issue_token(&state.db, state.clock.now(), user).await
}

pub async fn create_user(state: &AppState, request: SignUpRequest) -> ApiResult<users::Model> {
    let user = users::Model {
        id: Uuid::new_v4(),
        email: request.email,
        password_hash: state
            .password_hasher
            .hash_password(&request.password)
            .await?,
        role: request.role,
        display_name: request.display_name,
        time_zone: request.time_zone.unwrap_or(Tz::UTC).name().to_owned(),
        reminder_time: DEFAULT_REMINDER_TIME,
        alert_mail_enabled: true,
        disclaimer_accepted_at: None,
        push_token: None,
        created_at: state.clock.now(),
    };
    let insertion = user.into_active_model().insert(&state.db).await;
    insertion.map_err(|error| match error.sql_err() {
        Some(SqlErr::UniqueConstraintViolation(_)) => {
            ApiError::new(ErrorCode::EmailTaken, "email already has an account").with_field("email")
        }
        _ => error.into(),
    })
}

pub async fn sign_in(
    state: &AppState,
    request: SignInRequest,
    address: IpAddr,
) -> ApiResult<AuthSession> {
    let build_refusal =
        || ApiError::new(ErrorCode::InvalidCredentials, "email or password is wrong");
    let attempt =
        rate_limit::consume(state, &rate_limit::PASSWORD_CHECK, &request.email, address).await?;
    let user = find_user_by_email(&state.db, &request.email).await?;
    let password_hash = user.as_ref().map(|user| user.password_hash.as_str());
    let is_correct = state
        .password_hasher
        .verify_password(&request.password, password_hash)
        .await?;
    let verified_user = user.filter(|_| is_correct).ok_or_else(build_refusal)?;
    attempt.refund(state).await?;

    // A password changed during verification must not leave a token for the old one behind.
    let txn = state.db.begin().await?;
    let user = lock_user(&txn, verified_user.id).await?;
    if user.password_hash != verified_user.password_hash {
        return Err(build_refusal());
    }
    let session = issue_token(&txn, state.clock.now(), user).await?;
    txn.commit().await?;
    Ok(session)
}

pub async fn sign_out(state: &AppState, user_id: Uuid, token: BearerToken) -> ApiResult<()> {
    let txn = state.db.begin().await?;
    users::Entity::update_many()
        .col_expr(users::Column::PushToken, Expr::value(None::<String>))
        .filter(users::Column::Id.eq(user_id))
        .exec(&txn)
        .await?;
    auth_tokens::Entity::delete_by_id(token.hash)
        .exec(&txn)
        .await?;
    realtime::publish(&txn, user_id, Event::TokensRevoked).await?;
    Ok(txn.commit().await?)
}

pub async fn update_profile(
    state: &AppState,
    user_id: Uuid,
    request: UpdateProfileRequest,
) -> ApiResult<users::Model> {
    let txn = state.db.begin().await?;
    let user = lock_user(&txn, user_id).await?;
    let accepted_at = (request.disclaimer_accepted == Some(true)).then(|| state.clock.now());
    let updated_user = users::Model {
        display_name: request.display_name.unwrap_or(user.display_name),
        time_zone: request
            .time_zone
            .map_or(user.time_zone, |zone| zone.name().to_owned()),
        reminder_time: request.reminder_time.unwrap_or(user.reminder_time),
        alert_mail_enabled: request
            .alert_mail_enabled
            .unwrap_or(user.alert_mail_enabled),
        disclaimer_accepted_at: user.disclaimer_accepted_at.or(accepted_at),
        push_token: request.push_token.or(user.push_token),
        ..user
    };
    let user = updated_user
        .into_active_model()
        .reset_all()
        .update(&txn)
        .await?;
    txn.commit().await?;
    Ok(user)
}

pub async fn get_user(db: &impl ConnectionTrait, user_id: Uuid) -> ApiResult<users::Model> {
    let user = users::Entity::find_by_id(user_id).one(db).await?;
    user.ok_or_else(|| ApiError::not_found("user"))
}

pub async fn find_user_by_email(
    db: &impl ConnectionTrait,
    email: &str,
) -> ApiResult<Option<users::Model>> {
    Ok(users::Entity::find()
        .filter(users::Column::Email.eq(email))
        .one(db)
        .await?)
}

/// Locks the user's row until `txn` ends. Other transactions can still reference the row.
pub async fn lock_user(txn: &DatabaseTransaction, user_id: Uuid) -> ApiResult<users::Model> {
    let user = users::Entity::find_by_id(user_id)
        .lock(LockType::NoKeyUpdate)
        .one(txn)
        .await?;
    user.ok_or_else(|| ApiError::not_found("user"))
}

pub async fn issue_token(
    db: &impl ConnectionTrait,
    now: DateTime<Utc>,
    user: users::Model,
) -> ApiResult<AuthSession> {
    let token = generate_token();
    let row = auth_tokens::Model {
        token_hash: BearerToken::new(&token).hash,
        user_id: user.id,
        created_at: now,
        last_used_at: now,
    };
    row.into_active_model().insert(db).await?;
    Ok(AuthSession {
        token,
        user: user.into(),
    })
}
