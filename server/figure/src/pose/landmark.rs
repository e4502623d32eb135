//! Named points of the body.

use glam::Vec3;
use strum::{Display, EnumIter, EnumString, IntoEnumIterator, VariantNames};

use super::skeleton::{Bone, BonePoint, Pose};
use crate::name::{BodyItem, Sided};

/// A sphere inside the body, or a site just off the skin where a hand can rest.
#[derive(
    Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Display, EnumIter, EnumString, VariantNames,
)]
#[strum(serialize_all = "camelCase")]
pub enum Landmark {
    Pelvis,
    Waist,
    MidBack,
    UpperBack,
    Head,
    Belly,
    Chest,
    LowerBack,
    Nape,
    BackOfHead,
    Crown,
    Forehead,
    Nose,
    Chin,
    Temple,
    ShoulderTop,
    ShoulderBlade,
    Flank,
    Buttock,
    FrontOfThigh,
    BackOfThigh,
    Kneecap,
    Shin,
    Sole,
    Shoulder,
    UpperArm,
    Elbow,
    Forearm,
    Wrist,
    Hand,
    Palm,
    Fingertips,
    Hip,
    Thigh,
    LowerThigh,
    Knee,
    Calf,
    Ankle,
    Heel,
    Foot,
    Forefoot,
    Toes,
}

impl BodyItem for Landmark {
    fn is_paired(self) -> bool {
        self >= Self::Temple
    }
}

/// A sphere that moves with a bone.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Sphere {
    pub center: BonePoint,
    pub radius: f32,
}

/// A bone, an offset from its origin, and a radius.
type SphereRow = (Bone, [f32; 3], f32);

const HEEL: SphereRow = (Bone::Foot, [-1.4, -2.0, 0.0], 2.0);
const FOREFOOT: SphereRow = (Bone::Foot, [6.2, -2.4, 0.0], 1.6);
const OUTER_FOREFOOT: SphereRow = (Bone::Foot, [6.2, -2.4, 1.5], 1.6);
const TOE_TIP: SphereRow = (Bone::Toes, [2.9, -0.3, 0.0], 1.3);

