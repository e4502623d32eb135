import type { DayProgress } from "./adherence";
import type { CalendarDate } from "./dates";

export type TodayStatus = "startsLater" | "rest" | "extra" | "scheduled" | "partlyDone" | "done";

/** What the active program asks of the patient on `day`. */
export function getTodayStatus(startDate: CalendarDate, day: DayProgress): TodayStatus {
  const { date, doneSessions, prescribedSessions } = day;
  if (startDate > date) return "startsLater";
  if (prescribedSessions === 0) return doneSessions > 0 ? "extra" : "rest";
  if (doneSessions >= prescribedSessions) return "done";
  return doneSessions > 0 ? "partlyDone" : "scheduled";
}
