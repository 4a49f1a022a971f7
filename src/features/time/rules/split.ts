import { getDay, getDayRange, getEpochMs, listDays } from '@/lib/dates';

import { getWorkedMinutes, type EntryTimes, type Stopped } from './duration';

/**
 * Returns one part per day. The break is taken from the longest part first, and a part without
 * worked minutes is dropped, so the parts' worked minutes add up to the entry's.
 */
export function splitTimeEntryAtMidnight(
  entry: Stopped<EntryTimes>,
  timeZone: string,
): Stopped<EntryTimes>[] {
  const parts = listDays(getDay(entry.start, timeZone), getDay(entry.end, timeZone)).map((day) => {
    const dayRange = getDayRange(day, day, timeZone);
    return {
      start: new Date(Math.max(getEpochMs(entry.start), getEpochMs(dayRange.start))).toISOString(),
      end: new Date(Math.min(getEpochMs(entry.end), getEpochMs(dayRange.end))).toISOString(),
      breakMin: 0,
    };
  });
  let remainingBreakMinutes = entry.breakMin;
  for (const part of [...parts].sort((a, b) => getWorkedMinutes(b) - getWorkedMinutes(a))) {
    part.breakMin = Math.min(remainingBreakMinutes, getWorkedMinutes(part));
    remainingBreakMinutes -= part.breakMin;
  }
  return parts.filter((part) => getWorkedMinutes(part) > 0);
}
