//! Reads a clinician's patients with the facts for triage.

use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use sea_orm::{ColumnTrait, FromQueryResult, QueryFilter, QuerySelect, Select};
use uuid::Uuid;

use super::access::select_clinician_links;
use super::progress::load_progress;
use super::sql::build_statement;
use crate::contract::patients::{OpenAlertScore, PainScore, PatientOverview, ProgramReference};
use crate::entities::links;
use crate::error::{ApiError, ApiResult};
use crate::rules::schedule::{ONE_DAY, get_local_date};
use crate::state::AppState;

/// With today, this covers a 7-day window that ends yesterday.
const RECENT_PERIOD: TimeDelta = TimeDelta::days(7);

const OVERVIEWS: &str = "
    SELECT u.id, u.display_name, u.time_zone, l.id AS link_id, l.created_at AS linked_at,
           p.id AS program_id, p.name AS program_name, p.version AS program_version,
           p.start_date AS program_start_date,
           alert.pain AS alert_pain, alert.logged_at AS alert_logged_at,
           (SELECT e.name FROM exercise_logs el
            JOIN prescriptions pr ON pr.id = el.prescription_id
            JOIN exercises e ON e.id = pr.exercise_id
            WHERE el.id = alert.record_id AND el.session_id = alert.session_id) AS alert_exercise_name,
           (SELECT count(*) FROM recommendations
            WHERE patient_id = u.id AND status = 'pending') AS pending_recommendation_count
    FROM links l
    JOIN users u ON u.id = l.patient_id
    LEFT JOIN programs p ON p.patient_id = u.id AND p.status = 'active'
    LEFT JOIN LATERAL (
        SELECT sc.pain, sc.logged_at, sc.record_id, a.session_id
        FROM alerts a JOIN alert_scores sc ON sc.alert_id = a.id
        WHERE a.link_id = l.id AND a.status = 'open'
        ORDER BY sc.pain DESC, sc.logged_at DESC LIMIT 1
    ) alert ON true
    WHERE l.id = ANY($1)
    ORDER BY u.display_name, u.id";

/// Separate from [`OVERVIEWS`], so that PostgreSQL runs the two at the same time.
const LATEST_RECORDS: &str = "
    SELECT patient.id AS patient_id, latest.pain AS latest_pain, latest.logged_at AS latest_logged_at,
           (SELECT scheduled_date FROM sessions s
            WHERE patient_id = patient.id
              AND (SELECT bool_or(completed) FROM exercise_logs
                   WHERE patient_id = s.patient_id AND session_id = s.id)
            ORDER BY scheduled_date DESC LIMIT 1) AS last_session_date
    FROM unnest($1::uuid[]) patient (id)
    LEFT JOIN LATERAL (
        (SELECT pain, logged_at FROM exercise_logs
         WHERE patient_id = patient.id AND pain IS NOT NULL ORDER BY logged_at DESC LIMIT 1)
        UNION ALL
        (SELECT pain, created_at FROM journal_entries
         WHERE patient_id = patient.id ORDER BY created_at DESC LIMIT 1)
        ORDER BY logged_at DESC LIMIT 1
    ) latest ON true";

#[derive(FromQueryResult)]
struct OverviewRow {
    id: Uuid,
    display_name: String,
    time_zone: String,
    link_id: Uuid,
    linked_at: DateTime<Utc>,
    #[sea_orm(nested(prefix = "program_"))]
    program: Option<ProgramReference>,
    #[sea_orm(nested(prefix = "alert_"))]
    open_alert: Option<OpenAlertScore>,
    pending_recommendation_count: i64,
}

#[derive(Default, FromQueryResult)]
struct LatestRecordsRow {
    patient_id: Uuid,
    #[sea_orm(nested(prefix = "latest_"))]
    latest_pain: Option<PainScore>,
    last_session_date: Option<NaiveDate>,
}

pub async fn list_patients(
    state: &AppState,
    clinician_id: Uuid,
) -> ApiResult<Vec<PatientOverview>> {
    load_overviews(state, select_clinician_links(clinician_id)).await
}

pub async fn get_patient(
    state: &AppState,
    clinician_id: Uuid,
    patient_id: Uuid,
) -> ApiResult<PatientOverview> {
    let links =
        select_clinician_links(clinician_id).filter(links::Column::PatientId.eq(patient_id));
    load_overviews(state, links)
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("patient"))
}

async fn load_overviews(
    state: &AppState,
    links: Select<links::Entity>,
) -> ApiResult<Vec<PatientOverview>> {
    let now = state.clock.now();
    let id_pairs: Vec<(Uuid, Uuid)> = links
        .select_only()
        .columns([links::Column::Id, links::Column::PatientId])
        .into_tuple()
        .all(&state.db)
        .await?;
    let (link_ids, patient_ids): (Vec<Uuid>, Vec<Uuid>) = id_pairs.into_iter().unzip();
    let load_rows = async {
        let statement = build_statement(OVERVIEWS, [link_ids.into()]);
        Ok(OverviewRow::find_by_statement(statement)
            .all(&state.db)
            .await?)
    };
    // A local date is at most one day behind the UTC date.
    let first_date = now.date_naive() - ONE_DAY - RECENT_PERIOD;
    let (rows, mut records_by_patient, mut progress_by_patient) = tokio::try_join!(
        load_rows,
        load_latest_records(state, patient_ids.clone()),
        load_progress(&state.db, now, patient_ids, first_date)
    )?;

    let overviews = rows.into_iter().map(|row| {
        let first_date = get_local_date(now, &row.time_zone) - RECENT_PERIOD;
        let mut recent_progress = progress_by_patient.remove(&row.id).unwrap_or_default();
        recent_progress
            .sessions
            .retain(|session| session.scheduled_date >= first_date);
        let records = records_by_patient.remove(&row.id).unwrap_or_default();
        PatientOverview {
            id: row.id,
            display_name: row.display_name,
            time_zone: row.time_zone,
            link_id: row.link_id,
            linked_at: row.linked_at,
            program: row.program,
            latest_pain: records.latest_pain,
            open_alert: row.open_alert,
            pending_recommendation_count: row.pending_recommendation_count,
            last_session_date: records.last_session_date,
            recent_progress,
        }
    });
    Ok(overviews.collect())
}

async fn load_latest_records(
    state: &AppState,
    patient_ids: Vec<Uuid>,
) -> ApiResult<HashMap<Uuid, LatestRecordsRow>> {
    let statement = build_statement(LATEST_RECORDS, [patient_ids.into()]);
    let rows = LatestRecordsRow::find_by_statement(statement)
        .all(&state.db)
        .await?;
    Ok(rows.into_iter().map(|row| (row.patient_id, row)).collect())
}
