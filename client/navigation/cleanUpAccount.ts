import type { CleanUpContext } from "../context/AuthContext";
import { clearCredentials } from "../services/credentialStore";
import { removeAccountStorage } from "../services/storageKeys";
import { AREAS } from "./areas";

/** Removes an account's data from the phone. A step that fails does not stop the others. */
export async function cleanUpAccount(context: CleanUpContext): Promise<void> {
  const { userId, reason, services } = context;
  const results = await Promise.allSettled([
    clearCredentials(services.tokenStorage),
    services.files.clear(),
    services.notifications.clear(),
    reason === "deleted" && removeAccountStorage(userId),
    ...AREAS.map((area) => area.cleanUp?.(context)),
  ]);
  for (const result of results) {
    if (result.status === "rejected")
      services.crashReporter.recordError(result.reason, "cleanUpAccount");
  }
}
