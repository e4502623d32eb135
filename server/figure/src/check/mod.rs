//! Checks every frame of a motion, with messages that tell its author what to change.

mod collision;
mod fingerprint;
mod inspection;
mod kinematics;
mod presentation;
mod report;
mod self_collision;

pub use fingerprint::Fingerprint;
pub use inspection::Inspection;

/// Two positions of a landmark that are closer than this look the same.
const MINIMUM_VISIBLE_DISTANCE: f32 = 1.5;
