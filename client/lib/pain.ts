/** The lowest pain score that opens an alert. */
const HIGH_PAIN_THRESHOLD = 7;

export function isHighPain(pain: number | null | undefined): boolean {
  return typeof pain === "number" && pain >= HIGH_PAIN_THRESHOLD;
}
