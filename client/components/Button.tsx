import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { ColorToken } from "../constants/palettes";
import { Size, Spacing } from "../constants/theme";
import { useHasLargeText } from "../hooks/useFontScale";
import { useTheme } from "../hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";
import { Text } from "./Text";

type ButtonVariant = "primary" | "accent" | "outline" | "tonal" | "ghost" | "danger";

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorToken; fill?: ColorToken; border?: ColorToken }
> = {
  primary: { content: "onPrimary", fill: "primary" },
  accent: { content: "onAccent", fill: "accent" },
  outline: { content: "text", border: "controlBorder" },
  tonal: { content: "text", fill: "controlFill" },
  ghost: { content: "text" },
  danger: { content: "onBadge", fill: "badge" },
};

const SIZE_METRICS = {
  compact: { minHeight: Size.touchTarget, fontSize: 15 },
  regular: { minHeight: Size.button, fontSize: 17 },
  large: { minHeight: 60, fontSize: 18 },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_METRICS;
  /** Omitted when text is large, to leave its width to the label. */
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  busy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { content, fill, border } = VARIANT_COLORS[variant];
  const { minHeight, fontSize } = SIZE_METRICS[size];

  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight, borderRadius: minHeight / 2, backgroundColor: fill && colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && !hasLargeText && <Icon name={icon} size={fontSize + 2} color={content} />
      )}
      <Text
        variant="bodyStrong"
        color={content}
        align="center"
        style={[styles.label, { fontSize }, variant === "ghost" && styles.ghostLabel]}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm,
  },
  label: { flexShrink: 1 },
  ghostLabel: { textDecorationLine: "underline" },
});
