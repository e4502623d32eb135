//! Saves what a clinician entered in the program builder.

use std::collections::HashSet;

use chrono::{DateTime, NaiveDate, Utc};
use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, DatabaseTransaction, EntityTrait, QueryFilter,
    QuerySelect, TransactionTrait,
};
use uuid::Uuid;

use super::access::build_id_conflict;
use super::access::lock_linked_patient;
use super::program_versions::{Version, activate_version, find_active_version};
use super::programs::get_program;
use crate::contract::programs::{
    AssignProgramRequest, ExerciseDose, PrescriptionInput, Program, ProgramInput,
    ReviseProgramRequest,
};
use crate::entities::programs::{self, ProgramStatus};
use crate::entities::{exercises, prescriptions, users};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::rules::schedule::get_local_date;
use crate::state::AppState;

const MAX_START_DATE_DISTANCE_DAYS: i64 = 366;

/// Assigns version 1 of a new program, which replaces the active one.
pub async fn assign_program(
    state: &AppState,
    clinician_id: Uuid,
    patient_id: Uuid,
    request: AssignProgramRequest,
) -> ApiResult<Program> {
    let txn = state.db.begin().await?;
    let patient = lock_linked_patient(&txn, clinician_id, patient_id, "patient").await?;
    let save = Save {
        id: request.id,
        clinician_id,
        patient,
        now: state.clock.now(),
    };
    if !save.is_repeat(&txn).await? {
        let active = find_active_version(&txn, patient_id).await?;
        if active.as_ref().map(|version| version.program.id) != request.replaced_program_id {
            return Err(build_conflict("replacedProgramId"));
        }
        save.store(&txn, request.program, active.as_ref(), None)
            .await?;
    }
    txn.commit().await?;
    get_program(state, request.id).await
}

/// Creates the next version of the program that `program_id` is a version of.
pub async fn revise_program(
    state: &AppState,
    clinician_id: Uuid,
    program_id: Uuid,
    request: ReviseProgramRequest,
) -> ApiResult<Program> {
    let txn = state.db.begin().await?;
    let program = programs::Entity::find_by_id(program_id)
        .one(&txn)
        .await?
        .ok_or_else(|| ApiError::not_found("program"))?;
    let patient = lock_linked_patient(&txn, clinician_id, program.patient_id, "program").await?;
    let save = Save {
        id: request.id,
        clinician_id,
        patient,
        now: state.clock.now(),
    };
    if !save.is_repeat(&txn).await? {
        let base = find_active_version(&txn, program.patient_id)
            .await?
            .filter(|active| active.program.series_id == program.series_id)
            .filter(|active| active.program.version == request.base_version)
            .ok_or_else(|| build_conflict("baseVersion"))?;
        save.store(&txn, request.program, Some(&base), Some(&base))
            .await?;
    }
    txn.commit().await?;
    get_program(state, request.id).await
}

/// Fails unless every exercise is built in or the clinician's own. `get_field` names an index.
pub async fn require_usable_exercises(
    db: &impl ConnectionTrait,
    clinician_id: Uuid,
    doses: &[&ExerciseDose],
    get_field: impl Fn(usize) -> String,
) -> ApiResult<()> {
    let usable_ids: Vec<Uuid> = exercises::Entity::find()
        .select_only()
        .column(exercises::Column::Id)
        .filter(exercises::Column::Id.is_in(doses.iter().map(|dose| dose.exercise_id)))
        .filter(
            Condition::any()
                .add(exercises::Column::IsBuiltIn.eq(true))
                .add(exercises::Column::OwnerId.eq(clinician_id)),
        )
        .into_tuple()
        .all(db)
        .await?;
    match doses
        .iter()
        .position(|dose| !usable_ids.contains(&dose.exercise_id))
    {
        Some(index) => Err(ApiError::invalid_field(
            &get_field(index),
            "is not in the clinician's library",
        )),
        None => Ok(()),
    }
}

/// One save by a clinician, under the patient's lock.
struct Save {
    id: Uuid,
    clinician_id: Uuid,
    patient: users::Model,
    now: DateTime<Utc>,
}

