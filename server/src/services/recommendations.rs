//! What a clinician does with recommendations: list, apply and dismiss.

use chrono::{DateTime, Utc};
use sea_orm::sea_query::IntoCondition;
use sea_orm::{
    ActiveEnum, ColumnTrait, ConnectionTrait, DatabaseTransaction, DerivePartialModel, EntityTrait,
    JoinType, QueryFilter, QueryOrder, QuerySelect, RelationTrait, TransactionTrait,
};
use uuid::Uuid;

use super::access::lock_linked_patient;
use super::program_versions::{activate_version, find_active_version};
use super::recommendation_updates::{is_pending, resolve_pending};
use crate::contract::recommendations::Recommendation;
use crate::entities::recommendations::{self, Column, RecommendationKind, RecommendationStatus};
use crate::entities::{exercises, prescriptions, users};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::rules::recommendations::{PrescribedDose, get_rule_text};
use crate::state::AppState;

#[derive(DerivePartialModel)]
#[sea_orm(entity = "recommendations::Entity")]
struct RecommendationRow {
    #[sea_orm(nested)]
    recommendation: recommendations::Model,
    #[sea_orm(nested)]
    prescription: prescriptions::Model,
    #[sea_orm(from_expr = "exercises::Column::Name")]
    exercise_name: String,
}

/// Returns the patient's pending recommendations in the order of the program.
pub async fn list_pending_recommendations(
    db: &impl ConnectionTrait,
    patient_id: Uuid,
) -> ApiResult<Vec<Recommendation>> {
    let rows: Vec<RecommendationRow> = recommendations::Entity::find()
        .join(
            JoinType::InnerJoin,
            recommendations::Relation::Prescription.def(),
        )
        .join(JoinType::InnerJoin, prescriptions::Relation::Exercise.def())
        .filter(Column::PatientId.eq(patient_id))
        .filter(is_pending())
        .order_by_asc(prescriptions::Column::SortOrder)
        .into_partial_model()
        .all(db)
        .await?;
    rows.into_iter().map(build_recommendation).collect()
}

/// Applies or dismisses a pending recommendation. Repeating the same decision changes nothing.
pub async fn resolve_recommendation(
    state: &AppState,
    clinician_id: Uuid,
    id: Uuid,
    status: RecommendationStatus,
) -> ApiResult<()> {
    let now = state.clock.now();
    let txn = state.db.begin().await?;
    let patient_id = get_recommendation(&txn, id).await?.patient_id;
    let patient = lock_linked_patient(&txn, clinician_id, patient_id, "recommendation").await?;
    let recommendation = get_recommendation(&txn, id).await?;
    if recommendation.status == status {
        return Ok(());
    }
    if recommendation.status != RecommendationStatus::Pending {
        let message = format!(
            "the recommendation is already {}",
            recommendation.status.to_value()
        );
        return Err(ApiError::new(ErrorCode::RecommendationClosed, message));
    }
    resolve_pending(&txn, now, Column::Id.eq(id).into_condition(), status).await?;
    if status == RecommendationStatus::Applied && recommendation.kind != RecommendationKind::Hold {
        apply_suggested_dose(&txn, now, &patient, &recommendation).await?;
    }
    Ok(txn.commit().await?)
}

async fn get_recommendation(
    txn: &DatabaseTransaction,
    id: Uuid,
) -> ApiResult<recommendations::Model> {
    let recommendation = recommendations::Entity::find_by_id(id).one(txn).await?;
    recommendation.ok_or_else(|| ApiError::not_found("recommendation"))
}

async fn apply_suggested_dose(
    txn: &DatabaseTransaction,
    now: DateTime<Utc>,
    patient: &users::Model,
    recommendation: &recommendations::Model,
) -> ApiResult<()> {
    let active = find_active_version(txn, patient.id)
        .await?
        .ok_or_else(|| ApiError::not_found("program"))?;
    let mut next = active.clone();
    next.program.id = Uuid::now_v7();
    next.program.version += 1;
    for prescription in &mut next.prescriptions {
        if prescription.id == recommendation.prescription_id {
            prescription.sets = recommendation.suggested_sets;
            prescription.reps = recommendation.suggested_reps;
            prescription.hold_seconds = recommendation.suggested_hold_seconds;
        }
    }
    activate_version(txn, now, patient, Some(&active), next).await
}

fn build_recommendation(row: RecommendationRow) -> ApiResult<Recommendation> {
    let recommendation = row.recommendation;
    Ok(Recommendation {
        id: recommendation.id,
        patient_id: recommendation.patient_id,
        prescription_id: recommendation.prescription_id,
        prescription_key: recommendation.prescription_key,
        exercise_id: row.prescription.exercise_id,
        exercise_name: row.exercise_name,
        body_side: row.prescription.body_side,
        kind: recommendation.kind,
        status: recommendation.status,
        text: recommendation.text,
        rule_text: get_rule_text(recommendation.kind).to_owned(),
        current_dose: PrescribedDose::from(&row.prescription),
        suggested_dose: PrescribedDose {
            sets: recommendation.suggested_sets,
            reps: recommendation.suggested_reps,
            hold_seconds: recommendation.suggested_hold_seconds,
        },
        scores: serde_json::from_value(recommendation.scores).map_err(ApiError::internal)?,
        created_at: recommendation.created_at,
    })
}
