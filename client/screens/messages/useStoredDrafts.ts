import { useFocusEffect } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useCallback, useEffect, useState } from "react";

import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useServices } from "../../hooks/useServices";
import type { Draft } from "../../lib/messages";
import {
  readMessageDraft,
  readMessageDrafts,
  writeMessageDraft,
} from "../../services/messageDraftStore";

/** The stored draft, which is undefined until it has been read or the user has typed. */
export function useStoredDraft(
  conversationId: string,
): [Draft | undefined, (draft: Draft) => void] {
  const { crashReporter } = useServices();
  const userId = useCurrentUser().id;
  const [draft, setDraft] = useState<Draft>();

  useEffect(() => {
    readMessageDraft(userId, conversationId).then(
      (storedDraft) => setDraft((typedDraft) => typedDraft ?? storedDraft),
      (error: unknown) => crashReporter.recordError(error, "readMessageDraft"),
    );
  }, [userId, conversationId, crashReporter]);

  useEffect(() => {
    if (!draft) return;
    writeMessageDraft(userId, conversationId, draft).catch((error: unknown) =>
      crashReporter.recordError(error, "writeMessageDraft"),
    );
  }, [userId, conversationId, draft, crashReporter]);

  return [draft, setDraft];
}

/** Every stored draft by conversation id, read again whenever the screen gains focus. */
export function useStoredDrafts(): ReadonlyMap<string, Draft> | undefined {
  const userId = useCurrentUser().id;
  const { data, refetch } = useQuery({
    queryKey: ["messageDrafts"],
    queryFn: () => readMessageDrafts(userId),
    networkMode: "always",
    meta: { persist: false },
  });
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return data;
}
