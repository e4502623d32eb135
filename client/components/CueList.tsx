import type { ReactElement } from "react";
import { View } from "react-native";

import { Radius, Spacing, Typography } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { useFontScale } from "../hooks/useFontScale";
import { Text } from "./Text";

const MIN_MARKER_SIZE = 28;

export function CueList({ cues }: { cues: readonly string[] }): ReactElement {
  const styles = useStyles();
  const markerSize = Math.max(MIN_MARKER_SIZE, Typography.number.lineHeight * useFontScale());
  return (
    <View role="list" style={styles.list}>
      {cues.map((cue, index) => (
        <View key={index} accessible role="listitem" style={styles.row}>
          <View style={[styles.marker, { width: markerSize, height: markerSize }]}>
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
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.pill,
    backgroundColor: colors.controlFill,
  },
  number: { fontSize: 14 },
  cue: { flex: 1, paddingTop: 2, fontSize: 17, lineHeight: 24 },
}));
