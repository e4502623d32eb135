import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useServices } from "../../../hooks/useServices";
import { useSessionSnapshot, useSessionStore } from "../../../hooks/useSessionStore";
import { subscribeToClock } from "../../../services/clock";

/** Ends an abandoned session while Today is in front, so that it cannot hide today's session. */
export function useAbandonedSessionCheck(): void {
  const store = useSessionStore();
  const isLoaded = useSessionSnapshot((snapshot) => snapshot.isLoaded);
  const { crashReporter } = useServices();

  useFocusEffect(
    useCallback(() => {
      function checkSession(): void {
        store
          .endAbandonedSession()
          .catch((error: unknown) => crashReporter.recordError(error, "endAbandonedSession"));
      }
      if (isLoaded) checkSession();
      return subscribeToClock(checkSession);
    }, [store, isLoaded, crashReporter]),
  );
}
