import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useMemo } from "react";

import { useQueue, useQueuedWrites } from "../hooks/useQueue";
import { mergeJournalEntries } from "../lib/journal";
import { updateCachedData } from "./cache";
import {
  type JournalEntry,
  listJournalEntries,
  type ListJournalEntriesResponse,
} from "./generated";
import { listPageItems, mapPageItems, PAGING_OPTIONS } from "./paging";

const PAGE_SIZE = 100;

type JournalPages = InfiniteData<ListJournalEntriesResponse>;

export const journalKeys = {
  list: (patientId: string) => ["journal", patientId] as const,
};

interface Journal {
  query: UseInfiniteQueryResult<JournalPages>;
  /** Newest first, with queued writes applied. Undefined while there is nothing to show. */
  entries: JournalEntry[] | undefined;
}

export function useJournal(patientId: string): Journal {
  const writes = useQueuedWrites();
  const query = useInfiniteQuery({
    queryKey: journalKeys.list(patientId),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (
        await listJournalEntries({
          path: { patientId },
          query: { cursor, limit: PAGE_SIZE },
          signal,
        })
      ).data,
    ...PAGING_OPTIONS,
  });
  const { data } = query;
  const entries = useMemo(() => {
    const mergedEntries = mergeJournalEntries(patientId, data ? listPageItems(data) : [], writes);
    return data || mergedEntries.length > 0 ? mergedEntries : undefined;
  }, [patientId, data, writes]);
  return { query, entries };
}

interface SaveEntryVariables {
  id: string;
  values: Pick<JournalEntry, "pain" | "fatigue" | "mood" | "notes">;
  /** The entry that `values` replace; undefined for a new entry. */
  previous: JournalEntry | undefined;
}

/** Succeeds once the entry is stored in the queue. */
export function useSaveJournalEntryMutation(): UseMutationResult<void, Error, SaveEntryVariables> {
  const queue = useQueue();
  return useMutation({
    mutationFn: ({ id, values, previous }) => {
      const updatedAt = new Date().toISOString();
      const revision = (previous?.revision ?? 0) + 1;
      const createdAt = previous?.createdAt ?? updatedAt;
      return queue.enqueue({
        kind: "journal",
        id,
        body: { ...values, revision, createdAt, updatedAt },
      });
    },
  });
}

/** Takes the entry's id, and succeeds once the deletion is stored in the queue. */
export function useDeleteJournalEntryMutation(): UseMutationResult<void, Error, string> {
  const queue = useQueue();
  return useMutation({
    mutationFn: (id) =>
      queue.enqueue({ kind: "journalDeletion", id, deletedAt: new Date().toISOString() }),
  });
}

/** Replaces the cached entry `entryId` with `entry`, the server's confirmed record, or removes it for null. */
function replaceCachedEntry(
  queryClient: QueryClient,
  patientId: string,
  entryId: string,
  entry: JournalEntry | null,
): Promise<void> {
  return updateCachedData<JournalPages>(queryClient, journalKeys.list(patientId), (data) =>
    mapPageItems(data, (entries, pageIndex) => {
      const otherEntries = entries.filter(({ id }) => id !== entryId);
      return entry && pageIndex === 0 ? [entry, ...otherEntries] : otherEntries;
    }),
  );
}

export function cacheJournalEntry(
  queryClient: QueryClient,
  patientId: string,
  entry: JournalEntry,
): Promise<void> {
  return replaceCachedEntry(queryClient, patientId, entry.id, entry);
}

export function uncacheJournalEntry(
  queryClient: QueryClient,
  patientId: string,
  entryId: string,
): Promise<void> {
  return replaceCachedEntry(queryClient, patientId, entryId, null);
}
