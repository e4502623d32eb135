import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { useConversationsQuery } from "../../api/messages";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SearchField } from "../../components/SearchField";
import { SettingsButton } from "../../components/SettingsButton";
import { SkeletonRows } from "../../components/Skeleton";
import { ConversationList } from "./ConversationList";

/** A shorter list fits on the screen and needs no search. */
const MIN_SEARCHABLE_COUNT = 7;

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
          <ConversationList conversations={conversations} search={search} query={query} />
        )}
      </QueryState>
    </Screen>
  );
}
