//! Saves exercise logs with their effects, and reads them.

use chrono::{DateTime, Utc};
use sea_orm::sea_query::{Expr, SelectStatement};
use sea_orm::{
    ColumnTrait, ConnectionTrait, DbErr, DerivePartialModel, EntityTrait, ExprTrait, JoinType,
    PartialModelTrait, QueryFilter, QuerySelect, QueryTrait, RelationTrait, Select, SqlErr,
    TransactionTrait,
};
use uuid::Uuid;

use super::access::build_id_conflict;
use super::alerts::{self, HighScore, ScoreSource};
use super::log_storage::{StoredLog, store_log};
use super::{access, recommendation_updates};
use crate::auth::BearerToken;
use crate::contract::sessions::{ExerciseLog, SaveLogRequest, SavedLog};
use crate::entities::exercise_logs::{self, Column};
use crate::entities::exercises;
use crate::entities::prescriptions::{self, BodySide};
use crate::entities::sessions::{self, SessionStatus};
use crate::entities::users::Role;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::rules::records::is_high_pain;
use crate::state::AppState;

/// The session and prescription that a log is for.
#[derive(DerivePartialModel)]
#[sea_orm(entity = "prescriptions::Entity")]
struct LogTarget {
    prescription_key: Uuid,
    sort_order: i16,
    exercise_id: Uuid,
    sets: i16,
    reps: i16,
    hold_seconds: i16,
    body_side: Option<BodySide>,
    #[sea_orm(from_expr = "exercises::Column::Name")]
    exercise_name: String,
    #[sea_orm(from_expr = "sessions::Column::Status")]
    session_status: SessionStatus,
    #[sea_orm(from_expr = "sessions::Column::PatientId")]
    patient_id: Uuid,
}

/// Selects a [`LogTarget`].
pub fn select_log_target([session_id, prescription_id]: [Expr; 2]) -> SelectStatement {
    let sessions_of_program = prescriptions::Entity::belongs_to(sessions::Entity)
        .from(prescriptions::Column::ProgramId)
        .to(sessions::Column::ProgramId);
    let select = prescriptions::Entity::find()
        .select_only()
        .join(JoinType::InnerJoin, prescriptions::Relation::Exercise.def())
        .join(JoinType::InnerJoin, sessions_of_program.into())
        .filter(sessions::Column::Id.into_expr().eq(session_id))
        .filter(prescriptions::Column::Id.into_expr().eq(prescription_id));
    LogTarget::select_cols(select).into_query()
}

/// Authenticates `token`, and creates or replaces the one log of a session and prescription.
pub async fn save_log(
    state: &AppState,
    token: &BearerToken,
    id: Uuid,
    request: SaveLogRequest,
) -> ApiResult<SavedLog> {
    let now = state.clock.now();
    let target = get_target(state, token, &request).await?;
    let log = exercise_logs::Model {
        id,
        patient_id: target.patient_id,
        session_id: request.session_id,
        prescription_id: request.prescription_id,
        revision: request.revision,
        completed: request.completed,
        rpe: request.rpe,
        pain: request.pain,
        note: request.note,
        skip_reason: request.skip_reason.filter(|_| !request.completed),
        logged_at: Ord::min(request.logged_at, now),
    };
    // Two copies of one write can collide on the primary key before the upsert detects its own
    // conflict, so only a second violation means that the id belongs to another log.
    let (stored, clinician_notified) = match commit_log(state, now, &target, &log).await {
        Err(error) if error.code() == ErrorCode::IdConflict => {
            commit_log(state, now, &target, &log).await?
        }
        result => result?,
    };
    Ok(SavedLog {
        log: build_log(stored, target),
        clinician_notified,
    })
}

/// Lists the logs of one prescription across all program versions.
pub async fn list_prescription_logs(
    db: &impl ConnectionTrait,
    patient_id: Uuid,
    prescription_key: Uuid,
    query: &PageQuery,
) -> ApiResult<Page<ExerciseLog>> {
    let has_key = prescriptions::Column::PrescriptionKey.eq(prescription_key);
    let history = exercise_logs::Entity::find()
        .join(
            JoinType::InnerJoin,
            exercise_logs::Relation::Prescription.def(),
        )
        .filter(has_key.clone());
    let select = select_logs()
        .filter(has_key)
        .filter(query.build_time_bound(history, Column::LoggedAt))
        .filter(Column::PatientId.eq(patient_id));
    let logs: Vec<ExerciseLog> = query
        .apply(select, Column::LoggedAt, Column::Id)
        .into_model()
        .all(db)
        .await?;
    Ok(query.build_page(logs, |log| Cursor {
        time: log.logged_at,
        id: log.id,
    }))
}

