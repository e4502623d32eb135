import type { ScoreKind } from "../../constants/scores";

/** Dash and gap lengths. Each series differs in pattern as well as colour; null is a solid line. */
export const SERIES_DASH_INTERVALS: Record<ScoreKind, number[] | null> = {
  pain: null,
  effort: [1, 5],
  fatigue: [1, 5],
  mood: [6, 6],
};

export const SERIES_STROKE_WIDTH = 2.5;
