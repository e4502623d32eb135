import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Radius, Spacing } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/createThemedStyles";
import { formatShortDate } from "../../lib/dateFormat";
import type { CalendarDate } from "../../lib/dates";
import { formatPercent } from "../../lib/progressFormat";
import { Card } from "../Card";
import { SectionLabel } from "../SectionLabel";
import { Text } from "../Text";
import { MAX_LABEL_FONT_SCALE } from "./plotStyles";

interface AdherenceChartProps {
  title: string;
  /** Oldest first. `percent` is null for a week with no scheduled date. */
  weeks: readonly { startDate: CalendarDate; percent: number | null }[];
}

export function AdherenceChart({ title, weeks }: AdherenceChartProps): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const weekSummaries = weeks.map(({ startDate, percent }) =>
    t("charts.weekSummary", {
      date: formatShortDate(startDate),
      percent: percent === null ? t("charts.nothingScheduled") : formatPercent(percent),
    }),
  );

  return (
    <Card>
      <SectionLabel>{title}</SectionLabel>
      <View accessible role="img" accessibilityLabel={weekSummaries.join(" ")} style={styles.chart}>
        {weeks.map(({ startDate, percent }) => (
          <View key={startDate} style={styles.column}>
            <Text variant="number" align="center" maxFontSizeMultiplier={1.2} style={styles.value}>
              {formatPercent(percent)}
            </Text>
            <View style={[styles.track, percent === null && styles.unscheduledTrack]}>
              <View style={[styles.bar, { height: `${percent ?? 0}%` }]} />
            </View>
            <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {formatShortDate(startDate).replace(" ", "\n")}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: "row", gap: 6 },
  column: { flex: 1, gap: Spacing.xs },
  value: { fontSize: 13 },
  track: {
    height: 84,
    justifyContent: "flex-end",
    overflow: "hidden",
    borderRadius: Radius.sm,
    backgroundColor: colors.controlFill,
  },
  unscheduledTrack: {
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.divider,
    backgroundColor: "transparent",
  },
  bar: { backgroundColor: colors.accent },
}));
