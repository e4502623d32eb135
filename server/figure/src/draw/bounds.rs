//! Bounding rectangles.

use glam::Vec2;

/// An axis-aligned rectangle in view coordinates.
#[derive(Debug, Clone, Copy)]
pub struct Bounds {
    pub minimum: Vec2,
    pub maximum: Vec2,
}

impl Bounds {
    pub fn enclose_points(points: impl IntoIterator<Item = Vec2>) -> Self {
        let empty = Self {
            minimum: Vec2::INFINITY,
            maximum: Vec2::NEG_INFINITY,
        };
        points.into_iter().fold(empty, |bounds, point| Self {
            minimum: bounds.minimum.min(point),
            maximum: bounds.maximum.max(point),
        })
    }

    pub fn intersects(&self, other: &Self) -> bool {
        self.minimum.cmplt(other.maximum).all() && other.minimum.cmplt(self.maximum).all()
    }

    pub fn get_center(&self) -> Vec2 {
        self.minimum.midpoint(self.maximum)
    }

    pub fn get_size(&self) -> Vec2 {
        self.maximum - self.minimum
    }
}
