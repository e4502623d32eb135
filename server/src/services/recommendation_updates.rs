//! Keeps pending recommendations true to logs and doses. Every caller holds the patient's lock.

use chrono::{DateTime, Utc};
use sea_orm::sea_query::{Expr, OnConflict};
use sea_orm::{
    ColumnTrait, Condition, DatabaseTransaction, EntityTrait, FromQueryResult, IntoActiveModel,
    QueryFilter,
};
use uuid::Uuid;

use super::program_versions::find_active_version;
use super::sql::{build_statement, equals_literal, group_rows};
use crate::entities::prescriptions;
use crate::entities::recommendations::{self, Column, RecommendationKind, RecommendationStatus};
use crate::error::{ApiError, ApiResult};
use crate::rules::recommendations::{LOG_COUNT, LogScore, Suggestion, is_same_load, suggest_dose};

/// For each prescription of a program, its last logs at the same load that are newer than its
/// last applied or dismissed recommendation, oldest first.
const RECENT_LOGS: &str = "
    SELECT pr.id AS prescription_id, recent.*
    FROM prescriptions pr, LATERAL (
        SELECT el.* FROM prescriptions same_load, LATERAL (
            SELECT completed, pain, rpe, logged_at FROM exercise_logs
            WHERE prescription_id = same_load.id ORDER BY logged_at DESC LIMIT $2
        ) el
        WHERE same_load.prescription_key = pr.prescription_key
          AND (same_load.sets, same_load.reps, same_load.hold_seconds, same_load.body_side, same_load.resistance)
              IS NOT DISTINCT FROM
              (pr.sets, pr.reps, pr.hold_seconds, pr.body_side, pr.resistance)
          AND el.logged_at > ALL (
              SELECT resolved_at FROM recommendations
              WHERE prescription_key = pr.prescription_key AND status IN ('applied', 'dismissed'))
        ORDER BY el.logged_at DESC LIMIT $2
    ) recent
    WHERE pr.program_id = $1
    ORDER BY recent.logged_at";

#[derive(FromQueryResult)]
struct RecentLogRow {
    prescription_id: Uuid,
    #[sea_orm(nested)]
    score: LogScore,
}

/// Runs the rules for every prescription of the patient's active program.
pub async fn evaluate_active_program(
    txn: &DatabaseTransaction,
    now: DateTime<Utc>,
    patient_id: Uuid,
) -> ApiResult<()> {
    let Some(version) = find_active_version(txn, patient_id).await? else {
        return Ok(());
    };
    let statement = build_statement(
        RECENT_LOGS,
        [version.program.id.into(), (LOG_COUNT as i64).into()],
    );
    let rows = RecentLogRow::find_by_statement(statement).all(txn).await?;
    let mut logs_by_prescription =
        group_rows(rows.into_iter().map(|row| (row.prescription_id, row.score)));
    let pending = list_pending(txn, patient_id).await?;

    let mut current = Vec::new();
    for prescription in &version.prescriptions {
        let logs = logs_by_prescription
            .remove(&prescription.id)
            .unwrap_or_default();
        let Some(suggestion) =
            suggest_dose(prescription.into(), &logs, prescription.progression_enabled)
        else {
            continue;
        };
        let mut recommendation =
            build_recommendation(now, patient_id, prescription, suggestion, &logs)?;
        let is_same = |other: &&recommendations::Model| {
            other.prescription_id == prescription.id && other.kind == recommendation.kind
        };
        if let Some(existing) = pending.iter().find(is_same) {
            recommendation.id = existing.id;
        }
        current.push(recommendation);
    }
    replace_pending(txn, now, patient_id, current).await
}

