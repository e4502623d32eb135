import type { QueryClient, QueryKey } from "@tanstack/react-query";

/**
 * Applies a confirmed change to a query's cached data. A fetch in flight may predate the change,
 * so it is cancelled. The query is left stale, and the caller decides when to refetch it.
 */
export async function updateCachedData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueriesData<Data>({ queryKey }, (data) => data && update(data));
  await queryClient.invalidateQueries({ queryKey, refetchType: "none" });
}
