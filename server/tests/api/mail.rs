//! The production mailer against an SMTP listener on loopback.

use std::sync::{Arc, Mutex};

use limbwise_server::{jobs::Job, mail::SmtpMailer};
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};

use crate::support::*;

const ACCEPTED: &str = "250 OK";

#[derive(Default)]
struct SmtpServer {
    /// The reply to the next `RCPT` command; later ones are accepted.
    next_refusal: Mutex<Option<&'static str>>,
    messages: Mutex<Vec<String>>,
}

impl SmtpServer {
    async fn serve_connection(self: Arc<Self>, stream: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 localhost\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            let mut reply = ACCEPTED;
            if command.starts_with("RCPT") {
                reply = self.next_refusal.lock().unwrap().take().unwrap_or(ACCEPTED);
            } else if command == "DATA" {
                writer.write_all(b"354 Continue\r\n").await?;
                let mut message = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    message += &format!("{line}\n");
                }
                self.messages.lock().unwrap().push(message);
            }
            writer.write_all(format!("{reply}\r\n").as_bytes()).await?;
        }
        Ok(())
    }
}

/// Returns the clinician's address and the messages that the listener accepted.
async fn deliver_alert_mail(first_reply: &'static str) -> (String, Vec<String>) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let smtp_url = format!("smtp://{}", listener.local_addr().unwrap());
    let server = Arc::new(SmtpServer::default());
    *server.next_refusal.lock().unwrap() = Some(first_reply);
    let accepting_server = server.clone();
    tokio::spawn(async move {
        while let Ok((stream, _)) = listener.accept().await {
            tokio::spawn(accepting_server.clone().serve_connection(stream));
        }
    });
    let mailer = SmtpMailer::new(&smtp_url, "Limbwise <alerts@example.com>".parse().unwrap());
    let app =
        TestApp::start_with(|dependencies| dependencies.mailer = Arc::new(mailer.unwrap())).await;
    let clinician = app.sign_up_clinician().await;

    app.enqueue(Job::AlertMail {
        user_id: clinician.id,
    })
    .await;
    app.run_jobs_with_retries(2).await;

    let messages = server.messages.lock().unwrap().clone();
    (clinician.email, messages)
}

#[tokio::test]
async fn alert_mail_reaches_the_smtp_server() {
    let (email, messages) = deliver_alert_mail(ACCEPTED).await;

    assert_eq!(messages.len(), 1);
    for expected in [
        &format!("To: {email}\n"),
        "From: Limbwise <alerts@example.com>\n",
        "Subject: Pain alert in Limbwise\n",
        "has reported high pain",
    ] {
        assert!(
            messages[0].contains(expected),
            "{expected:?} is not in {}",
            messages[0]
        );
    }
}

#[tokio::test]
async fn a_temporary_refusal_is_retried() {
    let (_, messages) = deliver_alert_mail("451 Try again later").await;

    assert_eq!(messages.len(), 1);
}

#[tokio::test]
async fn a_refusal_of_the_relay_credentials_is_retried() {
    let (_, messages) = deliver_alert_mail("530 Authentication required").await;

    assert_eq!(messages.len(), 1);
}

#[tokio::test]
async fn a_refusal_of_the_sender_is_retried() {
    let (_, messages) = deliver_alert_mail("553 5.1.8 Sender address rejected").await;

    assert_eq!(messages.len(), 1);
}

#[tokio::test]
async fn a_refusal_that_names_no_cause_is_retried() {
    let (_, messages) = deliver_alert_mail("550 Not permitted").await;

    assert_eq!(messages.len(), 1);
}

#[tokio::test]
async fn a_refusal_of_the_recipient_is_not_retried() {
    let (_, messages) = deliver_alert_mail("550 5.1.1 No such mailbox").await;

    assert!(messages.is_empty());
}
