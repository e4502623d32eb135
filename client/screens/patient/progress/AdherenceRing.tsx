import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProgressRing } from "../../../components/ProgressRing";
import { Text } from "../../../components/Text";
import { useFontScale } from "../../../hooks/useFontScale";
import { formatPercent } from "../../../lib/progressFormat";

export const RING_SIZE = 72;

interface AdherenceRingProps {
  days: number;
  percent: number | null;
}

export function AdherenceRing({ days, percent }: AdherenceRingProps): ReactElement {
  const { t } = useTranslation("progress");
  const fontScale = useFontScale();
  const label =
    percent === null
      ? t("adherence.unscheduledLabel", { days })
      : t("adherence.label", { days, percent: formatPercent(percent) });
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <ProgressRing
        progress={(percent ?? 0) / 100}
        size={RING_SIZE * Math.sqrt(Math.max(fontScale, 1))}
        strokeWidth={7}
      >
        <Text variant="number">{formatPercent(percent)}</Text>
      </ProgressRing>
      <Text variant="secondary">{t("adherence.window", { days })}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: "center", gap: 2 } });
