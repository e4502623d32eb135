import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../../components/Text";
import { Spacing } from "../../constants/theme";

interface FactListProps {
  /** A fact without a value is omitted. */
  facts: { label: string; value: string | null | undefined }[];
}

export function FactList({ facts }: FactListProps): ReactElement {
  return (
    <>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <View key={label} accessible style={styles.row}>
            <Text color="textSubtle" style={styles.label}>
              {label}
            </Text>
            <Text style={styles.value}>{value}</Text>
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: Spacing.md },
  label: { flex: 2 },
  value: { flex: 3 },
});
