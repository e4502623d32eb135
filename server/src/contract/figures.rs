//! Pictures of built-in exercises.

use garde::Validate;
use limbwise_figure::{Drawing, Side};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(Debug, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct FigureQuery {
    /// The side that works. Defaults to `right`.
    #[serde(default)]
    #[garde(skip)]
    #[param(inline)]
    pub side: Side,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FigureThumbnail {
    pub figure_id: Uuid,
    /// Shows the right side. The left side is its mirror image.
    pub drawing: Drawing,
}