/// Selects the columns of [`ExerciseLog`].
pub fn select_logs() -> Select<exercise_logs::Entity> {
    use prescriptions::Column::{
        BodySide, ExerciseId, HoldSeconds, PrescriptionKey, Reps, Sets, SortOrder,
    };
    exercise_logs::Entity::find()
        .join(
            JoinType::InnerJoin,
            exercise_logs::Relation::Prescription.def(),
        )
        .join(JoinType::InnerJoin, prescriptions::Relation::Exercise.def())
        .columns([
            PrescriptionKey,
            ExerciseId,
            Sets,
            Reps,
            HoldSeconds,
            BodySide,
        ])
        .column_as(SortOrder, "order")
        .column_as(exercises::Column::Name, "exercise_name")
}

/// Returns the request's session and prescription if they belong to the user of `token`.
async fn get_target(
    state: &AppState,
    token: &BearerToken,
    request: &SaveLogRequest,
) -> ApiResult<LogTarget> {
    let ids = [request.session_id, request.prescription_id];
    let query = &state.batches.log_target;
    let (user, target) = query.fetch_row::<LogTarget>(state, token, ids).await?;
    user.require_role(Role::Patient)?;
    target
        .filter(|target| target.patient_id == user.id)
        .ok_or_else(|| ApiError::not_found("session with this prescription"))
}

/// Returns the stored log, and whether its pain score is in an alert.
async fn commit_log(
    state: &AppState,
    now: DateTime<Utc>,
    target: &LogTarget,
    log: &exercise_logs::Model,
) -> ApiResult<(exercise_logs::Model, bool)> {
    if log.pain.is_some_and(is_high_pain) || target.session_status == SessionStatus::Completed {
        return store_with_side_effects(state, now, target, log).await;
    }
    // An ordinary log takes no lock.
    let stored = state.batches.log_writer.write_log(log).await;
    Ok((stored.map_err(convert_store_error)?, false))
}

/// Stores the log in one transaction with its alert and its effect on recommendations.
async fn store_with_side_effects(
    state: &AppState,
    now: DateTime<Utc>,
    target: &LogTarget,
    log: &exercise_logs::Model,
) -> ApiResult<(exercise_logs::Model, bool)> {
    let (patient_id, high_pain) = (log.patient_id, log.pain.filter(|pain| is_high_pain(*pain)));
    let txn = state.db.begin().await?;
    access::lock_patient(&txn, patient_id).await?;
    let StoredLog {
        log,
        is_new_revision,
    } = store_log(&txn, log).await.map_err(convert_store_error)?;
    let mut clinician_notified = false;
    if let Some(pain) = high_pain {
        let score = HighScore {
            patient_id,
            source: ScoreSource::Session(log.session_id),
            record_id: log.id,
            pain,
            logged_at: log.logged_at,
        };
        clinician_notified = alerts::report_high_score(&txn, now, &score, is_new_revision).await?;
        if is_new_revision {
            recommendation_updates::withdraw_progression(&txn, now, target.prescription_key)
                .await?;
        }
    }
    if is_new_revision && target.session_status == SessionStatus::Completed {
        recommendation_updates::evaluate_active_program(&txn, now, patient_id).await?;
    }
    txn.commit().await?;
    Ok((log, clinician_notified))
}

fn convert_store_error(error: DbErr) -> ApiError {
    if matches!(error.sql_err(), Some(SqlErr::UniqueConstraintViolation(_))) {
        build_id_conflict()
    } else {
        error.into()
    }
}

fn build_log(log: exercise_logs::Model, target: LogTarget) -> ExerciseLog {
    ExerciseLog {
        id: log.id,
        session_id: log.session_id,
        prescription_id: log.prescription_id,
        revision: log.revision,
        completed: log.completed,
        rpe: log.rpe,
        pain: log.pain,
        note: log.note,
        skip_reason: log.skip_reason,
        logged_at: log.logged_at,
        prescription_key: target.prescription_key,
        order: target.sort_order,
        exercise_id: target.exercise_id,
        exercise_name: target.exercise_name,
        sets: target.sets,
        reps: target.reps,
        hold_seconds: target.hold_seconds,
        body_side: target.body_side,
    }
}
