import type { ReactElement } from "react";
import { View } from "react-native";

import { Radius, Spacing } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { Text } from "./Text";

/** A note in the patient's own words. */
export function Quote({ label, children }: { label?: string; children: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      {label ? <Text variant="caption">{label}</Text> : null}
      <Text style={styles.text}>{children}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: {
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.md,
    backgroundColor: colors.surfaceRecessed,
  },
  text: { fontSize: 15, lineHeight: 21 },
}));
