//! Deletes an account. Foreign keys remove or anonymize the rows that are not named here.

use chrono::{DateTime, Utc};
use sea_orm::sea_query::{Expr, ExprTrait, LockType};
use sea_orm::{
    ColumnTrait, Condition, DatabaseTransaction, EntityTrait, JoinType, QueryFilter, QueryOrder,
    QuerySelect, QueryTrait, RelationTrait, Set, TransactionTrait,
};
use uuid::Uuid;

use crate::auth::CurrentUser;
use crate::database::{AdvisoryLock, acquire_advisory_lock};
use crate::entities::users::Role;
use crate::entities::{
    self, exercises, invites, links, prescriptions, program_pdfs, sessions, users,
};
use crate::error::ApiResult;
use crate::realtime::{self, Event};
use crate::services::accounts::lock_user;
use crate::services::links::end_link;
use crate::services::{access, files, media};
use crate::state::AppState;

pub async fn delete_account(state: &AppState, user: CurrentUser) -> ApiResult<()> {
    let now = state.clock.now();
    let txn = state.db.begin().await?;
    // Two deletions would cascade to the rows that they share in different orders, and deadlock.
    acquire_advisory_lock(&txn, AdvisoryLock::AccountDeletion).await?;
    match user.role {
        Role::Patient => prepare_patient_deletion(&txn, now, user.id).await?,
        Role::Clinician => prepare_clinician_deletion(&txn, now, user.id).await?,
    }
    users::Entity::delete_by_id(user.id).exec(&txn).await?;
    delete_orphaned_exercises(&txn).await?;
    realtime::publish(&txn, user.id, Event::AccountDeleted).await?;
    txn.commit().await?;
    Ok(())
}

async fn prepare_patient_deletion(
    txn: &DatabaseTransaction,
    now: DateTime<Utc>,
    patient_id: Uuid,
) -> ApiResult<()> {
    access::lock_patient(txn, patient_id).await?;
    if let Some(link) = access::find_active_link(txn, patient_id).await? {
        end_link(txn, now, patient_id, link.id).await?;
    }
    // A log is written without the patient's lock, and locks its session before its prescription.
    sessions::Entity::delete_many()
        .filter(sessions::Column::PatientId.eq(patient_id))
        .exec(txn)
        .await?;
    let pdfs = program_pdfs::Entity::find()
        .join(JoinType::InnerJoin, program_pdfs::Relation::Link.def())
        .filter(links::Column::PatientId.eq(patient_id))
        .all(txn)
        .await?;
    let keys: Vec<_> = pdfs
        .iter()
        .map(|pdf| files::build_pdf_key(pdf.id))
        .collect();
    Ok(files::enqueue_deletion(txn, now, &keys).await?)
}

/// Patients keep their programs, conversations and handouts. The clinician's photos and videos,
/// which can show the clinician, are deleted.
async fn prepare_clinician_deletion(
    txn: &DatabaseTransaction,
    now: DateTime<Utc>,
    clinician_id: Uuid,
) -> ApiResult<()> {
    lock_user(txn, clinician_id).await?;
    // Former patients too, since the deletion updates their programs and messages.
    let patient_ids = links::Entity::find()
        .select_only()
        .column(links::Column::PatientId)
        .filter(links::Column::ClinicianId.eq(clinician_id));
    users::Entity::find()
        .filter(users::Column::Id.in_subquery(patient_ids.into_query()))
        .lock(LockType::NoKeyUpdate)
        .all(txn)
        .await?;
    // Waits for any redemption in progress, so that the list of links below is complete.
    invites::Entity::delete_many()
        .filter(invites::Column::ClinicianId.eq(clinician_id))
        .exec(txn)
        .await?;
    let active_links = access::select_clinician_links(clinician_id)
        .order_by_asc(links::Column::PatientId)
        .all(txn)
        .await?;
    for link in active_links {
        end_link(txn, now, link.patient_id, link.id).await?;
    }

    exercises::Entity::update_many()
        .set(exercises::ActiveModel {
            media_id: Set(None),
            media_type: Set(None),
            archived_at: Set(Some(now)),
            ..Default::default()
        })
        .filter(exercises::Column::OwnerId.eq(clinician_id))
        .exec(txn)
        .await?;
    let own_media = Condition::all().add(entities::media::Column::OwnerId.eq(clinician_id));
    Ok(media::delete_media(txn, now, own_media).await?)
}

/// Deletes the custom exercises that have no owner and appear in no patient's history.
async fn delete_orphaned_exercises(txn: &DatabaseTransaction) -> ApiResult<()> {
    let prescriptions_of_exercise = prescriptions::Entity::find()
        .select_only()
        .column(prescriptions::Column::Id)
        .filter(
            prescriptions::Column::ExerciseId
                .into_expr()
                .equals(exercises::Column::Id.as_column_ref()),
        )
        .into_query();
    exercises::Entity::delete_many()
        .filter(exercises::Column::OwnerId.is_null())
        .filter(exercises::Column::IsBuiltIn.eq(false))
        .filter(Expr::not_exists(prescriptions_of_exercise))
        .exec(txn)
        .await?;
    Ok(())
}
