import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { MAX_BAR_FONT_SCALE, Radius } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { Text } from "./Text";

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number | string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function formatBadgeCount(count: number | string): string {
  return typeof count === "number" && count > MAX_COUNT ? `${MAX_COUNT}+` : String(count);
}

export function CountBadge({ count, accessibilityLabel, style }: CountBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="captionStrong"
        color="onBadge"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        accessibilityLabel={accessibilityLabel}
      >
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 19,
    minHeight: 19,
    justifyContent: "center",
    paddingHorizontal: 5,
    borderRadius: Radius.pill,
    backgroundColor: colors.badge,
  },
}));
