//! Draws the props.

use glam::{Quat, Vec2, Vec3, vec2};

use super::camera::Projection;
use super::output::ColorRole;
use super::part::{Part, Shape, Volume};
use super::spline::{list_rectangle_corners, trace_capsule, trace_polygon, trace_rounded_polygon};
use crate::equipment::cuboid::Cuboid;
use crate::equipment::prop::Prop;
use crate::pose::anchor::Anchor;
use crate::pose::landmark::Landmark;
use crate::pose::skeleton::Pose;

const BAND_RADIUS: f32 = 0.6;
const STRAP_RADIUS: f32 = 1.0;
const STICK_RADIUS: f32 = 0.75;
const STICK_LENGTH: f32 = 52.0;

fn draw_accessory(shade: u8, points: Vec<Vec2>) -> Shape {
    Shape::new(ColorRole::Accessory, shade, points)
}

/// The faces of `cuboid` that the viewer sees, each in its own shade.
fn draw_box(cuboid: &Cuboid, role: ColorRole, projection: &Projection) -> Vec<Shape> {
    let size = cuboid.maximum - cuboid.minimum;
    let draw_face = |(axis, shade): (usize, u8)| {
        let facing = projection.transform_point(Vec3::AXES[axis]).z;
        let origin = cuboid.minimum + Vec3::AXES[axis] * size * f32::from(u8::from(facing > 0.0));
        let [first, second] = [1, 2].map(|step| Vec3::AXES[(axis + step) % 3] * size);
        let corners = [Vec3::ZERO, first, first + second, second]
            .map(|corner| projection.project_point(origin + corner));
        (facing.abs() > 0.02).then(|| Shape::new(role, shade, trace_polygon(&corners)))
    };
    [(0, 6), (2, 14), (1, 0)]
        .into_iter()
        .filter_map(draw_face)
        .collect()
}

/// Draws furniture and the props that move with one pose.
pub struct PropPainter<'a> {
    pub pose: &'a Pose,
    pub projection: &'a Projection,
    /// Where walls are cut off.
    pub wall_height: f32,
}

