import type { ColorToken } from "./palettes";

export const MAX_SCORE = 10;

/** The lowest pain score that opens an alert. */
export const HIGH_PAIN_THRESHOLD = 7;

export type ScoreKind = "pain" | "effort" | "fatigue" | "mood";

export const SCORE_COLOR_TOKENS: Record<ScoreKind, ColorToken> = {
  pain: "warning",
  effort: "chartRpe",
  fatigue: "chartRpe",
  mood: "chartMood",
};
