import { useCallback, useSyncExternalStore } from "react";

import { getRemainingMs, type Run } from "../../../lib/session/exerciseRun";

/** The whole seconds left in the run's step. Re-renders its caller once a second. */
export function useRemainingSeconds(run: Run): number {
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function scheduleUpdate(): void {
        const remainingMs = getRemainingMs(run, Date.now());
        if (run.pausedAt !== null || remainingMs === 0) return;
        timer = setTimeout(
          () => {
            scheduleUpdate();
            notify();
          },
          remainingMs % 1000 || 1000,
        );
      }
      scheduleUpdate();
      return () => clearTimeout(timer);
    },
    [run],
  );
  return useSyncExternalStore(subscribe, () => Math.ceil(getRemainingMs(run, Date.now()) / 1000));
}
