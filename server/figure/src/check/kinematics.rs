//! Finds contacts and joint values that the solver could not meet.

use super::report::{Problem, Report};
use crate::name::{BodyItem, Limb};
use crate::pose::joint::Joint;
use crate::pose::skeleton::Pose;
use crate::pose::timeline::{Frame, SolvedKeyframe};

const CONTACT_TOLERANCE: f32 = 0.5;
const AUTHORED_VALUE_TOLERANCE: f32 = 6.0;
const MAXIMUM_SOLVED_SIDE_LEAN: f32 = 20.0;
const MAXIMUM_CHANGE_PER_FRAME: f32 = 32.0;

pub fn check_contacts(frame: &Frame, time: &str, report: &mut Report) {
    for (landmark, constraint) in &frame.constraints {
        let error = constraint.compute_error(&frame.pose);
        let axis = ["x", "y", "z"][constraint.axis];
        report.check_tolerance(error.abs(), CONTACT_TOLERANCE, || Problem {
            summary: format!("{landmark} misses its contact"),
            detail: format!(
                "by {error:.1} in {axis} {time}: bring the target nearer, hint the limb's angles, \
                 or list a joint in `free`"
            ),
        });
    }
}

pub fn check_joints(pose: &Pose, previous_pose: &Pose, time: &str, report: &mut Report) {
    for joint in Joint::list_all() {
        let (value, range) = (pose.values[joint], joint.item.get_range());
        let excess = (range.start() - value).max(value - range.end());
        report.check_tolerance(excess, 0.0, || Problem {
            summary: format!("{joint} is out of range"),
            detail: format!("{time}: expected {range:?}, got {value:.0}"),
        });
        let change = (value - previous_pose.values[joint]).abs();
        report.check_tolerance(change, MAXIMUM_CHANGE_PER_FRAME, || Problem {
            summary: format!("{joint} jumps"),
            detail: format!("by {change:.0} in one frame {time}: add a keyframe there"),
        });
    }
}

pub fn check_authored_values(keyframe: &SolvedKeyframe, time: &str, report: &mut Report) {
    let values = &keyframe.frame.pose.values;
    let side_lean = Joint::SideLean.on_limb(Limb::Working);
    if !keyframe.authored.contains_key(&side_lean) {
        let angle = values[side_lean];
        report.check_tolerance(angle.abs(), MAXIMUM_SOLVED_SIDE_LEAN, || Problem {
            summary: "the body tips sideways to meet a contact or clear the floor".to_owned(),
            detail: format!("{time}: check the signs of its angles, or set sideLean = {angle:.0}"),
        });
    }
    for (&joint, &expected) in &keyframe.authored {
        let actual = values[joint];
        let error = (actual - expected).abs();
        report.check_tolerance(error, AUTHORED_VALUE_TOLERANCE, || Problem {
            summary: format!("{joint} conflicts with a contact or the floor"),
            detail: format!(
                "{time}: set to {expected}, solved as {actual:.0}. Use that value, make it a \
                 hint, or set the contact to \"none\""
            ),
        });
    }
}
