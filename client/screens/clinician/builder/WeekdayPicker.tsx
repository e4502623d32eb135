import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Icon } from "../../../components/Icon";
import { PressableScale } from "../../../components/PressableScale";
import { Text } from "../../../components/Text";
import { Radius, Size, Spacing } from "../../../constants/theme";
import { createThemedStyles } from "../../../hooks/createThemedStyles";
import { useFontScale } from "../../../hooks/useFontScale";
import { formatWeekday } from "../../../lib/dateFormat";
import { DAYS_PER_WEEK, WEEKDAYS } from "../../../lib/dates";
import { toggleItem } from "../../../lib/toggleItem";

/** The screen's padding, and the card's padding and border, on both sides. */
const HORIZONTAL_INSETS = 2 * (2 * Spacing.lg + 1);
/** Monday to Friday. */
const MAX_COLUMN_COUNT = 5;
const GRID_GAP = Spacing.xs;

interface WeekdayPickerProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

/** One row of days where seven touch targets fit; otherwise the weekend takes a second row. */
export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation("builder");
  const styles = useStyles();
  const availableWidth = useWindowDimensions().width - HORIZONTAL_INSETS;
  const minDayWidth = Size.touchTarget * Math.max(1, useFontScale());
  const isSingleRow = availableWidth >= DAYS_PER_WEEK * minDayWidth;
  const gridWidth = availableWidth + GRID_GAP;
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(gridWidth / (minDayWidth + GRID_GAP)));
  const dayWidth = isSingleRow ? minDayWidth : Math.floor(gridWidth / columnCount) - GRID_GAP;
  const isEveryDay = value.length === DAYS_PER_WEEK;

  const days = WEEKDAYS.map((weekday) => (
    <DayToggle
      key={weekday}
      label={formatWeekday(weekday, isSingleRow ? "narrow" : "short")}
      accessibilityLabel={formatWeekday(weekday, "long")}
      isSelected={value.includes(weekday)}
      width={dayWidth}
      onPress={() => onChange(toggleItem(value, weekday))}
    />
  ));
  const everyDay = (
    <PressableScale
      role="checkbox"
      aria-checked={isEveryDay}
      accessibilityLabel={t("schedule.everyDay")}
      haptic="selection"
      onPress={() => onChange(isEveryDay ? [] : [...WEEKDAYS])}
      style={styles.everyDay}
    >
      <Icon name={isEveryDay ? "check-square" : "square"} size={16} />
      <Text variant="secondaryStrong">{t("schedule.everyDay")}</Text>
    </PressableScale>
  );

  return (
    <View>
      <View style={[styles.header, !isSingleRow && styles.gridHeader]}>
        <Text variant="secondary">{t("schedule.days")}</Text>
        {isSingleRow && everyDay}
      </View>
      <View style={isSingleRow ? styles.row : styles.grid}>
        {days}
        {!isSingleRow && everyDay}
      </View>
    </View>
  );
}

interface DayToggleProps {
  label: string;
  accessibilityLabel: string;
  isSelected: boolean;
  width: number;
  onPress: () => void;
}

function DayToggle({ label, isSelected, width, ...pressableProps }: DayToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      {...pressableProps}
      role="checkbox"
      aria-checked={isSelected}
      haptic="selection"
      pressedScale={0.9}
      style={[styles.day, isSelected && styles.selectedDay, { width }]}
    >
      <Text
        variant={label.length > 1 ? "secondaryStrong" : "bodyStrong"}
        color={isSelected ? "onPrimary" : "text"}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  gridHeader: { paddingVertical: Spacing.sm },
  row: { flexDirection: "row", justifyContent: "space-between" },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: GRID_GAP },
  everyDay: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: Size.touchTarget,
    marginLeft: "auto",
    paddingLeft: Spacing.md,
  },
  day: {
    minHeight: Size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.pill,
    backgroundColor: colors.controlFill,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
