//! The embedded fonts, text measurement and line wrapping.

use std::sync::LazyLock;

use printpdf::{FontId, ParsedFont};
use unicode_normalization::UnicodeNormalization;

#[derive(Clone, Copy, Debug)]
pub enum Font {
    Regular,
    SemiBold,
    /// Covers ASCII only: for fixed headings, never for users' text.
    Display,
}

static PARSED_FONTS: LazyLock<[ParsedFont; 3]> = LazyLock::new(|| {
    let files: [&[u8]; 3] = [
        include_bytes!("../../assets/fonts/FiraSans-Regular.ttf"),
        include_bytes!("../../assets/fonts/FiraSans-SemiBold.ttf"),
        include_bytes!("../../assets/fonts/Oswald-SemiBold.ttf"),
    ];
    files.map(|file| {
        ParsedFont::from_bytes(file, 0, &mut Vec::new()).expect("bundled fonts are valid")
    })
});

impl Font {
    pub const ALL: [Self; 3] = [Self::Regular, Self::SemiBold, Self::Display];

    pub fn get_id(self) -> FontId {
        FontId(format!("{self:?}"))
    }

    pub fn get_parsed_font(self) -> &'static ParsedFont {
        &PARSED_FONTS[self as usize]
    }

    fn find_glyph(self, character: char) -> Option<u16> {
        self.get_parsed_font().lookup_glyph_index(character.into())
    }

    /// Returns the width in points of `text` at `size`.
    pub fn measure_text(self, text: &str, size: f32) -> f32 {
        let font = self.get_parsed_font();
        let units: f32 = text
            .chars()
            .filter_map(|character| font.get_glyph_width(self.find_glyph(character)?))
            .map(f32::from)
            .sum();
        units * size / f32::from(font.units_per_em)
    }

    /// Composes accents, and spells a character without a glyph as its code point, because
    /// printpdf would drop it.
    fn replace_missing_characters(self, word: &str) -> String {
        word.nfc()
            .map(|character| match self.find_glyph(character) {
                Some(_) => character.to_string(),
                None => format!("[U+{:04X}]", u32::from(character)),
            })
            .collect()
    }

    /// Splits `text` into printable lines of at most `max_width` points. Line breaks in `text` are
    /// kept, and a word wider than a line is broken.
    pub fn wrap_text(self, text: &str, size: f32, max_width: f32) -> Vec<String> {
        let fits = |line: &str| self.measure_text(line, size) <= max_width;
        let mut lines = Vec::new();
        for paragraph in text.lines() {
            let mut line = String::new();
            for word in paragraph.split_whitespace() {
                let word = self.replace_missing_characters(word);
                if !line.is_empty() {
                    if fits(&format!("{line} {word}")) {
                        line.push(' ');
                    } else {
                        lines.push(std::mem::take(&mut line));
                    }
                }
                if fits(&word) {
                    line.push_str(&word);
                    continue;
                }
                for character in word.chars() {
                    if !fits(&format!("{line}{character}")) {
                        lines.push(std::mem::take(&mut line));
                    }
                    line.push(character);
                }
            }
            if !line.is_empty() {
                lines.push(line);
            }
        }
        lines
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn wraps_between_words() {
        let max_width = Font::Regular.measure_text("Slide your heel", 10.0);

        let lines = Font::Regular.wrap_text("Slide your heel towards you", 10.0, max_width);

        assert_eq!(lines, ["Slide your heel", "towards you"]);
    }

    #[test]
    fn breaks_a_word_wider_than_the_line() {
        let max_width = Font::Regular.measure_text("WWW", 10.0);

        let lines = Font::Regular.wrap_text("WWWWWWW", 10.0, max_width);

        assert_eq!(lines, ["WWW", "WWW", "W"]);
    }

    #[test]
    fn composes_a_decomposed_accent() {
        let lines = Font::Regular.wrap_text("Jose\u{301}", 10.0, 100.0);

        assert_eq!(lines, ["José"]);
    }
}
