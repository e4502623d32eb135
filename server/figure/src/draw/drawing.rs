//! Renders the static pictures of a motion.

use super::outline::Outline;
use super::output::{Drawing, DrawingShape, Side};
use super::part::Shape;
use super::scene::Scene;
use super::view_box::{FULL, Resolution, THUMBNAIL, map_to_view_box};
use crate::motion::Motion;
use crate::pose::skeleton::Pose;

impl Motion {
    /// The end pose, with the start pose as a silhouette and an arrow for the movement. It is
    /// simplified for display at up to about 120 points wide.
    pub fn render_thumbnail(&self, side: Side) -> Drawing {
        let scene = Scene::new(self).with_coarse_detail();
        let layers = [
            scene.draw_ghost(),
            draw_sorted(&scene, scene.get_end_pose()),
            scene.draw_arrows(),
        ];
        create_drawing(&scene, &layers.concat(), side, THUMBNAIL)
    }

    /// The start pose, and the end pose with an arrow for the movement, in the same framing.
    pub fn render_start_and_end(&self, side: Side) -> [Drawing; 2] {
        let scene = Scene::new(self);
        let start = draw_sorted(&scene, scene.get_start_pose());
        let end = [
            draw_sorted(&scene, scene.get_end_pose()),
            scene.draw_arrows(),
        ]
        .concat();
        [start, end].map(|shapes| create_drawing(&scene, &shapes, side, FULL))
    }
}

fn draw_sorted(scene: &Scene<'_>, pose: &Pose) -> Vec<Shape> {
    let (shapes, order) = scene.draw_pose(pose);
    order
        .into_iter()
        .map(|index| shapes[index].clone())
        .collect()
}

/// Puts `shapes` over the backdrop, drops those out of view and merges neighbours of one colour.
fn create_drawing(
    scene: &Scene<'_>,
    shapes: &[Shape],
    side: Side,
    resolution: Resolution,
) -> Drawing {
    let scale = resolution.size.y / scene.view.get_size().y;
    let mut merged: Vec<DrawingShape> = Vec::new();
    for shape in scene.backdrop.iter().chain(shapes) {
        let bounds = shape.get_bounds();
        if !bounds.intersects(&scene.view)
            || bounds.get_size().max_element() * scale < resolution.minimum_shape_size
        {
            continue;
        }
        let spline = map_to_view_box(scene, shape, side, resolution);
        match merged.last_mut() {
            Some(last) if (last.role, last.shade) == (shape.role, shape.shade) => {
                last.path.splines.push(spline)
            }
            _ => merged.push(DrawingShape {
                role: shape.role,
                shade: shape.shade,
                path: Outline {
                    splines: vec![spline],
                },
            }),
        }
    }
    Drawing {
        width: resolution.size.x as u16,
        height: resolution.size.y as u16,
        shapes: merged,
    }
}
