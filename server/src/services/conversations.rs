//! Who can see a conversation, and the list of conversations.

use std::{cmp::Reverse, collections::HashMap};

use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, EntityTrait, ExprTrait, JoinType, QueryFilter,
    QueryOrder, QuerySelect, QueryTrait, RelationTrait, sea_query::Expr,
};
use uuid::Uuid;

use super::messages::{is_unread_by, select_messages};
use crate::{
    auth::CurrentUser,
    contract::messages::{Conversation, Message},
    entities::{
        links::{self, LinkStatus},
        messages,
        users::{self, Role},
    },
    error::{ApiError, ApiResult},
};

/// A patient keeps every conversation. A clinician loses one when its link ends.
pub fn is_visible_to(user: CurrentUser) -> Condition {
    match user.role {
        Role::Patient => Condition::all().add(links::Column::PatientId.eq(user.id)),
        Role::Clinician => Condition::all()
            .add(links::Column::ClinicianId.eq(user.id))
            .add(links::Column::Status.eq(LinkStatus::Active)),
    }
}

/// Returns the conversation's link, or 404 unless `user` can see it.
pub async fn require_conversation(
    db: &impl ConnectionTrait,
    user: CurrentUser,
    conversation_id: Uuid,
) -> ApiResult<links::Model> {
    links::Entity::find_by_id(conversation_id)
        .filter(is_visible_to(user))
        .one(db)
        .await?
        .ok_or_else(|| ApiError::not_found("conversation"))
}

pub async fn list_conversations(
    db: &impl ConnectionTrait,
    user: CurrentUser,
) -> ApiResult<Vec<Conversation>> {
    let participant = match user.role {
        Role::Patient => links::Relation::Clinician,
        Role::Clinician => links::Relation::Patient,
    };
    let links = links::Entity::find()
        .join(JoinType::LeftJoin, participant.def())
        .select_also(users::Entity)
        .filter(is_visible_to(user))
        .all(db)
        .await?;
    let mut latest_messages = load_latest_messages(db, user).await?;
    let unread_counts = count_unread_messages(db, user).await?;

    let mut conversations: Vec<_> = links
        .into_iter()
        .map(|(link, participant)| Conversation {
            id: link.id,
            participant_id: participant.as_ref().map(|participant| participant.id),
            participant_name: participant.map(|participant| participant.display_name),
            status: link.status,
            latest_message: latest_messages.remove(&link.id),
            unread_count: unread_counts.get(&link.id).copied().unwrap_or(0),
            created_at: link.created_at,
        })
        .collect();
    conversations.sort_by_key(|conversation| {
        let latest_message = conversation.latest_message.as_ref();
        let active_at = latest_message.map_or(conversation.created_at, |message| message.sent_at);
        (Reverse(active_at), conversation.id)
    });
    Ok(conversations)
}

async fn load_latest_messages(
    db: &impl ConnectionTrait,
    user: CurrentUser,
) -> ApiResult<HashMap<Uuid, Message>> {
    // A correlated subquery reads one index entry for each link, however long its thread is.
    let latest_id_of_link = messages::Entity::find()
        .select_only()
        .column(messages::Column::Id)
        .filter(
            messages::Column::LinkId
                .into_expr()
                .eq(links::Column::Id.into_expr()),
        )
        .order_by_desc(messages::Column::SentAt)
        .limit(1)
        .into_query();
    let latest_ids = links::Entity::find()
        .select_only()
        .expr(Expr::from(latest_id_of_link))
        .filter(is_visible_to(user))
        .into_query();
    let rows = select_messages()
        .filter(messages::Column::Id.in_subquery(latest_ids))
        .all(db)
        .await?;
    Ok(rows
        .into_iter()
        .map(Message::from)
        .map(|message| (message.conversation_id, message))
        .collect())
}

async fn count_unread_messages(
    db: &impl ConnectionTrait,
    user: CurrentUser,
) -> ApiResult<HashMap<Uuid, i64>> {
    let counts = messages::Entity::find()
        .select_only()
        .column(messages::Column::LinkId)
        .expr(messages::Column::Id.into_expr().count())
        .join(JoinType::InnerJoin, messages::Relation::Link.def())
        .filter(is_visible_to(user))
        .filter(is_unread_by(user.id))
        .group_by(messages::Column::LinkId)
        .into_tuple::<(Uuid, i64)>()
        .all(db)
        .await?;
    Ok(counts.into_iter().collect())
}
