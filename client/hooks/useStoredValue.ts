import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { getAccountStorageKey } from "../services/storageKeys";
import { useCurrentUser } from "./useCurrentUser";

/**
 * Returns the account's value `name` on this phone, and its setter. The value is undefined until
 * it has been read, and null when none is stored.
 */
export function useStoredValue(name: string): [string | null | undefined, (value: string) => void] {
  const queryClient = useQueryClient();
  const storageKey = getAccountStorageKey(useCurrentUser().id, name);
  const queryKey = ["storedValue", storageKey];
  const { data } = useQuery({
    queryKey,
    queryFn: () => AsyncStorage.getItem(storageKey),
    networkMode: "always",
    staleTime: Infinity,
    meta: { persist: false },
  });
  const { mutate } = useMutation({
    mutationFn: (value: string) => AsyncStorage.setItem(storageKey, value),
    onMutate: (value) => queryClient.setQueryData(queryKey, value),
  });
  return [data, mutate];
}
