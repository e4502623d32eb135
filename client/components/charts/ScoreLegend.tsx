import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { SCORE_COLOR_TOKENS, type ScoreKind } from "../../constants/scores";
import { Spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import type { ScorePoint } from "../../lib/scoreChart";
import { Text } from "../Text";
import { SERIES_DASH_INTERVALS, SERIES_STROKE_WIDTH } from "./plotStyles";

interface ScoreLegendProps {
  kinds: readonly ScoreKind[];
  selectedPoint: ScorePoint | undefined;
}

export function ScoreLegend({ kinds, selectedPoint }: ScoreLegendProps): ReactElement {
  const { t } = useTranslation("common");
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {kinds.map((kind) => {
        const name = t(`scores.${kind}.name`);
        return (
          <View key={kind} style={styles.item}>
            <Svg width={19} height={4}>
              <Path
                d="M2 2h15"
                stroke={colors[SCORE_COLOR_TOKENS[kind]]}
                strokeWidth={SERIES_STROKE_WIDTH}
                strokeLinecap="round"
                strokeDasharray={SERIES_DASH_INTERVALS[kind] ?? undefined}
              />
            </Svg>
            <Text variant={selectedPoint ? "secondaryStrong" : "secondary"}>
              {selectedPoint
                ? t("scores.namedValue", { name, value: selectedPoint[kind] ?? t("noValue") })
                : name}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: Spacing.sm },
  item: { flexDirection: "row", alignItems: "center", gap: Spacing.xs },
});
