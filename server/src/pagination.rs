//! Keyset pagination for histories, newest first.

use chrono::{DateTime, Utc};
use garde::Validate;
use sea_orm::sea_query::{Expr, ExprTrait, Func};
use sea_orm::{
    ColumnTrait, Condition, EntityTrait, QueryFilter, QueryOrder, QuerySelect, QueryTrait, Select,
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::validation::in_range;

const DEFAULT_PAGE_SIZE: u16 = 30;

/// The sort key of the last item of a page.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize)]
#[serde(try_from = "String")]
pub struct Cursor {
    pub time: DateTime<Utc>,
    pub id: Uuid,
}

impl Cursor {
    fn encode(self) -> String {
        format!("{}_{}", self.time.timestamp_micros(), self.id)
    }

    fn decode(text: &str) -> Option<Self> {
        let (micros, id) = text.split_once('_')?;
        let micros: i64 = micros.parse().ok().filter(|micros| *micros >= 0)?;
        Some(Self {
            time: DateTime::from_timestamp_micros(micros)?,
            id: id.parse().ok()?,
        })
    }
}

impl TryFrom<String> for Cursor {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        Self::decode(&text).ok_or("cursor must be the nextCursor of an earlier page")
    }
}

#[derive(Debug, Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    #[garde(skip)]
    #[param(value_type = Option<String>, pattern = "^[0-9]+_[0-9a-f-]{36}$")]
    pub cursor: Option<Cursor>,
    /// The page size; 30 by default.
    #[garde(custom(in_range(1, 100)))]
    #[param(minimum = 1, maximum = 100)]
    pub limit: Option<u16>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// Null on the last page.
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    pub fn map<U>(self, convert: impl FnMut(T) -> U) -> Page<U> {
        Page {
            items: self.items.into_iter().map(convert).collect(),
            next_cursor: self.next_cursor,
        }
    }
}

impl PageQuery {
    fn page_size(&self) -> u16 {
        self.limit.unwrap_or(DEFAULT_PAGE_SIZE)
    }

    /// Restricts `select` to this page plus one row, which shows whether another page follows.
    pub fn apply<S, C>(&self, select: S, time_column: C, id_column: C) -> S
    where
        S: QueryFilter + QueryOrder + QuerySelect,
        C: ColumnTrait,
    {
        let before_cursor = self.cursor.map(|cursor| {
            Condition::all().add(time_column.lte(cursor.time)).add(
                Condition::any()
                    .add(time_column.lt(cursor.time))
                    .add(id_column.lt(cursor.id)),
            )
        });
        select
            .filter(Condition::all().add_option(before_cursor))
            .order_by_desc(time_column)
            .order_by_desc(id_column)
            .limit(u64::from(self.page_size()) + 1)
    }

    /// Matches the rows of `select` that are new enough to be on this page. An index that ends in
    /// `time_column` answers this alone, so a query that merges several ranges of that index reads
    /// only a page of rows from the table.
    pub fn build_time_bound<E: EntityTrait>(
        &self,
        select: Select<E>,
        time_column: E::Column,
    ) -> Expr {
        let before_cursor = self.cursor.map(|cursor| time_column.lt(cursor.time));
        let time_after_page = select
            .select_only()
            .column(time_column)
            .filter(Condition::all().add_option(before_cursor))
            .order_by_desc(time_column)
            .offset(u64::from(self.page_size()))
            .limit(1)
            .into_query();
        let bound = Func::coalesce([time_after_page.into(), Expr::cust("'-infinity'")]);
        time_column.into_expr().gte(bound)
    }

    /// Builds the page from the rows of a query that went through [`Self::apply`].
    pub fn build_page<T>(&self, mut rows: Vec<T>, get_cursor: impl Fn(&T) -> Cursor) -> Page<T> {
        let page_size = usize::from(self.page_size());
        let has_next_page = rows.len() > page_size;
        rows.truncate(page_size);
        let last_row = rows.last().filter(|_| has_next_page);
        Page {
            next_cursor: last_row.map(|row| get_cursor(row).encode()),
            items: rows,
        }
    }
}
