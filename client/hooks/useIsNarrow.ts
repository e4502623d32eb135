import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** Whether the window, measured in units of scaled text, is narrower than a regular phone. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
