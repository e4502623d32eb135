import { useEffect, type ReactElement } from "react";
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Radius, Size, Spacing } from "../constants/theme";
import { useTheme } from "../hooks/useTheme";
import { ROW_PADDING } from "./ListRow";
import { RowGroup } from "./RowGroup";

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width,
  height,
  radius = Radius.sm,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.controlFill },
        style,
        animatedStyle,
      ]}
    />
  );
}

interface SkeletonRowsProps {
  count?: number;
  leading?: "avatar" | "thumbnail" | "none";
}

export function SkeletonRows({ count = 4, leading = "none" }: SkeletonRowsProps): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          {leading === "avatar" && (
            <Skeleton width={Size.avatar} height={Size.avatar} radius={Radius.pill} />
          )}
          {leading === "thumbnail" && <Skeleton width={72} height={56} radius={Radius.md} />}
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? "55%" : "42%"} height={14} />
            <Skeleton width={index % 2 === 0 ? "72%" : "84%"} height={11} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.md,
    minHeight: 66,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 11,
  },
  lines: { flex: 1, gap: Spacing.sm },
});
