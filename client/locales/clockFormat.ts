import { getCalendars } from "expo-localization";

/** The date-fns pattern for a time of day, by the phone's choice of a 12-hour or 24-hour clock. */
export function getTimePattern(): string {
  return getCalendars()[0].uses24hourClock === false ? "h:mm\u00a0aaa" : "HH:mm";
}
