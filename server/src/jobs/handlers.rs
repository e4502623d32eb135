//! What each job does, with the wording of every push and mail.

use object_store::{ObjectStoreExt, path::Path};
use sea_orm::EntityTrait;
use uuid::Uuid;

use super::Job;
use crate::{
    entities::{messages, users},
    mail::{Mail, MailError},
    services::passwords::{RESET_CODE_LIFETIME, issue_reset_code},
    state::AppState,
};

const ALERT_MAIL_BODY: &str = "\
One of your patients has reported high pain.

Open the Alerts tab in Limbwise to see who it is and what they recorded.

You can turn these emails off in the app, under Settings.
";

pub struct JobError {
    pub cause: anyhow::Error,
    /// Whether a retry would fail in the same way.
    pub is_permanent: bool,
}

impl<E: Into<anyhow::Error>> From<E> for JobError {
    fn from(error: E) -> Self {
        let cause = error.into();
        let is_permanent = matches!(cause.downcast_ref(), Some(MailError::Permanent(_)));
        Self {
            cause,
            is_permanent,
        }
    }
}

type JobResult = Result<(), JobError>;

pub async fn run_job(state: &AppState, job: &Job) -> JobResult {
    match *job {
        Job::AlertPush { user_id } => {
            let body = "A patient has reported high pain. Open Alerts to review it.";
            Ok(state.push_sender.send(user_id, "Pain alert", body).await?)
        }
        Job::Reminder { user_id, .. } => {
            let body = "Today's session is ready when you are.";
            Ok(state
                .push_sender
                .send(user_id, "Time for your exercises", body)
                .await?)
        }
        Job::MessagePush {
            user_id,
            message_id,
        } => send_message_push(state, user_id, message_id).await,
        Job::AlertMail { user_id } => send_alert_mail(state, user_id).await,
        Job::PasswordResetMail { user_id } => send_reset_mail(state, user_id).await,
        Job::DeleteFiles { ref keys } => delete_files(state, keys).await,
    }
}

async fn send_message_push(state: &AppState, user_id: Uuid, message_id: Uuid) -> JobResult {
    let message = messages::Entity::find_by_id(message_id)
        .one(&state.db)
        .await?;
    if message.is_some_and(|message| message.read_at.is_none()) {
        let body = "Open Limbwise to read it.";
        state.push_sender.send(user_id, "New message", body).await?;
    }
    Ok(())
}

async fn send_alert_mail(state: &AppState, user_id: Uuid) -> JobResult {
    let user = users::Entity::find_by_id(user_id).one(&state.db).await?;
    let Some(user) = user.filter(|user| user.alert_mail_enabled) else {
        return Ok(());
    };
    let mail = Mail {
        to: user.email,
        subject: "Pain alert in Limbwise".to_owned(),
        body: ALERT_MAIL_BODY.to_owned(),
    };
    Ok(state.mailer.send(mail).await?)
}

async fn send_reset_mail(state: &AppState, user_id: Uuid) -> JobResult {
    let Some(user) = users::Entity::find_by_id(user_id).one(&state.db).await? else {
        return Ok(());
    };
    let code = issue_reset_code(state, user_id).await?;
    let minutes = RESET_CODE_LIFETIME.num_minutes();
    let mail = Mail {
        to: user.email,
        subject: "Your Limbwise password reset code".to_owned(),
        body: format!(
            "Your code is {code}\n\n\
             Enter it in Limbwise within {minutes} minutes to choose a new password.\n\n\
             If you didn't ask for it, ignore this email. Your password is unchanged.\n"
        ),
    };
    Ok(state.mailer.send(mail).await?)
}

async fn delete_files(state: &AppState, keys: &[String]) -> JobResult {
    for key in keys {
        match state.file_store.delete(&Path::from(key.as_str())).await {
            // An earlier attempt may have deleted the file.
            Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
            Err(error) => return Err(error.into()),
        }
    }
    Ok(())
}
