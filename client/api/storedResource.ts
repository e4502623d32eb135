import { queryOptions, type QueryKey, type UseQueryOptions } from "@tanstack/react-query";
import { type AxiosResponse, HttpStatusCode } from "axios";
import { z } from "zod";

import { parseStoredValue } from "../lib/storedValue";
import type { Services } from "../services/types";

/** Raise this when the shape of a stored response changes incompatibly. */
const STORAGE_VERSION = 1;

const storedResponseSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  etag: z.string().nullable(),
  data: z.unknown(),
});

interface ConditionalRequestOptions {
  headers: Record<string, string>;
  validateStatus: (status: number) => boolean;
}

interface StoredResource<Data> {
  queryKey: QueryKey;
  fileName: string;
  request: (options: ConditionalRequestOptions) => Promise<AxiosResponse<Data>>;
}

/**
 * Options for a query whose response is too large for the persisted query cache. The response is
 * kept in a file of its own, shown at once, and revalidated with its ETag.
 */
export function createStoredResourceOptions<Data>(
  { files, crashReporter }: Services,
  { queryKey, fileName, request }: StoredResource<Data>,
): UseQueryOptions<Data> {
  return queryOptions<Data>({
    queryKey,
    meta: { persist: false },
    // The first attempt runs without a connection too, so that the file is read.
    networkMode: "offlineFirst",
    async queryFn({ client }) {
      const text = await files.readText(fileName);
      const parsed = parseStoredValue(storedResponseSchema, text, "The stored response");
      // A missing or unreadable file is replaced by the response.
      const stored = parsed instanceof Error ? null : parsed;
      if (stored && client.getQueryData(queryKey) === undefined) {
        client.setQueryData(queryKey, stored.data, { updatedAt: 0 });
      }

      const response = await request({
        headers: stored?.etag ? { "If-None-Match": stored.etag } : {},
        validateStatus: (status) => status < 300 || status === HttpStatusCode.NotModified,
      });
      if (stored && response.status === HttpStatusCode.NotModified) {
        return stored.data as Data;
      }

      const { data, headers } = response;
      await files
        .writeText(
          fileName,
          JSON.stringify({ version: STORAGE_VERSION, etag: headers.etag ?? null, data }),
        )
        .catch((error: unknown) => crashReporter.recordError(error, "storeResource"));
      return data;
    },
  });
}
