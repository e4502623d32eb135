//! The exercise library: listing, visibility and custom exercises.

use std::borrow::Cow;
use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sea_orm::sea_query::{Expr, SelectStatement};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, Condition, ConnectionTrait, EntityTrait, ExprTrait,
    IntoActiveModel, JoinType, PaginatorTrait, QueryFilter, QuerySelect, QueryTrait, RelationTrait,
    TransactionTrait,
};
use uuid::Uuid;

use super::catalog::{build_catalog_row, find_built_in_json, get_variant_name};
use super::{access, accounts, media};
use crate::auth::CurrentUser;
use crate::catalog::{find_catalog_exercise, get_catalog};
use crate::contract::exercises::{Exercise, ExerciseJson, SaveExerciseRequest, serialize_exercise};
use crate::entities::exercises::{Column, Entity, Model};
use crate::entities::users::Role;
use crate::entities::{prescriptions, programs};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

pub const MAX_CUSTOM_EXERCISE_COUNT: u64 = 1000;

/// Matches the exercises that `user` may read: built-in ones, their own, and those ever assigned
/// to them or to a patient who is linked to them now.
pub fn build_visibility_condition(user: CurrentUser) -> Condition {
    build_library_condition(user.id).add(Column::Id.in_subquery(select_assigned_exercise_ids(user)))
}

/// Matches built-in exercises and the clinician's own.
pub fn build_library_condition(clinician_id: Uuid) -> Condition {
    // A built-in exercise has no owner. Saying so lets both branches use the owner index.
    Condition::any()
        .add(Column::OwnerId.is_null().and(Column::IsBuiltIn.eq(true)))
        .add(Column::OwnerId.eq(clinician_id))
}

fn select_assigned_exercise_ids(user: CurrentUser) -> SelectStatement {
    let patient = programs::Column::PatientId;
    prescriptions::Entity::find()
        .select_only()
        .column(prescriptions::Column::ExerciseId)
        .join(JoinType::InnerJoin, prescriptions::Relation::Program.def())
        .filter(match user.role {
            Role::Patient => patient.eq(user.id),
            Role::Clinician => patient.in_subquery(access::select_linked_patient_ids(user.id)),
        })
        .into_query()
}

/// Returns the built-in exercises and the clinician's own, ordered by name.
pub async fn list_exercises(
    db: &impl ConnectionTrait,
    clinician_id: Uuid,
) -> ApiResult<Vec<ExerciseJson>> {
    let own_rows = Entity::find()
        .filter(Column::OwnerId.eq(clinician_id))
        .filter(Column::ArchivedAt.is_null())
        .all(db)
        .await?;
    let own = own_rows.iter().map(|row| (&row.name, row.id));
    let built_in = get_catalog()
        .exercises
        .iter()
        .map(|exercise| (&exercise.name, exercise.id));
    let mut names_and_ids: Vec<(&String, Uuid)> = own.chain(built_in).collect();
    names_and_ids.sort_by_cached_key(|(name, id)| (name.to_lowercase(), *id));
    let ids: Vec<Uuid> = names_and_ids.into_iter().map(|(_, id)| id).collect();
    serialize_exercises(&ids, own_rows)
}

/// Returns the exercise of each id, with no check of visibility. Only those that are not in this
/// release's catalog take a query.
pub async fn load_exercises(
    db: &impl ConnectionTrait,
    ids: &[Uuid],
) -> ApiResult<Vec<ExerciseJson>> {
    let stored_ids: Vec<Uuid> = ids
        .iter()
        .copied()
        .filter(|id| find_built_in_json(*id).is_none())
        .collect();
    let stored_rows = if stored_ids.is_empty() {
        Vec::new()
    } else {
        Entity::find()
            .filter(Column::Id.eq_any(stored_ids))
            .all(db)
            .await?
    };
    serialize_exercises(ids, stored_rows)
}

