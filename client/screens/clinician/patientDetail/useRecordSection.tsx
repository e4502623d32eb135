import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { PatientOverview } from "../../../api/generated";
import { useJournal } from "../../../api/journal";
import type { PagedQuery } from "../../../api/paging";
import { useProgramVersionsQuery } from "../../../api/patients";
import { useProgressQuery } from "../../../api/progress";
import { useSessionHistory } from "../../../api/sessions";
import { GroupedRow } from "../../../components/GroupedRow";
import { JournalRow } from "../../../components/journal/JournalRow";
import type { QueryStateSource } from "../../../components/QueryState";
import type { CalendarDate } from "../../../lib/dates";
import { findPreviousVersion, listPrescribedExercises } from "../../../lib/programHistory";
import { getDateInZone } from "../../../lib/timeZones";
import { PatientCharts } from "./PatientCharts";
import { PrescribedExerciseRow } from "./PrescribedExerciseRow";
import { ProgramVersionRow } from "./ProgramVersionRow";
import { SessionNotesRow } from "./SessionNotesRow";

export const RECORD_SECTIONS = ["charts", "exercises", "sessions", "journal", "versions"] as const;

export type RecordSection = (typeof RECORD_SECTIONS)[number];

interface RecordRow {
  key: string;
  element: ReactElement;
}

interface RecordSectionContent {
  rows: RecordRow[];
  /** Decides between the loading, error and empty states when there are no rows. */
  query: QueryStateSource<unknown>;
  pagedQuery?: PagedQuery;
}

function buildPagedContent(
  query: QueryStateSource<unknown> & PagedQuery,
  rows: RecordRow[],
): RecordSectionContent {
  const groupedRows = rows.map(({ key, element }, index) => ({
    key,
    element: (
      <GroupedRow index={index} count={rows.length}>
        {element}
      </GroupedRow>
    ),
  }));
  return { rows: groupedRows, query, pagedQuery: query };
}

/** Every section's first page loads with the screen, so all of them are available offline. */
export function useRecordSection(
  section: RecordSection,
  patient: PatientOverview,
  today: CalendarDate,
): RecordSectionContent {
  const navigation = useNavigation();
  const { id: patientId, timeZone } = patient;
  const progressQuery = useProgressQuery(patientId);
  const programsQuery = useProgramVersionsQuery(patientId);
  const { query: sessionsQuery, sessions = [] } = useSessionHistory(patientId);
  const { query: journalQuery, entries = [] } = useJournal(patientId);
  const programs = programsQuery.data ?? [];

  switch (section) {
    case "charts": {
      const progress = progressQuery.data;
      const hasData = progress && (progress.schedules.length > 0 || entries.length > 1);
      const rows = hasData
        ? [
            {
              key: section,
              element: (
                <PatientCharts
                  patient={patient}
                  progress={progress}
                  today={today}
                  fetchedDate={getDateInZone(progressQuery.dataUpdatedAt, timeZone)}
                  hasJournalTrend={entries.length > 1}
                />
              ),
            },
          ]
        : [];
      return { rows, query: progressQuery };
    }
    case "exercises":
      return buildPagedContent(
        programsQuery,
        listPrescribedExercises(programs).map((item) => ({
          key: item.prescription.id,
          element: <PrescribedExerciseRow patientId={patientId} item={item} sessions={sessions} />,
        })),
      );
    case "sessions":
      return buildPagedContent(
        sessionsQuery,
        sessions.map((session) => ({
          key: session.id,
          element: (
            <SessionNotesRow
              session={session}
              today={today}
              onPress={() =>
                navigation.navigate("SessionDetail", { patientId, sessionId: session.id })
              }
            />
          ),
        })),
      );
    case "journal":
      return buildPagedContent(
        journalQuery,
        entries.map((entry) => ({
          key: entry.id,
          element: <JournalRow entry={entry} timeZone={timeZone} today={today} />,
        })),
      );
    case "versions":
      return buildPagedContent(
        programsQuery,
        programs.map((program) => ({
          key: program.id,
          element: (
            <ProgramVersionRow
              program={program}
              previous={findPreviousVersion(programs, program)}
              timeZone={timeZone}
              today={today}
            />
          ),
        })),
      );
  }
}
