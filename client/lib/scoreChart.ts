import type { ScoreKind } from "../constants/scores";
import { i18n } from "../locales/i18n";
import { formatShortDate } from "./dateFormat";
import { addCalendarDays, type CalendarDate, countDaysBetween } from "./dates";

const MIN_DAY_SPAN = 6;

export type ScorePoint = { date: CalendarDate } & Partial<Record<ScoreKind, number | null>>;

export interface ScoreMarker {
  date: CalendarDate;
  label: string;
}

export interface DateDomain {
  startDate: CalendarDate;
  endDate: CalendarDate;
  daySpan: number;
}

/** The dates that a plot of `points` (ascending by date) covers: at least a week, up to `today`. */
export function getDateDomain(points: readonly ScorePoint[], today: CalendarDate): DateDomain {
  // After a change of time zone, the newest point can be dated later than today.
  const lastDate = points.at(-1)?.date ?? today;
  const endDate = lastDate > today ? lastDate : today;
  const daySpan = Math.max(MIN_DAY_SPAN, countDaysBetween(points[0]?.date ?? today, endDate));
  return { startDate: addCalendarDays(endDate, -daySpan), endDate, daySpan };
}

/** One sentence on the `kind` scores in `points` (ascending by date), or null if there are none. */
export function describeScoreSeries(
  points: readonly ScorePoint[],
  kind: ScoreKind,
  today: CalendarDate,
): string | null {
  const samples = points.flatMap(({ date, [kind]: score }) =>
    typeof score === "number" ? [{ date, score }] : [],
  );
  const firstSample = samples[0];
  const lastSample = samples.at(-1);
  if (!firstSample || !lastSample) return null;
  const scores = samples.map((sample) => sample.score);
  return i18n.t("charts.seriesSummary", {
    count: samples.length,
    name: i18n.t(`scores.${kind}.name`),
    first: firstSample.score,
    firstDate: formatShortDate(firstSample.date, today),
    last: lastSample.score,
    lastDate: formatShortDate(lastSample.date, today),
    min: Math.min(...scores),
    max: Math.max(...scores),
  });
}

/** The index of the element of `values` closest to `target`, or -1 when `values` is empty. */
export function findNearestIndex(values: readonly number[], target: number): number {
  const distances = values.map((value) => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
}
