//! Solves the keyframes of a motion and the frames between them.

use std::collections::BTreeMap;

use super::constraint::{ContactConstraint, constrain_keyframe, constrain_transition};
use super::contact::{Contacts, Target};
use super::joint::{Joint, JointValues, mobility};
use super::keyframe::Keyframe;
use super::landmark::Landmark;
use super::skeleton::Pose;
use super::solver::{Constraint, solve_pose};
use crate::equipment::surface::{Surface, SurfaceKind};
use crate::motion::{Motion, Playback};
use crate::name::{BodyItem, Limb, Sided};

/// How far soft tissue can sink into the floor before the solver lifts it.
const GROUND_TOLERANCE: f32 = 0.3;
/// The Hermite tangent scale at which four keyframes trace a circle.
const CIRCLE_TENSION: f32 = 0.83;

/// A solved pose and the contacts that it must keep.
#[derive(Debug, Clone)]
pub struct Frame {
    pub pose: Pose,
    pub constraints: Vec<ContactConstraint>,
}

#[derive(Debug)]
pub struct SolvedKeyframe {
    pub frame: Frame,
    pub contacts: Contacts,
    /// The values that this keyframe or an earlier one set.
    pub authored: BTreeMap<Sided<Joint>, f32>,
    mobility: JointValues,
}

#[derive(Debug)]
pub struct Timeline {
    pub keyframes: Vec<SolvedKeyframe>,
    /// Equally spaced in time. Keyframe `n` is frame `n * frames_per_segment`.
    pub frames: Vec<Frame>,
    pub frames_per_segment: usize,
}

/// What one keyframe passes on to the next.
struct KeyframeState {
    values: JointValues,
    mobility: JointValues,
    authored: BTreeMap<Sided<Joint>, f32>,
    contacts: Contacts,
}

impl KeyframeState {
    /// The state of the base posture, resting on the motion's support.
    fn new(motion: &Motion, support: &Surface) -> Self {
        let mut state = Self {
            values: JointValues::ZERO,
            mobility: JointValues::ZERO,
            authored: BTreeMap::new(),
            contacts: Contacts::new(),
        };
        for joint in Joint::list_all() {
            state.mobility[joint] = joint.item.get_mobility();
        }
        for layer in &motion.posture_layers {
            state.apply_keyframe(layer);
        }
        state.values[Joint::PelvisY.on_limb(Limb::Working)] += support.get_resting_level(0.0);
        for contact in state.contacts.values_mut() {
            if contact.target == Target::Surface(SurfaceKind::Floor) {
                contact.target = Target::Surface(support.kind);
            }
        }
        state
    }

    fn apply_keyframe(&mut self, keyframe: &Keyframe) {
        for &(joint, value) in &keyframe.hints {
            self.values[joint] = value;
            if self.authored.remove(&joint).is_some() {
                self.mobility[joint] = joint.item.get_mobility();
            }
        }
        for &(joint, value) in &keyframe.values {
            self.authored.insert(joint, value);
            self.mobility[joint] = joint.item.get_mobility().min(mobility::AUTHORED);
        }
        for (&joint, &value) in &self.authored {
            self.values[joint] = value;
        }
        for &joint in &keyframe.free_joints {
            self.authored.remove(&joint);
            self.mobility[joint] = joint.item.get_mobility().max(mobility::ARM);
        }
        keyframe.update_contacts(&mut self.contacts);
    }
}

struct Environment {
    surfaces: Vec<Surface>,
    support: Surface,
}

impl Environment {
    /// Solves for `constraints` while keeping the body above the floor and the support.
    fn solve_frame(
        &self,
        estimate: &Pose,
        mobility: &JointValues,
        constraints: Vec<ContactConstraint>,
    ) -> Frame {
        let ground_constraints = Landmark::list_solid().map(|landmark| {
            let sphere = landmark.get_sphere();
            let bounds = self.support.bounds;
            let footprint_point = landmark.locate_in(estimate).with_y(bounds.maximum.y);
            let is_over_support = bounds.measure_distance(footprint_point) <= 0.0;
            let ground = if is_over_support {
                &self.support
            } else {
                &Surface::FLOOR
            };
            let level = ground.get_resting_level(sphere.radius) - GROUND_TOLERANCE;
            Constraint::within(sphere.center, 1, level, f32::INFINITY)
        });
        let all_constraints: Vec<_> = constraints
            .iter()
            .map(|&(_, constraint)| constraint)
            .chain(ground_constraints)
            .collect();
        Frame {
            pose: solve_pose(estimate.values, mobility, &all_constraints),
            constraints,
        }
    }
}

