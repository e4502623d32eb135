import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { journalInputSchema } from "../lib/journalForm";
import { parseStoredValue } from "../lib/storedValue";
import { getAccountStorageKey } from "./storageKeys";

const DRAFT_NAME = "journal-draft:v1";

const draftSchema = z.object({ values: journalInputSchema, updatedAt: z.iso.datetime() });

/** The input of a new entry that has been neither saved nor discarded. */
export type JournalDraft = z.infer<typeof draftSchema>;

export async function readJournalDraft(userId: string): Promise<JournalDraft | null> {
  const json = await AsyncStorage.getItem(getAccountStorageKey(userId, DRAFT_NAME));
  const draft = parseStoredValue(draftSchema.nullable(), json, "The journal draft");
  if (draft instanceof Error) throw draft;
  return draft;
}

/** A null `draft` removes the stored one. */
export function writeJournalDraft(userId: string, draft: JournalDraft | null): Promise<void> {
  const key = getAccountStorageKey(userId, DRAFT_NAME);
  return draft ? AsyncStorage.setItem(key, JSON.stringify(draft)) : AsyncStorage.removeItem(key);
}
