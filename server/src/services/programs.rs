//! Reads program versions with their prescriptions and exercises.

use sea_orm::sea_query::IntoCondition;
use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, DerivePartialModel, EntityTrait, JoinType,
    QueryFilter, QueryOrder, QuerySelect, RelationTrait,
};
use uuid::Uuid;

use super::sql::equals_literal;
use crate::contract::programs::{Prescription, Program};
use crate::entities::programs::{self, ProgramStatus};
use crate::entities::{exercises, prescriptions, users};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Cursor, Page, PageQuery};

#[derive(DerivePartialModel)]
#[sea_orm(entity = "prescriptions::Entity")]
struct PrescriptionRow {
    #[sea_orm(nested)]
    prescription: prescriptions::Model,
    #[sea_orm(nested)]
    exercise: exercises::Model,
    #[sea_orm(nested)]
    program: programs::Model,
    #[sea_orm(from_expr = "users::Column::DisplayName")]
    clinician_name: Option<String>,
}

pub async fn get_program(db: &impl ConnectionTrait, program_id: Uuid) -> ApiResult<Program> {
    let mut programs = load_programs(db, programs::Column::Id.eq(program_id)).await?;
    programs.pop().ok_or_else(|| ApiError::not_found("program"))
}

pub async fn find_active_program(
    db: &impl ConnectionTrait,
    patient_id: Uuid,
) -> ApiResult<Option<Program>> {
    Ok(load_programs(db, is_active_program_of(patient_id))
        .await?
        .pop())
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
    let programs = load_programs(db, programs::Column::Id.is_in(program_ids)).await?;
    Ok(query.build_page(programs, |program| Cursor {
        time: program.created_at,
        id: program.id,
    }))
}

pub fn is_active_program_of(patient_id: Uuid) -> Condition {
    Condition::all()
        .add(programs::Column::PatientId.eq(patient_id))
        .add(equals_literal(
            programs::Column::Status,
            ProgramStatus::Active,
        ))
}

/// Loads the matching programs in one query, newest first.
async fn load_programs(
    db: &impl ConnectionTrait,
    condition: impl IntoCondition,
) -> ApiResult<Vec<Program>> {
    let rows: Vec<PrescriptionRow> = prescriptions::Entity::find()
        .join(JoinType::InnerJoin, prescriptions::Relation::Program.def())
        .join(JoinType::InnerJoin, prescriptions::Relation::Exercise.def())
        .join(JoinType::LeftJoin, programs::Relation::Clinician.def())
        .filter(condition)
        .order_by_desc(programs::Column::CreatedAt)
        .order_by_desc(programs::Column::Id)
        .order_by_asc(prescriptions::Column::SortOrder)
        .into_partial_model()
        .all(db)
        .await?;
    let mut programs: Vec<Program> = Vec::new();
    for row in rows {
        let prescription = build_prescription(row.prescription, row.exercise);
        match programs.last_mut() {
            Some(program) if program.id == row.program.id => {
                program.prescriptions.push(prescription)
            }
            _ => programs.push(build_program(row.program, row.clinician_name, prescription)),
        }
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

fn build_prescription(
    prescription: prescriptions::Model,
    exercise: exercises::Model,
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
        resistance: prescription.resistance,
        rest_seconds: prescription.rest_seconds,
        note: prescription.note,
        progression_enabled: prescription.progression_enabled,
        exercise: exercise.into(),
    }
}
