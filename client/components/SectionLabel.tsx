import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Spacing } from "../constants/theme";
import { Text } from "./Text";

interface SectionLabelProps {
  children: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ children, trailing, style }: SectionLabelProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Text variant="label" role="heading" style={styles.label}>
        {children}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: Spacing.sm,
    rowGap: Spacing.xs,
  },
  label: { flexShrink: 1 },
});
