import { Dimensions } from "react-native";

const DEFAULT_WINDOW = Dimensions.get("window");

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

/** Sets the system's text size and the window's size for the current test. Call it before rendering. */
export function setFontScale(fontScale: number, size: { width?: number; height?: number } = {}) {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, ...size, fontScale } });
}
