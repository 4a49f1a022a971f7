import type { Task } from '@/api/schema';
import { getClockTime, getDay, getDaysBetween, getEpochMs, type ClockTime, type Day } from '@/lib/dates';

export const DUE_GROUPS = ['overdue', 'today', 'tomorrow', 'nextDays', 'later', 'undated'] as const;
export type DueGroup = (typeof DUE_GROUPS)[number];

/** Up to this many days ahead, a weekday names one date. */
const NEXT_DAY_COUNT = 6;

/** A task is overdue from the day after it is due, whatever its time. */
export function getDueGroup(task: Pick<Task, 'dueAt'>, today: Day, timeZone: string): DueGroup {
  if (!task.dueAt) return 'undated';
  const dayCount = getDaysBetween(today, getDay(task.dueAt, timeZone));
  if (dayCount < 0) return 'overdue';
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return dayCount <= NEXT_DAY_COUNT ? 'nextDays' : 'later';
}

/** Earliest first, undated last, and by title among equals. */
export function sortByDueDate<Item extends Task>(tasks: Item[]): Item[] {
  const getDueMs = (task: Task) => (task.dueAt ? getEpochMs(task.dueAt) : Number.MAX_SAFE_INTEGER);
  return [...tasks].sort((a, b) => getDueMs(a) - getDueMs(b) || a.title.localeCompare(b.title));
}

const DEFAULT_DUE_TIME = '09:00';

/** 09:00, or the next full hour once that has passed, so that the reminder still lies ahead. */
export function getDefaultDueTime(day: Day, now: Date, timeZone: string): ClockTime {
  const time = getClockTime(now, timeZone);
  if (day !== getDay(now, timeZone) || time < DEFAULT_DUE_TIME) return DEFAULT_DUE_TIME;
  const nextHour = Number(time.slice(0, 2)) + 1;
  return nextHour < 24 ? `${nextHour}:00` : '23:59';
}
