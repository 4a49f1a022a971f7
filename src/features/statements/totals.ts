import type { TimeEntry } from '@/api/schema';
import { getWorkedMinutes, sumWorkedMinutes } from '@/features/time/rules/duration';
import { getDay, type Day } from '@/lib/dates';

export interface Totals {
  totalMinutes: number;
  billableMinutes: number;
  /** Worked, but not billable. */
  otherMinutes: number;
  /** What the quotas' rounding adds: billable + other − rounding = total. */
  roundingMinutes: number;
}

/** Internal time has no `clientId`. */
export interface ClientTotal extends Totals, Pick<TimeEntry, 'clientId' | 'clientFileNumber' | 'activity'> {
  id: string;
}

export function sumEntries(entries: TimeEntry[]): Totals {
  const totalMinutes = sumWorkedMinutes(entries);
  const billableMinutes = entries.reduce((sum, entry) => sum + entry.billableMinutes, 0);
  const otherMinutes = sumWorkedMinutes(entries.filter((entry) => entry.billableMinutes === 0));
  return {
    totalMinutes,
    billableMinutes,
    otherMinutes,
    roundingMinutes: billableMinutes + otherMinutes - totalMinutes,
  };
}

function groupEntries<Entry>(
  entries: Entry[],
  getKey: (entry: Entry) => string,
): [string, [Entry, ...Entry[]]][] {
  const groups = new Map<string, [Entry, ...Entry[]]>();
  for (const entry of entries) {
    const group = groups.get(getKey(entry));
    if (group) group.push(entry);
    else groups.set(getKey(entry), [entry]);
  }
  return [...groups];
}

/** The most hours first. A running timer does not count. */
export function listClientTotals(entries: TimeEntry[]): ClientTotal[] {
  const finishedEntries = entries.filter((entry) => getWorkedMinutes(entry) > 0);
  return groupEntries(finishedEntries, (entry) => entry.clientId ?? 'internal')
    .map(([id, group]) => {
      const { clientId, clientFileNumber, activity } = group[0];
      return { id, clientId, clientFileNumber, activity, ...sumEntries(group) };
    })
    .sort((a, b) => b.totalMinutes - a.totalMinutes);
}

/** Keeps the order of `entries`. */
export function groupEntriesByDay<Entry extends TimeEntry>(
  entries: Entry[],
  timeZone: string,
): [Day, Entry[]][] {
  return groupEntries(entries, (entry) => getDay(entry.start, timeZone));
}
