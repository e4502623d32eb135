//! Delivers events to a user's open sockets on every instance, through `LISTEN` and `NOTIFY`.

mod connection;
mod hub;
mod listener;

use sea_orm::{
    ConnectionTrait, DbErr,
    sea_query::{Func, Query},
};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

pub use self::{connection::serve_socket, hub::Hub, listener::start_listener};
use crate::contract::messages::ReadReceipt;

const CHANNEL_NAME: &str = "limbwise_events";

/// What happened, as ids and times. Content never passes through `NOTIFY`.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Event {
    AlertNew {
        alert_id: Uuid,
    },
    MessageNew {
        message_id: Uuid,
    },
    MessageRead(ReadReceipt),
    DataChanged {
        patient_id: Uuid,
    },
    LinkEnded {
        patient_id: Uuid,
        link_id: Uuid,
    },
    /// Each of the user's sockets checks its token again.
    TokensRevoked,
    AccountDeleted,
}

#[derive(Serialize, Deserialize)]
struct Notification {
    user_id: Uuid,
    event: Event,
}

/// Sends `event` to the user's sockets when the transaction of `db` commits.
///
/// PostgreSQL serializes the commits of notifying transactions, so keep this off hot paths.
pub async fn publish(db: &impl ConnectionTrait, user_id: Uuid, event: Event) -> Result<(), DbErr> {
    let payload = serde_json::to_string(&Notification { user_id, event })
        .map_err(|error| DbErr::Json(error.to_string()))?;
    let statement = Query::select()
        .expr(Func::cust("pg_notify").arg(CHANNEL_NAME).arg(payload))
        .take();
    db.execute(&statement).await.map(drop)
}
