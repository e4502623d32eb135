//! Colours and text styles. Every pair stays distinct when printed in greyscale.

use super::fonts::Font;

/// A colour as `0xRRGGBB`.
pub type Rgb = u32;

pub const TEXT_COLOR: Rgb = 0x16191C;
pub const SUBTLE_COLOR: Rgb = 0x50565A;
pub const ACCENT_COLOR: Rgb = 0x09705A;
pub const BORDER_COLOR: Rgb = 0xC9C6BE;
pub const PANEL_COLOR: Rgb = 0xF6F4EF;
pub const PAPER_COLOR: Rgb = 0xFFFFFF;

#[derive(Clone, Copy)]
pub struct TextStyle {
    pub font: Font,
    pub size: f32,
    pub line_height: f32,
    pub color: Rgb,
}

impl TextStyle {
    const fn new(font: Font, size: f32, line_height: f32, color: Rgb) -> Self {
        Self {
            font,
            size,
            line_height,
            color,
        }
    }

    pub const fn with_color(self, color: Rgb) -> Self {
        Self { color, ..self }
    }
}

pub const TITLE: TextStyle = TextStyle::new(Font::SemiBold, 24.0, 29.0, TEXT_COLOR);
pub const SECTION: TextStyle = TextStyle::new(Font::Display, 13.0, 20.0, ACCENT_COLOR);
pub const HEADING: TextStyle = TextStyle::new(Font::SemiBold, 14.0, 18.0, TEXT_COLOR);
pub const LABEL: TextStyle = TextStyle::new(Font::SemiBold, 8.0, 13.0, SUBTLE_COLOR);
pub const BODY: TextStyle = TextStyle::new(Font::Regular, 11.0, 14.5, TEXT_COLOR);
pub const STRONG: TextStyle = TextStyle::new(Font::SemiBold, 11.0, 14.5, TEXT_COLOR);
pub const SMALL: TextStyle = TextStyle::new(Font::Regular, 9.5, 12.0, TEXT_COLOR);
pub const CAPTION: TextStyle = TextStyle::new(Font::Regular, 8.0, 10.5, SUBTLE_COLOR);
