import { skipToken, useQuery, type QueryClient } from "@tanstack/react-query";

import { isHighPain } from "../lib/session/sessionMachine";
import { mergeSessionSummaries } from "../lib/sessionMerge";
import type { Write } from "../lib/writes";
import type { SendOutcome } from "../services/queue/WriteQueue";
import { ApiError } from "./apiError";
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
  if (error.status === 401) return "pause";
  return error.isTransient ? "retry" : "refused";
}

async function saveAndCacheRecord(
  queryClient: QueryClient,
  patientId: string,
  write: Write,
  signal: AbortSignal,
): Promise<void> {
  const path = { id: write.id };
  function cacheNotified(pain: number | null, clinicianNotified: boolean): void {
    if (isHighPain(pain)) queryClient.setQueryData(getNotifiedKey(write.id), clinicianNotified);
  }

  switch (write.kind) {
    case "session": {
      const { data } = await saveSession({ path, body: write.body, signal });
      return cacheSession(queryClient, data);
    }
    case "log": {
      const { data } = await saveLog({ path, body: write.body, signal });
      cacheNotified(write.body.pain, data.clinicianNotified);
      return cacheLog(queryClient, patientId, data.log);
    }
    case "journal": {
      const { data } = await saveJournalEntry({ path, body: write.body, signal });
      cacheNotified(write.body.pain, data.clinicianNotified);
      return data.entry
        ? cacheJournalEntry(queryClient, patientId, data.entry)
        : uncacheJournalEntry(queryClient, patientId, write.id);
    }
    case "journalDeletion":
      await deleteJournalEntry({ path, query: { deletedAt: write.deletedAt }, signal });
      return uncacheJournalEntry(queryClient, patientId, write.id);
  }
}

/** Sends `write`, and resolves with `confirmed` once the server's record is in the cache. */
export async function sendWrite(
  queryClient: QueryClient,
  patientId: string,
  write: Write,
  signal: AbortSignal,
): Promise<SendOutcome> {
  try {
    await saveAndCacheRecord(queryClient, patientId, write, signal);
  } catch (error) {
    if (signal.aborted) return "pause";
    if (error instanceof ApiError) return classifyFailure(error);
    throw error;
  }
  if (write.kind === "session" || write.kind === "log") {
    await updateCachedData<Progress>(queryClient, progressKeys.detail(patientId), (progress) => ({
      ...progress,
      sessions: mergeSessionSummaries(progress.sessions, [write]),
    }));
  }
  return "confirmed";
}

/** Refetches the visible queries that confirmations cancelled or marked as stale. */
export function refreshSyncedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { type: "active", predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}
