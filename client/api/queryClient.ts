import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

import { ApiError, isTransientError } from "../lib/apiError";
import type { CrashReporter } from "../services/types";

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  // Screens show API failures. Anything else is a fault in the app or on the device.
  const reportUnexpectedError = (error: Error, operation: string): void => {
    if (!(error instanceof ApiError)) crashReporter.recordError(error, operation);
  };

  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => reportUnexpectedError(error, "query") }),
    mutationCache: new MutationCache({
      onError: (error) => reportUnexpectedError(error, "mutation"),
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Cached data must outlast any time offline.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // Writes that must survive being offline use the write queue. The others fail at once.
      mutations: { networkMode: "always" },
    },
  });
}
