import { useEffect, useEffectEvent, useState } from "react";
import type { UseFormReturn } from "react-hook-form";

import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { useServices } from "../../../hooks/useServices";
import type { JournalFormInput, JournalFormOutput } from "../../../lib/journalForm";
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
 * Stores each change to `form` while `isEnabled`, and restores the stored input on mount, so that
 * it survives the end of the process or of the sign-in.
 */
export function useJournalDraft(
  { reset, subscribe }: UseFormReturn<JournalFormInput, unknown, JournalFormOutput>,
  isEnabled: boolean,
): JournalDraftState {
  const { crashReporter } = useServices();
  const userId = useCurrentUser().id;
  const [restoredDraft, setRestoredDraft] = useState<JournalDraft>();

  function storeDraft(draft: JournalDraft | null): void {
    if (!isEnabled) return;
    writeJournalDraft(userId, draft).catch((error: unknown) =>
      crashReporter.recordError(error, "writeJournalDraft"),
    );
  }
  const storeValues = useEffectEvent((values: JournalFormInput) => {
    const isEmpty = Object.values(values).every((value) => value === null || value === "");
    storeDraft(isEmpty ? null : { values, updatedAt: new Date().toISOString() });
  });

  useEffect(() => {
    if (!isEnabled) return;
    let hasUserInput = false;
    readJournalDraft(userId).then(
      (draft) => {
        if (!draft || hasUserInput) return;
        reset(draft.values, { keepDefaultValues: true });
        setRestoredDraft(draft);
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
  }, [isEnabled, userId, reset, subscribe, crashReporter]);

  return { restoredDraft, removeDraft: () => storeDraft(null) };
}
