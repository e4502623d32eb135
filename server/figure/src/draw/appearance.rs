//! The skin tones and hair of the figures.

use super::output::ColorRole;

#[derive(Debug, Clone, Copy)]
pub struct Appearance {
    pub skin: ColorRole,
    pub hair: ColorRole,
    pub has_bun: bool,
}

impl Appearance {
    pub fn from_seed(seed: u8) -> Self {
        use ColorRole::*;
        const VARIANTS: [(ColorRole, ColorRole, bool); 10] = [
            (SkinLight, HairGrey, true),
            (SkinTan, HairDark, false),
            (SkinDeep, HairDark, true),
            (SkinLight, HairBrown, false),
            (SkinBrown, HairGrey, false),
            (SkinTan, HairBrown, true),
            (SkinDeep, HairGrey, false),
            (SkinBrown, HairDark, true),
            (SkinLight, HairGrey, false),
            (SkinBrown, HairDark, false),
        ];
        let (skin, hair, has_bun) = VARIANTS[usize::from(seed) % VARIANTS.len()];
        Self {
            skin,
            hair,
            has_bun,
        }
    }
}
