use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum SkipReason {
    Pain,
    TooHard,
    NoTime,
    NoEquipment,
    Unsure,
    Other,
}

/// The outcome of one prescription in one session.
#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel, Serialize)]
#[sea_orm(table_name = "exercise_logs")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    /// A copy of the session's `patient_id`, for the latest-pain index.
    pub patient_id: Uuid,
    pub session_id: Uuid,
    pub prescription_id: Uuid,
    pub revision: i32,
    pub completed: bool,
    pub rpe: Option<i16>,
    pub pain: Option<i16>,
    pub note: Option<String>,
    pub skip_reason: Option<SkipReason>,
    pub logged_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "super::sessions::Entity",
        from = "Column::SessionId",
        to = "super::sessions::Column::Id"
    )]
    Session,
    #[sea_orm(
        belongs_to = "super::prescriptions::Entity",
        from = "Column::PrescriptionId",
        to = "super::prescriptions::Column::Id"
    )]
    Prescription,
}

impl ActiveModelBehavior for ActiveModel {}
