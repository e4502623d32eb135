import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Region } from "../../constants/regions";
import { Typography } from "../../constants/theme";
import { useFontScale } from "../../hooks/useFontScale";
import { RegionDot } from "../RegionDot";
import { Text } from "../Text";

interface RegionLabelProps {
  region: Region;
  /** Follows the region's name. */
  detail?: string;
}

export function RegionLabel({ region, detail }: RegionLabelProps): ReactElement {
  const { t } = useTranslation("common");
  const fontScale = useFontScale();
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { height: Typography.secondary.lineHeight * fontScale }]}>
        <RegionDot region={region} />
      </View>
      <Text variant="secondary" style={styles.text}>
        {[t(`regions.${region}`), detail].filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  dot: { justifyContent: "center" },
  text: { flexShrink: 1 },
});
