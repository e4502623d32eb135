import { type AdherenceFacts, findNextScheduledDate, isCountingSession } from "./adherence";
import { addCalendarDays, type CalendarDate } from "./dates";
import { getDateInZone, getInstantInZone } from "./timeZones";

/** iOS keeps only the 64 soonest pending notifications. */
export const MAX_PENDING_REMINDERS = 60;

export const REMINDER_ID_PREFIX = "reminder-";

export interface ReminderSettings {
  /** Wall time in `timeZone`, as `HH:mm`. */
  reminderTime: string;
  timeZone: string;
}

export interface Reminder {
  /** `reminder-<date>`, so that scheduling a date again replaces its notification. */
  id: string;
  date: CalendarDate;
  triggerAt: Date;
}

/** Lists one reminder after `now` for each scheduled date whose session is still to be done. */
export function listReminders(
  { schedules, sessions }: AdherenceFacts,
  { reminderTime, timeZone }: ReminderSettings,
  now: Date,
): Reminder[] {
  const finishedDates = new Set(
    sessions
      .filter((session) => session.status === "completed" || isCountingSession(session))
      .map((session) => session.scheduledDate),
  );
  const reminders: Reminder[] = [];
  let date = findNextScheduledDate(schedules, getDateInZone(now, timeZone));
  while (date && reminders.length < MAX_PENDING_REMINDERS) {
    const triggerAt = getInstantInZone(date, reminderTime, timeZone);
    if (triggerAt > now && !finishedDates.has(date)) {
      reminders.push({ id: `${REMINDER_ID_PREFIX}${date}`, date, triggerAt });
    }
    date = findNextScheduledDate(schedules, addCalendarDays(date, 1));
  }
  return reminders;
}
