import { AccessibilityInfo } from "react-native";

beforeEach(() => AccessibilityInfo.announceForAccessibilityWithOptions.mockClear());

/** The messages sent to the screen reader during the current test. */
export function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}
