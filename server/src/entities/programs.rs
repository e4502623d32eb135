use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ProgramStatus {
    Active,
    Archived,
}

/// One immutable version of a program. Only `status` and `effective_to` change.
#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "programs")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    /// Shared by all versions of one program: the id of version 1.
    pub series_id: Uuid,
    pub version: i32,
    pub patient_id: Uuid,
    /// `None` after the clinician deleted their account.
    pub clinician_id: Option<Uuid>,
    pub status: ProgramStatus,
    pub name: String,
    /// 0 is Sunday.
    pub weekdays: Vec<i16>,
    pub sessions_per_day: i16,
    pub precautions: Option<String>,
    pub exercise_count: i16,
    pub start_date: Date,
    /// First date on which `weekdays` apply.
    pub effective_from: Date,
    /// Last date on which `weekdays` apply; before `effective_from` if they never did.
    pub effective_to: Option<Date>,
    pub created_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "super::users::Entity",
        from = "Column::PatientId",
        to = "super::users::Column::Id"
    )]
    Patient,
    #[sea_orm(
        belongs_to = "super::users::Entity",
        from = "Column::ClinicianId",
        to = "super::users::Column::Id"
    )]
    Clinician,
}

impl ActiveModelBehavior for ActiveModel {}
