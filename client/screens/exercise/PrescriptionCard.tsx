import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Prescription } from "../../api/generated";
import { Card } from "../../components/Card";
import { Divider } from "../../components/Divider";
import { SectionLabel } from "../../components/SectionLabel";
import { Stat } from "../../components/Stat";
import { Spacing } from "../../constants/theme";
import { FactList } from "./FactList";

export function PrescriptionCard({ prescription }: { prescription: Prescription }): ReactElement {
  const { t } = useTranslation("library");
  const { sets, reps, holdSeconds, bodySide, resistance, restSeconds } = prescription;

  return (
    <Card>
      <SectionLabel>{t("detail.prescription")}</SectionLabel>
      <View style={styles.stats}>
        <Stat align="center" value={String(sets)} label={t("detail.sets", { count: sets })} />
        <Stat align="center" value={String(reps)} label={t("detail.reps", { count: reps })} />
        {holdSeconds > 0 && (
          <Stat
            align="center"
            value={t("detail.seconds", { count: holdSeconds })}
            label={t("detail.hold")}
          />
        )}
      </View>
      {(bodySide || resistance || restSeconds !== null) && <Divider />}
      <FactList
        facts={[
          { label: t("detail.side"), value: bodySide && t(`sides.${bodySide}`) },
          { label: t("detail.resistance"), value: resistance },
          {
            label: t("detail.rest"),
            value: restSeconds === null ? null : t("detail.seconds", { count: restSeconds }),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stats: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    gap: Spacing.sm,
  },
});
