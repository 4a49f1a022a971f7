import type { TimeEntry } from '@/api/schema';
import { getMinutesBetween } from '@/lib/dates';

/** The times of an entry. A running timer has no `end`. */
export type EntryTimes = Pick<TimeEntry, 'start' | 'end' | 'breakMin'>;
export type Stopped<Entry extends EntryTimes = TimeEntry> = Entry & { end: string };

export function isStopped<Entry extends EntryTimes>(entry: Entry): entry is Stopped<Entry> {
  return entry.end !== undefined;
}

/** Elapsed minutes without the break. A running timer counts as 0, as in the statement. */
export function getWorkedMinutes(entry: EntryTimes): number {
  return isStopped(entry) ? getMinutesBetween(entry.start, entry.end) - entry.breakMin : 0;
}

export function sumWorkedMinutes(entries: EntryTimes[]): number {
  return entries.reduce((total, entry) => total + getWorkedMinutes(entry), 0);
}
