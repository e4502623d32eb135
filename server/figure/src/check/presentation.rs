//! Finds motions whose picture would not show the exercise.

use super::MINIMUM_VISIBLE_DISTANCE;
use crate::equipment::prop::Prop;
use crate::motion::Motion;
use crate::pose::joint::Joint;
use crate::pose::timeline::Timeline;

/// A rotation about a bone's own axis moves no landmark, but shows from this angle on.
const MINIMUM_VISIBLE_ANGLE: f32 = 20.0;

pub fn check_presentation(motion: &Motion, timeline: &Timeline) -> Vec<String> {
    let has_effort_arrow = motion.arrows.iter().any(|arrow| arrow.push.is_some());
    let toward_viewer = motion.camera.get_basis().z_axis;
    let is_behind_wall = motion.props.iter().any(|prop| match prop {
        Prop::Wall {
            side, span: None, ..
        } => side.to_vector().dot(toward_viewer) > 0.02,
        _ => false,
    });
    let is_unsupported = timeline.keyframes[0].contacts.is_empty();
    [
        (
            !has_visible_movement(timeline) && !has_effort_arrow,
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

fn has_visible_movement(timeline: &Timeline) -> bool {
    let start = timeline.get_keyframe_pose(0);
    timeline.list_poses().any(|pose| {
        let mut positions = pose
            .locate_solid_landmarks()
            .zip(start.locate_solid_landmarks());
        positions.any(|(first, second)| first.distance(second) > MINIMUM_VISIBLE_DISTANCE)
            || Joint::list_all().any(|joint| {
                (pose.values[joint] - start.values[joint]).abs() > MINIMUM_VISIBLE_ANGLE
            })
    })
}
