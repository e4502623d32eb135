//! Assembles the floor, the equipment, the body and the arrows, and frames them.

use glam::{Vec2, vec2};

use super::body::BodyPainter;
use super::bounds::Bounds;
use super::camera::Projection;
use super::depth::sort_shapes;
use super::floor::draw_floor;
use super::output::{ColorRole, VIEW_HEIGHT, VIEW_WIDTH};
use super::part::{Part, Shape, flatten_parts, list_points};
use super::props::PropPainter;
use super::spline::Detail;
use crate::equipment::prop::Prop;
use crate::motion::{Motion, Playback};
use crate::name::{Limb, Sided};
use crate::pose::anchor::Anchor;
use crate::pose::landmark::Landmark;
use crate::pose::skeleton::Pose;
use crate::pose::timeline::Timeline;

pub const VIEW_SIZE: Vec2 = vec2(VIEW_WIDTH as f32, VIEW_HEIGHT as f32);
/// The share of the view box that the subject fills.
const FILL_RATIO: f32 = 0.92;
/// The share of the view's height up to which a radius counts as small in a thumbnail.
const SMALL_RADIUS_RATIO: f32 = 0.036;
/// A part that moves less than this has no silhouette in the thumbnail.
const MINIMUM_GHOST_DISTANCE: f32 = 0.8;
/// Nor has one smaller than this share of the view's height.
const MINIMUM_GHOST_SIZE_RATIO: f32 = 0.05;

/// A solved motion and everything about it that is the same in every frame.
pub struct Scene<'a> {
    motion: &'a Motion,
    pub timeline: Timeline,
    projection: Projection,
    wall_height: f32,
    /// The floor and the walls, which are behind everything else.
    pub backdrop: Vec<Shape>,
    /// The rectangle that the view box shows.
    pub view: Bounds,
    /// A hundredth of the view's height, before the arrows enlarge the view.
    arrow_unit: f32,
}

/// The smallest rectangle with the view box's aspect ratio that holds `subject` with a margin.
fn fit_view(subject: Bounds) -> Bounds {
    let half_size = VIEW_SIZE * (subject.get_size() / VIEW_SIZE).max_element() / FILL_RATIO / 2.0;
    Bounds {
        minimum: subject.get_center() - half_size,
        maximum: subject.get_center() + half_size,
    }
}

impl<'a> Scene<'a> {
    pub fn new(motion: &'a Motion) -> Self {
        let timeline = Timeline::solve(motion);
        let landmarks = timeline.list_poses().flat_map(Pose::locate_solid_landmarks);
        let figure_height = landmarks.map(|point| point.y).fold(0.0, f32::max);
        // A zoomed view can extend further above the figure.
        let wall_margin = if motion.camera.zoom.is_some() {
            30.0
        } else {
            8.0
        };
        let mut scene = Self {
            motion,
            timeline,
            projection: Projection::new(&motion.camera),
            wall_height: figure_height + wall_margin,
            backdrop: Vec::new(),
            view: Bounds::enclose_points([]),
            arrow_unit: 1.0,
        };
        scene.backdrop = scene.draw_backdrop();

        let mut subject = scene.list_subject_points();
        scene.view = fit_view(Bounds::enclose_points(subject.iter().copied()));
        scene.arrow_unit = scene.view.get_size().y / 100.0;
        subject.extend(list_points(&scene.draw_arrows()));
        scene.view = fit_view(Bounds::enclose_points(subject));
        scene
    }

    /// Draws the body and the props with fewer control points from here on.
    pub fn with_coarse_detail(mut self) -> Self {
        self.projection.detail = Detail::Coarse {
            small_radius: self.view.get_size().y * SMALL_RADIUS_RATIO,
        };
        self
    }

    pub fn get_start_pose(&self) -> &Pose {
        self.timeline.get_keyframe_pose(0)
    }

    pub fn get_end_pose(&self) -> &Pose {
        self.timeline
            .get_keyframe_pose(self.motion.featured_keyframe)
    }

