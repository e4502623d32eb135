import { isAxiosError, isCancel } from "axios";

import { createNetworkError, parseErrorResponse } from "../lib/apiError";
import { serializeRequest } from "../lib/requestJson";
import { getAuthorizationHeaders, resolveApiUrl, setApiUrl } from "../services/apiConnection";
import { client } from "./generated/client.gen";

const REQUEST_TIMEOUT_MS = 20_000;

const tokenRejectionListeners = new Set<() => void>();

/** Calls `listener` when the server refuses the current token. Returns the unsubscribe function. */
export function subscribeToTokenRejection(listener: () => void): () => void {
  tokenRejectionListeners.add(listener);
  return () => tokenRejectionListeners.delete(listener);
}

function rejectWithApiError(error: unknown): never {
  if (!isAxiosError(error) || isCancel(error)) throw error;
  const { response } = error;
  if (!response) throw createNetworkError(error);

  const apiError = parseErrorResponse(
    response.status,
    response.data,
    response.headers["retry-after"],
  );
  // A late response to an earlier account's request must not sign the current account out.
  const usedCurrentToken =
    response.config.headers.Authorization === getAuthorizationHeaders().Authorization;
  if (apiError.code === "unauthenticated" && usedCurrentToken) {
    tokenRejectionListeners.forEach((listener) => listener());
  }
  throw apiError;
}

/** The axios instance behind every generated API function. */
export const httpClient = client.instance;

httpClient.interceptors.request.use(
  (config) => {
    config.headers.set(getAuthorizationHeaders());
    return config;
  },
  null,
  { synchronous: true },
);
httpClient.interceptors.response.use(null, rejectWithApiError);

export function configureHttpClient(apiUrl: string): void {
  setApiUrl(apiUrl);
  client.setConfig({
    baseURL: resolveApiUrl(""),
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    bodySerializer: serializeRequest,
  });
}
