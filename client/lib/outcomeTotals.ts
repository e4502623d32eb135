interface ScoredOutcome {
  completed: boolean;
  pain: number | null;
  rpe: number | null;
}

export interface OutcomeTotals {
  completedCount: number;
  /** The highest score, or null when none was given. */
  pain: number | null;
  /** The mean score to one decimal, or null when none was given. */
  rpe: number | null;
}

export function findHighestScore(scores: readonly number[]): number | null {
  return scores.length === 0 ? null : Math.max(...scores);
}

/** Rounds to one decimal. */
export function computeMeanScore(scores: readonly number[]): number | null {
  if (scores.length === 0) return null;
  const total = scores.reduce((sum, score) => sum + score, 0);
  return Math.round((10 * total) / scores.length) / 10;
}

/** Totals a session's logs as the server does for a session summary. */
export function summarizeOutcomes(outcomes: readonly ScoredOutcome[]): OutcomeTotals {
  return {
    completedCount: outcomes.filter(({ completed }) => completed).length,
    pain: findHighestScore(outcomes.flatMap(({ pain }) => pain ?? [])),
    rpe: computeMeanScore(outcomes.flatMap(({ rpe }) => rpe ?? [])),
  };
}
