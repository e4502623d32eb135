//! Converts Rust identifiers to their spelling on the wire.

/// Converts each `snake_case` name in `text` and keeps punctuation, such as `[0].`, unchanged.
pub fn to_camel_case(text: &str) -> String {
    let mut words = text.split('_');
    let mut converted = words.next().unwrap_or_default().to_owned();
    for word in words {
        let mut characters = word.chars();
        converted.extend(characters.next().map(|first| first.to_ascii_uppercase()));
        converted.extend(characters);
    }
    converted
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn converts_each_name_in_a_field_path() {
        let path = to_camel_case("saved_items[0].hold_seconds");

        assert_eq!(path, "savedItems[0].holdSeconds");
    }
}
