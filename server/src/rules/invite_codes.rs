//! The form of invite codes.

use rand::Rng;
use rand::seq::IndexedRandom;

/// Leaves out characters that look alike: 0 O, 1 I L, 2 Z, 5 S, 8 B and U.
const ALPHABET: &[u8] = b"34679ACDEFGHJKMNPQRTVWXY";
const CODE_LENGTH: usize = 6;

pub fn generate_code(rng: &mut impl Rng) -> String {
    (0..CODE_LENGTH)
        .filter_map(|_| ALPHABET.choose(rng))
        .map(|byte| char::from(*byte))
        .collect()
}

/// Returns a typed or pasted code in its stored form: upper case, with no separators.
pub fn normalize_code(input: &str) -> String {
    input
        .chars()
        .filter(|character| character.is_alphanumeric())
        .flat_map(char::to_uppercase)
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn generated_codes_have_six_characters_and_no_look_alikes() {
        for _ in 0..1000 {
            let code = generate_code(&mut rand::rng());
            assert_eq!(code.len(), 6);
            assert!(!code.contains(['0', 'O', '1', 'I', 'L']), "{code}");
        }
    }

    #[test]
    fn normalization_ignores_case_spaces_and_dashes() {
        for input in ["k7m-9qx", " K7M 9QX\n", "k7m\u{2013}9qx", "K7M\u{a0}9QX"] {
            assert_eq!(normalize_code(input), "K7M9QX");
        }
    }
}
