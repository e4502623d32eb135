//! Lays out contact sheets as SVG.

use limbwise_catalog::{CatalogExercise, Region};
use limbwise_figure::{Drawing, Palette, Side};

pub const DETAIL_EXERCISE_COUNT: usize = 6;
pub const OVERVIEW_EXERCISE_COUNT: usize = 30;
const OVERVIEW_COLUMN_COUNT: usize = 6;
const CELL_WIDTH: usize = 280;
const CELL_HEIGHT: usize = 210;
const GAP: usize = 6;
const TEXT_WIDTH: usize = 380;
const LINE_LENGTH: usize = 54;
const LINE_HEIGHT: usize = 15;

fn get_highlight_color(region: Region) -> u32 {
    match region {
        Region::Neck => 0xB98CF2,
        Region::Shoulder => 0x5CA4F0,
        Region::Back => 0xF08C3C,
        Region::Hip => 0xE87FB4,
        Region::Knee => 0x45BCD6,
        Region::Ankle => 0xA9BF4C,
        Region::Core => 0x7480EE,
        // The region is grey, which does not stand out from the clothes.
        Region::Other => 0x3FB8A0,
    }
}

/// One row for each exercise: the start, middle and end pose, the thumbnail and the cues.
pub fn compose_details(exercises: &[CatalogExercise], palette: Palette) -> String {
    let mut content = String::new();
    for (row, exercise) in exercises.iter().enumerate() {
        let top = GAP + row * (CELL_HEIGHT + GAP);
        let animation = exercise.motion.render_animation(Side::Right);
        let last_index = animation.frames.len() - 1;
        // A cycle ends where it starts, so it shows thirds.
        let step = if animation.is_cyclic {
            last_index / 3
        } else {
            last_index / 2
        };
        let frames = [0, step, step * 2].map(|index| animation.extract_frame(index));
        let thumbnail = exercise.motion.render_thumbnail(Side::Right);
        for (column, drawing) in frames.iter().chain([&thumbnail]).enumerate() {
            content += &compose_cell(
                drawing,
                exercise.region,
                palette,
                GAP + column * (CELL_WIDTH + GAP),
                top,
            );
        }

        let left = GAP * 2 + 4 * (CELL_WIDTH + GAP);
        content += &compose_text(&exercise.name, left, top + 18, 16);
        let setup = exercise.setup_cues.iter().map(|cue| format!("○ {cue}"));
        let performance = exercise
            .performance_cues
            .iter()
            .map(|cue| format!("● {cue}"));
        let lines = setup.chain(performance).flat_map(|cue| wrap_text(&cue));
        for (index, line) in lines.enumerate() {
            content += &compose_text(&line, left, top + 38 + index * LINE_HEIGHT, 12);
        }
    }
    let width = 4 * (CELL_WIDTH + GAP) + TEXT_WIDTH;
    compose_document(
        &content,
        palette,
        width,
        GAP + exercises.len() * (CELL_HEIGHT + GAP),
    )
}

/// A grid of named thumbnails.
pub fn compose_overview(exercises: &[CatalogExercise], palette: Palette) -> String {
    let row_height = CELL_HEIGHT + 26;
    let mut content = String::new();
    for (index, exercise) in exercises.iter().enumerate() {
        let left = GAP + index % OVERVIEW_COLUMN_COUNT * (CELL_WIDTH + GAP);
        let top = GAP + index / OVERVIEW_COLUMN_COUNT * row_height;
        content += &compose_cell(
            &exercise.motion.render_thumbnail(Side::Right),
            exercise.region,
            palette,
            left,
            top,
        );
        content += &compose_text(&exercise.name, left, top + CELL_HEIGHT + 16, 14);
    }
    let height = GAP + exercises.len().div_ceil(OVERVIEW_COLUMN_COUNT) * row_height;
    compose_document(
        &content,
        palette,
        GAP + OVERVIEW_COLUMN_COUNT * (CELL_WIDTH + GAP),
        height,
    )
}

fn compose_document(content: &str, palette: Palette, width: usize, height: usize) -> String {
    let (background, text) = if palette == Palette::Dark {
        ("#101316", "#EFEDE6")
    } else {
        ("#E5E1D9", "#16191C")
    };
    format!(
        r#"<svg xmlns="http://www.w3.org/2000/svg" width="{width}" height="{height}" fill="{text}"
            font-family="DejaVu Sans, Helvetica, Arial, sans-serif">
            <rect width="{width}" height="{height}" fill="{background}"/>{content}</svg>"#
    )
}

fn compose_cell(
    drawing: &Drawing,
    region: Region,
    palette: Palette,
    left: usize,
    top: usize,
) -> String {
    let Drawing {
        width,
        height,
        shapes,
    } = drawing;
    let surface = if palette == Palette::Dark {
        "#252B32"
    } else {
        "#FFFFFF"
    };
    let paths: Vec<String> = shapes
        .iter()
        .map(|shape| {
            let color = palette.resolve_color(shape.role, shape.shade, get_highlight_color(region));
            let [red, green, blue] = color.rgb;
            format!(
                r#"<path d="{}" fill="rgb({red},{green},{blue})" fill-opacity="{}"/>"#,
                shape.path, color.opacity
            )
        })
        .collect();
    format!(
        r#"<svg x="{left}" y="{top}" width="{CELL_WIDTH}" height="{CELL_HEIGHT}" viewBox="0 0 {width} {height}">
            <rect width="{width}" height="{height}" fill="{surface}"/>{}</svg>"#,
        paths.concat()
    )
}

fn compose_text(text: &str, left: usize, baseline: usize, size: usize) -> String {
    let escaped = text.replace('&', "&amp;").replace('<', "&lt;");
    format!(r#"<text x="{left}" y="{baseline}" font-size="{size}">{escaped}</text>"#)
}

fn wrap_text(text: &str) -> Vec<String> {
    let mut lines: Vec<String> = Vec::new();
    for word in text.split_whitespace() {
        match lines.last_mut() {
            Some(line) if line.chars().count() + word.chars().count() < LINE_LENGTH => {
                *line += &format!(" {word}")
            }
            _ => lines.push(word.to_owned()),
        }
    }
    lines
}
