import AsyncStorage from "@react-native-async-storage/async-storage";

import {
  clearCredentials,
  readCredentials,
  writeCredentials,
} from "../../services/credentialStore";
import { buildUser } from "../support/builders";
import { createFakeServices } from "../support/fakeServices";

const credentials = { token: "secret", user: buildUser() };
let tokenStorage;

beforeEach(() => {
  ({ tokenStorage } = createFakeServices());
  return writeCredentials(tokenStorage, credentials);
});

test("reads back the token and the profile", async () => {
  expect(await readCredentials(tokenStorage)).toEqual(credentials);
});

test("keeps the token out of AsyncStorage", async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain("secret");
});

test("stays signed out when the token cannot be erased", async () => {
  tokenStorage.clear.mockRejectedValue(new Error("keychain unavailable"));
  await expect(clearCredentials(tokenStorage)).rejects.toThrow("keychain unavailable");
  expect(await readCredentials(tokenStorage)).toBeNull();
});
