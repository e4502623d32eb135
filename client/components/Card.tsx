import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { Radius, Spacing } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { useTheme } from "../hooks/useTheme";

interface CardProps extends ViewProps {
  /** "accent" marks the one card on a screen that is about now. */
  variant?: "plain" | "accent" | "danger";
  padded?: boolean;
}

export function Card({
  variant = "plain",
  padded = true,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.card, padded && styles.padded, style]} {...viewProps}>
      {variant === "plain" ? (
        <LinearGradient colors={[colors.surfaceTop, colors.surfaceBottom]} style={styles.fill} />
      ) : (
        <LinearGradient
          colors={[
            variant === "accent" ? colors.surfaceAccent : colors.dangerSurface,
            colors.surfaceTop,
            colors.surfaceBottom,
          ]}
          locations={[0, 0.6, 1]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.fill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    // Without a stacking context, a phone draws the gradient behind the card's own background.
    isolation: "isolate",
    backgroundColor: colors.surfaceBottom,
    borderRadius: Radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  padded: { padding: Spacing.lg, gap: Spacing.md },
  fill: {
    ...StyleSheet.absoluteFill,
    zIndex: -1,
    borderRadius: Radius.card - 1,
    pointerEvents: "none",
  },
}));
