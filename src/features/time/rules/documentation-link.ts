import type { Documentation, TimeEntry } from '@/api/schema';
import { addMinutes, doRangesOverlap, type Instant } from '@/lib/dates';

/** The fields of documentation that decide which entries it is linked to. */
export type LinkCandidate = Pick<
  Documentation,
  'id' | 'clientId' | 'authorId' | 'supersedesId' | 'occurredAt' | 'endedAt'
>;

/** At least one minute long, so that a visit without an end can overlap. */
function getVisitRange(start: Instant, end: Instant = start) {
  const earliestEnd = addMinutes(start, 1);
  return { start, end: new Date(end) > earliestEnd ? end : earliestEnd };
}

/**
 * The entry's `docId`, or the documentation that the server will link once both have arrived:
 * same author, same client and overlapping times. A running timer counts up to `now`.
 */
export function findDocumentationId(
  entry: TimeEntry,
  documentation: LinkCandidate[],
  now: Date,
): string | undefined {
  if (entry.docId) return entry.docId;
  const range = getVisitRange(entry.start, entry.end ?? addMinutes(now, 1));
  return documentation.find(
    (candidate) =>
      candidate.clientId === entry.clientId &&
      candidate.authorId === entry.userId &&
      !candidate.supersedesId &&
      doRangesOverlap(range, getVisitRange(candidate.occurredAt, candidate.endedAt)),
  )?.id;
}

/** Only finished direct contact is a visit that needs documentation. */
export function isUndocumented(entry: TimeEntry): boolean {
  return entry.activity === 'direct_contact' && entry.end !== undefined && !entry.docId;
}
