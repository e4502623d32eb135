import type { OpenAlertScore, PatientOverview } from "../api/generated";
import { computeAdherence, countMissedDays, type Adherence } from "./adherence";
import { countDaysBetween, DAYS_PER_WEEK, type CalendarDate } from "./dates";
import { getDateInZone } from "./timeZones";

const STOPPED_AFTER_MISSED_DAYS = 2;
const LOW_ADHERENCE_PERCENT = 50;

export type TriageReason =
  | { kind: "alert"; score: OpenAlertScore }
  | { kind: "stopped"; idleDays: number }
  | { kind: "lowAdherence"; countedDays: number; scheduledDays: number }
  | { kind: "noProgram" }
  | { kind: "startsLater"; startDate: CalendarDate }
  | { kind: "onTrack" };

export const TRIAGE_GROUPS = ["needsAttention", "noProgram", "onTrack"] as const;

export type TriageGroup = (typeof TRIAGE_GROUPS)[number];

const REASON_RANKING: Record<TriageReason["kind"], { rank: number; group: TriageGroup }> = {
  alert: { rank: 0, group: "needsAttention" },
  stopped: { rank: 1, group: "needsAttention" },
  lowAdherence: { rank: 2, group: "needsAttention" },
  noProgram: { rank: 3, group: "noProgram" },
  startsLater: { rank: 4, group: "onTrack" },
  onTrack: { rank: 4, group: "onTrack" },
};

export interface TriagedPatient {
  patient: PatientOverview;
  reason: TriageReason;
  group: TriageGroup;
  /** 7-day adherence; null when no date was scheduled. */
  adherencePercent: number | null;
}

function getTriageReason(
  patient: PatientOverview,
  adherence: Adherence,
  today: CalendarDate,
): TriageReason {
  const { openAlert, program, lastSessionDate, recentProgress } = patient;
  if (openAlert) return { kind: "alert", score: openAlert };
  if (!program) return { kind: "noProgram" };
  if (program.startDate > today) return { kind: "startsLater", startDate: program.startDate };

  // A once-a-week schedule has one date in the window, so one miss and an idle week also qualify.
  const idleDays = countDaysBetween(lastSessionDate ?? program.startDate, today);
  const minMissedDays = idleDays > DAYS_PER_WEEK ? 1 : STOPPED_AFTER_MISSED_DAYS;
  if (
    idleDays >= STOPPED_AFTER_MISSED_DAYS &&
    countMissedDays(recentProgress, today) >= minMissedDays
  )
    return { kind: "stopped", idleDays };

  const { percent, countedDays, scheduledDays } = adherence;
  if (scheduledDays > 1 && percent !== null && percent < LOW_ADHERENCE_PERCENT)
    return { kind: "lowAdherence", countedDays, scheduledDays };
  return { kind: "onTrack" };
}

/** Orders patients who share a reason; a higher value sorts first. */
function getSeverity(reason: TriageReason): number {
  if (reason.kind === "alert") return reason.score.pain;
  return reason.kind === "stopped" ? reason.idleDays : 0;
}

/**
 * Sorts `patients` by reason, then severity, then name. `fetchedAt` is when the rows were read,
 * in epoch milliseconds: judging cached rows by the current date would invent missed days.
 */
export function triagePatients(
  patients: readonly PatientOverview[],
  fetchedAt: number,
): TriagedPatient[] {
  const nameCollator = new Intl.Collator();
  return patients
    .map((patient): TriagedPatient => {
      const today = getDateInZone(fetchedAt, patient.timeZone);
      const adherence = computeAdherence(patient.recentProgress, today, DAYS_PER_WEEK);
      const reason = getTriageReason(patient, adherence, today);
      return {
        patient,
        reason,
        group: REASON_RANKING[reason.kind].group,
        adherencePercent: adherence.percent,
      };
    })
    .sort(
      (first, second) =>
        REASON_RANKING[first.reason.kind].rank - REASON_RANKING[second.reason.kind].rank ||
        getSeverity(second.reason) - getSeverity(first.reason) ||
        nameCollator.compare(first.patient.displayName, second.patient.displayName),
    );
}
