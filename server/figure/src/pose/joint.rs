//! The degrees of freedom of the skeleton.

use std::ops::{Index, IndexMut, RangeInclusive};

use strum::{Display, EnumCount, EnumIter, EnumString, IntoEnumIterator, VariantNames};

use crate::name::{BodyItem, Sided};

/// How readily the solver changes a value. Each tier yields before the next one does.
pub mod mobility {
    pub const TRANSLATION: f32 = 10.0;
    pub const ARM: f32 = 1.0;
    pub const LEG: f32 = 1e-2;
    pub const ORIENTATION: f32 = 1e-4;
    pub const AUTHORED: f32 = 2e-6;
}

/// One degree of freedom. `docs/adding-an-exercise.md` gives the positive direction of each.
#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Display,
    EnumCount,
    EnumIter,
    EnumString,
    VariantNames,
)]
#[strum(serialize_all = "camelCase")]
pub enum Joint {
    PelvisX,
    PelvisY,
    PelvisZ,
    Turn,
    Lean,
    SideLean,
    Roll,
    PelvicTilt,
    PelvicHike,
    LumbarFlexion,
    ThoracicFlexion,
    TrunkSideBend,
    TrunkRotation,
    BellyExpansion,
    NeckFlexion,
    NeckSideBend,
    NeckRotation,
    HeadNod,
    ChinRetraction,
    ScapulaElevation,
    ScapulaRetraction,
    ShoulderHorizontalAdduction,
    ShoulderFlexion,
    ShoulderAbduction,
    ShoulderRotation,
    ElbowFlexion,
    ForearmSupination,
    WristFlexion,
    WristDeviation,
    FingerFlexion,
    HipFlexion,
    HipAbduction,
    HipRotation,
    KneeFlexion,
    AnkleDorsiflexion,
    AnkleInversion,
    ToeExtension,
}

impl BodyItem for Joint {
    fn is_paired(self) -> bool {
        self >= Self::ScapulaElevation
    }
}

impl Joint {
    /// Every degree of freedom, with paired joints on both sides.
    pub fn list_all() -> impl Iterator<Item = Sided<Self>> {
        Self::iter().flat_map(Self::list_sides)
    }

    /// The values that a healthy adult reaches, with help from a hand or from body weight.
    pub fn get_range(self) -> RangeInclusive<f32> {
        match self {
            Self::PelvisX | Self::PelvisY | Self::PelvisZ => -200.0..=200.0,
            Self::Turn | Self::Lean | Self::SideLean | Self::Roll => -360.0..=360.0,
            Self::PelvicTilt | Self::PelvicHike => -25.0..=25.0,
            Self::LumbarFlexion => -50.0..=60.0,
            Self::ThoracicFlexion => -30.0..=50.0,
            Self::TrunkSideBend | Self::NeckSideBend => -45.0..=45.0,
            Self::TrunkRotation | Self::NeckRotation => -80.0..=80.0,
            Self::BellyExpansion => -2.0..=3.0,
            Self::NeckFlexion => -60.0..=60.0,
            Self::HeadNod => -25.0..=25.0,
            Self::ChinRetraction => -30.0..=30.0,
            Self::ScapulaElevation => -15.0..=35.0,
            Self::ScapulaRetraction => -30.0..=30.0,
            Self::ShoulderHorizontalAdduction => -100.0..=140.0,
            Self::ShoulderFlexion => -65.0..=185.0,
            Self::ShoulderAbduction => -50.0..=180.0,
            Self::ShoulderRotation => -100.0..=100.0,
            Self::ElbowFlexion | Self::KneeFlexion => 0.0..=155.0,
            Self::ForearmSupination | Self::WristFlexion => -95.0..=95.0,
            Self::WristDeviation => -40.0..=25.0,
            Self::FingerFlexion => -30.0..=95.0,
            Self::HipFlexion => -35.0..=140.0,
            Self::HipAbduction => -35.0..=60.0,
            Self::HipRotation => -50.0..=70.0,
            Self::AnkleDorsiflexion => -65.0..=42.0,
            Self::AnkleInversion => -25.0..=40.0,
            Self::ToeExtension => -50.0..=85.0,
        }
    }

    /// The mobility of a joint that no keyframe has set.
    pub fn get_mobility(self) -> f32 {
        use mobility::{ARM, LEG, ORIENTATION, TRANSLATION};
        match self {
            Self::PelvisX | Self::PelvisY | Self::PelvisZ => TRANSLATION,
            Self::Lean | Self::SideLean => ORIENTATION,
            Self::NeckFlexion | Self::NeckSideBend | Self::ToeExtension => ARM,
            Self::ShoulderFlexion | Self::ElbowFlexion => ARM,
            Self::ForearmSupination | Self::WristFlexion | Self::FingerFlexion => ARM,
            Self::ShoulderAbduction | Self::ShoulderRotation | Self::WristDeviation => ARM / 2.0,
            Self::ShoulderHorizontalAdduction => ARM / 5.0,
            Self::HipFlexion | Self::KneeFlexion => LEG,
            Self::AnkleDorsiflexion | Self::AnkleInversion => LEG * 3.0,
            Self::HipAbduction | Self::HipRotation => LEG / 2.0,
            _ => 0.0,
        }
    }
}

/// One number for each degree of freedom.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct JointValues(pub [f32; Joint::COUNT * 2]);

impl JointValues {
    pub const ZERO: Self = Self([0.0; Joint::COUNT * 2]);

    pub fn clamp_to_ranges(&mut self) {
        for joint in Joint::list_all() {
            let range = joint.item.get_range();
            self[joint] = self[joint].clamp(*range.start(), *range.end());
        }
    }
}

impl Index<Sided<Joint>> for JointValues {
    type Output = f32;

    fn index(&self, joint: Sided<Joint>) -> &f32 {
        &self.0[joint.item as usize * 2 + joint.limb as usize]
    }
}

impl IndexMut<Sided<Joint>> for JointValues {
    fn index_mut(&mut self, joint: Sided<Joint>) -> &mut f32 {
        &mut self.0[joint.item as usize * 2 + joint.limb as usize]
    }
}
