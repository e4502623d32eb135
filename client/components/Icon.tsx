import { Feather, type FeatherIconName } from "@react-native-vector-icons/feather";
import type { ReactElement } from "react";

import type { ColorToken } from "../constants/palettes";
import { useTheme } from "../hooks/useTheme";

export type IconName = FeatherIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** For an icon that states something which no text beside it does. */
  accessibilityLabel?: string;
}

/** Hidden from screen readers unless it has an `accessibilityLabel`. */
export function Icon({
  name,
  size = 20,
  color = "text",
  accessibilityLabel,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const accessibilityProps = accessibilityLabel
    ? ({ role: "img", accessibilityLabel } as const)
    : { "aria-hidden": true };
  return <Feather {...accessibilityProps} name={name} size={size} color={colors[color]} />;
}
