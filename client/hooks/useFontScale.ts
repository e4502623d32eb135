import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "../constants/theme";

const LARGE_TEXT_THRESHOLD = 1.25;

/** The scale at which text is drawn. The system's own setting reaches 3.5 on iOS. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Whether text is large enough that a row must stack its parts and stop truncating. */
export function useHasLargeText(): boolean {
  return useFontScale() > LARGE_TEXT_THRESHOLD;
}
