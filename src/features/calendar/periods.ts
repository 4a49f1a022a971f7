import {
  addDays,
  addMonths,
  getFirstDayOfMonth,
  getLastDayOfMonth,
  getMonthOfDay,
  getWeekStart,
  type Day,
} from '@/lib/dates';

export const CALENDAR_VIEWS = ['day', 'week', 'month'] as const;

export type CalendarView = (typeof CALENDAR_VIEWS)[number];

/** The days whose items a view needs: the week of `day`, or the whole weeks that its month touches. */
export function getLoadedDays(view: CalendarView, day: Day): { firstDay: Day; lastDay: Day } {
  const month = getMonthOfDay(day);
  const [firstDay, lastDay] =
    view === 'month' ? [getFirstDayOfMonth(month), getLastDayOfMonth(month)] : [day, day];
  return { firstDay: getWeekStart(firstDay), lastDay: addDays(getWeekStart(lastDay), 6) };
}

/** The same day of the next or previous period. A shorter month gives its last day. */
export function shiftPeriod(view: CalendarView, day: Day, direction: 1 | -1): Day {
  if (view !== 'month') return addDays(day, direction * (view === 'week' ? 7 : 1));
  const month = addMonths(getMonthOfDay(day), direction);
  const sameDay = month + day.slice(7);
  const lastDay = getLastDayOfMonth(month);
  return sameDay < lastDay ? sameDay : lastDay;
}
