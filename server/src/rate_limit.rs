//! Fixed-window attempt limits. The counters live in PostgreSQL, so they hold across instances.

use std::{fmt::Display, net::IpAddr};

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::TimeDelta;
use ipnet::Ipv6Net;
use sea_orm::{
    ColumnTrait, EntityTrait, ExprTrait, IntoActiveModel, QueryFilter,
    sea_query::{Expr, OnConflict},
};
use sha2::{Digest, Sha256};

use crate::{
    entities::rate_limits::{self, Column},
    error::{ApiError, ApiResult},
    state::AppState,
};

/// An IPv6 subscriber controls a whole prefix of this length.
const IPV6_PREFIX_LENGTH: u8 = 64;

/// The attempts allowed in one window. A subject is an email address or a user id.
pub struct Policy {
    name: &'static str,
    window: TimeDelta,
    /// Low, so that guessing stops early without locking the subject out elsewhere.
    per_subject_at_address: i32,
    per_subject: i32,
    /// High, because a whole clinic can share one address.
    per_address: i32,
}

pub const SIGN_UP: Policy = Policy {
    name: "sign_up",
    window: TimeDelta::hours(1),
    per_subject_at_address: 20,
    per_subject: 100,
    per_address: 1000,
};

pub const PASSWORD_CHECK: Policy = Policy {
    name: "password_check",
    window: TimeDelta::minutes(15),
    per_subject_at_address: 10,
    per_subject: 50,
    per_address: 500,
};

pub const RESET_REQUEST: Policy = Policy {
    name: "reset_request",
    window: TimeDelta::hours(1),
    per_subject_at_address: 5,
    per_subject: 10,
    per_address: 200,
};

pub const RESET_CODE_CHECK: Policy = Policy {
    name: "reset_code_check",
    window: TimeDelta::days(1),
    per_subject_at_address: 15,
    per_subject: 30,
    per_address: 500,
};

pub const INVITE_REDEMPTION: Policy = Policy {
    name: "invite_redemption",
    window: TimeDelta::minutes(15),
    per_subject_at_address: 10,
    per_subject: 10,
    per_address: 200,
};

/// An attempt that has been counted.
pub struct Attempt {
    keys: Vec<String>,
}

impl Attempt {
    /// Takes a successful attempt back, so that only failures add up.
    pub async fn refund(self, state: &AppState) -> ApiResult<()> {
        // One row a statement: concurrent multi-row updates could deadlock.
        for key in self.keys {
            rate_limits::Entity::update_many()
                .col_expr(Column::AttemptCount, Expr::col(Column::AttemptCount).sub(1))
                .filter(Column::Key.eq(key))
                .filter(Column::AttemptCount.gt(0))
                .exec(&state.db)
                .await?;
        }
        Ok(())
    }
}

/// Counts an attempt before its outcome is known, so that concurrent guesses are limited too.
/// Call it outside a transaction, since a rollback would undo the count.
pub async fn consume(
    state: &AppState,
    policy: &Policy,
    subject: impl Display,
    address: IpAddr,
) -> ApiResult<Attempt> {
    let network = describe_network(address);
    // Narrowest first: an attempt refused here never uses up the allowance that others share.
    let scopes = [
        (
            format!("pair {network} {subject}"),
            policy.per_subject_at_address,
        ),
        (format!("subject {subject}"), policy.per_subject),
        (format!("address {network}"), policy.per_address),
    ];
    let mut keys = Vec::new();
    for (scope, max_attempts) in scopes {
        let digest = BASE64_URL_SAFE_NO_PAD.encode(Sha256::digest(scope));
        let key = format!("{}:{digest}", policy.name);
        let counter = increment_counter(state, &key, policy.window).await?;
        if counter.attempt_count > max_attempts {
            let remaining = counter.expires_at - state.clock.now();
            return Err(ApiError::rate_limited(Ord::max(remaining.num_seconds(), 1)));
        }
        keys.push(key);
    }
    Ok(Attempt { keys })
}

fn describe_network(address: IpAddr) -> String {
    match address {
        IpAddr::V4(address) => address.to_string(),
        IpAddr::V6(address) => Ipv6Net::new_assert(address, IPV6_PREFIX_LENGTH)
            .trunc()
            .to_string(),
    }
}

async fn increment_counter(
    state: &AppState,
    key: &str,
    window: TimeDelta,
) -> ApiResult<rate_limits::Model> {
    let now = state.clock.now();
    let new_counter = rate_limits::Model {
        key: key.to_owned(),
        attempt_count: 1,
        expires_at: now + window,
    };
    let has_expired = || Column::ExpiresAt.lte(now);
    let restart_or_increment = OnConflict::column(Column::Key)
        .value(
            Column::AttemptCount,
            Expr::case(has_expired(), 1).finally(Column::AttemptCount.into_expr().add(1)),
        )
        .value(
            Column::ExpiresAt,
            Expr::case(has_expired(), new_counter.expires_at)
                .finally(Column::ExpiresAt.into_expr()),
        )
        .to_owned();
    Ok(rate_limits::Entity::insert(new_counter.into_active_model())
        .on_conflict(restart_or_increment)
        .exec_with_returning(&state.db)
        .await?)
}
