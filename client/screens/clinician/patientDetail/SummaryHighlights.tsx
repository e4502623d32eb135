import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "../../../components/Divider";
import type { IconName } from "../../../components/Icon";
import { IconLine } from "../../../components/program/IconLine";
import { Text } from "../../../components/Text";
import { useHasLargeText } from "../../../hooks/useFontScale";
import type { PatientSummary } from "../../../lib/patientSummary";
import { listSummaryHighlights, type SummaryHighlight } from "../../../lib/patientSummaryFormat";

const HIGHLIGHT_ICONS: Record<SummaryHighlight["kind"], IconName> = {
  sessions: "repeat",
  trend: "activity",
  skipped: "skip-forward",
  note: "message-square",
};

export function SummaryHighlights({ summary }: { summary: PatientSummary }): ReactElement | null {
  const hasLargeText = useHasLargeText();
  const highlights = listSummaryHighlights(summary);
  if (highlights.length === 0) return null;
  return (
    <>
      <Divider />
      <View style={styles.list}>
        {highlights.map(({ kind, text, caption }) => (
          <IconLine key={kind} icon={HIGHLIGHT_ICONS[kind]}>
            <Text variant="secondary" color="text" numberOfLines={hasLargeText ? undefined : 3}>
              {text}
            </Text>
            {caption !== undefined && <Text variant="caption">{caption}</Text>}
          </IconLine>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
});
