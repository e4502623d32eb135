import { hashKey, type Query, type QueryClient, type QueryKey } from "@tanstack/react-query";
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";

import type { Services } from "./types";

/** Raise this when the shape of a cached query changes: a cache in another format is discarded. */
const CACHE_FORMAT_VERSION = "1";
const FILE_NAME_PREFIX = "query-cache-";
export const MAX_CACHE_LENGTH = 4_000_000;
const SAVE_DELAY_MS = 1000;

/**
 * Keeps one account's query cache in a file. It stays out of AsyncStorage, whose 6 MB on Android
 * belong to the write queue.
 */
export interface QueryCacheStore {
  restore(): Promise<void>;
  /** Resolves once the current cache is on disk. A failure is reported, not thrown. */
  save(): Promise<void>;
  /** Saves shortly after each change. Returns a function that stops all further saving. */
  startSaving(): () => void;
}

/** Whether a query holds server data that is kept for offline use. */
export function isPersistedQuery(query: Pick<Query, "meta">): boolean {
  return query.meta?.persist !== false;
}

/**
 * Keeps the queries that fit in MAX_CACHE_LENGTH characters: those of `essentialKeys` first, then
 * the most recently updated.
 */
function serializeCache(cache: PersistedClient, essentialKeys: QueryKey[]): string {
  const essentialHashes = new Set(essentialKeys.map(hashKey));
  const getPriority = ({ queryHash }: { queryHash: string }): number =>
    Number(essentialHashes.has(queryHash));
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = [...cache.clientState.queries]
    .sort(
      (first, second) =>
        getPriority(second) - getPriority(first) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    // A failed refetch leaves the earlier data valid. Every restored query refetches on use.
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: "success",
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

export async function removeStoredQueryCaches(files: Services["files"]): Promise<void> {
  const fileNames = (await files.listNames()).filter((name) => name.startsWith(FILE_NAME_PREFIX));
  await Promise.all(fileNames.map((name) => files.remove(name)));
}

export function createQueryCacheStore(
  queryClient: QueryClient,
  userId: string,
  { files, crashReporter }: Pick<Services, "files" | "crashReporter">,
  essentialKeys: QueryKey[] = [],
): QueryCacheStore {
  const fileName = `${FILE_NAME_PREFIX}${userId}.json`;
  const persister: Persister = {
    persistClient: (cache) => files.writeText(fileName, serializeCache(cache, essentialKeys)),
    async restoreClient() {
      const text = await files.readText(fileName);
      return text === null ? undefined : (JSON.parse(text) as PersistedClient);
    },
    removeClient: () => files.remove(fileName),
  };
  const options = { queryClient, persister, buster: CACHE_FORMAT_VERSION };

  let lastSave = Promise.resolve();
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function writeCache(): Promise<void> {
    if (isStopped) return;
    await persistQueryClientSave({
      ...options,
      dehydrateOptions: {
        shouldDehydrateQuery: (query) => isPersistedQuery(query) && query.state.data !== undefined,
      },
    });
  }

  function save(): Promise<void> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    lastSave = lastSave
      .then(writeCache)
      .catch((error: unknown) => crashReporter.recordError(error, "saveQueryCache"));
    return lastSave;
  }

  return {
    restore: () =>
      persistQueryClientRestore({ ...options, maxAge: Infinity }).catch((error: unknown) =>
        crashReporter.recordError(error, "restoreQueryCache"),
      ),
    save,
    startSaving() {
      isStopped = false;
      const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
        const hasChanged =
          event.type === "removed" || (event.type === "updated" && event.action.type === "success");
        if (hasChanged && isPersistedQuery(event.query))
          saveTimer ??= setTimeout(save, SAVE_DELAY_MS);
      });
      return () => {
        isStopped = true;
        clearTimeout(saveTimer);
        saveTimer = undefined;
        unsubscribe();
      };
    },
  };
}
