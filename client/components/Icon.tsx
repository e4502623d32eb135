import { Feather, type FeatherIconName } from "@react-native-vector-icons/feather";
import type { ReactElement } from "react";

import type { ColorToken } from "../constants/palettes";
import { useTheme } from "../hooks/useTheme";

export type IconName = FeatherIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Hidden from screen readers; the surrounding control carries the label. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
