//! The props of a motion, with their boxes and surfaces.

use glam::{Vec3, vec3};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::cuboid::Cuboid;
use super::surface::{Surface, SurfaceKind};
use crate::pose::anchor::Anchor;

const SEAT_HEIGHT: f32 = 24.0;
const CHAIR_BACK_HEIGHT: f32 = 51.0;
const WALL_THICKNESS: f32 = 3.0;
const WALL_HEIGHT: f32 = 150.0;

/// An item that an exercise needs.
#[derive(
    Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema,
)]
#[serde(rename_all = "camelCase")]
pub enum Equipment {
    Mat,
    Chair,
    Wall,
    Step,
    Table,
    Band,
    Weight,
    Towel,
    Stick,
    Ball,
}

/// A horizontal direction, as seen by a figure that stands at the origin.
#[derive(Debug, Clone, Copy, Default, PartialEq, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum Direction {
    #[default]
    Front,
    Back,
    Working,
    Other,
}

impl Direction {
    pub fn to_vector(self) -> Vec3 {
        match self {
            Self::Front => Vec3::X,
            Self::Back => Vec3::NEG_X,
            Self::Working => Vec3::Z,
            Self::Other => Vec3::NEG_Z,
        }
    }

    /// The box between two corners that are given with +x along this direction.
    fn orient_box(self, origin: Vec3, corner: Vec3, opposite_corner: Vec3) -> Cuboid {
        let forward = self.to_vector();
        let across = forward.cross(Vec3::Y).abs();
        let corners = [corner, opposite_corner]
            .map(|point| origin + forward * point.x + Vec3::Y * point.y + across * point.z);
        Cuboid::enclose_points(&corners)
    }
}

/// One piece of equipment in a scene. `docs/adding-an-exercise.md` describes the fields.
#[derive(Debug, Clone, PartialEq, Deserialize)]
#[serde(tag = "kind", rename_all = "camelCase", deny_unknown_fields)]
pub enum Prop {
    Chair {
        #[serde(default)]
        x: f32,
        #[serde(default)]
        z: f32,
        #[serde(default)]
        facing: Direction,
    },
    Wall {
        side: Direction,
        distance: f32,
        span: Option<[f32; 2]>,
    },
    Step {
        x: [f32; 2],
        z: Option<[f32; 2]>,
        height: Option<f32>,
    },
    Table {
        x: [f32; 2],
        z: Option<[f32; 2]>,
        height: Option<f32>,
    },
    Band {
        points: Vec<Anchor>,
    },
    Towel {
        points: Vec<Anchor>,
        radius: Option<f32>,
        width: Option<f32>,
    },
    Stick {
        points: [Anchor; 2],
        length: Option<f32>,
    },
    Ball {
        points: Vec<Anchor>,
        radius: f32,
    },
    Weight {
        at: Anchor,
    },
}

impl Prop {
    pub fn get_equipment(&self) -> Equipment {
        match self {
            Self::Chair { .. } => Equipment::Chair,
            Self::Wall { .. } => Equipment::Wall,
            Self::Step { .. } => Equipment::Step,
            Self::Table { .. } => Equipment::Table,
            Self::Band { .. } => Equipment::Band,
            Self::Towel { .. } => Equipment::Towel,
            Self::Stick { .. } => Equipment::Stick,
            Self::Ball { .. } => Equipment::Ball,
            Self::Weight { .. } => Equipment::Weight,
        }
    }

    /// Whether the prop is drawn behind everything else.
    pub fn is_backdrop(&self) -> bool {
        matches!(self, Self::Wall { span: None, .. })
    }

    /// The points that a held or strapped prop runs through.
    pub fn get_anchors(&self) -> &[Anchor] {
        match self {
            Self::Band { points } | Self::Towel { points, .. } | Self::Ball { points, .. } => {
                points
            }
            Self::Stick { points, .. } => points,
            Self::Weight { at } => std::slice::from_ref(at),
            _ => &[],
        }
    }

