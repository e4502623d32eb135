//! Drawing primitives. Coordinates are points from the top left corner, with y pointing down.

use limbwise_figure::Contour;
use printpdf::{
    Color, CurTransMat, Line, LinePoint, Op, PaintMode, PdfFontHandle, Point, Polygon, PolygonRing,
    Pt, WindingOrder, XObjectId, XObjectTransform,
};

use super::style::{Rgb, TextStyle};

/// Distance of a Bézier handle from its end point, for a quarter circle of radius 1.
const QUARTER_CIRCLE_HANDLE: f32 = 0.552_284_8;
/// Half the height of a capital letter, as a fraction of the font size.
const HALF_CAP_HEIGHT: f32 = 0.35;

#[derive(Clone, Copy)]
pub struct Rect {
    pub x: f32,
    pub y: f32,
    pub width: f32,
    pub height: f32,
}

impl Rect {
    pub fn new(x: f32, y: f32, width: f32, height: f32) -> Self {
        Self {
            x,
            y,
            width,
            height,
        }
    }

    /// Returns the largest centred rectangle with the proportions of `width` × `height`.
    pub fn fit_size(self, width: f32, height: f32) -> Self {
        let scale = (self.width / width).min(self.height / height);
        let (width, height) = (width * scale, height * scale);
        let x = self.x + (self.width - width) / 2.0;
        Self::new(x, self.y + (self.height - height) / 2.0, width, height)
    }
}

/// A sequence of straight and curved segments.
#[derive(Clone, Default)]
pub struct Path(Vec<LinePoint>);

impl Path {
    pub fn from_rounded_rect(rect: Rect, radius: f32) -> Self {
        let (left, right) = (rect.x + radius, rect.x + rect.width - radius);
        let (top, bottom) = (rect.y + radius, rect.y + rect.height - radius);
        let corners = [
            ([right, bottom], [1.0, 0.0]),
            ([left, bottom], [0.0, 1.0]),
            ([left, top], [-1.0, 0.0]),
            ([right, top], [0.0, -1.0]),
        ];
        let mut path = Self::default();
        for ([x, y], [cos, sin]) in corners {
            let locate = |along: f32, across: f32| {
                [
                    x + radius * (along * cos - across * sin),
                    y + radius * (along * sin + across * cos),
                ]
            };
            path.add_point(locate(1.0, 0.0), false);
            path.add_point(locate(1.0, QUARTER_CIRCLE_HANDLE), true);
            path.add_point(locate(QUARTER_CIRCLE_HANDLE, 1.0), true);
            path.add_point(locate(0.0, 1.0), false);
        }
        path
    }

    /// Converts `contour`, passing each of its points through `transform`.
    pub fn from_contour(contour: &Contour, transform: impl Fn([f32; 2]) -> [f32; 2]) -> Self {
        let mut path = Self::default();
        path.add_point(transform(contour.start), false);
        for segment in &contour.segments {
            path.add_point(transform(segment.first_control), true);
            path.add_point(transform(segment.second_control), true);
            path.add_point(transform(segment.end), false);
        }
        path
    }

    fn add_point(&mut self, [x, y]: [f32; 2], is_handle: bool) {
        self.0.push(LinePoint {
            p: convert_point(x, y),
            bezier: is_handle,
        });
    }
}

#[derive(Clone, Default)]
pub struct Canvas(Vec<Op>);

impl Canvas {
    /// Returns the operations for a page of `page_height` points.
    pub fn into_page_ops(self, page_height: f32) -> Vec<Op> {
        let mut page = Self::default();
        page.draw_canvas(self, 0.0, -page_height);
        page.0
    }

    /// Draws `content` with its origin at (`x`, `y`).
    pub fn draw_canvas(&mut self, content: Self, x: f32, y: f32) {
        let matrix = CurTransMat::Translate(Pt(x), Pt(-y));
        self.0.push(Op::SaveGraphicsState);
        self.0.push(Op::SetTransformationMatrix { matrix });
        self.0.extend(content.0);
        self.0.push(Op::RestoreGraphicsState);
    }

