import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../../../components/Icon";
import { PressableScale } from "../../../components/PressableScale";
import { Text } from "../../../components/Text";
import { Radius, Size, Spacing } from "../../../constants/theme";
import { createThemedStyles } from "../../../hooks/createThemedStyles";
import { formatWeekday } from "../../../lib/dateFormat";
import { WEEKDAYS } from "../../../lib/dates";
import { toggleItem } from "../../../lib/toggleItem";

interface WeekdayPickerProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation("builder");
  const styles = useStyles();
  const isEveryDay = value.length === WEEKDAYS.length;

  return (
    <View>
      <View style={styles.header}>
        <Text variant="secondary">{t("schedule.days")}</Text>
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
      </View>
      <View style={styles.days}>
        {WEEKDAYS.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <PressableScale
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              accessibilityLabel={formatWeekday(weekday, "long")}
              haptic="selection"
              pressedScale={0.9}
              onPress={() => onChange(toggleItem(value, weekday))}
              style={styles.day}
            >
              <View style={[styles.circle, isSelected && styles.selectedCircle]}>
                <Text
                  variant="bodyStrong"
                  color={isSelected ? "onPrimary" : "text"}
                  maxFontSizeMultiplier={1.6}
                >
                  {formatWeekday(weekday, "narrow")}
                </Text>
              </View>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  everyDay: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: Size.touchTarget,
    paddingLeft: Spacing.md,
  },
  days: { flexDirection: "row", justifyContent: "space-between", gap: 2 },
  day: {
    flex: 1,
    maxWidth: Size.touchTarget,
    minHeight: Size.touchTarget,
    justifyContent: "center",
  },
  circle: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.pill,
    backgroundColor: colors.controlFill,
  },
  selectedCircle: { backgroundColor: colors.primary },
}));
