//! Sending, listing and reading messages.

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, Condition, ConnectionTrait, DatabaseTransaction, DbErr,
    EntityTrait, IntoActiveModel, JoinType, QueryFilter, QueryOrder, QuerySelect, RelationTrait,
    SelectTwo, TransactionTrait, sea_query::Expr,
};
use uuid::Uuid;

use super::{
    accounts::lock_user,
    conversations::{is_visible_to, require_conversation},
};
use crate::{
    auth::CurrentUser,
    contract::messages::{Message, ReadReceipt, SendMessageRequest},
    entities::{
        links::{self, LinkStatus},
        messages::{self, Column},
        program_pdfs,
    },
    error::{ApiError, ApiResult, ErrorCode},
    jobs::{self, Job},
    pagination::{Cursor, Page, PageQuery},
    realtime::{self, Event},
    state::AppState,
};

/// The smallest step between two `sent_at` values that a JavaScript date can tell apart.
const SENT_AT_STEP: TimeDelta = TimeDelta::milliseconds(1);

pub enum SendOutcome {
    /// The message is stored and on its way to the sockets of both participants.
    Published,
    /// An earlier send stored the message, so nothing was published.
    AlreadyStored(Message),
}

/// Selects messages with their attachments.
pub fn select_messages() -> SelectTwo<messages::Entity, program_pdfs::Entity> {
    messages::Entity::find()
        .join(JoinType::LeftJoin, messages::Relation::Pdf.def())
        .select_also(program_pdfs::Entity)
}

pub fn is_unread_by(reader_id: Uuid) -> Condition {
    let is_from_other_side = Condition::any()
        .add(Column::SenderId.ne(reader_id))
        .add(Column::SenderId.is_null());
    Condition::all()
        .add(Column::ReadAt.is_null())
        .add(is_from_other_side)
}

pub async fn list_messages(
    db: &impl ConnectionTrait,
    conversation_id: Uuid,
    query: &PageQuery,
) -> ApiResult<Page<Message>> {
    let select = select_messages().filter(Column::LinkId.eq(conversation_id));
    let rows = query
        .apply(select, Column::SentAt, Column::Id)
        .all(db)
        .await?;
    let page = query.build_page(rows, |(message, _)| Cursor {
        time: message.sent_at,
        id: message.id,
    });
    Ok(page.map(Message::from))
}

pub async fn find_visible_message(
    db: &impl ConnectionTrait,
    user: CurrentUser,
    message_id: Uuid,
) -> ApiResult<Option<Message>> {
    let row = select_messages()
        .join(JoinType::InnerJoin, messages::Relation::Link.def())
        .filter(Column::Id.eq(message_id))
        .filter(is_visible_to(user))
        .one(db)
        .await?;
    Ok(row.map(Message::from))
}

pub async fn send_text(
    state: &AppState,
    sender: CurrentUser,
    request: SendMessageRequest,
) -> ApiResult<SendOutcome> {
    let link = require_conversation(&state.db, sender, request.conversation_id).await?;
    let txn = state.db.begin().await?;
    lock_user(&txn, link.patient_id).await?;
    // The link may have ended before the lock was granted.
    let link = require_conversation(&txn, sender, link.id).await?;

    if let Some(stored) = select_messages()
        .filter(Column::Id.eq(request.id))
        .one(&txn)
        .await?
    {
        let stored = Message::from(stored);
        if stored.sender_id != Some(sender.id) || stored.conversation_id != link.id {
            let message = format!("id {} belongs to another message", request.id);
            return Err(ApiError::new(ErrorCode::IdConflict, message).with_field("id"));
        }
        return Ok(SendOutcome::AlreadyStored(stored));
    }

    let message = messages::Model {
        id: request.id,
        link_id: link.id,
        sender_id: Some(sender.id),
        text: Some(request.text),
        pdf_id: None,
        sent_at: state.clock.now(),
        read_at: None,
    };
    append_message(&txn, &link, message).await?;
    txn.commit().await?;
    Ok(SendOutcome::Published)
}

/// Posts `pdf` into the link's conversation. `txn` must hold the lock on the link's patient.
pub async fn post_pdf_attachment(
    txn: &DatabaseTransaction,
    now: DateTime<Utc>,
    link: &links::Model,
    sender_id: Uuid,
    message_id: Uuid,
    pdf: &program_pdfs::Model,
) -> ApiResult<Message> {
    let message = messages::Model {
        id: message_id,
        link_id: link.id,
        sender_id: Some(sender_id),
        text: None,
        pdf_id: Some(pdf.id),
        sent_at: now,
        read_at: None,
    };
    let message = append_message(txn, link, message).await?;
    Ok((message, Some(pdf.clone())).into())
}

/// Stores `message` as the newest of its conversation, even if clocks differ between instances,
/// and tells the participants.
async fn append_message(
    txn: &DatabaseTransaction,
    link: &links::Model,
    mut message: messages::Model,
) -> ApiResult<messages::Model> {
    if link.status == LinkStatus::Ended {
        let reason = "the conversation is read-only because its link has ended";
        return Err(ApiError::new(ErrorCode::LinkEnded, reason));
    }
    let now = message.sent_at;
    let previous_message = messages::Entity::find()
        .filter(Column::LinkId.eq(link.id))
        .order_by_desc(Column::SentAt)
        .one(txn)
        .await?;
    if let Some(previous_message) = previous_message {
        message.sent_at = now.max(previous_message.sent_at + SENT_AT_STEP);
    }
    let message = message.into_active_model().insert(txn).await?;

    let message_id = message.id;
    let pushes = list_viewer_ids(link)
        .filter(|&user_id| Some(user_id) != message.sender_id)
        .map(|user_id| Job::MessagePush {
            user_id,
            message_id,
        });
    jobs::enqueue_all(txn, now, pushes).await?;
    publish_to_viewers(txn, link, Event::MessageNew { message_id }).await?;
    Ok(message)
}

pub async fn mark_read(
    state: &AppState,
    link: &links::Model,
    reader_id: Uuid,
    message_id: Uuid,
) -> ApiResult<()> {
    let newest_seen = messages::Entity::find_by_id(message_id)
        .filter(Column::LinkId.eq(link.id))
        .one(&state.db)
        .await?
        .ok_or_else(|| ApiError::not_found("message").with_field("messageId"))?;
    let receipt = ReadReceipt {
        conversation_id: link.id,
        reader_id,
        read_until: newest_seen.sent_at,
        read_at: state.clock.now(),
    };

    let txn = state.db.begin().await?;
    lock_user(&txn, link.patient_id).await?;
    let update = messages::Entity::update_many()
        .col_expr(Column::ReadAt, Expr::value(receipt.read_at))
        .filter(Column::LinkId.eq(link.id))
        .filter(Column::SentAt.lte(receipt.read_until))
        .filter(is_unread_by(reader_id))
        .exec(&txn)
        .await?;
    if update.rows_affected > 0 {
        publish_to_viewers(&txn, link, Event::MessageRead(receipt)).await?;
    }
    Ok(txn.commit().await?)
}

fn list_viewer_ids(link: &links::Model) -> impl Iterator<Item = Uuid> {
    let clinician_id = link
        .clinician_id
        .filter(|_| link.status == LinkStatus::Active);
    [Some(link.patient_id), clinician_id].into_iter().flatten()
}

async fn publish_to_viewers(
    txn: &DatabaseTransaction,
    link: &links::Model,
    event: Event,
) -> Result<(), DbErr> {
    for user_id in list_viewer_ids(link) {
        realtime::publish(txn, user_id, event).await?;
    }
    Ok(())
}
