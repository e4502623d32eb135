import { use, type ReactElement } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";

import { Radius, Size, Spacing } from "../constants/theme";
import { ToastStateContext } from "../context/ToastContext";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { useBottomInset } from "../hooks/useBottomInset";
import { useHasLargeText } from "../hooks/useFontScale";
import { useIsScreenFocused } from "../hooks/useIsScreenFocused";
import { useToast } from "../hooks/useToast";
import { Icon } from "./Icon";
import { PressableScale } from "./PressableScale";
import { Text } from "./Text";

const TONE_ICONS = { neutral: "info", success: "check-circle", error: "alert-circle" } as const;

/** Renders the current toast `bottomOffset` points above the bottom of the focused screen. It rises with the keyboard. */
export function ToastHost({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  const toast = use(ToastStateContext);
  const showToast = useToast();
  const isFocused = useIsScreenFocused();
  const bottomInset = useBottomInset();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  if (!toast || !isFocused) return null;

  const { message, tone = "neutral", action } = toast;
  const color = tone === "error" ? "onBadge" : "onPrimary";
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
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
    </KeyboardStickyView>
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
