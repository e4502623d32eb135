import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useServices } from "../../../hooks/useServices";

const STORAGE_KEY = "sessionVoice";
const QUERY_KEY = [STORAGE_KEY];

interface VoiceSetting {
  /** Undefined until the setting is read, so that a muted phone says nothing meanwhile. */
  isVoiceOn: boolean | undefined;
  toggleVoice: () => void;
}

/** Whether this phone speaks the session's cues. */
export function useVoiceSetting(): VoiceSetting {
  const queryClient = useQueryClient();
  const { crashReporter } = useServices();
  const { data: isVoiceOn } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await AsyncStorage.getItem(STORAGE_KEY)) !== "off",
    networkMode: "always",
    staleTime: "static",
    meta: { persist: false },
  });

  function toggleVoice(): void {
    queryClient.setQueryData(QUERY_KEY, !isVoiceOn);
    AsyncStorage.setItem(STORAGE_KEY, isVoiceOn ? "off" : "on").catch((error: unknown) =>
      crashReporter.recordError(error, "saveVoiceSetting"),
    );
  }

  return { isVoiceOn, toggleVoice };
}
