import type { Documentation, TimeEntry } from '@/api/schema';
import { addMinutes, doRangesOverlap } from '@/lib/dates';

type Visit = Pick<Documentation, 'id' | 'clientId' | 'authorId' | 'occurredAt' | 'endedAt' | 'supersedesId'>;

/** Later than any timestamp that the server accepts. */
const OPEN_END = '9999-01-01T00:00:00Z';

/** Whether the server has linked the two, or will link them once both have reached it. */
export function isLinkedTimeEntry(timeEntry: TimeEntry, visit: Visit): boolean {
  if (timeEntry.docId) return timeEntry.docId === visit.id;
  return (
    !visit.supersedesId &&
    timeEntry.userId === visit.authorId &&
    timeEntry.clientId === visit.clientId &&
    doRangesOverlap(
      { start: timeEntry.start, end: timeEntry.end ?? OPEN_END },
      { start: visit.occurredAt, end: visit.endedAt ?? addMinutes(visit.occurredAt, 1) },
    )
  );
}
