import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";

import type { User } from "../api/generated";
import { useServices } from "../hooks/useServices";
import { setAuthToken } from "../services/apiConnection";
import { type Credentials, readCredentials, writeCredentials } from "../services/credentialStore";
import type { TokenStorage } from "../services/types";
import {
  AuthContext,
  type AuthState,
  type CleanUpContext,
  type SignOutReason,
} from "./AuthContext";

interface AuthProviderProps {
  /** Removes an account's data from the phone. It must not reject. */
  cleanUp: (context: CleanUpContext) => Promise<void>;
  children: ReactNode;
}

async function restoreAuthState(tokenStorage: TokenStorage): Promise<AuthState> {
  const stored = await readCredentials(tokenStorage);
  if (!stored) return { status: "signedOut" };
  const { token, user } = stored;
  if (token === null) return { status: "signedOut", previous: { user, reason: "expired" } };
  setAuthToken(token);
  return { status: "signedIn", credentials: { token, user } };
}

export function AuthProvider({ cleanUp, children }: AuthProviderProps): ReactElement {
  const services = useServices();
  const [state, setState] = useState<AuthState>({ status: "restoring" });
  const pendingCleanUp = useRef(Promise.resolve());

  useEffect(() => {
    restoreAuthState(services.tokenStorage).then(setState, (error: unknown) => {
      services.crashReporter.recordError(error, "readCredentials");
      setState({ status: "signedOut" });
    });
  }, [services]);

  // In an effect, so that the signed-in tree has unmounted and can write nothing more.
  useEffect(() => {
    if (state.status !== "signedOut" || !state.previous) return;
    const { user, reason } = state.previous;
    setAuthToken(null);
    pendingCleanUp.current = pendingCleanUp.current.then(() =>
      cleanUp({ userId: user.id, role: user.role, reason, services }),
    );
  }, [state, services, cleanUp]);

  const signIn = useCallback(
    async (credentials: Credentials) => {
      await pendingCleanUp.current;
      await writeCredentials(services.tokenStorage, credentials);
      setAuthToken(credentials.token);
      setState({ status: "signedIn", credentials });
    },
    [services],
  );

  const signOut = useCallback((user: User, reason: SignOutReason) => {
    // Signing out and deleting the account also revoke the token, which is no expiry.
    setState((current) =>
      reason === "expired" && current.status !== "signedIn"
        ? current
        : { status: "signedOut", previous: { user, reason } },
    );
  }, []);

  const auth = useMemo(() => ({ state, signIn, signOut }), [state, signIn, signOut]);
  return <AuthContext value={auth}>{children}</AuthContext>;
}
