import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type AdherenceFacts, computeWeeklyAdherence } from "../../lib/adherence";
import type { CalendarDate } from "../../lib/dates";
import { AdherenceChart } from "../charts/AdherenceChart";

const WEEK_COUNT = 6;

interface WeeklyAdherenceCardProps {
  facts: AdherenceFacts;
  today: CalendarDate;
}

export function WeeklyAdherenceCard({ facts, today }: WeeklyAdherenceCardProps): ReactElement {
  const { t } = useTranslation("progress");
  return (
    <AdherenceChart
      title={t("adherence.byWeek")}
      weeks={computeWeeklyAdherence(facts, today, WEEK_COUNT)}
    />
  );
}
