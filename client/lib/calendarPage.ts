import type { AdherenceFacts } from "./adherence";
import { addCalendarDays, type CalendarDate, DAYS_PER_WEEK, getWeekStart } from "./dates";

const DAYS_PER_PAGE = 4 * DAYS_PER_WEEK;

interface CalendarPage {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  hasEarlierPage: boolean;
}

/**
 * The four weeks `pageIndex` pages before the current ones. Page 0 ends with the week of `today`,
 * unless the history is shorter than the page: it then starts with the history and shows the plan.
 */
export function getCalendarPage(
  { schedules, sessions }: AdherenceFacts,
  today: CalendarDate,
  pageIndex: number,
): CalendarPage {
  const earliestDate = [
    ...schedules.map(({ effectiveFrom }) => effectiveFrom),
    ...sessions.map(({ scheduledDate }) => scheduledDate),
  ].reduce((earliest, date) => (date < earliest ? date : earliest), today);
  const historyStart = getWeekStart(earliestDate);
  const recentStart = addCalendarDays(getWeekStart(today), DAYS_PER_WEEK - DAYS_PER_PAGE);
  const firstDate = addCalendarDays(
    historyStart > recentStart ? historyStart : recentStart,
    -pageIndex * DAYS_PER_PAGE,
  );
  return {
    firstDate,
    lastDate: addCalendarDays(firstDate, DAYS_PER_PAGE - 1),
    hasEarlierPage: earliestDate < firstDate,
  };
}
