//! The opening of the handout, and the header and footer of its pages.

use super::Handout;
use super::canvas::Rect;
use super::layout::Block;
use super::style::*;
use super::wording::{DISCLAIMER, WEEK, format_date, format_schedule};

const COLUMN_GAP: f32 = 12.0;
const DAY_WIDTH: f32 = 30.0;
const DAY_HEIGHT: f32 = 19.0;
const DAY_GAP: f32 = 3.0;
const PAGE_NUMBER_WIDTH: f32 = 70.0;

pub fn build_summary(handout: &Handout, width: f32) -> Block {
    let mut block = Block::default();
    let masthead = block.add_row(SECTION.line_height + 2.0);
    masthead.draw_text("HOME EXERCISE PROGRAM", SECTION, 0.0, 0.0);
    masthead.draw_right_aligned_text("LIMBWISE", SECTION.with_color(TEXT_COLOR), width, 0.0);
    block.add_text(&handout.program_name, TITLE, 0.0, width);
    block.add_space(8.0);
    block.add_divider(width, 1.5, TEXT_COLOR);
    block.add_space(9.0);
    block.add_columns(build_fact_columns(handout, width));
    block.add_space(9.0);
    block.add_text("SCHEDULE", LABEL, 0.0, width);
    block.add_columns(build_schedule_columns(handout, width));
    if let Some(precautions) = &handout.precautions {
        let mut content = Block::default();
        content.add_text("PRECAUTIONS", LABEL.with_color(TEXT_COLOR), 12.0, width);
        content.add_text(precautions, BODY, 12.0, width - 10.0);
        block.add_space(12.0);
        block.add_callout(content, 0.0, width, [PANEL_COLOR, TEXT_COLOR]);
    }
    block.add_space(10.0);
    let key = "3 × 10 means 3 sets of 10 repetitions. A hold applies to each repetition.";
    block.add_text(key, SMALL.with_color(SUBTLE_COLOR), 0.0, width);
    block.add_space(9.0);
    block
}

fn build_fact_columns(handout: &Handout, width: f32) -> Vec<Block> {
    let version = format!("VERSION {}", handout.version);
    let facts = [
        ("PATIENT", handout.patient_name.clone(), 0.28),
        ("CLINICIAN", handout.clinician_name.clone(), 0.28),
        ("START DATE", format_date(handout.start_date), 0.23),
        (&version, format_date(handout.issue_date), 0.23),
    ];
    let mut left = 0.0;
    let columns = facts.map(|(label, value, width_fraction)| {
        let right = left + width * width_fraction - COLUMN_GAP;
        let mut column = Block::default();
        column.add_text(label, LABEL, left, right);
        column.add_text(&value, STRONG, left, right);
        left = right + COLUMN_GAP;
        column
    });
    columns.into()
}

fn build_schedule_columns(handout: &Handout, width: f32) -> Vec<Block> {
    let mut days = Block::default();
    let canvas = days.add_row(DAY_HEIGHT + 2.0);
    let mut left = 0.0;
    for (weekday, _) in WEEK {
        let area = Rect::new(left, 2.0, DAY_WIDTH, DAY_HEIGHT);
        let style = if handout.weekdays.contains(&weekday) {
            canvas.fill_rect(area, DAY_HEIGHT / 2.0, TEXT_COLOR);
            LABEL.with_color(PAPER_COLOR)
        } else {
            canvas.stroke_rect(area, DAY_HEIGHT / 2.0, BORDER_COLOR);
            CAPTION
        };
        canvas.draw_centered_text(&weekday.to_string(), style, area);
        left += DAY_WIDTH + DAY_GAP;
    }
    let mut sentence = Block::default();
    sentence.add_space(4.0);
    sentence.add_text(&format_schedule(handout), BODY, left + COLUMN_GAP, width);
    vec![days, sentence]
}

/// Identifies a page that is separated from the first one.
pub fn build_running_header(handout: &Handout, width: f32) -> Block {
    let text = format!(
        "{} · {} · Version {}",
        handout.patient_name, handout.program_name, handout.version
    );
    let mut block = Block::default();
    block.add_text(&text, CAPTION, 0.0, width);
    block.add_space(7.0);
    block
}

pub fn build_footer(page_number: usize, page_count: usize, width: f32) -> Block {
    let mut block = Block::default();
    block.add_divider(width, 0.5, BORDER_COLOR);
    block.add_space(5.0);
    let text = format!("Page {page_number} of {page_count}");
    block
        .add_row(0.0)
        .draw_right_aligned_text(&text, LABEL, width, -1.0);
    block.add_text(DISCLAIMER, CAPTION, 0.0, width - PAGE_NUMBER_WIDTH);
    block
}
