//! Contacts: body parts that rest on a surface, hold another body part or stay at a point.

use std::collections::BTreeMap;
use std::str::FromStr;

use serde::Deserialize;

use super::landmark::Landmark;
use super::skeleton::BonePoint;
use crate::equipment::surface::SurfaceKind;
use crate::name::{Limb, Sided};

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Target {
    Surface(SurfaceKind),
    Body(BonePoint),
    /// A point in the air.
    Point,
}

#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Contact {
    pub target: Target,
    pub coordinates: [Option<f32>; 3],
    /// Whether the part is free to move along the surface.
    pub is_sliding: bool,
}

pub type Contacts = BTreeMap<Sided<Landmark>, Contact>;

#[derive(Debug, Clone, Deserialize)]
#[serde(
    untagged,
    expecting = "a target name or a table with on, x, y, z, slide or offset"
)]
pub enum ContactFile {
    Name(String),
    Table(ContactTable),
}

#[derive(Debug, Clone, Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct ContactTable {
    on: Option<String>,
    x: Option<f32>,
    y: Option<f32>,
    z: Option<f32>,
    slide: bool,
    offset: [f32; 3],
}

impl ContactFile {
    /// Resolves the contact for a landmark on `limb`; `None` releases it. `is_mirrored` negates z.
    pub fn resolve(&self, limb: Limb, is_mirrored: bool) -> Result<Option<Contact>, String> {
        let table = match self {
            Self::Name(name) => ContactTable {
                on: Some(name.clone()),
                ..ContactTable::default()
            },
            Self::Table(table) => table.clone(),
        };
        let target = match table.on.as_deref() {
            Some("none") => return Ok(None),
            Some("fixed") | None => Target::Point,
            Some(name) => match SurfaceKind::from_str(name) {
                Ok(kind) => Target::Surface(kind),
                Err(_) => Target::Body(parse_target(name, limb)?.offset_by(table.offset.into())),
            },
        };
        let z = table.z.map(|z| if is_mirrored { -z } else { z });
        Ok(Some(Contact {
            target,
            coordinates: [table.x, table.y, z],
            is_sliding: table.slide,
        }))
    }
}

/// Parses a landmark whose prefix can also be `same.` or `opposite.`, relative to `limb`.
fn parse_target(name: &str, limb: Limb) -> Result<Sided<Landmark>, String> {
    let (same, opposite) = match limb {
        Limb::Working => ("working.", "other."),
        Limb::Other => ("other.", "working."),
    };
    Sided::parse_one(&name.replace("same.", same).replace("opposite.", opposite))
}
