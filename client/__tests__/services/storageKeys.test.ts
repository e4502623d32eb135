import AsyncStorage from "@react-native-async-storage/async-storage";

import { getAccountStorageKey, removeAccountStorage } from "../../services/storageKeys";

const DRAFT_KEY = getAccountStorageKey("user-1", "draft:1");
const QUEUE_KEY = getAccountStorageKey("user-1", "queue:1");
const OTHER_ACCOUNT_KEY = getAccountStorageKey("user-10", "draft:1");

beforeEach(() =>
  AsyncStorage.multiSet([DRAFT_KEY, QUEUE_KEY, OTHER_ACCOUNT_KEY].map((key) => [key, "value"])),
);

test("removes only the values whose name has the prefix", async () => {
  await removeAccountStorage("user-1", "draft:");
  expect(await AsyncStorage.getAllKeys()).toEqual([QUEUE_KEY, OTHER_ACCOUNT_KEY]);
});

test("keeps the values of an account whose id starts with the removed one's", async () => {
  await removeAccountStorage("user-1");
  expect(await AsyncStorage.getAllKeys()).toEqual([OTHER_ACCOUNT_KEY]);
});
