/** Letters that Unicode normalization does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: "l",
  ø: "o",
  đ: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
};

/** Lowercases `text` and strips its accents and apostrophes. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .replace(/[łøđıßæœ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** True when every word of `query` occurs in at least one of `fields`. An empty query matches. */
export function matchesSearch(query: string, fields: readonly string[]): boolean {
  const searchableText = normalizeSearchText(fields.join(" "));
  return normalizeSearchText(query)
    .split(/[\s-]+/)
    .every((word) => searchableText.includes(word));
}
