import { isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Size, Spacing } from "../constants/theme";
import { useHasLargeText } from "../hooks/useFontScale";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";
import { Text } from "./Text";

export const ROW_PADDING = 14;

export interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Shown at the start of the row, or above the title when text is large. */
  thumbnail?: ReactNode;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shown at the end of the row, or under the subtitle when text is large. */
  badges?: ReactNode;
  value?: string;
  onPress?: () => void;
  showChevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  selected?: boolean;
  /** Omit it with `onPress`: the row's name is then its content. */
  accessibilityLabel?: string;
  titleLines?: number;
}

export function ListRow({
  title,
  subtitle,
  leading,
  thumbnail,
  icon,
  trailing,
  badges,
  value,
  onPress,
  showChevron = onPress !== undefined,
  destructive = false,
  disabled,
  selected,
  accessibilityLabel,
  titleLines,
}: ListRowProps): ReactElement {
  const color = destructive ? "danger" : "text";
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {leading}
      {!hasLargeText && thumbnail}
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.body}>
        {hasLargeText && thumbnail}
        <Text
          variant="bodyStrong"
          color={color}
          numberOfLines={hasLargeText ? undefined : titleLines}
        >
          {title}
        </Text>
        {typeof subtitle === "string" ? <Text variant="secondary">{subtitle}</Text> : subtitle}
        {hasLargeText && value !== undefined && <Text color="textSubtle">{value}</Text>}
        {hasLargeText && badges ? <View style={styles.stackedBadges}>{badges}</View> : null}
      </View>
      {!hasLargeText && value !== undefined && (
        <Text color="textSubtle" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {!hasLargeText && badges}
      {trailing}
      {showChevron && <Icon name="chevron-right" color="textSubtle" />}
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible={accessibilityLabel !== undefined}
        role={accessibilityLabel === undefined ? undefined : "group"}
        accessibilityLabel={accessibilityLabel}
        style={styles.row}
      >
        {content}
      </View>
    );
  }
  const hasElements = [leading, thumbnail, subtitle, badges, trailing].some(isValidElement);
  const joinedTexts = hasElements ? undefined : [title, subtitle, value].filter(Boolean).join(", ");
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel ?? joinedTexts}
      accessibilityState={{ selected }}
      pressedScale={0.985}
      haptic="none"
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.md,
    minHeight: Size.sessionTouchTarget,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 11,
  },
  body: { flex: 1, gap: 1 },
  value: { maxWidth: "48%" },
  stackedBadges: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.sm,
    marginTop: Spacing.xs,
  },
});
