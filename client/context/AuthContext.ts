import { createContext } from "react";

import type { Role, User } from "../api/generated";
import type { Credentials } from "../services/credentialStore";
import type { Services } from "../services/types";

export type SignOutReason = "signOut" | "expired" | "deleted";

export interface CleanUpContext {
  userId: string;
  role: Role;
  reason: SignOutReason;
  services: Services;
}

export type AuthState =
  | { status: "restoring" }
  | { status: "signedIn"; credentials: Credentials }
  | { status: "signedOut"; previous?: { user: User; reason: SignOutReason } };

export interface Auth {
  state: AuthState;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Ends the sign-in on this phone. It sends nothing to the server. */
  signOut: (user: User, reason: SignOutReason) => void;
}

export const AuthContext = createContext<Auth | null>(null);
