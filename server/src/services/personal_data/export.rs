//! Reads everything that a user stored. A clinician's export omits former patients.

use sea_orm::sea_query::SelectStatement;
use sea_orm::{
    ColumnTrait, Condition, DatabaseTransaction, EntityTrait, IsolationLevel, Iterable,
    QueryFilter, QueryOrder, QuerySelect, QueryTrait, Select, TransactionTrait,
};
use serde_json::Value;

use crate::auth::CurrentUser;
use crate::casing::to_camel_case;
use crate::contract::personal_data::{ExportedRecord, PersonalData};
use crate::entities::users::Role;
use crate::entities::{
    exercise_logs, exercises, invites, journal_entries, links, media, messages, prescriptions,
    program_pdfs, programs, sessions, stars, templates, users,
};
use crate::error::{ApiError, ApiResult};
use crate::services::access::select_linked_patient_ids;
use crate::services::conversations::is_visible_to;
use crate::state::AppState;

pub async fn export_personal_data(state: &AppState, user: CurrentUser) -> ApiResult<PersonalData> {
    // One snapshot, so that no record refers to one that the export lacks.
    let snapshot = Some(IsolationLevel::RepeatableRead);
    let txn = state.db.begin_with_config(snapshot, None).await?;

    let links = links::Entity::find().filter(is_visible_to(user));
    let link_ids = select_column(&links, links::Column::Id);
    let programs = select_programs(user);
    let program_ids = select_column(&programs, programs::Column::Id);
    let prescriptions = prescriptions::Entity::find()
        .filter(prescriptions::Column::ProgramId.in_subquery(program_ids));
    let stars = stars::Entity::find().filter(stars::Column::ClinicianId.eq(user.id));
    let exercises = exercises::Entity::find().filter(
        Condition::any()
            .add(exercises::Column::OwnerId.eq(user.id))
            .add(
                exercises::Column::Id.in_subquery(select_column(&stars, stars::Column::ExerciseId)),
            )
            .add(exercises::Column::Id.in_subquery(select_column(
                &prescriptions,
                prescriptions::Column::ExerciseId,
            ))),
    );
    let messages =
        messages::Entity::find().filter(messages::Column::LinkId.in_subquery(link_ids.clone()));
    let pdfs =
        program_pdfs::Entity::find().filter(program_pdfs::Column::LinkId.in_subquery(link_ids));
    let sessions = sessions::Entity::find().filter(sessions::Column::PatientId.eq(user.id));
    let session_ids = select_column(&sessions, sessions::Column::Id);
    let logs = exercise_logs::Entity::find()
        .filter(exercise_logs::Column::SessionId.in_subquery(session_ids));
    let journal =
        journal_entries::Entity::find().filter(journal_entries::Column::PatientId.eq(user.id));
    let invites = invites::Entity::find().filter(invites::Column::ClinicianId.eq(user.id));
    let templates = templates::Entity::find().filter(templates::Column::ClinicianId.eq(user.id));
    let media = media::Entity::find().filter(media::Column::OwnerId.eq(user.id));

    let data = PersonalData {
        exported_at: state.clock.now(),
        account: read_account(&txn, user).await?,
        people: read_records(
            &txn,
            select_people(user, &links),
            users::Column::DisplayName,
        )
        .await?,
        links: read_records(&txn, links, links::Column::CreatedAt).await?,
        programs: read_records(&txn, programs, programs::Column::CreatedAt).await?,
        prescriptions: read_records(
            &txn,
            prescriptions.order_by_asc(prescriptions::Column::ProgramId),
            prescriptions::Column::SortOrder,
        )
        .await?,
        exercises: read_records(&txn, exercises, exercises::Column::Name).await?,
        messages: read_records(&txn, messages, messages::Column::SentAt).await?,
        pdfs: read_records(&txn, pdfs, program_pdfs::Column::CreatedAt).await?,
        sessions: read_records(&txn, sessions, sessions::Column::StartedAt).await?,
        exercise_logs: read_records(&txn, logs, exercise_logs::Column::LoggedAt).await?,
        journal_entries: read_records(&txn, journal, journal_entries::Column::CreatedAt).await?,
        invites: read_records(&txn, invites, invites::Column::CreatedAt).await?,
        templates: read_records(&txn, templates, templates::Column::CreatedAt).await?,
        stars: read_records(&txn, stars, stars::Column::CreatedAt).await?,
        media: read_records(&txn, media, media::Column::CreatedAt).await?,
    };
    txn.commit().await?;
    Ok(data)
}

fn select_programs(user: CurrentUser) -> Select<programs::Entity> {
    match user.role {
        Role::Patient => programs::Entity::find().filter(programs::Column::PatientId.eq(user.id)),
        Role::Clinician => programs::Entity::find()
            .filter(programs::Column::ClinicianId.eq(user.id))
            .filter(programs::Column::PatientId.in_subquery(select_linked_patient_ids(user.id))),
    }
}

fn select_people(user: CurrentUser, links: &Select<links::Entity>) -> Select<users::Entity> {
    let other_party = match user.role {
        Role::Patient => links::Column::ClinicianId,
        Role::Clinician => links::Column::PatientId,
    };
    users::Entity::find()
        .select_only()
        .columns([users::Column::Id, users::Column::DisplayName])
        .filter(users::Column::Id.in_subquery(select_column(links, other_party)))
}

fn select_column<E: EntityTrait>(select: &Select<E>, column: E::Column) -> SelectStatement {
    select.clone().select_only().column(column).into_query()
}

async fn read_account(txn: &DatabaseTransaction, user: CurrentUser) -> ApiResult<ExportedRecord> {
    let is_secret = |column: &users::Column| {
        matches!(
            column,
            users::Column::PasswordHash | users::Column::PushToken
        )
    };
    let select = users::Entity::find_by_id(user.id)
        .select_only()
        .columns(users::Column::iter().filter(|column| !is_secret(column)));
    let mut records = read_records(txn, select, users::Column::Id).await?;
    records.pop().ok_or_else(|| ApiError::not_found("account"))
}

async fn read_records<E: EntityTrait>(
    txn: &DatabaseTransaction,
    select: Select<E>,
    sort_column: E::Column,
) -> ApiResult<Vec<ExportedRecord>> {
    let rows = select
        .order_by_asc(sort_column)
        .into_json()
        .all(txn)
        .await?;
    let records = rows.into_iter().filter_map(|row| match row {
        Value::Object(columns) => Some(ExportedRecord(
            columns
                .into_iter()
                .map(|(name, value)| (to_camel_case(&name), value))
                .collect(),
        )),
        _ => None,
    });
    Ok(records.collect())
}
