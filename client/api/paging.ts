import type { UseInfiniteQueryResult } from "@tanstack/react-query";

export type PagedQuery = Pick<
  UseInfiniteQueryResult,
  | "hasNextPage"
  | "fetchStatus"
  | "isError"
  | "isFetchingNextPage"
  | "isFetchNextPageError"
  | "fetchNextPage"
>;

/** Requests the next page unless a request is pending or has failed; the user retries a failure. */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && query.fetchStatus === "idle" && !query.isError)
    void query.fetchNextPage();
}
