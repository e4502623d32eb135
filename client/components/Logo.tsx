import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "../hooks/useTheme";

/** The app's mark: a limb bent into an L, with the arc of its range of motion. */
export function Logo({ size = 72 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          fillRule="evenodd"
          d="M12 20a12 12 0 0 1 24 0l-2.5 48.5l48.5 3a7 7 0 0 1 0 14l-57.5 3.5a10.5 10.5 0 0 1 -10.5 -10.5ZM20 78.5a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0Z"
          fill={colors.text}
        />
        <Path
          d="M50 26a58 58 0 0 1 29 30"
          fill="none"
          stroke={colors.accent}
          strokeWidth={10}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
