import { focusManager, onlineManager, type QueryClient } from "@tanstack/react-query";

import { listEssentialKeys } from "../api/essentialKeys";
import type { User } from "../api/generated";
import { subscribeToTokenRejection } from "../api/httpClient";
import { createQueryClient } from "../api/queryClient";
import { resolveApiUrl } from "../services/apiConnection";
import type { Credentials } from "../services/credentialStore";
import {
  createQueryCacheStore,
  isPersistedQuery,
  type QueryCacheStore,
} from "../services/queryCacheStore";
import { type Socket, SocketClient } from "../services/socketClient";
import type { Services } from "../services/types";

/** The cache and the socket of one sign-in. */
export interface AccountRuntime {
  queryClient: QueryClient;
  cacheStore: QueryCacheStore;
  socket: Socket;
  /** Connects the socket and keeps the cache saved. Returns the function that stops both. */
  start(): () => void;
}

export function createAccountRuntime(
  { token, user }: Credentials,
  services: Services,
  onTokenRejected: (user: User) => void,
): AccountRuntime {
  const queryClient = createQueryClient(services.crashReporter);
  const cacheStore = createQueryCacheStore(queryClient, user.id, services, listEssentialKeys(user));
  const refetchAll = (): void =>
    void queryClient.invalidateQueries({ predicate: isPersistedQuery });
  const rejectToken = (): void => onTokenRejected(user);
  const socket = new SocketClient({
    url: resolveApiUrl("/ws").replace(/^http/, "ws"),
    token,
    onReconnect: refetchAll,
    onTokenRejected: rejectToken,
  });

  function syncSocketConnection(): void {
    if (onlineManager.isOnline()) socket.connect();
    else socket.disconnect();
  }

  function start(): () => void {
    syncSocketConnection();
    const stopFunctions = [
      cacheStore.startSaving(),
      subscribeToTokenRejection(rejectToken),
      onlineManager.subscribe(syncSocketConnection),
      // The system may end a backgrounded app without notice.
      focusManager.subscribe((isFocused) =>
        isFocused ? syncSocketConnection() : void cacheStore.save(),
      ),
      socket.subscribeToEvents((event) => {
        if (event.type === "link:ended") refetchAll();
      }),
    ];
    return () => {
      stopFunctions.forEach((stop) => stop());
      socket.disconnect();
    };
  }

  return { queryClient, cacheStore, socket, start };
}
