//! The types that the app and the PDF draw.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::outline::Outline;

/// Width of the view box, except in thumbnails, where it is half as large. The origin is the top
/// left corner and y points down.
pub const VIEW_WIDTH: u16 = 960;
/// Height of the view box. The aspect ratio is always 4:3.
pub const VIEW_HEIGHT: u16 = 720;

/// The side of the body that works. The left figure is the mirror image of the right one.
#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Side {
    Left,
    #[default]
    Right,
}

/// What a shape depicts. The renderer maps each role to a colour of its theme.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ColorRole {
    SkinLight,
    SkinTan,
    SkinBrown,
    SkinDeep,
    HairDark,
    HairBrown,
    HairGrey,
    Eye,
    Top,
    Trousers,
    Shoes,
    /// The working body part, in the colour of the exercise's region.
    Highlight,
    /// The mat, the wall and the shadow on the floor.
    Floor,
    /// A chair, table or step.
    Furniture,
    /// A band, weight, towel, stick or ball.
    Accessory,
    /// A movement or effort arrow.
    Arrow,
    /// The translucent silhouette of the start pose.
    Ghost,
}

/// A static picture. Shapes can extend past the view box, so the renderer clips to it.
#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Drawing {
    pub width: u16,
    pub height: u16,
    /// Back to front.
    pub shapes: Vec<DrawingShape>,
}

/// A filled shape with no stroke.
#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DrawingShape {
    pub role: ColorRole,
    /// Percentage of black mixed into the role's colour.
    pub shade: u8,
    /// SVG path data, filled with the non-zero rule.
    #[schema(value_type = String)]
    pub path: Outline,
}

/// Frames at equal time steps. The renderer clips to the view box.
#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Animation {
    pub width: u16,
    pub height: u16,
    /// When false, the frames run from the start pose to the end pose and a repetition plays them
    /// forwards, then backwards. When true, the last frame equals the first and a repetition plays
    /// them forwards once.
    pub is_cyclic: bool,
    /// Suggested time to play the frames once in one direction.
    pub duration_ms: u32,
    pub shapes: Vec<AnimatedShape>,
    /// At least two frames, with no easing between the first and the last.
    pub frames: Vec<AnimationFrame>,
}

/// A filled closed curve: a quadratic B-spline that passes through the midpoint of each pair of
/// consecutive control points.
#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AnimatedShape {
    pub role: ColorRole,
    /// Percentage of black mixed into the role's colour.
    pub shade: u8,
    /// Index in each frame's `coordinates` of the first control point's x.
    pub offset: u32,
    pub point_count: u32,
}

/// The position of every shape at one instant.
#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AnimationFrame {
    /// Control points as x, y pairs. Every frame has the same layout, so two frames interpolate
    /// element by element.
    pub coordinates: Vec<i16>,
    /// Every index of `shapes`, back to front.
    pub draw_order: Vec<u16>,
}
