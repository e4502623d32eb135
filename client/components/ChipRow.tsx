import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Spacing } from "../constants/theme";

interface ChipRowProps {
  /** Wraps onto further lines instead of scrolling to the screen edges. */
  wrap?: boolean;
  role?: "radiogroup";
  accessibilityLabel?: string;
  children: ReactNode;
}

export function ChipRow({ wrap = false, ...viewProps }: ChipRowProps): ReactElement {
  if (wrap) return <View style={[styles.row, styles.wrapped]} {...viewProps} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View style={[styles.row, styles.scrollContent]} {...viewProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: Spacing.sm },
  wrapped: { flexWrap: "wrap" },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -Spacing.lg },
  scrollContent: { paddingHorizontal: Spacing.lg },
});
