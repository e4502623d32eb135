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
  type ExerciseLog,
  type JournalEntry,
  type Progress,
  type Session,
} from "./generated";
import { cacheJournalEntry, uncacheJournalEntry } from "./journal";
import { progressKeys } from "./progress";
import { cacheSessionRecords } from "./sessions";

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

/** A write, with the server's record in the field for its kind. */
interface Confirmation {
  write: Write;
  session?: Session;
  log?: ExerciseLog;
  /** Null for a deleted entry. */
  entry?: JournalEntry | null;
  clinicianNotified?: boolean;
}

async function saveRecord(write: Write, signal: AbortSignal): Promise<Confirmation> {
  const path = { id: write.id };
  switch (write.kind) {
    case "session":
      return { write, session: (await saveSession({ path, body: write.body, signal })).data };
    case "log":
      return { write, ...(await saveLog({ path, body: write.body, signal })).data };
    case "journal":
      return { write, ...(await saveJournalEntry({ path, body: write.body, signal })).data };
    case "journalDeletion":
      await deleteJournalEntry({ path, query: { deletedAt: write.deletedAt }, signal });
      return { write, entry: null };
  }
}

function hasHighPain(write: Write): boolean {
  return (write.kind === "log" || write.kind === "journal") && isHighPain(write.body.pain);
}

async function cacheConfirmations(
  queryClient: QueryClient,
  patientId: string,
  confirmations: Confirmation[],
): Promise<void> {
  for (const { write, entry, clinicianNotified } of confirmations) {
    if (hasHighPain(write)) queryClient.setQueryData(getNotifiedKey(write.id), clinicianNotified);
    if (entry) await cacheJournalEntry(queryClient, patientId, entry);
    if (entry === null) await uncacheJournalEntry(queryClient, patientId, write.id);
  }

  const sessions = confirmations.flatMap(({ session }) => session ?? []);
  const logs = confirmations.flatMap(({ log }) => log ?? []);
  if (sessions.length === 0 && logs.length === 0) return;

  await cacheSessionRecords(queryClient, patientId, sessions, logs);
  const writes = confirmations.map(({ write }) => write);
  await updateCachedData<Progress>(queryClient, progressKeys.detail(patientId), (progress) => ({
    ...progress,
    sessions: mergeSessionSummaries(progress.sessions, writes),
  }));
}

/** Connects the write queue to the API and the query cache. */
export function createWriteSender(
  queryClient: QueryClient,
  patientId: string,
): Pick<QueueDependencies, "sendWrite" | "cacheConfirmedWrites"> {
  const confirmations: Confirmation[] = [];

  return {
    async sendWrite(write, signal) {
      try {
        confirmations.push(await saveRecord(write, signal));
        return "confirmed";
      } catch (error) {
        if (signal.aborted) return "pause";
        if (error instanceof ApiError) return classifyFailure(error);
        throw error;
      }
    },
    cacheConfirmedWrites: () => cacheConfirmations(queryClient, patientId, confirmations.splice(0)),
  };
}

/** Refetches the visible queries that confirmations cancelled or marked as stale. */
export function refreshSyncedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { type: "active", predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}
