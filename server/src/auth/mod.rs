//! Who is calling: bearer tokens, passwords and the extractors that check them.

mod password;
mod token;

use axum::{extract::FromRequestParts, http::request::Parts};
use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{
    ActiveEnum, ColumnTrait, EntityTrait, JoinType, QueryFilter, QuerySelect, RelationTrait,
    sea_query::Expr,
};
use uuid::Uuid;

pub use self::{
    password::PasswordHasher,
    token::{BearerToken, TOKEN_IDLE_TIMEOUT, generate_token},
};
use crate::{
    entities::{
        auth_tokens,
        users::{self, Role},
    },
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

/// `last_used_at` is written at most this often, so that reads stay reads.
const LAST_USED_RESOLUTION: TimeDelta = TimeDelta::hours(12);

/// A signed-in user of either role.
#[derive(Clone, Copy, Debug)]
pub struct CurrentUser {
    pub id: Uuid,
    pub role: Role,
}

impl CurrentUser {
    pub fn require_role(self, role: Role) -> ApiResult<()> {
        if self.role == role {
            return Ok(());
        }
        let message = format!(
            "role must be {}, got {}",
            role.to_value(),
            self.role.to_value()
        );
        Err(ApiError::new(ErrorCode::Forbidden, message))
    }
}

pub async fn authenticate(state: &AppState, token: &BearerToken) -> ApiResult<CurrentUser> {
    let now = state.clock.now();
    let (id, role, last_used_at) = auth_tokens::Entity::find()
        .select_only()
        .columns([users::Column::Id, users::Column::Role])
        .column(auth_tokens::Column::LastUsedAt)
        .join(JoinType::InnerJoin, auth_tokens::Relation::User.def())
        .filter(token.is_valid_at(now))
        .into_tuple::<(Uuid, Role, DateTime<Utc>)>()
        .all(&state.db)
        .await?
        .pop()
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::Unauthenticated,
                "the token is unknown, revoked or expired",
            )
        })?;

    if now - last_used_at > LAST_USED_RESOLUTION {
        auth_tokens::Entity::update_many()
            .col_expr(auth_tokens::Column::LastUsedAt, Expr::value(now))
            .filter(auth_tokens::Column::TokenHash.eq(token.hash.clone()))
            .exec(&state.db)
            .await?;
    }
    Ok(CurrentUser { id, role })
}

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = BearerToken::from_request_parts(parts, state).await?;
        authenticate(state, &token).await
    }
}

macro_rules! define_role_extractor {
    ($role:ident) => {
        /// A signed-in user with this role. The other role is refused with 403.
        #[derive(Clone, Copy, Debug)]
        pub struct $role {
            pub id: Uuid,
        }

        impl FromRequestParts<AppState> for $role {
            type Rejection = ApiError;

            async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
                let user = CurrentUser::from_request_parts(parts, state).await?;
                user.require_role(Role::$role)?;
                Ok(Self { id: user.id })
            }
        }

        impl From<$role> for CurrentUser {
            fn from(user: $role) -> Self {
                Self {
                    id: user.id,
                    role: Role::$role,
                }
            }
        }
    };
}

define_role_extractor!(Patient);
define_role_extractor!(Clinician);
