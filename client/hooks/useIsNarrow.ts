import { useWindowDimensions } from "react-native";

import { useFontScale } from "./useFontScale";

const MIN_REGULAR_WIDTH = 360;

/** Whether the window, measured in units of scaled text, is narrower than a regular phone. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}
