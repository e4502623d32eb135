import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, type SharedValue } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import type { ColorToken } from "../constants/palettes";
import { useTheme } from "../hooks/useTheme";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** In 0..=1. A shared value animates the ring without re-rendering. */
  progress: number | SharedValue<number>;
  size: number;
  strokeWidth?: number;
  color?: ColorToken;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth = 7,
  color = "accent",
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: "none" };

  const animatedProps = useAnimatedProps(() => {
    const fraction = Math.min(
      1,
      Math.max(0, typeof progress === "number" ? progress : progress.get()),
    );
    // A round cap would draw a dot at zero length.
    return {
      strokeDashoffset: circumference * (1 - fraction),
      strokeOpacity: fraction > 0 ? 1 : 0,
    };
  });

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.controlFill} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  arc: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
