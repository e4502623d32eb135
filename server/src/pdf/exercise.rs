//! One exercise of the handout: its dose, pictures and cues.

use super::HandoutExercise;
use super::canvas::{Canvas, Rect};
use super::layout::Block;
use super::picture::{PICTURE_HEIGHT, PICTURE_WIDTH};
use super::style::*;
use super::wording::{format_details, format_dose};

const BADGE_SIZE: f32 = 20.0;
const NAME_LEFT: f32 = 28.0;
const COLUMN_GAP: f32 = 16.0;
const CUE_INDENT: f32 = 14.0;

pub fn build_exercise(
    number: usize,
    exercise: &HandoutExercise,
    picture: Option<Canvas>,
    width: f32,
) -> Block {
    let mut block = Block::default();
    block.add_divider(width, 0.5, BORDER_COLOR);
    block.add_space(11.0);
    add_heading(&mut block, number, exercise, width);
    block.add_space(7.0);

    let (left, min_height) = match picture {
        Some(picture) => {
            let min_height = block.get_height() + PICTURE_HEIGHT;
            block.add_row(0.0).draw_canvas(picture, 0.0, 0.0);
            (PICTURE_WIDTH + COLUMN_GAP, min_height)
        }
        None => (NAME_LEFT, 0.0),
    };
    let mut first_number = 1;
    for (label, cues) in [
        ("SET UP", &exercise.setup_cues),
        ("MOVEMENT", &exercise.performance_cues),
    ] {
        add_cues(&mut block, label, cues, first_number, left, width);
        first_number += cues.len();
    }
    block.add_space((min_height - block.get_height()).max(0.0));

    if let Some(note) = &exercise.note {
        let mut content = Block::default();
        let label_style = LABEL.with_color(ACCENT_COLOR);
        content.add_text("NOTE FROM YOUR CLINICIAN", label_style, 12.0, width);
        content.add_text(note, BODY, 12.0, width - 10.0);
        block.add_space(6.0);
        block.add_callout(content, 0.0, width, [PANEL_COLOR, ACCENT_COLOR]);
    }
    block.add_space(11.0);
    block
}

fn add_heading(block: &mut Block, number: usize, exercise: &HandoutExercise, width: f32) {
    let dose = format_dose(exercise);
    let name_right = width - HEADING.font.measure_text(&dose, HEADING.size) - COLUMN_GAP;
    let canvas = block.add_row(0.0);
    let badge = Rect::new(0.0, -1.0, BADGE_SIZE, BADGE_SIZE);
    canvas.fill_rect(badge, BADGE_SIZE / 2.0, ACCENT_COLOR);
    canvas.draw_centered_text(&number.to_string(), STRONG.with_color(PAPER_COLOR), badge);
    canvas.draw_right_aligned_text(&dose, HEADING, width, 0.0);
    block.add_text(&exercise.name, HEADING, NAME_LEFT, name_right);
    let details_style = STRONG.with_color(ACCENT_COLOR);
    block.add_text(&format_details(exercise), details_style, NAME_LEFT, width);
}

fn add_cues(
    block: &mut Block,
    label: &str,
    cues: &[String],
    first_number: usize,
    left: f32,
    right: f32,
) {
    if cues.is_empty() {
        return;
    }
    block.add_text(label, LABEL, left, right);
    for (number, cue) in (first_number..).zip(cues) {
        let number_style = STRONG.with_color(SUBTLE_COLOR);
        block
            .add_row(0.0)
            .draw_text(&number.to_string(), number_style, left, 0.0);
        block.add_text(cue, BODY, left + CUE_INDENT, right);
        block.add_space(1.0);
    }
    block.add_space(3.0);
}
