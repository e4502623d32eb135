//! A keyframe: the joint values and contacts that change at one instant.

use std::collections::BTreeMap;

use serde::Deserialize;

use super::contact::{Contact, ContactFile, Contacts};
use super::joint::Joint;
use super::landmark::Landmark;
use crate::name::{Limb, NameList, Sided};

/// A table whose keys are names, with the paired ones grouped by side.
#[derive(Deserialize)]
struct SidedTable<T> {
    #[serde(default = "BTreeMap::new")]
    both: BTreeMap<String, T>,
    #[serde(default = "BTreeMap::new")]
    working: BTreeMap<String, T>,
    #[serde(default = "BTreeMap::new")]
    other: BTreeMap<String, T>,
    #[serde(flatten)]
    unpaired: BTreeMap<String, T>,
}

impl<T> SidedTable<T> {
    /// Full names and values. `both.` comes first, so that one side can override it.
    fn into_entries(self) -> impl Iterator<Item = (String, T)> {
        [
            ("", self.unpaired),
            ("both.", self.both),
            ("working.", self.working),
            ("other.", self.other),
        ]
        .into_iter()
        .flat_map(|(prefix, table)| {
            table
                .into_iter()
                .map(move |(name, value)| (format!("{prefix}{name}"), value))
        })
    }
}

#[derive(Deserialize)]
struct KeyframeFile {
    contacts: Option<SidedTable<ContactFile>>,
    #[serde(default)]
    free: NameList<Joint>,
    hint: Option<SidedTable<f32>>,
    #[serde(flatten)]
    values: SidedTable<f32>,
}

#[derive(Debug, Clone, Deserialize)]
#[serde(try_from = "KeyframeFile")]
pub struct Keyframe {
    /// Values that the solver keeps, here and in later keyframes.
    pub values: Vec<(Sided<Joint>, f32)>,
    /// Values that the solver starts from and changes as the contacts require.
    pub hints: Vec<(Sided<Joint>, f32)>,
    /// Joints that the solver changes first, here and in later keyframes.
    pub free_joints: Vec<Sided<Joint>>,
    /// `None` releases the landmark's contact.
    pub contacts: Vec<(Sided<Landmark>, Option<Contact>)>,
}

impl TryFrom<KeyframeFile> for Keyframe {
    type Error = String;

    fn try_from(file: KeyframeFile) -> Result<Self, String> {
        let mut contacts = Vec::new();
        for (name, contact) in file.contacts.into_iter().flat_map(SidedTable::into_entries) {
            for landmark in Sided::<Landmark>::parse_all(&name)? {
                let is_mirrored = name.starts_with("both.") && landmark.limb == Limb::Other;
                contacts.push((landmark, contact.resolve(landmark.limb, is_mirrored)?));
            }
        }
        Ok(Self {
            values: parse_values(file.values)?,
            hints: file.hint.map(parse_values).transpose()?.unwrap_or_default(),
            free_joints: file.free.0,
            contacts,
        })
    }
}

fn parse_values(table: SidedTable<f32>) -> Result<Vec<(Sided<Joint>, f32)>, String> {
    let mut values = Vec::new();
    for (name, value) in table.into_entries() {
        for joint in Sided::<Joint>::parse_all(&name)? {
            let range = joint.item.get_range();
            if !range.contains(&value) {
                return Err(format!("{name} must be in {range:?}, got {value}"));
            }
            values.push((joint, value));
        }
    }
    Ok(values)
}

impl Keyframe {
    /// Applies this keyframe's contacts. Each replaces any contact of the same hand or foot.
    pub fn update_contacts(&self, contacts: &mut Contacts) {
        for &(landmark, contact) in &self.contacts {
            let group = (landmark.item.get_contact_group(), landmark.limb);
            contacts.retain(|other, _| (other.item.get_contact_group(), other.limb) != group);
            contacts.extend(contact.map(|contact| (landmark, contact)));
        }
    }

    /// The hints and contacts of one side.
    pub fn select_limb(&self, limb: Limb) -> Self {
        let mut keyframe = self.clone();
        keyframe.hints.retain(|(joint, _)| joint.limb == limb);
        keyframe
            .contacts
            .retain(|(landmark, _)| landmark.limb == limb);
        keyframe
    }
}
