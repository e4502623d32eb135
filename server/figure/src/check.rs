//! Checks every frame of a motion, with messages that tell its author what to change.

use std::collections::{BTreeMap, BTreeSet};

use glam::Vec3;

use crate::equipment::{Equipment, Prop};
use crate::motion::Motion;
use crate::name::{BodyItem, Limb};
use crate::pose::joint::Joint;
use crate::pose::landmark::Landmark;
use crate::pose::timeline::{Frame, Timeline};

const FLOOR_TOLERANCE: f32 = 0.6;
/// Larger than the floor's, since thighs and buttocks flatten on an edge.
const EQUIPMENT_TOLERANCE: f32 = 1.5;
const CONTACT_TOLERANCE: f32 = 0.5;
const AUTHORED_VALUE_TOLERANCE: f32 = 6.0;
const MAXIMUM_SOLVED_SIDE_LEAN: f32 = 20.0;
const MAXIMUM_CHANGE_PER_FRAME: f32 = 32.0;
const MINIMUM_VISIBLE_DISTANCE: f32 = 1.5;

/// A solved motion, for checking.
#[derive(Debug)]
pub struct Inspection<'a> {
    motion: &'a Motion,
    timeline: Timeline,
}

/// What tells one animation from another, whatever the camera and the colours.
#[derive(Debug, Clone)]
pub struct Fingerprint {
    equipment: BTreeSet<Equipment>,
    points: Vec<Vec3>,
}

impl Fingerprint {
    /// Whether both show the same equipment, poses and directions of effort.
    pub fn is_alike(&self, other: &Self) -> bool {
        self.equipment == other.equipment
            && self.points.len() == other.points.len()
            && self
                .points
                .iter()
                .zip(&other.points)
                .all(|(first, second)| first.distance(*second) < MINIMUM_VISIBLE_DISTANCE)
    }
}

/// The worst instance of each problem, by subject.
#[derive(Default)]
struct Findings(BTreeMap<String, (f32, String)>);

impl Findings {
    fn record_excess(
        &mut self,
        amount: f32,
        tolerance: f32,
        describe: impl FnOnce() -> [String; 2],
    ) {
        if amount > tolerance || amount.is_nan() {
            let [subject, detail] = describe();
            if self
                .0
                .get(&subject)
                .is_none_or(|(worst, _)| amount > *worst)
            {
                self.0.insert(subject, (amount, detail));
            }
        }
    }
}

impl Motion {
    /// Solves every frame.
    pub fn inspect(&self) -> Inspection<'_> {
        Inspection {
            motion: self,
            timeline: Timeline::solve(self),
        }
    }
}

