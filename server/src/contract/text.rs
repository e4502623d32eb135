//! Deserializers that give typed text one canonical form before it is validated.

use serde::{Deserialize, Deserializer};
use unicode_normalization::UnicodeNormalization;

/// Removes surrounding white space and composes accents (NFC).
pub fn normalize_text(text: &str) -> String {
    text.trim().nfc().collect()
}

pub fn deserialize_text<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    String::deserialize(deserializer).map(|text| normalize_text(&text))
}

/// Reads blank text as `None`. The field also needs `#[serde(default)]`.
pub fn deserialize_optional_text<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    let text = Option::<String>::deserialize(deserializer)?;
    Ok(text
        .map(|text| normalize_text(&text))
        .filter(|text| !text.is_empty()))
}
