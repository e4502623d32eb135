import { AccessibilityInfo } from "react-native";

/** Queued, because VoiceOver drops an announcement that coincides with its own speech. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
