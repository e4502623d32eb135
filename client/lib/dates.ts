import {
  addDays,
  differenceInCalendarDays,
  eachDayOfInterval,
  formatISO,
  startOfISOWeek,
} from "date-fns";

/** A date without a time or zone, as `yyyy-MM-dd`. String order is chronological order. */
export type CalendarDate = string;

export const DAYS_PER_WEEK = 7;

/** Weekday numbers (0 is Sunday) in display order. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

/** Returns the start of `date` in the device's zone, the form that date-fns and pickers take. */
export function parseCalendarDate(date: CalendarDate): Date {
  return new Date(`${date}T00:00:00`);
}

/** Returns the date of `localDate` in the device's zone; the inverse of `parseCalendarDate`. */
export function toCalendarDate(localDate: Date): CalendarDate {
  return formatISO(localDate, { representation: "date" });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** The result is negative when `to` precedes `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(to), parseCalendarDate(from));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return parseCalendarDate(date).getDay();
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfISOWeek(parseCalendarDate(date)));
}

/** Lists `from` through `to` inclusive; the list is empty when `to` precedes `from`. */
export function listDates(from: CalendarDate, to: CalendarDate): CalendarDate[] {
  if (to < from) return [];
  const interval = { start: parseCalendarDate(from), end: parseCalendarDate(to) };
  return eachDayOfInterval(interval).map(toCalendarDate);
}
