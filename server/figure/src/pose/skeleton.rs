//! The bone hierarchy and forward kinematics.

use std::iter::successors;
use std::sync::LazyLock;

use glam::{Quat, Vec3, vec3};
use strum::EnumCount;

use super::joint::{Joint, JointValues};
use crate::name::{BodyItem, Limb, Sided};

pub const THIGH_LENGTH: f32 = 24.5;
pub const SHANK_LENGTH: f32 = 24.5;
pub const UPPER_ARM_LENGTH: f32 = 17.0;
pub const FOREARM_LENGTH: f32 = 15.0;

const X: Vec3 = Vec3::X;
const Y: Vec3 = Vec3::Y;
const Z: Vec3 = Vec3::Z;

static SKELETON: LazyLock<Skeleton> = LazyLock::new(Skeleton::build);

/// A rigid segment. Its origin is its proximal joint, and in the anatomical position its axes are
/// the world's.
#[derive(Debug, Clone, Copy, PartialEq, Eq, EnumCount)]
pub enum Bone {
    Pelvis,
    Waist,
    Ribs,
    Chest,
    Neck,
    Head,
    Clavicle,
    UpperArm,
    Forearm,
    Hand,
    Fingers,
    Fingertips,
    Thigh,
    Shank,
    Foot,
    Toes,
}

/// A point that moves with a bone.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct BonePoint {
    pub bone: Bone,
    pub limb: Limb,
    /// Forward, up and outward from the bone's origin.
    pub offset: Vec3,
}

/// A fixed offset from the parent, followed by a rotation that one joint drives.
struct Node {
    parent: Option<usize>,
    offset: Vec3,
    joint: Sided<Joint>,
    /// The rotation axis. Its length is the share of the joint's angle that this node takes.
    axis: Vec3,
}

struct Skeleton {
    nodes: Vec<Node>,
    bone_nodes: [[usize; 2]; Bone::COUNT],
}

impl Skeleton {
    fn build() -> Self {
        let mut skeleton = Self {
            nodes: Vec::new(),
            bone_nodes: [[0; 2]; Bone::COUNT],
        };
        skeleton.add_trunk();
        for limb in Limb::BOTH {
            skeleton.add_arm(limb);
            skeleton.add_leg(limb);
        }
        skeleton
    }

    #[rustfmt::skip]
    fn add_trunk(&mut self) {
        use Bone::*;
        use Joint::*;
        let mut add = |bone, parent, height: f32, rotations: &[(Joint, Vec3)]| {
            self.add_bone(bone, parent, Limb::Working, Y * height, rotations);
        };
        add(Pelvis, None, 0.0, &[(Turn, -Y), (Lean, -Z), (SideLean, X), (Roll, -Y), (PelvicTilt, -Z), (PelvicHike, -X)]);
        add(Waist, Some(Pelvis), 6.0, &[(PelvicHike, X * 0.8), (PelvicTilt, Z * 1.1), (LumbarFlexion, -Z * 0.55), (TrunkSideBend, X * 0.35), (TrunkRotation, -Y * 0.2)]);
        add(Ribs, Some(Waist), 7.5, &[(PelvicHike, X * 0.2), (PelvicTilt, Z * 0.3), (LumbarFlexion, -Z * 0.45), (ThoracicFlexion, -Z * 0.35), (TrunkSideBend, X * 0.35), (TrunkRotation, -Y * 0.4)]);
        add(Chest, Some(Ribs), 7.5, &[(PelvicTilt, -Z * 0.4), (ThoracicFlexion, -Z * 0.65), (TrunkSideBend, X * 0.3), (TrunkRotation, -Y * 0.4)]);
        add(Neck, Some(Chest), 8.5, &[(ChinRetraction, Z), (NeckFlexion, -Z * 0.55), (NeckSideBend, X * 0.5), (NeckRotation, -Y * 0.4)]);
        add(Head, Some(Neck), 5.6, &[(ChinRetraction, -Z * 1.15), (NeckSideBend, X * 0.5), (NeckRotation, -Y * 0.6), (NeckFlexion, -Z * 0.45), (HeadNod, -Z)]);
    }

    #[rustfmt::skip]
    fn add_arm(&mut self, limb: Limb) {
        use Bone::*;
        use Joint::*;
        let mut add = |bone, parent, offset, rotations: &[(Joint, Vec3)]| {
            self.add_bone(bone, Some(parent), limb, offset, rotations);
        };
        add(Clavicle, Chest, vec3(0.0, 5.2, 1.0), &[(ScapulaRetraction, -Y), (ScapulaElevation, -X)]);
        // The first two rotations undo the clavicle's, so shoulder angles are relative to the chest.
        add(UpperArm, Clavicle, Z * 8.0, &[(ScapulaElevation, X), (ScapulaRetraction, Y), (ShoulderHorizontalAdduction, Y), (ShoulderFlexion, Z), (ShoulderAbduction, -X), (ShoulderRotation, -Y)]);
        add(Forearm, UpperArm, -Y * UPPER_ARM_LENGTH, &[(ElbowFlexion, Z), (ForearmSupination, -Y)]);
        add(Hand, Forearm, -Y * FOREARM_LENGTH, &[(WristFlexion, X), (WristDeviation, Z)]);
        add(Fingers, Hand, -Y * 3.8, &[(FingerFlexion, X)]);
        add(Fingertips, Fingers, -Y * 1.8, &[(FingerFlexion, X * 1.1)]);
    }

