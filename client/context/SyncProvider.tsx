import { onlineManager, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";

import { createWriteSender, refreshSyncedQueries } from "../api/sync";
import { useAccount } from "../hooks/useAccount";
import { useCurrentUser } from "../hooks/useCurrentUser";
import { useServices } from "../hooks/useServices";
import { subscribeToForeground } from "../services/foreground";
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
  const { cacheStore } = useAccount();

  const [value] = useState((): SyncContextValue => {
    const reportError = (error: unknown): void => crashReporter.recordError(error, "syncRecords");
    const { sendWrite, cacheConfirmedWrites } = createWriteSender(queryClient, userId);
    const queue = new WriteQueue({
      storage: createQueueStorage(userId),
      sendWrite,
      async cacheConfirmedWrites() {
        await cacheConfirmedWrites();
        // A process killed after the writes leave the queue must find their records on disk.
        await cacheStore.save();
      },
      onSendingStopped: () => {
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
    const unsubscribeFromForeground = subscribeToForeground(queue.flush);
    return () => {
      unsubscribeFromForeground();
      unsubscribeFromNetwork();
      queue.stop();
    };
  }, [value]);

  return <SyncContext value={value}>{children}</SyncContext>;
}
