use limbwise_figure::{ColorRole, Palette, Side, VIEW_WIDTH};

use crate::{SQUAT, create_standing_motion, parse_motion};

#[test]
fn planted_feet_are_drawn_at_the_same_coordinates_in_every_frame() {
    let animation = create_standing_motion(SQUAT).render_animation(Side::Right);
    let shoe = animation
        .shapes
        .iter()
        .find(|shape| shape.role == ColorRole::Shoes)
        .unwrap();
    let range = shoe.offset as usize..(shoe.offset + 2 * shoe.point_count) as usize;
    for frame in &animation.frames {
        let pairs = frame.coordinates[range.clone()]
            .iter()
            .zip(&animation.frames[0].coordinates[range.clone()]);
        assert!(
            pairs
                .into_iter()
                .all(|(actual, expected)| (actual - expected).abs() <= 2)
        );
    }
}

#[test]
fn the_left_side_is_the_mirror_image_of_the_right() {
    let motion = create_standing_motion(SQUAT);
    let [left, right] = [Side::Left, Side::Right].map(|side| motion.render_animation(side));
    for (left, right) in left.frames.iter().zip(&right.frames) {
        let mirrored: Vec<i16> = right
            .coordinates
            .chunks(2)
            .flat_map(|point| [VIEW_WIDTH as i16 - point[0], point[1]])
            .collect();
        assert_eq!(left.coordinates, mirrored);
    }
}

#[test]
fn a_cyclic_animation_ends_in_the_pose_that_it_starts_in() {
    let motion = parse_motion("posture = 'standing'\nplayback = 'cyclic'", SQUAT).unwrap();
    let animation = motion.render_animation(Side::Right);
    let [first, last] = [0, animation.frames.len() - 1].map(|index| {
        let mut coordinates = animation.frames[index].coordinates.clone();
        coordinates.sort_unstable();
        coordinates
    });
    assert!(animation.is_cyclic);
    assert_eq!(first, last);
}

#[test]
fn a_repetition_takes_four_seconds_by_default() {
    for (playback, expected_ms) in [("reversing", 2000), ("cyclic", 4000)] {
        let fields = format!("posture = 'standing'\nplayback = '{playback}'");
        let animation = parse_motion(&fields, SQUAT)
            .unwrap()
            .render_animation(Side::Right);
        assert_eq!(animation.duration_ms, expected_ms, "{playback}");
    }
}

#[test]
fn an_animation_has_the_duration_of_its_motion() {
    let motion = parse_motion("posture = 'standing'\ndurationMs = 900", SQUAT).unwrap();
    assert_eq!(motion.render_animation(Side::Right).duration_ms, 900);
}

#[test]
fn only_the_thumbnail_has_a_ghost_and_only_the_start_has_no_arrow() {
    let motion = create_standing_motion(SQUAT);
    let [start, end] = motion.render_start_and_end(Side::Right);
    let drawings = [motion.render_thumbnail(Side::Right), start, end];
    let find_role = |role| {
        drawings
            .each_ref()
            .map(|drawing| drawing.shapes.iter().any(|shape| shape.role == role))
    };
    assert_eq!(find_role(ColorRole::Ghost), [true, false, false]);
    assert_eq!(find_role(ColorRole::Arrow), [true, false, true]);
}

#[test]
fn every_contour_is_closed() {
    let [_, drawing] = create_standing_motion(SQUAT).render_start_and_end(Side::Right);
    for contour in drawing
        .shapes
        .iter()
        .flat_map(|shape| shape.path.to_contours())
    {
        assert_eq!(contour.segments.last().unwrap().end, contour.start);
    }
}

#[test]
fn shade_darkens_every_channel() {
    let color = Palette::Dark.resolve_color(ColorRole::Highlight, 20, 0x64C80A);
    assert_eq!(color.rgb, [80, 160, 8]);
}