    #[rustfmt::skip]
    fn add_leg(&mut self, limb: Limb) {
        use Bone::*;
        use Joint::*;
        let mut add = |bone, parent, offset, rotations: &[(Joint, Vec3)]| {
            self.add_bone(bone, Some(parent), limb, offset, rotations);
        };
        // The first two rotations undo the pelvis's, so tilting it leaves the thighs still.
        add(Thigh, Pelvis, Z * 4.4, &[(PelvicHike, X), (PelvicTilt, Z), (HipFlexion, Z), (HipAbduction, -X), (HipRotation, -Y)]);
        add(Shank, Thigh, -Y * THIGH_LENGTH, &[(KneeFlexion, -Z)]);
        add(Foot, Shank, -Y * SHANK_LENGTH, &[(AnkleDorsiflexion, Z), (AnkleInversion, Y * 0.7), (AnkleInversion, X)]);
        add(Toes, Foot, vec3(6.2, -2.4, 0.0), &[(ToeExtension, Z)]);
    }

    /// Appends one node for each of `rotations`, which are given for the working side.
    fn add_bone(
        &mut self,
        bone: Bone,
        parent_bone: Option<Bone>,
        limb: Limb,
        offset: Vec3,
        rotations: &[(Joint, Vec3)],
    ) {
        let mut parent = parent_bone.map(|bone| self.get_node(bone, limb));
        let mut offset = limb.mirror_vector(offset);
        for &(joint, axis) in rotations {
            let is_mirrored = limb == Limb::Other && joint.is_paired();
            let axis = if is_mirrored {
                -limb.mirror_vector(axis)
            } else {
                axis
            };
            self.nodes.push(Node {
                parent,
                offset,
                joint: joint.on_limb(limb),
                axis,
            });
            parent = Some(self.nodes.len() - 1);
            offset = Vec3::ZERO;
        }
        // The working side is added first and fills both slots, which serves the unpaired bones.
        self.bone_nodes[bone as usize][limb as usize..].fill(self.nodes.len() - 1);
    }

    fn get_node(&self, bone: Bone, limb: Limb) -> usize {
        self.bone_nodes[bone as usize][limb as usize]
    }

    fn list_ancestors(&self, point: BonePoint) -> impl Iterator<Item = usize> {
        successors(Some(self.get_node(point.bone, point.limb)), |&node| {
            self.nodes[node].parent
        })
    }
}

/// The world transform of every bone.
#[derive(Debug, Clone)]
pub struct Pose {
    pub values: JointValues,
    transforms: Vec<(Vec3, Quat)>,
}

const TRANSLATIONS: [Joint; 3] = [Joint::PelvisX, Joint::PelvisY, Joint::PelvisZ];

impl Pose {
    pub fn new(values: JointValues) -> Self {
        let root = Vec3::from(TRANSLATIONS.map(|joint| values[joint.on_limb(Limb::Working)]));
        let mut transforms: Vec<(Vec3, Quat)> = Vec::with_capacity(SKELETON.nodes.len());
        for node in &SKELETON.nodes {
            let (origin, rotation) = node
                .parent
                .map_or((root, Quat::IDENTITY), |parent| transforms[parent]);
            let local = Quat::from_scaled_axis(node.axis * values[node.joint].to_radians());
            transforms.push((origin + rotation * node.offset, rotation * local));
        }
        Self { values, transforms }
    }

    pub fn get_rotation(&self, bone: Bone, limb: Limb) -> Quat {
        self.transforms[SKELETON.get_node(bone, limb)].1
    }

    pub fn locate_point(&self, point: BonePoint) -> Vec3 {
        let (origin, rotation) = self.transforms[SKELETON.get_node(point.bone, point.limb)];
        origin + rotation * point.limb.mirror_vector(point.offset)
    }

    /// The derivative of `point`'s coordinate on `axis` with respect to each joint. Joints that
    /// also move `reference` are left at zero.
    pub fn compute_gradient(
        &self,
        point: BonePoint,
        reference: Option<BonePoint>,
        axis: usize,
    ) -> JointValues {
        let mut gradient = JointValues::ZERO;
        let position = self.locate_point(point);
        let is_shared = |index: usize| {
            reference.is_some_and(|other| SKELETON.list_ancestors(other).any(|node| node == index))
        };
        for index in SKELETON
            .list_ancestors(point)
            .take_while(|&index| !is_shared(index))
        {
            let node = &SKELETON.nodes[index];
            let (origin, rotation) = self.transforms[index];
            let velocity = (rotation * node.axis).cross(position - origin);
            gradient[node.joint] += velocity[axis].to_radians();
        }
        if reference.is_none() {
            gradient[TRANSLATIONS[axis].on_limb(Limb::Working)] = 1.0;
        }
        gradient
    }
}
