import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import type { Conversation } from "../../api/generated";
import { EmptyState } from "../../components/EmptyState";
import { GroupedRow } from "../../components/GroupedRow";
import { RefreshFailedBanner } from "../../components/RefreshFailedBanner";
import { Spacing } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useListProps } from "../../hooks/useListProps";
import { useToday } from "../../hooks/useToday";
import { matchesSearch } from "../../lib/search";
import { ConversationRow } from "./ConversationRow";
import { NoConversations } from "./NoConversations";
import { PatientFooter } from "./PatientFooter";
import { useStoredDrafts } from "./useStoredDrafts";

interface ConversationListProps {
  conversations: Conversation[];
  search: string;
  query: UseQueryResult<Conversation[]>;
}

export function ConversationList({
  conversations,
  search,
  query,
}: ConversationListProps): ReactElement {
  const { t } = useTranslation("messages");
  const { role, timeZone } = useCurrentUser();
  const today = useToday(timeZone);
  const listProps = useListProps(query.refetch);
  const drafts = useStoredDrafts();
  const isOutdated = useIsOnline() && query.isError;
  const matches = conversations.filter(({ participantName }) =>
    matchesSearch(search, [participantName ?? ""]),
  );

  return (
    <FlatList
      {...listProps}
      data={matches}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} count={matches.length}>
          <ConversationRow conversation={item} draft={drafts?.get(item.id)} today={today} />
        </GroupedRow>
      )}
      ListHeaderComponent={isOutdated ? <RefreshFailedBanner query={query} /> : undefined}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        conversations.length === 0 ? (
          <NoConversations />
        ) : (
          <EmptyState
            illustration="search"
            title={t("list.noMatchTitle")}
            message={t("list.noMatchMessage")}
          />
        )
      }
      ListFooterComponent={
        role === "patient" && matches.length > 0 ? (
          <PatientFooter conversations={conversations} />
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: Spacing.md } });
