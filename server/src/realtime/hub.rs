//! The open sockets of this instance, by user.

use std::{
    collections::HashMap,
    sync::{Mutex, MutexGuard, PoisonError},
};

use tokio::sync::mpsc;
use uuid::Uuid;

use super::Event;

/// A socket that falls this far behind is closed, and its app reconnects and refetches.
const MAX_PENDING_EVENTS: usize = 1024;
/// A further socket replaces the user's oldest one.
const MAX_SOCKETS_PER_USER: usize = 20;

type SendersByUser = HashMap<Uuid, Vec<mpsc::Sender<Event>>>;

#[derive(Default)]
pub struct Hub {
    senders: Mutex<SendersByUser>,
}

impl Hub {
    pub(super) fn subscribe(&self, user_id: Uuid) -> Subscription<'_> {
        let (sender, receiver) = mpsc::channel(MAX_PENDING_EVENTS);
        let mut senders = self.lock_senders();
        let user_senders = senders.entry(user_id).or_default();
        if user_senders.len() >= MAX_SOCKETS_PER_USER {
            user_senders.remove(0);
        }
        user_senders.push(sender);
        Subscription {
            hub: self,
            user_id,
            receiver,
        }
    }

    pub(super) fn deliver(&self, user_id: Uuid, event: Event) {
        self.retain_senders(user_id, |sender| sender.try_send(event).is_ok());
    }

    /// Ends every subscription, which closes its socket.
    pub fn disconnect_all(&self) {
        self.lock_senders().clear();
    }

    fn retain_senders(&self, user_id: Uuid, keep: impl FnMut(&mpsc::Sender<Event>) -> bool) {
        let mut senders = self.lock_senders();
        if let Some(user_senders) = senders.get_mut(&user_id) {
            user_senders.retain(keep);
            if user_senders.is_empty() {
                senders.remove(&user_id);
            }
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, SendersByUser> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

pub(super) struct Subscription<'hub> {
    hub: &'hub Hub,
    user_id: Uuid,
    receiver: mpsc::Receiver<Event>,
}

impl Subscription<'_> {
    /// Returns `None` once the hub has ended this subscription.
    pub async fn receive_event(&mut self) -> Option<Event> {
        self.receiver.recv().await
    }
}

impl Drop for Subscription<'_> {
    fn drop(&mut self) {
        self.receiver.close();
        self.hub
            .retain_senders(self.user_id, |sender| !sender.is_closed());
    }
}
