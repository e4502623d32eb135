import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Program } from "../../../api/generated";
import { Badge } from "../../../components/Badge";
import { Icon } from "../../../components/Icon";
import { ListRow, ROW_PADDING } from "../../../components/ListRow";
import { Text } from "../../../components/Text";
import { Spacing } from "../../../constants/theme";
import { formatShortDate, formatWeekdays } from "../../../lib/dateFormat";
import type { CalendarDate } from "../../../lib/dates";
import { listVersionChanges } from "../../../lib/programHistory";
import { getDateInZone } from "../../../lib/timeZones";

const CHANGE_ICONS = {
  added: { name: "plus", color: "accent" },
  removed: { name: "minus", color: "danger" },
  changed: { name: "edit-2", color: "textSubtle" },
} as const;

interface ProgramVersionRowProps {
  program: Program;
  /** Undefined for a first version, and while the previous version's page is not loaded. */
  previous: Program | undefined;
  timeZone: string;
  today: CalendarDate;
}

export function ProgramVersionRow({
  program,
  previous,
  timeZone,
  today,
}: ProgramVersionRowProps): ReactElement {
  const { t } = useTranslation("patients");
  const isComparable = program.version === 1 || previous !== undefined;
  const changes = listVersionChanges(program, previous);
  const date = formatShortDate(getDateInZone(program.createdAt, timeZone), today);

  return (
    <View accessible>
      <ListRow
        title={t("versions.title", { version: program.version, date })}
        subtitle={`${program.name} · ${formatWeekdays(program.weekdays)}`}
        badges={program.status === "active" && <Badge tone="accent" label={t("versions.active")} />}
      />
      {isComparable && (
        <View style={styles.changes}>
          {changes.length === 0 && <Text variant="secondary">{t("versions.unchanged")}</Text>}
          {changes.map(({ kind, text }, index) => (
            <View key={index} style={styles.change}>
              <View style={styles.icon}>
                <Icon {...CHANGE_ICONS[kind]} size={14} />
              </View>
              <Text variant="secondary" color="text" style={styles.text}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  changes: { gap: Spacing.xs, paddingHorizontal: ROW_PADDING, paddingBottom: ROW_PADDING },
  change: { flexDirection: "row", gap: Spacing.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
