//! The exercise figure: a 3D skeleton, posed from a [`Motion`] and projected to 2D shapes.

mod motion;
mod outline;
mod output;
mod palette;

pub use motion::Motion;
pub use outline::{Contour, CubicSegment, Outline};
pub use output::{
    AnimatedShape, Animation, AnimationFrame, ColorRole, Drawing, DrawingShape, Side, VIEW_HEIGHT,
    VIEW_WIDTH,
};
pub use palette::{Color, Palette};
