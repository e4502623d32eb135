import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useCallback, useMemo } from "react";

import { useQueuedWrites } from "../hooks/useQueue";
import { mergeLog, mergeSessions } from "../lib/sessionMerge";
import { updateCachedData } from "./cache";
import {
  listSessions,
  type ExerciseLog,
  type ListSessionsResponse,
  type Session,
} from "./generated";
import { listPageItems, mapPageItems, PAGING_OPTIONS } from "./paging";

type SessionPages = InfiniteData<ListSessionsResponse>;

interface SessionHistory {
  query: UseInfiniteQueryResult<Session[]>;
  /** Newest first, unsent sessions included. Undefined until there is something to show. */
  sessions: Session[] | undefined;
}

export const sessionKeys = {
  history: (patientId: string) => ["sessions", patientId] as const,
};

export function useSessionHistory(patientId: string): SessionHistory {
  const writes = useQueuedWrites();
  const addQueuedWrites = useCallback(
    (data: SessionPages) => mergeSessions(listPageItems(data), writes, patientId),
    [writes, patientId],
  );
  const query = useInfiniteQuery({
    queryKey: sessionKeys.history(patientId),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listSessions({ path: { patientId }, query: { cursor }, signal })).data,
    ...PAGING_OPTIONS,
    // The result of `select` keeps the identity of unchanged sessions, so their rows skip a render.
    select: addQueuedWrites,
  });
  const { data } = query;
  const sessions = useMemo(() => {
    if (data) return data;
    const queuedSessions = mergeSessions([], writes, patientId);
    return queuedSessions.length > 0 ? queuedSessions : undefined;
  }, [data, writes, patientId]);
  return { query, sessions };
}

/** Puts confirmed records in the cached history, in one update. Positions are settled on read. */
export function cacheSessionRecords(
  queryClient: QueryClient,
  patientId: string,
  sessions: readonly Session[],
  logs: readonly ExerciseLog[],
): Promise<void> {
  // A session confirmed twice keeps its later state.
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  const addLogs = (session: Session): Session =>
    logs.filter(({ sessionId }) => sessionId === session.id).reduce(mergeLog, session);

  return updateCachedData<SessionPages>(queryClient, sessionKeys.history(patientId), (data) =>
    mapPageItems(data, (cachedSessions, pageIndex) =>
      [
        ...cachedSessions.filter(({ id }) => !sessionsById.has(id)),
        ...(pageIndex === 0 ? sessionsById.values() : []),
      ].map(addLogs),
    ),
  );
}
