import { type AxiosResponse, HttpStatusCode, isAxiosError, isCancel } from "axios";

import { ApiError, createNetworkError, parseErrorResponse } from "../lib/apiError";
import { serializeRequest } from "../lib/requestJson";
import { getAuthorizationHeaders, resolveApiUrl, setApiUrl } from "../services/apiConnection";
import { client } from "./generated/client.gen";

const REQUEST_TIMEOUT_MS = 20_000;
const BODILESS_STATUSES = [HttpStatusCode.NoContent, HttpStatusCode.NotModified];

const tokenRejectionListeners = new Set<() => void>();

/** Calls `listener` when the server refuses the current token. Returns the unsubscribe function. */
export function subscribeToTokenRejection(listener: () => void): () => void {
  tokenRejectionListeners.add(listener);
  return () => tokenRejectionListeners.delete(listener);
}

function usesCurrentToken({ config }: AxiosResponse): boolean {
  return config.headers.Authorization === getAuthorizationHeaders().Authorization;
}

/** A read that ends after sign-out must not put that account's data back on the phone. */
function rejectLateRead(response: AxiosResponse): AxiosResponse {
  if (response.config.method !== "get" || usesCurrentToken(response)) return response;
  const message = "The request's account has signed out";
  throw new ApiError({ code: "unauthenticated", status: 401, message });
}

/**
 * A proxy's maintenance page can come with status 200. Accepting it would confirm a write that the
 * server never saw, or put text in the cache where a record belongs.
 */
function rejectNonJsonResponse(response: AxiosResponse): AxiosResponse {
  const { status, data } = response;
  // axios leaves a body that is not JSON as a string.
  if (typeof data !== "string" || BODILESS_STATUSES.includes(status)) return response;
  const message = `The response with status ${status} is not JSON`;
  throw new ApiError({ code: "unexpected_response", status, message });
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
  if (apiError.code === "unauthenticated" && usesCurrentToken(response)) {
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
httpClient.interceptors.response.use(rejectLateRead, rejectWithApiError);
httpClient.interceptors.response.use(rejectNonJsonResponse);

export function configureHttpClient(apiUrl: string): void {
  setApiUrl(apiUrl);
  client.setConfig({
    baseURL: resolveApiUrl(""),
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    bodySerializer: serializeRequest,
  });
}
