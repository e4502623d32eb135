import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { JournalEntry } from "../../../api/generated";
import { useSaveJournalEntryMutation } from "../../../api/journal";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { FormTextField } from "../../../components/FormTextField";
import { SaveError } from "../../../components/SaveError";
import { ScoreSlider } from "../../../components/ScoreSlider";
import { Screen } from "../../../components/Screen";
import { useNow } from "../../../hooks/useNow";
import { useQueuedWriteToast } from "../../../hooks/useQueuedWriteToast";
import { useUnsavedChangesGuard } from "../../../hooks/useUnsavedChangesGuard";
import { isEntryEditable, JOURNAL_SCORE_KINDS } from "../../../lib/journal";
import {
  buildJournalInput,
  type JournalFormOutput,
  journalFormSchema,
} from "../../../lib/journalForm";
import { isHighPain } from "../../../lib/pain";
import { DeleteEntryButton } from "./DeleteEntryButton";
import { EditWindowNote } from "./EditWindowNote";
import { RestoredDraftBanner } from "./RestoredDraftBanner";
import { useJournalDraft } from "./useJournalDraft";

interface JournalFormProps {
  /** Selects the draft. Undefined for a new entry. */
  entryId: string | undefined;
  /** Undefined for a new entry, and when the entry `entryId` is no longer in the journal. */
  entry: JournalEntry | undefined;
  onHighPainSaved: (entryId: string, pain: number) => void;
}

export function JournalForm({ entryId, entry, onHighPainSaved }: JournalFormProps): ReactElement {
  const { t } = useTranslation(["journal", "common"]);
  const navigation = useNavigation();
  const showToast = useQueuedWriteToast();
  const saveEntry = useSaveJournalEntryMutation();
  const [newEntryId] = useState(() => randomUUID());
  const defaultValues = buildJournalInput(entry);
  const form = useForm({ resolver: zodResolver(journalFormSchema), defaultValues });
  const { control, handleSubmit, formState } = form;
  const { restoredDraft, removeDraft } = useJournalDraft(form, entryId, defaultValues);
  const guard = useUnsavedChangesGuard(formState.isDirty);
  const now = useNow();
  // When the edit window closes while the form is open, the input is saved as a new entry.
  const editedEntry = entry && isEntryEditable(entry, now) ? entry : undefined;
  const hasExpired = entry !== editedEntry;

  function leaveForm(): void {
    removeDraft();
    guard.allowLeave();
    navigation.goBack();
  }

  function confirmDiscard(): void {
    removeDraft();
    guard.sheetProps.onConfirm();
  }

  function saveValues(values: JournalFormOutput): void {
    if (editedEntry && !formState.isDirty) return leaveForm();
    const id = editedEntry?.id ?? newEntryId;
    const onSuccess = (): void => {
      if (isHighPain(values.pain) && values.pain !== editedEntry?.pain) {
        removeDraft();
        return onHighPainSaved(id, values.pain);
      }
      showToast({ message: t("form.saved"), tone: "success" });
      leaveForm();
    };
    saveEntry.mutate({ id, values, previous: editedEntry }, { onSuccess });
  }

  const missingScores = JOURNAL_SCORE_KINDS.filter((kind) => formState.errors[kind]).map((kind) =>
    t(`common:scores.${kind}.noun`),
  );
  const newEntryLabel = t(hasExpired ? "form.saveAsNew" : "form.save");
  const footer = (
    <>
      {missingScores.length > 0 && (
        <Banner
          tone="danger"
          message={t("form.scoresMissing", { scores: missingScores.join(", ") })}
        />
      )}
      <SaveError visible={saveEntry.isError} />
      <Button
        label={editedEntry ? t("form.saveChanges") : newEntryLabel}
        busy={saveEntry.isPending}
        onPress={() => void handleSubmit(saveValues)()}
      />
    </>
  );

  return (
    <Screen
      title={t(entry ? "form.editTitle" : "newEntry")}
      leading="close"
      trailing={editedEntry && <DeleteEntryButton entryId={editedEntry.id} onDeleted={leaveForm} />}
      footer={footer}
    >
      {restoredDraft && (
        <RestoredDraftBanner isEdit={entryId !== undefined} updatedAt={restoredDraft.updatedAt} />
      )}
      {hasExpired && <Banner tone="warning" message={t("form.expired")} />}
      {JOURNAL_SCORE_KINDS.map((kind) => (
        <Controller
          key={kind}
          control={control}
          name={kind}
          render={({ field }) => (
            <ScoreSlider kind={kind} value={field.value} onChange={field.onChange} />
          )}
        />
      ))}
      <FormTextField
        control={control}
        name="notes"
        label={t("form.notes")}
        placeholder={t("form.notesPlaceholder")}
        multiline
      />
      <EditWindowNote entry={editedEntry} />
      <ConfirmSheet {...guard.sheetProps} onConfirm={confirmDiscard} />
    </Screen>
  );
}
