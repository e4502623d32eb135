//! Vertical layout: rows stack into blocks, and blocks flow onto pages.

use super::canvas::{Canvas, Rect};
use super::style::{Rgb, TextStyle};

/// The smallest unit of layout, which is never split between pages.
#[derive(Clone)]
struct Row {
    height: f32,
    canvas: Canvas,
}

/// Rows that stay on one page, unless together they are taller than a page.
#[derive(Clone, Default)]
pub struct Block(Vec<Row>);

impl Block {
    pub fn get_height(&self) -> f32 {
        self.0.iter().map(|row| row.height).sum()
    }

    /// Adds a row and returns its canvas. A row of height 0 draws beside the rows that follow it.
    pub fn add_row(&mut self, height: f32) -> &mut Canvas {
        let canvas = Canvas::default();
        &mut self.0.push_mut(Row { height, canvas }).canvas
    }

    pub fn add_space(&mut self, height: f32) {
        self.add_row(height);
    }

    pub fn add_divider(&mut self, width: f32, thickness: f32, color: Rgb) {
        self.add_row(thickness)
            .fill_rect(Rect::new(0.0, 0.0, width, thickness), 0.0, color);
    }

    /// Adds `text`, wrapped between `left` and `right`, as one row per line.
    pub fn add_text(&mut self, text: &str, style: TextStyle, left: f32, right: f32) {
        for line in style.font.wrap_text(text, style.size, right - left) {
            self.add_row(style.line_height)
                .draw_text(&line, style, left, 0.0);
        }
    }

    /// Adds `content` over a tinted background with a bar along its left edge.
    pub fn add_callout(&mut self, content: Self, left: f32, right: f32, colors: [Rgb; 2]) {
        const PADDING: f32 = 6.0;
        const BAR_WIDTH: f32 = 3.0;
        // Backgrounds overlap the next row so that no seam shows between them.
        const OVERLAP: f32 = 0.5;
        let [background_color, bar_color] = colors;
        let mut padded = Self::default();
        padded.add_space(PADDING);
        padded.0.extend(content.0);
        padded.add_space(PADDING);
        for row in padded.0 {
            let canvas = self.add_row(row.height);
            for (width, color) in [(right - left, background_color), (BAR_WIDTH, bar_color)] {
                let area = Rect::new(left, 0.0, width, row.height + OVERLAP);
                canvas.fill_rect(area, 0.0, color);
            }
            canvas.draw_canvas(row.canvas, 0.0, 0.0);
        }
    }

    /// Adds `columns` side by side as one row. Each draws at its own x coordinates.
    pub fn add_columns(&mut self, columns: Vec<Self>) {
        let height = columns.iter().map(Self::get_height).fold(0.0, f32::max);
        let canvas = self.add_row(height);
        for column in columns {
            canvas.draw_canvas(column.into_canvas(), 0.0, 0.0);
        }
    }

    pub fn into_canvas(self) -> Canvas {
        let mut canvas = Canvas::default();
        let mut y = 0.0;
        for row in self.0 {
            canvas.draw_canvas(row.canvas, 0.0, y);
            y += row.height;
        }
        canvas
    }
}

/// Flows `blocks` onto pages of `page_height`. Each page after the first starts with `header`.
pub fn paginate_blocks(blocks: Vec<Block>, header: &Block, page_height: f32) -> Vec<Block> {
    let mut pages = Vec::new();
    let mut page = Block::default();
    for block in blocks {
        let mut required_height = block.get_height();
        for row in block.0 {
            let is_overflowing = page.get_height() + required_height.max(row.height) > page_height;
            if is_overflowing && !page.0.is_empty() {
                pages.push(std::mem::replace(&mut page, header.clone()));
            }
            required_height = 0.0;
            page.0.push(row);
        }
    }
    pages.push(page);
    pages
}
