//! Queries that check the bearer token in the same round trip as their own work.

use std::sync::LazyLock;

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{
    ColumnTrait, ConnectionTrait, DbBackend, EntityTrait, ExprTrait, FromQueryResult, JoinType,
    QueryFilter, QueryResult, QuerySelect, QueryTrait, RelationTrait, Statement, Value,
    sea_query::{Expr, PostgresQueryBuilder, SelectStatement},
};
use uuid::Uuid;

use super::{BearerToken, CurrentUser, TOKEN_IDLE_TIMEOUT};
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
/// `$1` is the token's hash, and `$2` the time before which its last use is too old.
const TOKEN_PARAMETER_COUNT: usize = 2;

static CALLER_SQL: LazyLock<String> = LazyLock::new(|| render_sql(&select_caller()));

#[derive(FromQueryResult)]
struct CallerRow {
    caller_id: Uuid,
    caller_role: Role,
    caller_last_used_at: DateTime<Utc>,
}

/// A `SELECT` for a hot route. Its SQL is rendered once, and it saves the round trip of
/// [`authenticate`]. It does not authorize: the caller checks the user's access to the rows.
pub struct AuthenticatedQuery {
    sql: String,
}

impl AuthenticatedQuery {
    /// `select` holds no values, only placeholders from [`Self::build_placeholder`].
    pub fn new(mut select: SelectStatement) -> Self {
        select.expr(Expr::cust("caller.*")).join_subquery(
            JoinType::InnerJoin,
            select_caller(),
            "caller",
            Expr::Constant(true.into()),
        );
        Self {
            sql: render_sql(&select),
        }
    }

    /// Stands for `values[index]` of [`Self::fetch_rows`].
    pub fn build_placeholder(index: usize) -> Expr {
        Expr::cust(format!("${}", TOKEN_PARAMETER_COUNT + index + 1))
    }

    /// Returns the token's user and the rows, or 401 if the token is not valid.
    pub async fn fetch_rows(
        &self,
        state: &AppState,
        token: &BearerToken,
        values: impl IntoIterator<Item = Value>,
    ) -> ApiResult<(CurrentUser, Vec<QueryResult>)> {
        let statement = bind_token(&self.sql, state, token, values);
        let rows = state.db.query_all_raw(statement).await?;
        let user = match rows.first() {
            Some(row) => accept_caller(state, token, row).await?,
            // Either the token or the `SELECT` matched nothing.
            None => authenticate(state, token).await?,
        };
        Ok((user, rows))
    }
}

pub async fn authenticate(state: &AppState, token: &BearerToken) -> ApiResult<CurrentUser> {
    let statement = bind_token(&CALLER_SQL, state, token, []);
    let row = state.db.query_one_raw(statement).await?.ok_or_else(|| {
        let message = "the token is unknown, revoked or expired";
        ApiError::new(ErrorCode::Unauthenticated, message)
    })?;
    accept_caller(state, token, &row).await
}

/// Selects the [`CallerRow`] of a valid token.
fn select_caller() -> SelectStatement {
    use auth_tokens::Column::{LastUsedAt, TokenHash};

    auth_tokens::Entity::find()
        .select_only()
        .column_as(users::Column::Id, "caller_id")
        .column_as(users::Column::Role, "caller_role")
        .column_as(LastUsedAt, "caller_last_used_at")
        .join(JoinType::InnerJoin, auth_tokens::Relation::User.def())
        .filter(TokenHash.into_expr().eq(Expr::cust("$1")))
        .filter(LastUsedAt.into_expr().gt(Expr::cust("$2")))
        .into_query()
}

fn render_sql(select: &SelectStatement) -> String {
    select.to_string(PostgresQueryBuilder)
}

fn bind_token(
    sql: &str,
    state: &AppState,
    token: &BearerToken,
    values: impl IntoIterator<Item = Value>,
) -> Statement {
    let token_values: [Value; TOKEN_PARAMETER_COUNT] = [
        token.hash.clone().into(),
        (state.clock.now() - TOKEN_IDLE_TIMEOUT).into(),
    ];
    let values = token_values.into_iter().chain(values);
    Statement::from_sql_and_values(DbBackend::Postgres, sql, values)
}

/// Reads the user from `row` and records the use of their token.
async fn accept_caller(
    state: &AppState,
    token: &BearerToken,
    row: &QueryResult,
) -> ApiResult<CurrentUser> {
    let caller = CallerRow::from_query_result(row, "")?;
    let now = state.clock.now();
    if now - caller.caller_last_used_at > LAST_USED_RESOLUTION {
        auth_tokens::Entity::update_many()
            .col_expr(auth_tokens::Column::LastUsedAt, Expr::value(now))
            .filter(auth_tokens::Column::TokenHash.eq(token.hash.clone()))
            .exec(&state.db)
            .await?;
    }
    Ok(CurrentUser {
        id: caller.caller_id,
        role: caller.caller_role,
    })
}
