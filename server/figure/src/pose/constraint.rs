//! Converts contacts to the solver's constraints.

use glam::Vec3;

use super::contact::{Contact, Contacts, Target};
use super::landmark::{Landmark, Sphere};
use super::skeleton::{BonePoint, Pose};
use super::solver::Constraint;
use crate::equipment::surface::{Surface, SurfaceKind};
use crate::name::Sided;

/// A constraint and the landmark that it is for.
pub type ContactConstraint = (Sided<Landmark>, Constraint);

/// Finds the contact of `contacts` that keeps `sphere` on the same target as `contact`.
fn find_continuation(contacts: &Contacts, sphere: Sphere, contact: &Contact) -> Option<Contact> {
    contacts.iter().find_map(|(landmark, other)| {
        let has_same_target = match (other.target, contact.target) {
            (Target::Body(first), Target::Body(second)) => {
                (first.bone, first.limb) == (second.bone, second.limb)
            }
            (first, second) => first == second,
        };
        (has_same_target && landmark.list_spheres().any(|own| own == sphere)).then_some(*other)
    })
}

fn constrain_to_body(point: BonePoint, reference: BonePoint) -> [Constraint; 3] {
    [0, 1, 2].map(|axis| Constraint {
        reference: Some(reference),
        ..Constraint::exactly(point, axis, 0.0)
    })
}

/// The constraints of a keyframe. A part that `previous` already had on the same target stays
/// where it was, unless its contact slides or has new coordinates.
pub fn constrain_keyframe(
    contacts: &Contacts,
    previous: Option<(&Contacts, &Pose)>,
    estimate: &Pose,
    surfaces: &[Surface],
) -> Vec<ContactConstraint> {
    let mut constraints = Vec::new();
    for (&landmark, contact) in contacts {
        let mut add = |constraint| constraints.push((landmark, constraint));
        let surface = match contact.target {
            Target::Body(reference) => {
                constrain_to_body(landmark.get_sphere().center, reference)
                    .into_iter()
                    .for_each(add);
                continue;
            }
            Target::Surface(kind) => {
                find_nearest_surface(surfaces, kind, landmark.locate_in(estimate))
            }
            Target::Point => None,
        };
        for (index, sphere) in landmark.list_spheres().enumerate() {
            let held_position = previous.and_then(|(previous_contacts, pose)| {
                let earlier = find_continuation(previous_contacts, sphere, contact);
                let is_unmoved = contact.coordinates == [None; 3]
                    || earlier.is_some_and(|earlier| earlier.coordinates == contact.coordinates);
                let is_held = (earlier.is_some() || contact.target == Target::Point)
                    && (is_unmoved || index == 0);
                (is_held && !contact.is_sliding).then(|| pose.locate_point(sphere.center))
            });
            for axis in 0..3 {
                let resting_level = surface
                    .filter(|surface| surface.get_axis() == axis)
                    .map(|surface| surface.get_resting_level(sphere.radius));
                let given = contact.coordinates[axis].filter(|_| index == 0);
                let held = held_position.map(|position| position[axis]);
                if let Some(value) = resting_level.or(given).or(held) {
                    add(Constraint::exactly(sphere.center, axis, value));
                } else if let (0, Some(Surface { bounds, .. })) = (index, surface) {
                    add(Constraint::within(
                        sphere.center,
                        axis,
                        bounds.minimum[axis],
                        bounds.maximum[axis],
                    ));
                }
            }
        }
    }
    constraints
}

fn find_nearest_surface(surfaces: &[Surface], kind: SurfaceKind, point: Vec3) -> Option<&Surface> {
    let get_distance = |surface: &Surface| surface.bounds.measure_distance(point);
    surfaces
        .iter()
        .filter(|surface| surface.kind == kind)
        .min_by(|first, second| get_distance(first).total_cmp(&get_distance(second)))
}

/// The constraints of a frame `fraction` of the way between two keyframes: the contacts that both
/// have. `interpolate_point` blends a point's positions in the solved keyframes.
pub fn constrain_transition(
    [from, to]: [&Contacts; 2],
    fraction: f32,
    surfaces: &[Surface],
    interpolate_point: impl Fn(BonePoint) -> Vec3,
) -> Vec<ContactConstraint> {
    let mut constraints = Vec::new();
    for (&landmark, contact) in to {
        let mut add = |constraint| constraints.push((landmark, constraint));
        for (index, sphere) in landmark.list_spheres().enumerate() {
            let Some(earlier) = find_continuation(from, sphere, contact) else {
                continue;
            };
            if let (Target::Body(start), Target::Body(end)) = (earlier.target, contact.target) {
                let reference = BonePoint {
                    offset: start.offset.lerp(end.offset, fraction),
                    ..end
                };
                constrain_to_body(sphere.center, reference)
                    .into_iter()
                    .for_each(add);
                break;
            }
            let position = interpolate_point(sphere.center);
            let normal_axis = match contact.target {
                Target::Surface(kind) => {
                    find_nearest_surface(surfaces, kind, position).map(Surface::get_axis)
                }
                _ => None,
            };
            let is_unmoved =
                contact.coordinates == [None; 3] || contact.coordinates == earlier.coordinates;
            let is_guided = !contact.is_sliding && (is_unmoved || index == 0);
            for axis in 0..3 {
                let is_given = index == 0 && contact.coordinates[axis].is_some();
                if is_guided || is_given || normal_axis == Some(axis) {
                    add(Constraint::exactly(sphere.center, axis, position[axis]));
                }
            }
        }
    }
    constraints
}
