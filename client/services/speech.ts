import { speak, stop } from "expo-speech";

import { i18n } from "../locales/i18n";

export function stopSpeaking(): Promise<void> {
  return stop();
}

/** Interrupts the previous cue, since a queued one would fall behind the timer. */
export async function speakCue(text: string): Promise<void> {
  await stop();
  // On iOS a separate audio session ducks the patient's music instead of stopping it.
  speak(text, { language: i18n.language, useApplicationAudioSession: false });
}
