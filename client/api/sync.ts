import { skipToken, useQuery, type QueryClient } from "@tanstack/react-query";

import { ApiError } from "../lib/apiError";
import { isHighPain } from "../lib/pain";
import { mergeSessionSummaries } from "../lib/sessionMerge";
import type { Write } from "../lib/writes";
import type { QueueDependencies, SendOutcome } from "../services/queue/WriteQueue";
import { updateCachedData } from "./cache";
import {
  deleteJournalEntry,
  saveJournalEntry,
  saveLog,
  saveSession,
  type Progress,
} from "./generated";
import { cacheJournalEntry, uncacheJournalEntry } from "./journal";
import { progressKeys } from "./progress";
import { cacheLog, cacheSession } from "./sessions";

function getNotifiedKey(recordId: string): string[] {
  return ["clinicianNotified", recordId];
}

/** Whether the server alerted a clinician to a record's high pain; undefined until it answers. */
export function useClinicianNotified(recordId: string): boolean | undefined {
  return useQuery<boolean>({ queryKey: getNotifiedKey(recordId), queryFn: skipToken }).data;
}

export function classifyFailure(error: ApiError): SendOutcome {
  if (error.code === "unauthenticated") return "pause";
  // Any other 401 comes from a proxy or a Wi-Fi portal, and no sign-in would follow a pause.
  return error.isTransient || error.status === 401 ? "retry" : "refused";
}

type CacheUpdate = () => Promise<void>;

/** Resolves with the function that puts the server's record in the cache. */
async function saveRecord(
  queryClient: QueryClient,
  patientId: string,
  write: Write,
  signal: AbortSignal,
): Promise<CacheUpdate> {
  const path = { id: write.id };
  function cacheNotified(pain: number | null, clinicianNotified: boolean): void {
    if (isHighPain(pain)) queryClient.setQueryData(getNotifiedKey(write.id), clinicianNotified);
  }

  switch (write.kind) {
    case "session": {
      const { data } = await saveSession({ path, body: write.body, signal });
      return () => cacheSession(queryClient, data);
    }
    case "log": {
      const { data } = await saveLog({ path, body: write.body, signal });
      cacheNotified(write.body.pain, data.clinicianNotified);
      return () => cacheLog(queryClient, patientId, data.log);
    }
    case "journal": {
      const { data } = await saveJournalEntry({ path, body: write.body, signal });
      cacheNotified(write.body.pain, data.clinicianNotified);
      return () =>
        data.entry
          ? cacheJournalEntry(queryClient, patientId, data.entry)
          : uncacheJournalEntry(queryClient, patientId, write.id);
    }
    case "journalDeletion":
      await deleteJournalEntry({ path, query: { deletedAt: write.deletedAt }, signal });
      return () => uncacheJournalEntry(queryClient, patientId, write.id);
  }
}

/** Connects the write queue to the API and the query cache. */
export function createWriteSender(
  queryClient: QueryClient,
  patientId: string,
): Pick<QueueDependencies, "sendWrite" | "cacheConfirmedWrites"> {
  const confirmations: { write: Write; updateCache: CacheUpdate }[] = [];

  return {
    async sendWrite(write, signal) {
      try {
        const updateCache = await saveRecord(queryClient, patientId, write, signal);
        confirmations.push({ write, updateCache });
        return "confirmed";
      } catch (error) {
        if (signal.aborted) return "pause";
        if (error instanceof ApiError) return classifyFailure(error);
        throw error;
      }
    },

    async cacheConfirmedWrites() {
      const batch = confirmations.splice(0);
      for (const { updateCache } of batch) await updateCache();

      const writes = batch.map(({ write }) => write);
      if (writes.some(({ kind }) => kind === "session" || kind === "log")) {
        await updateCachedData<Progress>(
          queryClient,
          progressKeys.detail(patientId),
          (progress) => ({
            ...progress,
            sessions: mergeSessionSummaries(progress.sessions, writes),
          }),
        );
      }
    },
  };
}

/** Refetches the visible queries that confirmations cancelled or marked as stale. */
export function refreshSyncedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { type: "active", predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}
