import { differenceInMinutes } from "date-fns";
import { minutesInHour } from "date-fns/constants";

import type { Session } from "../api/generated";
import { i18n } from "../locales/i18n";
import type { DayProgress } from "./adherence";
import { formatLongDate } from "./dateFormat";

/** "67%", or a dash when `percent` is null because no date was scheduled. */
export function formatPercent(percent: number | null): string {
  return percent === null ? i18n.t("common:noValue") : i18n.t("common:percent", { value: percent });
}

/** The screen reader label of a calendar cell, such as "Monday 1 March 2027: Done". */
export function describeDay({
  date,
  state,
  doneSessions,
  prescribedSessions,
}: DayProgress): string {
  const outcome =
    state === "done" && doneSessions < prescribedSessions
      ? i18n.t("progress:calendar.sessionCount", {
          done: doneSessions,
          prescribed: prescribedSessions,
        })
      : i18n.t(`progress:calendar.states.${state}`);
  return i18n.t("progress:calendar.day", { date: formatLongDate(date), state: outcome });
}

/** "21 min" or "5 h 12 min", or null for a session that has not ended. */
export function formatSessionDuration({
  startedAt,
  endedAt,
}: Pick<Session, "startedAt" | "endedAt">): string | null {
  if (endedAt === null) return null;
  const minutes = Math.max(1, differenceInMinutes(endedAt, startedAt, { roundingMethod: "round" }));
  if (minutes < minutesInHour) return i18n.t("progress:history.minutes", { minutes });
  return i18n.t("progress:history.hoursAndMinutes", {
    hours: Math.floor(minutes / minutesInHour),
    minutes: minutes % minutesInHour,
  });
}
