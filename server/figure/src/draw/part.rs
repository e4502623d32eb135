//! The shapes of a scene, grouped into the parts that are sorted by depth.

use glam::{Vec2, Vec3};

use super::bounds::Bounds;
use super::output::ColorRole;
use crate::equipment::cuboid::Cuboid;

/// One filled spline, in view coordinates.
#[derive(Debug, Clone)]
pub struct Shape {
    pub role: ColorRole,
    pub shade: u8,
    /// The order inside the shape's part. Equal layers keep their list order.
    pub layer: i8,
    pub points: Vec<Vec2>,
}

impl Shape {
    pub fn new(role: ColorRole, shade: u8, points: Vec<Vec2>) -> Self {
        Self {
            role,
            shade,
            layer: 0,
            points,
        }
    }

    pub fn on_layer(self, layer: i8) -> Self {
        Self { layer, ..self }
    }

    pub fn get_bounds(&self) -> Bounds {
        Bounds::enclose_points(self.points.iter().copied())
    }
}

/// The space that a part occupies, in world coordinates.
#[derive(Debug, Clone)]
pub enum Volume {
    /// Centres and radii.
    Spheres(Vec<(Vec3, f32)>),
    Box(Cuboid),
}

impl Volume {
    /// Overlapping spheres from `start` to `end`.
    pub fn from_segment(start: Vec3, end: Vec3, radius: f32) -> Self {
        let step_count = (start.distance(end) / 4.0).ceil().max(1.0);
        let centers =
            (0..=step_count as usize).map(|step| start.lerp(end, step as f32 / step_count));
        Self::Spheres(centers.map(|center| (center, radius)).collect())
    }
}

/// Shapes that are ordered against the rest of the scene as one.
#[derive(Debug, Clone)]
pub struct Part {
    pub shapes: Vec<Shape>,
    pub volume: Volume,
    /// Added to the part's depth, to settle ties with the parts that it touches.
    pub depth_bias: f32,
}

impl Part {
    pub fn get_bounds(&self) -> Bounds {
        Bounds::enclose_points(list_points(&self.shapes))
    }
}

pub fn list_points(shapes: &[Shape]) -> impl Iterator<Item = Vec2> {
    shapes.iter().flat_map(|shape| shape.points.iter().copied())
}

pub fn flatten_parts(parts: Vec<Part>) -> Vec<Shape> {
    parts.into_iter().flat_map(|part| part.shapes).collect()
}
