import { act } from "@testing-library/react-native";

import type { ServerEvent } from "../../api/generated";
import type { SocketStatus } from "../../services/socketClient";

/** A connected socket that the test drives with `emit` and `setStatus`. */
export function createFakeSocket() {
  let status: SocketStatus = "connected";
  const listeners = {
    status: new Set<() => void>(),
    event: new Set<(event: ServerEvent) => void>(),
  };
  const createSubscriber =
    <Listener>(set: Set<Listener>) =>
    (listener: Listener) => {
      set.add(listener);
      return () => void set.delete(listener);
    };

  return {
    getStatus: () => status,
    subscribeToStatus: createSubscriber(listeners.status),
    subscribeToEvents: createSubscriber(listeners.event),
    send: jest.fn(),
    emit: (event: ServerEvent) =>
      act(async () => listeners.event.forEach((listener) => listener(event))),
    setStatus: (nextStatus: SocketStatus) =>
      act(async () => {
        status = nextStatus;
        listeners.status.forEach((listener) => listener());
      }),
  };
}
