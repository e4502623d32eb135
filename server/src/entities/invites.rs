use sea_orm::entity::prelude::*;

/// A single-use code that links a patient to a clinician.
#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "invites")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub code: String,
    pub clinician_id: Uuid,
    pub used_by: Option<Uuid>,
    pub created_at: DateTimeUtc,
    pub expires_at: DateTimeUtc,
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
