import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform, Vibration } from "react-native";

const ANDROID_HEAVY_VIBRATION_MS = 250;

/** Android's heavy impact lasts 60 ms at a quarter of full strength: too faint from the floor. */
async function playHeavyImpact(): Promise<void> {
  await impactAsync(ImpactFeedbackStyle.Heavy);
  if (Platform.OS === "android") Vibration.vibrate(ANDROID_HEAVY_VIBRATION_MS);
}

/** On Android, selectionAsync and impactAsync buzz for 50 ms and ignore the touch feedback setting. */
const TOUCH_PLAYERS =
  Platform.OS === "android"
    ? {
        selection: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
        light: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
      }
    : { selection: () => selectionAsync(), light: () => impactAsync(ImpactFeedbackStyle.Light) };

const HAPTIC_PLAYERS = {
  ...TOUCH_PLAYERS,
  heavy: playHeavyImpact,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export type HapticKind = keyof typeof HAPTIC_PLAYERS;

export function playHaptic(kind: HapticKind): void {
  void HAPTIC_PLAYERS[kind]();
}
