import { useEffect } from "react";
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { getRemainingMs, type Run } from "../../../lib/session/exerciseRun";

/** Animates from `from` to `to` over the run's current step, on the UI thread. */
export function useRunProgress(run: Run, from: number, to: number): SharedValue<number> {
  const progress = useSharedValue(from);
  useEffect(() => {
    const remainingMs = getRemainingMs(run, Date.now());
    progress.set(to + (from - to) * (remainingMs / run.durationMs));
    if (run.pausedAt !== null) return;
    // This value is elapsed time, which must not jump to its end under Reduce Motion.
    const timing = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    progress.set(withTiming(to, { ...timing, duration: remainingMs }));
  }, [run, from, to, progress]);
  return progress;
}
