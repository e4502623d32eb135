import { useEffect } from "react";

import type { PatientOverview, Progress } from "../../../api/generated";
import { useJournal } from "../../../api/journal";
import { loadNextPage, type PagedQuery } from "../../../api/paging";
import { useSessionHistory } from "../../../api/sessions";
import type { CalendarDate } from "../../../lib/dates";
import {
  buildPatientSummary,
  getSummaryStartDate,
  type PatientSummary,
} from "../../../lib/patientSummary";
import { getDateInZone } from "../../../lib/timeZones";

interface PatientSummaryResult {
  summary: PatientSummary;
  /** False while pages of sessions or journal entries inside the window are missing. */
  isComplete: boolean;
}

/** Loads pages until `oldestDate` precedes `startDate`. Returns true once none is missing. */
function usePagesSince(
  query: PagedQuery & { data: unknown },
  oldestDate: CalendarDate | undefined,
  startDate: CalendarDate,
): boolean {
  const needsNextPage = query.hasNextPage && (oldestDate ?? startDate) >= startDate;
  useEffect(() => {
    if (needsNextPage) loadNextPage(query);
  }, [needsNextPage, query]);
  return query.data !== undefined && !needsNextPage;
}

export function usePatientSummary(
  patient: PatientOverview,
  progress: Progress,
  today: CalendarDate,
): PatientSummaryResult {
  const { query: sessionsQuery, sessions = [] } = useSessionHistory(patient.id);
  const { query: journalQuery, entries: journalEntries = [] } = useJournal(patient.id);
  const startDate = getSummaryStartDate(today);
  const oldestEntry = journalEntries.at(-1);
  const hasAllSessions = usePagesSince(sessionsQuery, sessions.at(-1)?.scheduledDate, startDate);
  const hasAllEntries = usePagesSince(
    journalQuery,
    oldestEntry && getDateInZone(oldestEntry.createdAt, patient.timeZone),
    startDate,
  );
  return {
    summary: buildPatientSummary({ patient, progress, sessions, journalEntries }, today),
    isComplete: hasAllSessions && hasAllEntries,
  };
}
