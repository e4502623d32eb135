use chrono::{DateTime, Utc};
use sea_orm::sea_query::Expr;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DatabaseTransaction, EntityTrait,
    IntoActiveModel, QueryFilter, TransactionTrait,
};
use uuid::Uuid;

use super::{access, alerts, program_versions};
use crate::auth::CurrentUser;
use crate::contract::links::Link;
use crate::entities::links::{self, LinkStatus};
use crate::entities::users;
use crate::error::{ApiError, ApiResult};
use crate::realtime::{self, Event};
use crate::state::AppState;

pub async fn find_patient_link(
    db: &impl ConnectionTrait,
    patient_id: Uuid,
) -> ApiResult<Option<Link>> {
    let Some(link) = access::find_active_link(db, patient_id).await? else {
        return Ok(None);
    };
    let clinician = users::Entity::find()
        .filter(users::Column::Id.eq(link.clinician_id))
        .one(db)
        .await?;
    Ok(clinician.map(|clinician| Link {
        id: link.id,
        clinician_id: clinician.id,
        clinician_name: clinician.display_name,
        created_at: link.created_at,
    }))
}

/// The caller holds the patient's lock and has found no active link.
pub async fn create_link(
    txn: &DatabaseTransaction,
    now: DateTime<Utc>,
    clinician_id: Uuid,
    patient_id: Uuid,
) -> ApiResult<Link> {
    let link = links::Model {
        id: Uuid::now_v7(),
        clinician_id: Some(clinician_id),
        patient_id,
        status: LinkStatus::Active,
        created_at: now,
        ended_at: None,
    };
    link.into_active_model().insert(txn).await?;
    realtime::publish(txn, clinician_id, Event::DataChanged { patient_id }).await?;
    find_patient_link(txn, patient_id)
        .await?
        .ok_or_else(|| ApiError::not_found("link"))
}

/// Ends a link at the request of either of its sides.
pub async fn end_own_link(state: &AppState, user: CurrentUser, link_id: Uuid) -> ApiResult<()> {
    let link = links::Entity::find_by_id(link_id)
        .one(&state.db)
        .await?
        .filter(|link| link.patient_id == user.id || link.clinician_id == Some(user.id))
        .ok_or_else(|| ApiError::not_found("link"))?;
    access::require_record_access(&state.db, user, link.patient_id, "link").await?;
    let txn = state.db.begin().await?;
    end_link(&txn, state.clock.now(), link.patient_id, link.id).await?;
    Ok(txn.commit().await?)
}

/// Archives the program and closes its alerts and recommendations. An ended link is left as it is.
pub async fn end_link(
    txn: &DatabaseTransaction,
    now: DateTime<Utc>,
    patient_id: Uuid,
    link_id: Uuid,
) -> ApiResult<()> {
    let patient = access::lock_patient(txn, patient_id).await?;
    let ended_link = links::Entity::update_many()
        .col_expr(links::Column::Status, Expr::value(LinkStatus::Ended))
        .col_expr(links::Column::EndedAt, Expr::value(now))
        .filter(links::Column::Id.eq(link_id))
        .filter(links::Column::Status.eq(LinkStatus::Active))
        .exec_with_returning(txn)
        .await?
        .pop();
    let Some(link) = ended_link else {
        return Ok(());
    };
    program_versions::end_active_program(txn, now, &patient).await?;
    alerts::close_open_alerts(txn, link_id).await?;
    for user_id in link.clinician_id.into_iter().chain([patient_id]) {
        realtime::publish(
            txn,
            user_id,
            Event::LinkEnded {
                patient_id,
                link_id,
            },
        )
        .await?;
    }
    Ok(())
}

/// Tells the open apps of the patient's clinician, if one is linked, to refetch that patient.
pub async fn publish_patient_change(txn: &DatabaseTransaction, patient_id: Uuid) -> ApiResult<()> {
    let link = access::find_active_link(txn, patient_id).await?;
    if let Some(clinician_id) = link.and_then(|link| link.clinician_id) {
        realtime::publish(txn, clinician_id, Event::DataChanged { patient_id }).await?;
    }
    Ok(())
}
