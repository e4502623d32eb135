import { Platform } from "react-native";

/** VoiceOver gives the "tab" role no trait, so iOS uses a selectable button. */
export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";