impl PropPainter<'_> {
    pub fn draw_prop(&self, prop: &Prop) -> Vec<Part> {
        let positions: Vec<Vec3> = prop
            .get_anchors()
            .iter()
            .map(|anchor| anchor.locate_in(self.pose))
            .collect();
        match *prop {
            Prop::Wall { .. } => self.draw_furniture(prop, ColorRole::Floor),
            Prop::Chair { .. } | Prop::Step { .. } | Prop::Table { .. } => {
                self.draw_furniture(prop, ColorRole::Furniture)
            }
            Prop::Band { ref points } => self.draw_strap(points, &positions, BAND_RADIUS),
            Prop::Towel {
                width: Some(width), ..
            } => vec![self.draw_flat_towel(positions[0], positions[positions.len() - 1], width)],
            Prop::Towel {
                ref points,
                radius: None,
                ..
            } => self.draw_strap(points, &positions, STRAP_RADIUS),
            Prop::Towel {
                radius: Some(radius),
                ..
            } => vec![self.draw_roll(positions[0], positions[positions.len() - 1], radius)],
            Prop::Stick { length, .. } => {
                self.draw_stick(positions[0], positions[1], length.unwrap_or(STICK_LENGTH))
            }
            Prop::Ball { radius, .. } => vec![self.draw_ball(
                positions.iter().sum::<Vec3>() / positions.len() as f32,
                radius,
            )],
            Prop::Weight { at } => self
                .draw_cuff(at, 1.0, 3.0)
                .map_or_else(|| self.draw_dumbbell(at), |cuff| vec![cuff]),
        }
    }

    fn draw_furniture(&self, prop: &Prop, role: ColorRole) -> Vec<Part> {
        let draw_part = |mut cuboid: Cuboid| {
            if matches!(prop, Prop::Wall { .. }) {
                cuboid.maximum.y = self.wall_height;
            }
            Part {
                shapes: draw_box(&cuboid, role, self.projection),
                volume: Volume::Box(cuboid),
                depth_bias: 0.0,
            }
        };
        prop.list_boxes().into_iter().map(draw_part).collect()
    }

    fn draw_rod(&self, start: Vec3, end: Vec3, radius: f32) -> Part {
        let [first, second] =
            [start, end].map(|center| self.projection.project_sphere(center, radius));
        Part {
            shapes: vec![draw_accessory(0, trace_capsule(first, second))],
            volume: Volume::from_segment(start, end, radius),
            depth_bias: 2.0,
        }
    }

    /// A band or towel through `anchors`, with a loop around each limb and a knot at each fixed end.
    fn draw_strap(&self, anchors: &[Anchor], positions: &[Vec3], radius: f32) -> Vec<Part> {
        let segments = positions
            .windows(2)
            .map(|pair| self.draw_rod(pair[0], pair[1], radius));
        let ends = anchors.iter().filter_map(|&anchor| match anchor {
            Anchor::World(position) => Some(self.draw_rod(position, position, radius + 0.7)),
            Anchor::Body { .. } => self.draw_cuff(anchor, 0.25, radius * 2.0),
        });
        segments.chain(ends).collect()
    }

    /// A ring around the limb at `anchor`, or `None` where the anchor is not inside a limb.
    fn draw_cuff(&self, anchor: Anchor, thickness: f32, width: f32) -> Option<Part> {
        use Landmark::*;
        let Anchor::Body { landmark, .. } = anchor else {
            return None;
        };
        let (along, radius) = match landmark.item {
            UpperArm | Elbow | Forearm | Wrist | Thigh | LowerThigh | Knee | Calf | Ankle => {
                (Vec3::Y, landmark.get_sphere().radius)
            }
            Forefoot => (Vec3::X, 2.1),
            _ => return None,
        };
        let rotation = self
            .pose
            .get_rotation(landmark.get_sphere().center.bone, landmark.limb);
        let center = anchor.locate_in(self.pose);
        let direction = self
            .projection
            .project_point(rotation * along)
            .normalize_or(Vec2::Y);
        let half_size = vec2(width / 2.0 + 0.2, radius + thickness);
        let corners = list_rectangle_corners(half_size)
            .map(|corner| self.projection.project_point(center) + direction.rotate(corner));
        Some(Part {
            shapes: vec![draw_accessory(0, trace_rounded_polygon(&corners, 0.6))],
            volume: Volume::Spheres(vec![(center, radius)]),
            depth_bias: 5.5,
        })
    }

    /// A towel that lies flat, at the height of `start`.
    fn draw_flat_towel(&self, start: Vec3, end: Vec3, width: f32) -> Part {
        let end = end.with_y(start.y);
        let across = (end - start).cross(Vec3::Y).normalize_or(Vec3::Z) * width / 2.0;
        let corners = [start - across, end - across, end + across, start + across];
        let points = trace_rounded_polygon(
            &corners.map(|corner| self.projection.project_point(corner)),
            0.5,
        );
        Part {
            shapes: vec![draw_accessory(0, points)],
            volume: Volume::Box(Cuboid::enclose_points(&corners)),
            depth_bias: 0.0,
        }
    }

    /// A cylinder with a darker core on the end that the viewer sees.
    fn draw_roll(&self, start: Vec3, end: Vec3, radius: f32) -> Part {
        let rotation = Quat::from_rotation_arc(Vec3::Z, (end - start).normalize_or(Vec3::Z));
        let project_disc = |center, radius| {
            self.projection
                .project_ellipsoid(center, rotation, Vec3::new(radius, radius, 0.4))
        };
        let near_end = if self.projection.transform_point(end - start).z > 0.0 {
            end
        } else {
            start
        };
        let shapes = vec![
            draw_accessory(
                0,
                trace_capsule(project_disc(start, radius), project_disc(end, radius)),
            ),
            draw_accessory(18, project_disc(near_end, radius * 0.62).trace()),
            draw_accessory(0, project_disc(near_end, radius * 0.32).trace()),
        ];
        Part {
            shapes,
            volume: Volume::from_segment(start, end, radius),
            depth_bias: -1.0,
        }
    }

    /// Three rods, so that the stick can pass in front of one limb and behind another.
    fn draw_stick(&self, first_grip: Vec3, second_grip: Vec3, length: f32) -> Vec<Part> {
        let center = first_grip.midpoint(second_grip);
        let extent = (second_grip - first_grip).normalize_or(Vec3::Y)
            * length.max(first_grip.distance(second_grip));
        [-0.5, -1.0 / 6.0, 1.0 / 6.0, 0.5]
            .windows(2)
            .map(|pair| {
                self.draw_rod(
                    center + extent * pair[0],
                    center + extent * pair[1],
                    STICK_RADIUS,
                )
            })
            .collect()
    }

    fn draw_ball(&self, center: Vec3, radius: f32) -> Part {
        let mut lit_area = self.projection.project_sphere(center, radius * 0.86);
        lit_area.center += vec2(-0.08, 0.1) * radius;
        let shapes = vec![
            draw_accessory(14, self.projection.project_sphere(center, radius).trace()),
            draw_accessory(0, lit_area.trace()),
        ];
        Part {
            shapes,
            volume: Volume::Spheres(vec![(center, radius)]),
            depth_bias: 0.0,
        }
    }

    /// A dumbbell whose handle runs across the palm.
    fn draw_dumbbell(&self, anchor: Anchor) -> Vec<Part> {
        let (rotation, palm_offset) = match anchor {
            Anchor::Body { landmark, .. } => (
                self.pose
                    .get_rotation(landmark.get_sphere().center.bone, landmark.limb),
                landmark.limb.mirror_vector(Vec3::new(0.0, -0.6, -1.2)),
            ),
            Anchor::World(_) => (Quat::IDENTITY, Vec3::ZERO),
        };
        let locate = |distance: f32| {
            anchor.locate_in(self.pose) + rotation * (palm_offset + Vec3::X * distance)
        };
        let is_thumb_nearer = self.projection.transform_point(rotation * Vec3::X).z > 0.0;
        let draw_head = |side: f32| {
            let project_disc = |offset: f32, radius: f32| {
                let radii = Vec3::new(0.3, radius, radius);
                self.projection
                    .project_ellipsoid(locate(4.0 * side + offset), rotation, radii)
            };
            // The darker face tells the heads apart when one is in front of the other.
            let face = project_disc(if is_thumb_nearer { 1.1 } else { -1.1 }, 1.9);
            Part {
                shapes: vec![
                    draw_accessory(
                        0,
                        trace_capsule(project_disc(-1.1, 2.1), project_disc(1.1, 2.1)),
                    ),
                    draw_accessory(18, face.trace()),
                ],
                volume: Volume::Spheres(vec![(locate(4.0 * side), 2.1)]),
                depth_bias: 2.5,
            }
        };
        vec![
            self.draw_rod(locate(-3.0), locate(3.0), 0.7),
            draw_head(-1.0),
            draw_head(1.0),
        ]
    }
}
