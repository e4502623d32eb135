//! The picture beside an exercise's cues: two vector drawings, or a photo.

use std::io::Cursor;

use image::codecs::jpeg::JpegDecoder;
use image::{ImageDecoder, ImageError};
use limbwise_figure::{Drawing, Palette};
use printpdf::{DictItem, ExternalStream, ExternalXObject, PdfDocument};

use super::canvas::{Canvas, Path, Rect};
use super::style::{BORDER_COLOR, LABEL};

pub const PICTURE_WIDTH: f32 = 256.0;
pub const PICTURE_HEIGHT: f32 = 150.0;
const PANEL_GAP: f32 = 6.0;
const PANEL_PADDING: f32 = 4.0;
const CAPTION_WIDTH: f32 = 42.0;
const CAPTION_HEIGHT: f32 = 16.0;
const CORNER_RADIUS: f32 = 7.0;

#[derive(Clone)]
pub enum HandoutPicture {
    Figure {
        start: Drawing,
        end: Drawing,
    },
    /// An 8-bit RGB JPEG, which is embedded without decoding.
    Photo(Vec<u8>),
}

/// Draws within [`PICTURE_WIDTH`] × [`PICTURE_HEIGHT`]. A photo is added to `document`.
pub fn draw_picture(
    picture: &HandoutPicture,
    document: &mut PdfDocument,
) -> Result<Canvas, ImageError> {
    match picture {
        HandoutPicture::Figure { start, end } => Ok(draw_figure_panels(start, end)),
        HandoutPicture::Photo(jpeg) => draw_photo(jpeg, document),
    }
}

/// The areas of one drawing.
struct Panel {
    frame: Rect,
    caption: Rect,
    figure: Rect,
}

/// Lays the panels out side by side, with captions below. Suits an upright figure.
fn layout_panel_in_row(index: f32, bounds: Rect) -> Panel {
    let width = (PICTURE_WIDTH - PANEL_GAP) / 2.0;
    let left = index * (width + PANEL_GAP);
    let caption_top = PICTURE_HEIGHT - CAPTION_HEIGHT;
    Panel {
        frame: Rect::new(left, 0.0, width, PICTURE_HEIGHT),
        caption: Rect::new(left, caption_top, width, CAPTION_HEIGHT),
        figure: fit_figure(Rect::new(left, 0.0, width, caption_top), bounds),
    }
}

/// Lays the panels out one above the other, with captions on the left. Suits a lying figure.
fn layout_panel_in_column(index: f32, bounds: Rect) -> Panel {
    let height = (PICTURE_HEIGHT - PANEL_GAP) / 2.0;
    let top = index * (height + PANEL_GAP);
    let figure_area = Rect::new(CAPTION_WIDTH, top, PICTURE_WIDTH - CAPTION_WIDTH, height);
    Panel {
        frame: Rect::new(0.0, top, PICTURE_WIDTH, height),
        caption: Rect::new(0.0, top, CAPTION_WIDTH, height),
        figure: fit_figure(figure_area, bounds),
    }
}

fn fit_figure(area: Rect, bounds: Rect) -> Rect {
    Rect::new(
        area.x + PANEL_PADDING,
        area.y + PANEL_PADDING,
        area.width - 2.0 * PANEL_PADDING,
        area.height - 2.0 * PANEL_PADDING,
    )
    .fit_size(bounds.width, bounds.height)
}

/// Uses whichever layout prints the figure larger.
fn draw_figure_panels(start: &Drawing, end: &Drawing) -> Canvas {
    let bounds = compute_bounds([start, end]);
    let mut canvas = Canvas::default();
    for (index, drawing, caption) in [(0.0, start, "START"), (1.0, end, "END")] {
        let panel = std::cmp::max_by(
            layout_panel_in_row(index, bounds),
            layout_panel_in_column(index, bounds),
            |first, second| first.figure.width.total_cmp(&second.figure.width),
        );
        canvas.stroke_rect(panel.frame, CORNER_RADIUS, BORDER_COLOR);
        canvas.draw_centered_text(caption, LABEL, panel.caption);
        let figure = draw_figure(drawing, bounds, panel.figure);
        canvas.draw_clipped(figure, Path::from_rounded_rect(panel.figure, 0.0));
    }
    canvas
}

/// Returns the part of the view box that `drawings` occupy, so that both print large and alike.
fn compute_bounds(drawings: [&Drawing; 2]) -> Rect {
    let view_size = [drawings[0].width, drawings[0].height].map(f32::from);
    let (mut min, mut max) = (view_size, [0.0_f32; 2]);
    let points = drawings
        .iter()
        .flat_map(|drawing| &drawing.shapes)
        .flat_map(|shape| shape.path.to_contours())
        .flat_map(|contour| contour.segments)
        .flat_map(|segment| [segment.first_control, segment.second_control, segment.end]);
    for point in points {
        for axis in 0..2 {
            let coordinate = point[axis].clamp(0.0, view_size[axis]);
            min[axis] = min[axis].min(coordinate);
            max[axis] = max[axis].max(coordinate);
        }
    }
    Rect::new(min[0], min[1], max[0] - min[0], max[1] - min[1])
}

/// Draws the part of `drawing` within `source` (view box units) onto `target` (points).
fn draw_figure(drawing: &Drawing, source: Rect, target: Rect) -> Canvas {
    let scale = target.width / source.width;
    let transform = |[x, y]: [f32; 2]| {
        [
            target.x + (x - source.x) * scale,
            target.y + (y - source.y) * scale,
        ]
    };
    let mut canvas = Canvas::default();
    for shape in &drawing.shapes {
        let [red, green, blue] = Palette::Print.resolve_color(shape.role, shape.shade, 0).rgb;
        let contours = shape.path.to_contours();
        let paths = contours
            .iter()
            .map(|contour| Path::from_contour(contour, transform));
        canvas.fill_paths(paths.collect(), u32::from_be_bytes([0, red, green, blue]));
    }
    canvas
}

fn draw_photo(jpeg: &[u8], document: &mut PdfDocument) -> Result<Canvas, ImageError> {
    let (width, height) = JpegDecoder::new(Cursor::new(jpeg))?.dimensions();
    let dictionary = [
        ("Type", DictItem::Name("XObject".into())),
        ("Subtype", DictItem::Name("Image".into())),
        ("Filter", DictItem::Name("DCTDecode".into())),
        ("ColorSpace", DictItem::Name("DeviceRGB".into())),
        ("BitsPerComponent", DictItem::Int(8)),
        ("Width", DictItem::Int(width.into())),
        ("Height", DictItem::Int(height.into())),
    ];
    let image_id = document.add_xobject(&ExternalXObject {
        stream: ExternalStream {
            dict: dictionary
                .map(|(key, value)| (key.to_owned(), value))
                .into(),
            content: jpeg.to_vec(),
            compress: false,
        },
        width: None,
        height: None,
        dpi: None,
    });

    let frame = Rect::new(0.0, 0.0, PICTURE_WIDTH, PICTURE_HEIGHT);
    let mut photo = Canvas::default();
    photo.draw_image(image_id, frame.fit_size(width as f32, height as f32));
    let mut canvas = Canvas::default();
    canvas.draw_clipped(photo, Path::from_rounded_rect(frame, CORNER_RADIUS));
    canvas.stroke_rect(frame, CORNER_RADIUS, BORDER_COLOR);
    Ok(canvas)
}
