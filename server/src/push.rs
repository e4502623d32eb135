//! Push notifications. Titles and bodies carry no patient name, score or note.

use async_trait::async_trait;
use uuid::Uuid;

#[async_trait]
pub trait PushSender: Send + Sync {
    async fn send(&self, user_id: Uuid, title: &str, body: &str) -> anyhow::Result<()>;
}

/// The sender in use until a push vendor is chosen.
pub struct UnconfiguredPushSender;

#[async_trait]
impl PushSender for UnconfiguredPushSender {
    async fn send(&self, user_id: Uuid, _title: &str, _body: &str) -> anyhow::Result<()> {
        tracing::info!(%user_id, "push not delivered: no push vendor is configured");
        Ok(())
    }
}
