import { AccessibilityInfo, Appearance } from "react-native";

import { registerApp } from "../client/registerApp";
import { getDevApiUrl } from "./apiUrl";
import { PREVIEW_STORAGE_KEYS } from "./previewStorage";
import { BrowserDateTimePicker } from "./standIns/BrowserDateTimePicker";
import { consoleCrashReporter } from "./standIns/crashReporter";
import { browserFiles } from "./standIns/files";
import { browserMediaPicker } from "./standIns/mediaPicker";
import { browserNotifications } from "./standIns/notifications";
import { browserTokenStorage } from "./standIns/tokenStorage";

// A multiline input grows with its text on a phone.
document.head.insertAdjacentHTML("beforeend", "<style>textarea { field-sizing: content }</style>");

// react-native-web lacks these two functions, and a browser has no use for them.
AccessibilityInfo.announceForAccessibilityWithOptions = () => undefined;
Object.assign(Appearance, { setColorScheme: () => undefined });
// react-native-web always answers true.
AccessibilityInfo.isScreenReaderEnabled = async () => false;

registerApp({
  apiUrl: localStorage.getItem(PREVIEW_STORAGE_KEYS.apiUrl) ?? getDevApiUrl(location.hostname),
  tokenStorage: browserTokenStorage,
  notifications: browserNotifications,
  files: browserFiles,
  mediaPicker: browserMediaPicker,
  DateTimePicker: BrowserDateTimePicker,
  crashReporter: consoleCrashReporter,
});
