import type { TimeEntry } from '@/api/schema';
import type { Stopped } from '@/features/time/rules/duration';
import { getInstant } from '@/lib/dates';

import { TEST_USER_ID } from './builders';

export const BERLIN = 'Europe/Berlin';

/** Parses `01-14 09:00` as Berlin time in 2027. */
export function parseBerlinTime(text: string): Date {
  const [monthAndDay, time = '00:00'] = text.split(' ');
  return getInstant(`2027-${monthAndDay}`, time, BERLIN);
}

export function buildTimer(start: string, fields: Partial<TimeEntry> = {}): TimeEntry {
  return {
    id: `entry ${start}`,
    userId: TEST_USER_ID,
    activity: 'direct_contact',
    start: parseBerlinTime(start).toISOString(),
    breakMin: 0,
    source: 'timer',
    month: `2027-${start.slice(0, 2)}`,
    billableMinutes: 0,
    revision: 1,
    ...fields,
  };
}

export function buildTimeEntry(start: string, end: string, fields: Partial<TimeEntry> = {}): Stopped {
  return { ...buildTimer(start, fields), end: parseBerlinTime(end).toISOString() };
}
