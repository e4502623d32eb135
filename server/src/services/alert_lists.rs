//! Reads a clinician's alerts.

use sea_orm::{
    ColumnTrait, ConnectionTrait, DerivePartialModel, EntityTrait, FromQueryResult, JoinType,
    QueryFilter, QueryOrder, QuerySelect, QueryTrait, RelationTrait, Select,
};
use uuid::Uuid;

use super::access::select_clinician_links;
use super::sql::{build_statement, group_rows};
use crate::contract::alerts::{Alert, AlertScore};
use crate::entities::alerts::{self, AlertStatus, Column};
use crate::entities::{links, users};
use crate::error::ApiResult;
use crate::pagination::{Cursor, Page, PageQuery};

/// The highest score of each record in the given alerts, highest first.
const SCORES: &str = "
    SELECT sc.*, e.id AS exercise_id, e.name AS exercise_name,
           el.completed IS FALSE AS is_skipped, coalesce(el.note, j.notes) AS note
    FROM (
        SELECT DISTINCT ON (alert_id, record_id) * FROM alert_scores
        WHERE alert_id = ANY($1) ORDER BY alert_id, record_id, pain DESC
    ) sc
    JOIN alerts a ON a.id = sc.alert_id
    LEFT JOIN exercise_logs el ON el.id = sc.record_id AND el.session_id = a.session_id
    LEFT JOIN prescriptions pr ON pr.id = el.prescription_id
    LEFT JOIN exercises e ON e.id = pr.exercise_id
    LEFT JOIN journal_entries j ON j.id = a.journal_entry_id AND j.patient_id = a.patient_id
    ORDER BY sc.pain DESC, sc.logged_at DESC, sc.record_id";

#[derive(DerivePartialModel)]
#[sea_orm(entity = "alerts::Entity")]
struct AlertRow {
    #[sea_orm(nested)]
    alert: alerts::Model,
    #[sea_orm(from_expr = "users::Column::DisplayName")]
    patient_name: String,
    #[sea_orm(from_expr = "users::Column::TimeZone")]
    patient_time_zone: String,
}

#[derive(FromQueryResult)]
struct ScoreRow {
    alert_id: Uuid,
    #[sea_orm(nested)]
    score: AlertScore,
}

/// Returns every open alert, newest first.
pub async fn list_open_alerts(
    db: &impl ConnectionTrait,
    clinician_id: Uuid,
) -> ApiResult<Vec<Alert>> {
    let select = select_alerts(clinician_id, AlertStatus::Open)
        .order_by_desc(Column::CreatedAt)
        .order_by_desc(Column::Id);
    load_alerts(db, select).await
}

pub async fn list_acknowledged_alerts(
    db: &impl ConnectionTrait,
    clinician_id: Uuid,
    query: &PageQuery,
) -> ApiResult<Page<Alert>> {
    let select = select_alerts(clinician_id, AlertStatus::Acknowledged);
    let alerts = load_alerts(db, query.apply(select, Column::CreatedAt, Column::Id)).await?;
    Ok(query.build_page(alerts, |alert| Cursor {
        time: alert.created_at,
        id: alert.id,
    }))
}

fn select_alerts(clinician_id: Uuid, status: AlertStatus) -> Select<alerts::Entity> {
    let link_ids = select_clinician_links(clinician_id)
        .select_only()
        .column(links::Column::Id);
    alerts::Entity::find()
        .filter(Column::ClinicianId.eq(clinician_id))
        .filter(Column::Status.eq(status))
        .filter(Column::LinkId.in_subquery(link_ids.into_query()))
}

async fn load_alerts(
    db: &impl ConnectionTrait,
    select: Select<alerts::Entity>,
) -> ApiResult<Vec<Alert>> {
    let rows: Vec<AlertRow> = select
        .join(JoinType::InnerJoin, alerts::Relation::Patient.def())
        .into_partial_model()
        .all(db)
        .await?;
    let alert_ids: Vec<Uuid> = rows.iter().map(|row| row.alert.id).collect();
    let scores = ScoreRow::find_by_statement(build_statement(SCORES, [alert_ids.into()]))
        .all(db)
        .await?;
    let mut scores_by_alert = group_rows(scores.into_iter().map(|row| (row.alert_id, row.score)));
    // An alert has no scores only if its patient was deleted between the two queries.
    let alerts = rows.into_iter().filter_map(|row| {
        let scores = scores_by_alert.remove(&row.alert.id)?;
        build_alert(row, scores)
    });
    Ok(alerts.collect())
}

fn build_alert(row: AlertRow, scores: Vec<AlertScore>) -> Option<Alert> {
    let (alert, highest) = (row.alert, scores.first()?);
    Some(Alert {
        id: alert.id,
        patient_id: alert.patient_id,
        patient_name: row.patient_name,
        patient_time_zone: row.patient_time_zone,
        link_id: alert.link_id,
        session_id: alert.session_id,
        exercise_log_id: alert.session_id.map(|_| highest.record_id),
        journal_entry_id: alert.journal_entry_id,
        pain: highest.pain,
        logged_at: highest.logged_at,
        scores,
        status: alert.status,
        revision: alert.revision,
        created_at: alert.created_at,
        acknowledged_at: alert.acknowledged_at,
    })
}
