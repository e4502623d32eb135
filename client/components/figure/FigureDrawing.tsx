import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { Drawing } from "../../api/generated";
import type { Region } from "../../constants/regions";
import { useTheme } from "../../hooks/useTheme";
import { resolveShapeFill } from "../../lib/figureColors";

interface FigureDrawingProps {
  drawing: Drawing;
  region: Region;
  isMirrored?: boolean;
}

/** A static figure that fills its parent. */
export const FigureDrawing = memo(function FigureDrawing({
  drawing,
  region,
  isMirrored,
}: FigureDrawingProps): ReactElement {
  const { isDark } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${drawing.width} ${drawing.height}`}
      style={[StyleSheet.absoluteFill, isMirrored && styles.mirrored]}
    >
      {drawing.shapes.map((shape, index) => (
        <Path key={index} d={shape.path} fill={resolveShapeFill(shape, region, isDark)} />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
