import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import type { Draft } from "../lib/messages";
import { parseStoredValue } from "../lib/storedValue";
import { getAccountStorageKey, listStorageKeys, removeAccountStorage } from "./storageKeys";

const NAME_PREFIX = "message-draft:v1:";

const draftSchema = z.object({
  text: z.string(),
  attempt: z.object({ id: z.string(), text: z.string() }).optional(),
});

function getKey(userId: string, conversationId: string): string {
  return getAccountStorageKey(userId, `${NAME_PREFIX}${conversationId}`);
}

export async function readMessageDraft(userId: string, conversationId: string): Promise<Draft> {
  const json = await AsyncStorage.getItem(getKey(userId, conversationId));
  const draft = parseStoredValue(draftSchema.nullable(), json, "The message draft");
  if (draft instanceof Error) throw draft;
  return draft ?? { text: "" };
}

/** The user's drafts by conversation id. */
export async function readMessageDrafts(userId: string): Promise<Map<string, Draft>> {
  const keyPrefix = getKey(userId, "");
  const conversationIds = (await listStorageKeys(keyPrefix)).map((key) =>
    key.slice(keyPrefix.length),
  );
  const entries = await Promise.all(
    conversationIds.map(async (id) => [id, await readMessageDraft(userId, id)] as const),
  );
  return new Map(entries);
}

export function writeMessageDraft(
  userId: string,
  conversationId: string,
  draft: Draft,
): Promise<void> {
  const key = getKey(userId, conversationId);
  return draft.text === ""
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, JSON.stringify(draft));
}

export function removeMessageDrafts(userId: string): Promise<void> {
  return removeAccountStorage(userId, NAME_PREFIX);
}
