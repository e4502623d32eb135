import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";

import { useProfileQuery } from "../api/account";
import type { User } from "../api/generated";
import { useServices } from "../hooks/useServices";
import { writeStoredUser } from "../services/credentialStore";
import { type Account, AccountContext } from "./AccountContext";
import { SyncProvider } from "./SyncProvider";

interface AccountProvidersProps extends Omit<Account, "user"> {
  /** The profile saved on the phone, shown until the server answers. */
  storedUser: User;
  children: ReactNode;
}

/** The providers of the signed-in app. They need the account's query client above them. */
export function AccountProviders({
  storedUser,
  socket,
  cacheStore,
  children,
}: AccountProvidersProps): ReactElement {
  const { crashReporter } = useServices();
  const { data: user } = useProfileQuery(storedUser);
  const account = useMemo(() => ({ user, socket, cacheStore }), [user, socket, cacheStore]);

  useEffect(() => {
    writeStoredUser(user).catch((error: unknown) => crashReporter.recordError(error, "storeUser"));
  }, [user, crashReporter]);

  return (
    <AccountContext value={account}>
      <SyncProvider>{children}</SyncProvider>
    </AccountContext>
  );
}
