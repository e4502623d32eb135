import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Program } from "../../../api/generated";
import { Badge } from "../../../components/Badge";
import { ListRow, ROW_PADDING } from "../../../components/ListRow";
import { VersionChanges } from "../../../components/program/VersionChanges";
import { formatShortDate, formatWeekdays } from "../../../lib/dateFormat";
import type { CalendarDate } from "../../../lib/dates";
import { getDateInZone } from "../../../lib/timeZones";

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
  const date = formatShortDate(getDateInZone(program.createdAt, timeZone), today);

  return (
    <View accessible>
      <ListRow
        title={t("versions.title", { version: program.version, date })}
        subtitle={`${program.name}\n${formatWeekdays(program.weekdays)}`}
        badges={program.status === "active" && <Badge tone="accent" label={t("versions.active")} />}
      />
      {isComparable && (
        <View style={styles.changes}>
          <VersionChanges program={program} previous={previous} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  changes: { paddingHorizontal: ROW_PADDING, paddingBottom: ROW_PADDING },
});
