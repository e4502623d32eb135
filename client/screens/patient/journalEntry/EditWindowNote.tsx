import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { JournalEntry } from "../../../api/generated";
import { Text } from "../../../components/Text";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { useToday } from "../../../hooks/useToday";
import { formatRelativeDate, formatTime } from "../../../lib/dateFormat";
import { getEditDeadline } from "../../../lib/journal";
import { getDateInZone } from "../../../lib/timeZones";

/** States the deadline for changing `entry`, or the length of the window for a new entry. */
export function EditWindowNote({ entry }: { entry: JournalEntry | undefined }): ReactElement {
  const { t } = useTranslation("journal");
  const { timeZone } = useCurrentUser();
  const today = useToday(timeZone);
  const deadline = entry && getEditDeadline(entry);
  return (
    <Text variant="secondary" align="center">
      {deadline
        ? t("form.editableUntil", {
            time: formatTime(deadline, timeZone),
            day: formatRelativeDate(getDateInZone(deadline, timeZone), today),
          })
        : t("form.editWindow")}
    </Text>
  );
}
