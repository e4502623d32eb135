import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { programBaseSchema, programDraftSchema } from "../lib/programForm";
import { parseStoredValue } from "../lib/storedValue";
import { getAccountStorageKey, listStorageKeys } from "./storageKeys";

const KEY_PREFIX = "programDraft:";
const STORAGE_VERSION = 1;

const storedDraftSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  draft: z.object({ values: programDraftSchema, base: programBaseSchema.nullable() }),
});

/** An unfinished program. It exists only on the clinician's phone, so no patient can see it. */
export type ProgramDraft = z.infer<typeof storedDraftSchema>["draft"];

export function getProgramDraftKey(
  userId: string,
  patientId: string,
  mode: "new" | "edit",
): string {
  return getAccountStorageKey(userId, `${KEY_PREFIX}${patientId}:${mode}`);
}

/** Resolves to null when there is no draft, or none that this version of the app can read. */
export async function readProgramDraft(draftKey: string): Promise<ProgramDraft | null> {
  const text = await AsyncStorage.getItem(draftKey);
  const stored = parseStoredValue(storedDraftSchema, text, "The program draft");
  return stored instanceof Error ? null : stored.draft;
}

/** A null `draft` removes the stored one. */
export function writeProgramDraft(draftKey: string, draft: ProgramDraft | null): Promise<void> {
  if (!draft) {
    return AsyncStorage.removeItem(draftKey);
  }
  // Parsing strips a whole Program, passed as `base`, down to the fields of a ProgramBase.
  const base = programBaseSchema.nullable().parse(draft.base);
  const storedDraft = { version: STORAGE_VERSION, draft: { ...draft, base } };
  return AsyncStorage.setItem(draftKey, JSON.stringify(storedDraft));
}

/** Removes the clinician's drafts, except those for the patients in `keptPatientIds`. */
export async function removeProgramDrafts(
  userId: string,
  keptPatientIds: string[] = [],
): Promise<void> {
  const prefix = getAccountStorageKey(userId, KEY_PREFIX);
  const keys = (await listStorageKeys(prefix)).filter(
    (key) => !keptPatientIds.some((id) => key.startsWith(`${prefix}${id}:`)),
  );
  await AsyncStorage.multiRemove(keys);
}
