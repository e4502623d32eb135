//! Replaces a patient's active program version. Every caller holds the patient's lock.

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use sea_orm::sea_query::Expr;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, Condition, DatabaseTransaction, EntityTrait, IntoActiveModel,
    QueryFilter, QueryOrder,
};
use uuid::Uuid;

use super::programs::is_active_program_of;
use super::{progress, recommendation_updates};
use crate::entities::programs::{self, ProgramStatus};
use crate::entities::{prescriptions, users};
use crate::error::ApiResult;
use crate::realtime::{self, Event};
use crate::rules::schedule::{self, ONE_DAY};

/// A program version as it is stored.
#[derive(Clone, Debug)]
pub struct Version {
    pub program: programs::Model,
    pub prescriptions: Vec<prescriptions::Model>,
}

pub async fn find_active_version(
    txn: &DatabaseTransaction,
    patient_id: Uuid,
) -> ApiResult<Option<Version>> {
    let select = programs::Entity::find().filter(is_active_program_of(patient_id));
    let Some(program) = select.one(txn).await? else {
        return Ok(None);
    };
    let prescriptions = prescriptions::Entity::find()
        .filter(prescriptions::Column::ProgramId.eq(program.id))
        .order_by_asc(prescriptions::Column::SortOrder)
        .all(txn)
        .await?;
    Ok(Some(Version {
        program,
        prescriptions,
    }))
}

/// Stores `next` as the active version in place of `active`.
///
/// This sets the version's `effective_from` and `created_at`, and its prescriptions' ids.
pub async fn activate_version(
    txn: &DatabaseTransaction,
    now: DateTime<Utc>,
    patient: &users::Model,
    active: Option<&Version>,
    mut next: Version,
) -> ApiResult<()> {
    let today = schedule::get_local_date(now, &patient.time_zone);
    let base = active.map(|version| &version.program);
    let is_continuation = |base: &&programs::Model| {
        base.series_id == next.program.series_id && base.start_date == next.program.start_date
    };
    next.program.effective_from = match base.filter(is_continuation) {
        Some(base) => {
            archive_programs(txn, patient.id, today).await?;
            base.effective_from.max(today + ONE_DAY)
        }
        None => {
            let is_today_scheduled = next.program.start_date <= today
                && schedule::includes_weekday(&next.program.weekdays, today);
            end_schedule(txn, now, patient, is_today_scheduled).await?;
            let last_covered_date = find_last_covered_date(txn, patient.id).await?;
            schedule::get_effective_from(next.program.start_date, last_covered_date)
        }
    };
    // The version history sorts by this time, which must rise even if instances' clocks differ.
    next.program.created_at = base.map_or(now, |base| {
        now.max(base.created_at + TimeDelta::microseconds(1))
    });
    for prescription in &mut next.prescriptions {
        prescription.id = Uuid::now_v7();
        prescription.program_id = next.program.id;
    }

    next.program.into_active_model().insert(txn).await?;
    let rows = next
        .prescriptions
        .iter()
        .cloned()
        .map(IntoActiveModel::into_active_model);
    prescriptions::Entity::insert_many(rows)
        .exec_without_returning(txn)
        .await?;
    let previous = active.map_or(&[][..], |version| &version.prescriptions);
    recommendation_updates::carry_over_pending(txn, now, patient.id, previous, &next.prescriptions)
        .await?;
    realtime::publish(
        txn,
        patient.id,
        Event::DataChanged {
            patient_id: patient.id,
        },
    )
    .await?;
    Ok(())
}

/// Archives the active version with no successor, and withdraws its recommendations.
pub async fn end_active_program(
    txn: &DatabaseTransaction,
    now: DateTime<Utc>,
    patient: &users::Model,
) -> ApiResult<()> {
    end_schedule(txn, now, patient, false).await?;
    recommendation_updates::carry_over_pending(txn, now, patient.id, &[], &[]).await
}

async fn end_schedule(
    txn: &DatabaseTransaction,
    now: DateTime<Utc>,
    patient: &users::Model,
    does_successor_schedule_today: bool,
) -> ApiResult<()> {
    let today = schedule::get_local_date(now, &patient.time_zone);
    let has_exercised_today = progress::has_counting_session(txn, now, patient.id, today).await?;
    let last_date =
        schedule::get_last_retained_date(today, has_exercised_today, does_successor_schedule_today);
    archive_programs(txn, patient.id, last_date).await
}

/// Archives the active version, and ends every schedule range on `last_date` at the latest.
async fn archive_programs(
    txn: &DatabaseTransaction,
    patient_id: Uuid,
    last_date: NaiveDate,
) -> ApiResult<()> {
    programs::Entity::update_many()
        .col_expr(
            programs::Column::Status,
            Expr::value(ProgramStatus::Archived),
        )
        .col_expr(programs::Column::EffectiveTo, Expr::value(last_date))
        .filter(programs::Column::PatientId.eq(patient_id))
        .filter(
            Condition::any()
                .add(programs::Column::EffectiveTo.is_null())
                .add(programs::Column::EffectiveTo.gt(last_date)),
        )
        .exec(txn)
        .await?;
    Ok(())
}

async fn find_last_covered_date(
    txn: &DatabaseTransaction,
    patient_id: Uuid,
) -> ApiResult<Option<NaiveDate>> {
    let last_program = progress::select_schedules()
        .filter(programs::Column::PatientId.eq(patient_id))
        .order_by_desc(programs::Column::EffectiveTo)
        .one(txn)
        .await?;
    Ok(last_program.and_then(|program| program.effective_to))
}
