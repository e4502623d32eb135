import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import type { Progress } from "../../../api/generated";
import { loadNextPage } from "../../../api/paging";
import { useSessionHistory } from "../../../api/sessions";
import { GroupedRow } from "../../../components/GroupedRow";
import { LoadMoreFooter } from "../../../components/LoadMoreFooter";
import { PainEffortCard } from "../../../components/progress/PainEffortCard";
import { QueryState } from "../../../components/QueryState";
import { RefreshFailedBanner } from "../../../components/RefreshFailedBanner";
import { SectionLabel } from "../../../components/SectionLabel";
import { SkeletonRows } from "../../../components/Skeleton";
import { RefusedWritesBanner } from "../../../components/sync/RefusedWritesBanner";
import { Spacing } from "../../../constants/theme";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { useListProps } from "../../../hooks/useListProps";
import { useToday } from "../../../hooks/useToday";
import { HistoryRow } from "./HistoryRow";
import { NoSessions } from "./NoSessions";
import { StreakCard } from "./StreakCard";

interface ProgressListProps {
  progress: Progress;
  query: UseQueryResult<Progress>;
}

/** The session history, with the streak and the chart as its header. */
export function ProgressList({ progress, query }: ProgressListProps): ReactElement {
  const { t } = useTranslation("progress");
  const user = useCurrentUser();
  const today = useToday(user.timeZone);
  const { query: historyQuery, sessions = [] } = useSessionHistory(user.id);
  const refetch = (): Promise<unknown> => Promise.all([query.refetch(), historyQuery.refetch()]);
  const listProps = useListProps(refetch);

  const hasSchedule = progress.schedules.length > 0;
  const hasSessions = progress.sessions.length > 0;
  const header = (
    <View style={styles.header}>
      <RefusedWritesBanner />
      <RefreshFailedBanner
        query={{ data: progress, isError: query.isError || historyQuery.isRefetchError, refetch }}
      />
      {hasSchedule && <StreakCard facts={progress} today={today} />}
      {hasSessions && (
        <>
          <PainEffortCard progress={progress} today={today} />
          <SectionLabel>{t("history.title")}</SectionLabel>
        </>
      )}
    </View>
  );

  return (
    <FlatList
      {...listProps}
      data={sessions}
      windowSize={5}
      keyExtractor={(session) => session.id}
      ListHeaderComponent={header}
      onEndReached={() => loadNextPage(historyQuery)}
      ListEmptyComponent={
        hasSessions ? (
          <QueryState query={historyQuery} skeleton={<SkeletonRows leading="none" />}>
            {() => null}
          </QueryState>
        ) : (
          <NoSessions hasSchedule={hasSchedule} />
        )
      }
      ListFooterComponent={<LoadMoreFooter query={historyQuery} />}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} count={sessions.length}>
          <HistoryRow session={item} today={today} />
        </GroupedRow>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: Spacing.md, marginBottom: Spacing.md } });
