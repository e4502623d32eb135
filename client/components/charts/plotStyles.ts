import type { ScoreKind } from "../../constants/scores";
import { Spacing } from "../../constants/theme";

export const PLOT_HEIGHT = 140;
export const PLOT_PADDING = Spacing.sm;

/** Labels sit at fixed positions around the plot, which bounds how far they can grow. */
export const MAX_LABEL_FONT_SCALE = 1.3;

/** Dash and gap lengths. Each series differs in pattern as well as colour; null is a solid line. */
export const SERIES_DASH_INTERVALS: Record<ScoreKind, number[] | null> = {
  pain: null,
  effort: [1, 5],
  fatigue: [1, 5],
  mood: [6, 6],
};

export const SERIES_STROKE_WIDTH = 2.5;
