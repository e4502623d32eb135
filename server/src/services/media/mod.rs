//! Access to uploaded photos and videos, and their deletion.

mod upload;

use chrono::{DateTime, Utc};
use object_store::path::Path;
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, DbErr, EntityTrait, QueryFilter, QueryTrait,
};
use uuid::Uuid;

pub use self::upload::{MAX_UNUSED_MEDIA_COUNT, UNUSED_MEDIA_LIFETIME, upload_media};
use super::exercises::build_visibility_condition;
use super::files;
use crate::auth::CurrentUser;
use crate::entities::exercises::{self, MediaType};
use crate::entities::media::{Column, Entity, Model};
use crate::error::{ApiError, ApiResult};

/// Returns the media if `user` owns it or may read an exercise that shows it.
pub async fn get_readable_media(
    db: &impl ConnectionTrait,
    user: CurrentUser,
    media_id: Uuid,
) -> ApiResult<Model> {
    Entity::find_by_id(media_id)
        .filter(
            Condition::any()
                .add(Column::OwnerId.eq(user.id))
                .add(is_shown_by_exercise(build_visibility_condition(user))),
        )
        .one(db)
        .await?
        .ok_or_else(|| ApiError::not_found("media"))
}

pub async fn get_own_media_type(
    db: &impl ConnectionTrait,
    owner_id: Uuid,
    media_id: Uuid,
) -> ApiResult<MediaType> {
    Entity::find_by_id(media_id)
        .filter(Column::OwnerId.eq(owner_id))
        .one(db)
        .await?
        .map(|media| media.get_media_type())
        .ok_or_else(|| ApiError::not_found("media").with_field("mediaId"))
}

pub async fn delete_media_if_unused(
    txn: &impl ConnectionTrait,
    now: DateTime<Utc>,
    media_id: Uuid,
) -> Result<(), DbErr> {
    let condition = build_unused_condition().add(Column::Id.eq(media_id));
    delete_media(txn, now, condition).await
}

/// Deletes the rows that match `condition`, and then their files.
pub async fn delete_media(
    txn: &impl ConnectionTrait,
    now: DateTime<Utc>,
    condition: Condition,
) -> Result<(), DbErr> {
    let deleted = Entity::delete_many()
        .filter(condition)
        .exec_with_returning(txn)
        .await?;
    let keys: Vec<_> = deleted.iter().flat_map(list_file_keys).collect();
    files::enqueue_deletion(txn, now, &keys).await
}

fn list_file_keys(media: &Model) -> Vec<Path> {
    let mut keys = vec![files::build_media_key(media.id)];
    if media.get_media_type() == MediaType::Image {
        keys.push(files::build_thumbnail_key(media.id));
    }
    keys
}

/// Matches media that no exercise shows.
fn build_unused_condition() -> Condition {
    Condition::all().add(is_shown_by_exercise(Condition::all()).not())
}

/// Matches media that an exercise shows which meets `condition`.
fn is_shown_by_exercise(condition: Condition) -> Expr {
    let select = exercises::Entity::find()
        .filter(
            exercises::Column::MediaId
                .into_expr()
                .eq(Column::Id.into_expr()),
        )
        .filter(condition);
    Expr::exists(select.into_query())
}