    /// Draws the part of `content` that lies inside `boundary`.
    pub fn draw_clipped(&mut self, content: Self, boundary: Path) {
        self.0.push(Op::SaveGraphicsState);
        self.paint_paths(vec![boundary], PaintMode::Clip);
        self.0.extend(content.0);
        self.0.push(Op::RestoreGraphicsState);
    }

    /// Draws one printable line in a line box whose top left corner is (`x`, `y`).
    pub fn draw_text(&mut self, text: &str, style: TextStyle, x: f32, y: f32) {
        let baseline = y + style.line_height / 2.0 + style.size * HALF_CAP_HEIGHT;
        self.0.extend([
            Op::SetFillColor {
                col: convert_color(style.color),
            },
            Op::StartTextSection,
            Op::SetFont {
                font: PdfFontHandle::External(style.font.get_id()),
                size: Pt(style.size),
            },
            Op::SetTextCursor {
                pos: convert_point(x, baseline),
            },
            Op::ShowText {
                items: vec![text.into()],
            },
            Op::EndTextSection,
        ]);
    }

    pub fn draw_right_aligned_text(&mut self, text: &str, style: TextStyle, right: f32, y: f32) {
        let x = right - style.font.measure_text(text, style.size);
        self.draw_text(text, style, x, y);
    }

    pub fn draw_centered_text(&mut self, text: &str, style: TextStyle, area: Rect) {
        let x = area.x + (area.width - style.font.measure_text(text, style.size)) / 2.0;
        let y = area.y + (area.height - style.line_height) / 2.0;
        self.draw_text(text, style, x, y);
    }

    /// Fills the union of `paths`.
    pub fn fill_paths(&mut self, paths: Vec<Path>, color: Rgb) {
        let col = convert_color(color);
        self.0.push(Op::SetFillColor { col });
        self.paint_paths(paths, PaintMode::Fill);
    }

    pub fn fill_rect(&mut self, rect: Rect, radius: f32, color: Rgb) {
        self.fill_paths(vec![Path::from_rounded_rect(rect, radius)], color);
    }

    pub fn stroke_rect(&mut self, rect: Rect, radius: f32, color: Rgb) {
        let line = Line {
            points: Path::from_rounded_rect(rect, radius).0,
            is_closed: true,
        };
        self.0.extend([
            Op::SetOutlineColor {
                col: convert_color(color),
            },
            Op::SetOutlineThickness { pt: Pt(0.75) },
            Op::DrawLine { line },
        ]);
    }

    pub fn draw_image(&mut self, id: XObjectId, area: Rect) {
        let transform = XObjectTransform {
            translate_x: Some(Pt(area.x)),
            translate_y: Some(Pt(-area.y - area.height)),
            scale_x: Some(area.width),
            scale_y: Some(area.height),
            no_auto_scale: true,
            ..Default::default()
        };
        self.0.push(Op::UseXobject { id, transform });
    }

    fn paint_paths(&mut self, paths: Vec<Path>, mode: PaintMode) {
        let polygon = Polygon {
            rings: paths
                .into_iter()
                .map(|path| PolygonRing { points: path.0 })
                .collect(),
            mode,
            winding_order: WindingOrder::NonZero,
        };
        self.0.push(Op::DrawPolygon { polygon });
    }
}

/// Flips y for PDF, and rounds to 0.01 pt, which shortens the content streams.
fn convert_point(x: f32, y: f32) -> Point {
    let round = |value: f32| Pt((value * 100.0).round() / 100.0);
    Point {
        x: round(x),
        y: round(-y),
    }
}

fn convert_color(color: Rgb) -> Color {
    let [_, red, green, blue] = color.to_be_bytes().map(|byte| f32::from(byte) / 255.0);
    Color::Rgb(printpdf::Rgb::new(red, green, blue, None))
}
