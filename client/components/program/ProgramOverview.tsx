import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProgramDiff } from "../../lib/programDiff";
import { Banner } from "../Banner";
import { RowGroup } from "../RowGroup";
import { SectionLabel } from "../SectionLabel";
import { PrecautionsBanner } from "./PrecautionsBanner";
import { PrescriptionRow, type OverviewPrescription } from "./PrescriptionRow";

interface ProgramOverviewProps<P extends OverviewPrescription> {
  program: { precautions?: string | null; prescriptions: readonly P[] };
  /** What changed since the version that the patient last exercised with. */
  diff?: ProgramDiff<P>;
  onPressPrescription?: (prescription: P) => void;
}

/** A program's precautions and exercises, as the patient sees them. */
export function ProgramOverview<P extends OverviewPrescription>({
  program,
  diff,
  onPressPrescription,
}: ProgramOverviewProps<P>): ReactElement {
  const { t } = useTranslation("today");
  const removedNames = diff?.removed.map(({ exercise }) => exercise.name) ?? [];
  return (
    <>
      <PrecautionsBanner precautions={program.precautions} />
      <SectionLabel>{t("program.exercises")}</SectionLabel>
      <RowGroup>
        {program.prescriptions.map((prescription) => (
          <PrescriptionRow
            key={prescription.prescriptionKey}
            prescription={prescription}
            isNew={diff?.added.includes(prescription)}
            changes={diff?.changed.find((item) => item.prescription === prescription)?.changes}
            onPress={onPressPrescription && (() => onPressPrescription(prescription))}
          />
        ))}
      </RowGroup>
      {removedNames.length > 0 && (
        <Banner
          icon="minus-circle"
          title={t("program.removed")}
          message={removedNames.join(", ")}
        />
      )}
    </>
  );
}
