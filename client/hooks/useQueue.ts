import { useMemo, useSyncExternalStore } from "react";

import { SyncContext } from "../context/SyncContext";
import { isWriteOfRecord, type SyncState, type Write } from "../lib/writes";
import type { QueueSnapshot, WriteQueue } from "../services/queue/WriteQueue";
import { useRequiredContext } from "./useRequiredContext";

export function useQueue(): WriteQueue {
  return useRequiredContext(SyncContext, "SyncProvider").queue;
}

/** `select` must return a primitive or a part of the snapshot, never a new object. */
export function useQueueSelector<Value>(select: (snapshot: QueueSnapshot) => Value): Value {
  const queue = useQueue();
  return useSyncExternalStore(queue.subscribe, () => select(queue.getSnapshot()));
}

/** The writes that the server has not confirmed, refused ones included, oldest first. */
export function useQueuedWrites(): Write[] {
  const items = useQueueSelector((snapshot) => snapshot.items);
  return useMemo(() => items.map(({ write }) => write), [items]);
}

/** `recordId` names a journal entry, a log, or a session together with its logs. */
export function useSyncState(recordId: string): SyncState {
  return useQueueSelector(({ items, isLoaded }) => {
    const recordItems = items.filter(({ write }) => isWriteOfRecord(write, recordId));
    if (recordItems.some(({ status }) => status === "refused")) return "refused";
    return isLoaded && recordItems.length === 0 ? "sent" : "pending";
  });
}