    /// The boxes that furniture consists of. Those with a surface come first.
    pub fn list_boxes(&self) -> Vec<Cuboid> {
        match *self {
            Self::Chair { x, z, facing } => {
                let orient =
                    |corner, opposite| facing.orient_box(vec3(x, 0.0, z), corner, opposite);
                let seat = orient(
                    vec3(-9.0, SEAT_HEIGHT - 2.0, -10.0),
                    vec3(15.0, SEAT_HEIGHT, 10.0),
                );
                let back = orient(vec3(-9.0, 39.0, -10.0), vec3(-7.2, CHAIR_BACK_HEIGHT, 10.0));
                let posts = [-10.0, 8.4]
                    .map(|z| orient(vec3(-9.0, SEAT_HEIGHT, z), vec3(-7.4, 39.0, z + 1.6)));
                [&[seat, back][..], &posts, &create_legs(seat, 1.6)].concat()
            }
            Self::Wall {
                side,
                distance,
                span,
            } => {
                let [start, end] = span.unwrap_or([-24.0, 24.0]);
                let far_corner = vec3(distance + WALL_THICKNESS, WALL_HEIGHT, end);
                vec![side.orient_box(Vec3::ZERO, vec3(distance, 0.0, start), far_corner)]
            }
            Self::Step { x, z, height } => vec![create_slab(x, z, [0.0, height.unwrap_or(10.0)])],
            Self::Table { x, z, height } => {
                let height = height.unwrap_or(42.0);
                let top = create_slab(x, z, [height - 2.2, height]);
                [&[top][..], &create_legs(top, 2.0)].concat()
            }
            _ => Vec::new(),
        }
    }

    pub fn list_surfaces(&self) -> Vec<Surface> {
        let (kinds, normal): (&[SurfaceKind], Vec3) = match self {
            Self::Chair { .. } => (&[SurfaceKind::Chair, SurfaceKind::ChairBack], Vec3::Y),
            Self::Wall { side, .. } => (&[SurfaceKind::Wall], -side.to_vector()),
            Self::Step { .. } => (&[SurfaceKind::Step], Vec3::Y),
            Self::Table { .. } => (&[SurfaceKind::Table], Vec3::Y),
            Self::Towel {
                points,
                radius: Some(radius),
                ..
            } => {
                return create_rounded_surface(SurfaceKind::Towel, points, *radius);
            }
            Self::Ball { points, radius } => {
                return create_rounded_surface(SurfaceKind::Ball, points, *radius);
            }
            _ => return Vec::new(),
        };
        let boxes = kinds.iter().zip(self.list_boxes());
        boxes
            .map(|(&kind, bounds)| Surface {
                kind,
                bounds,
                normal,
            })
            .collect()
    }
}

fn create_slab(x: [f32; 2], z: Option<[f32; 2]>, y: [f32; 2]) -> Cuboid {
    let z = z.unwrap_or([-17.0, 17.0]);
    Direction::Front.orient_box(Vec3::ZERO, vec3(x[0], y[0], z[0]), vec3(x[1], y[1], z[1]))
}

fn create_legs(top: Cuboid, thickness: f32) -> [Cuboid; 4] {
    let (near, far) = (top.minimum, top.maximum - thickness);
    [
        (near.x, near.z),
        (near.x, far.z),
        (far.x, near.z),
        (far.x, far.z),
    ]
    .map(|(x, z)| Cuboid {
        minimum: vec3(x, 0.0, z),
        maximum: vec3(x + thickness, top.minimum.y, z + thickness),
    })
}

/// The top of a ball or a rolled towel. One that moves with the body is not a surface.
fn create_rounded_surface(kind: SurfaceKind, points: &[Anchor], radius: f32) -> Vec<Surface> {
    let [Some(&Anchor::World(first)), Some(&Anchor::World(last))] = [points.first(), points.last()]
    else {
        return Vec::new();
    };
    let margin = vec3(radius / 4.0, radius, radius / 4.0);
    let bounds = Cuboid {
        minimum: first.min(last) - margin,
        maximum: first.max(last) + margin,
    };
    vec![Surface {
        kind,
        bounds,
        normal: Vec3::Y,
    }]
}
