use chrono::{DateTime, Utc};
use sea_orm::ActiveValue::{Set, Unchanged};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DerivePartialModel, EntityTrait,
    IntoActiveModel, JoinType, QueryFilter, QueryOrder, QuerySelect, RelationTrait, Select,
    TransactionTrait,
};
use uuid::Uuid;

use super::access::build_id_conflict;
use super::logs::select_logs;
use super::sql::group_rows;
use super::{access, links, recommendation_updates};
use crate::contract::sessions::{ExerciseLog, SaveSessionRequest, Session};
use crate::entities::sessions::{self, SessionStatus};
use crate::entities::{exercise_logs, prescriptions, programs};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::rules::records::resolve_session_status;
use crate::state::AppState;

#[derive(DerivePartialModel)]
#[sea_orm(entity = "sessions::Entity")]
struct SessionRow {
    #[sea_orm(nested)]
    session: sessions::Model,
    #[sea_orm(from_expr = "programs::Column::Name")]
    program_name: String,
    #[sea_orm(from_expr = "programs::Column::Version")]
    program_version: i32,
    #[sea_orm(from_expr = "programs::Column::ExerciseCount")]
    exercise_count: i16,
}

/// Creates the session or moves its status forwards. Archived versions and ended links are accepted.
pub async fn save_session(
    state: &AppState,
    patient_id: Uuid,
    id: Uuid,
    request: SaveSessionRequest,
) -> ApiResult<Session> {
    let now = state.clock.now();
    let status = request.status;
    let txn = state.db.begin().await?;
    access::lock_patient(&txn, patient_id).await?;
    let stored = sessions::Entity::find_by_id(id).one(&txn).await?;
    let get_end_time = |started_at: DateTime<Utc>| {
        let ended_at = request.ended_at.unwrap_or(now).min(now).max(started_at);
        (status != SessionStatus::InProgress).then_some(ended_at)
    };
    let has_changed = match stored {
        Some(stored) if stored.patient_id != patient_id => return Err(build_id_conflict()),
        Some(stored) if stored.status >= status => false,
        Some(stored) => {
            let changes = sessions::ActiveModel {
                id: Unchanged(id),
                status: Set(status),
                ended_at: Set(get_end_time(stored.started_at)),
                ..Default::default()
            };
            changes.update(&txn).await?;
            true
        }
        None => {
            programs::Entity::find_by_id(request.program_id)
                .filter(programs::Column::PatientId.eq(patient_id))
                .one(&txn)
                .await?
                .ok_or_else(|| ApiError::not_found("program").with_field("programId"))?;
            let started_at = request.started_at.min(now);
            let session = sessions::Model {
                id,
                patient_id,
                program_id: request.program_id,
                status,
                scheduled_date: request.scheduled_date,
                started_at,
                ended_at: get_end_time(started_at),
            };
            session.into_active_model().insert(&txn).await?;
            true
        }
    };
    if has_changed && status == SessionStatus::Completed {
        recommendation_updates::evaluate_active_program(&txn, now, patient_id).await?;
    }
    if has_changed && status != SessionStatus::InProgress {
        links::publish_patient_change(&txn, patient_id).await?;
    }
    let session = get_session(&txn, now, id).await?;
    txn.commit().await?;
    Ok(session)
}

pub async fn get_session(
    db: &impl ConnectionTrait,
    now: DateTime<Utc>,
    id: Uuid,
) -> ApiResult<Session> {
    let mut sessions = load_sessions(db, now, sessions::Entity::find_by_id(id)).await?;
    sessions.pop().ok_or_else(|| ApiError::not_found("session"))
}

pub async fn list_sessions(
    state: &AppState,
    patient_id: Uuid,
    query: &PageQuery,
) -> ApiResult<Page<Session>> {
    let select = sessions::Entity::find().filter(sessions::Column::PatientId.eq(patient_id));
    let select = query.apply(select, sessions::Column::StartedAt, sessions::Column::Id);
    let sessions = load_sessions(&state.db, state.clock.now(), select).await?;
    Ok(query.build_page(sessions, |session| Cursor {
        time: session.started_at,
        id: session.id,
    }))
}

/// Loads the selected sessions with their logs, in two queries.
pub async fn load_sessions(
    db: &impl ConnectionTrait,
    now: DateTime<Utc>,
    select: Select<sessions::Entity>,
) -> ApiResult<Vec<Session>> {
    let rows: Vec<SessionRow> = select
        .join(JoinType::InnerJoin, sessions::Relation::Program.def())
        .into_partial_model()
        .all(db)
        .await?;
    let logs: Vec<ExerciseLog> = select_logs()
        .filter(exercise_logs::Column::SessionId.eq_any(rows.iter().map(|row| row.session.id)))
        .order_by_asc(prescriptions::Column::SortOrder)
        .into_model()
        .all(db)
        .await?;
    let mut logs_by_session = group_rows(logs.into_iter().map(|log| (log.session_id, log)));
    let sessions = rows.into_iter().map(|row| {
        let session = row.session;
        let logs = logs_by_session.remove(&session.id).unwrap_or_default();
        let last_logged_at = logs.iter().map(|log| log.logged_at).max();
        Session {
            id: session.id,
            patient_id: session.patient_id,
            program_id: session.program_id,
            program_name: row.program_name,
            program_version: row.program_version,
            status: resolve_session_status(session.status, session.started_at, last_logged_at, now),
            scheduled_date: session.scheduled_date,
            started_at: session.started_at,
            ended_at: session.ended_at,
            exercise_count: row.exercise_count,
            logs,
        }
    });
    Ok(sessions.collect())
}
