import { getISOWeek, parseISO } from 'date-fns';

import type { TimeEntry } from '@/api/schema';
import { addDays, getDay, getWeekStart, listDays, type Day } from '@/lib/dates';

import { isStopped, sumWorkedMinutes, type Stopped } from './duration';
import { listWorkingTimeHints, type WorkingTimeHint } from './working-time';

export interface Week {
  firstDay: Day;
  lastDay: Day;
  weekNumber: number;
}

export interface DaySummary<Entry extends TimeEntry = TimeEntry> {
  day: Day;
  entries: Stopped<Entry>[];
  workedMinutes: number;
  hints: WorkingTimeHint[];
}

export interface WeekSummary<Entry extends TimeEntry = TimeEntry> extends Week {
  /** Monday to Sunday. */
  days: DaySummary<Entry>[];
  workedMinutes: number;
  billableMinutes: number;
}

/** The ISO week that contains `day`. */
export function getWeek(day: Day): Week {
  const firstDay = getWeekStart(day);
  return { firstDay, lastDay: addDays(firstDay, 6), weekNumber: getISOWeek(parseISO(day)) };
}

/** `entries` are ordered by start. They include the Sunday before, which decides Monday's rest. */
export function summariseWeek<Entry extends TimeEntry>(
  week: Week,
  entries: Entry[],
  timeZone: string,
): WeekSummary<Entry> {
  const listEntriesOn = (day: Day) =>
    entries.filter(isStopped).filter((entry) => getDay(entry.start, timeZone) === day);
  const days = listDays(week.firstDay, week.lastDay).map((day) => {
    const dayEntries = listEntriesOn(day);
    const hints = listWorkingTimeHints(dayEntries, listEntriesOn(addDays(day, -1)));
    return { day, entries: dayEntries, workedMinutes: sumWorkedMinutes(dayEntries), hints };
  });
  const weekEntries = days.flatMap((day) => day.entries);
  const billableMinutes = weekEntries.reduce((total, entry) => total + entry.billableMinutes, 0);
  return { ...week, days, workedMinutes: sumWorkedMinutes(weekEntries), billableMinutes };
}
