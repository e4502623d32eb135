//! Queries that check the bearer token in the same round trip as their own work.

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseConnection, DbBackend, DbErr, EntityTrait,
    FromQueryResult, QueryFilter, QueryResult, Statement, Value,
    sea_query::{Expr, PostgresQueryBuilder, SelectStatement},
};
use uuid::Uuid;

use super::{BearerToken, CurrentUser, TOKEN_IDLE_TIMEOUT};
use crate::{
    batch::Batcher,
    entities::{auth_tokens, users::Role},
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

/// `last_used_at` is written at most this often, so that reads stay reads.
const LAST_USED_RESOLUTION: TimeDelta = TimeDelta::hours(12);

#[derive(FromQueryResult)]
struct CallerRow {
    caller_id: Uuid,
    caller_role: Role,
    caller_last_used_at: DateTime<Utc>,
}

struct Lookup<const ID_COUNT: usize> {
    token_hash: Vec<u8>,
    ids: [Uuid; ID_COUNT],
}

/// A `SELECT` of at most one row for a hot route, with `ID_COUNT` ids as its parameters. It saves
/// the round trip of [`authenticate`], and concurrent requests share one statement. It does not
/// authorize: the caller checks the user's access to the row.
pub struct AuthenticatedQuery<const ID_COUNT: usize> {
    batcher: Batcher<Lookup<ID_COUNT>, Option<QueryResult>>,
}

impl<const ID_COUNT: usize> AuthenticatedQuery<ID_COUNT> {
    /// `build_select` gets an expression for each id of [`Self::fetch_row`].
    pub fn start(
        db: &DatabaseConnection,
        build_select: impl FnOnce([Expr; ID_COUNT]) -> SelectStatement,
    ) -> Self {
        let ids = std::array::from_fn(|index| Expr::cust(format!("lookup.id_{index}")));
        let sql = render_sql(&build_select(ids), ID_COUNT);
        let db = db.clone();
        Self {
            batcher: Batcher::start(move |lookups| run_lookups(db.clone(), sql.clone(), lookups)),
        }
    }

    /// Returns the token's user and the row, or 401 if the token is not valid.
    pub async fn fetch_row<Row: FromQueryResult>(
        &self,
        state: &AppState,
        token: &BearerToken,
        ids: [Uuid; ID_COUNT],
    ) -> ApiResult<(CurrentUser, Option<Row>)> {
        Ok(match self.submit_lookup(token, ids).await? {
            Some(row) => (
                accept_caller(state, token, &row).await?,
                Some(Row::from_query_result(&row, "")?),
            ),
            // Either the token or the `SELECT` matched nothing.
            None => (authenticate(state, token).await?, None),
        })
    }

    async fn submit_lookup(
        &self,
        token: &BearerToken,
        ids: [Uuid; ID_COUNT],
    ) -> Result<Option<QueryResult>, DbErr> {
        let token_hash = token.hash.clone();
        self.batcher.submit(Lookup { token_hash, ids }).await
    }
}

/// Starts the query of [`authenticate`], which selects nothing but the caller.
pub fn start_caller_query(db: &DatabaseConnection) -> AuthenticatedQuery<0> {
    AuthenticatedQuery::start(db, |[]| SelectStatement::new())
}

pub async fn authenticate(state: &AppState, token: &BearerToken) -> ApiResult<CurrentUser> {
    let row = state.batches.caller.submit_lookup(token, []).await?;
    accept_caller(state, token, &row.ok_or_else(build_refusal)?).await
}

/// Renders a statement that runs `select` for each element of its arrays: the token hashes in `$1`,
/// and an array for each id after it.
fn render_sql(select: &SelectStatement, id_count: usize) -> String {
    let id_arrays: String = (0..id_count)
        .map(|index| format!(", ${}::uuid[]", index + 2))
        .collect();
    let id_names: String = (0..id_count).map(|index| format!("id_{index}, ")).collect();
    let select = select.to_string(PostgresQueryBuilder);
    // OFFSET 0 keeps each subquery an index lookup, whatever the size of its tables when planned.
    format!(
        "SELECT lookup_number, caller.*, selected.*
         FROM unnest($1::bytea[]{id_arrays}) WITH ORDINALITY lookup (token_hash, {id_names}lookup_number),
         LATERAL (
             SELECT users.id AS caller_id, role AS caller_role, last_used_at AS caller_last_used_at
             FROM auth_tokens JOIN users ON users.id = user_id
             WHERE auth_tokens.token_hash = lookup.token_hash OFFSET 0
         ) caller,
         LATERAL ({select} OFFSET 0) selected"
    )
}

/// Returns the row of each lookup.
async fn run_lookups<const ID_COUNT: usize>(
    db: DatabaseConnection,
    sql: String,
    lookups: Vec<Lookup<ID_COUNT>>,
) -> Result<Vec<Option<QueryResult>>, DbErr> {
    let mut rows: Vec<Option<QueryResult>> = lookups.iter().map(|_| None).collect();
    let id_arrays: [Vec<Uuid>; ID_COUNT] =
        std::array::from_fn(|index| lookups.iter().map(|lookup| lookup.ids[index]).collect());
    let token_hashes: Vec<Vec<u8>> = lookups
        .into_iter()
        .map(|lookup| lookup.token_hash)
        .collect();
    let values = std::iter::once(token_hashes.into()).chain(id_arrays.map(Value::from));
    let statement = Statement::from_sql_and_values(DbBackend::Postgres, sql, values);
    for row in db.query_all_raw(statement).await? {
        let lookup_number: i64 = row.try_get("", "lookup_number")?;
        rows[lookup_number as usize - 1] = Some(row);
    }
    Ok(rows)
}

/// Reads the user from `row` unless their token has expired, and records its use.
async fn accept_caller(
    state: &AppState,
    token: &BearerToken,
    row: &QueryResult,
) -> ApiResult<CurrentUser> {
    let caller = CallerRow::from_query_result(row, "")?;
    let now = state.clock.now();
    let idle_time = now - caller.caller_last_used_at;
    if idle_time >= TOKEN_IDLE_TIMEOUT {
        return Err(build_refusal());
    }
    if idle_time > LAST_USED_RESOLUTION {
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

fn build_refusal() -> ApiError {
    let message = "the token is unknown, revoked or expired";
    ApiError::new(ErrorCode::Unauthenticated, message)
}
