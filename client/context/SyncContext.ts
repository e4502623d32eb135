import { createContext } from "react";

import type { WriteQueue } from "../services/queue/WriteQueue";
import type { SessionStore } from "../services/session/SessionStore";

export interface SyncContextValue {
  queue: WriteQueue;
  sessionStore: SessionStore;
}

export const SyncContext = createContext<SyncContextValue | null>(null);
