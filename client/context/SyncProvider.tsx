import { onlineManager, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { AppState } from "react-native";

import { createWriteSender, refreshSyncedQueries } from "../api/sync";
import { useCurrentUser } from "../hooks/useCurrentUser";
import { usePersistQueryCache } from "../hooks/usePersistQueryCache";
import { useServices } from "../hooks/useServices";
import { createQueueStorage } from "../services/queue/queueStorage";
import { WriteQueue } from "../services/queue/WriteQueue";
import { createSessionStorage } from "../services/session/sessionStorage";
import { SessionStore } from "../services/session/SessionStore";
import { SyncContext, type SyncContextValue } from "./SyncContext";

/** Owns the signed-in user's write queue and unfinished session. Mount it once per sign-in. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const { id: userId } = useCurrentUser();
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();
  const persistQueryCache = usePersistQueryCache();

  const [value] = useState((): SyncContextValue => {
    const reportError = (error: unknown): void => crashReporter.recordError(error, "syncRecords");
    const queue = new WriteQueue({
      storage: createQueueStorage(userId),
      ...createWriteSender(queryClient, userId),
      onBatchConfirmed: () => {
        persistQueryCache().catch(reportError);
        refreshSyncedQueries(queryClient).catch(reportError);
      },
      reportError,
    });
    const sessionStore = new SessionStore({
      storage: createSessionStorage(userId),
      enqueueWrites: (writes) => queue.enqueue(...writes),
      reportError,
    });
    return { queue, sessionStore };
  });

  useEffect(() => {
    const { queue, sessionStore } = value;
    void sessionStore.loadSession();
    queue.start();
    const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
      if (isOnline) queue.flush();
    });
    const appStateSubscription = AppState.addEventListener("change", (state) => {
      if (state === "active") queue.flush();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      queue.stop();
    };
  }, [value]);

  return <SyncContext value={value}>{children}</SyncContext>;
}
