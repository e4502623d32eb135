import { millisecondsInDay } from "date-fns/constants";

import type { CalendarDate } from "./dates";
import { findSupportedZoneName } from "./timeZoneOptions";

/** A point in time: a Date, an ISO 8601 string with an offset, or epoch milliseconds. */
export type Instant = Date | string | number;

// Constructing a formatter is a slow native call on Hermes.
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

/** Requests numeric fields only: Hermes does not report zone offsets through `timeZoneName`. */
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat("en-US", {
      // The user may have chosen the zone on a newer phone.
      timeZone: findSupportedZoneName(timeZone) ?? "UTC",
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
    formattersByZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Returns a Date whose UTC fields hold the wall time in `timeZone`, truncated to the minute. */
function getWallTime(instant: Instant, timeZone: string): Date {
  const parts = getFormatter(timeZone).formatToParts(new Date(instant));
  const readPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  // With `hour12: false`, some engines report the first hour of the day as 24.
  const hour = readPart("hour") % 24;
  return new Date(
    Date.UTC(readPart("year"), readPart("month") - 1, readPart("day"), hour, readPart("minute")),
  );
}

export function getDateInZone(instant: Instant, timeZone: string): CalendarDate {
  return getWallTime(instant, timeZone).toISOString().slice(0, 10);
}

/** Returns the wall time in `timeZone` as `HH:mm`. */
export function getTimeInZone(instant: Instant, timeZone: string): string {
  return getWallTime(instant, timeZone).toISOString().slice(11, 16);
}

/**
 * Returns the instant at which clocks in `timeZone` show `time` (`HH:mm`) on `date`.
 * A time that a clock change repeats resolves to its first occurrence; a time that it skips
 * moves forward by the length of the gap.
 */
export function getInstantInZone(date: CalendarDate, time: string, timeZone: string): Date {
  const wallTime = Date.parse(`${date}T${time}:00Z`);
  const applyOffsetAt = (sample: number): number =>
    wallTime - (getWallTime(sample, timeZone).getTime() - sample);
  const withEarlierOffset = applyOffsetAt(wallTime - millisecondsInDay);
  const withLaterOffset = applyOffsetAt(wallTime + millisecondsInDay);
  const exactInstant = [withEarlierOffset, withLaterOffset].find(
    (candidate) => getWallTime(candidate, timeZone).getTime() === wallTime,
  );
  return new Date(exactInstant ?? withEarlierOffset);
}
