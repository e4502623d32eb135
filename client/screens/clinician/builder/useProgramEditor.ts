import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";

import type { Exercise, Program } from "../../../api/generated";
import { useServices } from "../../../hooks/useServices";
import type { CalendarDate } from "../../../lib/dates";
import {
  EMPTY_PROGRAM_VALUES,
  includeExercise,
  isSameProgram,
  programFormSchema,
  toProgramFormValues,
  type ProgramBase,
  type ProgramFormValues,
} from "../../../lib/programForm";
import { writeProgramDraft, type ProgramDraft } from "../../../services/programDraftStore";

/** What the form starts from. */
export interface EditorSource {
  /** Null when a new program is built. */
  editedProgram: Program | null;
  draftKey: string;
  storedDraft: ProgramDraft | null;
  /** An exercise chosen in the library, to be appended. */
  addedExercise: Exercise | undefined;
}

export interface ProgramEditor {
  form: UseFormReturn<ProgramFormValues>;
  values: ProgramFormValues;
  /** Null while a new program is being built. */
  base: ProgramBase | null;
  isDirty: boolean;
  /** True while the stored draft is known to be behind the form. */
  hasStorageFailed: boolean;
  /** Starts over from `program`, or from an empty form. Returns a function that reverts this. */
  restart: (program: Program | null) => () => void;
  setBase: (base: ProgramBase | null) => void;
  removeDraft: () => Promise<void>;
}

function getInitialValues(program: Program | null): ProgramFormValues {
  return program ? toProgramFormValues(program) : EMPTY_PROGRAM_VALUES;
}

/** The builder's form. Every change is stored as a draft, and undoing them all removes it. */
export function useProgramEditor(
  { draftKey, editedProgram, storedDraft, addedExercise }: EditorSource,
  today: CalendarDate,
): ProgramEditor {
  const { crashReporter } = useServices();
  const [initialValues, setInitialValues] = useState(() => getInitialValues(editedProgram));
  const [base, setBase] = useState(storedDraft ? storedDraft.base : editedProgram);
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  const [defaultValues] = useState(() => {
    const startValues = storedDraft?.values ?? initialValues;
    return addedExercise ? includeExercise(startValues, addedExercise, randomUUID()) : startValues;
  });
  const form = useForm<ProgramFormValues>({
    resolver: zodResolver(programFormSchema),
    defaultValues,
  });
  const values = useWatch({ control: form.control, compute: (allValues) => allValues });
  // formState.isDirty would compare a restored draft with itself.
  const isDirty = !isSameProgram(values, initialValues, today);

  // Every keystroke writes the draft, and an unchanged result must not render the builder again.
  const reportStorageResult = useEffectEvent((hasFailed: boolean) => {
    if (hasFailed !== hasStorageFailed) setHasStorageFailed(hasFailed);
  });
  useEffect(() => {
    writeProgramDraft(draftKey, isDirty ? { values, base } : null).then(
      () => reportStorageResult(false),
      () => reportStorageResult(true),
    );
  }, [draftKey, isDirty, values, base]);

  return {
    form,
    values,
    base,
    isDirty,
    hasStorageFailed,
    setBase,

    restart(program) {
      const nextValues = getInitialValues(program);
      setBase(program);
      setInitialValues(nextValues);
      form.reset(nextValues);
      return () => {
        setBase(base);
        setInitialValues(initialValues);
        form.reset(values);
      };
    },

    removeDraft: () =>
      writeProgramDraft(draftKey, null).catch((error: unknown) =>
        crashReporter.recordError(error, "removeProgramDraft"),
      ),
  };
}
