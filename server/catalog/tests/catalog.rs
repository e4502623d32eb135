//! Validates the embedded catalog.

use std::collections::BTreeSet;
use std::path::Path;
use std::sync::LazyLock;

use limbwise_catalog::{
    Catalog, CatalogError, Equipment, Region, check_exercises, derive_exercise_id,
};
use limbwise_figure::{AnimatedShape, ColorRole, Side};

static CATALOG: LazyLock<Catalog> =
    LazyLock::new(|| Catalog::load().unwrap_or_else(|error| panic!("{error}")));

const HEEL_SLIDE: &str = include_str!("../exercises/knee/heel-slide.toml");

/// The area of the polygon of a shape's control points.
fn measure_area(shape: &AnimatedShape, get_coordinate: impl Fn(usize) -> f32) -> f32 {
    let point_count = shape.point_count as usize;
    let get_point = |index: usize| {
        [0, 1].map(|axis| get_coordinate(shape.offset as usize + index % point_count * 2 + axis))
    };
    let cross_products = (0..point_count).map(|index| {
        let ([x0, y0], [x1, y1]) = (get_point(index), get_point(index + 1));
        x0 * y1 - x1 * y0
    });
    cross_products.sum::<f32>().abs() / 2.0
}

#[test]
fn every_exercise_passes_the_text_and_frame_checks() {
    let problems: Vec<_> = check_exercises(&CATALOG.exercises)
        .iter()
        .map(ToString::to_string)
        .collect();
    assert!(problems.is_empty(), "{problems:#?}");
}

#[test]
fn every_region_has_its_minimum_number_of_exercises_and_a_template() {
    for (region, minimum) in [
        (Region::Neck, 16),
        (Region::Shoulder, 36),
        (Region::Back, 22),
        (Region::Hip, 30),
        (Region::Knee, 28),
        (Region::Ankle, 20),
        (Region::Core, 14),
        (Region::Other, 14),
    ] {
        let count = CATALOG
            .exercises
            .iter()
            .filter(|exercise| exercise.region == region)
            .count();
        assert!(
            count >= minimum,
            "{region:?} needs {minimum} exercises, got {count}"
        );
        assert!(
            CATALOG
                .templates
                .iter()
                .any(|template| template.region == region),
            "{region:?} has no template"
        );
    }
}

#[test]
fn there_are_at_least_sixteen_templates() {
    assert!(CATALOG.templates.len() >= 16);
}

#[test]
fn a_copied_animation_is_reported() {
    let exercises = ["knee/first.toml", "hip/second.toml"]
        .map(|path| Catalog::parse_exercise_file(Path::new(path), HEEL_SLIDE).unwrap());
    let problems = check_exercises(&exercises);
    assert!(
        problems
            .iter()
            .any(|problem| problem.message == "has the same animation as second")
    );
}

#[test]
fn listed_equipment_that_is_not_drawn_is_reported() {
    let mut exercise = Catalog::parse_exercise_file(Path::new("knee/a.toml"), HEEL_SLIDE).unwrap();
    exercise.equipment.push(Equipment::Band);
    let problems = check_exercises(&[exercise]);
    assert_eq!(
        problems[0].message,
        "equipment lists {Mat, Band}, but the motion draws {Mat}"
    );
}

#[test]
fn a_file_outside_a_region_directory_is_rejected() {
    let result = Catalog::parse_exercise_file(Path::new("elbow/a.toml"), HEEL_SLIDE);
    assert!(matches!(result, Err(CatalogError::UnknownRegion(_))));
}

#[test]
fn exercise_ids_are_stable() {
    assert_eq!(
        derive_exercise_id("heel-slide").to_string(),
        "aa61ad35-48c6-5c78-bb04-8064f4861a57"
    );
}

#[test]
fn every_frame_has_the_layout_that_its_shapes_describe() {
    for exercise in &CATALOG.exercises {
        let animation = exercise.motion.render_animation(Side::Right);
        let coordinate_count: u32 = animation
            .shapes
            .iter()
            .map(|shape| shape.point_count * 2)
            .sum();
        for frame in &animation.frames {
            let mut indexes = frame.draw_order.clone();
            indexes.sort_unstable();
            assert_eq!(
                frame.coordinates.len(),
                coordinate_count as usize,
                "{}",
                exercise.slug
            );
            assert!(
                indexes.into_iter().eq(0..animation.shapes.len() as u16),
                "{}",
                exercise.slug
            );
        }
    }
}

#[test]
fn no_shape_collapses_halfway_between_two_frames() {
    const MINIMUM_VISIBLE_AREA: f32 = 400.0;
    let mut collapsed = BTreeSet::new();
    for exercise in &CATALOG.exercises {
        let animation = exercise.motion.render_animation(Side::Right);
        for (pair, shape) in animation
            .frames
            .windows(2)
            .flat_map(|pair| animation.shapes.iter().map(move |shape| (pair, shape)))
        {
            let [start, middle, end] = [0.0, 0.5, 1.0].map(|fraction| {
                measure_area(shape, |index| {
                    f32::from(pair[0].coordinates[index]) * (1.0 - fraction)
                        + f32::from(pair[1].coordinates[index]) * fraction
                })
            });
            if start.min(end) > MINIMUM_VISIBLE_AREA && middle < 0.8 * start.min(end) {
                collapsed.insert(format!("{}: {:?}", exercise.slug, shape.role));
            }
        }
    }
    assert!(collapsed.is_empty(), "{collapsed:#?}");
}

#[test]
fn every_thumbnail_shows_the_working_part_and_an_arrow() {
    for exercise in &CATALOG.exercises {
        let shapes = exercise.motion.render_thumbnail(Side::Right).shapes;
        for role in [ColorRole::Highlight, ColorRole::Arrow] {
            assert!(
                shapes.iter().any(|shape| shape.role == role),
                "{}: {role:?}",
                exercise.slug
            );
        }
    }
}

#[test]
fn every_template_can_be_assigned_unchanged() {
    for template in &CATALOG.templates {
        let slug = &template.slug;
        let exercise_ids: BTreeSet<_> =
            template.items.iter().map(|item| item.exercise_id).collect();
        assert!(
            (3..=8).contains(&template.items.len()),
            "{slug}: item count"
        );
        assert_eq!(
            exercise_ids.len(),
            template.items.len(),
            "{slug}: repeated exercise"
        );
        assert!(
            template.items.iter().all(|item| item.dose.is_valid()),
            "{slug}: dose"
        );
        assert!(
            (1..=5).contains(&template.sessions_per_day),
            "{slug}: sessionsPerDay"
        );
        assert!(
            template
                .weekdays
                .is_sorted_by(|first, second| first < second),
            "{slug}: weekdays"
        );
        assert!(
            template
                .weekdays
                .last()
                .is_some_and(|&weekday| weekday <= 6),
            "{slug}: weekdays"
        );
    }
}

#[test]
fn every_template_is_named_by_region_and_stage() {
    for template in CATALOG
        .templates
        .iter()
        .filter(|template| template.region != Region::Other)
    {
        assert!(
            template
                .name
                .starts_with(&format!("{:?}: ", template.region)),
            "{}",
            template.name
        );
    }
}
