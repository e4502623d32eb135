import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Region } from "../../constants/regions";
import { Typography } from "../../constants/theme";
import { useFontScale } from "../../hooks/useFontScale";
import { RegionDot } from "../RegionDot";
import { Text } from "../Text";

interface RegionLineProps {
  region: Region | null;
  children: string;
}

/** Secondary text, with the region's dot centred on its first line. */
export function RegionLine({ region, children }: RegionLineProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={styles.row}>
      {region && (
        <View style={[styles.dot, { height: Typography.secondary.lineHeight * fontScale }]}>
          <RegionDot region={region} />
        </View>
      )}
      <Text variant="secondary" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6, maxWidth: "100%" },
  dot: { justifyContent: "center" },
  text: { flexShrink: 1 },
});
