import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_SCORE } from "../../constants/scores";
import { formatShortDate } from "../../lib/dateFormat";
import { addCalendarDays, type CalendarDate } from "../../lib/dates";
import type { DateDomain } from "../../lib/scoreChart";
import { Text } from "../Text";
import { MAX_LABEL_FONT_SCALE, PLOT_HEIGHT, PLOT_PADDING } from "./plotStyles";

const MIN_DAY_SPAN_WITH_YEAR = 180;

export const SCORE_TICKS = [MAX_SCORE, MAX_SCORE / 2, 0];

export function ScoreAxis(): ReactElement {
  return (
    <View style={styles.scoreAxis}>
      {SCORE_TICKS.map((score) => (
        <Text key={score} variant="caption" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {score}
        </Text>
      ))}
    </View>
  );
}

interface DateAxisProps {
  domain: DateDomain;
  today: CalendarDate;
}

export function DateAxis({ domain, today }: DateAxisProps): ReactElement {
  const { t } = useTranslation("common");
  const { startDate, endDate, daySpan } = domain;
  const ticks = [
    { date: startDate, align: "left" },
    { date: addCalendarDays(startDate, Math.round(daySpan / 2)), align: "center" },
    { date: endDate, align: "right" },
  ] as const;
  return (
    <View style={styles.dateAxis}>
      {ticks.map(({ date, align }) => (
        <Text
          key={align}
          variant="caption"
          align={align}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.dateTick}
        >
          {date === today
            ? t("charts.today")
            : formatShortDate(date, daySpan >= MIN_DAY_SPAN_WITH_YEAR ? today : undefined)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scoreAxis: { height: PLOT_HEIGHT, alignItems: "flex-end", justifyContent: "space-between" },
  dateAxis: { flexDirection: "row", paddingHorizontal: PLOT_PADDING },
  // Equal widths keep the middle label under the middle of the plot.
  dateTick: { flex: 1 },
});
