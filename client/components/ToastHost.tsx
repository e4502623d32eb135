import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore, type ReactElement } from "react";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { Radius, Size, Spacing } from "../constants/theme";
import { ToastStateContext } from "../context/ToastContext";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { useHasLargeText } from "../hooks/useFontScale";
import { useToast } from "../hooks/useToast";
import { Icon } from "./Icon";
import { PressableScale } from "./PressableScale";
import { Text } from "./Text";

const TONE_ICONS = { neutral: "info", success: "check-circle", error: "alert-circle" } as const;

/** Like `useIsFocused`, but returns true outside a navigator instead of throwing. */
function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribeToFocus = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener("focus", onChange);
      const removeBlurListener = navigation?.addListener("blur", onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}

/** Renders the current toast `bottomOffset` points above the bottom of the focused screen. */
export function ToastHost({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  const toast = use(ToastStateContext);
  const showToast = useToast();
  const isFocused = useIsScreenFocused();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  if (!toast || !isFocused) return null;

  const { message, tone = "neutral", action } = toast;
  const color = tone === "error" ? "onBadge" : "onPrimary";
  return (
    <View
      style={[styles.host, !action && styles.passThrough, { bottom: bottomOffset + Spacing.md }]}
    >
      <Animated.View
        key={message}
        entering={FadeInDown.duration(180)}
        role="status"
        style={[
          styles.toast,
          hasLargeText && styles.stackedToast,
          tone === "error" && styles.error,
        ]}
      >
        {!hasLargeText && <Icon name={TONE_ICONS[tone]} color={color} />}
        <Text color={color} style={styles.message}>
          {message}
        </Text>
        {action && (
          <PressableScale
            accessibilityLabel={action.label}
            style={[styles.action, hasLargeText && styles.stackedAction]}
            onPress={() => {
              showToast(null);
              action.onPress();
            }}
          >
            <Text variant="bodyStrong" color={color} style={styles.actionLabel}>
              {action.label}
            </Text>
          </PressableScale>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { position: "absolute", left: Spacing.lg, right: Spacing.lg, pointerEvents: "box-none" },
  passThrough: { pointerEvents: "none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
    borderRadius: Radius.card,
    backgroundColor: colors.primary,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  stackedToast: { flexDirection: "column", alignItems: "flex-start", gap: 0 },
  error: { backgroundColor: colors.badge },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: Spacing.lg },
  action: { minHeight: Size.touchTarget, minWidth: Size.touchTarget, justifyContent: "center" },
  stackedAction: { alignSelf: "flex-end", marginBottom: Spacing.md },
  actionLabel: { textDecorationLine: "underline" },
}));
