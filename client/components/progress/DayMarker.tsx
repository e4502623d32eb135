import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorToken } from "../../constants/palettes";
import { Radius } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/createThemedStyles";
import type { DayState } from "../../lib/adherence";
import { Icon } from "../Icon";
import { Text } from "../Text";

/** Seven markers share one row, which bounds how far their text can grow. */
export const MAX_CALENDAR_FONT_SCALE = 1.5;

const TEXT_COLORS: Record<DayState, ColorToken> = {
  done: "onAccent",
  missed: "text",
  due: "text",
  upcoming: "text",
  rest: "textSubtle",
  extra: "text",
};

interface DayMarkerProps {
  state: DayState;
  size: number;
  dayOfMonth?: number;
  /** Replaces the day of the month with a check mark once the date has a counting session. */
  showCheck?: boolean;
  isToday?: boolean;
}

/** Each state has its own fill and outline, so that colour is not the only difference. */
export function DayMarker({
  state,
  size,
  dayOfMonth,
  showCheck,
  isToday,
}: DayMarkerProps): ReactElement {
  const styles = useStyles();
  const color = TEXT_COLORS[state];
  const hasCheck = showCheck && (state === "done" || state === "extra");
  return (
    <View
      style={[
        styles.marker,
        { minWidth: size, minHeight: size },
        state !== "rest" && styles[state],
        isToday && state !== "due" && styles.today,
      ]}
    >
      {hasCheck && <Icon name="check" size={18} color={color} />}
      {!hasCheck && dayOfMonth !== undefined && (
        <Text
          variant={state === "rest" && !isToday ? "secondary" : "secondaryStrong"}
          color={color}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        >
          {dayOfMonth}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: { alignItems: "center", justifyContent: "center", borderRadius: Radius.pill },
  done: { backgroundColor: colors.accent },
  missed: { borderWidth: 1.5, borderStyle: "dashed", borderColor: colors.controlBorder },
  due: { borderWidth: 2, borderColor: colors.accent },
  upcoming: { backgroundColor: colors.controlFill },
  extra: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.surfaceAccent },
  today: { borderWidth: 2, borderColor: colors.text },
}));
