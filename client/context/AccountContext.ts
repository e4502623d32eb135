import { createContext } from "react";

import type { User } from "../api/generated";
import type { QueryCacheStore } from "../services/queryCacheStore";
import type { Socket } from "../services/socketClient";

export interface Account {
  user: User;
  socket: Socket;
  cacheStore: QueryCacheStore;
}

export const AccountContext = createContext<Account | null>(null);
