import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import {
  ILLUSTRATION_BACKDROP,
  ILLUSTRATION_HEIGHT,
  ILLUSTRATION_WIDTH,
  ILLUSTRATIONS,
} from "../constants/illustrations";
import { useTheme } from "../hooks/useTheme";

export type IllustrationName = keyof typeof ILLUSTRATIONS;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export function Illustration({
  name,
  width = ILLUSTRATION_WIDTH,
}: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * ILLUSTRATION_HEIGHT) / ILLUSTRATION_WIDTH}
        viewBox={`0 0 ${ILLUSTRATION_WIDTH} ${ILLUSTRATION_HEIGHT}`}
      >
        {ILLUSTRATION_BACKDROP.concat(ILLUSTRATIONS[name]).map(
          ({ path, fill, stroke, strokeWidth }, index) => (
            <Path
              key={index}
              d={path}
              fill={fill ? colors[fill] : "none"}
              stroke={stroke && colors[stroke]}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ),
        )}
      </Svg>
    </View>
  );
}
