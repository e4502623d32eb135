import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { AppState } from "react-native";

import { useSessionStore } from "../../../hooks/useSessionStore";
import { getRemainingMs } from "../../../lib/session/exerciseRun";
import { getRun } from "../../../lib/session/sessionState";

/**
 * Sends a tick when the running step ends, and pauses whenever the patient cannot see the
 * session. It subscribes to the store directly, so it never causes a render.
 */
export function useSessionClock(): void {
  const store = useSessionStore();

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;

      function scheduleTick(): void {
        clearTimeout(timer);
        const state = store.getSnapshot().session?.state;
        const run = state?.status === "in_progress" ? getRun(state) : null;
        if (!run || run.pausedAt !== null) return;
        timer = setTimeout(
          () => {
            store.dispatch({ type: "tick" });
            // A timer that fires early changes no state, so the store does not reschedule it.
            scheduleTick();
          },
          getRemainingMs(run, Date.now()),
        );
      }

      scheduleTick();
      const unsubscribe = store.subscribe(scheduleTick);
      const appStateSubscription = AppState.addEventListener("change", (state) => {
        if (state !== "active") store.dispatch({ type: "pause" });
      });
      return () => {
        appStateSubscription.remove();
        unsubscribe();
        clearTimeout(timer);
        store.dispatch({ type: "pause" });
      };
    }, [store]),
  );
}
