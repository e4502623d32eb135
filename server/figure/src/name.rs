//! Names such as `working.kneeFlexion`, `both.foot` and `head`.

use std::fmt;
use std::str::FromStr;

use glam::Vec3;
use strum::{Display, VariantNames};

/// A side of the body, relative to the prescription.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Display)]
#[strum(serialize_all = "camelCase")]
pub enum Limb {
    Working,
    Other,
}

impl Limb {
    pub const BOTH: [Self; 2] = [Self::Working, Self::Other];

    /// Maps a vector that is given for the working side to this side.
    pub fn mirror_vector(self, vector: Vec3) -> Vec3 {
        match self {
            Self::Working => vector,
            Self::Other => vector.with_z(-vector.z),
        }
    }
}

/// An enum of which some variants exist once on each side of the body.
pub trait BodyItem: Copy + FromStr + VariantNames + fmt::Display {
    fn is_paired(self) -> bool;

    fn on_limb(self, limb: Limb) -> Sided<Self> {
        let limb = if self.is_paired() {
            limb
        } else {
            Limb::Working
        };
        Sided { item: self, limb }
    }

    /// The item on each side that has it.
    fn list_sides(self) -> impl Iterator<Item = Sided<Self>> {
        let limb_count = if self.is_paired() { 2 } else { 1 };
        let limbs = Limb::BOTH.into_iter().take(limb_count);
        limbs.map(move |limb| self.on_limb(limb))
    }
}

/// An item on one side. An item that is not paired is always on [`Limb::Working`].
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub struct Sided<T> {
    pub item: T,
    pub limb: Limb,
}

impl<T: BodyItem> Sided<T> {
    /// Parses `name`, which yields two items when its prefix is `both.`.
    pub fn parse_all(name: &str) -> Result<Vec<Self>, String> {
        let (prefix, item_name) = name.split_once('.').unwrap_or(("", name));
        let item = T::from_str(item_name).map_err(|_| {
            format!(
                "unknown name `{item_name}`, expected one of {}",
                T::VARIANTS.join(", ")
            )
        })?;
        let limbs: &[Limb] = match (prefix, item.is_paired()) {
            ("", false) | ("working", true) => &[Limb::Working],
            ("other", true) => &[Limb::Other],
            ("both", true) => &Limb::BOTH,
            (_, true) => {
                return Err(format!(
                    "`{name}` needs the prefix working., other. or both."
                ));
            }
            (_, false) => return Err(format!("`{name}` has no side: write `{item_name}`")),
        };
        Ok(limbs.iter().map(|&limb| item.on_limb(limb)).collect())
    }

    /// Parses a `name` that must denote exactly one item.
    pub fn parse_one(name: &str) -> Result<Self, String> {
        match Self::parse_all(name)?[..] {
            [item] => Ok(item),
            _ => Err(format!(
                "`{name}` must name one side: use working. or other."
            )),
        }
    }
}

impl<T: BodyItem> fmt::Display for Sided<T> {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        if self.item.is_paired() {
            write!(formatter, "{}.", self.limb)?;
        }
        write!(formatter, "{}", self.item)
    }
}

/// A list of names in a data file, with `both.` expanded.
#[derive(Debug, Clone, serde::Deserialize)]
#[serde(try_from = "Vec<String>", bound = "T: BodyItem")]
pub struct NameList<T>(pub Vec<Sided<T>>);

impl<T: BodyItem> TryFrom<Vec<String>> for NameList<T> {
    type Error = String;

    fn try_from(names: Vec<String>) -> Result<Self, String> {
        let groups = names.iter().map(|name| Sided::parse_all(name));
        Ok(Self(groups.collect::<Result<Vec<_>, _>>()?.concat()))
    }
}

impl<T> Default for NameList<T> {
    fn default() -> Self {
        Self(Vec::new())
    }
}
