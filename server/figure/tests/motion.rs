//! The file format, the checks and the output of a motion.

use limbwise_figure::{ColorRole, Motion, Palette, Side, VIEW_WIDTH};

const SQUAT: &str = "{}, { lean = 25, pelvisX = -6, both.kneeFlexion = 55 }";

fn parse_motion(fields: &str, keyframes: &str) -> Result<Motion, toml::de::Error> {
    toml::from_str(&format!(
        "highlight = ['working.leg']\narrows = [{{ at = 'pelvis' }}]\n{fields}\nkeyframes = [{keyframes}]"
    ))
}

fn create_standing(keyframes: &str) -> Motion {
    parse_motion("posture = 'standing'", keyframes).unwrap()
}

#[track_caller]
fn assert_problem(fields: &str, keyframes: &str, expected: &str) {
    let problems = parse_motion(fields, keyframes)
        .unwrap()
        .inspect()
        .list_problems();
    assert!(
        problems.iter().any(|problem| problem.contains(expected)),
        "{problems:#?}"
    );
}

#[track_caller]
fn assert_parse_error(fields: &str, keyframes: &str, expected: &str) {
    let error = parse_motion(fields, keyframes).unwrap_err();
    assert!(error.message().contains(expected), "{error}");
}

#[test]
fn a_correct_motion_has_no_problems() {
    assert_eq!(create_standing(SQUAT).inspect().list_problems(), [""; 0]);
}

#[test]
fn a_misspelled_joint_is_rejected_with_the_valid_names() {
    assert_parse_error(
        "posture = 'standing'",
        "{}, { both.kneeBend = 9 }",
        "kneeFlexion",
    );
}

#[test]
fn a_paired_joint_without_a_side_is_rejected() {
    assert_parse_error(
        "posture = 'standing'",
        "{}, { kneeFlexion = 9 }",
        "needs the prefix",
    );
}

#[test]
fn a_value_outside_the_human_range_is_rejected() {
    assert_parse_error(
        "posture = 'standing'",
        "{}, { working.kneeFlexion = -40 }",
        "working.kneeFlexion must be in 0.0..=155.0, got -40",
    );
}

#[test]
fn a_contact_with_a_missing_prop_is_rejected() {
    assert_parse_error("posture = 'seated'", "{}, {}", "rests on `chair`");
}

#[test]
fn a_single_keyframe_is_rejected() {
    assert_parse_error("posture = 'standing'", "{}", "at least 2 keyframes");
}

#[test]
fn a_wrong_sign_that_puts_a_leg_through_the_floor_is_reported() {
    assert_problem(
        "posture = 'supine'",
        "{}, { working = { hipFlexion = -30, kneeFlexion = 0 } }",
        "check the signs of its angles",
    );
}

#[test]
fn an_angle_that_a_contact_prevents_is_reported() {
    assert_problem(
        "posture = 'standing'",
        "{}, { pelvisY = 70 }",
        "pelvisY conflicts with a contact",
    );
}

#[test]
fn a_part_pinned_under_the_floor_is_reported() {
    assert_problem(
        "posture = 'supine'",
        "{}, { contacts.working.hand = { y = -10 } }",
        "is under the floor",
    );
}

#[test]
fn a_limb_that_passes_through_equipment_between_keyframes_is_reported() {
    assert_problem(
        "posture = 'standing'\nprops = [{ kind = 'wall', side = 'front', distance = 25 }]",
        "{}, { working.shoulderFlexion = 175 }",
        "is inside the Wall",
    );
}

#[test]
fn an_unreachable_contact_is_reported() {
    assert_problem(
        "posture = 'standing'",
        "{}, { contacts.working.hand = { y = 150 } }",
        "misses its contact",
    );
}

#[test]
fn a_motion_with_no_movement_and_no_effort_arrow_is_reported() {
    assert_problem("posture = 'standing'", "{}, {}", "nothing moves visibly");
}

#[test]
fn another_camera_does_not_make_an_animation_distinct() {
    let front_view = parse_motion("posture = 'standing'\ncamera.yaw = 90", SQUAT).unwrap();
    let fingerprint = create_standing(SQUAT).inspect().compute_fingerprint();
    assert!(fingerprint.is_similar_to(&front_view.inspect().compute_fingerprint()));
}

#[test]
fn another_movement_makes_an_animation_distinct() {
    let arm_raise = create_standing("{}, { working.shoulderFlexion = 90 }");
    let fingerprint = create_standing(SQUAT).inspect().compute_fingerprint();
    assert!(!fingerprint.is_similar_to(&arm_raise.inspect().compute_fingerprint()));
}

#[test]
fn planted_feet_are_drawn_at_the_same_coordinates_in_every_frame() {
    let animation = create_standing(SQUAT).render_animation(Side::Right);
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
    let motion = create_standing(SQUAT);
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
fn only_the_thumbnail_has_a_ghost_and_only_the_start_has_no_arrow() {
    let motion = create_standing(SQUAT);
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
    let [_, drawing] = create_standing(SQUAT).render_start_and_end(Side::Right);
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
