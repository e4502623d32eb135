import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_SCORE, type ScoreKind } from "../../constants/scores";
import { Spacing } from "../../constants/theme";
import { formatDateHeading, formatShortDate } from "../../lib/dateFormat";
import { addCalendarDays, countDaysBetween, type CalendarDate } from "../../lib/dates";
import { describeScoreSeries, type ScoreMarker, type ScorePoint } from "../../lib/scoreChart";
import { Card } from "../Card";
import { SectionLabel } from "../SectionLabel";
import { Text } from "../Text";
import { ScoreLegend } from "./ScoreLegend";
import { PLOT_HEIGHT, ScorePlot } from "./ScorePlot";

const MIN_DAY_SPAN = 6;
const MIN_DAY_SPAN_WITH_YEAR = 180;
const AXIS_FONT_SCALE = 1.3;

interface ScoreChartProps {
  title: string;
  kinds: readonly ScoreKind[];
  /** At most one per date, ascending. */
  points: readonly ScorePoint[];
  markers?: readonly ScoreMarker[];
  today: CalendarDate;
  footer?: ReactNode;
}

/** A card that plots 0–10 scores up to `today`. Touching the plot shows that date's scores in the legend. */
export function ScoreChart({
  title,
  kinds,
  points,
  markers = [],
  today,
  footer,
}: ScoreChartProps): ReactElement {
  const { t } = useTranslation("common");
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const selectedPoint = points.find((point) => point.date === selectedDate);
  const seriesSummaries = kinds.flatMap((kind) => describeScoreSeries(points, kind, today) ?? []);

  // After a change of time zone, the newest point can be dated later than today.
  const lastDate = points.at(-1)?.date ?? today;
  const endDate = lastDate > today ? lastDate : today;
  const daySpan = Math.max(MIN_DAY_SPAN, countDaysBetween(points[0]?.date ?? today, endDate));
  const startDate = addCalendarDays(endDate, -daySpan);
  const visibleMarkers = markers.filter(({ date }) => date > startDate && date <= endDate);
  const markerSummaries = visibleMarkers.map(({ label, date }) =>
    t("charts.markerSummary", { label, date: formatShortDate(date, today) }),
  );

  return (
    <Card>
      <SectionLabel trailing={<ScoreLegend kinds={kinds} selectedPoint={selectedPoint} />}>
        {selectedPoint ? formatDateHeading(selectedPoint.date, today) : title}
      </SectionLabel>
      {seriesSummaries.length === 0 ? (
        <Text variant="secondary" align="center" style={styles.empty}>
          {t("charts.empty")}
        </Text>
      ) : (
        <View
          accessible
          role="img"
          accessibilityLabel={[...seriesSummaries, ...markerSummaries].join(" ")}
          style={styles.chart}
        >
          <View style={styles.scoreAxis}>
            {[MAX_SCORE, MAX_SCORE / 2, 0].map((score) => (
              <Text key={score} variant="caption" maxFontSizeMultiplier={AXIS_FONT_SCALE}>
                {score}
              </Text>
            ))}
          </View>
          <View style={styles.plot}>
            <ScorePlot
              kinds={kinds}
              points={points}
              markers={visibleMarkers}
              startDate={startDate}
              daySpan={daySpan}
              selectedDate={selectedPoint?.date}
              onSelectDate={setSelectedDate}
            />
            <View style={styles.dateAxis}>
              {[startDate, addCalendarDays(startDate, Math.round(daySpan / 2)), endDate].map(
                (date) => (
                  <Text key={date} variant="caption" maxFontSizeMultiplier={AXIS_FONT_SCALE}>
                    {date === today
                      ? t("charts.today")
                      : formatShortDate(
                          date,
                          daySpan >= MIN_DAY_SPAN_WITH_YEAR ? today : undefined,
                        )}
                  </Text>
                ),
              )}
            </View>
          </View>
        </View>
      )}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: Spacing.xxl },
  chart: { flexDirection: "row", gap: 2 },
  scoreAxis: { height: PLOT_HEIGHT, alignItems: "flex-end", justifyContent: "space-between" },
  plot: { flex: 1, marginRight: -Spacing.sm },
  dateAxis: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: Spacing.sm,
  },
});
