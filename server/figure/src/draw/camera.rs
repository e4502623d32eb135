//! The orthographic camera.

use glam::{EulerRot, Mat3, Quat, Vec2, Vec3};
use serde::Deserialize;

use super::spline::{Detail, Ellipse};
use crate::name::{BodyItem, Limb, Sided};
use crate::pose::landmark::Landmark;

/// The part of the body that fills the view.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum Zoom {
    Head,
    UpperBody,
    Trunk,
    Arm,
    Hand,
    Legs,
    LowerLegs,
    Foot,
}

impl Zoom {
    /// The landmarks that stay in view, and the margin around them.
    pub fn get_subject(self) -> (Vec<Sided<Landmark>>, f32) {
        use Landmark::*;
        const WORKING: &[Limb] = &[Limb::Working];
        let (landmarks, limbs, margin): (&[Landmark], &[Limb], f32) = match self {
            Self::Head => (&[Head, Shoulder, UpperBack], &Limb::BOTH, 4.0),
            Self::UpperBody => (
                &[Head, Shoulder, Elbow, Fingertips, Waist],
                &Limb::BOTH,
                3.0,
            ),
            Self::Trunk => (&[Head, Shoulder, Hip, Thigh], &Limb::BOTH, 4.0),
            Self::Arm => (&[Shoulder, Elbow, Fingertips], WORKING, 5.0),
            Self::Hand => (&[Forearm, Wrist, Fingertips], WORKING, 6.0),
            Self::Legs => (&[Pelvis, Knee, Heel, Toes], &Limb::BOTH, 3.0),
            Self::LowerLegs => (&[Knee, Heel, Toes], &Limb::BOTH, 3.0),
            Self::Foot => (&[Ankle, Heel, Toes], WORKING, 7.0),
        };
        let sided = limbs
            .iter()
            .flat_map(|&limb| landmarks.iter().map(move |landmark| landmark.on_limb(limb)));
        (sided.collect(), margin)
    }
}

#[derive(Debug, Clone, Copy, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct Camera {
    /// 0 looks at the working side from +z, 90 from +x and -90 from -x.
    yaw: f32,
    /// The elevation above the horizontal.
    pitch: f32,
    pub zoom: Option<Zoom>,
}

impl Default for Camera {
    fn default() -> Self {
        Self {
            yaw: 14.0,
            pitch: 10.0,
            zoom: None,
        }
    }
}

impl Camera {
    /// The world directions of the view's right, its up, and towards the viewer.
    pub fn get_basis(&self) -> Mat3 {
        Mat3::from_euler(
            EulerRot::YXZ,
            self.yaw.to_radians(),
            -self.pitch.to_radians(),
            0.0,
        )
    }
}

/// Maps world coordinates to view coordinates: x right, y up and z towards the viewer.
#[derive(Debug, Clone, Copy)]
pub struct Projection {
    rotation: Mat3,
    pub detail: Detail,
}

impl Projection {
    pub fn new(camera: &Camera) -> Self {
        Self {
            rotation: camera.get_basis().transpose(),
            detail: Detail::Full,
        }
    }

    pub fn transform_point(&self, point: Vec3) -> Vec3 {
        self.rotation * point
    }

    pub fn project_point(&self, point: Vec3) -> Vec2 {
        self.transform_point(point).truncate()
    }

    pub fn project_ellipsoid(&self, center: Vec3, rotation: Quat, radii: Vec3) -> Ellipse {
        let semi_axes = Vec3::AXES.map(|axis| self.project_point(rotation * (axis * radii)));
        Ellipse::from_semi_axes(self.project_point(center), semi_axes, self.detail)
    }

    pub fn project_sphere(&self, center: Vec3, radius: f32) -> Ellipse {
        self.project_ellipsoid(center, Quat::IDENTITY, Vec3::splat(radius))
    }
}
