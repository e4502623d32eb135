import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Prescription, Program } from "../../api/generated";
import { Banner } from "../../components/Banner";
import { Card } from "../../components/Card";
import { PrecautionsBanner } from "../../components/program/PrecautionsBanner";
import { SectionLabel } from "../../components/SectionLabel";
import { Text } from "../../components/Text";
import { describeDose, formatDose } from "../../lib/dose";
import { FactList } from "./FactList";

interface PrescriptionCardProps {
  program: Program;
  prescription: Prescription;
}

export function PrescriptionCard({ program, prescription }: PrescriptionCardProps): ReactElement {
  const { t } = useTranslation("library");
  const { bodySide, resistance, restSeconds, note } = prescription;

  return (
    <>
      <Card>
        <SectionLabel>{t("detail.prescription")}</SectionLabel>
        <Text variant="numberMedium" accessibilityLabel={describeDose(prescription)}>
          {formatDose(prescription)}
        </Text>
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
