//! Finds a limb that passes through the trunk, the head or another limb.
//!
//! Soft tissue flattens, so touching parts overlap. They collide only when the centre line of one
//! is inside the other.

use std::sync::LazyLock;

use glam::Vec3;

use super::report::{Problem, Report};
use crate::name::{BodyItem, Limb};
use crate::pose::landmark::{Landmark, Sphere};
use crate::pose::skeleton::Pose;

/// The number of steps in which spheres fill the gap between two landmarks.
const STEP_COUNT: usize = 6;
/// The trunk is wider than it is deep, so it has a collider at each of these sideways offsets.
const TRUNK_OFFSETS: [f32; 3] = [-2.5, 0.0, 2.5];
const DEFAULT_TOLERANCE: f32 = 0.2;
/// A real hand wraps around what it holds. The figure's is rigid, so it sinks in.
const HAND_TOLERANCE: f32 = 1.6;

static COLLIDERS: LazyLock<Vec<Collider>> = LazyLock::new(list_colliders);

/// The volume of a body part: a chain of spheres.
struct Collider {
    name: String,
    /// Joints connect the colliders of one group, so they are not tested against each other.
    group: Group,
    spheres: Vec<Sphere>,
    tolerance: f32,
}

#[derive(Clone, Copy, PartialEq)]
enum Group {
    Trunk,
    Arm(Limb),
    Leg(Limb),
}

fn list_colliders() -> Vec<Collider> {
    use Landmark::*;
    let head = Collider::new("head", Group::Trunk, &[Head, Head], 0.0);
    let trunk = TRUNK_OFFSETS.map(|offset| {
        Collider::new(
            "trunk",
            Group::Trunk,
            &[Pelvis, Waist, MidBack, UpperBack],
            offset,
        )
    });
    // The shoulder and the hip are inside the trunk, so a limb starts halfway along its first bone.
    let limbs = Limb::BOTH.into_iter().flat_map(|limb| {
        let (arm, leg) = (Group::Arm(limb), Group::Leg(limb));
        let create = |name, group, landmarks| {
            Collider::new(&format!("{limb}.{name}"), group, landmarks, 0.0)
        };
        [
            create("upperArm", arm, &[UpperArm, Elbow]),
            create("forearm", arm, &[Elbow, Forearm, Wrist]),
            Collider {
                tolerance: HAND_TOLERANCE,
                ..create("hand", arm, &[Wrist, Hand, Fingertips])
            },
            create("thigh", leg, &[Thigh, LowerThigh, Knee]),
            create("shank", leg, &[Knee, Calf, Ankle]),
            create("foot", leg, &[Heel, Forefoot, Toes]),
        ]
    });
    [head].into_iter().chain(trunk).chain(limbs).collect()
}

/// A sphere of a collider, with its centre in two consecutive frames.
struct SweptSphere {
    start: Vec3,
    end: Vec3,
    radius: f32,
}

impl Collider {
    fn new(name: &str, group: Group, landmarks: &[Landmark], sideways_offset: f32) -> Self {
        let limb = match group {
            Group::Trunk => Limb::Working,
            Group::Arm(limb) | Group::Leg(limb) => limb,
        };
        let spheres = landmarks.iter().map(|landmark| {
            let landmark = landmark.on_limb(limb);
            Sphere {
                center: landmark.offset_by(Vec3::Z * sideways_offset),
                ..landmark.get_sphere()
            }
        });
        Self {
            name: name.to_owned(),
            group,
            spheres: spheres.collect(),
            tolerance: DEFAULT_TOLERANCE,
        }
    }

    fn sweep_spheres(&self, previous_pose: &Pose, pose: &Pose) -> Vec<SweptSphere> {
        let mut samples = Vec::new();
        for pair in self.spheres.windows(2) {
            let [starts, ends] = [previous_pose, pose]
                .map(|pose| [pair[0], pair[1]].map(|sphere| pose.locate_point(sphere.center)));
            samples.extend((0..=STEP_COUNT).map(|index| {
                let fraction = index as f32 / STEP_COUNT as f32;
                SweptSphere {
                    start: starts[0].lerp(starts[1], fraction),
                    end: ends[0].lerp(ends[1], fraction),
                    radius: pair[0].radius + (pair[1].radius - pair[0].radius) * fraction,
                }
            }));
        }
        samples
    }
}

impl SweptSphere {
    /// How far the centre of the smaller sphere gets inside the larger one between the two frames.
    fn measure_penetration(&self, other: &Self) -> f32 {
        let offset = self.start - other.start;
        let velocity = self.end - other.end - offset;
        let closest_time = -offset.dot(velocity) / velocity.length_squared().max(f32::EPSILON);
        let distance = (offset + velocity * closest_time.clamp(0.0, 1.0)).length();
        self.radius.max(other.radius) - distance
    }
}

/// Checks the whole movement from `previous_pose` to `pose`, since a hand can cross a limb within
/// one frame.
pub fn check_self_collisions(pose: &Pose, previous_pose: &Pose, time: &str, report: &mut Report) {
    let swept: Vec<_> = COLLIDERS
        .iter()
        .map(|collider| (collider, collider.sweep_spheres(previous_pose, pose)))
        .collect();
    for (index, (first, first_spheres)) in swept.iter().enumerate() {
        for (second, second_spheres) in &swept[..index] {
            if first.group == second.group {
                continue;
            }
            let depth = first_spheres
                .iter()
                .flat_map(|sphere| {
                    second_spheres
                        .iter()
                        .map(|other| sphere.measure_penetration(other))
                })
                .fold(0.0, f32::max);
            let tolerance = first.tolerance.max(second.tolerance);
            report.check_tolerance(depth, tolerance, || Problem {
                summary: format!("{} passes through {}", first.name, second.name),
                detail: format!(
                    "by {depth:.1} {time}: change its angles or add a keyframe that clears it"
                ),
            });
        }
    }
}
