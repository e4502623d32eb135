//! The mat, or the shadow on the floor.

use glam::{Quat, Vec2, Vec3, Vec3Swizzles, vec2, vec3};

use super::bounds::Bounds;
use super::camera::Projection;
use super::output::ColorRole;
use super::part::Shape;
use super::spline::{list_rectangle_corners, trace_rounded_polygon};
use crate::equipment::prop::Prop;
use crate::motion::Motion;
use crate::pose::anchor::Anchor;
use crate::pose::skeleton::Pose;
use crate::pose::timeline::Timeline;

pub fn draw_floor(motion: &Motion, timeline: &Timeline, projection: &Projection) -> Shape {
    let footprint = measure_footprint(motion, timeline);
    let (center, half_size) = (footprint.get_center(), footprint.get_size() / 2.0);
    let to_world = |point: Vec2| vec3(point.x, 0.0, point.y);
    let points = if motion.has_mat {
        let half_size = (half_size + vec2(5.5, 4.0)).max(vec2(30.0, 16.0));
        let corners = list_rectangle_corners(half_size)
            .map(|corner| projection.project_point(to_world(center + corner)));
        trace_rounded_polygon(&corners, 1.2)
    } else {
        let radii = (half_size * 1.3 + 7.0).max(Vec2::splat(18.0));
        projection
            .project_ellipsoid(to_world(center), Quat::IDENTITY, to_world(radii))
            .trace()
    };
    Shape::new(ColorRole::Floor, 0, points)
}

/// The x and z extent of everything that comes near the floor.
fn measure_footprint(motion: &Motion, timeline: &Timeline) -> Bounds {
    let height_limit = if motion.has_mat { 20.0 } else { 8.0 };
    let body = timeline.list_poses().flat_map(Pose::locate_solid_landmarks);
    let props = motion.props.iter().filter(|prop| !prop.is_backdrop());
    let furniture = props
        .clone()
        .flat_map(Prop::list_boxes)
        .flat_map(|cuboid| [cuboid.minimum, cuboid.maximum]);
    let anchors = props
        .flat_map(Prop::get_anchors)
        .filter_map(Anchor::get_world_position);
    let low_points = body
        .chain(furniture)
        .chain(anchors)
        .filter(|point| point.y < height_limit);
    Bounds::enclose_points(low_points.map(Vec3::xz).chain([Vec2::ZERO]))
}
