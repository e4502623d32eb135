import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useTheme } from "../hooks/useTheme";

/** The app's mark: a limb bent into an L, with the arc of its range of motion. */
export function Logo({ size = 72 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d="M10 18a13 13 0 0 1 26 0l-2.5 50.5l50.5 3.5a7 7 0 0 1 0 14l-61 3.5a10.5 10.5 0 0 1 -10.5 -10.5Z"
          fill={colors.text}
        />
        <Path
          d="M49 23.5a62 62 0 0 1 32 34"
          fill="none"
          stroke={colors.accent}
          strokeWidth={9}
          strokeLinecap="round"
        />
        <Circle cx={23} cy={79} r={4.5} fill={colors.backgroundTop} />
      </Svg>
    </View>
  );
}
