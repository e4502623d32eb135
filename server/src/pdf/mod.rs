//! Renders a program as a printable handout. No I/O.

mod canvas;
mod exercise;
mod fonts;
mod layout;
mod output;
mod picture;
mod style;
mod summary;
mod tick_grid;
mod wording;

use chrono::{NaiveDate, Weekday};
use printpdf::{PdfDocument, PdfFont, PdfPage, Pt};

use self::canvas::Canvas;
use self::fonts::Font;
pub use self::picture::HandoutPicture;
use crate::contract::pdfs::PaperSize;
use crate::entities::prescriptions::BodySide;

const MARGIN: f32 = 40.0;
const FOOTER_HEIGHT: f32 = 38.0;
const FOOTER_MARGIN: f32 = 28.0;

pub struct Handout {
    pub paper_size: PaperSize,
    pub program_name: String,
    pub patient_name: String,
    pub clinician_name: String,
    pub version: i32,
    pub issue_date: NaiveDate,
    pub start_date: NaiveDate,
    pub weekdays: Vec<Weekday>,
    pub sessions_per_day: i16,
    pub precautions: Option<String>,
    pub exercises: Vec<HandoutExercise>,
}

#[derive(Clone, Default)]
pub struct HandoutExercise {
    pub name: String,
    pub sets: i16,
    pub reps: i16,
    pub hold_seconds: i16,
    pub rest_seconds: Option<i16>,
    pub side: Option<BodySide>,
    pub resistance: Option<String>,
    pub note: Option<String>,
    pub setup_cues: Vec<String>,
    pub performance_cues: Vec<String>,
    pub picture: Option<HandoutPicture>,
    pub has_video: bool,
}

/// Returns the PDF file. CPU-bound. Fails only if a photo is not a JPEG.
pub fn render_handout(handout: &Handout) -> anyhow::Result<Vec<u8>> {
    let (page_width, page_height) = match handout.paper_size {
        PaperSize::A4 => (595.28, 841.89),
        PaperSize::Letter => (612.0, 792.0),
    };
    let width = page_width - 2.0 * MARGIN;
    let footer_top = page_height - FOOTER_MARGIN - FOOTER_HEIGHT;
    let mut document = create_document(&handout.program_name);

    let mut blocks = vec![summary::build_summary(handout, width)];
    for (number, item) in (1..).zip(&handout.exercises) {
        let picture = match &item.picture {
            Some(picture) => Some(picture::draw_picture(picture, &mut document)?),
            None => None,
        };
        blocks.push(exercise::build_exercise(number, item, picture, width));
    }
    blocks.extend(tick_grid::build_tick_grids(handout, width));

    let header = summary::build_running_header(handout, width);
    let bodies = layout::paginate_blocks(blocks, &header, footer_top - MARGIN);
    let page_count = bodies.len();
    for (page_number, body) in (1..).zip(bodies) {
        let footer = summary::build_footer(page_number, page_count, width);
        let mut canvas = Canvas::default();
        canvas.draw_canvas(body.into_canvas(), MARGIN, MARGIN);
        canvas.draw_canvas(footer.into_canvas(), MARGIN, footer_top);
        document.pages.push(PdfPage::new(
            Pt(page_width).into(),
            Pt(page_height).into(),
            canvas.into_page_ops(page_height),
        ));
    }
    Ok(output::serialize_document(&document)?)
}

fn create_document(title: &str) -> PdfDocument {
    let mut document = PdfDocument::new(title);
    document.metadata.info.creator = "Limbwise".to_owned();
    for font in Font::ALL {
        let embedded_font = PdfFont::new(font.get_parsed_font().clone());
        document
            .resources
            .fonts
            .map
            .insert(font.get_id(), embedded_font);
    }
    document
}

#[cfg(test)]
mod tests;
