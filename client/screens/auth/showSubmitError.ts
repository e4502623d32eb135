import type { FieldPath, FieldValues, UseFormSetError } from "react-hook-form";

import { getErrorMessage } from "../../api/errorMessages";
import { ApiError, type ApiErrorCode } from "../../lib/apiError";

/** Shows a failed request beside the field that its code maps to, or else as the form's error. */
export function showSubmitError<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  error: unknown,
  fieldByCode: Partial<Record<ApiErrorCode, FieldPath<Values>>>,
): void {
  const field = error instanceof ApiError ? fieldByCode[error.code] : undefined;
  setError(field ?? "root", { message: getErrorMessage(error) }, { shouldFocus: true });
}
