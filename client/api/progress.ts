import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";

import { useQueuedWrites } from "../hooks/useQueue";
import { mergeSessionSummaries } from "../lib/sessionMerge";
import { getProgress, type Progress } from "./generated";

export const progressKeys = {
  detail: (patientId: string) => ["progress", patientId] as const,
};

/** The patient's schedules and session summaries, including sessions that are still queued. */
export function useProgressQuery(patientId: string): UseQueryResult<Progress> {
  const writes = useQueuedWrites();
  const addQueuedSessions = useCallback(
    (progress: Progress): Progress => ({
      ...progress,
      sessions: mergeSessionSummaries(progress.sessions, writes),
    }),
    [writes],
  );
  return useQuery({
    queryKey: progressKeys.detail(patientId),
    queryFn: async ({ signal }) => (await getProgress({ path: { patientId }, signal })).data,
    select: addQueuedSessions,
    // A component that mounts after a failed load must not return its parent to the loading state.
    retryOnMount: false,
  });
}
