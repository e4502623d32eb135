import type { ReactElement } from "react";
import Svg, { Polygon } from "react-native-svg";

import { useTheme } from "../../hooks/useTheme";

interface StarIconProps {
  isFilled: boolean;
  size?: number;
}

/** Drawn here because the icon font has no filled star. */
export function StarIcon({ isFilled, size = 22 }: StarIconProps): ReactElement {
  const { colors } = useTheme();
  const color = isFilled ? colors.text : colors.textSubtle;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Polygon
        points="12,2.5 15,8.6 21.6,9.5 16.8,14.2 18,20.9 12,17.7 6,20.9 7.2,14.2 2.4,9.5 9,8.6"
        fill={isFilled ? color : "none"}
        stroke={color}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
