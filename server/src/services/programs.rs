//! Reads program versions with their prescriptions and exercises.

use sea_orm::sea_query::{Expr, SelectStatement};
use sea_orm::{
    ColumnTrait, Condition, EntityTrait, ExprTrait, FromQueryResult, JoinType, QueryFilter,
    QuerySelect, QueryTrait, RelationTrait, Select,
};
use uuid::Uuid;

use super::access::require_patient_access;
use super::exercises::load_exercises;
use super::sql::equals_literal;
use crate::auth::BearerToken;
use crate::contract::exercises::ExerciseJson;
use crate::contract::programs::{Prescription, Program};
use crate::entities::programs::{self, Column, ProgramStatus};
use crate::entities::{prescriptions, users};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::state::AppState;

#[derive(FromQueryResult)]
struct ProgramRow {
    #[sea_orm(nested)]
    program: programs::Model,
    clinician_name: Option<String>,
}

pub async fn get_program(state: &AppState, program_id: Uuid) -> ApiResult<Program> {
    let select = select_programs().filter(Column::Id.eq(program_id));
    let rows = select.into_model().all(&state.db).await?;
    let program = complete_programs(state, rows).await?.pop();
    program.ok_or_else(|| ApiError::not_found("program"))
}

/// Authenticates `token` and returns the active program if its user may read the patient.
pub async fn find_active_program(
    state: &AppState,
    token: &BearerToken,
    patient_id: Uuid,
) -> ApiResult<Option<Program>> {
    let query = &state.batches.active_program;
    let (user, row) = query.fetch_row(state, token, [patient_id]).await?;
    require_patient_access(&state.db, user, patient_id).await?;
    Ok(complete_programs(state, Vec::from_iter(row)).await?.pop())
}

pub async fn list_programs(
    state: &AppState,
    patient_id: Uuid,
    query: &PageQuery,
) -> ApiResult<Page<Program>> {
    let select = select_programs().filter(Column::PatientId.eq(patient_id));
    let select = query.apply(select, Column::CreatedAt, Column::Id);
    let rows = select.into_model().all(&state.db).await?;
    let programs = complete_programs(state, rows).await?;
    Ok(query.build_page(programs, |program| Cursor {
        time: program.created_at,
        id: program.id,
    }))
}

pub fn is_active_program_of(patient_id: impl Into<Expr>) -> Condition {
    Condition::all()
        .add(Column::PatientId.into_expr().eq(patient_id))
        .add(equals_literal(Column::Status, ProgramStatus::Active))
}

/// The query of [`find_active_program`].
pub fn select_active_program([patient_id]: [Expr; 1]) -> SelectStatement {
    select_programs()
        .filter(is_active_program_of(patient_id))
        .into_query()
}

/// Selects the columns of [`ProgramRow`].
fn select_programs() -> Select<programs::Entity> {
    programs::Entity::find()
        .column_as(users::Column::DisplayName, "clinician_name")
        .join(JoinType::LeftJoin, programs::Relation::Clinician.def())
}

/// Adds the prescriptions and their exercises to each row.
async fn complete_programs(state: &AppState, rows: Vec<ProgramRow>) -> ApiResult<Vec<Program>> {
    let programs: Vec<&programs::Model> = rows.iter().map(|row| &row.program).collect();
    let cache = &state.prescription_cache;
    let prescription_lists = cache.load_prescriptions(&state.db, &programs).await?;
    let exercise_ids: Vec<Uuid> = prescription_lists
        .iter()
        .flat_map(|list| list.iter().map(|prescription| prescription.exercise_id))
        .collect();
    let mut exercises = load_exercises(&state.db, &exercise_ids).await?.into_iter();
    let programs = rows.into_iter().zip(prescription_lists).map(|(row, list)| {
        let prescriptions = list.iter().zip(&mut exercises).map(build_prescription);
        build_program(row, prescriptions.collect())
    });
    Ok(programs.collect())
}

fn build_program(row: ProgramRow, prescriptions: Vec<Prescription>) -> Program {
    let program = row.program;
    Program {
        id: program.id,
        series_id: program.series_id,
        version: program.version,
        patient_id: program.patient_id,
        clinician_id: program.clinician_id,
        clinician_name: row.clinician_name,
        status: program.status,
        name: program.name,
        weekdays: program.weekdays,
        sessions_per_day: program.sessions_per_day,
        precautions: program.precautions,
        start_date: program.start_date,
        effective_from: program.effective_from,
        created_at: program.created_at,
        prescriptions,
    }
}

fn build_prescription(
    (prescription, exercise): (&prescriptions::Model, ExerciseJson),
) -> Prescription {
    Prescription {
        id: prescription.id,
        prescription_key: prescription.prescription_key,
        exercise_id: prescription.exercise_id,
        order: prescription.sort_order,
        sets: prescription.sets,
        reps: prescription.reps,
        hold_seconds: prescription.hold_seconds,
        body_side: prescription.body_side,
        resistance: prescription.resistance.clone(),
        rest_seconds: prescription.rest_seconds,
        note: prescription.note.clone(),
        progression_enabled: prescription.progression_enabled,
        exercise,
    }
}
