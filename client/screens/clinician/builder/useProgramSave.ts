import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useSaveProgramMutation } from "../../../api/programAssignment";
import type { ConfirmSheetProps } from "../../../components/ConfirmSheet";
import { useToast } from "../../../hooks/useToast";
import { useUnsavedChangesGuard } from "../../../hooks/useUnsavedChangesGuard";
import { hasErrorCode } from "../../../lib/apiError";
import { resolveStartDate, toProgramInput, type ProgramBase } from "../../../lib/programForm";
import type { Builder } from "./BuilderContext";

export interface ProgramSaveState {
  isPending: boolean;
  hasConflict: boolean;
  /** Any failure other than a conflict. */
  error: Error | null;
  submit: () => void;
  /** Saves the form on top of the version that caused the conflict. */
  overwrite: () => void;
  dismissConflict: () => void;
  leaveSheetProps: ConfirmSheetProps;
}

/** The two ways out of the builder: saving, and leaving a draft behind. */
export function useProgramSave(builder: Builder): ProgramSaveState {
  const { editor, patientId, patientName: name, activeProgram, today } = builder;
  const { t } = useTranslation("builder");
  const navigation = useNavigation();
  const showToast = useToast();
  // A stored draft loses nothing, so leaving needs confirmation only when storing has failed.
  const guard = useUnsavedChangesGuard(editor.isDirty && editor.hasStorageFailed);

  const isSaved = useRef(false);
  const mutation = useSaveProgramMutation(patientId, async ({ version }) => {
    isSaved.current = true;
    await editor.removeDraft();
    const message = t(version > 1 ? "savedVersion" : "saved", { name, version });
    showToast({ message, tone: "success" });
    guard.allowLeave();
    if (navigation.isFocused()) navigation.goBack();
  });

  const announceDraft = useEffectEvent(() => {
    if (isSaved.current) return;
    // Without a draft to announce, this still removes an Undo that can no longer reach the form.
    showToast(editor.isDirty && !editor.hasStorageFailed ? { message: t("draft.kept") } : null);
  });
  useEffect(() => navigation.addListener("beforeRemove", () => announceDraft()), [navigation]);

  function submitWithBase(base: ProgramBase | null): void {
    void editor.form.handleSubmit((values) =>
      mutation.mutate({
        program: toProgramInput(values, resolveStartDate(values, base, today)),
        base,
        replacedProgramId: activeProgram?.id ?? null,
      }),
    )();
  }

  const hasConflict = hasErrorCode(mutation.error, "version_conflict");
  return {
    isPending: mutation.isPending || mutation.isSuccess,
    hasConflict,
    error: hasConflict ? null : mutation.error,
    submit: () => submitWithBase(editor.base),
    overwrite() {
      const base =
        editor.base && activeProgram?.seriesId === editor.base.seriesId ? activeProgram : null;
      if (editor.base && !base) {
        // The edited program has ended, so the form becomes a new program that starts today.
        editor.form.setValue("startDate", null);
      }
      editor.setBase(base);
      submitWithBase(base);
    },
    dismissConflict: mutation.reset,
    leaveSheetProps: guard.sheetProps,
  };
}
