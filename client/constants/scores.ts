import type { ColorToken } from "./palettes";

export const MAX_SCORE = 10;

export type ScoreKind = "pain" | "effort" | "fatigue" | "mood";

export const SCORE_COLOR_TOKENS: Record<ScoreKind, ColorToken> = {
  pain: "warning",
  effort: "chartRpe",
  fatigue: "chartRpe",
  mood: "chartMood",
};
