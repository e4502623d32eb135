import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { ColorToken } from "../constants/palettes";
import { Radius, Size } from "../constants/theme";
import { useTheme } from "../hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: "plain" | "tonal" | "primary";
  size?: number;
  iconSize?: number;
  color?: ColorToken;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  onPress,
  variant = "plain",
  size = Size.touchTarget,
  iconSize = size > Size.touchTarget ? 24 : 22,
  color = variant === "primary" ? "onPrimary" : "text",
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = { plain: undefined, tonal: colors.controlFill, primary: colors.primary }[
    variant
  ];
  return (
    <PressableScale
      pressedScale={0.9}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size, backgroundColor }, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: Radius.pill },
});
