/** With the `u` flag, the surrogate range matches only a half whose partner is missing. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/**
 * Serializes a request without NUL characters and unpaired surrogates, which the server refuses.
 * Pasting, or a length limit that cuts an emoji, can put them in text where the user cannot see them.
 */
export function serializeRequest(body: unknown): string {
  return JSON.stringify(body, (_key, value: unknown) =>
    typeof value === "string" ? value.replace(UNSTORABLE_CHARACTERS, "") : value,
  );
}
