import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { ListRow } from "../../../components/ListRow";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import { Spacing } from "../../../constants/theme";
import { useBuilder } from "./BuilderContext";
import { useProgramSources } from "./useProgramSources";

/** Shown while the program has no exercise. */
export function StartingPoints(): ReactElement {
  const { t } = useTranslation("builder");
  const { activeProgram, setOverlay } = useBuilder();
  const { options } = useProgramSources();

  return (
    <View style={styles.container}>
      <Button
        label={t("exercises.add")}
        icon="plus"
        variant="accent"
        onPress={() => setOverlay("exercisePicker")}
      />
      <SectionLabel style={styles.label}>{t("sources.title")}</SectionLabel>
      <RowGroup>
        {options.map(({ kind, icon, onPress }) => (
          <ListRow
            key={kind}
            icon={icon}
            title={t(`sources.${kind}`)}
            subtitle={kind === "current" ? activeProgram?.name : t(`sources.${kind}Hint`)}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: Spacing.md, marginTop: Spacing.md },
  label: { marginTop: Spacing.sm },
});
