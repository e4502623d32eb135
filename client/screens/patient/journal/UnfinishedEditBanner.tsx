import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/Banner";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { listDraftEntryIds } from "../../../services/journalDraftStore";

/** Opens the draft of an interrupted edit, whose entry may no longer have an Edit button. */
export function UnfinishedEditBanner(): ReactElement | null {
  const { t } = useTranslation("journal");
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const { data: entryIds, refetch } = useQuery({
    queryKey: ["journalDraftEntryIds"],
    queryFn: () => listDraftEntryIds(userId),
    networkMode: "always",
    meta: { persist: false },
  });
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const entryId = entryIds?.[0];
  if (entryId === undefined) return null;
  return (
    <Banner
      icon="edit-3"
      message={t("draft.unfinishedEdit")}
      action={{
        label: t("draft.resumeEdit"),
        onPress: () => navigation.navigate("JournalEntry", { entryId }),
      }}
    />
  );
}
