import { z } from "zod";

import type { ErrorCode } from "../api/generated";

/**
 * `network_error`: no response arrived. `unexpected_response`: the response is not in the API's
 * format, such as a proxy's error or maintenance page.
 */
export type ApiErrorCode = ErrorCode | "network_error" | "unexpected_response";

interface ApiErrorDetails {
  code: ApiErrorCode;
  status: number | null;
  message: string;
  fields?: string[];
  retryAfterSeconds?: number;
}

/** The failure of an API call. It holds no request data, so no token or note travels with it. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ApiErrorCode;
  /** Null when no response arrived. */
  readonly status: number | null;
  /** Paths of the request fields at fault, such as `prescriptions[0].sets`. */
  readonly fields: string[];
  readonly retryAfterSeconds: number | undefined;

  constructor({ code, status, message, fields = [], retryAfterSeconds }: ApiErrorDetails) {
    super(message);
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    const { status } = this;
    return status === null || status < 400 || status === 408 || status === 429 || status >= 500;
  }
}

const errorBodySchema = z.object({
  code: z.string().transform((code) => code as ErrorCode),
  message: z.string(),
  fields: z.array(z.string()).optional(),
});

export function parseErrorResponse(status: number, body: unknown, retryAfter?: string): ApiError {
  const details = errorBodySchema.safeParse(body).data ?? {
    code: "unexpected_response" as const,
    message: `The response with status ${status} has no error body`,
  };
  return new ApiError({ ...details, status, retryAfterSeconds: Number(retryAfter) || undefined });
}

export function createNetworkError(cause: unknown): ApiError {
  const message = cause instanceof Error ? cause.message : "The request received no response";
  return new ApiError({ code: "network_error", status: null, message });
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && error.isTransient;
}
