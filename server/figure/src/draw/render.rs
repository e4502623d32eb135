//! Converts a scene to drawings and animations in view box coordinates.

use glam::{I16Vec2, Vec2};

use super::camera::Bounds;
use super::depth::Shape;
use super::outline::Outline;
use super::output::{
    AnimatedShape, Animation, AnimationFrame, ColorRole, Drawing, DrawingShape, Side, VIEW_HEIGHT,
    VIEW_WIDTH,
};
use super::scene::{Scene, VIEW_SIZE};
use crate::motion::{Motion, Playback};
use crate::pose::skeleton::Pose;

/// How finely shapes are written to a view box.
#[derive(Clone, Copy)]
struct Resolution {
    size: Vec2,
    /// Coordinates are multiples of this.
    grid: f32,
    /// A drawing leaves out smaller shapes.
    minimum_shape_size: f32,
}

const FULL: Resolution = Resolution {
    size: VIEW_SIZE,
    grid: 1.0,
    minimum_shape_size: 1.0,
};
/// Small even coordinates have short, whole midpoints, which keeps SVG path data compact.
const THUMBNAIL: Resolution = Resolution {
    size: Vec2::new(480.0, 360.0),
    grid: 2.0,
    minimum_shape_size: 5.0,
};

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

    /// Every frame of the movement. An effort arrow grows from nothing to its full size.
    pub fn render_animation(&self, side: Side) -> Animation {
        let scene = Scene::new(self);
        let is_cyclic = self.playback != Playback::Reversing;
        let last_index = scene.timeline.frames.len() - 1;
        let mut shapes = Vec::new();
        let mut frames = Vec::new();
        let mut previous_splines: Vec<Vec<I16Vec2>> = Vec::new();

        for (index, pose) in scene.timeline.list_poses().enumerate() {
            let growth = if is_cyclic {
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
                scene.draw_effort_arrows(pose, growth),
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

        let default_duration_ms = 800 + 700 * self.count_segments() as u32;
        Animation {
            width: VIEW_WIDTH,
            height: VIEW_HEIGHT,
            is_cyclic,
            duration_ms: self.duration_ms.unwrap_or(default_duration_ms),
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
        let bounds = Bounds::enclose_points(shape.points.iter().copied());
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

/// Scales, mirrors and rounds a shape's control points, and gives them the common winding.
fn map_to_view_box(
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
