import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { Icon } from "../../../components/Icon";
import { ProgressRing } from "../../../components/ProgressRing";
import { REGION_COLORS } from "../../../constants/regions";
import { Radius, Spacing } from "../../../constants/theme";
import { playHaptic } from "../../../services/haptics";

const RING_SIZE = 104;
const FILL_MS = 700;
const SPARK_COLORS = [...Object.values(REGION_COLORS), ...Object.values(REGION_COLORS)];

interface RewardRingProps {
  /** The share of exercises completed, in 0..=1. */
  fraction: number;
  isCelebrating: boolean;
}

/** Fills to `fraction`, then bursts into sparks. Under Reduce Motion it shows the end state. */
export function RewardRing({ fraction, isCelebrating }: RewardRingProps): ReactElement {
  const fill = useSharedValue(0);
  const burst = useSharedValue(0);

  useEffect(() => {
    fill.set(withTiming(fraction, { duration: FILL_MS, easing: Easing.out(Easing.cubic) }));
    if (!isCelebrating) return;
    burst.set(withDelay(FILL_MS / 2, withSpring(1, { duration: FILL_MS, dampingRatio: 0.55 })));
    playHaptic("success");
  }, [fraction, isCelebrating, fill, burst]);

  return (
    <View aria-hidden style={[styles.container, isCelebrating && styles.withSparks]}>
      {isCelebrating &&
        SPARK_COLORS.map((color, index) => (
          <Spark key={index} index={index} color={color} burst={burst} />
        ))}
      <ProgressRing progress={fill} size={RING_SIZE} strokeWidth={9}>
        <Icon
          name={isCelebrating ? "check" : "flag"}
          size={isCelebrating ? 48 : 36}
          color={isCelebrating ? "accent" : "textSubtle"}
        />
      </ProgressRing>
    </View>
  );
}

interface SparkProps {
  index: number;
  color: string;
  burst: SharedValue<number>;
}

function Spark({ index, color, burst }: SparkProps): ReactElement {
  const isOuter = index % 2 === 0;
  const distance = RING_SIZE / 2 + (isOuter ? 21 : 13);
  const angle = `${(360 * index) / SPARK_COLORS.length}deg`;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, burst.get()),
    transform: [{ rotate: angle }, { translateY: -distance * burst.get() }],
  }));
  return (
    <Animated.View
      style={[styles.spark, { height: isOuter ? 12 : 5, backgroundColor: color }, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: Spacing.sm,
  },
  withSparks: { height: RING_SIZE + 56 },
  spark: { position: "absolute", width: 5, borderRadius: Radius.pill },
});
