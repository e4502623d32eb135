//! Finds body parts that are under the floor or inside furniture.

use super::report::{Problem, Report};
use crate::equipment::prop::Prop;
use crate::pose::landmark::Landmark;
use crate::pose::skeleton::Pose;

const FLOOR_TOLERANCE: f32 = 0.6;
/// Larger than the floor's, since thighs and buttocks flatten on an edge.
const EQUIPMENT_TOLERANCE: f32 = 1.5;

pub fn check_collisions(pose: &Pose, props: &[Prop], time: &str, report: &mut Report) {
    for landmark in Landmark::list_solid() {
        let position = landmark.locate_in(pose);
        let radius = landmark.get_sphere().radius;
        let depth = radius - position.y;
        report.check_tolerance(depth, FLOOR_TOLERANCE, || Problem {
            summary: format!("{landmark} is under the floor"),
            detail: format!("by {depth:.1} {time}: check the signs of its angles"),
        });
        for prop in props {
            for cuboid in prop.list_boxes() {
                let depth = radius - cuboid.measure_distance(position);
                report.check_tolerance(depth, EQUIPMENT_TOLERANCE, || Problem {
                    summary: format!("{landmark} is inside the {:?}", prop.get_equipment()),
                    detail: format!(
                        "by {depth:.1} {time}, at {position:.0}: move the prop or add a keyframe \
                         that clears it"
                    ),
                });
            }
        }
    }
}
