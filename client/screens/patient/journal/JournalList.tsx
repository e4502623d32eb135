import { useNavigation } from "@react-navigation/native";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import type { JournalEntry } from "../../../api/generated";
import { loadNextPage } from "../../../api/paging";
import { EmptyState } from "../../../components/EmptyState";
import { GroupedRow } from "../../../components/GroupedRow";
import { JournalRow } from "../../../components/journal/JournalRow";
import { JournalTrendCard } from "../../../components/journal/JournalTrendCard";
import { LoadMoreFooter } from "../../../components/LoadMoreFooter";
import { RefreshFailedBanner } from "../../../components/RefreshFailedBanner";
import { SectionLabel } from "../../../components/SectionLabel";
import { RefusedWritesBanner } from "../../../components/sync/RefusedWritesBanner";
import { Spacing } from "../../../constants/theme";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { useListProps } from "../../../hooks/useListProps";
import { useNow } from "../../../hooks/useNow";
import { useToday } from "../../../hooks/useToday";
import { isEntryEditable } from "../../../lib/journal";
import { UnfinishedEditBanner } from "./UnfinishedEditBanner";

interface JournalListProps {
  entries: JournalEntry[];
  query: UseInfiniteQueryResult;
}

export function JournalList({ entries, query }: JournalListProps): ReactElement {
  const { t } = useTranslation("journal");
  const navigation = useNavigation();
  const { id: patientId, timeZone } = useCurrentUser();
  const today = useToday(timeZone);
  const now = useNow();
  const listProps = useListProps(query.refetch);
  // The list's footer reports the failure of an earlier page.
  const isOutdated = query.isError && !query.isFetchNextPageError;

  const header = (
    <View style={styles.header}>
      <RefusedWritesBanner />
      <UnfinishedEditBanner />
      <RefreshFailedBanner query={{ data: entries, isError: isOutdated, refetch: query.refetch }} />
      {entries.length > 1 && (
        <JournalTrendCard patientId={patientId} timeZone={timeZone} today={today} />
      )}
      {entries.length > 0 && <SectionLabel>{t("entries")}</SectionLabel>}
    </View>
  );
  return (
    <FlatList
      {...listProps}
      data={entries}
      windowSize={5}
      keyExtractor={(entry) => entry.id}
      onEndReached={() => loadNextPage(query)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState illustration="journal" title={t("empty.title")} message={t("empty.message")} />
      }
      ListFooterComponent={<LoadMoreFooter query={query} />}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} count={entries.length}>
          <JournalRow
            entry={item}
            timeZone={timeZone}
            today={today}
            onEdit={
              isEntryEditable(item, now)
                ? () => navigation.navigate("JournalEntry", { entryId: item.id })
                : undefined
            }
          />
        </GroupedRow>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: Spacing.md, marginBottom: Spacing.md } });
