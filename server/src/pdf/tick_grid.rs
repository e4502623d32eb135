//! The weekly grid in which the patient ticks off each exercise.

use super::Handout;
use super::canvas::Rect;
use super::layout::Block;
use super::style::*;
use super::wording::WEEK;

const DAY_WIDTH: f32 = 46.0;
const ROW_PADDING: f32 = 5.0;
const NUMBER_WIDTH: f32 = 18.0;
const MAX_BOX_SIZE: f32 = 11.0;
const BOX_GAP: f32 = 2.0;
/// A longer program gets several grids, so that each fits on a page with its weekday header.
const MAX_ROW_COUNT: usize = 15;

pub fn build_tick_grids(handout: &Handout, width: f32) -> Vec<Block> {
    let numbered_exercises: Vec<_> = (1..).zip(&handout.exercises).collect();
    numbered_exercises
        .chunks(MAX_ROW_COUNT)
        .map(|exercises| {
            let mut block = build_grid_header(handout, width);
            for (number, exercise) in exercises {
                add_grid_row(&mut block, handout, *number, &exercise.name, width);
            }
            block.add_space(14.0);
            block
        })
        .collect()
}

fn get_day_left(day_index: usize, width: f32) -> f32 {
    width - (WEEK.len() - day_index) as f32 * DAY_WIDTH
}

fn build_grid_header(handout: &Handout, width: f32) -> Block {
    let mut block = Block::default();
    block.add_divider(width, 1.5, TEXT_COLOR);
    block.add_space(8.0);
    let title = block.add_row(SECTION.line_height + 4.0);
    title.draw_text("YOUR WEEK", SECTION, 0.0, 0.0);
    title.draw_right_aligned_text("Week starting ____________________", SMALL, width, 4.0);
    let header = block.add_row(18.0);
    header.draw_text("Tick a box when you finish an exercise.", CAPTION, 0.0, 4.0);
    for (day_index, (weekday, _)) in WEEK.iter().enumerate() {
        let area = Rect::new(get_day_left(day_index, width), 0.0, DAY_WIDTH, 18.0);
        let is_scheduled = handout.weekdays.contains(weekday);
        let style = if is_scheduled { STRONG } else { CAPTION };
        header.draw_centered_text(&weekday.to_string(), style, area);
    }
    block.add_divider(width, 0.5, TEXT_COLOR);
    block
}

fn add_grid_row(block: &mut Block, handout: &Handout, number: usize, name: &str, width: f32) {
    let mut label = Block::default();
    label
        .add_row(0.0)
        .draw_text(&number.to_string(), SMALL, 0.0, 0.0);
    label.add_text(name, SMALL, NUMBER_WIDTH, get_day_left(0, width) - 4.0);
    let height = label.get_height() + 2.0 * ROW_PADDING;
    let canvas = block.add_row(height);
    canvas.draw_canvas(label.into_canvas(), 0.0, ROW_PADDING);

    let box_count = f32::from(handout.sessions_per_day);
    let box_size = MAX_BOX_SIZE.min((DAY_WIDTH - 4.0) / box_count - BOX_GAP);
    let boxes_width = box_count * (box_size + BOX_GAP) - BOX_GAP;
    for (day_index, (weekday, _)) in WEEK.iter().enumerate() {
        let cell = Rect::new(get_day_left(day_index, width), 0.0, DAY_WIDTH, height);
        if !handout.weekdays.contains(weekday) {
            canvas.fill_rect(cell, 0.0, PANEL_COLOR);
            canvas.draw_centered_text("rest", CAPTION, cell);
            continue;
        }
        for box_index in 0..handout.sessions_per_day {
            let offset = f32::from(box_index) * (box_size + BOX_GAP);
            let left = cell.x + (DAY_WIDTH - boxes_width) / 2.0 + offset;
            let area = Rect::new(left, (height - box_size) / 2.0, box_size, box_size);
            canvas.stroke_rect(area, 1.5, SUBTLE_COLOR);
        }
    }
    block.add_divider(width, 0.5, BORDER_COLOR);
}
