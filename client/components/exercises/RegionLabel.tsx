import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Region } from "../../constants/regions";
import { RegionDot } from "../RegionDot";
import { Text } from "../Text";

interface RegionLabelProps {
  region: Region;
  /** Follows the region's name. */
  detail?: string;
}

export function RegionLabel({ region, detail }: RegionLabelProps): ReactElement {
  const { t } = useTranslation("common");
  return (
    <View style={styles.row}>
      <RegionDot region={region} />
      <Text variant="secondary" style={styles.text}>
        {[t(`regions.${region}`), detail].filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flexShrink: 1 },
});
