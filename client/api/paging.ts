import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";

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

/** The `useInfiniteQuery` options shared by every endpoint that pages by cursor. */
export const PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

export function listPageItems<Item>(data: InfiniteData<{ items: Item[] }>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Returns `data` with `update` applied to the items of each page. */
export function mapPageItems<Page extends { items: unknown[] }>(
  data: InfiniteData<Page>,
  update: (items: Page["items"], pageIndex: number) => Page["items"],
): InfiniteData<Page> {
  return {
    ...data,
    pages: data.pages.map((page, pageIndex) => ({ ...page, items: update(page.items, pageIndex) })),
  };
}
