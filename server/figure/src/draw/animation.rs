//! Renders the frames of a motion.

use glam::I16Vec2;

use super::outline::Outline;
use super::output::{
    AnimatedShape, Animation, AnimationFrame, Drawing, DrawingShape, Side, VIEW_HEIGHT, VIEW_WIDTH,
};
use super::part::Shape;
use super::scene::Scene;
use super::view_box::{FULL, map_to_view_box};
use crate::motion::{Motion, Playback};

impl Motion {
    /// Every frame of the movement. An effort arrow grows from nothing to its full size.
    pub fn render_animation(&self, side: Side) -> Animation {
        let scene = Scene::new(self);
        let is_cyclic = self.playback != Playback::Reversing;
        let last_index = scene.timeline.frames.len() - 1;
        let mut shapes = Vec::new();
        let mut frames = Vec::new();
        let mut previous_splines: Vec<Vec<I16Vec2>> = Vec::new();

        for (index, pose) in scene.timeline.list_poses().enumerate() {
            let arrow_scale = if is_cyclic {
                1.0
            } else {
                index as f32 / last_index as f32
            };
            let (figure, figure_order) = scene.draw_pose(pose);
            let (figure_start, figure_end) =
                (scene.backdrop.len(), scene.backdrop.len() + figure.len());
            let layers = [
                scene.backdrop.clone(),
                figure,
                scene.draw_effort_arrows(pose, arrow_scale),
            ]
            .concat();
            let mut splines: Vec<_> = layers
                .iter()
                .map(|shape| map_to_view_box(&scene, shape, side, FULL))
                .collect();
            for (spline, previous) in splines.iter_mut().zip(&previous_splines) {
                align_spline(spline, previous);
            }
            if index == 0 {
                shapes = describe_shapes(&layers);
            }
            let order = (0..figure_start)
                .chain(figure_order.into_iter().map(|index| figure_start + index))
                .chain(figure_end..layers.len());
            frames.push(AnimationFrame {
                coordinates: splines
                    .iter()
                    .flatten()
                    .flat_map(I16Vec2::to_array)
                    .collect(),
                draw_order: order.map(|index| index as u16).collect(),
            });
            previous_splines = splines;
        }

        Animation {
            width: VIEW_WIDTH,
            height: VIEW_HEIGHT,
            is_cyclic,
            duration_ms: self.duration_ms,
            shapes,
            frames,
        }
    }
}

impl Animation {
    /// The frame at `index` as a static drawing.
    pub fn extract_frame(&self, index: usize) -> Drawing {
        let frame = &self.frames[index];
        let shapes = frame.draw_order.iter().map(|&shape_index| {
            let shape = &self.shapes[usize::from(shape_index)];
            let coordinates =
                &frame.coordinates[shape.offset as usize..][..shape.point_count as usize * 2];
            let splines = vec![coordinates.chunks(2).map(I16Vec2::from_slice).collect()];
            DrawingShape {
                role: shape.role,
                shade: shape.shade,
                path: Outline { splines },
            }
        });
        Drawing {
            width: self.width,
            height: self.height,
            shapes: shapes.collect(),
        }
    }
}

fn describe_shapes(shapes: &[Shape]) -> Vec<AnimatedShape> {
    let mut next_offset = 0;
    let describe = |shape: &Shape| {
        let (offset, point_count) = (next_offset, shape.points.len() as u32);
        next_offset += point_count * 2;
        AnimatedShape {
            role: shape.role,
            shade: shape.shade,
            offset,
            point_count,
        }
    };
    shapes.iter().map(describe).collect()
}

/// Rotates the list of control points to match `previous`, so that the shape keeps its size while
/// the player interpolates between them.
fn align_spline(spline: &mut [I16Vec2], previous: &[I16Vec2]) {
    let measure_distance = |shift: usize| -> i64 {
        let shifted = spline.iter().cycle().skip(shift);
        shifted
            .zip(previous)
            .map(|(point, other)| point.as_i64vec2().distance_squared(other.as_i64vec2()))
            .sum()
    };
    let shift = (0..spline.len())
        .min_by_key(|&shift| measure_distance(shift))
        .unwrap_or(0);
    spline.rotate_left(shift);
}
