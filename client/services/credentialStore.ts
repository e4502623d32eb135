import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import type { AuthSession, User } from "../api/generated";
import { STORED_USER_KEY } from "../constants/storageKeys";
import type { TokenStorage } from "./types";

export type Credentials = AuthSession;

const storedUserSchema: z.ZodType<User> = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(["patient", "clinician"]),
  displayName: z.string(),
  timeZone: z.string(),
  reminderTime: z.string(),
  alertMailEnabled: z.boolean(),
  disclaimerAcceptedAt: z.string().nullable(),
  createdAt: z.string(),
});

/**
 * Needs no network, so the app starts offline. A token without a profile is ignored: the iOS
 * keychain outlives an uninstall. `token` is null when Android has lost the key that encrypts it,
 * as after a transfer to a new phone.
 */
export async function readCredentials(
  tokenStorage: TokenStorage,
): Promise<{ token: string | null; user: User } | null> {
  const [token, userJson] = await Promise.all([
    tokenStorage.read(),
    AsyncStorage.getItem(STORED_USER_KEY),
  ]);
  if (userJson === null) return null;
  return { token, user: storedUserSchema.parse(JSON.parse(userJson)) };
}

export function writeStoredUser(user: User): Promise<void> {
  return AsyncStorage.setItem(STORED_USER_KEY, JSON.stringify(user));
}

export async function writeCredentials(
  tokenStorage: TokenStorage,
  { token, user }: Credentials,
): Promise<void> {
  await tokenStorage.write(token);
  await writeStoredUser(user);
}

export async function clearCredentials(tokenStorage: TokenStorage): Promise<void> {
  await Promise.all([AsyncStorage.removeItem(STORED_USER_KEY), tokenStorage.clear()]);
}
