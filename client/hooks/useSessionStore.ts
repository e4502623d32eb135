import { useSyncExternalStore } from "react";

import { SyncContext } from "../context/SyncContext";
import type { ActiveSession } from "../lib/session/activeSession";
import type { SessionSnapshot, SessionStore } from "../services/session/SessionStore";
import { useRequiredContext } from "./useRequiredContext";

export function useSessionStore(): SessionStore {
  return useRequiredContext(SyncContext, "SyncProvider").sessionStore;
}

/** `select` must return a primitive or a part of the snapshot, never a new object. */
export function useSessionSnapshot<Value>(select: (snapshot: SessionSnapshot) => Value): Value {
  const store = useSessionStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getSnapshot()));
}

/** Selects from the session, in a component that is rendered only while one exists. */
export function useSession<Value>(select: (session: ActiveSession) => Value): Value {
  return useSessionSnapshot(({ session }) => {
    if (!session) throw new Error("useSession requires a session in the store");
    return select(session);
  });
}
