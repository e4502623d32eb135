import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";

import { useAuth } from "../hooks/useAuth";
import { useServices } from "../hooks/useServices";
import type { Credentials } from "../services/credentialStore";
import { AccountProviders } from "./AccountProviders";
import { createAccountRuntime } from "./accountRuntime";

interface AccountLoaderProps {
  /** Fixed for the life of the component; give it a key. */
  credentials: Credentials;
  children: ReactNode;
}

/** Restores the account's cached data, then renders the signed-in app. */
export function AccountLoader({ credentials, children }: AccountLoaderProps): ReactElement | null {
  const services = useServices();
  const { signOut } = useAuth();
  const [isRestored, setIsRestored] = useState(false);
  const [runtime] = useState(() =>
    createAccountRuntime(credentials, services, (user) => signOut(user, "expired")),
  );

  useEffect(() => {
    void runtime.cacheStore.restore().then(() => setIsRestored(true));
  }, [runtime]);

  useEffect(() => (isRestored ? runtime.start() : undefined), [runtime, isRestored]);

  if (!isRestored) return null;
  return (
    <QueryClientProvider client={runtime.queryClient}>
      <AccountProviders
        storedUser={credentials.user}
        socket={runtime.socket}
        cacheStore={runtime.cacheStore}
      >
        {children}
      </AccountProviders>
    </QueryClientProvider>
  );
}
