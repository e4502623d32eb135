import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, TextInput as NativeTextInput } from "react-native";

import { Fonts, MAX_FONT_SCALE } from "../constants/theme";
import { useTheme } from "../hooks/useTheme";

export type TextInputProps = ComponentProps<typeof NativeTextInput>;

/** An unframed input in the theme's font and colours. The surrounding field draws the focus state. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSubtle}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? "dark" : "light"}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    fontFamily: Fonts.body,
    fontSize: 17,
  },
});
