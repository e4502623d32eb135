import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { useTheme } from "../../hooks/useTheme";

/** A pictogram of a lunge, which stands in for a figure that has not been downloaded. */
export function FigureSilhouette({ size }: { size: number | `${number}%` }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={8} r={4.5} fill={colors.controlBorder} />
      <Path
        d="M9 18H39M24 18V29M10 43L24 29L34 33V43"
        fill="none"
        stroke={colors.controlBorder}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
