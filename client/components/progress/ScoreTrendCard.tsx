import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ScoreKind } from "../../constants/scores";
import type { CalendarDate } from "../../lib/dates";
import type { ScoreMarker, ScorePoint } from "../../lib/scoreChart";
import { buildScoreSeries, CHART_RANGES, type ChartRange } from "../../lib/scoreSeries";
import { ScoreChart } from "../charts/ScoreChart";
import { Chip } from "../Chip";
import { ChipRow } from "../ChipRow";

interface ScoreTrendCardProps {
  title: string;
  kinds: readonly ScoreKind[];
  samples: ScorePoint[];
  markers?: ScoreMarker[];
  today: CalendarDate;
  range: ChartRange;
  onRangeChange: (range: ChartRange) => void;
}

/** A score chart with a choice of time range. */
export function ScoreTrendCard({
  title,
  kinds,
  samples,
  markers,
  today,
  range,
  onRangeChange,
}: ScoreTrendCardProps): ReactElement {
  const { t } = useTranslation("progress");
  const { points, isWeekly } = useMemo(
    () => buildScoreSeries(samples, kinds, range, today),
    [samples, kinds, range, today],
  );
  return (
    <ScoreChart
      title={title}
      kinds={kinds}
      points={points}
      isWeekly={isWeekly}
      emptyMessage={range === "all" ? undefined : t(`chart.emptyRanges.${range}`)}
      markers={markers}
      today={today}
      footer={
        <ChipRow wrap role="radiogroup" accessibilityLabel={t("chart.range")}>
          {CHART_RANGES.map((option) => (
            <View key={option} style={styles.option}>
              <Chip
                role="radio"
                label={t(`chart.ranges.${option}`)}
                selected={option === range}
                onPress={() => onRangeChange(option)}
              />
            </View>
          ))}
        </ChipRow>
      }
    />
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1, minWidth: "25%" } });
