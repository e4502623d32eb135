import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatScore } from "../../lib/outcomeFormat";
import { isHighPain } from "../../lib/pain";
import { Stat } from "../Stat";

interface ScoreStatsProps extends Pick<ComponentProps<typeof Stat>, "align"> {
  rpe: number | null;
  pain: number | null;
}

/** A session's average effort and highest pain, as two items of the parent's row. */
export function ScoreStats({ rpe, pain, align }: ScoreStatsProps): ReactElement {
  const { t } = useTranslation("progress");
  return (
    <>
      <Stat
        value={formatScore(rpe)}
        label={t("session.averageEffort")}
        color="chartRpe"
        align={align}
      />
      <Stat
        value={formatScore(pain)}
        label={t("session.highestPain")}
        color={isHighPain(pain) ? "danger" : "warning"}
        align={align}
      />
    </>
  );
}
