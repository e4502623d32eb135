import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Radius, Spacing } from "../constants/theme";
import { TONE_COLORS } from "../constants/tones";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useTheme } from "../hooks/useTheme";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const BANNER_TONES = {
  info: { ...TONE_COLORS.neutral, defaultIcon: "info" },
  success: { ...TONE_COLORS.accent, defaultIcon: "check-circle" },
  warning: { ...TONE_COLORS.warning, defaultIcon: "alert-triangle" },
  danger: { ...TONE_COLORS.danger, defaultIcon: "alert-circle" },
} as const;

/** A message of at most this many characters stays readable in a narrow column. */
const MAX_SHORT_MESSAGE_LENGTH = 40;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof BANNER_TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, title, tone = "info", icon, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, defaultIcon } = BANNER_TONES[tone];
  const isShort = !title && message.length <= MAX_SHORT_MESSAGE_LENGTH;
  useAnnouncement(tone === "danger" ? [title, message].filter(Boolean).join(". ") : undefined);

  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <View style={[styles.content, isShort && styles.shortContent]}>
        <Icon name={icon ?? defaultIcon} color={content} />
        <View style={styles.body}>
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text style={styles.message}>{message}</Text>
        </View>
      </View>
      {action && <Button {...action} variant="outline" size="compact" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // A short action sits beside the message; a long one wraps under it.
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: Spacing.md,
    padding: 14,
    borderRadius: Radius.md,
  },
  content: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: Spacing.md,
  },
  shortContent: { flexBasis: 140, alignItems: "center" },
  body: { flex: 1, gap: 2 },
  action: { maxWidth: "100%" },
  message: { fontSize: 15, lineHeight: 21 },
});
