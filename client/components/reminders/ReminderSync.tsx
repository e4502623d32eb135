import { useEffect } from "react";

import { useProgressQuery } from "../../api/progress";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { useServices } from "../../hooks/useServices";
import { findLastFinishedDate, listReminders } from "../../lib/reminders";
import { subscribeToForeground } from "../../services/foreground";
import { replaceReminders } from "../../services/reminderScheduler";

/** Rebuilds the patient's pending reminders on foreground and whenever one of their inputs changes. */
export function ReminderSync(): null {
  const { notifications, crashReporter } = useServices();
  const { id: patientId, reminderTime, timeZone } = useCurrentUser();
  const { permission } = useNotificationPermission();
  const { data: progress } = useProgressQuery(patientId);
  const schedules = progress?.schedules;
  const finishedDate = findLastFinishedDate(progress?.sessions ?? []);

  useEffect(() => {
    if (!schedules || permission !== "granted") return;
    const rebuildReminders = (): void => {
      replaceReminders(notifications, () =>
        listReminders({ schedules, finishedDate, reminderTime, timeZone }, new Date()),
      ).catch((error: unknown) => crashReporter.recordError(error, "rebuildReminders"));
    };
    rebuildReminders();
    return subscribeToForeground(rebuildReminders);
  }, [notifications, crashReporter, schedules, finishedDate, permission, reminderTime, timeZone]);

  return null;
}
