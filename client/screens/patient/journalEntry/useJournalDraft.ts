import { useEffect, useEffectEvent, useState } from "react";
import type { UseFormReturn } from "react-hook-form";

import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { useServices } from "../../../hooks/useServices";
import {
  isSameJournalInput,
  type JournalFormInput,
  type JournalFormOutput,
} from "../../../lib/journalForm";
import {
  type JournalDraft,
  readJournalDraft,
  writeJournalDraft,
} from "../../../services/journalDraftStore";

interface JournalDraftState {
  restoredDraft: JournalDraft | undefined;
  removeDraft: () => void;
}

/**
 * Stores each change to `form` under `entryId`, and restores the stored input on mount, so that it
 * survives the end of the process or of the sign-in. Input equal to `defaultValues` is no draft.
 */
export function useJournalDraft(
  { reset, subscribe }: UseFormReturn<JournalFormInput, unknown, JournalFormOutput>,
  entryId: string | undefined,
  defaultValues: JournalFormInput,
): JournalDraftState {
  const { crashReporter } = useServices();
  const userId = useCurrentUser().id;
  const [restoredDraft, setRestoredDraft] = useState<JournalDraft>();

  function storeDraft(draft: JournalDraft | null): void {
    writeJournalDraft(userId, entryId, draft).catch((error: unknown) =>
      crashReporter.recordError(error, "writeJournalDraft"),
    );
  }
  const storeValues = useEffectEvent((values: JournalFormInput) => {
    const isUnchanged = isSameJournalInput(values, defaultValues);
    storeDraft(isUnchanged ? null : { values, updatedAt: new Date().toISOString() });
  });
  const restoreDraft = useEffectEvent((draft: JournalDraft) => {
    // The process can end between the save of an edit and the removal of its draft.
    if (isSameJournalInput(draft.values, defaultValues)) return storeDraft(null);
    reset(draft.values, { keepDefaultValues: true });
    setRestoredDraft(draft);
  });

  useEffect(() => {
    let hasUserInput = false;
    readJournalDraft(userId, entryId).then(
      (draft) => {
        if (draft && !hasUserInput) restoreDraft(draft);
      },
      (error: unknown) => crashReporter.recordError(error, "readJournalDraft"),
    );
    return subscribe({
      formState: { values: true },
      callback({ type, values }) {
        if (type !== "change") return;
        hasUserInput = true;
        storeValues(values);
      },
    });
  }, [userId, entryId, subscribe, crashReporter]);

  return { restoredDraft, removeDraft: () => storeDraft(null) };
}
