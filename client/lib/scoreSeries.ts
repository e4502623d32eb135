import type { ScoreKind } from "../constants/scores";
import { addCalendarDays, type CalendarDate, countDaysBetween, getWeekStart } from "./dates";
import { computeMeanScore, findHighestScore } from "./outcomeTotals";
import type { ScorePoint } from "./scoreChart";

export const CHART_RANGES = ["month", "quarter", "all"] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const RANGE_DAY_COUNTS = { month: 28, quarter: 91 } as const;

/** Daily points over a longer span are too dense to read or touch on a phone. */
const MAX_DAILY_SPAN_DAYS = 120;

export interface ScoreSeries {
  /** Oldest first, one per date. A weekly point has the date of the week's Monday. */
  points: ScorePoint[];
  isWeekly: boolean;
}

/** Returns the first date of `range`, or null when it is unbounded. */
export function getRangeStart(range: ChartRange, today: CalendarDate): CalendarDate | null {
  return range === "all" ? null : addCalendarDays(today, 1 - RANGE_DAY_COUNTS[range]);
}

/** Pain takes the highest value, so that averaging never hides a high score. */
function combineScores(samples: ScorePoint[], kind: ScoreKind): number | null {
  const values = samples.flatMap((sample) => sample[kind] ?? []);
  return kind === "pain" ? findHighestScore(values) : computeMeanScore(values);
}

/** Combines the `samples` in `range` that have a score of one of `kinds` into chart points. */
export function buildScoreSeries(
  samples: readonly ScorePoint[],
  kinds: readonly ScoreKind[],
  range: ChartRange,
  today: CalendarDate,
): ScoreSeries {
  const rangeStart = getRangeStart(range, today);
  const visibleSamples = samples
    .filter((sample) => sample.date >= (rangeStart ?? sample.date))
    .filter((sample) => kinds.some((kind) => typeof sample[kind] === "number"))
    .sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date));
  const isWeekly = countDaysBetween(visibleSamples[0]?.date ?? today, today) > MAX_DAILY_SPAN_DAYS;

  const samplesByDate = new Map<CalendarDate, ScorePoint[]>();
  for (const sample of visibleSamples) {
    const date = isWeekly ? getWeekStart(sample.date) : sample.date;
    samplesByDate.set(date, [...(samplesByDate.get(date) ?? []), sample]);
  }
  const points = [...samplesByDate].map(([date, group]) => ({
    date,
    ...Object.fromEntries(kinds.map((kind) => [kind, combineScores(group, kind)])),
  }));
  return { points, isWeekly };
}
