import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "./types";

const TOKEN_KEY = "authToken";

/** Readable while the phone is locked, and never restored to another phone from a backup. */
const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureTokenStorage: TokenStorage = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
};
