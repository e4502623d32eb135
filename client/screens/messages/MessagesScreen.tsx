import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import type { Conversation } from "../../api/generated";
import { useConversationsQuery } from "../../api/messages";
import { EmptyState } from "../../components/EmptyState";
import { GroupedRow } from "../../components/GroupedRow";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SearchField } from "../../components/SearchField";
import { SettingsButton } from "../../components/SettingsButton";
import { SkeletonRows } from "../../components/Skeleton";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useListProps } from "../../hooks/useListProps";
import { useToday } from "../../hooks/useToday";
import { matchesSearch } from "../../lib/search";
import { ConversationRow } from "./ConversationRow";
import { PatientFooter } from "./PatientFooter";

/** A shorter list fits on the screen and needs no search. */
const MIN_SEARCHABLE_COUNT = 7;

function NoConversations(): ReactElement {
  const { t } = useTranslation("messages");
  const { role } = useCurrentUser();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="messages"
      title={t("empty.title")}
      message={t(`empty.${role}.message`)}
      action={{
        label: t(`empty.${role}.action`),
        onPress: () =>
          role === "patient"
            ? navigation.navigate("PatientTabs", { screen: "Today" })
            : navigation.navigate("ClinicianTabs", { screen: "Patients" }),
      }}
    />
  );
}

interface ConversationListProps {
  conversations: Conversation[];
  search: string;
  onRefresh: () => Promise<unknown>;
}

function ConversationList({
  conversations,
  search,
  onRefresh,
}: ConversationListProps): ReactElement {
  const { t } = useTranslation("messages");
  const { role, timeZone } = useCurrentUser();
  const today = useToday(timeZone);
  const listProps = useListProps(onRefresh);
  const matches = conversations.filter(({ participantName }) =>
    matchesSearch(search, [participantName ?? ""]),
  );

  return (
    <FlatList
      {...listProps}
      data={matches}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} count={matches.length}>
          <ConversationRow conversation={item} today={today} />
        </GroupedRow>
      )}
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

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation("messages");
  const query = useConversationsQuery();
  const [search, setSearch] = useState("");
  const { refetch } = query;
  const isSearchable = search !== "" || (query.data?.length ?? 0) >= MIN_SEARCHABLE_COUNT;

  // A new link adds a conversation without any message event.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return (
    <Screen
      title={t("title")}
      trailing={<SettingsButton />}
      toolbar={
        isSearchable && (
          <SearchField value={search} onChangeText={setSearch} placeholder={t("search")} />
        )
      }
      scroll={false}
    >
      <QueryState query={query} skeleton={<SkeletonRows leading="avatar" />} padded>
        {(conversations) => (
          <ConversationList conversations={conversations} search={search} onRefresh={refetch} />
        )}
      </QueryState>
    </Screen>
  );
}
