import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { parseStoredValue } from "../../lib/storedValue";
import { writeSchema } from "../../lib/writes";
import { getAccountStorageKey, listStorageKeys } from "../storageKeys";

const SCHEMA_VERSION = 1;

const storedItemSchema = z.object({
  version: z.literal(SCHEMA_VERSION),
  status: z.enum(["pending", "refused"]),
  write: writeSchema,
});

export interface QueueItem extends Omit<z.infer<typeof storedItemSchema>, "version"> {
  /** The position in the queue, and the suffix of the item's storage key. */
  sequence: number;
}

interface StoredQueue {
  items: QueueItem[];
  /** One error for each value that fails the schema. Such a value stays in storage. */
  readErrors: Error[];
  nextSequence: number;
}

export interface QueueStorage {
  loadItems(): Promise<StoredQueue>;
  saveItems(items: readonly QueueItem[]): Promise<void>;
  removeItems(items: readonly QueueItem[]): Promise<void>;
}

/** Keeps the queue of `userId` in AsyncStorage, one key per item. */
export function createQueueStorage(userId: string): QueueStorage {
  const prefix = getAccountStorageKey(userId, "queue:");
  const getKey = (item: QueueItem): string => `${prefix}${item.sequence}`;

  return {
    async loadItems() {
      const keys = await listStorageKeys(prefix);
      const stored: StoredQueue = { items: [], readErrors: [], nextSequence: 0 };
      for (const [key, text] of await AsyncStorage.multiGet(keys)) {
        const sequence = Number(key.slice(prefix.length));
        stored.nextSequence = Math.max(stored.nextSequence, sequence + 1);
        const value = parseStoredValue(storedItemSchema, text, `queue item ${sequence}`);
        if (value instanceof Error) {
          stored.readErrors.push(value);
        } else {
          stored.items.push({ sequence, status: value.status, write: value.write });
        }
      }
      stored.items.sort((first, second) => first.sequence - second.sequence);
      return stored;
    },

    saveItems: (items) =>
      AsyncStorage.multiSet(
        items.map((item) => [
          getKey(item),
          JSON.stringify({ version: SCHEMA_VERSION, status: item.status, write: item.write }),
        ]),
      ),

    removeItems: (items) => AsyncStorage.multiRemove(items.map(getKey)),
  };
}
