import { useWindowDimensions } from "react-native";

const COMPACT_HEIGHT = 720;

/** Whether the window is short enough that pictures and titles must shrink. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
