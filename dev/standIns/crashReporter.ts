import type { CrashReporter } from "../../client/services/types";

export const consoleCrashReporter: CrashReporter = {
  recordError: (error, operation) => console.error(`${operation} failed:`, error),
};
