//! Clinicians' stars on exercises.

use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder, Set};
use uuid::Uuid;

use super::exercises::get_exercise;
use crate::auth::Clinician;
use crate::contract::exercises::Star;
use crate::entities::stars::{ActiveModel, Column, Entity};
use crate::error::ApiResult;
use crate::state::AppState;

pub async fn list_stars(db: &impl ConnectionTrait, clinician_id: Uuid) -> ApiResult<Vec<Star>> {
    let rows = Entity::find()
        .filter(Column::ClinicianId.eq(clinician_id))
        .order_by_asc(Column::CreatedAt)
        .all(db)
        .await?;
    Ok(rows.into_iter().map(Star::from).collect())
}

pub async fn star_exercise(
    state: &AppState,
    clinician: Clinician,
    exercise_id: Uuid,
) -> ApiResult<()> {
    get_exercise(&state.db, clinician.into(), exercise_id).await?;
    let star = ActiveModel {
        clinician_id: Set(clinician.id),
        exercise_id: Set(exercise_id),
        created_at: Set(state.clock.now()),
    };
    Entity::insert(star)
        .on_conflict_do_nothing()
        .exec(&state.db)
        .await?;
    Ok(())
}

pub async fn unstar_exercise(
    db: &impl ConnectionTrait,
    clinician_id: Uuid,
    exercise_id: Uuid,
) -> ApiResult<()> {
    Entity::delete_by_id((clinician_id, exercise_id))
        .exec(db)
        .await?;
    Ok(())
}
