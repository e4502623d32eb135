//! The box that furniture is made of.

use glam::Vec3;

/// An axis-aligned box.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Cuboid {
    pub minimum: Vec3,
    pub maximum: Vec3,
}

impl Cuboid {
    pub fn enclose_points(points: &[Vec3]) -> Self {
        Self {
            minimum: points.iter().copied().fold(Vec3::INFINITY, Vec3::min),
            maximum: points.iter().copied().fold(Vec3::NEG_INFINITY, Vec3::max),
        }
    }

    /// The distance from `point` to the box, negative inside it.
    pub fn measure_distance(&self, point: Vec3) -> f32 {
        let outside = (self.minimum - point).max(point - self.maximum);
        outside.max(Vec3::ZERO).length() + outside.max_element().min(0.0)
    }
}