    /// The points that must be in view in every frame.
    fn list_subject_points(&self) -> Vec<Vec2> {
        let (landmarks, margin): (Vec<Sided<Landmark>>, f32) = match self.motion.camera.zoom {
            Some(zoom) => zoom.get_subject(),
            None => (Landmark::list_solid().collect(), 1.5),
        };
        let mut points = Vec::new();
        for pose in self.timeline.list_poses() {
            for landmark in &landmarks {
                let center = self.projection.project_point(landmark.locate_in(pose));
                let extent = landmark.get_sphere().radius + margin;
                points.extend([center - extent, center + extent]);
            }
        }
        let anchors = self.motion.props.iter().flat_map(Prop::get_anchors);
        for position in anchors.filter_map(Anchor::get_world_position) {
            let center = self.projection.project_point(position);
            points.extend([center - margin, center + margin]);
        }
        if self.motion.camera.zoom.is_none() {
            points.extend(list_points(&self.backdrop[..1]));
            for pose in [self.get_start_pose(), self.get_end_pose()] {
                let props = self.draw_props(pose, |prop| !matches!(prop, Prop::Wall { .. }));
                points.extend(props.iter().flat_map(|part| list_points(&part.shapes)));
            }
        }
        points
    }

    fn draw_backdrop(&self) -> Vec<Shape> {
        let floor = draw_floor(self.motion, &self.timeline, &self.projection);
        let walls = self.draw_props(self.get_start_pose(), Prop::is_backdrop);
        [vec![floor], flatten_parts(walls)].concat()
    }

    fn draw_props(&self, pose: &Pose, is_included: fn(&Prop) -> bool) -> Vec<Part> {
        let painter = PropPainter {
            pose,
            projection: &self.projection,
            wall_height: self.wall_height,
        };
        self.motion
            .props
            .iter()
            .filter(|prop| is_included(prop))
            .flat_map(|prop| painter.draw_prop(prop))
            .collect()
    }

    fn draw_body(&self, pose: &Pose) -> Vec<Part> {
        BodyPainter {
            motion: self.motion,
            pose,
            projection: &self.projection,
            limb: Limb::Working,
        }
        .draw_body()
    }

    /// The body and its equipment, in an order that is the same for every pose, and their indexes
    /// from back to front.
    pub fn draw_pose(&self, pose: &Pose) -> (Vec<Shape>, Vec<usize>) {
        let mut parts = self.draw_props(pose, |prop| !prop.is_backdrop());
        parts.extend(self.draw_body(pose));
        let order = sort_shapes(&parts, &self.projection);
        (flatten_parts(parts), order)
    }

    /// The silhouette of the parts of the start pose that are elsewhere in the end pose.
    pub fn draw_ghost(&self) -> Vec<Shape> {
        let [start, end] = [self.get_start_pose(), self.get_end_pose()]
            .map(|pose| flatten_parts(self.draw_body(pose)));
        let minimum_size = self.view.get_size().y * MINIMUM_GHOST_SIZE_RATIO;
        let has_ghost = |(start, end): &(Shape, Shape)| {
            let [start, end] = [start, end].map(Shape::get_bounds);
            let distance = f32::max(
                start.minimum.distance(end.minimum),
                start.maximum.distance(end.maximum),
            );
            distance > MINIMUM_GHOST_DISTANCE && start.get_size().max_element() > minimum_size
        };
        let pairs = start.into_iter().zip(end).filter(has_ghost);
        pairs
            .map(|(shape, _)| Shape::new(ColorRole::Ghost, 0, shape.points))
            .collect()
    }

    pub fn draw_effort_arrows(&self, pose: &Pose, scale: f32) -> Vec<Shape> {
        let outlines =
            self.motion.arrows.iter().filter_map(|arrow| {
                arrow.trace_effort(pose, &self.projection, self.arrow_unit, scale)
            });
        outlines
            .map(|points| Shape::new(ColorRole::Arrow, 0, points))
            .collect()
    }

    /// Every arrow, as a drawing of the end pose shows them.
    pub fn draw_arrows(&self) -> Vec<Shape> {
        let poses: Vec<&Pose> = self.timeline.list_poses().collect();
        let body = self
            .get_end_pose()
            .locate_solid_landmarks()
            .map(|point| self.projection.project_point(point));
        let body_center = Bounds::enclose_points(body).get_center();
        let last_keyframe = match self.motion.playback {
            Playback::Circular => self.motion.count_segments(),
            Playback::Reversing | Playback::Cyclic => self.motion.featured_keyframe,
        };
        let mut shapes = self.draw_effort_arrows(self.get_end_pose(), 1.0);
        for arrow in self
            .motion
            .arrows
            .iter()
            .filter(|arrow| arrow.push.is_none())
        {
            let [first, last] = arrow
                .keyframes
                .unwrap_or([0, last_keyframe])
                .map(|index| index * self.timeline.frames_per_segment);
            let points = arrow.trace_movement(
                &poses[first..=last],
                &self.projection,
                self.arrow_unit,
                body_center,
            );
            shapes.push(Shape::new(ColorRole::Arrow, 0, points));
        }
        shapes
    }
}