impl Landmark {
    /// The spheres that touch a surface when this landmark rests on it. More than one keeps the
    /// part flat, and the first is the landmark's position.
    fn get_rows(self) -> &'static [SphereRow] {
        use Bone::*;
        match self {
            Self::Pelvis => &[(Pelvis, [0.0, 0.0, 0.0], 5.6)],
            Self::Waist => &[(Waist, [0.0, 3.0, 0.0], 4.6)],
            Self::MidBack => &[(Ribs, [0.0, 3.5, 0.0], 5.2)],
            Self::UpperBack => &[(Chest, [0.0, 3.2, 0.0], 5.6)],
            Self::Head => &[(Head, [0.5, 4.6, 0.0], 5.9)],
            Self::Belly => &[(Waist, [6.3, 3.0, 0.0], 0.0)],
            Self::Chest => &[(Chest, [6.9, 2.0, 0.0], 0.0)],
            Self::LowerBack => &[(Waist, [-6.2, 2.0, 0.0], 0.0)],
            Self::Nape => &[(Neck, [-3.2, 3.0, 0.0], 0.0)],
            Self::BackOfHead => &[(Head, [-6.3, 4.2, 0.0], 0.0)],
            Self::Crown => &[(Head, [0.5, 11.4, 0.0], 0.0)],
            Self::Forehead => &[(Head, [6.6, 6.8, 0.0], 0.0)],
            Self::Nose => &[(Head, [7.0, 2.8, 0.0], 0.0)],
            Self::Chin => &[(Head, [5.8, -1.2, 0.0], 0.0)],
            Self::Temple => &[(Head, [1.2, 5.5, 6.6], 0.0)],
            Self::ShoulderTop => &[(Clavicle, [0.5, 4.0, 6.5], 0.0)],
            Self::ShoulderBlade => &[(Clavicle, [-6.0, -4.0, 4.0], 0.0)],
            Self::Flank => &[(Pelvis, [1.5, 5.5, 8.6], 0.0)],
            Self::Buttock => &[(Pelvis, [-6.4, 0.5, 4.4], 0.0)],
            Self::FrontOfThigh => &[(Thigh, [5.2, -14.0, 0.8], 0.0)],
            Self::BackOfThigh => &[(Thigh, [-4.4, -16.0, 1.5], 0.0)],
            Self::Kneecap => &[(Thigh, [4.3, -24.0, 0.0], 0.0)],
            Self::Shin => &[(Shank, [4.1, -5.0, 0.0], 0.0)],
            Self::Sole => &[(Foot, [5.0, -4.2, 0.0], 0.0)],
            Self::Shoulder => &[(UpperArm, [0.0, 0.0, 0.0], 3.2)],
            Self::UpperArm => &[(UpperArm, [0.0, -8.5, 0.0], 2.8)],
            Self::Elbow => &[(Forearm, [0.0, 0.0, 0.0], 2.4)],
            Self::Forearm => &[(Forearm, [0.0, -7.5, 0.0], 2.0)],
            Self::Wrist => &[(Forearm, [0.0, -15.0, 0.0], 1.6)],
            Self::Hand => &[(Hand, [0.0, -3.0, 0.0], 1.3)],
            Self::Palm => &[
                (Hand, [0.0, -1.0, 0.0], 1.4),
                (Hand, [0.0, -3.8, 0.0], 1.1),
                (Hand, [1.5, -2.5, 1.0], 2.233),
                (Hand, [-1.5, -2.5, 1.0], 2.233),
            ],
            Self::Fingertips => &[(Fingertips, [0.0, -1.5, 0.0], 0.7)],
            Self::Hip => &[(Thigh, [0.0, 0.0, 0.0], 5.0)],
            Self::Thigh => &[(Thigh, [0.0, -11.0, 0.0], 4.3)],
            Self::LowerThigh => &[(Thigh, [0.0, -19.5, 0.0], 3.7)],
            Self::Knee => &[(Shank, [0.0, 0.0, 0.0], 3.4)],
            Self::Calf => &[(Shank, [-0.3, -8.0, 0.0], 3.3)],
            Self::Ankle => &[(Shank, [0.0, -22.5, 0.0], 2.1)],
            Self::Heel => &[HEEL],
            Self::Foot => &[FOREFOOT, HEEL, OUTER_FOREFOOT],
            Self::Forefoot => &[FOREFOOT, TOE_TIP],
            Self::Toes => &[TOE_TIP],
        }
    }

    /// Landmarks with the same group are alternative ways to rest one hand or one foot.
    pub fn get_contact_group(self) -> Self {
        match self {
            Self::Heel | Self::Forefoot | Self::Toes => Self::Foot,
            Self::Palm | Self::Fingertips => Self::Hand,
            _ => self,
        }
    }

    /// The landmarks whose spheres approximate the volume of the body.
    pub fn list_solid() -> impl Iterator<Item = Sided<Self>> {
        Self::iter()
            .filter(|landmark| !matches!(landmark, Self::Palm | Self::Foot))
            .filter(|landmark| landmark.get_rows()[0].2 > 0.0)
            .flat_map(Self::list_sides)
    }
}

impl Pose {
    /// The position of each landmark of [`Landmark::list_solid`].
    pub fn locate_solid_landmarks(&self) -> impl Iterator<Item = Vec3> {
        Landmark::list_solid().map(|landmark| landmark.locate_in(self))
    }
}

impl Sided<Landmark> {
    pub fn list_spheres(self) -> impl Iterator<Item = Sphere> {
        self.item
            .get_rows()
            .iter()
            .map(move |row| self.create_sphere(row))
    }

    pub fn get_sphere(self) -> Sphere {
        self.create_sphere(&self.item.get_rows()[0])
    }

    pub fn locate_in(self, pose: &Pose) -> Vec3 {
        pose.locate_point(self.get_sphere().center)
    }

    /// The landmark's position moved by `offset`: forward, up and outward along its bone.
    pub fn offset_by(self, offset: Vec3) -> BonePoint {
        let center = self.get_sphere().center;
        BonePoint {
            offset: center.offset + offset,
            ..center
        }
    }

    fn create_sphere(self, &(bone, offset, radius): &SphereRow) -> Sphere {
        Sphere {
            center: BonePoint {
                bone,
                limb: self.limb,
                offset: offset.into(),
            },
            radius,
        }
    }
}
