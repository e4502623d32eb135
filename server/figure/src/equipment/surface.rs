//! The faces of the floor and the props that support the body.

use glam::{Vec3, vec3};
use serde::Deserialize;
use strum::{Display, EnumString};

use super::cuboid::Cuboid;

/// What a body part can rest on.
#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Display, EnumString, Deserialize)]
#[strum(serialize_all = "camelCase")]
#[serde(rename_all = "camelCase")]
pub enum SurfaceKind {
    #[default]
    Floor,
    Chair,
    ChairBack,
    Wall,
    Step,
    Table,
    Towel,
    Ball,
}

/// The face of `bounds` that points along `normal`, which is a signed coordinate axis.
#[derive(Debug, Clone, Copy)]
pub struct Surface {
    pub kind: SurfaceKind,
    pub bounds: Cuboid,
    pub normal: Vec3,
}

impl Surface {
    pub const FLOOR: Self = Self {
        kind: SurfaceKind::Floor,
        bounds: Cuboid {
            minimum: Vec3::splat(-1e3),
            maximum: vec3(1e3, 0.0, 1e3),
        },
        normal: Vec3::Y,
    };

    pub fn get_axis(&self) -> usize {
        self.normal.abs().max_position()
    }

    /// The coordinate on [`Self::get_axis`] of the centre of a resting sphere.
    pub fn get_resting_level(&self, radius: f32) -> f32 {
        let axis = self.get_axis();
        if self.normal[axis] > 0.0 {
            self.bounds.maximum[axis] + radius
        } else {
            self.bounds.minimum[axis] - radius
        }
    }
}
