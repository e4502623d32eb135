import type { z } from "zod";

/**
 * Parses stored JSON, or returns an error that names `description`. The error is meant for a
 * crash report, so it never quotes `text`, as the message of a `SyntaxError` does.
 */
export function parseStoredValue<T>(
  schema: z.ZodType<T>,
  text: string | null,
  description: string,
): T | Error {
  try {
    return schema.parse(JSON.parse(text ?? "null"));
  } catch {
    return new Error(`${description} is not JSON that matches its schema`);
  }
}
