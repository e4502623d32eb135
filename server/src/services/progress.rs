//! Reads the schedule ranges and session summaries behind adherence and streak.

use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, Utc};
use sea_orm::sea_query::extension::postgres::PgFunc;
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, EntityTrait, FromQueryResult, QueryFilter, QueryOrder,
    Select,
};
use uuid::Uuid;

use super::sql::build_statement;
use crate::contract::progress::{Progress, SessionSummary};
use crate::entities::programs::{self, Column};
use crate::entities::sessions::SessionStatus;
use crate::error::ApiResult;
use crate::rules::records::{has_enough_exercises_to_count, resolve_session_status};

const SESSION_SUMMARIES: &str = "
    SELECT s.id, s.patient_id, s.program_id, s.scheduled_date, s.status, s.started_at,
           (SELECT exercise_count FROM programs WHERE id = s.program_id), logs.*
    FROM sessions s, LATERAL (
        SELECT (count(*) FILTER (WHERE completed))::smallint AS completed_count,
               max(pain) AS pain, round(avg(rpe), 1)::float8 AS rpe, max(logged_at) AS last_logged_at
        FROM exercise_logs WHERE patient_id = s.patient_id AND session_id = s.id
    ) logs
    WHERE s.patient_id = ANY($1) AND s.scheduled_date >= $2
    ORDER BY s.scheduled_date, s.started_at";

#[derive(FromQueryResult)]
struct SummaryRow {
    id: Uuid,
    patient_id: Uuid,
    program_id: Uuid,
    scheduled_date: NaiveDate,
    status: SessionStatus,
    started_at: DateTime<Utc>,
    exercise_count: i16,
    completed_count: i16,
    pain: Option<i16>,
    rpe: Option<f64>,
    last_logged_at: Option<DateTime<Utc>>,
}

/// Returns the whole history, since a streak has no upper limit.
pub async fn get_progress(
    db: &impl ConnectionTrait,
    now: DateTime<Utc>,
    patient_id: Uuid,
) -> ApiResult<Progress> {
    let first_date = DateTime::UNIX_EPOCH.date_naive();
    let mut progress_by_patient = load_progress(db, now, vec![patient_id], first_date).await?;
    Ok(progress_by_patient.remove(&patient_id).unwrap_or_default())
}

/// Loads the patients' progress from `first_date` on, in two queries.
pub async fn load_progress(
    db: &impl ConnectionTrait,
    now: DateTime<Utc>,
    patient_ids: Vec<Uuid>,
    first_date: NaiveDate,
) -> ApiResult<HashMap<Uuid, Progress>> {
    let programs = select_schedules()
        .filter(Expr::col(Column::PatientId).eq(PgFunc::any(patient_ids.clone())))
        .filter(
            Condition::any()
                .add(Column::EffectiveTo.is_null())
                .add(Column::EffectiveTo.gte(first_date)),
        )
        .order_by_asc(Column::EffectiveFrom)
        .all(db)
        .await?;
    let mut progress_by_patient: HashMap<Uuid, Progress> = HashMap::new();
    for program in programs {
        progress_by_patient
            .entry(program.patient_id)
            .or_default()
            .schedules
            .push(program.into());
    }
    for (patient_id, summary) in load_summaries(db, now, patient_ids, first_date).await? {
        progress_by_patient
            .entry(patient_id)
            .or_default()
            .sessions
            .push(summary);
    }
    Ok(progress_by_patient)
}

/// Whether a session on `date` counts, or will when it ends.
pub async fn has_counting_session(
    db: &impl ConnectionTrait,
    now: DateTime<Utc>,
    patient_id: Uuid,
    date: NaiveDate,
) -> ApiResult<bool> {
    let summaries = load_summaries(db, now, vec![patient_id], date).await?;
    Ok(summaries.iter().any(|(_, summary)| {
        summary.scheduled_date == date
            && has_enough_exercises_to_count(summary.completed_count, summary.exercise_count)
    }))
}

/// Selects the program versions whose weekdays apply on at least one date.
pub fn select_schedules() -> Select<programs::Entity> {
    programs::Entity::find().filter(
        Condition::any()
            .add(Column::EffectiveTo.is_null())
            .add(Expr::col(Column::EffectiveTo).gte(Expr::col(Column::EffectiveFrom))),
    )
}

/// Returns pairs of a patient id and a summary, oldest first.
async fn load_summaries(
    db: &impl ConnectionTrait,
    now: DateTime<Utc>,
    patient_ids: Vec<Uuid>,
    first_date: NaiveDate,
) -> ApiResult<Vec<(Uuid, SessionSummary)>> {
    let statement = build_statement(SESSION_SUMMARIES, [patient_ids.into(), first_date.into()]);
    let rows = SummaryRow::find_by_statement(statement).all(db).await?;
    let summaries = rows.into_iter().map(|row| {
        let summary = SessionSummary {
            id: row.id,
            program_id: row.program_id,
            scheduled_date: row.scheduled_date,
            status: resolve_session_status(row.status, row.started_at, row.last_logged_at, now),
            completed_count: row.completed_count,
            exercise_count: row.exercise_count,
            pain: row.pain,
            rpe: row.rpe,
        };
        (row.patient_id, summary)
    });
    Ok(summaries.collect())
}
