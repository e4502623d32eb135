import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Exercise } from "../../api/generated";
import { CUE_FIELDS } from "../../lib/exerciseForm";
import { Card } from "../Card";
import { CueList } from "../CueList";
import { SectionLabel } from "../SectionLabel";

export function ExerciseCues({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation("library");
  return (
    <>
      {CUE_FIELDS.filter((field) => exercise[field].length > 0).map((field) => (
        <Card key={field}>
          <SectionLabel>{t(`detail.${field}`)}</SectionLabel>
          <CueList cues={exercise[field]} />
        </Card>
      ))}
    </>
  );
}
