import { startOfMinute } from "date-fns";
import { useSyncExternalStore } from "react";

import { subscribeToClock } from "../services/clock";

/** Returns the start of the current minute in epoch milliseconds, and re-renders each minute. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, () => startOfMinute(Date.now()).getTime());
}
