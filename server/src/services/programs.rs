//! Reads program versions with their prescriptions and exercises.

use sea_orm::sea_query::{Expr, IntoCondition, SelectStatement};
use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, EntityTrait, ExprTrait, FromQueryResult, JoinType,
    PartialModelTrait, QueryFilter, QueryOrder, QueryResult, QuerySelect, QueryTrait,
    RelationTrait, Select,
};
use uuid::Uuid;

use super::access::require_patient_access;
use super::exercises::load_exercises;
use super::sql::equals_literal;
use crate::auth::BearerToken;
use crate::contract::exercises::Exercise;
use crate::contract::programs::{Prescription, Program};
use crate::entities::programs::{self, ProgramStatus};
use crate::entities::{prescriptions, users};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::state::AppState;

const PROGRAM_PREFIX: &str = "p_";

pub fn select_active_program([patient_id]: [Expr; 1]) -> SelectStatement {
    select_prescriptions()
        .filter(is_active_program_of(patient_id))
        .into_query()
}

pub async fn get_program(db: &impl ConnectionTrait, program_id: Uuid) -> ApiResult<Program> {
    let mut programs = load_programs(db, programs::Column::Id.eq(program_id)).await?;
    programs.pop().ok_or_else(|| ApiError::not_found("program"))
}

/// Authenticates `token` and returns the active program if its user may read the patient.
pub async fn find_active_program(
    state: &AppState,
    token: &BearerToken,
    patient_id: Uuid,
) -> ApiResult<Option<Program>> {
    let query = &state.batches.active_program;
    let (user, rows) = query.fetch_rows(state, token, [patient_id]).await?;
    require_patient_access(&state.db, user, patient_id).await?;
    Ok(decode_programs(&state.db, &rows).await?.pop())
}

pub async fn list_programs(
    db: &impl ConnectionTrait,
    patient_id: Uuid,
    query: &PageQuery,
) -> ApiResult<Page<Program>> {
    let select = programs::Entity::find()
        .select_only()
        .column(programs::Column::Id)
        .filter(programs::Column::PatientId.eq(patient_id));
    let program_ids: Vec<Uuid> = query
        .apply(select, programs::Column::CreatedAt, programs::Column::Id)
        .into_tuple()
        .all(db)
        .await?;
    let programs = load_programs(db, programs::Column::Id.eq_any(program_ids)).await?;
    Ok(query.build_page(programs, |program| Cursor {
        time: program.created_at,
        id: program.id,
    }))
}

pub fn is_active_program_of(patient_id: impl Into<Expr>) -> Condition {
    Condition::all()
        .add(programs::Column::PatientId.into_expr().eq(patient_id))
        .add(equals_literal(
            programs::Column::Status,
            ProgramStatus::Active,
        ))
}

/// Loads the matching programs, newest first.
async fn load_programs(
    db: &impl ConnectionTrait,
    condition: impl IntoCondition,
) -> ApiResult<Vec<Program>> {
    let select = select_prescriptions()
        .filter(condition)
        .order_by_desc(programs::Column::CreatedAt)
        .order_by_desc(programs::Column::Id)
        .into_query();
    decode_programs(db, &db.query_all(&select).await?).await
}

/// Selects a row for each prescription, with its program.
fn select_prescriptions() -> Select<prescriptions::Entity> {
    let select = prescriptions::Entity::find()
        .column_as(users::Column::DisplayName, "clinician_name")
        .join(JoinType::InnerJoin, prescriptions::Relation::Program.def())
        .join(JoinType::LeftJoin, programs::Relation::Clinician.def());
    programs::Model::select_cols_nested(select, Some(PROGRAM_PREFIX), None)
}

/// Reads rows of [`select_prescriptions`] that are grouped by program, and adds their exercises.
async fn decode_programs(
    db: &impl ConnectionTrait,
    rows: &[QueryResult],
) -> ApiResult<Vec<Program>> {
    let models: Vec<prescriptions::Model> = rows
        .iter()
        .map(|row| prescriptions::Model::from_query_result(row, ""))
        .collect::<Result<_, _>>()?;
    let exercise_ids: Vec<Uuid> = models.iter().map(|model| model.exercise_id).collect();
    let exercises = load_exercises(db, &exercise_ids).await?;
    let mut programs: Vec<Program> = Vec::new();
    for ((row, model), exercise) in rows.iter().zip(models).zip(exercises) {
        let program_id = model.program_id;
        let prescription = build_prescription(model, exercise);
        match programs.last_mut() {
            Some(program) if program.id == program_id => program.prescriptions.push(prescription),
            _ => programs.push(build_program(
                programs::Model::from_query_result(row, PROGRAM_PREFIX)?,
                row.try_get("", "clinician_name")?,
                prescription,
            )),
        }
    }
    for program in &mut programs {
        program
            .prescriptions
            .sort_by_key(|prescription| prescription.order);
    }
    Ok(programs)
}

fn build_program(
    program: programs::Model,
    clinician_name: Option<String>,
    first_prescription: Prescription,
) -> Program {
    Program {
        id: program.id,
        series_id: program.series_id,
        version: program.version,
        patient_id: program.patient_id,
        clinician_id: program.clinician_id,
        clinician_name,
        status: program.status,
        name: program.name,
        weekdays: program.weekdays,
        sessions_per_day: program.sessions_per_day,
        precautions: program.precautions,
        start_date: program.start_date,
        effective_from: program.effective_from,
        created_at: program.created_at,
        prescriptions: vec![first_prescription],
    }
}

fn build_prescription(prescription: prescriptions::Model, exercise: Exercise) -> Prescription {
    Prescription {
        id: prescription.id,
        prescription_key: prescription.prescription_key,
        exercise_id: prescription.exercise_id,
        order: prescription.sort_order,
        sets: prescription.sets,
        reps: prescription.reps,
        hold_seconds: prescription.hold_seconds,
        body_side: prescription.body_side,
        resistance: prescription.resistance,
        rest_seconds: prescription.rest_seconds,
        note: prescription.note,
        progression_enabled: prescription.progression_enabled,
        exercise,
    }
}
