import {
  addDays,
  addMinutes,
  getClockTime,
  getDay,
  getEpochMs,
  getInstant,
  getMinutesBetween,
} from '@/lib/dates';

import type { Stopped } from '../rules/duration';
import { getNextFreeStart, MAX_MANUAL_MINUTES, type RuleContext, type Violation } from '../rules/validation';

/** Times that resolve a violation in one tap. */
export interface Correction {
  kind: 'startAt' | 'endAt' | 'endsNextDay';
  start: string;
  end: string;
}

export function suggestCorrection(
  entry: Stopped,
  violation: Violation,
  { otherEntries, timeZone }: RuleContext,
): Correction | null {
  if (violation.code === 'time_entry_overlap') {
    const start = getNextFreeStart(entry.start, otherEntries);
    if (start === entry.start) return { kind: 'endAt', start, end: violation.otherEntry.start };
    // An entry that is covered completely moves, and keeps its length.
    const isCovered = getEpochMs(start) >= getEpochMs(entry.end);
    const end = isCovered
      ? addMinutes(start, getMinutesBetween(entry.start, entry.end)).toISOString()
      : entry.end;
    return { kind: 'startAt', start, end };
  }
  if (violation.code === 'invalid_time_range') {
    const nextDay = addDays(getDay(entry.start, timeZone), 1);
    const end = getInstant(nextDay, getClockTime(entry.end, timeZone), timeZone).toISOString();
    if (getMinutesBetween(entry.start, end) <= MAX_MANUAL_MINUTES)
      return { kind: 'endsNextDay', start: entry.start, end };
  }
  return null;
}
