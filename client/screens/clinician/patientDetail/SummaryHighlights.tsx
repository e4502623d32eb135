import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "../../../components/Divider";
import { Icon, type IconName } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Spacing } from "../../../constants/theme";
import type { PatientSummary } from "../../../lib/patientSummary";
import { listSummaryHighlights, type SummaryHighlight } from "../../../lib/patientSummaryFormat";

const HIGHLIGHT_ICONS: Record<SummaryHighlight["kind"], IconName> = {
  sessions: "repeat",
  trend: "activity",
  skipped: "skip-forward",
  note: "message-square",
};

export function SummaryHighlights({ summary }: { summary: PatientSummary }): ReactElement | null {
  const highlights = listSummaryHighlights(summary);
  if (highlights.length === 0) return null;
  return (
    <>
      <Divider />
      <View style={styles.list}>
        {highlights.map(({ kind, text, caption }) => (
          <View key={kind} accessible style={styles.row}>
            <View style={styles.icon}>
              <Icon name={HIGHLIGHT_ICONS[kind]} size={15} color="textSubtle" />
            </View>
            <View style={styles.body}>
              <Text variant="secondary" color="text" numberOfLines={3}>
                {text}
              </Text>
              {caption !== undefined && <Text variant="caption">{caption}</Text>}
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: { flexDirection: "row", gap: Spacing.sm },
  icon: { paddingTop: 2 },
  body: { flex: 1 },
});
