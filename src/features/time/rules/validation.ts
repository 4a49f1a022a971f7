import type { TimeEntry } from '@/api/schema';
import {
  addDays,
  addMinutes,
  doRangesOverlap,
  getDay,
  getDayRange,
  getEpochMs,
  getMinutesBetween,
  getMonth,
  type Day,
  type Month,
} from '@/lib/dates';

import { getWorkedMinutes, isStopped, type EntryTimes, type Stopped } from './duration';
import { splitTimeEntryAtMidnight } from './split';

export const MAX_MANUAL_MINUTES = 12 * 60;

export type Candidate = EntryTimes & Pick<TimeEntry, 'source'>;

export interface RuleContext {
  now: Date;
  timeZone: string;
  /** The user's submitted and locked months. */
  closedMonths: Month[];
  /** The user's other stopped entries around the candidate, by start. */
  otherEntries: Stopped[];
  /** The month of the stored entry, when the candidate is an edit. */
  storedMonth?: Month;
  clientClosedOn?: Day;
}

/** The codes are the server's. */
export type Violation =
  | { code: 'statement_not_open'; month: Month }
  | { code: 'time_entry_overlap'; otherEntry: Stopped }
  | { code: 'invalid_time_range' | 'invalid_break' | 'duration_too_long' | 'entry_spans_midnight' }
  | { code: 'start_date_in_future' | 'client_closed' };

/** Applies the server's rules for one stored entry, in the server's order. */
export function findViolation(entry: Candidate, context: RuleContext): Violation | null {
  const { now, timeZone, clientClosedOn } = context;
  const day = getDay(entry.start, timeZone);
  const month = [context.storedMonth, getMonth(entry.start, timeZone)].find(
    (m) => m && context.closedMonths.includes(m),
  );
  if (month) return { code: 'statement_not_open', month };

  if (isStopped(entry)) {
    const elapsedMinutes = getMinutesBetween(entry.start, entry.end);
    if (elapsedMinutes <= 0) return { code: 'invalid_time_range' };
    if (entry.breakMin < 0 || entry.breakMin >= elapsedMinutes) return { code: 'invalid_break' };
    if (entry.source === 'manual' && getWorkedMinutes(entry) > MAX_MANUAL_MINUTES)
      return { code: 'duration_too_long' };
    if (new Date(entry.end) > getDayRange(day, day, timeZone).end) return { code: 'entry_spans_midnight' };
  }
  if (day > addDays(getDay(now, timeZone), 1)) return { code: 'start_date_in_future' };

  const range = { start: entry.start, end: entry.end ?? addMinutes(entry.start, 1) };
  const otherEntry = context.otherEntries.find((other) => doRangesOverlap(other, range));
  if (otherEntry) return { code: 'time_entry_overlap', otherEntry };
  return clientClosedOn && day > clientClosedOn ? { code: 'client_closed' } : null;
}

/** Like `findViolation`, for an entry that the phone splits at midnight before it saves it. */
export function findViolationAfterSplit(entry: Stopped<Candidate>, context: RuleContext): Violation | null {
  const violation = findViolation(entry, context);
  if (violation?.code !== 'entry_spans_midnight') return violation;
  const parts = splitTimeEntryAtMidnight(entry, context.timeZone);
  return parts.map((part) => findViolation({ ...part, source: entry.source }, context)).find(Boolean) ?? null;
}

/** The first instant at or after `start` that none of `entries` covers. `entries` are ordered by start. */
export function getNextFreeStart(start: string, entries: Stopped<EntryTimes>[]): string {
  const isCovered = (instant: string, entry: Stopped<EntryTimes>) =>
    getEpochMs(entry.start) <= getEpochMs(instant) && getEpochMs(instant) < getEpochMs(entry.end);
  return entries.reduce((freeStart, entry) => (isCovered(freeStart, entry) ? entry.end : freeStart), start);
}
