//! Who is calling: bearer tokens, passwords and the extractors that check them.

mod password;
mod query;
mod token;

use axum::{extract::FromRequestParts, http::request::Parts};
use sea_orm::ActiveEnum;
use uuid::Uuid;

pub use self::{
    password::PasswordHasher,
    query::{AuthenticatedQuery, authenticate, start_caller_query},
    token::{BearerToken, TOKEN_IDLE_TIMEOUT, generate_token},
};
use crate::{
    entities::users::Role,
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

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