/// Takes the exercise of each id from the catalog, or else from `stored_rows`.
fn serialize_exercises(ids: &[Uuid], stored_rows: Vec<Model>) -> ApiResult<Vec<ExerciseJson>> {
    let stored: HashMap<Uuid, ExerciseJson> = stored_rows
        .into_iter()
        .map(|row| (row.id, Cow::Owned(serialize_exercise(row))))
        .collect();
    ids.iter()
        .map(|id| {
            find_built_in_json(*id)
                .or_else(|| stored.get(id).cloned())
                .ok_or_else(|| ApiError::not_found("exercise"))
        })
        .collect()
}

pub async fn get_exercise(
    db: &impl ConnectionTrait,
    user: CurrentUser,
    id: Uuid,
) -> ApiResult<Exercise> {
    Entity::find_by_id(id)
        .filter(build_visibility_condition(user))
        .one(db)
        .await?
        .map(Exercise::from)
        .ok_or_else(|| ApiError::not_found("exercise"))
}

/// Creates or replaces a custom exercise, and restores it if it was archived.
pub async fn save_exercise(
    state: &AppState,
    clinician_id: Uuid,
    id: Uuid,
    request: SaveExerciseRequest,
) -> ApiResult<Exercise> {
    let now = state.clock.now();
    let txn = state.db.begin().await?;
    // Serializes the changes to one clinician's exercises and media.
    accounts::lock_user(&txn, clinician_id).await?;
    let previous = Entity::find_by_id(id).one(&txn).await?;
    match &previous {
        Some(row) if row.owner_id == Some(clinician_id) => {}
        Some(_) => return Err(ApiError::not_found("exercise")),
        None => check_exercise_limit(&txn, clinician_id).await?,
    }
    let media_type = match request.media_id {
        Some(media_id) => Some(media::get_own_media_type(&txn, clinician_id, media_id).await?),
        None => None,
    };
    let row = Model {
        id,
        owner_id: Some(clinician_id),
        is_built_in: false,
        name: request.name,
        region: get_variant_name(&request.region),
        setup_cues: request.setup_cues,
        performance_cues: request.performance_cues,
        media_id: request.media_id,
        media_type,
        ..build_base_row(request.figure_id, now)?
    };
    let active_row = row.into_active_model().reset_all();
    let saved = match previous {
        Some(_) => active_row.update(&txn).await?,
        None => active_row.insert(&txn).await?,
    };
    if let Some(media_id) = previous.and_then(|row| row.media_id) {
        media::delete_media_if_unused(&txn, now, media_id).await?;
    }
    txn.commit().await?;
    Ok(saved.into())
}

async fn check_exercise_limit(db: &impl ConnectionTrait, clinician_id: Uuid) -> ApiResult<()> {
    let exercise_count = Entity::find()
        .filter(Column::OwnerId.eq(clinician_id))
        .filter(Column::ArchivedAt.is_null())
        .count(db)
        .await?;
    if exercise_count >= MAX_CUSTOM_EXERCISE_COUNT {
        let message = format!("a clinician has at most {MAX_CUSTOM_EXERCISE_COUNT} exercises");
        return Err(ApiError::new(ErrorCode::LimitReached, message));
    }
    Ok(())
}

/// Returns the values of the columns that a request does not set.
fn build_base_row(figure_id: Option<Uuid>, now: DateTime<Utc>) -> ApiResult<Model> {
    if let Some(figure_id) = figure_id {
        let original = find_catalog_exercise(figure_id).ok_or_else(|| {
            let problem = format!("must name a built-in exercise, got {figure_id}");
            ApiError::invalid_field("figureId", problem)
        })?;
        return Ok(build_catalog_row(original, now));
    }
    Ok(Model {
        has_sides: true,
        default_sets: 3,
        default_reps: 10,
        updated_at: now,
        ..Default::default()
    })
}

/// Hides a custom exercise from the library. Programs and logs that use it are unchanged.
pub async fn archive_exercise(state: &AppState, clinician_id: Uuid, id: Uuid) -> ApiResult<()> {
    let result = Entity::update_many()
        .col_expr(Column::ArchivedAt, Expr::value(state.clock.now()))
        .filter(Column::Id.eq(id))
        .filter(Column::OwnerId.eq(clinician_id))
        .exec(&state.db)
        .await?;
    if result.rows_affected == 0 {
        return Err(ApiError::not_found("exercise"));
    }
    Ok(())
}
