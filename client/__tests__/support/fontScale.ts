import { Dimensions } from "react-native";

const DEFAULT_WINDOW = Dimensions.get("window");

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

/** Sets the system's text size and the window's width for the current test. Call it before rendering. */
export function setFontScale(fontScale: number, width = DEFAULT_WINDOW.width) {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, fontScale, width } });
}
