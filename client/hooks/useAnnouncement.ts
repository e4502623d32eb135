import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Announces `message` to the screen reader each time it changes to a non-empty value. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
