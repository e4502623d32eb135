import type { ReactElement } from "react";
import { View } from "react-native";

import { Radius, Spacing } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { Text } from "./Text";

export function CueList({ cues }: { cues: readonly string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {cues.map((cue, index) => (
        <View key={index} accessible role="listitem" style={styles.row}>
          <View style={styles.marker}>
            <Text variant="number" style={styles.number}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.cue}>{cue}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: Spacing.md },
  row: { flexDirection: "row", alignItems: "flex-start", gap: Spacing.md },
  marker: {
    minWidth: 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: Spacing.xs,
    borderRadius: Radius.pill,
    backgroundColor: colors.controlFill,
  },
  number: { fontSize: 14 },
  cue: { flex: 1, paddingTop: 2, fontSize: 17, lineHeight: 24 },
}));
