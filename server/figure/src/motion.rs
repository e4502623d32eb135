//! The movement of one exercise and its file format.

use std::collections::BTreeSet;
use std::ops::RangeInclusive;

use serde::Deserialize;

use crate::draw::appearance::Appearance;
use crate::draw::arrow::Arrow;
use crate::draw::body_part::BodyPart;
use crate::draw::camera::Camera;
use crate::equipment::prop::{Equipment, Prop};
use crate::equipment::surface::{Surface, SurfaceKind};
use crate::name::{NameList, Sided};
use crate::pose::contact::Target;
use crate::pose::keyframe::Keyframe;
use crate::pose::posture::{ArmChoice, Posture};

/// A guided session paces each repetition by the motion's duration.
const DEFAULT_REPETITION_MS: u32 = 4000;
const REPETITION_RANGE_MS: RangeInclusive<u32> = 800..=12_000;

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum Playback {
    /// To the last keyframe, then back the same way.
    #[default]
    Reversing,
    /// From the last keyframe on to the first, pausing at each.
    Cyclic,
    /// A smooth loop through four keyframes.
    Circular,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct MotionFile {
    posture: String,
    #[serde(default)]
    arms: ArmChoice,
    #[serde(default)]
    support: SurfaceKind,
    #[serde(default)]
    props: Vec<Prop>,
    #[serde(default)]
    camera: Camera,
    highlight: NameList<BodyPart>,
    arrows: Vec<Arrow>,
    #[serde(default)]
    playback: Playback,
    featured_keyframe: Option<usize>,
    duration_ms: Option<u32>,
    keyframes: Vec<Keyframe>,
}

/// The movement of one exercise. `docs/adding-an-exercise.md` describes its file format.
#[derive(Debug, Clone, Deserialize)]
#[serde(try_from = "MotionFile")]
pub struct Motion {
    pub(crate) posture_layers: Vec<Keyframe>,
    pub(crate) keyframes: Vec<Keyframe>,
    /// What the posture rests on in place of the floor.
    pub(crate) support: SurfaceKind,
    pub(crate) has_mat: bool,
    pub(crate) props: Vec<Prop>,
    pub(crate) camera: Camera,
    pub(crate) highlight: Vec<Sided<BodyPart>>,
    pub(crate) arrows: Vec<Arrow>,
    pub(crate) playback: Playback,
    /// The keyframe that static drawings show as the end pose.
    pub(crate) featured_keyframe: usize,
    pub(crate) duration_ms: u32,
    pub(crate) appearance: Appearance,
}

impl TryFrom<MotionFile> for Motion {
    type Error = String;

    fn try_from(file: MotionFile) -> Result<Self, String> {
        let posture = Posture::find_by_name(&file.posture)?;
        let default_featured_keyframe = match file.playback {
            Playback::Reversing => file.keyframes.len().saturating_sub(1),
            Playback::Cyclic | Playback::Circular => 1,
        };
        let motion = Self {
            posture_layers: posture.list_layers(&file.arms)?,
            keyframes: file.keyframes,
            support: file.support,
            has_mat: posture.has_mat && file.support == SurfaceKind::Floor,
            props: file.props,
            camera: file.camera,
            highlight: file.highlight.0,
            arrows: file.arrows,
            playback: file.playback,
            featured_keyframe: file.featured_keyframe.unwrap_or(default_featured_keyframe),
            duration_ms: resolve_duration_ms(file.duration_ms, file.playback)?,
            appearance: Appearance::from_seed(0),
        };
        motion.validate_references()?;
        Ok(motion)
    }
}

/// The time of one pass through the frames. A reversing repetition has two passes.
fn resolve_duration_ms(duration_ms: Option<u32>, playback: Playback) -> Result<u32, String> {
    let pass_count = if playback == Playback::Reversing {
        2
    } else {
        1
    };
    let range = REPETITION_RANGE_MS.start() / pass_count..=REPETITION_RANGE_MS.end() / pass_count;
    let duration_ms = duration_ms.unwrap_or(DEFAULT_REPETITION_MS / pass_count);
    if range.contains(&duration_ms) {
        Ok(duration_ms)
    } else {
        Err(format!(
            "durationMs must be in {range:?}, got {duration_ms}"
        ))
    }
}

impl Motion {
    /// Chooses the figure's skin tone and hair from `seed`.
    #[must_use]
    pub fn with_appearance(self, seed: u8) -> Self {
        Self {
            appearance: Appearance::from_seed(seed),
            ..self
        }
    }

    /// The equipment that the drawings show.
    pub fn list_equipment(&self) -> BTreeSet<Equipment> {
        self.props
            .iter()
            .map(Prop::get_equipment)
            .chain(self.has_mat.then_some(Equipment::Mat))
            .collect()
    }

    pub(crate) fn count_segments(&self) -> usize {
        self.keyframes.len() - usize::from(self.playback == Playback::Reversing)
    }

    pub(crate) fn list_surfaces(&self) -> Vec<Surface> {
        self.props
            .iter()
            .flat_map(Prop::list_surfaces)
            .chain([Surface::FLOOR])
            .collect()
    }

    fn validate_references(&self) -> Result<(), String> {
        let keyframe_count = self.keyframes.len();
        if keyframe_count < 2 {
            return Err(format!(
                "a motion needs at least 2 keyframes, got {keyframe_count}"
            ));
        }
        if self.featured_keyframe >= keyframe_count {
            return Err(format!("featuredKeyframe must be in 0..{keyframe_count}"));
        }
        let segment_count = self.count_segments();
        if self
            .arrows
            .iter()
            .filter_map(|arrow| arrow.keyframes)
            .any(|[first, last]| first >= last || last > segment_count)
        {
            return Err(format!(
                "an arrow's keyframes must ascend within 0..={segment_count}"
            ));
        }
        if self
            .props
            .iter()
            .any(|prop| prop.list_boxes().is_empty() && prop.get_anchors().is_empty())
        {
            return Err("a prop's points must not be empty".to_owned());
        }

        let surfaces = self.list_surfaces();
        let mut contacts = Default::default();
        self.posture_layers
            .iter()
            .for_each(|layer| layer.update_contacts(&mut contacts));
        for keyframe in &self.keyframes {
            keyframe.update_contacts(&mut contacts);
            let targets = contacts.values().map(|contact| contact.target);
            for target in targets.chain([Target::Surface(self.support)]) {
                if let Target::Surface(kind) = target
                    && !surfaces.iter().any(|surface| surface.kind == kind)
                {
                    return Err(format!(
                        "the body rests on `{kind}`, which no prop provides"
                    ));
                }
            }
        }
        Ok(())
    }
}
