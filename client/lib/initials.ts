/** The first letters of the first and last words of `name`, in upper case. */
export function getInitials(name: string): string {
  const [firstWord = "", ...otherWords] = name.normalize().trim().split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? ""]
    .map((word) => Array.from(word)[0] ?? "")
    .join("")
    .toUpperCase();
}
