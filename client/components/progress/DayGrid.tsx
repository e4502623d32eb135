import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/theme";
import { useHasLargeText } from "../../hooks/useFontScale";
import type { DayProgress } from "../../lib/adherence";
import { formatWeekday } from "../../lib/dateFormat";
import { type CalendarDate, DAYS_PER_WEEK, parseCalendarDate, WEEKDAYS } from "../../lib/dates";
import { describeDay } from "../../lib/progressFormat";
import { Text } from "../Text";
import { DayMarker, MAX_CALENDAR_FONT_SCALE } from "./DayMarker";

export const MARKER_SIZE = 33;

interface DayGridProps {
  /** Whole weeks, starting on a Monday. */
  days: DayProgress[];
  today: CalendarDate;
  variant: "week" | "calendar";
}

export function DayGrid({ days, today, variant }: DayGridProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const weeks = Array.from({ length: days.length / DAYS_PER_WEEK }, (_, index) =>
    days.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK),
  );
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={styles.cell}>
            <Text
              variant="secondary"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
            >
              {formatWeekday(weekday, variant === "week" && !hasLargeText ? "short" : "narrow")}
            </Text>
          </View>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((day) => (
            <View
              key={day.date}
              accessible
              role="img"
              aria-label={describeDay(day)}
              style={styles.cell}
            >
              <DayMarker
                state={day.state}
                size={MARKER_SIZE}
                dayOfMonth={parseCalendarDate(day.date).getDate()}
                showCheck={variant === "week"}
                isToday={day.date === today}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 6, marginHorizontal: -Spacing.xs },
  row: { flexDirection: "row" },
  cell: { flex: 1, alignItems: "center" },
});
