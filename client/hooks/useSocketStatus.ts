import { useSyncExternalStore } from "react";

import type { SocketStatus } from "../services/socketClient";
import { useAccount } from "./useAccount";

export function useSocketStatus(): SocketStatus {
  const { socket } = useAccount();
  return useSyncExternalStore(socket.subscribeToStatus, socket.getStatus);
}
