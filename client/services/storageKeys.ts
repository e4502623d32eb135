import AsyncStorage from "@react-native-async-storage/async-storage";

/** The AsyncStorage key of a value that belongs to one account. */
export function getAccountStorageKey(userId: string, name: string): string {
  return `account:${userId}:${name}`;
}

/** Removes the account's values whose name starts with `namePrefix`; all of them by default. */
export async function removeAccountStorage(userId: string, namePrefix = ""): Promise<void> {
  const keyPrefix = getAccountStorageKey(userId, namePrefix);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
}
