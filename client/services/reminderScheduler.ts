import { type Reminder, REMINDER_ID_PREFIX } from "../lib/reminders";
import { i18n } from "../locales/i18n";
import type { Services } from "./types";

type Notifications = Services["notifications"];

const lastUpdates = new WeakMap<Notifications, Promise<void>>();

async function writeReminders(notifications: Notifications, reminders: Reminder[]): Promise<void> {
  const expectedIds = new Set(reminders.map((reminder) => reminder.id));
  for (const identifier of await notifications.listScheduledIdentifiers()) {
    if (identifier.startsWith(REMINDER_ID_PREFIX) && !expectedIds.has(identifier)) {
      await notifications.cancel(identifier);
    }
  }
  // Scheduling an existing identifier replaces it, so an interrupted update drops no reminder.
  for (const { id, triggerAt } of reminders) {
    await notifications.schedule({
      identifier: id,
      title: i18n.t("reminders:notification.title"),
      body: i18n.t("reminders:notification.body"),
      target: "Today",
      date: triggerAt,
    });
  }
}

/**
 * Makes the reminders from `getReminders` the only pending ones. Calls run in order, so an earlier
 * update cannot restore a reminder that a later one cancelled.
 */
export function replaceReminders(
  notifications: Notifications,
  getReminders: () => Reminder[],
): Promise<void> {
  const runUpdate = (): Promise<void> => writeReminders(notifications, getReminders());
  // A failure of the previous update has already rejected that caller's promise.
  const update = (lastUpdates.get(notifications) ?? Promise.resolve()).then(runUpdate, runUpdate);
  lastUpdates.set(notifications, update);
  return update;
}
