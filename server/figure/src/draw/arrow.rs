//! Arrows for movement and for effort.

use glam::{Vec2, Vec3};
use serde::Deserialize;

use super::camera::Projection;
use super::spline::trace_polygon;
use crate::pose::anchor::Anchor;
use crate::pose::skeleton::Pose;

/// Sizes are in arrow units, each a hundredth of the view's height, so zoom does not change them.
const SHAFT_HALF_WIDTH: f32 = 0.95;
const HEAD_HALF_WIDTH: f32 = 3.0;
const HEAD_LENGTH: f32 = 5.0;
const MINIMUM_LENGTH: f32 = 14.0;
const CLEARANCE: f32 = 5.0;
const SHAFT_SEGMENT_COUNT: usize = 10;

#[derive(Debug, Clone, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Arrow {
    /// The point whose path the arrow follows, or that the effort acts on.
    at: Anchor,
    /// The world direction of an effort.
    pub push: Option<[f32; 3]>,
    /// Right and up in the view, in body units. It replaces the automatic placement.
    shift: Option<[f32; 2]>,
    /// The first and last keyframe of the path.
    pub keyframes: Option<[usize; 2]>,
}

impl Arrow {
    fn get_radius(&self) -> f32 {
        match self.at {
            Anchor::Body { landmark, .. } => landmark.get_sphere().radius,
            Anchor::World(_) => 0.0,
        }
    }

    /// A block arrow that points at the anchor, scaled by `scale`; `None` for a movement arrow.
    pub fn trace_effort(
        &self,
        pose: &Pose,
        projection: &Projection,
        unit: f32,
        scale: f32,
    ) -> Option<Vec<Vec2>> {
        let direction = projection
            .project_point(Vec3::from(self.push?))
            .normalize_or(Vec2::Y);
        let default_shift = -direction * (self.get_radius() + 8.5 * unit);
        let center = projection.project_point(self.at.locate_in(pose))
            + self.shift.map_or(default_shift, Vec2::from);
        let corners = [
            (-6.5, -1.9),
            (0.5, -1.9),
            (0.5, -4.8),
            (6.5, 0.0),
            (0.5, 4.8),
            (0.5, 1.9),
            (-6.5, 1.9),
        ]
        .map(|corner| center + direction.rotate(Vec2::from(corner)) * unit * scale);
        Some(trace_polygon(&corners))
    }

    /// A thin arrow beside the anchor's path through `poses`, on the side away from `body_center`.
    pub fn trace_movement(
        &self,
        poses: &[&Pose],
        projection: &Projection,
        unit: f32,
        body_center: Vec2,
    ) -> Vec<Vec2> {
        let path: Vec<Vec2> = poses
            .iter()
            .map(|pose| projection.project_point(self.at.locate_in(pose)))
            .collect();
        let length = measure_length(&path).max(1e-3);
        let chord = path[path.len() - 1] - path[0];
        let is_loop = chord.length() < length / 4.0;
        let center = path.iter().sum::<Vec2>() / path.len() as f32;

        let default_shift = if is_loop {
            Vec2::ZERO
        } else {
            let normal = chord.perp().normalize_or(Vec2::Y);
            let bulge = (center - path[0]).dot(normal);
            let side = if bulge.abs() > length * 0.03 {
                bulge
            } else {
                (center - body_center).dot(normal)
            };
            normal * side.signum() * (self.get_radius() + 2.0 + CLEARANCE * unit)
        };
        let shift = self.shift.map_or(default_shift, Vec2::from);
        let minimum_length = MINIMUM_LENGTH * unit * if is_loop { 3.5 } else { 1.0 };
        let scale = (minimum_length / length).max(0.85);
        let path: Vec<Vec2> = path
            .iter()
            .map(|&point| center + shift + (point - center) * scale)
            .collect();
        trace_along_path(
            &path,
            length * scale * if is_loop { 0.9 } else { 1.0 },
            unit,
        )
    }
}

fn measure_length(path: &[Vec2]) -> f32 {
    path.windows(2).map(|pair| pair[0].distance(pair[1])).sum()
}

fn find_point_at(path: &[Vec2], mut distance: f32) -> Vec2 {
    for pair in path.windows(2) {
        let length = pair[0].distance(pair[1]);
        if distance < length {
            return pair[0].move_towards(pair[1], distance.max(0.0));
        }
        distance -= length;
    }
    path[path.len() - 1]
}

/// The outline of an arrow that covers the first `length` of `path`.
fn trace_along_path(path: &[Vec2], length: f32, unit: f32) -> Vec<Vec2> {
    let shaft_length = length - HEAD_LENGTH * unit;
    let edges: Vec<[Vec2; 2]> = (0..SHAFT_SEGMENT_COUNT)
        .map(|index| {
            let distance = shaft_length * index as f32 / SHAFT_SEGMENT_COUNT as f32;
            let tangent =
                find_point_at(path, distance + unit) - find_point_at(path, distance - unit);
            let offset = tangent.perp().normalize_or_zero() * SHAFT_HALF_WIDTH * unit;
            [-offset, offset].map(|offset| find_point_at(path, distance) + offset)
        })
        .collect();
    let base = find_point_at(path, shaft_length);
    let direction = (find_point_at(path, length) - base).normalize_or(Vec2::Y);
    let head = [
        (0.0, -SHAFT_HALF_WIDTH),
        (0.0, -HEAD_HALF_WIDTH),
        (HEAD_LENGTH, 0.0),
        (0.0, HEAD_HALF_WIDTH),
        (0.0, SHAFT_HALF_WIDTH),
    ]
    .map(|corner| base + direction.rotate(Vec2::from(corner)) * unit);
    let (right, left) = (
        edges.iter().map(|edge| edge[0]),
        edges.iter().rev().map(|edge| edge[1]),
    );
    right.chain(trace_polygon(&head)).chain(left).collect()
}
