use crate::{SQUAT, create_standing_motion, parse_motion};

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

#[test]
fn a_correct_motion_has_no_problems() {
    assert_eq!(
        create_standing_motion(SQUAT).inspect().list_problems(),
        [""; 0]
    );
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
fn a_forearm_inside_the_trunk_is_reported() {
    assert_problem(
        "posture = 'standing'",
        "{}, { working = { shoulderRotation = -90, elbowFlexion = 90 } }",
        "working.forearm passes through trunk",
    );
}

#[test]
fn a_leg_that_crosses_the_other_between_keyframes_is_reported() {
    assert_problem(
        "posture = 'standing'",
        "{ contacts.working.foot = 'none', working = { hipFlexion = 35, hipAbduction = -14 } }, \
         { working.hipFlexion = -35 }",
        "other.shank passes through working.shank",
    );
}

#[test]
fn a_hand_that_rests_on_the_body_is_not_reported() {
    let motion = parse_motion("posture = 'standing'\narms.both = 'onHip'", SQUAT).unwrap();
    assert_eq!(motion.inspect().list_problems(), [""; 0]);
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
    let fingerprint = create_standing_motion(SQUAT)
        .inspect()
        .compute_fingerprint();
    assert!(fingerprint.is_similar_to(&front_view.inspect().compute_fingerprint()));
}

#[test]
fn another_movement_makes_an_animation_distinct() {
    let arm_raise = create_standing_motion("{}, { working.shoulderFlexion = 90 }");
    let fingerprint = create_standing_motion(SQUAT)
        .inspect()
        .compute_fingerprint();
    assert!(!fingerprint.is_similar_to(&arm_raise.inspect().compute_fingerprint()));
}