impl Save {
    async fn is_repeat(&self, txn: &DatabaseTransaction) -> ApiResult<bool> {
        match programs::Entity::find_by_id(self.id).one(txn).await? {
            Some(program) if program.patient_id != self.patient.id => Err(build_id_conflict()),
            program => Ok(program.is_some()),
        }
    }

    /// `base` is the version that `input` edits; `None` starts a new program.
    async fn store(
        &self,
        txn: &DatabaseTransaction,
        mut input: ProgramInput,
        active: Option<&Version>,
        base: Option<&Version>,
    ) -> ApiResult<()> {
        let base_program = base.map(|version| &version.program);
        let today = get_local_date(self.now, &self.patient.time_zone);
        validate_start_date(
            input.start_date,
            base_program.map(|base| base.start_date),
            today,
        )?;
        let doses: Vec<&ExerciseDose> = input.prescriptions.iter().map(|item| &item.dose).collect();
        require_usable_exercises(txn, self.clinician_id, &doses, |index| {
            format!("program.prescriptions[{index}].dose.exerciseId")
        })
        .await?;

        input.weekdays.sort_unstable();
        let prescriptions = build_prescriptions(input.prescriptions, base);
        let program = programs::Model {
            id: self.id,
            series_id: base_program.map_or(self.id, |base| base.series_id),
            version: base_program.map_or(1, |base| base.version + 1),
            patient_id: self.patient.id,
            clinician_id: Some(self.clinician_id),
            status: ProgramStatus::Active,
            name: input.name,
            weekdays: input.weekdays,
            sessions_per_day: input.sessions_per_day.unwrap_or(1),
            precautions: input.precautions,
            exercise_count: i16::try_from(prescriptions.len()).map_err(ApiError::internal)?,
            start_date: input.start_date,
            effective_from: input.start_date,
            effective_to: None,
            created_at: self.now,
        };
        activate_version(
            txn,
            self.now,
            &self.patient,
            active,
            Version {
                program,
                prescriptions,
            },
        )
        .await
    }
}

fn validate_start_date(
    start_date: NaiveDate,
    base_start_date: Option<NaiveDate>,
    today: NaiveDate,
) -> ApiResult<()> {
    let reason = match base_start_date {
        Some(base) if base == start_date => return Ok(()),
        Some(base) if base < today => format!("is fixed at {base}, which has passed"),
        _ if (start_date - today).num_days().abs() > MAX_START_DATE_DISTANCE_DAYS => {
            format!(
                "must be within {MAX_START_DATE_DISTANCE_DAYS} days of {today}, got {start_date}"
            )
        }
        _ => return Ok(()),
    };
    Err(ApiError::invalid_field("program.startDate", &reason))
}

/// A key carries over once, and only for the exercise that it had in `base`.
fn build_prescriptions(
    inputs: Vec<PrescriptionInput>,
    base: Option<&Version>,
) -> Vec<prescriptions::Model> {
    let mut available_keys: HashSet<(Uuid, Uuid)> = base
        .iter()
        .flat_map(|version| &version.prescriptions)
        .map(|prescription| (prescription.prescription_key, prescription.exercise_id))
        .collect();
    (0..)
        .zip(inputs)
        .map(|(sort_order, input)| prescriptions::Model {
            id: Uuid::nil(),
            program_id: Uuid::nil(),
            prescription_key: input
                .prescription_key
                .filter(|key| available_keys.remove(&(*key, input.dose.exercise_id)))
                .unwrap_or_else(Uuid::now_v7),
            exercise_id: input.dose.exercise_id,
            sort_order,
            sets: input.dose.sets,
            reps: input.dose.reps,
            hold_seconds: input.dose.hold_seconds,
            body_side: input.dose.body_side,
            resistance: input.dose.resistance,
            rest_seconds: input.dose.rest_seconds,
            note: input.note,
            progression_enabled: input.progression_enabled.unwrap_or(true),
        })
        .collect()
}

fn build_conflict(field: &str) -> ApiError {
    let message = format!("{field} is not the patient's active program version");
    ApiError::new(ErrorCode::VersionConflict, message).with_field(field)
}
