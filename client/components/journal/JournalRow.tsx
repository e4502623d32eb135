import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { JournalEntry } from "../../api/generated";
import { Spacing } from "../../constants/theme";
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
  const dateTime = formatDateTime(entry.createdAt, timeZone, today);
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <View style={styles.heading}>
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
      <View style={styles.scores}>
        {JOURNAL_SCORE_KINDS.map((kind) => (
          <ScoreMeter key={kind} kind={kind} value={entry[kind]} />
        ))}
      </View>
      {entry.notes ? <Text>{entry.notes}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: ROW_PADDING, gap: Spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: Spacing.md },
  heading: { flex: 1, gap: 2 },
  scores: { flexDirection: "row", flexWrap: "wrap", columnGap: Spacing.lg, rowGap: Spacing.sm },
});
