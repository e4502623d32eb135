import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useJournal } from "../../../api/journal";
import { Button } from "../../../components/Button";
import { ScoreTrendSkeleton } from "../../../components/progress/ScoreTrendSkeleton";
import { QueryState } from "../../../components/QueryState";
import { Screen } from "../../../components/Screen";
import { SettingsButton } from "../../../components/SettingsButton";
import { SkeletonRows } from "../../../components/Skeleton";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { JournalList } from "./JournalList";

export function JournalScreen(): ReactElement {
  const { t } = useTranslation("journal");
  const navigation = useNavigation();
  const { query, entries } = useJournal(useCurrentUser().id);
  const skeleton = (
    <>
      <ScoreTrendSkeleton />
      <SkeletonRows count={4} leading="none" />
    </>
  );
  // The button stays outside the list, so that an entry can be written while nothing has loaded.
  const toolbar = (
    <Button icon="plus" label={t("newEntry")} onPress={() => navigation.navigate("JournalEntry")} />
  );
  return (
    <Screen title={t("title")} trailing={<SettingsButton />} toolbar={toolbar} scroll={false}>
      <QueryState
        query={{ data: entries, isError: query.isError, refetch: query.refetch }}
        skeleton={skeleton}
        padded
      >
        {(loadedEntries) => <JournalList entries={loadedEntries} query={query} />}
      </QueryState>
    </Screen>
  );
}
