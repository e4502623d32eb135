//! Opens, updates and closes pain alerts.

use chrono::{DateTime, Utc};
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, DatabaseTransaction, EntityTrait, IntoActiveModel, JoinType,
    QueryFilter, QuerySelect, RelationTrait, TransactionTrait,
};
use uuid::Uuid;

use super::access;
use super::sql::equals_literal;
use crate::entities::alert_scores;
use crate::entities::alerts::{self, AlertStatus, Column};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::jobs::{self, Job};
use crate::realtime::{self, Event};
use crate::state::AppState;

#[derive(Clone, Copy, Debug)]
pub enum ScoreSource {
    Session(Uuid),
    Journal,
}

#[derive(Debug)]
pub struct HighScore {
    pub patient_id: Uuid,
    pub source: ScoreSource,
    /// The id of the exercise log or journal entry.
    pub record_id: Uuid,
    pub pain: i16,
    pub logged_at: DateTime<Utc>,
}

/// Alerts the linked clinician, and returns whether the score is now in an alert.
///
/// A replayed write, or an edit that keeps its score, alerts nobody. The caller holds the
/// patient's lock.
pub async fn report_high_score(
    txn: &DatabaseTransaction,
    now: DateTime<Utc>,
    score: &HighScore,
    is_new_revision: bool,
) -> ApiResult<bool> {
    let is_reported = alert_scores::Entity::find()
        .join(JoinType::InnerJoin, alert_scores::Relation::Alert.def())
        .filter(Column::PatientId.eq(score.patient_id))
        .filter(alert_scores::Column::RecordId.eq(score.record_id))
        .filter(alert_scores::Column::Pain.eq(score.pain))
        .one(txn)
        .await?
        .is_some();
    if is_reported || !is_new_revision {
        return Ok(is_reported);
    }
    let link = access::find_active_link(txn, score.patient_id).await?;
    let Some((link_id, user_id)) = link.and_then(|link| Some((link.id, link.clinician_id?))) else {
        return Ok(false);
    };

    let alert_id = match revise_open_alert(txn, score).await? {
        Some(alert_id) => alert_id,
        None => open_alert(txn, now, score, link_id, user_id).await?,
    };
    let alert_score = alert_scores::Model {
        alert_id,
        record_id: score.record_id,
        pain: score.pain,
        logged_at: score.logged_at,
    };
    alert_score.into_active_model().insert(txn).await?;
    realtime::publish(txn, user_id, Event::AlertNew { alert_id }).await?;
    Ok(true)
}

/// Closes the alert unless a score arrived after `revision`. Repeating it changes nothing.
pub async fn acknowledge_alert(
    state: &AppState,
    clinician_id: Uuid,
    alert_id: Uuid,
    revision: i32,
) -> ApiResult<()> {
    let txn = state.db.begin().await?;
    let select = alerts::Entity::find_by_id(alert_id).filter(Column::ClinicianId.eq(clinician_id));
    let not_found = || ApiError::not_found("alert");
    let patient_id = select
        .clone()
        .one(&txn)
        .await?
        .ok_or_else(not_found)?
        .patient_id;
    access::lock_linked_patient(&txn, clinician_id, patient_id, "alert").await?;
    let alert = select.one(&txn).await?.ok_or_else(not_found)?;
    if alert.status != AlertStatus::Open {
        return Ok(());
    }
    if alert.revision != revision {
        let message = format!("revision must be {}, got {revision}", alert.revision);
        return Err(ApiError::new(ErrorCode::RevisionConflict, message).with_field("revision"));
    }
    alerts::Entity::update_many()
        .col_expr(Column::Status, Expr::value(AlertStatus::Acknowledged))
        .col_expr(Column::AcknowledgedAt, Expr::value(state.clock.now()))
        .filter(Column::Id.eq(alert_id))
        .exec(&txn)
        .await?;
    realtime::publish(&txn, clinician_id, Event::DataChanged { patient_id }).await?;
    Ok(txn.commit().await?)
}

pub async fn close_open_alerts(txn: &DatabaseTransaction, link_id: Uuid) -> ApiResult<()> {
    alerts::Entity::update_many()
        .col_expr(Column::Status, Expr::value(AlertStatus::Closed))
        .filter(Column::LinkId.eq(link_id))
        .filter(Column::Status.eq(AlertStatus::Open))
        .exec(txn)
        .await?;
    Ok(())
}

/// Increments the revision of the open alert of the score's source, if it has one.
async fn revise_open_alert(
    txn: &DatabaseTransaction,
    score: &HighScore,
) -> ApiResult<Option<Uuid>> {
    let has_same_source = match score.source {
        ScoreSource::Session(session_id) => Column::SessionId.eq(session_id),
        ScoreSource::Journal => Column::JournalEntryId.eq(score.record_id),
    };
    let mut revised = alerts::Entity::update_many()
        .col_expr(Column::Revision, Expr::col(Column::Revision).add(1))
        .filter(has_same_source)
        .filter(equals_literal(Column::Status, AlertStatus::Open))
        .exec_with_returning(txn)
        .await?;
    Ok(revised.pop().map(|alert| alert.id))
}

/// Stores a new alert and enqueues its push and mail.
async fn open_alert(
    txn: &DatabaseTransaction,
    now: DateTime<Utc>,
    score: &HighScore,
    link_id: Uuid,
    clinician_id: Uuid,
) -> ApiResult<Uuid> {
    let (session_id, journal_entry_id) = match score.source {
        ScoreSource::Session(session_id) => (Some(session_id), None),
        ScoreSource::Journal => (None, Some(score.record_id)),
    };
    let alert = alerts::Model {
        id: Uuid::now_v7(),
        link_id,
        patient_id: score.patient_id,
        clinician_id,
        session_id,
        journal_entry_id,
        status: AlertStatus::Open,
        revision: 1,
        created_at: now,
        acknowledged_at: None,
    };
    let alert = alert.into_active_model().insert(txn).await?;
    let user_id = clinician_id;
    jobs::enqueue_all(
        txn,
        now,
        [Job::AlertPush { user_id }, Job::AlertMail { user_id }],
    )
    .await?;
    Ok(alert.id)
}
