import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { journalInputSchema } from "../lib/journalForm";
import { parseStoredValue } from "../lib/storedValue";
import { getAccountStorageKey, listStorageKeys } from "./storageKeys";

const DRAFT_NAME = "journal-draft:v1";

const draftSchema = z.object({ values: journalInputSchema, updatedAt: z.iso.datetime() });

/** Form input that has been neither saved nor discarded. */
export type JournalDraft = z.infer<typeof draftSchema>;

function getKey(userId: string, entryId: string | undefined): string {
  const name = entryId === undefined ? DRAFT_NAME : `${DRAFT_NAME}:${entryId}`;
  return getAccountStorageKey(userId, name);
}

/** `entryId` names the edited entry, and is undefined for the draft of a new entry. */
export async function readJournalDraft(
  userId: string,
  entryId?: string,
): Promise<JournalDraft | null> {
  const json = await AsyncStorage.getItem(getKey(userId, entryId));
  const draft = parseStoredValue(draftSchema.nullable(), json, "The journal draft");
  if (draft instanceof Error) throw draft;
  return draft;
}

/** A null `draft` removes the stored one. */
export function writeJournalDraft(
  userId: string,
  entryId: string | undefined,
  draft: JournalDraft | null,
): Promise<void> {
  const key = getKey(userId, entryId);
  return draft ? AsyncStorage.setItem(key, JSON.stringify(draft)) : AsyncStorage.removeItem(key);
}

/** The ids of the existing entries that have a draft. */
export async function listDraftEntryIds(userId: string): Promise<string[]> {
  const keyPrefix = getKey(userId, "");
  return (await listStorageKeys(keyPrefix)).map((key) => key.slice(keyPrefix.length));
}
