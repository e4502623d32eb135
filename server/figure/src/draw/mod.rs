//! Turns 3D poses into 2D shapes.

mod animation;
pub mod appearance;
pub mod arrow;
mod body;
pub mod body_part;
mod bounds;
pub mod camera;
mod depth;
mod drawing;
mod floor;
mod head;
pub mod outline;
pub mod output;
pub mod palette;
mod part;
mod props;
mod scene;
mod spline;
mod view_box;
