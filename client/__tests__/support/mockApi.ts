import MockAdapter from "axios-mock-adapter";

import type { ErrorCode, ErrorResponse } from "../../api/generated";
import { configureHttpClient, httpClient } from "../../api/httpClient";

/** Answers the app's HTTP requests. A request with no handler gets a 404. */
export const mockApi = new MockAdapter(httpClient);

// After the adapter: this call detaches `httpClient.defaults` from the axios instance.
configureHttpClient("");

export function buildErrorReply(
  status: number,
  code: ErrorCode,
  fields: string[] = [],
): [number, ErrorResponse] {
  return [status, { code, message: `mocked ${code}`, fields }];
}

afterEach(() => mockApi.reset());
