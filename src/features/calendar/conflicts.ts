import { doRangesOverlap } from '@/lib/dates';

import type { AgendaItem, TimeRange } from './agenda-item';

export function isAbsentDuring(items: AgendaItem[], range: TimeRange): boolean {
  return items.some((item) => item.kind === 'absence' && doRangesOverlap(item, range));
}

/** A shift is time on duty and a booking serves a visit, so neither is a clash. */
export function findClash(
  items: AgendaItem[],
  range: TimeRange,
  ignoredIds: string[] = [],
): AgendaItem | undefined {
  return items.find(
    (item) =>
      (item.kind === 'assignment' || item.kind === 'appointment') &&
      !ignoredIds.includes(item.id) &&
      doRangesOverlap(item, range),
  );
}
