//! Colours for the renderers on the server: the PDF and the contact sheets.

use super::output::ColorRole;

const GHOST_OPACITY: f32 = 0.16;

/// An sRGB colour with an opacity in 0..=1.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Color {
    pub rgb: [u8; 3],
    pub opacity: f32,
}

/// The background that a figure is drawn on.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Palette {
    Dark,
    Light,
    /// White paper. Every colour is opaque, and the roles stay distinct in greyscale.
    Print,
}

impl Palette {
    /// Resolves `role` and `shade`. `highlight` is the region colour as `0xRRGGBB`; the print
    /// palette replaces it with one dark colour.
    pub fn resolve_color(self, role: ColorRole, shade: u8, highlight: u32) -> Color {
        let [dark, light, print] = match role {
            ColorRole::SkinLight => [0xEBBE9F, 0xE8B896, 0xE8B896],
            ColorRole::SkinTan => [0xD29B72; 3],
            ColorRole::SkinBrown => [0xAE7650; 3],
            ColorRole::SkinDeep => [0x93603F, 0x8A5838, 0x93603F],
            ColorRole::HairDark => [0x54423B, 0x352A27, 0x352A27],
            ColorRole::HairBrown => [0x80553A, 0x6B452D, 0x6B452D],
            ColorRole::HairGrey => [0xC3C7CD, 0xA9AEB6, 0x989DA5],
            ColorRole::Eye => [0x2A211E; 3],
            ColorRole::Top => [0xE7E4DC, 0xB7BFCA, 0xC3C9D2],
            ColorRole::Trousers => [0x727D8C, 0x4B5563, 0x99A2AE],
            ColorRole::Shoes => [0xF4F2EC, 0x2A3039, 0x4B5563],
            ColorRole::Highlight => [highlight, highlight, 0x0B5646],
            ColorRole::Floor => [0x3A414B, 0xE0DBD1, 0xE9E6E0],
            ColorRole::Furniture => [0x59626F, 0xC5B9A5, 0xCFC7B8],
            ColorRole::Accessory => [0xF2C14E, 0xD2920F, 0xA86F00],
            ColorRole::Arrow => [0x57DDB5, 0x09705A, 0x000000],
            ColorRole::Ghost => [0xEFEDE6, 0x4B5563, 0xDFE2E6],
        };
        let hex: u32 = match self {
            Self::Dark => dark,
            Self::Light => light,
            Self::Print => print,
        };
        let [_, rgb @ ..] = hex.to_be_bytes();
        let brightness = 1.0 - f32::from(shade) / 100.0;
        let is_translucent = role == ColorRole::Ghost && self != Self::Print;
        Color {
            rgb: rgb.map(|channel| (f32::from(channel) * brightness).round() as u8),
            opacity: if is_translucent { GHOST_OPACITY } else { 1.0 },
        }
    }
}
