import { getParentRecordId } from "../lib/writes";
import { useQueueSelector } from "./useQueue";

/** Counts the sessions and journal entries that exist only on this phone. */
export function useUnsentRecordCount(): number {
  return useQueueSelector(
    ({ items, unreadableCount }) =>
      new Set(items.map(({ write }) => getParentRecordId(write))).size + unreadableCount,
  );
}
