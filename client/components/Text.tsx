import type { ReactElement } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import type { ColorToken } from "../constants/palettes";
import { MAX_FONT_SCALE, Typography, type TextVariant } from "../constants/theme";
import { useTheme } from "../hooks/useTheme";

const SUBTLE_VARIANTS: readonly TextVariant[] = ["secondary", "caption", "label"];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle["textAlign"];
}

export function Text({
  variant = "body",
  color,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const colorToken = color ?? (SUBTLE_VARIANTS.includes(variant) ? "textSubtle" : "text");
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[Typography[variant], { color: colors[colorToken], textAlign: align }, style]}
      {...textProps}
    />
  );
}
