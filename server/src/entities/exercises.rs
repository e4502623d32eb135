use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum MediaType {
    Image,
    Video,
}

/// A built-in or custom exercise.
#[derive(Clone, Debug, Default, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "exercises")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    /// `None` for a built-in exercise, and after its clinician deleted their account.
    pub owner_id: Option<Uuid>,
    pub is_built_in: bool,
    pub name: String,
    pub region: String,
    pub setup_cues: Vec<String>,
    pub performance_cues: Vec<String>,
    pub other_names: Vec<String>,
    pub position: Option<String>,
    pub equipment: Vec<String>,
    pub muscles: Vec<String>,
    pub has_sides: bool,
    pub default_sets: i16,
    pub default_reps: i16,
    pub default_hold_seconds: i16,
    /// The id of the built-in exercise whose figure shows this one.
    pub figure_id: Option<Uuid>,
    pub media_id: Option<Uuid>,
    pub media_type: Option<MediaType>,
    pub archived_at: Option<DateTimeUtc>,
    pub updated_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "super::users::Entity",
        from = "Column::OwnerId",
        to = "super::users::Column::Id"
    )]
    Owner,
    #[sea_orm(
        belongs_to = "super::media::Entity",
        from = "Column::MediaId",
        to = "super::media::Column::Id"
    )]
    Media,
}

impl ActiveModelBehavior for ActiveModel {}
