/** The first word of `displayName`, or all of it when it starts with a title such as "Mrs". */
export function getFirstName(displayName: string): string {
  const [firstWord = ""] = displayName.trim().split(/\s+/);
  return /^(mr|mrs|ms|miss|mx|dr)\.?$/i.test(firstWord) ? displayName.trim() : firstWord;
}

/** The first letters of the first and last words of `name`, in upper case. */
export function getInitials(name: string): string {
  const [firstWord = "", ...otherWords] = name.normalize().trim().split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? ""]
    .map((word) => Array.from(word)[0] ?? "")
    .join("")
    .toUpperCase();
}
