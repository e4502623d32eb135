import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getSession, type Session } from "./generated";
import { useSessionHistory } from "./sessions";

interface SessionDetail extends Pick<UseQueryResult, "isError" | "error"> {
  data: Session | undefined;
  refetch: () => Promise<unknown>;
}

/** Reads the session from the history, which works offline, and fetches one that is not in it. */
export function useSessionDetail(patientId: string, sessionId: string): SessionDetail {
  const history = useSessionHistory(patientId);
  const listedSession = history.sessions?.find(({ id }) => id === sessionId);
  const { data, isError, error, refetch } = useQuery({
    queryKey: ["session", sessionId],
    queryFn: async ({ signal }) => (await getSession({ path: { id: sessionId }, signal })).data,
    enabled: listedSession === undefined,
    meta: { persist: false },
  });
  return listedSession
    ? { data: listedSession, isError: false, error: null, refetch: history.query.refetch }
    : { data, isError, error, refetch };
}
