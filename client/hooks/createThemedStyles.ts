import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from "react-native";

import { DARK_THEME, LIGHT_THEME, type Theme } from "../constants/theme";
import { useTheme } from "./useTheme";

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (theme: Theme) => Styles): () => Readonly<Styles> {
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
