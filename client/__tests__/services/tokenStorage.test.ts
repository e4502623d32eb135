import * as SecureStore from "expo-secure-store";

import { secureTokenStorage } from "../../services/tokenStorage";

jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

test("returns the token until it is cleared", async () => {
  await secureTokenStorage.write("secret");
  expect(await secureTokenStorage.read()).toBe("secret");
  await secureTokenStorage.clear();
  expect(await secureTokenStorage.read()).toBeNull();
});

test("keeps the token out of backups, under a key that SecureStore accepts", async () => {
  await secureTokenStorage.write("secret");
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    "secret",
    {
      keychainAccessible: "this device only",
    },
  );
});
