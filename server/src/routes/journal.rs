use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::{CurrentUser, Patient};
use crate::contract::journal::{
    DeleteJournalEntryQuery, JournalEntry, SaveJournalEntryRequest, SavedJournalEntry,
};
use crate::error::ApiResult;
use crate::extract::{Path, ValidJson, ValidQuery};
use crate::pagination::{Page, PageQuery};
use crate::services::{access, journal};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_journal_entries))
        .routes(routes!(save_journal_entry))
        .routes(routes!(delete_journal_entry))
}

/// Lists the patient's journal entries, newest first.
#[utoipa::path(
    get,
    path = "/patients/{patientId}/journal",
    params(("patientId" = Uuid, Path), PageQuery),
    responses((status = 200, body = Page<JournalEntry>))
)]
async fn list_journal_entries(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(patient_id): Path<Uuid>,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<JournalEntry>>> {
    access::require_patient_access(&state.db, user, patient_id).await?;
    journal::list_entries(&state.db, patient_id, &query)
        .await
        .map(Json)
}

/// Creates or edits a journal entry. `id` is client-generated.
#[utoipa::path(
    put,
    path = "/journal/{id}",
    params(("id" = Uuid, Path)),
    request_body = SaveJournalEntryRequest,
    responses((status = 200, body = SavedJournalEntry))
)]
async fn save_journal_entry(
    State(state): State<AppState>,
    patient: Patient,
    Path(id): Path<Uuid>,
    ValidJson(request): ValidJson<SaveJournalEntryRequest>,
) -> ApiResult<Json<SavedJournalEntry>> {
    journal::save_entry(&state, patient.id, id, request)
        .await
        .map(Json)
}

/// Deletes a journal entry for good.
#[utoipa::path(
    delete,
    path = "/journal/{id}",
    params(("id" = Uuid, Path), DeleteJournalEntryQuery),
    responses((status = 204))
)]
async fn delete_journal_entry(
    State(state): State<AppState>,
    patient: Patient,
    Path(id): Path<Uuid>,
    ValidQuery(query): ValidQuery<DeleteJournalEntryQuery>,
) -> ApiResult<StatusCode> {
    journal::delete_entry(&state, patient.id, id, query.deleted_at).await?;
    Ok(StatusCode::NO_CONTENT)
}
