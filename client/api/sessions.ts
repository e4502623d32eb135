import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";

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
  query: UseInfiniteQueryResult<SessionPages>;
  /** Newest first, unsent sessions included. Undefined until there is something to show. */
  sessions: Session[] | undefined;
}

export const sessionKeys = {
  history: (patientId: string) => ["sessions", patientId] as const,
};

export function useSessionHistory(patientId: string): SessionHistory {
  const writes = useQueuedWrites();
  const query = useInfiniteQuery({
    queryKey: sessionKeys.history(patientId),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listSessions({ path: { patientId }, query: { cursor }, signal })).data,
    ...PAGING_OPTIONS,
  });
  const { data } = query;
  const sessions = useMemo(() => {
    const merged = mergeSessions(data ? listPageItems(data) : [], writes, patientId);
    return data || merged.length > 0 ? merged : undefined;
  }, [data, writes, patientId]);
  return { query, sessions };
}

function updateHistory(
  queryClient: QueryClient,
  patientId: string,
  updatePage: (sessions: Session[], pageIndex: number) => Session[],
): Promise<void> {
  return updateCachedData<SessionPages>(queryClient, sessionKeys.history(patientId), (data) =>
    mapPageItems(data, updatePage),
  );
}

/** Puts a confirmed session in the cached history. Its position is settled on read. */
export function cacheSession(queryClient: QueryClient, session: Session): Promise<void> {
  return updateHistory(queryClient, session.patientId, (sessions, pageIndex) => [
    ...(pageIndex === 0 ? [session] : []),
    ...sessions.filter(({ id }) => id !== session.id),
  ]);
}

export function cacheLog(
  queryClient: QueryClient,
  patientId: string,
  log: ExerciseLog,
): Promise<void> {
  return updateHistory(queryClient, patientId, (sessions) =>
    sessions.map((session) => (session.id === log.sessionId ? mergeLog(session, log) : session)),
  );
}
