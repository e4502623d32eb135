use garde::Validate;
use limbwise_catalog::Region;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::dates::validate_weekdays;
use super::programs::ExerciseDose;
use super::text::deserialize_text;
use crate::validation::in_range;

/// A starting point for a program.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Template {
    pub id: Uuid,
    pub name: String,
    pub is_built_in: bool,
    /// Null for a clinician's own template.
    #[schema(required)]
    pub region: Option<Region>,
    pub weekdays: Vec<i16>,
    pub sessions_per_day: i16,
    pub items: Vec<ExerciseDose>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SaveTemplateRequest {
    #[serde(deserialize_with = "deserialize_text")]
    #[garde(length(chars, min = 1, max = 100))]
    #[schema(min_length = 1, max_length = 100)]
    pub name: String,
    /// 0 is Sunday.
    #[garde(custom(validate_weekdays))]
    #[schema(min_items = 1, max_items = 7, minimum = 0, maximum = 6)]
    pub weekdays: Vec<i16>,
    #[garde(custom(in_range(1, 5)))]
    #[schema(minimum = 1, maximum = 5)]
    pub sessions_per_day: i16,
    #[garde(length(min = 1, max = 50), dive)]
    #[schema(min_items = 1, max_items = 50)]
    pub items: Vec<ExerciseDose>,
}
