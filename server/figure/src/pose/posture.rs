//! The base postures and arm positions of `postures.toml`.

use std::collections::BTreeMap;
use std::sync::LazyLock;

use serde::Deserialize;

use super::keyframe::Keyframe;
use crate::name::Limb;

static LIBRARY: LazyLock<Library> = LazyLock::new(|| {
    toml::from_str(include_str!("postures.toml")).expect("postures.toml is embedded and tested")
});

#[derive(Deserialize)]
struct Library {
    postures: BTreeMap<String, Posture>,
    arms: BTreeMap<String, Keyframe>,
}

/// What the first keyframe of a motion starts from.
#[derive(Debug, Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Posture {
    #[serde(default)]
    pub has_mat: bool,
    /// The name of the default arm position.
    pub arms: Option<String>,
    pub keyframe: Keyframe,
}

/// The arm positions that a motion names.
#[derive(Debug, Clone, Default, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct ArmChoice {
    both: Option<String>,
    working: Option<String>,
    other: Option<String>,
}

fn find_entry<'a, T>(table: &'a BTreeMap<String, T>, name: &str) -> Result<&'a T, String> {
    table.get(name).ok_or_else(|| {
        let names: Vec<_> = table.keys().map(String::as_str).collect();
        format!(
            "unknown name `{name}`, expected one of {}",
            names.join(", ")
        )
    })
}

impl Posture {
    pub fn find_by_name(name: &str) -> Result<&'static Self, String> {
        find_entry(&LIBRARY.postures, name)
    }

    /// The posture's keyframe, followed by one for each arm that has a named position.
    pub fn list_layers(&self, choice: &ArmChoice) -> Result<Vec<Keyframe>, String> {
        let mut layers = vec![self.keyframe.clone()];
        for (limb, limb_choice) in [
            (Limb::Working, &choice.working),
            (Limb::Other, &choice.other),
        ] {
            if let Some(name) = limb_choice
                .as_ref()
                .or(choice.both.as_ref())
                .or(self.arms.as_ref())
            {
                layers.push(find_entry(&LIBRARY.arms, name)?.select_limb(limb));
            }
        }
        Ok(layers)
    }
}
