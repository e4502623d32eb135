import { useStoredValue } from "../../../hooks/useStoredValue";

interface VoiceSetting {
  /** Undefined until the setting is read, so that a muted phone says nothing meanwhile. */
  isVoiceOn: boolean | undefined;
  toggleVoice: () => void;
}

/** Whether this phone speaks the session's cues. */
export function useVoiceSetting(): VoiceSetting {
  const [value, setValue] = useStoredValue("sessionVoice");
  const isVoiceOn = value === undefined ? undefined : value !== "off";
  return { isVoiceOn, toggleVoice: () => setValue(isVoiceOn ? "off" : "on") };
}
