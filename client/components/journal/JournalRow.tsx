import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { JournalEntry } from "../../api/generated";
import { Spacing } from "../../constants/theme";
import { useHasLargeText } from "../../hooks/useFontScale";
import { formatDateTime } from "../../lib/dateFormat";
import type { CalendarDate } from "../../lib/dates";
import { JOURNAL_SCORE_KINDS } from "../../lib/journal";
import { Button } from "../Button";
import { ROW_PADDING } from "../ListRow";
import { SyncStateLabel } from "../sync/SyncStateLabel";
import { Text } from "../Text";
import { ScoreMeter } from "./ScoreMeter";

interface JournalRowProps {
  entry: JournalEntry;
  timeZone: string;
  today: CalendarDate;
  /** Adds an Edit button, and shows that the entry was sent. */
  onEdit?: () => void;
}

export function JournalRow({ entry, timeZone, today, onEdit }: JournalRowProps): ReactElement {
  const { t } = useTranslation(["journal", "common"]);
  const hasLargeText = useHasLargeText();
  const dateTime = formatDateTime(entry.createdAt, timeZone, today);
  return (
    <View style={styles.row}>
      <View style={hasLargeText ? styles.stackedHeader : styles.header}>
        <View style={[styles.heading, !hasLargeText && styles.fill]}>
          <Text variant="bodyStrong">{dateTime}</Text>
          <SyncStateLabel recordId={entry.id} hideWhenSent={!onEdit} />
        </View>
        {onEdit && (
          <Button
            size="compact"
            variant="tonal"
            icon="edit-2"
            label={t("common:actions.edit")}
            accessibilityLabel={t("row.edit", { dateTime })}
            onPress={onEdit}
          />
        )}
      </View>
      {/* One row or one column: bars of different widths could not be compared. */}
      <View style={hasLargeText ? styles.scoreColumn : styles.scoreRow}>
        {JOURNAL_SCORE_KINDS.map((kind) => (
          <View key={kind} style={!hasLargeText && styles.fill}>
            <ScoreMeter kind={kind} value={entry[kind]} />
          </View>
        ))}
      </View>
      {entry.notes ? <Text>{entry.notes}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: ROW_PADDING, gap: Spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: Spacing.md },
  stackedHeader: { alignItems: "flex-start", gap: Spacing.sm },
  heading: { gap: 2 },
  fill: { flex: 1 },
  scoreRow: { flexDirection: "row", alignItems: "flex-end", gap: Spacing.md },
  scoreColumn: { gap: Spacing.sm },
});
