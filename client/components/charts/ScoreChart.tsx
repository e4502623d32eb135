import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { ScoreKind } from "../../constants/scores";
import { Spacing } from "../../constants/theme";
import { formatDateHeading, formatShortDate } from "../../lib/dateFormat";
import type { CalendarDate } from "../../lib/dates";
import {
  describeScoreSeries,
  getDateDomain,
  type ScoreMarker,
  type ScorePoint,
} from "../../lib/scoreChart";
import { Card } from "../Card";
import { SectionLabel } from "../SectionLabel";
import { Text } from "../Text";
import { DateAxis, ScoreAxis } from "./axes";
import { ScoreLegend } from "./ScoreLegend";
import { ScorePlot } from "./ScorePlot";

/** The widest heading and two selected scores need this width, in units of scaled text. */
const MIN_INLINE_LEGEND_WIDTH = 390;

interface ScoreChartProps {
  title: string;
  kinds: readonly ScoreKind[];
  /** At most one per date, ascending. */
  points: readonly ScorePoint[];
  /** Whether each point stands for the week that starts on its date. */
  isWeekly?: boolean;
  markers?: readonly ScoreMarker[];
  today: CalendarDate;
  /** Replaces the default text for a chart without scores. */
  emptyMessage?: string;
  footer?: ReactNode;
}

/** A card that plots 0–10 scores up to `today`. Touching the plot shows that date's scores in the legend. */
export function ScoreChart({
  title,
  kinds,
  points,
  isWeekly = false,
  markers = [],
  today,
  emptyMessage,
  footer,
}: ScoreChartProps): ReactElement {
  const { t } = useTranslation(["common", "progress"]);
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const selectedPoint = points.find((point) => point.date === selectedDate);
  const { width, fontScale } = useWindowDimensions();
  // A legend that wrapped only while it shows scores would move the plot under the finger.
  const isLegendInline = kinds.length <= 2 && width / fontScale >= MIN_INLINE_LEGEND_WIDTH;
  const domain = getDateDomain(points, today);
  const visibleMarkers = markers.filter(
    ({ date }) => date > domain.startDate && date <= domain.endDate,
  );
  const seriesSummaries = kinds.flatMap((kind) => describeScoreSeries(points, kind, today) ?? []);
  const markerSummaries = visibleMarkers.map(({ label, date }) =>
    t("charts.markerSummary", { label, date: formatShortDate(date, today) }),
  );

  function formatPointDate(date: CalendarDate): string {
    return isWeekly
      ? t("progress:chart.weekOf", { date: formatShortDate(date, today) })
      : formatDateHeading(date, today);
  }

  return (
    <Card>
      <SectionLabel
        trailing={<ScoreLegend kinds={kinds} selectedPoint={selectedPoint} />}
        style={!isLegendInline && styles.stackedHeader}
      >
        {selectedPoint ? formatPointDate(selectedPoint.date) : title}
      </SectionLabel>
      {seriesSummaries.length === 0 ? (
        <Text variant="secondary" align="center" style={styles.empty}>
          {emptyMessage ?? t("charts.empty")}
        </Text>
      ) : (
        <View
          accessible
          role="img"
          accessibilityLabel={[...seriesSummaries, ...markerSummaries].join(" ")}
          style={styles.chart}
        >
          <ScoreAxis />
          <View style={styles.plot}>
            <ScorePlot
              kinds={kinds}
              points={points}
              markers={visibleMarkers}
              domain={domain}
              selectedDate={selectedPoint?.date}
              onSelectDate={setSelectedDate}
            />
            <DateAxis domain={domain} today={today} />
          </View>
        </View>
      )}
      {isWeekly && <Text variant="caption">{t("progress:chart.byWeek")}</Text>}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  stackedHeader: { flexDirection: "column", flexWrap: "nowrap", alignItems: "stretch" },
  empty: { paddingVertical: Spacing.xxl },
  chart: { flexDirection: "row", gap: 2 },
  plot: { flex: 1, marginRight: -Spacing.sm },
});
