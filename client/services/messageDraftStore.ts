import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import type { Draft } from "../lib/messages";
import { getAccountStorageKey, removeAccountStorage } from "./storageKeys";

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
  return json === null ? { text: "" } : draftSchema.parse(JSON.parse(json));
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
