import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HIGH_PAIN_THRESHOLD } from "../../constants/scores";
import { Stat } from "../Stat";

interface ScoreStatsProps extends Pick<ComponentProps<typeof Stat>, "align"> {
  rpe: number | null;
  pain: number | null;
}

/** A session's average effort and highest pain, as two items of the parent's row. */
export function ScoreStats({ rpe, pain, align }: ScoreStatsProps): ReactElement {
  const { t } = useTranslation(["progress", "common"]);
  const isHighPain = pain !== null && pain >= HIGH_PAIN_THRESHOLD;
  return (
    <>
      <Stat
        value={String(rpe ?? t("common:noValue"))}
        label={t("session.averageEffort")}
        color="chartRpe"
        align={align}
      />
      <Stat
        value={String(pain ?? t("common:noValue"))}
        label={t("session.highestPain")}
        color={isHighPain ? "danger" : "warning"}
        align={align}
      />
    </>
  );
}
