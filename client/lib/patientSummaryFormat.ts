import type { PatientOverview } from "../api/generated";
import { i18n } from "../locales/i18n";
import type { Adherence } from "./adherence";
import { formatLongDate, formatShortDate } from "./dateFormat";
import { DAYS_PER_WEEK } from "./dates";
import { SUMMARY_WINDOW_DAYS, type PatientSummary, type ScoreTrend } from "./patientSummary";
import { formatPercent } from "./progressFormat";

export interface SummaryHighlight {
  kind: "sessions" | "trend" | "skipped" | "note";
  text: string;
  caption?: string;
}

const t = i18n.getFixedT(null, "patients");

/** "Mini Squat (2), Heel Slide (1)". */
function formatSkippedExercises({ skippedExercises }: PatientSummary): string {
  return skippedExercises.map(({ name, count }) => `${name} (${count})`).join(", ");
}

function formatAdherenceLine(windowDays: number, adherence: Adherence): string {
  if (adherence.percent === null) return t("record.noAdherence", { windowDays });
  const values = { ...adherence, windowDays, percent: formatPercent(adherence.percent) };
  return t(
    adherence.prescribedSessions > adherence.scheduledDays
      ? "record.adherenceWithSessions"
      : "record.adherence",
    values,
  );
}

function formatTrendLine(name: string, trend: ScoreTrend | null): string {
  return trend ? t("record.trend", { name, ...trend }) : t("record.noTrend", { name });
}

/** Plain text for pasting into a clinical record. */
export function formatPatientSummary(
  { displayName, program }: PatientOverview,
  summary: PatientSummary,
): string {
  const noteLines = summary.notes.map(({ date, exerciseName, text }) =>
    t("record.note", {
      date: formatShortDate(date),
      source: exerciseName ?? t("record.journal"),
      text: text.replace(/\s+/g, " "),
    }),
  );
  return [
    t("record.title", { name: displayName }),
    t("record.period", {
      from: formatLongDate(summary.startDate),
      to: formatLongDate(summary.endDate),
    }),
    program
      ? t("record.program", { name: program.name, version: program.version })
      : t("record.noProgram"),
    formatAdherenceLine(DAYS_PER_WEEK, summary.weekAdherence),
    formatAdherenceLine(SUMMARY_WINDOW_DAYS, summary.monthAdherence),
    formatTrendLine(t("record.pain"), summary.painTrend),
    formatTrendLine(t("record.effort"), summary.effortTrend),
    t("record.skipped", { exercises: formatSkippedExercises(summary) || t("record.none") }),
    t(noteLines.length > 0 ? "record.notes" : "record.noNotes"),
    ...noteLines,
    t("record.source"),
  ].join("\n");
}

/** The short lines under the summary's numbers. Facts that the patient has none of are omitted. */
export function listSummaryHighlights(summary: PatientSummary): SummaryHighlight[] {
  const { weekAdherence, painTrend, effortTrend, skippedExercises, notes, endDate } = summary;
  const latestNote = notes.at(-1);
  const trends = [
    painTrend && t("summary.painTrend", { ...painTrend }),
    effortTrend && t("summary.effortTrend", { ...effortTrend }),
  ].filter(Boolean);
  const highlights: (SummaryHighlight | false)[] = [
    weekAdherence.prescribedSessions > weekAdherence.scheduledDays && {
      kind: "sessions",
      text: t("summary.sessions", { ...weekAdherence }),
    },
    trends.length > 0 && {
      kind: "trend",
      text: t("summary.window", { trends: trends.join(", ") }),
    },
    skippedExercises.length > 0 && {
      kind: "skipped",
      text: t("summary.skipped", { exercises: formatSkippedExercises(summary) }),
    },
    latestNote !== undefined && {
      kind: "note",
      text: t("summary.quotedNote", { text: latestNote.text }),
      caption: [
        formatShortDate(latestNote.date, endDate),
        latestNote.exerciseName ?? t("detail.sections.journal"),
        notes.length > 1 && t("summary.noteCount", { total: notes.length }),
      ]
        .filter(Boolean)
        .join(" · "),
    },
  ];
  return highlights.filter((highlight) => highlight !== false);
}
