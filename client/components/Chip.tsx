import type { ReactElement, ReactNode } from "react";

import { Size, Spacing } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  role?: "button" | "radio" | "checkbox";
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  leading,
  role = "button",
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? "onPrimary" : "text";
  const stateProps = {
    button: { accessibilityState: { selected } },
    radio: { "aria-checked": selected ?? false },
    checkbox: { "aria-checked": selected ?? false },
  }[role];

  return (
    <PressableScale
      role={role}
      accessibilityLabel={accessibilityLabel}
      haptic="selection"
      pressedScale={0.95}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
      {...stateProps}
    >
      {leading}
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: Size.touchTarget,
    minWidth: Size.touchTarget,
    maxWidth: "100%",
    paddingHorizontal: 13,
    paddingVertical: Spacing.xs,
    borderRadius: Size.touchTarget / 2,
    backgroundColor: colors.controlFill,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
