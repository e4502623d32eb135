//! Small pieces that several services' queries share.

use std::collections::HashMap;
use std::hash::Hash;

use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{ColumnTrait, DbBackend, Statement, Value};

/// Compares with a literal, because PostgreSQL's cached plans use a partial index only when its
/// predicate is not a parameter.
pub fn equals_literal(column: impl ColumnTrait, value: impl Into<Value>) -> Expr {
    Expr::col(column.as_column_ref()).eq(Expr::Constant(value.into()))
}

/// For lateral joins, which read better as SQL than through the query builder.
pub fn build_statement(sql: &str, values: impl IntoIterator<Item = Value>) -> Statement {
    Statement::from_sql_and_values(DbBackend::Postgres, sql, values)
}

/// Groups the rows of one query by their parent's key, keeping their order.
pub fn group_rows<K: Eq + Hash, V>(rows: impl IntoIterator<Item = (K, V)>) -> HashMap<K, Vec<V>> {
    let mut groups: HashMap<K, Vec<V>> = HashMap::new();
    for (key, value) in rows {
        groups.entry(key).or_default().push(value);
    }
    groups
}
