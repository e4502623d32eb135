//! Outbound mail. Subjects and bodies carry no patient name, score or note.

use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use lettre::{
    Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
    transport::smtp::{self, response::Category},
};
use serde::Serialize;

const SMTP_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Clone, Debug, Serialize)]
pub struct Mail {
    pub to: String,
    pub subject: String,
    pub body: String,
}

#[derive(Debug, thiserror::Error)]
pub enum MailError {
    /// The same mail may be accepted later.
    #[error("mail was not accepted: {0}")]
    Transient(String),
    /// The same mail will never be accepted.
    #[error("mail was permanently refused: {0}")]
    Permanent(String),
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send(&self, mail: Mail) -> Result<(), MailError>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, sender: Mailbox) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("SMTP_URL must be an smtp:// or smtps:// URL")?
            .timeout(Some(SMTP_TIMEOUT))
            .build();
        Ok(Self { transport, sender })
    }

    fn build_message(&self, mail: Mail) -> anyhow::Result<Message> {
        let recipient: Address = mail.to.parse()?;
        let message_id = format!("<{}@{}>", uuid::Uuid::new_v4(), self.sender.email.domain());
        Ok(Message::builder()
            .message_id(Some(message_id))
            .from(self.sender.clone())
            .to(recipient.into())
            .subject(mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)?)
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send(&self, mail: Mail) -> Result<(), MailError> {
        let message = self
            .build_message(mail)
            .map_err(|error| MailError::Permanent(error.to_string()))?;
        self.transport
            .send(message)
            .await
            .map(drop)
            .map_err(classify_smtp_error)
    }
}

/// Only a 55x reply refuses the mail itself. Other 5xx replies, such as 535 for wrong relay
/// credentials, stop once the operator corrects the settings, so they are retried.
fn classify_smtp_error(error: smtp::Error) -> MailError {
    // The text of a reply can quote the recipient's address, so only its code is kept.
    match error.status() {
        Some(code) if error.is_permanent() && code.category == Category::MailSystem => {
            MailError::Permanent(format!("SMTP reply {code}"))
        }
        Some(code) => MailError::Transient(format!("SMTP reply {code}")),
        None => MailError::Transient(error.to_string()),
    }
}
