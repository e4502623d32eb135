import Constants from "expo-constants";

import { ApiError } from "../lib/apiError";
import type { CrashReporter } from "./types";

function describeError(error: unknown): string {
  if (error instanceof ApiError) return `ApiError ${error.code} ${error.status}`;
  return error instanceof Error ? error.name : typeof error;
}

/** The stack without its first part, which repeats the message. */
function getStackFrames(error: unknown): string[] {
  if (!(error instanceof Error)) return [];
  const lines = (error.stack ?? "").replace(error.message, "").split("\n");
  return lines.filter((line) => /^\s+at /.test(line));
}

/**
 * Keeps only the type and stack frames of `error`. Its message and properties can hold a note,
 * a score, a token or a request body.
 */
function redactError(error: unknown, operation: string): Error {
  const redacted = new Error(`${operation}: ${describeError(error)}`);
  redacted.stack = [`Error: ${redacted.message}`, ...getStackFrames(error)].join("\n");
  return redacted;
}

export function createCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.hasFirebase) {
    return { recordError: (error, operation) => console.error(redactError(error, operation)) };
  }

  const { getCrashlytics, recordError }: typeof import("@react-native-firebase/crashlytics") =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading it throws in a build without Firebase
    require("@react-native-firebase/crashlytics");
  const crashlytics = getCrashlytics();
  // getCrashlytics() installs a handler for uncaught errors that would upload their messages.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(redactError(error, "uncaught"), isFatal),
  );
  return {
    recordError: (error, operation) => recordError(crashlytics, redactError(error, operation)),
  };
}
