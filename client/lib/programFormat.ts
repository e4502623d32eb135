import { i18n } from "../locales/i18n";
import type { Dose } from "./dose";
import { estimateProgramMinutes } from "./exerciseTimeline";

/** "5 exercises · about 22 min · from Dana Okafor". */
export function formatProgramDetails(
  doses: readonly Dose[],
  clinicianName?: string | null,
): string {
  const parts = [
    i18n.t("today:details.exercises", { count: doses.length }),
    i18n.t("today:details.minutes", { minutes: estimateProgramMinutes(doses) }),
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
