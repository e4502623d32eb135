//! Sign-up, sign-in, passwords and the user's own profile.

use chrono::{DateTime, NaiveTime, Utc};
use chrono_tz::Tz;
use garde::Validate;
use serde::{Deserialize, Deserializer, Serialize, de::Error as _};
use utoipa::ToSchema;
use uuid::Uuid;

use super::text::{deserialize_text, normalize_text};
use crate::entities::users::{self, Role};

const REMINDER_TIME_FORMAT: &str = "%H:%M";

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub role: Role,
    pub display_name: String,
    /// An IANA time zone name.
    pub time_zone: String,
    /// `HH:mm` in `timeZone`.
    pub reminder_time: String,
    /// Whether a clinician also gets pain alerts by mail.
    pub alert_mail_enabled: bool,
    #[schema(required)]
    pub disclaimer_accepted_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

impl From<users::Model> for User {
    fn from(user: users::Model) -> Self {
        Self {
            id: user.id,
            email: user.email,
            role: user.role,
            display_name: user.display_name,
            time_zone: user.time_zone,
            reminder_time: user.reminder_time.format(REMINDER_TIME_FORMAT).to_string(),
            alert_mail_enabled: user.alert_mail_enabled,
            disclaimer_accepted_at: user.disclaimer_accepted_at,
            created_at: user.created_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct AuthSession {
    /// The bearer token. It expires after 90 days without use.
    pub token: String,
    pub user: User,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignUpRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(email, length(chars, max = 254))]
    #[schema(format = Email, max_length = 254)]
    pub email: String,
    #[garde(length(chars, min = 8, max = 128))]
    #[schema(min_length = 8, max_length = 128)]
    pub password: String,
    #[garde(skip)]
    pub role: Role,
    #[serde(deserialize_with = "deserialize_text")]
    #[garde(length(chars, min = 1, max = 100))]
    #[schema(min_length = 1, max_length = 100)]
    pub display_name: String,
    /// An IANA time zone name; UTC by default.
    #[garde(skip)]
    #[schema(value_type = Option<String>, example = "Europe/Berlin")]
    pub time_zone: Option<Tz>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct SignInRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(length(chars, max = 254))]
    #[schema(max_length = 254)]
    pub email: String,
    #[garde(length(chars, max = 128))]
    #[schema(max_length = 128)]
    pub password: String,
}

/// An absent or null field keeps its value.
#[derive(Default, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateProfileRequest {
    #[serde(default, deserialize_with = "deserialize_display_name")]
    #[garde(length(chars, min = 1, max = 100))]
    #[schema(min_length = 1, max_length = 100)]
    pub display_name: Option<String>,
    #[garde(skip)]
    #[schema(value_type = Option<String>, example = "Europe/Berlin")]
    pub time_zone: Option<Tz>,
    #[serde(default, deserialize_with = "deserialize_reminder_time")]
    #[garde(skip)]
    #[schema(value_type = Option<String>, pattern = "^([01][0-9]|2[0-3]):[0-5][0-9]$")]
    pub reminder_time: Option<NaiveTime>,
    #[garde(skip)]
    pub alert_mail_enabled: Option<bool>,
    /// `true` records the first acceptance. An acceptance is never withdrawn.
    #[garde(skip)]
    pub disclaimer_accepted: Option<bool>,
    #[garde(length(chars, min = 1, max = 4096))]
    #[schema(min_length = 1, max_length = 4096)]
    pub push_token: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangePasswordRequest {
    #[garde(length(chars, max = 128))]
    #[schema(max_length = 128)]
    pub current_password: String,
    #[garde(length(chars, min = 8, max = 128))]
    #[schema(min_length = 8, max_length = 128)]
    pub new_password: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ForgotPasswordRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(email, length(chars, max = 254))]
    #[schema(format = Email, max_length = 254)]
    pub email: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResetPasswordRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(length(chars, max = 254))]
    #[schema(max_length = 254)]
    pub email: String,
    /// The six digits from the mail. Other characters are ignored.
    #[garde(length(chars, max = 32))]
    #[schema(max_length = 32)]
    pub code: String,
    #[garde(length(chars, min = 8, max = 128))]
    #[schema(min_length = 8, max_length = 128)]
    pub new_password: String,
}

fn deserialize_email<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    deserialize_text(deserializer).map(|email| email.to_lowercase())
}

/// Keeps a blank name as empty text, so that validation refuses it.
fn deserialize_display_name<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    let name = Option::<String>::deserialize(deserializer)?;
    Ok(name.as_deref().map(normalize_text))
}

fn deserialize_reminder_time<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<NaiveTime>, D::Error> {
    Option::<String>::deserialize(deserializer)?
        .map(|text| NaiveTime::parse_from_str(&text, REMINDER_TIME_FORMAT))
        .transpose()
        .map_err(|_| D::Error::custom("expected HH:mm in 00:00..=23:59"))
}
