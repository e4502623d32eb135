//! Detects duplicate animations.

use std::collections::BTreeSet;

use glam::Vec3;

use super::MINIMUM_VISIBLE_DISTANCE;
use crate::equipment::prop::{Equipment, Prop};
use crate::motion::Motion;
use crate::pose::timeline::Timeline;

/// Identifies an animation independently of its camera and colours.
#[derive(Debug, Clone)]
pub struct Fingerprint {
    equipment: BTreeSet<Equipment>,
    points: Vec<Vec3>,
}

impl Fingerprint {
    pub(super) fn new(motion: &Motion, timeline: &Timeline) -> Self {
        let frames = &timeline.frames;
        let poses = [0, 1, 2, 3, 4].map(|quarter| &frames[(frames.len() - 1) * quarter / 4].pose);
        let landmarks = poses.iter().flat_map(|pose| pose.locate_solid_landmarks());
        let anchors = motion
            .props
            .iter()
            .flat_map(Prop::get_anchors)
            .map(|anchor| anchor.locate_in(poses[0]));
        let efforts = motion
            .arrows
            .iter()
            .filter_map(|arrow| arrow.push)
            .map(|push| Vec3::from(push).normalize_or_zero() * 10.0);
        Self {
            equipment: motion.list_equipment(),
            points: landmarks.chain(anchors).chain(efforts).collect(),
        }
    }

    /// Whether both show the same equipment, poses and directions of effort.
    pub fn is_similar_to(&self, other: &Self) -> bool {
        self.equipment == other.equipment
            && self.points.len() == other.points.len()
            && self
                .points
                .iter()
                .zip(&other.points)
                .all(|(first, second)| first.distance(*second) < MINIMUM_VISIBLE_DISTANCE)
    }
}
