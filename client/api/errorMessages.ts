import { ApiError } from "../lib/apiError";
import { i18n } from "../locales/i18n";

/**
 * The user's words for a failure. `fallback` covers failures that the user can only retry, such as
 * a lost connection or a server fault.
 */
export function getErrorMessage(
  error: unknown,
  fallback: string = i18n.t("common:saveFailed"),
): string {
  if (!(error instanceof ApiError)) return fallback;
  switch (error.code) {
    case "network_error":
    case "unexpected_response":
    case "malformed_request":
    case "method_not_allowed":
    case "request_timeout":
    case "id_conflict":
    case "internal_error":
    case "service_unavailable":
      return fallback;
    case "rate_limited":
      return i18n.t("errors:rate_limited", {
        count: Math.ceil((error.retryAfterSeconds ?? 60) / 60),
      });
    default:
      return i18n.t(`errors:${error.code}`, { defaultValue: fallback });
  }
}
