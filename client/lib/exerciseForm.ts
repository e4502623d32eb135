import { z } from "zod";

import type { Exercise, SaveExerciseRequest } from "../api/generated";
import { EXERCISE_LIMITS } from "../constants/exercises";
import { REGIONS } from "../constants/regions";
import { i18n } from "../locales/i18n";

export type CueField = "setupCues" | "performanceCues";

export const CUE_FIELDS: CueField[] = ["setupCues", "performanceCues"];

/** Cues are objects because react-hook-form's field arrays do not support strings. */
const cuesSchema = z
  .array(z.object({ text: z.string().trim().max(EXERCISE_LIMITS.cueLength) }))
  .max(EXERCISE_LIMITS.cueCount)
  .refine((cues) => cues.some(({ text }) => text !== ""), {
    path: [0, "text"],
    error: () => i18n.t("library:editor.errors.cueRequired"),
  });

export const exerciseFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t("library:editor.errors.nameRequired") })
    .max(EXERCISE_LIMITS.nameLength),
  region: z.enum(REGIONS, { error: () => i18n.t("library:editor.errors.regionRequired") }),
  setupCues: cuesSchema,
  performanceCues: cuesSchema,
});

export type ExerciseFormValues = z.infer<typeof exerciseFormSchema>;

function toCueValues(cues: string[] = []): ExerciseFormValues[CueField] {
  return cues.length > 0 ? cues.map((text) => ({ text })) : [{ text: "" }];
}

/** `source` is the exercise that is edited or copied. Without it the form is blank. */
export function createExerciseFormValues(
  source: Exercise | undefined,
  isCopy: boolean,
): Partial<ExerciseFormValues> {
  const name =
    source && isCopy ? i18n.t("library:editor.copyName", { name: source.name }) : source?.name;
  return {
    name: name?.slice(0, EXERCISE_LIMITS.nameLength) ?? "",
    region: source?.region,
    setupCues: toCueValues(source?.setupCues),
    performanceCues: toCueValues(source?.performanceCues),
  };
}

export function toSaveExerciseRequest(
  values: ExerciseFormValues,
  picture: Pick<Exercise, "mediaId" | "figureId">,
): SaveExerciseRequest {
  const listCues = (field: CueField): string[] =>
    values[field].map(({ text }) => text).filter((text) => text !== "");
  return {
    ...values,
    ...picture,
    setupCues: listCues("setupCues"),
    performanceCues: listCues("performanceCues"),
  };
}
