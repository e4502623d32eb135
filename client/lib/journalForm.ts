import { z } from "zod";

import { i18n } from "../locales/i18n";

export const MAX_JOURNAL_NOTES_LENGTH = 5000;

const scoreSchema = z
  .number()
  .nullable()
  .pipe(z.number({ error: () => i18n.t("journal:form.scoreRequired") }));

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

export type JournalFormOutput = z.output<typeof journalFormSchema>;
