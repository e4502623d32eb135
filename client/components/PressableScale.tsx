import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { DISABLED_OPACITY } from "../constants/theme";
import { playHaptic, type HapticKind } from "../services/haptics";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_SPRING = { mass: 0.4, stiffness: 420, damping: 24 };
const PRESSED_OPACITY_LOSS = 0.25;

interface PressableScaleProps extends Omit<PressableProps, "style" | "children"> {
  /**
   * Must contain the visible texts in order, so that voice control finds the control (WCAG 2.5.3).
   * Pass `undefined` for a row or card: the platform then reads its texts and their own labels.
   */
  accessibilityLabel: string | undefined;
  haptic?: HapticKind | "none";
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every tappable element. It also dims, so a press is visible under Reduce Motion. */
export function PressableScale({
  role = "button",
  haptic = "light",
  pressedScale = 0.97,
  disabled,
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled && !pressableProps["aria-busy"] ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - PRESSED_OPACITY_LOSS * pressProgress.get()),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      style={[style, animatedStyle]}
      onPressIn={(event) => {
        pressProgress.set(withSpring(1, PRESS_SPRING));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withSpring(0, PRESS_SPRING));
        onPressOut?.(event);
      }}
      onPress={(event) => {
        if (haptic !== "none") playHaptic(haptic);
        onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}
