//! Control points of closed quadratic B-splines for the basic shapes.

use std::f32::consts::TAU;

use glam::{Mat2, Vec2, vec2};

/// The number of curve segments around the ends of a capsule, or around an ellipse.
const ARC_SEGMENT_COUNT: usize = 8;

/// How many control points a curve gets.
#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Detail {
    /// The same number in every pose, as an animation needs.
    Full,
    /// As few as look round in a thumbnail. A curve up to `small_radius` gets the fewest.
    Coarse { small_radius: f32 },
}

/// The image of the unit circle under `axes`, moved to `center`.
#[derive(Debug, Clone, Copy)]
pub struct Ellipse {
    pub center: Vec2,
    axes: Mat2,
    detail: Detail,
}

impl Ellipse {
    /// The silhouette of an ellipsoid whose three semi-axes project to `semi_axes`.
    pub fn from_semi_axes(center: Vec2, semi_axes: [Vec2; 3], detail: Detail) -> Self {
        // The Cholesky factor of the sum of the semi-axes' outer products.
        let sum_terms =
            |get_term: fn(Vec2) -> f32| semi_axes.into_iter().map(get_term).sum::<f32>();
        let width = sum_terms(|axis| axis.x * axis.x).sqrt().max(1e-4);
        let shear = sum_terms(|axis| axis.x * axis.y) / width;
        let height = (sum_terms(|axis| axis.y * axis.y) - shear * shear)
            .max(1e-8)
            .sqrt();
        Self {
            center,
            axes: Mat2::from_cols(vec2(width, shear), vec2(0.0, height)),
            detail,
        }
    }

    pub fn trace(&self) -> Vec<Vec2> {
        self.trace_arc(0.0, TAU, ARC_SEGMENT_COUNT)
            .take(ARC_SEGMENT_COUNT)
            .collect()
    }

    /// The number of segments for an arc of `sweep` radians, given the number at full detail.
    fn count_segments(&self, sweep: f32, full_count: usize) -> usize {
        let Detail::Coarse { small_radius } = self.detail else {
            return full_count;
        };
        let radius = self.axes.x_axis.length().max(self.axes.y_axis.length());
        let largest_sweep: f32 = if radius <= small_radius { 100.0 } else { 66.0 };
        (sweep / largest_sweep.to_radians()).ceil().max(1.0) as usize
    }

    /// The polygon that circumscribes an arc, with one extra point along each end's tangent.
    fn trace_arc(
        &self,
        start: f32,
        sweep: f32,
        segment_count: usize,
    ) -> impl Iterator<Item = Vec2> {
        let step = sweep / segment_count as f32;
        (0..segment_count + 2).map(move |index| {
            let direction = Vec2::from_angle(start + step * (index as f32 - 0.5));
            self.center + self.axes * direction / (step / 2.0).cos()
        })
    }

    /// How far the ellipse reaches in the direction `angle`.
    fn measure_support(&self, angle: f32) -> f32 {
        let normal = Vec2::from_angle(angle);
        self.center.dot(normal) + (self.axes.transpose() * normal).length()
    }

    /// The start and sweep of the arc whose outward normals run from `from` to `to`.
    fn find_arc(&self, from: f32, to: f32) -> (f32, f32) {
        let [start, end] =
            [from, to].map(|angle| (self.axes.transpose() * Vec2::from_angle(angle)).to_angle());
        (start, (end - start).rem_euclid(TAU))
    }
}

/// The convex hull of two ellipses.
pub fn trace_capsule(first: Ellipse, second: Ellipse) -> Vec<Vec2> {
    const SAMPLE_COUNT: usize = 16;
    let compare_supports =
        |angle: f32| second.measure_support(angle) - first.measure_support(angle);
    let mut samples: [(f32, f32); SAMPLE_COUNT] = std::array::from_fn(|index| {
        let angle = TAU * index as f32 / SAMPLE_COUNT as f32;
        (compare_supports(angle), angle)
    });
    samples.sort_by(|left, right| left.0.total_cmp(&right.0));
    let [(lowest, trailing), .., (highest, leading)] = samples;
    let trailing = leading + (trailing - leading).rem_euclid(TAU);

    // The two common tangents are where both ellipses have the same support.
    let find_tangent = |mut inside: f32, mut outside: f32| {
        for _ in 0..12 {
            let middle = inside.midpoint(outside);
            if compare_supports(middle) > 0.0 {
                inside = middle;
            } else {
                outside = middle;
            }
        }
        inside
    };
    // An ellipse that contains the other is split into two arcs as well, so that its control
    // points interpolate with those of the neighbouring frames.
    let (first, second, entry, exit) = if highest <= 0.02 {
        (first, first, leading - TAU / 8.0, leading + TAU / 8.0)
    } else if lowest >= -0.02 {
        (second, second, trailing + TAU / 8.0, trailing - TAU / 8.0)
    } else {
        (
            first,
            second,
            find_tangent(leading, trailing - TAU),
            find_tangent(leading, trailing),
        )
    };
    let (second_start, second_sweep) = second.find_arc(entry, exit);
    let (first_start, first_sweep) = first.find_arc(exit, entry);
    let share = second_sweep / (first_sweep + second_sweep);
    let second_count =
        ((share * ARC_SEGMENT_COUNT as f32).round() as usize).clamp(2, ARC_SEGMENT_COUNT - 2);
    let second_count = second.count_segments(second_sweep, second_count);
    let first_count =
        first.count_segments(first_sweep, ARC_SEGMENT_COUNT.saturating_sub(second_count));
    let mut points: Vec<Vec2> = second
        .trace_arc(second_start, second_sweep, second_count)
        .chain(first.trace_arc(first_start, first_sweep, first_count))
        .collect();
    if first.detail == Detail::Full {
        for last_index in [second_count + 1, points.len() - 1] {
            merge_crossed_points(&mut points, last_index);
        }
    }
    points
}

/// On a short straight edge, the extra points of two arcs pass each other. The curve is the same,
/// but it would shrink between frames, so the point at `last_index` and the next one are merged.
fn merge_crossed_points(points: &mut [Vec2], last_index: usize) {
    let next_index = (last_index + 1) % points.len();
    let tangent = points[last_index] - points[last_index - 1];
    if (points[next_index] - points[last_index]).dot(tangent) < 0.0 {
        points[last_index] = points[last_index].midpoint(points[next_index]);
        points[next_index] = points[last_index];
    }
}

/// The corners of a rectangle that is centred on the origin.
pub fn list_rectangle_corners(half_size: Vec2) -> [Vec2; 4] {
    [(-1.0, -1.0), (1.0, -1.0), (1.0, 1.0), (-1.0, 1.0)].map(|signs| Vec2::from(signs) * half_size)
}

/// A polygon with sharp corners.
pub fn trace_polygon(corners: &[Vec2]) -> Vec<Vec2> {
    corners.iter().flat_map(|&corner| [corner; 2]).collect()
}

/// A polygon whose corners are rounded over about `radius`.
pub fn trace_rounded_polygon(corners: &[Vec2], radius: f32) -> Vec<Vec2> {
    let count = corners.len();
    (0..count)
        .flat_map(|index| {
            let corner = corners[index];
            let move_toward =
                |neighbor: Vec2| corner.move_towards(corner.midpoint(neighbor), radius * 2.0);
            [
                move_toward(corners[(index + count - 1) % count]),
                corner,
                move_toward(corners[(index + 1) % count]),
            ]
        })
        .collect()
}
