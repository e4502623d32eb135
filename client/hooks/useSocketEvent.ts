import { useEffect, useEffectEvent } from "react";

import type { ServerEvent } from "../api/generated";
import { useAccount } from "./useAccount";

type EventOfType<Type> = Extract<ServerEvent, { type: Type }>;

export function useSocketEvent<Type extends ServerEvent["type"]>(
  type: Type,
  listener: (event: EventOfType<Type>) => void,
): void {
  const { socket } = useAccount();
  const handleEvent = useEffectEvent((event: ServerEvent) => {
    if (event.type === type) listener(event as EventOfType<Type>);
  });
  useEffect(() => socket.subscribeToEvents((event) => handleEvent(event)), [socket]);
}
