import AsyncStorage from "@react-native-async-storage/async-storage";

/** The AsyncStorage key of a value that belongs to one account. */
export function getAccountStorageKey(userId: string, name: string): string {
  return `account:${userId}:${name}`;
}

/** The keys in AsyncStorage that start with `keyPrefix`. */
export async function listStorageKeys(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/** Removes the account's values whose name starts with `namePrefix`; all of them by default. */
export async function removeAccountStorage(userId: string, namePrefix = ""): Promise<void> {
  await AsyncStorage.multiRemove(await listStorageKeys(getAccountStorageKey(userId, namePrefix)));
}
