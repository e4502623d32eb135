import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BottomSheet } from "../../../components/BottomSheet";
import { Button } from "../../../components/Button";
import { PressableScale } from "../../../components/PressableScale";
import { RegionDot } from "../../../components/RegionDot";
import { Text } from "../../../components/Text";
import { REGIONS, type Region } from "../../../constants/regions";
import { Radius, Spacing } from "../../../constants/theme";
import { createThemedStyles } from "../../../hooks/createThemedStyles";

const ICON_REGIONS: Region[] = ["neck", "shoulder", "back", "hip"];

/** The toolbar button and the legend that it opens. */
export function ColorKey(): ReactElement {
  const { t } = useTranslation(["library", "common"]);
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <PressableScale
        accessibilityLabel={t("colorKey.title")}
        onPress={() => setIsVisible(true)}
        style={styles.button}
      >
        <View style={styles.icon}>
          {ICON_REGIONS.map((region) => (
            <RegionDot key={region} region={region} />
          ))}
        </View>
        <Text variant="secondaryStrong" maxFontSizeMultiplier={1.5}>
          {t("colorKey.button")}
        </Text>
      </PressableScale>
      <BottomSheet
        visible={isVisible}
        onClose={() => setIsVisible(false)}
        title={t("colorKey.title")}
        footer={
          <Button
            label={t("common:actions.done")}
            variant="tonal"
            onPress={() => setIsVisible(false)}
          />
        }
      >
        <Text color="textSubtle">{t("colorKey.message")}</Text>
        <View role="list" style={styles.legend}>
          {REGIONS.map((region) => (
            <View key={region} role="listitem" accessible style={styles.legendRow}>
              <RegionDot region={region} size={28} />
              <View style={styles.legendText}>
                <Text variant="bodyStrong">{t(`common:regions.${region}`)}</Text>
                <Text variant="secondary">{t(`colorKey.regions.${region}`)}</Text>
              </View>
            </View>
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.sm,
    paddingHorizontal: 14,
    borderRadius: Radius.pill,
    backgroundColor: colors.controlFill,
  },
  icon: { width: 20, flexDirection: "row", flexWrap: "wrap", gap: 2 },
  legend: { gap: Spacing.md },
  legendRow: { flexDirection: "row", alignItems: "center", gap: Spacing.lg },
  legendText: { flex: 1 },
}));
