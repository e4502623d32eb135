import { z } from "zod";

import type { JournalEntry } from "../api/generated";
import { i18n } from "../locales/i18n";

export const MAX_JOURNAL_NOTES_LENGTH = 5000;

const optionalScoreSchema = z.number().nullable();
const scoreSchema = optionalScoreSchema.pipe(z.number());

/** The form's fields before validation. */
export const journalInputSchema = z.object({
  pain: optionalScoreSchema,
  fatigue: optionalScoreSchema,
  mood: optionalScoreSchema,
  notes: z.string(),
});

export const journalFormSchema = z.object({
  pain: scoreSchema,
  fatigue: scoreSchema,
  mood: scoreSchema,
  notes: z
    .string()
    .trim()
    .max(MAX_JOURNAL_NOTES_LENGTH, {
      error: () => i18n.t("journal:form.notesTooLong", { max: MAX_JOURNAL_NOTES_LENGTH }),
    })
    .transform((notes) => notes || null),
});

export type JournalFormInput = z.input<typeof journalFormSchema>;
export type JournalFormOutput = z.output<typeof journalFormSchema>;

/** The fields for editing `entry`, or unset fields when it is undefined. */
export function buildJournalInput(entry: JournalEntry | undefined): JournalFormInput {
  return {
    pain: entry?.pain ?? null,
    fatigue: entry?.fatigue ?? null,
    mood: entry?.mood ?? null,
    notes: entry?.notes ?? "",
  };
}

export function isSameJournalInput(first: JournalFormInput, second: JournalFormInput): boolean {
  return journalInputSchema.keyof().options.every((field) => first[field] === second[field]);
}
