import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/theme";
import { type AdherenceFacts, listDayProgress } from "../../lib/adherence";
import { getCalendarPage } from "../../lib/calendarPage";
import { formatShortDate } from "../../lib/dateFormat";
import type { CalendarDate } from "../../lib/dates";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { DayGrid } from "./DayGrid";
import { DayMarker, MAX_CALENDAR_FONT_SCALE } from "./DayMarker";

const LEGEND_STATES = ["done", "missed", "due", "upcoming", "extra"] as const;
const LEGEND_MARKER_SIZE = 14;

interface AdherenceCalendarProps {
  facts: AdherenceFacts;
  today: CalendarDate;
}

/** Four weeks at a time, from the current week back to the first program. Place it in a Card. */
export function AdherenceCalendar({ facts, today }: AdherenceCalendarProps): ReactElement {
  const { t } = useTranslation("progress");
  const [pageIndex, setPageIndex] = useState(0);
  const { firstDate, lastDate, hasEarlierPage } = getCalendarPage(facts, today, pageIndex);
  const days = listDayProgress(facts, firstDate, lastDate, today);
  const legendStates = LEGEND_STATES.filter((state) => days.some((day) => day.state === state));

  return (
    <View>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel={t("calendar.earlier")}
          disabled={!hasEarlierPage}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <Text
          variant="secondaryStrong"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
          style={styles.range}
        >
          {t("dates.range", {
            from: formatShortDate(firstDate),
            to: formatShortDate(lastDate, today),
          })}
        </Text>
        <IconButton
          icon="chevron-right"
          accessibilityLabel={t("calendar.later")}
          disabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </View>
      <DayGrid days={days} today={today} variant="calendar" />
      <View aria-hidden style={styles.legend}>
        {legendStates.map((state) => (
          <View key={state} style={styles.legendItem}>
            <DayMarker state={state} size={LEGEND_MARKER_SIZE} />
            <Text variant="caption">{t(`calendar.states.${state}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: "row", alignItems: "center", marginHorizontal: -Spacing.xs },
  range: { flex: 1 },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: Spacing.md,
    rowGap: Spacing.xs,
    marginTop: Spacing.md,
  },
  legendItem: { flexDirection: "row", alignItems: "center", gap: Spacing.xs },
});
