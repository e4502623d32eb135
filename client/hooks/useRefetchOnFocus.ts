import { useFocusEffect } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

/** Refetches stale queries when the screen gains focus. A tab stays mounted, so nothing else would. */
export function useRefetchOnFocus(): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
    }, [queryClient]),
  );
}
