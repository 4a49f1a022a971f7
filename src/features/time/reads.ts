import type { TimeEntry } from '@/api/schema';
import { getRecord, listRecords, parseRecordRow, type Cached, type RecordRow } from '@/database/read-records';
import { addMinutes, type Instant } from '@/lib/dates';
import type { Session } from '@/session/session';

import { findDocumentationId, type LinkCandidate } from './rules/documentation-link';
import { isStopped } from './rules/duration';
import type { RuleContext } from './rules/validation';

/** No entry is longer than the day on which the clocks move back. */
const LONGEST_DAY_MINUTES = 25 * 60;

export async function getTimeZone({ database }: Session): Promise<string> {
  const [organisation] = await listRecords(database, 'organisation');
  if (!organisation) throw new Error('the cache lacks the organisation');
  return organisation.timeZone;
}

/** The user's first versions that start in the half-open range. The indexed columns spare it parsing their texts. */
async function listLinkCandidates(session: Session, start: Date, end: Date): Promise<LinkCandidate[]> {
  const rows = await session.database.query<Omit<LinkCandidate, 'endedAt'> & { endedAt: string | null }>(
    `SELECT id, client_id AS clientId, user_id AS authorId, start_at AS occurredAt, end_at AS endedAt FROM records
     WHERE entity = 'documentation' AND user_id = ? AND start_at >= ? AND start_at < ? AND parent_id IS NULL
     ORDER BY start_at`,
    [session.userId, start.toISOString(), end.toISOString()],
  );
  return rows.map((row) => ({ ...row, endedAt: row.endedAt ?? undefined }));
}

/** Sets `docId` on entries whose link the server has not made yet. `entries` are the user's own, by start. */
export async function addDocumentationIds<Entry extends TimeEntry>(
  session: Session,
  entries: Entry[],
): Promise<Entry[]> {
  const unlinkedEntries = entries.filter((entry) => !entry.docId && entry.clientId);
  const [first, last] = [unlinkedEntries[0], unlinkedEntries.at(-1)];
  if (!first || !last) return entries;
  const now = session.device.getNow();
  const documentation = await listLinkCandidates(
    session,
    addMinutes(first.start, -LONGEST_DAY_MINUTES),
    addMinutes(last.end ?? now, LONGEST_DAY_MINUTES),
  );
  return entries.map((entry) => ({ ...entry, docId: findDocumentationId(entry, documentation, now) }));
}

export async function getRunningTimer(session: Session): Promise<Cached<'time_entry'> | null> {
  // Colleagues' timers are cached with their clients. The status index is far smaller than the user's.
  const timers = await listRecords(session.database, 'time_entry', { status: 'running' });
  const [timer] = await addDocumentationIds(
    session,
    timers.filter((entry) => entry.userId === session.userId),
  );
  return timer ?? null;
}

/** The user's entries that start in the half-open range, by start. */
export function listOwnEntries(
  session: Session,
  start: Instant,
  end: Instant,
): Promise<Cached<'time_entry'>[]> {
  return listRecords(session.database, 'time_entry', {
    userId: session.userId,
    startsFrom: start,
    startsBefore: end,
  });
}

/** The user's direct contact that starts in the half-open range and that the server has not linked, by start. */
export async function listUnlinkedVisits(
  session: Session,
  start: Date,
  end: Date,
): Promise<Cached<'time_entry'>[]> {
  const rows = await session.database.query<RecordRow>(
    `SELECT data, is_pending, start_at FROM records
     WHERE entity = 'time_entry' AND user_id = ? AND start_at >= ? AND start_at < ?
       AND parent_id IS NULL AND data ->> 'activity' = 'direct_contact'
     ORDER BY start_at`,
    [session.userId, start.toISOString(), end.toISOString()],
  );
  return rows.map((row) => parseRecordRow<'time_entry'>(row));
}

/** Reads what the rules need to judge `entry`. */
export async function readRuleContext(
  session: Session,
  entry: Pick<TimeEntry, 'id' | 'clientId' | 'start' | 'end'>,
): Promise<RuleContext> {
  const { database, userId, device } = session;
  const rangeEnd = addMinutes(entry.end ?? entry.start, LONGEST_DAY_MINUTES);
  const [timeZone, nearbyEntries, statements, stored, client] = await Promise.all([
    getTimeZone(session),
    listOwnEntries(session, addMinutes(entry.start, -LONGEST_DAY_MINUTES), rangeEnd),
    listRecords(database, 'month_statement', { userId, status: ['submitted', 'locked'] }),
    getRecord(database, 'time_entry', entry.id),
    entry.clientId ? getRecord(database, 'client', entry.clientId) : null,
  ]);
  return {
    now: device.getNow(),
    timeZone,
    closedMonths: statements.map((statement) => statement.month),
    otherEntries: nearbyEntries.filter(isStopped).filter((other) => other.id !== entry.id),
    storedMonth: stored?.month,
    clientClosedOn: client?.closedOn,
  };
}
