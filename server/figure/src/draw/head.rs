//! The head: face, hair and the features that show where it points.

use std::f32::consts::{PI, TAU};

use glam::{Vec2, Vec3, vec2, vec3};

use super::appearance::Appearance;
use super::body::BodyPainter;
use super::output::ColorRole;
use super::part::{Part, Shape, Volume};
use super::spline::trace_capsule;
use crate::pose::skeleton::Bone;

const SKULL_CENTER: [f32; 3] = [0.5, 4.7, 0.0];
const HAIR_RADIUS: f32 = 6.0;
/// The axis and rim height of each patch of hair: either side of the parting, and the back.
const HAIR_CAPS: [(Vec3, f32); 3] = [
    (vec3(-0.3, 0.85, 0.5), 0.37),
    (vec3(-0.16, 0.9, -0.45), 0.33),
    (vec3(-1.0, 0.3, 0.0), 0.2),
];
const HAIRLINE_POINT_COUNT: usize = 9;
const SILHOUETTE_POINT_COUNT: usize = 9;

impl BodyPainter<'_> {
    pub fn draw_head(&self) -> Part {
        let Appearance {
            skin,
            hair,
            has_bun,
        } = self.motion.appearance;
        let project = |offset, radii| self.project_ellipsoid(Bone::Head, offset, radii);
        let to_view = |direction: Vec3| {
            let rotation = self.pose.get_rotation(Bone::Head, self.limb);
            self.projection
                .transform_point(rotation * direction.normalize())
        };
        // A feature on the far side of the head goes behind it.
        let choose_layer =
            |normal: Vec3, threshold: f32| if to_view(normal).z > threshold { 1 } else { -1 };

        let center = self.locate_point(Bone::Head, SKULL_CENTER);
        let skull = project(SKULL_CENTER, [5.4, 5.3, 5.0]);
        let jaw = project([2.5, 0.8, 0.0], [2.8, 2.5, 3.1]);
        let mut shapes = vec![Shape::new(skin, 0, trace_capsule(skull, jaw))];
        for (axis, height) in HAIR_CAPS {
            let points = trace_spherical_cap(to_view(axis), height).into_iter();
            let origin = self.projection.project_point(center);
            shapes.push(Shape::new(
                hair,
                0,
                points.map(|point| origin + point * HAIR_RADIUS).collect(),
            ));
        }
        let nape = project([-0.7, 5.6, 0.0], [5.2, 4.7, 5.6]);
        shapes.push(Shape::new(hair, 0, nape.trace()).on_layer(-2));
        if has_bun {
            let bun = project([-3.2, 10.2, 0.0], [2.3; 3]);
            shapes.push(Shape::new(hair, 0, bun.trace()).on_layer(-1));
        }

        let nose = trace_capsule(
            project([5.4, 4.0, 0.0], [0.45; 3]),
            project([6.0, 2.7, 0.0], [0.8, 0.65, 0.8]),
        );
        shapes.push(Shape::new(skin, 9, nose).on_layer(choose_layer(Vec3::X, 0.35)));
        let mouth_scale = ((to_view(Vec3::X).z + 0.1) * 3.0).clamp(0.0, 1.0);
        let [left_corner, right_corner] =
            [-0.8, 0.8].map(|z| project([4.9, 0.8, z * mouth_scale], [0.25 * mouth_scale; 3]));
        shapes.push(Shape::new(skin, 28, trace_capsule(left_corner, right_corner)).on_layer(1));
        for side in [1.0, -1.0] {
            let ear = project([0.0, 3.6, 5.0 * side], [0.95, 1.35, 0.6]);
            shapes
                .push(Shape::new(skin, 9, ear.trace()).on_layer(choose_layer(Vec3::Z * side, 0.3)));
            let visibility = (to_view(vec3(0.8, 0.0, 0.6 * side)).z * 5.0).clamp(0.0, 1.0);
            let eye = project(
                [4.8, 4.3, 1.9 * side],
                [0.38, 0.5, 0.42].map(|radius| radius * visibility),
            );
            shapes.push(Shape::new(ColorRole::Eye, 0, eye.trace()).on_layer(1));
        }
        Part {
            shapes,
            volume: Volume::Spheres(vec![
                (center, 6.5),
                (self.locate_point(Bone::Neck, [0.0, 3.0, 0.0]), 3.0),
            ]),
            depth_bias: 3.0,
        }
    }
}

/// The visible region of the part of a unit sphere that is more than `height` along `axis`, which
/// is in view coordinates.
fn trace_spherical_cap(axis: Vec3, height: f32) -> Vec<Vec2> {
    let direction = axis.truncate().normalize_or(Vec2::Y);
    let tilt = axis.truncate().length().max(1e-4);
    let rim_radius = (1.0 - height * height).sqrt();
    let get_rim_point = |angle: f32| {
        vec2(
            height * tilt - rim_radius * axis.z * angle.cos(),
            rim_radius * angle.sin(),
        )
    };
    let list_angles = |count: usize, limit: f32| {
        (0..count).map(move |index| limit * (2.0 * index as f32 / (count - 1) as f32 - 1.0))
    };

    let visible_rim = (-height * axis.z / (rim_radius * tilt))
        .clamp(-1.0, 1.0)
        .acos();
    let points: Vec<Vec2> = if visible_rim >= PI {
        let count = HAIRLINE_POINT_COUNT + SILHOUETTE_POINT_COUNT;
        (0..count)
            .map(|index| get_rim_point(TAU * index as f32 / count as f32))
            .collect()
    } else if visible_rim <= 0.0 {
        vec![Vec2::X; HAIRLINE_POINT_COUNT + SILHOUETTE_POINT_COUNT]
    } else {
        let silhouette = (height / tilt).min(1.0).acos();
        list_angles(HAIRLINE_POINT_COUNT, visible_rim)
            .map(get_rim_point)
            .chain(list_angles(SILHOUETTE_POINT_COUNT, -silhouette).map(Vec2::from_angle))
            .collect()
    };
    points
        .into_iter()
        .map(|point| direction.rotate(point))
        .collect()
}
