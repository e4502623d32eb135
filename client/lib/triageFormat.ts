import type { OpenAlertScore } from "../api/generated";
import { i18n } from "../locales/i18n";
import { formatRelativeDate, formatRelativeTime } from "./dateFormat";
import { getDateInZone } from "./timeZones";
import type { TriagedPatient } from "./triage";

/** "Pain 8 on Mini Squat · 12 min ago". */
export function formatAlertScore(score: OpenAlertScore, now: number, timeZone: string): string {
  const { pain, exerciseName, loggedAt } = score;
  const time = formatRelativeTime(loggedAt, now, timeZone);
  return exerciseName === null
    ? i18n.t("patients:reasons.journalAlert", { pain, time })
    : i18n.t("patients:reasons.exerciseAlert", { pain, exerciseName, time });
}

function formatReason({ patient, reason }: TriagedPatient, now: number): string {
  const today = getDateInZone(now, patient.timeZone);
  switch (reason.kind) {
    case "alert":
      return formatAlertScore(reason.score, now, patient.timeZone);
    case "stopped":
      return i18n.t(
        patient.lastSessionDate ? "patients:reasons.stopped" : "patients:reasons.neverStarted",
        { count: reason.idleDays },
      );
    case "lowAdherence":
      return i18n.t("patients:reasons.lowAdherence", {
        countedDays: reason.countedDays,
        scheduledDays: reason.scheduledDays,
      });
    case "noProgram":
      return i18n.t("patients:reasons.noProgram");
    case "startsLater":
      return i18n.t("patients:reasons.startsLater", {
        date: formatRelativeDate(reason.startDate, today),
      });
    case "onTrack":
      return patient.lastSessionDate
        ? i18n.t("patients:reasons.lastSession", {
            date: formatRelativeDate(patient.lastSessionDate, today),
          })
        : i18n.t("patients:reasons.noSessions");
  }
}

/** The line under a patient's name: "Last session Wed · 1 suggestion". */
export function formatTriageStatus(triagedPatient: TriagedPatient, now: number): string {
  const reasonText = formatReason(triagedPatient, now);
  const count = triagedPatient.patient.pendingRecommendationCount;
  if (count === 0 || triagedPatient.reason.kind === "alert") return reasonText;
  return `${reasonText} · ${i18n.t("patients:reasons.suggestions", { count })}`;
}
