import type { JournalEntry, PatientOverview, Progress, Session } from "../api/generated";
import { computeAdherence, type Adherence } from "./adherence";
import { addCalendarDays, DAYS_PER_WEEK, type CalendarDate } from "./dates";
import { getDateInZone } from "./timeZones";

export const SUMMARY_WINDOW_DAYS = 28;

export interface ScoreTrend {
  first: number;
  last: number;
  highest: number;
}

export interface SummaryNote {
  date: CalendarDate;
  /** Null for a note from the journal. */
  exerciseName: string | null;
  text: string;
}

export interface PatientSummary {
  startDate: CalendarDate;
  endDate: CalendarDate;
  weekAdherence: Adherence;
  monthAdherence: Adherence;
  /** Null when no session in the window has that score. */
  painTrend: ScoreTrend | null;
  effortTrend: ScoreTrend | null;
  /** Most often skipped first. */
  skippedExercises: { name: string; count: number }[];
  /** Oldest first. */
  notes: SummaryNote[];
}

export interface PatientRecords {
  patient: PatientOverview;
  progress: Progress;
  sessions: readonly Session[];
  journalEntries: readonly JournalEntry[];
}

export function getSummaryStartDate(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, 1 - SUMMARY_WINDOW_DAYS);
}

function computeTrend(scores: readonly (number | null)[]): ScoreTrend | null {
  const values = scores.filter((score) => score !== null);
  const first = values[0];
  const last = values.at(-1);
  return first === undefined || last === undefined
    ? null
    : { first, last, highest: Math.max(...values) };
}

function countSkippedExercises(sessions: readonly Session[]): PatientSummary["skippedExercises"] {
  const countsByName = new Map<string, number>();
  for (const { completed, exerciseName } of sessions.flatMap((session) => session.logs)) {
    if (!completed) countsByName.set(exerciseName, (countsByName.get(exerciseName) ?? 0) + 1);
  }
  return Array.from(countsByName, ([name, count]) => ({ name, count })).sort(
    (first, second) => second.count - first.count,
  );
}

/** Summarizes the 28 days that end on `today` in the patient's time zone. */
export function buildPatientSummary(
  { patient, progress, sessions, journalEntries }: PatientRecords,
  today: CalendarDate,
): PatientSummary {
  const startDate = getSummaryStartDate(today);
  const sessionScores = progress.sessions.filter(({ scheduledDate }) => scheduledDate >= startDate);
  const recentSessions = sessions.filter(({ scheduledDate }) => scheduledDate >= startDate);
  const sessionNotes = recentSessions.flatMap(({ scheduledDate, logs }) =>
    logs.flatMap(({ exerciseName, note }): SummaryNote[] =>
      note ? [{ date: scheduledDate, exerciseName, text: note }] : [],
    ),
  );
  const journalNotes = journalEntries.flatMap(({ createdAt, notes }): SummaryNote[] =>
    notes
      ? [{ date: getDateInZone(createdAt, patient.timeZone), exerciseName: null, text: notes }]
      : [],
  );

  return {
    startDate,
    endDate: today,
    weekAdherence: computeAdherence(progress, today, DAYS_PER_WEEK),
    monthAdherence: computeAdherence(progress, today, SUMMARY_WINDOW_DAYS),
    painTrend: computeTrend(sessionScores.map((session) => session.pain)),
    effortTrend: computeTrend(sessionScores.map((session) => session.rpe)),
    skippedExercises: countSkippedExercises(recentSessions),
    notes: [...sessionNotes, ...journalNotes]
      .filter(({ date }) => date >= startDate)
      .sort((first, second) => first.date.localeCompare(second.date)),
  };
}
