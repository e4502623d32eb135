use crate::{SQUAT, parse_motion};

#[track_caller]
fn assert_parse_error(fields: &str, keyframes: &str, expected: &str) {
    let error = parse_motion(fields, keyframes).unwrap_err();
    assert!(error.message().contains(expected), "{error}");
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
fn a_duration_that_is_too_short_to_follow_is_rejected() {
    assert_parse_error(
        "posture = 'standing'\ndurationMs = 3",
        SQUAT,
        "durationMs must be in 400..=6000, got 3",
    );
}
