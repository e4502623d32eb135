import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { alertKeys } from "../../../api/alerts";
import type { PatientOverview } from "../../../api/generated";
import { loadNextPage } from "../../../api/paging";
import { invalidatePatientData } from "../../../api/patients";
import { useProgressQuery } from "../../../api/progress";
import { EmptyState } from "../../../components/EmptyState";
import { LoadMoreFooter } from "../../../components/LoadMoreFooter";
import { QueryState } from "../../../components/QueryState";
import { RefreshFailedBanner } from "../../../components/RefreshFailedBanner";
import { SectionTabs } from "../../../components/SectionTabs";
import { Skeleton, SkeletonRows } from "../../../components/Skeleton";
import { Radius, Spacing } from "../../../constants/theme";
import { useListProps } from "../../../hooks/useListProps";
import { useToday } from "../../../hooks/useToday";
import { getDateInZone } from "../../../lib/timeZones";
import { PatientActions } from "./PatientActions";
import { PatientAlerts } from "./PatientAlerts";
import { RecommendationList } from "./RecommendationList";
import { SummaryCard } from "./SummaryCard";
import { RECORD_SECTIONS, useRecordSection, type RecordSection } from "./useRecordSection";

const EMPTY_ILLUSTRATIONS = {
  charts: "progress",
  exercises: "program",
  sessions: "progress",
  journal: "journal",
  versions: "program",
} as const;

/** One virtualized list for every section, so that switching sections keeps the scroll position. */
export function PatientRecordList({ patient }: { patient: PatientOverview }): ReactElement {
  const { t } = useTranslation("patients");
  const queryClient = useQueryClient();
  const today = useToday(patient.timeZone);
  const [section, setSection] = useState<RecordSection>("charts");
  const { rows, query, pagedQuery } = useRecordSection(section, patient, today);
  const progressQuery = useProgressQuery(patient.id);
  const hasSummary = patient.latestPain !== null || progressQuery.data?.schedules.length !== 0;
  const refetch = (): Promise<unknown> =>
    Promise.all([
      invalidatePatientData(queryClient, patient.id),
      queryClient.invalidateQueries({ queryKey: alertKeys.open }),
    ]);
  const listProps = useListProps(refetch);
  // A section that failed offers one Retry for the whole screen.
  const hasSectionFailed = query.isError && query.data === undefined;

  const header = (
    <View style={styles.header}>
      <PatientActions patient={patient} />
      <PatientAlerts patient={patient} />
      <RefreshFailedBanner query={progressQuery} />
      {progressQuery.data && hasSummary && (
        <SummaryCard
          patient={patient}
          progress={progressQuery.data}
          // Days after the last fetch are unknown, not missed.
          today={getDateInZone(progressQuery.dataUpdatedAt, patient.timeZone)}
        />
      )}
      {progressQuery.isLoading && <Skeleton height={180} radius={Radius.card} />}
      <RecommendationList patientId={patient.id} reportsFailure={!hasSectionFailed} />
      <SectionTabs
        accessibilityLabel={t("detail.sectionsLabel")}
        options={RECORD_SECTIONS.map((value) => ({ value, label: t(`detail.sections.${value}`) }))}
        selectedValue={section}
        onSelect={setSection}
      />
    </View>
  );

  return (
    <FlatList
      {...listProps}
      data={rows}
      renderItem={({ item }) => item.element}
      onEndReached={pagedQuery && (() => loadNextPage(pagedQuery))}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState
          query={{ data: query.data, isError: query.isError, refetch }}
          skeleton={
            section === "charts" ? <Skeleton height={280} radius={Radius.card} /> : <SkeletonRows />
          }
        >
          {() => (
            <EmptyState
              compact
              illustration={EMPTY_ILLUSTRATIONS[section]}
              title={t(`detail.empty.${section}.title`)}
              message={t(`detail.empty.${section}.message`)}
            />
          )}
        </QueryState>
      }
      ListFooterComponent={pagedQuery && <LoadMoreFooter query={pagedQuery} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: Spacing.md, marginBottom: Spacing.md },
});
