use sea_orm::entity::prelude::*;

use super::exercises::MediaType;

/// An uploaded photo or video.
#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "media")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub owner_id: Option<Uuid>,
    pub content_type: String,
    pub byte_count: i64,
    pub created_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "super::users::Entity",
        from = "Column::OwnerId",
        to = "super::users::Column::Id"
    )]
    Owner,
}

impl ActiveModelBehavior for ActiveModel {}

impl Model {
    pub fn get_media_type(&self) -> MediaType {
        if self.content_type.starts_with("image/") {
            MediaType::Image
        } else {
            MediaType::Video
        }
    }
}
