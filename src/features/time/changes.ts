import type { TimeEntry, TimeEntryInput } from '@/api/schema';
import { getMonth, type Instant } from '@/lib/dates';
import type { Session } from '@/session/session';
import type { Change } from '@/sync/types';

import type { Stopped } from './rules/duration';
import { splitTimeEntryAtMidnight } from './rules/split';
import { stopTimer } from './rules/timer';

export function buildPutChange(entry: TimeEntry, previousEntryId?: string): Change {
  const { clientId, assignmentId, docId, activity, start, end, pausedAt, breakMin, source, note, revision } =
    entry;
  const body: TimeEntryInput = {
    clientId,
    assignmentId,
    docId,
    activity,
    start,
    end,
    pausedAt,
    breakMin,
    source,
    note,
    revision,
  };
  return {
    entity: 'time_entry',
    id: entry.id,
    record: entry,
    request: { method: 'PUT', path: `/time-entries/${entry.id}`, body },
    // docId is no dependency: the server links the two in whichever order they arrive.
    dependsOn: [assignmentId, previousEntryId],
  };
}

/** One change per day. The first part keeps the entry's id, and each later part waits for the one before. */
export function buildSplitChanges({ device }: Session, entry: Stopped, timeZone: string): Change[] {
  const parts = splitTimeEntryAtMidnight(entry, timeZone).map((times, index) => ({
    ...entry,
    ...times,
    ...(index > 0 && { id: device.generateId(), revision: 0, billableMinutes: 0 }),
    month: getMonth(times.start, timeZone),
  }));
  return parts.map((part, index) => buildPutChange(part, parts[index - 1]?.id));
}

/**
 * The changes that stop `timer` at `end`, for a caller that saves them together with its own.
 * A timer reappears after a rejected stop, so they replace that rejected change.
 */
export function buildStopTimerChanges(
  session: Session,
  timer: TimeEntry,
  end: Instant,
  timeZone: string,
): Change[] {
  return buildSplitChanges(session, stopTimer(timer, end), timeZone).map((change) => ({
    ...change,
    replacesRejected: true,
  }));
}