impl Inspection<'_> {
    /// One message for each problem. A correct motion has none.
    pub fn list_problems(&self) -> Vec<String> {
        let mut findings = Findings::default();
        for (index, frame) in self.timeline.frames.iter().enumerate() {
            let time = format!(
                "at keyframe {:.1}",
                index as f32 / self.timeline.frames_per_segment as f32
            );
            self.check_collisions(frame, &time, &mut findings);
            check_contacts(frame, &time, &mut findings);
            check_joints(
                frame,
                &self.timeline.frames[index.saturating_sub(1)],
                &time,
                &mut findings,
            );
        }
        self.check_authored_values(&mut findings);
        let messages = findings
            .0
            .into_iter()
            .map(|(subject, (_, detail))| format!("{subject} {detail}"));
        messages.chain(self.check_presentation()).collect()
    }

    fn check_collisions(&self, frame: &Frame, time: &str, findings: &mut Findings) {
        for landmark in Landmark::list_solid() {
            let (position, radius) = (
                landmark.locate_in(&frame.pose),
                landmark.get_sphere().radius,
            );
            let depth = radius - position.y;
            findings.record_excess(depth, FLOOR_TOLERANCE, || {
                [
                    format!("{landmark} is under the floor"),
                    format!("by {depth:.1} {time}: check the signs of its angles"),
                ]
            });
            for prop in &self.motion.props {
                for cuboid in prop.list_boxes() {
                    let depth = radius - cuboid.measure_distance(position);
                    findings.record_excess(depth, EQUIPMENT_TOLERANCE, || {
                        [
                            format!("{landmark} is inside the {:?}", prop.get_kind()),
                            format!("by {depth:.1} {time}, at {position:.0}: move the prop or add a keyframe that clears it"),
                        ]
                    });
                }
            }
        }
    }

    fn check_authored_values(&self, findings: &mut Findings) {
        let side_lean = Joint::SideLean.on_limb(Limb::Working);
        for (index, keyframe) in self.timeline.keyframes.iter().enumerate() {
            if !keyframe.authored.contains_key(&side_lean) {
                let angle = keyframe.frame.pose.values[side_lean];
                findings.record_excess(angle.abs(), MAXIMUM_SOLVED_SIDE_LEAN, || [
     "the body tips sideways to meet a contact or clear the floor".to_owned(),
     format!("at keyframe {index}: check the signs of its angles, or set sideLean = {angle:.0}"),
   ]);
            }
            for (&joint, &expected) in &keyframe.authored {
                let actual = keyframe.frame.pose.values[joint];
                findings.record_excess((actual - expected).abs(), AUTHORED_VALUE_TOLERANCE, || {
                    [
                        format!("{joint} conflicts with a contact or the floor"),
                        format!("at keyframe {index}: set to {expected}, solved as {actual:.0}. Use that value, make it a hint, or set the contact to \"none\""),
                    ]
                });
            }
        }
    }

    fn check_presentation(&self) -> Vec<String> {
        let motion = self.motion;
        let first_pose = &self.timeline.frames[0].pose;
        let is_moving = self.timeline.list_poses().any(|pose| {
            Landmark::list_solid().any(|landmark| {
                landmark
                    .locate_in(pose)
                    .distance(landmark.locate_in(first_pose))
                    > MINIMUM_VISIBLE_DISTANCE
            }) || Joint::list_all()
                .any(|joint| (pose.values[joint] - first_pose.values[joint]).abs() > 20.0)
        });
        let has_effort_arrow = motion.arrows.iter().any(|arrow| arrow.push.is_some());
        let is_behind_wall = motion.props.iter().any(|prop| {
            matches!(prop, Prop::Wall { side, span: None, .. } if side.to_vector().dot(motion.camera.get_basis().z_axis) > 0.02)
        });
        let is_unsupported = self.timeline.keyframes[0].contacts.is_empty();
        [
            (
                !is_moving && !has_effort_arrow,
                "nothing moves visibly: enlarge the movement or add an arrow with `push`",
            ),
            (
                motion.arrows.is_empty(),
                "arrows is empty: add one for the movement or the effort",
            ),
            (
                motion.highlight.is_empty(),
                "highlight is empty: name the working part",
            ),
            (
                is_behind_wall,
                "the camera is behind the wall: change camera.yaw (negative for a wall in front)",
            ),
            (
                is_unsupported,
                "the first keyframe has no contact: rest a body part on something",
            ),
        ]
        .into_iter()
        .filter(|&(has_failed, _)| has_failed)
        .map(|(_, message)| message.to_owned())
        .collect()
    }

    pub fn compute_fingerprint(&self) -> Fingerprint {
        let frames = &self.timeline.frames;
        let poses = [0, 1, 2, 3, 4].map(|quarter| &frames[(frames.len() - 1) * quarter / 4].pose);
        let landmarks = poses
            .iter()
            .flat_map(|pose| Landmark::list_solid().map(|landmark| landmark.locate_in(pose)));
        let anchors = self
            .motion
            .props
            .iter()
            .flat_map(Prop::get_anchors)
            .map(|anchor| anchor.locate_in(poses[0]));
        let efforts = self
            .motion
            .arrows
            .iter()
            .filter_map(|arrow| arrow.push)
            .map(|push| Vec3::from(push).normalize_or_zero() * 10.0);
        Fingerprint {
            equipment: self.motion.list_equipment(),
            points: landmarks.chain(anchors).chain(efforts).collect(),
        }
    }

    /// The solved joint values and landmark positions of each keyframe, as text.
    pub fn describe_keyframes(&self) -> String {
        use Landmark::{Elbow, Forefoot, Hand, Head, Heel, Knee, Shoulder};
        let mut text = String::new();
        for (index, keyframe) in self.timeline.keyframes.iter().enumerate() {
            let pose = &keyframe.frame.pose;
            let values: Vec<_> = Joint::list_all()
                .filter(|&joint| pose.values[joint].abs() >= 2.0)
                .map(|joint| format!("{joint}={:.0}", pose.values[joint]))
                .collect();
            let positions: Vec<_> = Landmark::list_solid()
                .filter(|landmark| {
                    matches!(
                        landmark.item,
                        Head | Shoulder | Elbow | Hand | Knee | Heel | Forefoot
                    )
                })
                .map(|landmark| format!("{landmark}={:.0}", landmark.locate_in(pose)))
                .collect();
            text += &format!(
                "keyframe {index}\n  {}\n  {}\n",
                values.join(" "),
                positions.join(" ")
            );
        }
        text
    }
}

fn check_contacts(frame: &Frame, time: &str, findings: &mut Findings) {
    for (landmark, constraint) in &frame.constraints {
        let error = constraint.compute_error(&frame.pose);
        findings.record_excess(error.abs(), CONTACT_TOLERANCE, || {
            let axis = ["x", "y", "z"][constraint.axis];
            [
                format!("{landmark} misses its contact"),
                format!("by {error:.1} in {axis} {time}: bring the target nearer, hint the limb's angles, or list a joint in `free`"),
            ]
        });
    }
}

fn check_joints(frame: &Frame, previous: &Frame, time: &str, findings: &mut Findings) {
    for joint in Joint::list_all() {
        let (value, range) = (frame.pose.values[joint], joint.item.get_range());
        findings.record_excess(
            (range.start() - value).max(value - range.end()),
            0.0,
            || {
                [
                    format!("{joint} is out of range"),
                    format!("{time}: expected {range:?}, got {value:.0}"),
                ]
            },
        );
        let change = (value - previous.pose.values[joint]).abs();
        findings.record_excess(change, MAXIMUM_CHANGE_PER_FRAME, || {
            [
                format!("{joint} jumps"),
                format!("by {change:.0} in one frame {time}: add a keyframe there"),
            ]
        });
    }
}
