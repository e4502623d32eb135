use sea_orm::entity::prelude::*;

/// A clinician's own starting point for programs.
#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "templates")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub clinician_id: Uuid,
    pub name: String,
    pub weekdays: Vec<i16>,
    pub sessions_per_day: i16,
    #[sea_orm(column_type = "JsonBinary")]
    pub items: Json,
    pub created_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "super::users::Entity",
        from = "Column::ClinicianId",
        to = "super::users::Column::Id"
    )]
    Clinician,
}

impl ActiveModelBehavior for ActiveModel {}
