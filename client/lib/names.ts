/** The first word of `displayName`, or all of it when it starts with a title such as "Mrs". */
export function getFirstName(displayName: string): string {
  const [firstWord = ""] = displayName.trim().split(/\s+/);
  return /^(mr|mrs|ms|miss|mx|dr)\.?$/i.test(firstWord) ? displayName.trim() : firstWord;
}
