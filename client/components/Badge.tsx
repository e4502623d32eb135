import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Radius, Spacing } from "../constants/theme";
import { TONE_COLORS } from "../constants/tones";
import { useTheme } from "../hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Badge({
  label,
  tone = "neutral",
  icon,
  accessibilityLabel,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={12} color={content} />}
      <Text
        variant="captionStrong"
        color={content}
        accessibilityLabel={accessibilityLabel}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.xs,
    paddingHorizontal: Spacing.sm,
    paddingVertical: 3,
    borderRadius: Radius.sm,
  },
  label: { flexShrink: 1 },
});
