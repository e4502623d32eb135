//! Outbound mail. Subjects and bodies carry no patient name, score or note.

use std::{error::Error, time::Duration};

use anyhow::Context;
use async_trait::async_trait;
use lettre::{
    Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
    transport::smtp,
};
use percent_encoding::percent_decode_str;
use serde::Serialize;
use url::Url;

const SMTP_TIMEOUT: Duration = Duration::from_secs(10);
/// The enhanced status codes (RFC 3463, RFC 7505) that blame the recipient's address or mailbox.
const BAD_RECIPIENT_CODES: [&str; 6] = ["5.1.1", "5.1.2", "5.1.3", "5.1.6", "5.1.10", "5.2.1"];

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

/// Returns the user of `smtp_url` as the sender if it is an address, since a relay accepts mail
/// from the mailbox that signs in.
pub fn derive_sender(smtp_url: &str) -> Option<Mailbox> {
    let url = Url::parse(smtp_url).ok()?;
    let user = percent_decode_str(url.username()).decode_utf8().ok()?;
    Some(Mailbox::new(
        Some("Limbwise".to_owned()),
        user.parse().ok()?,
    ))
}

/// Only a refused recipient is permanent. A refused sender or login stops once the operator
/// corrects the settings, and relays report those with the same 55x reply codes.
fn classify_smtp_error(error: smtp::Error) -> MailError {
    let Some(code) = error.status() else {
        return MailError::Transient(error.to_string());
    };
    let reply_text = error.source().map(ToString::to_string).unwrap_or_default();
    let enhanced_code = reply_text.split_whitespace().next().unwrap_or_default();
    // The text of a reply can quote the recipient's address, so only its code is kept.
    let description = format!("SMTP reply {code}");
    if error.is_permanent() && BAD_RECIPIENT_CODES.contains(&enhanced_code) {
        MailError::Permanent(description)
    } else {
        MailError::Transient(description)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn the_sender_is_the_relay_user_if_that_is_an_address() {
        let sender = derive_sender("smtps://alerts%40clinic.example:secret@smtp.example.com");

        assert_eq!(
            sender.unwrap().to_string(),
            "Limbwise <alerts@clinic.example>"
        );
    }

    #[test]
    fn no_sender_is_derived_from_another_user_name() {
        assert_eq!(
            derive_sender("smtps://apikey:secret@smtp.example.com"),
            None
        );
    }
}
