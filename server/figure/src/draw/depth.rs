//! Orders the parts of a scene from back to front.

use glam::{Vec2, Vec3};

use super::camera::Projection;
use super::part::{Part, Volume};
use crate::equipment::cuboid::Cuboid;

/// Returns the index of each shape, counted through all `parts`, from back to front.
pub fn sort_shapes(parts: &[Part], projection: &Projection) -> Vec<usize> {
    let bounds: Vec<_> = parts.iter().map(Part::get_bounds).collect();
    let mut occlusion = vec![vec![0.0; parts.len()]; parts.len()];
    for first in 0..parts.len() {
        for second in (0..first).filter(|&second| bounds[first].intersects(&bounds[second])) {
            let score = score_occlusion(&parts[first], &parts[second], projection);
            occlusion[first][second] = score.max(0.0);
            occlusion[second][first] = (-score).max(0.0);
        }
    }

    // Drawing next the part that covers the least of the rest also breaks any cycle.
    let mut remaining: Vec<usize> = (0..parts.len()).collect();
    let mut order = Vec::new();
    loop {
        let sum_occlusion = |part: usize| {
            remaining
                .iter()
                .map(|&other| occlusion[part][other])
                .sum::<f32>()
        };
        let candidates = remaining.iter().map(|&part| (part, sum_occlusion(part)));
        let Some((next, _)) = candidates.min_by(|left, right| left.1.total_cmp(&right.1)) else {
            return order;
        };
        remaining.retain(|&part| part != next);
        let offset: usize = parts[..next].iter().map(|part| part.shapes.len()).sum();
        let mut indexes: Vec<usize> = (0..parts[next].shapes.len()).collect();
        indexes.sort_by_key(|&index| parts[next].shapes[index].layer);
        order.extend(indexes.into_iter().map(|index| offset + index));
    }
}

/// Positive when `first` covers `second`, and larger for a larger overlap.
fn score_occlusion(first: &Part, second: &Part, projection: &Projection) -> f32 {
    match (&first.volume, &second.volume) {
        (Volume::Spheres(first_spheres), Volume::Spheres(second_spheres)) => {
            let bias = first.depth_bias - second.depth_bias;
            let mut score = 0.0;
            for &(first_center, first_radius) in first_spheres {
                for &(second_center, second_radius) in second_spheres {
                    let offset = projection.transform_point(first_center - second_center);
                    let overlap = first_radius + second_radius + 1.0 - offset.truncate().length();
                    score += overlap.max(0.0) * ((offset.z + bias) / 4.0).clamp(-1.0, 1.0);
                }
            }
            score
        }
        (Volume::Spheres(spheres), Volume::Box(cuboid)) => {
            let score_sphere = |&(center, radius): &(Vec3, f32)| {
                let overlap = radius - measure_silhouette_distance(cuboid, center, projection);
                let point = Cuboid::enclose_points(&[center]);
                let sign = if is_in_front(&point, cuboid, projection) {
                    1.0
                } else {
                    -1.0
                };
                overlap.max(0.0) * sign
            };
            spheres.iter().map(score_sphere).sum()
        }
        (Volume::Box(_), Volume::Spheres(_)) => -score_occlusion(second, first, projection),
        (Volume::Box(first), Volume::Box(second)) => {
            let score = |front, back| f32::from(u8::from(is_in_front(front, back, projection)));
            score(first, second) - score(second, first)
        }
    }
}

/// Whether `front` lies wholly beyond a face of `back` that the viewer sees.
fn is_in_front(front: &Cuboid, back: &Cuboid, projection: &Projection) -> bool {
    (0..3).any(|axis| {
        let facing = projection.transform_point(Vec3::AXES[axis]).z;
        (facing > 0.0 && front.minimum[axis] >= back.maximum[axis] - 0.01)
            || (facing < 0.0 && front.maximum[axis] <= back.minimum[axis] + 0.01)
    })
}

/// About how far `point` is from the silhouette of `cuboid` in the view, and 0 inside it.
fn measure_silhouette_distance(cuboid: &Cuboid, point: Vec3, projection: &Projection) -> f32 {
    let offset = projection.project_point(point - cuboid.minimum.midpoint(cuboid.maximum));
    let half_size = (cuboid.maximum - cuboid.minimum) / 2.0;
    let edges = Vec3::AXES.map(|axis| projection.project_point(axis * half_size));
    let measure_gap = |edge: &Vec2| {
        let normal = edge.perp().normalize_or_zero();
        offset.dot(normal).abs() - edges.iter().map(|edge| edge.dot(normal).abs()).sum::<f32>()
    };
    edges.iter().map(measure_gap).fold(0.0, f32::max)
}
