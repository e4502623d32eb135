import {
  findNextScheduledDate,
  isCountingSession,
  type ScheduleFacts,
  type SessionFacts,
} from "./adherence";
import { addCalendarDays, type CalendarDate } from "./dates";
import { getDateInZone, getInstantInZone } from "./timeZones";

/** iOS keeps only the 64 soonest pending notifications. */
export const MAX_PENDING_REMINDERS = 60;

export const REMINDER_ID_PREFIX = "reminder-";

interface ReminderInputs {
  schedules: readonly ScheduleFacts[];
  finishedDate: CalendarDate | undefined;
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

/** Finds the newest date that needs no reminder because its session was completed or counts. */
export function findLastFinishedDate(sessions: readonly SessionFacts[]): CalendarDate | undefined {
  return sessions
    .filter((session) => session.status === "completed" || isCountingSession(session))
    .map((session) => session.scheduledDate)
    .sort()
    .at(-1);
}

/** Lists one reminder after `now` for each scheduled date other than `finishedDate`. */
export function listReminders(
  { schedules, finishedDate, reminderTime, timeZone }: ReminderInputs,
  now: Date,
): Reminder[] {
  const reminders: Reminder[] = [];
  let date = findNextScheduledDate(schedules, getDateInZone(now, timeZone));
  while (date && reminders.length < MAX_PENDING_REMINDERS) {
    const triggerAt = getInstantInZone(date, reminderTime, timeZone);
    if (triggerAt > now && date !== finishedDate) {
      reminders.push({ id: `${REMINDER_ID_PREFIX}${date}`, date, triggerAt });
    }
    date = findNextScheduledDate(schedules, addCalendarDays(date, 1));
  }
  return reminders;
}
