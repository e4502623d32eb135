use sea_orm::entity::prelude::*;

/// A text or PDF in the conversation of a link.
#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "messages")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub link_id: Uuid,
    /// `None` after the sender deleted their account.
    pub sender_id: Option<Uuid>,
    pub text: Option<String>,
    pub pdf_id: Option<Uuid>,
    pub sent_at: DateTimeUtc,
    pub read_at: Option<DateTimeUtc>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "super::links::Entity",
        from = "Column::LinkId",
        to = "super::links::Column::Id"
    )]
    Link,
    #[sea_orm(
        belongs_to = "super::users::Entity",
        from = "Column::SenderId",
        to = "super::users::Column::Id"
    )]
    Sender,
    #[sea_orm(
        belongs_to = "super::program_pdfs::Entity",
        from = "Column::PdfId",
        to = "super::program_pdfs::Column::Id"
    )]
    Pdf,
}

impl ActiveModelBehavior for ActiveModel {}
