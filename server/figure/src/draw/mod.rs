//! Turns 3D poses into 2D shapes.

pub mod arrow;
pub mod body;
pub mod camera;
mod depth;
pub mod head;
pub mod outline;
pub mod output;
pub mod palette;
mod props;
mod render;
mod scene;
mod spline;
