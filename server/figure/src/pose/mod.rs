//! Turns keyframes into 3D poses.

pub mod anchor;
pub mod constraint;
pub mod contact;
pub mod joint;
pub mod keyframe;
pub mod landmark;
pub mod posture;
pub mod skeleton;
mod solver;
pub mod timeline;
