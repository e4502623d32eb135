import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../../components/Text";
import { Spacing } from "../../constants/theme";
import { useHasLargeText } from "../../hooks/useFontScale";

interface FactListProps {
  /** A fact without a value is omitted. */
  facts: { label: string; value: string | null | undefined }[];
}

export function FactList({ facts }: FactListProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <View key={label} accessible style={!hasLargeText && styles.row}>
            <Text color="textSubtle" style={!hasLargeText && styles.label}>
              {label}
            </Text>
            <Text style={!hasLargeText && styles.value}>{value}</Text>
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
