//! The clothed body.

use glam::{Vec2, Vec3};

use super::body_part::BodyPart;
use super::camera::Projection;
use super::output::ColorRole;
use super::part::{Part, Shape, Volume};
use super::spline::{Detail, Ellipse, trace_capsule};
use crate::motion::Motion;
use crate::name::{BodyItem, Limb};
use crate::pose::joint::Joint;
use crate::pose::landmark::Landmark;
use crate::pose::skeleton::{
    Bone, BonePoint, FOREARM_LENGTH, Pose, SHANK_LENGTH, THIGH_LENGTH, UPPER_ARM_LENGTH,
};

const FAR_LIMB_SHADE: f32 = 20.0;
/// Sets a sleeve apart from the trunk behind it.
const SLEEVE_SHADE: u8 = 9;
const SOLE_SHADE: u8 = 24;

/// Draws one side of a posed body.
#[derive(Clone, Copy)]
pub struct BodyPainter<'a> {
    pub motion: &'a Motion,
    pub pose: &'a Pose,
    pub projection: &'a Projection,
    pub limb: Limb,
}

impl BodyPainter<'_> {
    pub fn draw_body(&self) -> Vec<Part> {
        let mut parts = vec![self.draw_trunk(), self.draw_head()];
        for limb in Limb::BOTH {
            let painter = Self { limb, ..*self };
            parts.extend(painter.draw_leg());
            parts.extend(painter.draw_arm());
        }
        parts
    }

    pub fn locate_point(&self, bone: Bone, offset: [f32; 3]) -> Vec3 {
        self.pose.locate_point(BonePoint {
            bone,
            limb: self.limb,
            offset: offset.into(),
        })
    }

    pub fn project_ellipsoid(&self, bone: Bone, offset: [f32; 3], radii: [f32; 3]) -> Ellipse {
        let rotation = self.pose.get_rotation(bone, self.limb);
        self.projection
            .project_ellipsoid(self.locate_point(bone, offset), rotation, radii.into())
    }

    /// A sphere on the long axis of a limb bone, `distance` from its origin.
    fn project_section(&self, bone: Bone, distance: f32, radius: f32) -> Ellipse {
        self.project_ellipsoid(bone, [0.0, -distance, 0.0], [radius; 3])
    }

    fn choose_role(&self, part: BodyPart, default_role: ColorRole) -> ColorRole {
        let is_listed = |part: BodyPart| self.motion.highlight.contains(&part.on_limb(self.limb));
        if is_listed(part) || is_listed(part.get_group()) {
            ColorRole::Highlight
        } else {
            default_role
        }
    }

    /// Darkens this side by how far its `bone` starts behind that of the opposite side.
    fn compute_shade(&self, bone: Bone) -> u8 {
        let [working, other] =
            Limb::BOTH.map(|limb| Self { limb, ..*self }.locate_point(bone, [0.0; 3]));
        let working_depth = self
            .projection
            .transform_point((working - other).normalize())
            .z;
        let distance_behind = if self.limb == Limb::Working {
            -working_depth
        } else {
            working_depth
        };
        ((distance_behind * 2.5 - 0.6).clamp(0.0, 1.0) * FAR_LIMB_SHADE) as u8
    }

    /// The clothing on `bone` covers `extremity`, unless the bone points at the viewer.
    fn choose_clothing_layer(&self, bone: Bone, extremity: Bone) -> i8 {
        let axis = self.locate_point(extremity, [0.0; 3]) - self.locate_point(bone, [0.0; 3]);
        let is_facing_viewer = self.projection.transform_point(axis).z > axis.length() / 2.0;
        if is_facing_viewer { -1 } else { 1 }
    }

    fn draw_capsule(
        &self,
        part: BodyPart,
        default_role: ColorRole,
        shade: u8,
        ends: [Ellipse; 2],
    ) -> Shape {
        let role = self.choose_role(part, default_role);
        Shape::new(role, shade, trace_capsule(ends[0], ends[1]))
    }

    fn create_volume(&self, landmarks: &[Landmark]) -> Volume {
        let spheres = landmarks.iter().map(|landmark| {
            let sided = landmark.on_limb(self.limb);
            (sided.locate_in(self.pose), sided.get_sphere().radius)
        });
        Volume::Spheres(spheres.collect())
    }

    fn draw_trunk(&self) -> Part {
        let belly = self.pose.values[Joint::BellyExpansion.on_limb(Limb::Working)] / 2.0;
        let hips = self.project_ellipsoid(Bone::Pelvis, [-0.2, 0.0, 0.0], [5.5, 5.0, 9.2]);
        let waistband = self.project_ellipsoid(Bone::Pelvis, [0.0, 5.6, 0.0], [5.0, 1.5, 7.9]);
        let hem = self.project_ellipsoid(Bone::Pelvis, [0.0, 5.2, 0.0], [5.3, 0.9, 8.3]);
        let waist = self.project_ellipsoid(
            Bone::Waist,
            [belly, 4.5, 0.0],
            [4.9 + belly, 4.0 + belly.max(0.0) * 1.5, 7.2],
        );
        let ribs = self.project_ellipsoid(Bone::Ribs, [0.2, 3.5, 0.0], [5.4, 3.5, 7.7]);
        let chest = self.project_ellipsoid(Bone::Chest, [0.1, 3.0, 0.0], [5.7, 5.6, 8.3]);
        let neck =
            [(Bone::Neck, 0.0, 2.9), (Bone::Head, 1.0, 2.5)].map(|(bone, height, radius)| {
                self.project_ellipsoid(bone, [0.0, height, 0.0], [radius; 3])
            });

        let mut shapes = vec![
            self.draw_capsule(BodyPart::Neck, self.motion.appearance.skin, 10, neck),
            self.draw_capsule(BodyPart::Pelvis, ColorRole::Trousers, 0, [hips, waistband]),
            self.draw_capsule(BodyPart::Chest, ColorRole::Top, 0, [ribs, chest]),
            self.draw_capsule(BodyPart::Abdomen, ColorRole::Top, 0, [hem, waist]),
            self.draw_capsule(BodyPart::Abdomen, ColorRole::Top, 0, [waist, ribs]),
        ];
        shapes.extend(Limb::BOTH.map(|limb| Self { limb, ..*self }.draw_shoulder_girdle()));

        let spheres = [
            Landmark::Pelvis,
            Landmark::Waist,
            Landmark::MidBack,
            Landmark::UpperBack,
        ]
        .map(|landmark| (landmark.on_limb(self.limb).locate_in(self.pose), 7.0));
        Part {
            shapes,
            volume: Volume::Spheres(spheres.to_vec()),
            depth_bias: 0.0,
        }
    }

    /// The slope from the neck to one shoulder. The far one is behind the chest.
    fn draw_shoulder_girdle(&self) -> Shape {
        let inner = self.project_ellipsoid(Bone::Chest, [-0.7, 7.0, 0.6], [3.6, 3.2, 3.2]);
        let outer = self.project_section(Bone::UpperArm, 0.0, 3.1);
        let role = self.choose_role(
            BodyPart::Shoulder,
            self.choose_role(BodyPart::Chest, ColorRole::Top),
        );
        let is_far = self.compute_shade(Bone::UpperArm) > 12;
        let layer = if is_far {
            -1
        } else {
            1 + i8::from(role == ColorRole::Highlight)
        };
        Shape::new(role, 0, trace_capsule(inner, outer)).on_layer(layer)
    }

    fn draw_arm(&self) -> [Part; 2] {
        use Landmark::{Elbow, Fingertips, Forearm, Hand, Shoulder, UpperArm, Wrist};
        let shade = self.compute_shade(Bone::UpperArm);
        let trunk_role = self.choose_role(BodyPart::Chest, ColorRole::Top);
        let draw_sleeve = |part, first, second| {
            let role = self.choose_role(part, ColorRole::Top);
            let matches_trunk = role == ColorRole::Top || role == trunk_role;
            let shade = if matches_trunk {
                SLEEVE_SHADE + shade * 3 / 4
            } else {
                shade
            };
            Shape::new(role, shade, trace_capsule(first, second))
        };
        let shoulder = self.project_section(Bone::UpperArm, 0.1, 3.15);
        let elbow = self.project_section(Bone::UpperArm, UPPER_ARM_LENGTH, 2.4);
        let cuff = self.project_ellipsoid(
            Bone::Forearm,
            [0.0, 1.2 - FOREARM_LENGTH, 0.0],
            [1.75, 0.7, 1.75],
        );

        let hand_role = self.choose_role(BodyPart::Hand, self.motion.appearance.skin);
        let mut forearm: Vec<_> = self
            .trace_hand()
            .map(|points| Shape::new(hand_role, shade / 2, points))
            .into();
        let sleeve_layer = self.choose_clothing_layer(Bone::Forearm, Bone::Hand);
        forearm.push(draw_sleeve(BodyPart::Forearm, elbow, cuff).on_layer(sleeve_layer));
        [
            Part {
                shapes: vec![draw_sleeve(BodyPart::UpperArm, shoulder, elbow)],
                volume: self.create_volume(&[Shoulder, UpperArm, Elbow]),
                depth_bias: 3.5,
            },
            Part {
                shapes: forearm,
                volume: self.create_volume(&[Elbow, Forearm, Wrist, Hand, Fingertips]),
                depth_bias: 2.5,
            },
        ]
    }

    fn trace_hand(&self) -> [Vec<Vec2>; 4] {
        let wrist = self.project_ellipsoid(Bone::Hand, [0.0, 0.0, 0.0], [1.45, 1.5, 1.3]);
        let knuckles = self.project_ellipsoid(Bone::Fingers, [0.0; 3], [1.85, 1.1, 1.0]);
        let middle = self.project_ellipsoid(Bone::Fingertips, [0.0; 3], [1.7, 0.85, 0.82]);
        let tips = self.project_ellipsoid(Bone::Fingertips, [0.1, -1.4, 0.0], [1.3, 0.85, 0.68]);
        let grip = (self.pose.values[Joint::FingerFlexion.on_limb(self.limb)] / 90.0).max(0.0);
        let thumb_base = self.project_ellipsoid(Bone::Hand, [0.8, -1.2, -0.3], [0.95; 3]);
        let thumb_tip =
            self.project_ellipsoid(Bone::Hand, [2.8 - grip, -3.5, -0.5 - grip], [0.62; 3]);
        [
            (wrist, knuckles),
            (knuckles, middle),
            (middle, tips),
            (thumb_base, thumb_tip),
        ]
        .map(|(first, second)| trace_capsule(first, second))
    }

    fn draw_leg(&self) -> [Part; 2] {
        use Landmark::{Ankle, Calf, Forefoot, Heel, Hip, Knee, LowerThigh, Thigh, Toes};
        let shade = self.compute_shade(Bone::Thigh);
        // The hem of the top covers both thighs, and the working leg covers the other.
        let depth_bias = if self.limb == Limb::Working {
            -1.4
        } else {
            -2.2
        };
        let draw =
            |part, role, first, second| self.draw_capsule(part, role, shade, [first, second]);
        let hip = self.project_section(Bone::Thigh, 0.3, 4.9);
        let knee = self.project_section(Bone::Thigh, THIGH_LENGTH, 3.35);
        let calf = self.project_ellipsoid(Bone::Shank, [-0.35, -8.0, 0.0], [3.4, 5.0, 3.2]);
        let cuff =
            self.project_ellipsoid(Bone::Shank, [0.0, 2.2 - SHANK_LENGTH, 0.0], [2.1, 0.7, 2.1]);
        let ankle = self.project_section(Bone::Shank, SHANK_LENGTH - 0.9, 1.85);
        let heel = self.project_ellipsoid(Bone::Foot, [-1.2, -1.8, 0.0], [2.1, 1.8, 1.9]);
        let instep = self.project_ellipsoid(Bone::Foot, [0.4, -1.1, 0.0], [2.5, 2.1, 2.0]);
        let ball = self.project_ellipsoid(Bone::Toes, [0.0, 0.3, 0.0], [1.7, 1.3, 2.4]);
        let toes = self.project_ellipsoid(Bone::Toes, [2.5, 0.0, -0.2], [1.7, 1.0, 1.9]);
        let heel_sole = self.project_ellipsoid(Bone::Foot, [-1.3, -3.1, 0.0], [2.1, 0.9, 2.0]);
        let ball_sole = self.project_ellipsoid(Bone::Toes, [0.0, -0.8, 0.0], [1.7, 0.8, 2.5]);
        let toe_sole = self.project_ellipsoid(Bone::Toes, [2.6, -0.8, -0.2], [1.7, 0.8, 2.0]);
        let draw_sole = |first, second| Shape {
            shade: shade + SOLE_SHADE,
            ..draw(BodyPart::Foot, ColorRole::Shoes, first, second)
        };

        let trouser_layer = self.choose_clothing_layer(Bone::Shank, Bone::Foot);
        let mut shank = vec![
            Shape::new(self.motion.appearance.skin, shade, ankle.trace()),
            draw(BodyPart::Foot, ColorRole::Shoes, heel, ball),
            draw(BodyPart::Foot, ColorRole::Shoes, instep, ball),
            draw(BodyPart::Foot, ColorRole::Shoes, ball, toes),
            draw(BodyPart::Shank, ColorRole::Trousers, knee, calf).on_layer(trouser_layer),
            draw(BodyPart::Shank, ColorRole::Trousers, calf, cuff).on_layer(trouser_layer),
        ];
        if self.projection.detail == Detail::Full {
            shank.splice(
                1..1,
                [
                    draw_sole(heel_sole, ball_sole),
                    draw_sole(ball_sole, toe_sole),
                ],
            );
        }
        [
            Part {
                shapes: vec![draw(BodyPart::Thigh, ColorRole::Trousers, hip, knee)],
                volume: self.create_volume(&[Hip, Thigh, LowerThigh, Knee]),
                depth_bias,
            },
            Part {
                shapes: shank,
                volume: self.create_volume(&[Knee, Calf, Ankle, Heel, Forefoot, Toes]),
                depth_bias,
            },
        ]
    }
}
