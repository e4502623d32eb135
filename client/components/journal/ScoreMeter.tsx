import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MAX_SCORE, SCORE_COLOR_TOKENS, type ScoreKind } from "../../constants/scores";
import { Radius, Spacing } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/createThemedStyles";
import { useTheme } from "../../hooks/useTheme";
import { isHighPain } from "../../lib/pain";
import { Text } from "../Text";

interface ScoreMeterProps {
  kind: ScoreKind;
  value: number;
}

/** A score's name and value over a bar of that length. */
export function ScoreMeter({ kind, value }: ScoreMeterProps): ReactElement {
  const { t } = useTranslation(["journal", "common"]);
  const { colors } = useTheme();
  const styles = useStyles();
  const name = t(`common:scores.${kind}.name`);
  const isAlertScore = kind === "pain" && isHighPain(value);
  const barColor = colors[isAlertScore ? "danger" : SCORE_COLOR_TOKENS[kind]];
  return (
    <View
      accessible
      role="img"
      aria-label={t("row.score", { name, value, max: MAX_SCORE })}
      style={styles.meter}
    >
      <View style={styles.labels}>
        <Text variant="secondary">{name}</Text>
        <Text variant="number" color={isAlertScore ? "danger" : "text"}>
          {value}
        </Text>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            { width: `${(100 * value) / MAX_SCORE}%`, backgroundColor: barColor },
          ]}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  meter: { gap: Spacing.xs },
  labels: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
  track: { height: 5, borderRadius: Radius.pill, backgroundColor: colors.controlFill },
  bar: { height: "100%", borderRadius: Radius.pill },
}));
