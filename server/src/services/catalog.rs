//! The built-in exercises as rows of the `exercises` table, and as responses.

use std::borrow::Cow;
use std::collections::HashMap;
use std::sync::LazyLock;

use chrono::{DateTime, Utc};
use limbwise_catalog::CatalogExercise;
use sea_orm::sea_query::{Expr, OnConflict};
use sea_orm::{
    ColumnTrait, DatabaseConnection, DbErr, EntityTrait, IntoActiveModel, Iterable, QueryFilter,
};
use serde::Serialize;
use serde_json::value::RawValue;
use uuid::Uuid;

use crate::catalog::get_catalog;
use crate::contract::exercises::{ExerciseJson, serialize_exercise};
use crate::entities::exercises::{Column, Entity, Model};

static BUILT_IN_JSON: LazyLock<HashMap<Uuid, Box<RawValue>>> = LazyLock::new(|| {
    let exercises = get_catalog().exercises.iter();
    exercises
        .map(|exercise| build_catalog_row(exercise, DateTime::UNIX_EPOCH))
        .map(|row| (row.id, serialize_exercise(row)))
        .collect()
});

/// Returns an exercise of this release's catalog, without a query.
pub fn find_built_in_json(id: Uuid) -> Option<ExerciseJson> {
    BUILT_IN_JSON.get(&id).map(|json| Cow::Borrowed(&**json))
}

/// Inserts or updates each built-in exercise, and archives those that left the catalog, since
/// programs still refer to them. Instances that start together write the same rows in the same
/// order, so they do not deadlock.
pub async fn load_catalog(db: &DatabaseConnection, now: DateTime<Utc>) -> Result<(), DbErr> {
    let exercises = &get_catalog().exercises;
    let rows = exercises
        .iter()
        .map(|exercise| build_catalog_row(exercise, now).into_active_model());
    let updated_columns =
        Column::iter().filter(|column| !matches!(column, Column::Id | Column::UpdatedAt));
    Entity::insert_many(rows)
        .on_conflict(
            OnConflict::column(Column::Id)
                .update_columns(updated_columns)
                .to_owned(),
        )
        .exec_without_returning(db)
        .await?;
    Entity::update_many()
        .col_expr(Column::ArchivedAt, Expr::value(now))
        .filter(Column::IsBuiltIn.eq(true))
        .filter(Column::ArchivedAt.is_null())
        .filter(Column::Id.is_not_in(exercises.iter().map(|exercise| exercise.id)))
        .exec(db)
        .await?;
    Ok(())
}

pub fn build_catalog_row(exercise: &CatalogExercise, now: DateTime<Utc>) -> Model {
    Model {
        id: exercise.id,
        owner_id: None,
        is_built_in: true,
        name: exercise.name.clone(),
        region: get_variant_name(&exercise.region),
        setup_cues: exercise.setup_cues.clone(),
        performance_cues: exercise.performance_cues.clone(),
        other_names: exercise.other_names.clone(),
        position: Some(get_variant_name(&exercise.position)),
        equipment: exercise.equipment.iter().map(get_variant_name).collect(),
        muscles: exercise.muscles.clone(),
        has_sides: exercise.has_sides,
        default_sets: exercise.default_dose.sets.into(),
        default_reps: exercise.default_dose.reps.into(),
        default_hold_seconds: exercise.default_dose.hold_seconds.into(),
        figure_id: Some(exercise.id),
        media_id: None,
        media_type: None,
        archived_at: None,
        updated_at: now,
    }
}

/// Returns the stored name of a region, position or item of equipment.
pub fn get_variant_name(variant: &impl Serialize) -> String {
    serde_plain::to_string(variant).expect("a unit variant serializes as its name")
}
