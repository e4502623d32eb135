import { useAccount } from "./useAccount";

/** Returns a function that writes the query cache to disk now. */
export function usePersistQueryCache(): () => Promise<void> {
  return useAccount().cacheStore.save;
}
