import Constants from "expo-constants";

import { ApiError } from "../lib/apiError";
import type { CrashReporter } from "./types";

/** Declared in React Native's `flow/HermesInternalType.js`, but not in its TypeScript types. */
interface HermesRuntime {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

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

/**
 * React Native tracks the rejections of Hermes promises only in development, and Crashlytics
 * tracks only those of the `promise` polyfill, which is not in use on Hermes.
 */
export function reportUnhandledRejections(crashReporter: CrashReporter): void {
  const { HermesInternal: hermes } = globalThis as { HermesInternal?: HermesRuntime };
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => crashReporter.recordError(reason, "unhandledRejection"),
  });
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
