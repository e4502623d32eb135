use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum BodySide {
    Left,
    Right,
    Each,
}

/// One exercise and its dose in a program version.
#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "prescriptions")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub program_id: Uuid,
    /// Identifies the prescription across program versions.
    pub prescription_key: Uuid,
    pub exercise_id: Uuid,
    pub sort_order: i16,
    pub sets: i16,
    pub reps: i16,
    pub hold_seconds: i16,
    pub body_side: Option<BodySide>,
    pub resistance: Option<String>,
    pub rest_seconds: Option<i16>,
    pub note: Option<String>,
    pub progression_enabled: bool,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "super::programs::Entity",
        from = "Column::ProgramId",
        to = "super::programs::Column::Id"
    )]
    Program,
    #[sea_orm(
        belongs_to = "super::exercises::Entity",
        from = "Column::ExerciseId",
        to = "super::exercises::Column::Id"
    )]
    Exercise,
}

impl ActiveModelBehavior for ActiveModel {}
