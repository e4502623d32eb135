//! Turns keyframes into 3D poses.

pub mod contact;
pub mod joint;
pub mod keyframe;
pub mod landmark;
pub mod posture;
pub mod skeleton;
pub mod solver;
pub mod timeline;
