import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "../../components/Chip";
import { ChipRow } from "../../components/ChipRow";
import { ListRow, ROW_PADDING } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { SectionLabel } from "../../components/SectionLabel";
import { THEME_PREFERENCES, type ThemePreference } from "../../context/ThemeContext";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useTheme } from "../../hooks/useTheme";
import { useToast } from "../../hooks/useToast";
import { formatZoneCity } from "../../lib/timeZoneOptions";

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const navigation = useNavigation();
  const { timeZone } = useCurrentUser();
  const theme = useTheme();
  const showToast = useToast();

  const chooseTheme = (preference: ThemePreference): Promise<void> =>
    theme
      .setPreference(preference)
      .catch(() => showToast({ message: t("common:saveFailed"), tone: "error" }));

  return (
    <>
      <SectionLabel>{t("preferences.section")}</SectionLabel>
      <RowGroup>
        <ListRow
          icon="globe"
          title={t("timeZone.title")}
          value={formatZoneCity(timeZone)}
          onPress={() => navigation.navigate("TimeZone")}
        />
        <View>
          <ListRow icon={theme.isDark ? "moon" : "sun"} title={t("theme.title")} />
          <View style={styles.choices}>
            <ChipRow wrap role="radiogroup" accessibilityLabel={t("theme.title")}>
              {THEME_PREFERENCES.map((preference) => (
                <Chip
                  key={preference}
                  role="radio"
                  label={t(`theme.${preference}`)}
                  selected={theme.preference === preference}
                  onPress={() => chooseTheme(preference)}
                />
              ))}
            </ChipRow>
          </View>
        </View>
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: ROW_PADDING, paddingBottom: ROW_PADDING },
});
