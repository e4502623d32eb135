import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Prescription, Program } from "../../api/generated";
import { Banner } from "../../components/Banner";
import { Card } from "../../components/Card";
import { PrecautionsBanner } from "../../components/program/PrecautionsBanner";
import { SectionLabel } from "../../components/SectionLabel";
import { Stat } from "../../components/Stat";
import { Spacing } from "../../constants/theme";
import { FactList } from "./FactList";

interface PrescriptionCardProps {
  program: Program;
  prescription: Prescription;
}

export function PrescriptionCard({ program, prescription }: PrescriptionCardProps): ReactElement {
  const { t } = useTranslation("library");
  const { sets, reps, holdSeconds, bodySide, resistance, restSeconds, note } = prescription;

  return (
    <>
      <Card>
        <SectionLabel>{t("detail.prescription")}</SectionLabel>
        <View style={styles.stats}>
          <Stat value={String(sets)} label={t("detail.sets", { count: sets })} />
          <Stat value={String(reps)} label={t("detail.reps", { count: reps })} />
          {holdSeconds > 0 && (
            <Stat value={t("detail.seconds", { count: holdSeconds })} label={t("detail.hold")} />
          )}
        </View>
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
      {note ? <Banner icon="message-circle" title={t("detail.note")} message={note} /> : null}
      <PrecautionsBanner precautions={program.precautions} />
    </>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: "row", flexWrap: "wrap", columnGap: Spacing.xxl, rowGap: Spacing.sm },
});
