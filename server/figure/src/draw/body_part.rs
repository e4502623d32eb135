//! The parts of the body that can take the highlight colour.

use strum::{Display, EnumString, VariantNames};

use crate::name::BodyItem;

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Display, EnumString, VariantNames)]
#[strum(serialize_all = "camelCase")]
pub enum BodyPart {
    Neck,
    Trunk,
    Chest,
    Abdomen,
    Pelvis,
    Shoulder,
    Arm,
    UpperArm,
    Forearm,
    Hand,
    Leg,
    Thigh,
    Shank,
    Foot,
}

impl BodyItem for BodyPart {
    fn is_paired(self) -> bool {
        self >= Self::Shoulder
    }
}

impl BodyPart {
    /// The larger part that includes this one, or this part itself.
    pub fn get_group(self) -> Self {
        match self {
            Self::Chest | Self::Abdomen => Self::Trunk,
            Self::UpperArm | Self::Forearm => Self::Arm,
            Self::Thigh | Self::Shank => Self::Leg,
            _ => self,
        }
    }
}
