import { addMinutes, doRangesOverlap } from '@/lib/dates';

import type { Stopped } from '../rules/duration';

export const DEFAULT_DURATION_MINUTES = 60;

interface DateRange {
  start: Date;
  end: Date;
}

/** Shortens `preferred`, or moves it later, until it lies in `day` and overlaps none of `entries`, which are ordered by start. */
export function findFreeRange(preferred: DateRange, day: DateRange, entries: Stopped[]): DateRange {
  function startAt(start: Date): DateRange {
    const end = start < preferred.end ? preferred.end : addMinutes(start, DEFAULT_DURATION_MINUTES);
    return { start, end: start < day.end && end > day.end ? day.end : end };
  }

  let range = startAt(preferred.start < day.start ? day.start : preferred.start);
  for (const entry of entries) {
    if (doRangesOverlap(range, entry)) range = startAt(new Date(entry.end));
  }
  return range;
}
