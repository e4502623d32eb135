//! The exercise figure: a 3D skeleton, posed from a [`Motion`] and projected to 2D shapes.
//!
//! Lengths are in units of 1% of the figure's height and angles are in degrees. A standing figure
//! faces +x, +y is up, and the working side is +z.

mod check;
mod draw;
mod equipment;
mod motion;
mod name;
mod pose;

pub use check::{Fingerprint, Inspection};
pub use draw::outline::{Contour, CubicSegment, Outline};
pub use draw::output::{
    AnimatedShape, Animation, AnimationFrame, ColorRole, Drawing, DrawingShape, Side, VIEW_HEIGHT,
    VIEW_WIDTH,
};
pub use draw::palette::{Color, Palette};
pub use equipment::prop::Equipment;
pub use motion::Motion;
