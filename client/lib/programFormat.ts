import { i18n } from "../locales/i18n";
import type { Dose } from "./dose";
import { estimateProgramMinutes } from "./exerciseTimeline";

const MIN_MINUTES_FOR_HOURS = 90;

/** "about 22 min", or from 90 minutes on to the half hour: "about 1.5 hours". */
export function formatEstimate(minutes: number): string {
  return minutes < MIN_MINUTES_FOR_HOURS
    ? i18n.t("today:details.minutes", { minutes })
    : i18n.t("today:details.hours", { hours: Math.round(minutes / 30) / 2 });
}

/** "5 exercises · about 22 min · from Dana Okafor". */
export function formatProgramDetails(
  doses: readonly Dose[],
  clinicianName?: string | null,
): string {
  const parts = [
    i18n.t("today:details.exercises", { count: doses.length }),
    formatEstimate(estimateProgramMinutes(doses)),
    clinicianName && i18n.t("today:details.clinician", { name: clinicianName }),
  ];
  return parts.filter(Boolean).join(" · ");
}

/** "Once a day", "Twice a day", "3 times a day". */
export function formatFrequency(sessionsPerDay: number): string {
  return sessionsPerDay === 2
    ? i18n.t("builder:schedule.twiceADay")
    : i18n.t("builder:schedule.frequency", { count: sessionsPerDay });
}
