import { differenceInMinutes, format } from "date-fns";
import { minutesInDay, minutesInHour } from "date-fns/constants";

import { getTimePattern } from "../locales/clockFormat";
import { i18n } from "../locales/i18n";
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  parseCalendarDate,
  WEEKDAYS,
} from "./dates";
import { getDateInZone, getTimeInZone, type Instant } from "./timeZones";

/** No zone changes its clocks on this date, so every time of day exists on it. */
const REFERENCE_SUNDAY = "2023-01-15";
const WEEKDAY_PATTERNS = { narrow: "EEEEE", short: "EEE", long: "EEEE" } as const;

function formatWithOptionalYear(date: CalendarDate, pattern: string, today: CalendarDate): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return format(parseCalendarDate(date), isCurrentYear ? pattern : `${pattern} yyyy`);
}

/** "Wed 13 Jan", with the year when it differs from that of `today`. */
export function formatDate(date: CalendarDate, today: CalendarDate = date): string {
  return formatWithOptionalYear(date, "EEE d MMM", today);
}

/** "13 Jan", with the year when it differs from that of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate = date): string {
  return formatWithOptionalYear(date, "d MMM", today);
}

/** "Wednesday 13 January 2027". */
export function formatLongDate(date: CalendarDate): string {
  return format(parseCalendarDate(date), "EEEE d MMMM yyyy");
}

/** Names `weekday`, where 0 is Sunday. */
export function formatWeekday(weekday: number, width: keyof typeof WEEKDAY_PATTERNS): string {
  const date = addCalendarDays(REFERENCE_SUNDAY, weekday);
  return format(parseCalendarDate(date), WEEKDAY_PATTERNS[width]);
}

/** "Mon, Wed, Fri" or "Every day". */
export function formatWeekdays(weekdays: readonly number[]): string {
  const orderedWeekdays = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  if (orderedWeekdays.length === DAYS_PER_WEEK) return i18n.t("progress:dates.everyDay");
  return orderedWeekdays.map((weekday) => formatWeekday(weekday, "short")).join(", ");
}

function getAdjacentDayKey(dayOffset: number): "yesterday" | "today" | "tomorrow" | undefined {
  return (["yesterday", "today", "tomorrow"] as const)[dayOffset + 1];
}

/** For use inside a sentence: "today", "yesterday", "tomorrow", "Wed" or "13 Jan". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const dayOffset = countDaysBetween(today, date);
  const key = getAdjacentDayKey(dayOffset);
  if (key) return i18n.t(`progress:dates.inline.${key}`);
  if (Math.abs(dayOffset) < DAYS_PER_WEEK) return formatWeekday(getWeekday(date), "short");
  return formatShortDate(date, today);
}

/** For use on its own: "Today", "Yesterday", "Tomorrow" or "Wed 13 Jan". */
export function formatDateHeading(date: CalendarDate, today: CalendarDate): string {
  const key = getAdjacentDayKey(countDaysBetween(today, date));
  return key ? i18n.t(`progress:dates.heading.${key}`) : formatDate(date, today);
}

/** Shows `time`, given as `HH:mm`, as "18:05", or as "6:05 pm" on a phone with a 12-hour clock. */
export function formatTimeOfDay(time: string): string {
  return format(new Date(`${REFERENCE_SUNDAY}T${time}:00`), getTimePattern());
}

/** The wall time in `timeZone`, as `formatTimeOfDay` shows it. */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatTimeOfDay(getTimeInZone(instant, timeZone));
}

/** "Today, 18:05" or "Wed 13 Jan, 18:05". */
export function formatDateTime(instant: Instant, timeZone: string, today: CalendarDate): string {
  return i18n.t("progress:dates.dateTime", {
    date: formatDateHeading(getDateInZone(instant, timeZone), today),
    time: formatTime(instant, timeZone),
  });
}

/** "just now", "12 min ago" or "3 h ago"; as `formatRelativeDate` from 24 hours on. */
export function formatRelativeTime(instant: Instant, now: Instant, timeZone: string): string {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) return i18n.t("progress:dates.justNow");
  if (minutes < minutesInHour) return i18n.t("progress:dates.minutesAgo", { minutes });
  if (minutes < minutesInDay) {
    return i18n.t("progress:dates.hoursAgo", { hours: Math.floor(minutes / minutesInHour) });
  }
  return formatRelativeDate(getDateInZone(instant, timeZone), getDateInZone(now, timeZone));
}
