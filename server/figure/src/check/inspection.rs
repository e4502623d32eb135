//! The entry point of the checks.

use super::collision::check_collisions;
use super::fingerprint::Fingerprint;
use super::kinematics::{check_authored_values, check_contacts, check_joints};
use super::presentation::check_presentation;
use super::report::Report;
use super::self_collision::check_self_collisions;
use crate::motion::Motion;
use crate::pose::joint::Joint;
use crate::pose::landmark::Landmark;
use crate::pose::timeline::Timeline;

/// A solved motion, for checking.
#[derive(Debug)]
pub struct Inspection<'a> {
    motion: &'a Motion,
    timeline: Timeline,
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
        let Self { motion, timeline } = self;
        let mut report = Report::default();
        for (index, frame) in timeline.frames.iter().enumerate() {
            let keyframe_position = index as f32 / timeline.frames_per_segment as f32;
            let time = format!("at keyframe {keyframe_position:.1}");
            let previous_pose = &timeline.frames[index.saturating_sub(1)].pose;
            check_collisions(&frame.pose, &motion.props, &time, &mut report);
            check_self_collisions(&frame.pose, previous_pose, &time, &mut report);
            check_contacts(frame, &time, &mut report);
            check_joints(&frame.pose, previous_pose, &time, &mut report);
        }
        for (index, keyframe) in timeline.keyframes.iter().enumerate() {
            check_authored_values(keyframe, &format!("at keyframe {index}"), &mut report);
        }
        report
            .into_messages()
            .chain(check_presentation(motion, timeline))
            .collect()
    }

    pub fn compute_fingerprint(&self) -> Fingerprint {
        Fingerprint::new(self.motion, &self.timeline)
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
