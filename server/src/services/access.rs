//! The one place that decides who may read a patient's records.

use sea_orm::sea_query::SelectStatement;
use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseTransaction, EntityTrait, QueryFilter, QuerySelect,
    QueryTrait, Select,
};
use uuid::Uuid;

use super::accounts;
use super::sql::equals_literal;
use crate::auth::CurrentUser;
use crate::entities::links::{self, LinkStatus};
use crate::entities::users::{self, Role};
use crate::error::{ApiError, ApiResult, ErrorCode};

/// Passes for the patient and for their linked clinician. Anyone else gets 404.
pub async fn require_patient_access(
    db: &impl ConnectionTrait,
    user: CurrentUser,
    patient_id: Uuid,
) -> ApiResult<()> {
    require_record_access(db, user, patient_id, "patient").await
}

/// Like [`require_patient_access`], with the 404 of a missing `record_name`.
pub async fn require_record_access(
    db: &impl ConnectionTrait,
    user: CurrentUser,
    patient_id: Uuid,
    record_name: &'static str,
) -> ApiResult<()> {
    let has_access = match user.role {
        Role::Patient => user.id == patient_id,
        Role::Clinician => find_clinician_link(db, user.id, patient_id)
            .await?
            .is_some(),
    };
    has_access
        .then_some(())
        .ok_or_else(|| ApiError::not_found(record_name))
}

pub async fn require_active_link(
    db: &impl ConnectionTrait,
    clinician_id: Uuid,
    patient_id: Uuid,
) -> ApiResult<links::Model> {
    find_clinician_link(db, clinician_id, patient_id)
        .await?
        .ok_or_else(|| ApiError::not_found("patient"))
}

pub async fn find_active_link(
    db: &impl ConnectionTrait,
    patient_id: Uuid,
) -> ApiResult<Option<links::Model>> {
    let select = select_active_links().filter(links::Column::PatientId.eq(patient_id));
    Ok(select.one(db).await?)
}

/// Selects the links through which a clinician may read patients.
pub fn select_clinician_links(clinician_id: Uuid) -> Select<links::Entity> {
    select_active_links().filter(links::Column::ClinicianId.eq(clinician_id))
}

/// A subquery for the ids of the patients whom a clinician may read.
pub fn select_linked_patient_ids(clinician_id: Uuid) -> SelectStatement {
    select_clinician_links(clinician_id)
        .select_only()
        .column(links::Column::PatientId)
        .into_query()
}

/// Serializes transactions on one patient's link, programs, alerts and recommendations.
///
/// It must be the transaction's first lock, and an access check counts only after it.
pub async fn lock_patient(txn: &DatabaseTransaction, patient_id: Uuid) -> ApiResult<users::Model> {
    accounts::lock_user(txn, patient_id)
        .await
        .map_err(|error| match error.code() {
            ErrorCode::NotFound => ApiError::not_found("patient"),
            _ => error,
        })
}

/// Locks a patient on behalf of their linked clinician. Anyone else gets the 404 of `record_name`.
pub async fn lock_linked_patient(
    txn: &DatabaseTransaction,
    clinician_id: Uuid,
    patient_id: Uuid,
    record_name: &'static str,
) -> ApiResult<users::Model> {
    let patient = lock_patient(txn, patient_id).await?;
    let link = find_clinician_link(txn, clinician_id, patient_id).await?;
    link.map(|_| patient)
        .ok_or_else(|| ApiError::not_found(record_name))
}

/// The refusal of a client-generated id that belongs to someone else's record.
pub fn build_id_conflict() -> ApiError {
    ApiError::new(ErrorCode::IdConflict, "id belongs to another record").with_field("id")
}

async fn find_clinician_link(
    db: &impl ConnectionTrait,
    clinician_id: Uuid,
    patient_id: Uuid,
) -> ApiResult<Option<links::Model>> {
    let select =
        select_clinician_links(clinician_id).filter(links::Column::PatientId.eq(patient_id));
    Ok(select.one(db).await?)
}

fn select_active_links() -> Select<links::Entity> {
    links::Entity::find().filter(equals_literal(links::Column::Status, LinkStatus::Active))
}