impl Timeline {
    pub fn solve(motion: &Motion) -> Self {
        let surfaces = motion.list_surfaces();
        let support = surfaces
            .iter()
            .find(|surface| surface.kind == motion.support);
        let environment = Environment {
            support: *support.unwrap_or(&Surface::FLOOR),
            surfaces,
        };
        let keyframes = solve_keyframes(motion, &environment);

        let segment_count = motion.count_segments();
        let frames_per_segment = match segment_count {
            1 => 16,
            2 => 12,
            3 | 4 => 8,
            _ => 6,
        };
        let frames = (0..=segment_count * frames_per_segment).map(|index| {
            let (segment, step) = (index / frames_per_segment, index % frames_per_segment);
            if step == 0 {
                return keyframes[segment % keyframes.len()].frame.clone();
            }
            // The keyframes before, at the start of, at the end of and after the segment.
            let neighbors = [0, 1, 2, 3].map(|offset| {
                &keyframes[(segment + keyframes.len() + offset - 1) % keyframes.len()]
            });
            let weights = compute_weights(motion, step as f32 / frames_per_segment as f32);
            solve_transition(neighbors, weights, &environment)
        });
        Self {
            frames: frames.collect(),
            keyframes,
            frames_per_segment,
        }
    }

    pub fn list_poses(&self) -> impl Iterator<Item = &Pose> {
        self.frames.iter().map(|frame| &frame.pose)
    }

    pub fn get_keyframe_pose(&self, index: usize) -> &Pose {
        &self.keyframes[index].frame.pose
    }
}

fn solve_keyframes(motion: &Motion, environment: &Environment) -> Vec<SolvedKeyframe> {
    let mut state = KeyframeState::new(motion, &environment.support);
    let mut solved: Vec<SolvedKeyframe> = Vec::new();
    for keyframe in &motion.keyframes {
        state.apply_keyframe(keyframe);
        let mut mobility = state.mobility;
        if solved.is_empty() {
            // The pelvis starts above the origin, which is what equipment is positioned against.
            for joint in [Joint::PelvisX, Joint::PelvisZ].map(|joint| joint.on_limb(Limb::Working))
            {
                if !keyframe.free_joints.contains(&joint) {
                    mobility[joint] = 0.0;
                }
            }
        }
        let estimate = Pose::new(state.values);
        let previous = solved
            .last()
            .map(|previous| (&previous.contacts, &previous.frame.pose));
        let constraints =
            constrain_keyframe(&state.contacts, previous, &estimate, &environment.surfaces);
        let frame = environment.solve_frame(&estimate, &mobility, constraints);
        state.values = frame.pose.values;
        solved.push(SolvedKeyframe {
            frame,
            contacts: state.contacts.clone(),
            authored: state.authored.clone(),
            mobility: state.mobility,
        });
    }
    solved
}

/// The weights of a segment's four neighbouring keyframes at `time` in 0..=1.
fn compute_weights(motion: &Motion, time: f32) -> [f32; 4] {
    let eased = time * time * (3.0 - 2.0 * time);
    if motion.playback == Playback::Circular {
        let start_tangent = CIRCLE_TENSION * time * (1.0 - time).powi(2);
        let end_tangent = CIRCLE_TENSION * time * time * (time - 1.0);
        return [
            -start_tangent,
            1.0 - eased - end_tangent,
            eased + start_tangent,
            end_tangent,
        ];
    }
    // The player eases a motion of one segment.
    let fraction = if motion.count_segments() == 1 {
        time
    } else {
        eased
    };
    [0.0, 1.0 - fraction, fraction, 0.0]
}

fn solve_transition(
    neighbors: [&SolvedKeyframe; 4],
    weights: [f32; 4],
    environment: &Environment,
) -> Frame {
    let list_weighted_poses = || {
        neighbors
            .iter()
            .map(|keyframe| &keyframe.frame.pose)
            .zip(weights)
    };
    let values = JointValues(std::array::from_fn(|index| {
        list_weighted_poses()
            .map(|(pose, weight)| pose.values.0[index] * weight)
            .sum()
    }));
    let [_, from, to, _] = neighbors;
    let constraints = constrain_transition(
        [&from.contacts, &to.contacts],
        weights[2],
        &environment.surfaces,
        |point| {
            list_weighted_poses()
                .map(|(pose, weight)| pose.locate_point(point) * weight)
                .sum()
        },
    );
    // Interpolated angles only approximate a closed chain, so authored joints yield here too.
    let mobility = JointValues(std::array::from_fn(|index| {
        let larger = from.mobility.0[index].max(to.mobility.0[index]);
        let is_changing =
            (from.frame.pose.values.0[index] - to.frame.pose.values.0[index]).abs() > 1.0;
        if is_changing && larger > 0.0 {
            larger.max(mobility::LEG / 10.0)
        } else {
            larger
        }
    }));
    environment.solve_frame(&Pose::new(values), &mobility, constraints)
}
