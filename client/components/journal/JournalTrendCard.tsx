import { type ReactElement, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useJournal } from "../../api/journal";
import { loadNextPage } from "../../api/paging";
import type { CalendarDate } from "../../lib/dates";
import { JOURNAL_SCORE_KINDS } from "../../lib/journal";
import { type ChartRange, getRangeStart } from "../../lib/scoreSeries";
import { getDateInZone } from "../../lib/timeZones";
import { ScoreTrendCard } from "../progress/ScoreTrendCard";

interface JournalTrendCardProps {
  patientId: string;
  timeZone: string;
  today: CalendarDate;
}

/** Charts pain, fatigue and mood, and loads earlier pages until they cover the chosen range. */
export function JournalTrendCard({
  patientId,
  timeZone,
  today,
}: JournalTrendCardProps): ReactElement {
  const { t } = useTranslation("journal");
  const [range, setRange] = useState<ChartRange>("month");
  const { query, entries } = useJournal(patientId);
  const samples = useMemo(
    () =>
      (entries ?? []).map(({ createdAt, pain, fatigue, mood }) => ({
        date: getDateInZone(createdAt, timeZone),
        pain,
        fatigue,
        mood,
      })),
    [entries, timeZone],
  );

  const rangeStart = getRangeStart(range, today);
  const isRangeLoaded = rangeStart !== null && samples.some(({ date }) => date < rangeStart);
  useEffect(() => {
    if (!isRangeLoaded) loadNextPage(query);
  }, [isRangeLoaded, query]);

  return (
    <ScoreTrendCard
      title={t("trend")}
      kinds={JOURNAL_SCORE_KINDS}
      samples={samples}
      today={today}
      range={range}
      onRangeChange={setRange}
    />
  );
}
