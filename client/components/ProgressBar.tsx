import type { ReactElement } from "react";
import { View } from "react-native";

import { Radius } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";

interface ProgressBarProps {
  /** In 0..=1. */
  progress: number;
  accessibilityLabel: string;
}

export function ProgressBar({ progress, accessibilityLabel }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6,
    overflow: "hidden",
    borderRadius: Radius.pill,
    backgroundColor: colors.controlFill,
  },
  fill: { flex: 1, borderRadius: Radius.pill, backgroundColor: colors.accent },
}));
