//! Maps a scene's shapes to the integer coordinates of a view box.

use glam::{I16Vec2, Vec2};

use super::output::{ColorRole, Side};
use super::part::Shape;
use super::scene::{Scene, VIEW_SIZE};

/// How finely shapes are written to a view box.
#[derive(Clone, Copy)]
pub struct Resolution {
    pub size: Vec2,
    /// Coordinates are multiples of this.
    grid: f32,
    /// A drawing leaves out smaller shapes.
    pub minimum_shape_size: f32,
}

pub const FULL: Resolution = Resolution {
    size: VIEW_SIZE,
    grid: 1.0,
    minimum_shape_size: 1.0,
};
/// Small even coordinates have short, whole midpoints, which keeps SVG path data compact.
pub const THUMBNAIL: Resolution = Resolution {
    size: Vec2::new(480.0, 360.0),
    grid: 2.0,
    minimum_shape_size: 5.0,
};

/// Scales, mirrors and rounds a shape's control points, and gives them the common winding.
pub fn map_to_view_box(
    scene: &Scene<'_>,
    shape: &Shape,
    side: Side,
    resolution: Resolution,
) -> Vec<I16Vec2> {
    let top_left = Vec2::new(scene.view.minimum.x, scene.view.maximum.y);
    let size = resolution.size;
    // An arrow's shaft is too thin for a coarse grid.
    let grid = if shape.role == ColorRole::Arrow {
        1.0
    } else {
        resolution.grid
    };
    let scale = size / scene.view.get_size() * Vec2::new(1.0, -1.0);
    let map_point = |&point: &Vec2| {
        let rounded = ((point - top_left) * scale / grid).round() * grid;
        match side {
            Side::Right => rounded.as_i16vec2(),
            Side::Left => rounded.with_x(size.x - rounded.x).as_i16vec2(),
        }
    };
    let mut spline: Vec<_> = shape.points.iter().map(map_point).collect();
    let edges = shape.points.iter().zip(shape.points.iter().cycle().skip(1));
    let signed_area: f32 = edges.map(|(start, end)| start.perp_dot(*end)).sum();
    if signed_area < 0.0 {
        spline.reverse();
    }
    spline
}
