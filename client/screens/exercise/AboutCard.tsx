import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Exercise } from "../../api/generated";
import { Card } from "../../components/Card";
import { SectionLabel } from "../../components/SectionLabel";
import { Text } from "../../components/Text";
import { formatDose } from "../../lib/dose";
import { FactList } from "./FactList";

function formatList(items: string[]): string {
  const text = items.join(", ");
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The details that help a clinician choose an exercise. */
export function AboutCard({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation("library");
  return (
    <Card>
      <SectionLabel>{t("detail.about")}</SectionLabel>
      <FactList
        facts={[
          { label: t("detail.defaultDose"), value: formatDose(exercise.defaultDose) },
          { label: t("detail.muscles"), value: formatList(exercise.muscles) },
          { label: t("detail.otherNames"), value: formatList(exercise.otherNames) },
        ]}
      />
      {exercise.isBuiltIn && <Text variant="secondary">{t("detail.checkBeforePrescribing")}</Text>}
    </Card>
  );
}
