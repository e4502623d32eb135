import { useSyncExternalStore } from "react";

import type { CalendarDate } from "../lib/dates";
import { getDateInZone } from "../lib/timeZones";
import { subscribeToClock } from "../services/clock";

/** Returns the current date in `timeZone`, and re-renders only when that date changes. */
export function useToday(timeZone: string): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => getDateInZone(Date.now(), timeZone));
}
