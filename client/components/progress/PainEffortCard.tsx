import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Progress } from "../../api/generated";
import type { ScoreKind } from "../../constants/scores";
import type { CalendarDate } from "../../lib/dates";
import type { ChartRange } from "../../lib/scoreSeries";
import { ScoreTrendCard } from "./ScoreTrendCard";

const KINDS: ScoreKind[] = ["pain", "effort"];

interface PainEffortCardProps {
  progress: Progress;
  today: CalendarDate;
}

export function PainEffortCard({ progress, today }: PainEffortCardProps): ReactElement {
  const { t } = useTranslation("progress");
  const [range, setRange] = useState<ChartRange>("month");
  const { schedules, sessions } = progress;
  const samples = useMemo(
    () =>
      sessions.map(({ scheduledDate, pain, rpe }) => ({ date: scheduledDate, pain, effort: rpe })),
    [sessions],
  );
  const markers = schedules.slice(1).map(({ effectiveFrom, seriesId }, previousIndex) => ({
    date: effectiveFrom,
    label: t(
      seriesId === schedules[previousIndex]?.seriesId ? "chart.programUpdated" : "chart.newProgram",
    ),
  }));
  return (
    <ScoreTrendCard
      title={t("chart.title")}
      kinds={KINDS}
      samples={samples}
      markers={markers}
      today={today}
      range={range}
      onRangeChange={setRange}
    />
  );
}
