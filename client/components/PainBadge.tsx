import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HIGH_PAIN_THRESHOLD } from "../constants/scores";
import { Badge } from "./Badge";

export function PainBadge({ pain }: { pain: number }): ReactElement {
  const { t } = useTranslation("common");
  return (
    <Badge
      label={t("scores.namedValue", { name: t("scores.pain.name"), value: pain })}
      tone={pain >= HIGH_PAIN_THRESHOLD ? "danger" : "neutral"}
    />
  );
}
