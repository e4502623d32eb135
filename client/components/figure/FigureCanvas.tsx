import { Canvas, ClipOp, createPicture, Picture, Skia } from "@shopify/react-native-skia";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDerivedValue, type DerivedValue } from "react-native-reanimated";

import type { Animation } from "../../api/generated";
import type { Region } from "../../constants/regions";
import { useTheme } from "../../hooks/useTheme";
import { resolveShapeFill } from "../../lib/figureColors";
import { interpolateFrame, measureBounds, traceShape } from "../../lib/figureFrames";

interface FigureCanvasProps {
  animation: Animation;
  region: Region;
  /** 0 is the first frame and 1 the last. */
  progress: DerivedValue<number>;
}

/** Draws the animation at `progress` on the UI thread, with its shapes scaled to fit its parent. */
export function FigureCanvas({ animation, region, progress }: FigureCanvasProps): ReactElement {
  const { isDark } = useTheme();
  const [size, setSize] = useState({ width: 0, height: 0 });

  const bounds = useMemo(() => measureBounds(animation), [animation]);
  const paints = useMemo(
    () =>
      animation.shapes.map((shape) => {
        const paint = Skia.Paint();
        paint.setColor(Skia.Color(resolveShapeFill(shape, region, isDark)));
        return paint;
      }),
    [animation, region, isDark],
  );

  const picture = useDerivedValue(() => {
    const { shapes, frames } = animation;
    const { x, y, width, height } = bounds;
    const frame = interpolateFrame(frames, progress.get());
    const scale = Math.min(size.width / width, size.height / height);

    return createPicture((canvas) => {
      canvas.translate((size.width - width * scale) / 2, (size.height - height * scale) / 2);
      canvas.scale(scale, scale);
      canvas.translate(-x, -y);
      canvas.clipRect({ x, y, width, height }, ClipOp.Intersect, true);
      const builder = Skia.PathBuilder.Make();
      for (const shapeIndex of frame.drawOrder) {
        const shape = shapes[shapeIndex];
        const paint = paints[shapeIndex];
        if (shape && paint) {
          traceShape(builder, shape, frame.coordinates);
          const path = builder.detach();
          canvas.drawPath(path, paint);
          path.dispose();
        }
      }
      builder.dispose();
    });
  });

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <Canvas style={styles.canvas}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignSelf: "stretch" },
  canvas: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
});
