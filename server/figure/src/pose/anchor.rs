//! The points that props and arrows attach to.

use glam::Vec3;
use serde::Deserialize;

use super::landmark::Landmark;
use super::skeleton::Pose;
use crate::name::Sided;

/// A point on the body or in the room.
#[derive(Debug, Clone, Copy, PartialEq, Deserialize)]
#[serde(try_from = "AnchorFile")]
pub enum Anchor {
    Body {
        landmark: Sided<Landmark>,
        offset: Vec3,
    },
    World(Vec3),
}

#[derive(Deserialize)]
#[serde(untagged, deny_unknown_fields)]
#[serde(
    expecting = "a landmark name, [x, y, z], or { on = landmark, offset = [forward, up, outward] }"
)]
enum AnchorFile {
    Name(String),
    World([f32; 3]),
    Offset { on: String, offset: [f32; 3] },
}

impl TryFrom<AnchorFile> for Anchor {
    type Error = String;

    fn try_from(file: AnchorFile) -> Result<Self, String> {
        let (name, offset) = match file {
            AnchorFile::World(position) => return Ok(Self::World(position.into())),
            AnchorFile::Name(name) => (name, Vec3::ZERO),
            AnchorFile::Offset { on, offset } => (on, offset.into()),
        };
        Ok(Self::Body {
            landmark: Sided::parse_one(&name)?,
            offset,
        })
    }
}

impl Anchor {
    /// The position of an anchor in the room, and `None` for one on the body.
    pub fn get_world_position(&self) -> Option<Vec3> {
        match *self {
            Self::Body { .. } => None,
            Self::World(position) => Some(position),
        }
    }

    pub fn locate_in(self, pose: &Pose) -> Vec3 {
        match self {
            Self::Body { landmark, offset } => pose.locate_point(landmark.offset_by(offset)),
            Self::World(position) => position,
        }
    }
}
