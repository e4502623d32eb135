use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::prescriptions::BodySide;
use crate::entities::recommendations::{RecommendationKind, RecommendationStatus};
use crate::rules::recommendations::{LogScore, PrescribedDose};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Recommendation {
    pub id: Uuid,
    pub patient_id: Uuid,
    pub prescription_id: Uuid,
    pub prescription_key: Uuid,
    pub exercise_id: Uuid,
    pub exercise_name: String,
    #[schema(required)]
    pub body_side: Option<BodySide>,
    /// `hold` suggests no change of dose.
    pub kind: RecommendationKind,
    pub status: RecommendationStatus,
    /// Always starts with "Consider".
    pub text: String,
    pub rule_text: String,
    pub current_dose: PrescribedDose,
    pub suggested_dose: PrescribedDose,
    /// The logs behind the suggestion, oldest first.
    pub scores: Vec<LogScore>,
    pub created_at: DateTime<Utc>,
}
