import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Icon, type IconName } from "../../../components/Icon";
import { PressableScale } from "../../../components/PressableScale";
import { Text } from "../../../components/Text";
import { Size, Spacing } from "../../../constants/theme";

interface InlineButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A button without fill or padding, which aligns with the text around it. */
export function InlineButton({
  icon,
  label,
  accessibilityLabel = label,
  style,
  onPress,
}: InlineButtonProps): ReactElement {
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      style={[styles.button, style]}
      onPress={onPress}
    >
      <Icon name={icon} size={18} />
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.sm,
    maxWidth: "100%",
    minHeight: Size.touchTarget,
  },
  label: { flexShrink: 1 },
});