/// Moves pending recommendations from `previous` to `next`, and withdraws those whose
/// prescription was removed or changed.
pub async fn carry_over_pending(
    txn: &DatabaseTransaction,
    now: DateTime<Utc>,
    patient_id: Uuid,
    previous: &[prescriptions::Model],
    next: &[prescriptions::Model],
) -> ApiResult<()> {
    let carry_over = |recommendation: recommendations::Model| {
        let old = previous
            .iter()
            .find(|old| old.id == recommendation.prescription_id)?;
        let new = next.iter().find(|new| is_same_load(old, new))?;
        let is_allowed =
            new.progression_enabled || recommendation.kind != RecommendationKind::Progress;
        is_allowed.then_some(recommendations::Model {
            prescription_id: new.id,
            ..recommendation
        })
    };
    let current = list_pending(txn, patient_id)
        .await?
        .into_iter()
        .filter_map(carry_over)
        .collect();
    replace_pending(txn, now, patient_id, current).await
}

pub async fn withdraw_progression(
    txn: &DatabaseTransaction,
    now: DateTime<Utc>,
    prescription_key: Uuid,
) -> ApiResult<()> {
    let condition = Condition::all()
        .add(Column::PrescriptionKey.eq(prescription_key))
        .add(Column::Kind.eq(RecommendationKind::Progress));
    resolve_pending(txn, now, condition, RecommendationStatus::Withdrawn).await
}

/// Gives the pending recommendations that match `condition` their final status.
pub async fn resolve_pending(
    txn: &DatabaseTransaction,
    now: DateTime<Utc>,
    condition: Condition,
    status: RecommendationStatus,
) -> ApiResult<()> {
    recommendations::Entity::update_many()
        .col_expr(Column::Status, Expr::value(status))
        .col_expr(Column::ResolvedAt, Expr::value(now))
        .filter(is_pending())
        .filter(condition)
        .exec(txn)
        .await?;
    Ok(())
}

pub fn is_pending() -> Expr {
    equals_literal(Column::Status, RecommendationStatus::Pending)
}

async fn list_pending(
    txn: &DatabaseTransaction,
    patient_id: Uuid,
) -> ApiResult<Vec<recommendations::Model>> {
    let select = recommendations::Entity::find().filter(Column::PatientId.eq(patient_id));
    Ok(select.filter(is_pending()).all(txn).await?)
}

/// Makes `current` the patient's pending recommendations, and withdraws all others.
async fn replace_pending(
    txn: &DatabaseTransaction,
    now: DateTime<Utc>,
    patient_id: Uuid,
    current: Vec<recommendations::Model>,
) -> ApiResult<()> {
    let is_outdated = Condition::all()
        .add(Column::PatientId.eq(patient_id))
        .add(Column::Id.is_not_in(current.iter().map(|recommendation| recommendation.id)));
    resolve_pending(txn, now, is_outdated, RecommendationStatus::Withdrawn).await?;
    let on_conflict = OnConflict::column(Column::Id)
        .update_columns([Column::PrescriptionId, Column::Scores])
        .to_owned();
    recommendations::Entity::insert_many(
        current.into_iter().map(IntoActiveModel::into_active_model),
    )
    .on_conflict(on_conflict)
    .exec_without_returning(txn)
    .await?;
    Ok(())
}

fn build_recommendation(
    now: DateTime<Utc>,
    patient_id: Uuid,
    prescription: &prescriptions::Model,
    suggestion: Suggestion,
    logs: &[LogScore],
) -> ApiResult<recommendations::Model> {
    Ok(recommendations::Model {
        id: Uuid::now_v7(),
        patient_id,
        prescription_id: prescription.id,
        prescription_key: prescription.prescription_key,
        kind: suggestion.kind,
        status: RecommendationStatus::Pending,
        text: suggestion.text,
        suggested_sets: suggestion.dose.sets,
        suggested_reps: suggestion.dose.reps,
        suggested_hold_seconds: suggestion.dose.hold_seconds,
        scores: serde_json::to_value(logs).map_err(ApiError::internal)?,
        created_at: now,
        resolved_at: None,
    })
}
