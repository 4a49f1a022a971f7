import type { TimeEntry } from '@/api/schema';
import { getRecord } from '@/database/read-records';
import {
  addMinutes,
  getDay,
  getDayRange,
  getInstant,
  getMonth,
  MINUTE_MS,
  truncateToMinute,
  type Day,
} from '@/lib/dates';
import type { Session } from '@/session/session';
import { listUnsentRecords } from '@/sync/outbox-items';

import { addDocumentationIds, getRunningTimer, getTimeZone, listOwnEntries, readRuleContext } from '../reads';
import { isStopped, type Stopped } from '../rules/duration';
import { getTimerEnd, stopTimer } from '../rules/timer';
import { DEFAULT_DURATION_MINUTES, findFreeRange } from './free-range';

const DEFAULT_END_TIME = '10:00';
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** `id` opens an entry, or stops a running timer. The other parameters prefill a new entry. */
export type EditorParams = Partial<
  Pick<TimeEntry, 'id' | 'clientId' | 'assignmentId' | 'docId' | 'start' | 'end'>
> & { day?: Day };

/** The entry as it is when the editor opens. A `view` is in a submitted or locked month. */
export interface Draft {
  mode: 'add' | 'edit' | 'stop' | 'view';
  entry: Stopped;
  replacesRejected: boolean;
}

/** The hour before now or before the running timer, or the morning of `day`. */
async function getPreferredRange(session: Session, day: Day | undefined, timeZone: string) {
  const quarterHourMs = Math.floor(session.device.getNow().getTime() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  const end = day
    ? getInstant(day, DEFAULT_END_TIME, timeZone)
    : new Date((await getRunningTimer(session))?.start ?? quarterHourMs);
  return { start: addMinutes(end, -DEFAULT_DURATION_MINUTES), end };
}

async function suggestTimes(session: Session, day: Day | undefined, timeZone: string) {
  const range = await getPreferredRange(session, day, timeZone);
  const endDay = getDay(range.end, timeZone);
  const dayRange = getDayRange(endDay, endDay, timeZone);
  const entries = await listOwnEntries(session, dayRange.start, dayRange.end);
  return findFreeRange(range, dayRange, entries.filter(isStopped));
}

async function buildNewEntry(session: Session, { day, ...params }: EditorParams): Promise<Stopped> {
  const id = session.device.generateId();
  const timeZone = await getTimeZone(session);
  const { start, end } = params.start
    ? { start: params.start, end: params.end ?? addMinutes(params.start, DEFAULT_DURATION_MINUTES) }
    : await suggestTimes(session, day, timeZone);
  return {
    ...params,
    id,
    userId: session.userId,
    activity: 'direct_contact',
    start: truncateToMinute(start).toISOString(),
    end: truncateToMinute(end).toISOString(),
    breakMin: 0,
    source: 'manual',
    month: getMonth(start, timeZone),
    billableMinutes: 0,
    revision: 0,
  };
}

/** Null for an `id` that is not one of the user's entries. A rejected change comes before the cached entry. */
export async function readDraft(session: Session, params: EditorParams): Promise<Draft | null> {
  const { id } = params;
  if (!id) return { mode: 'add', entry: await buildNewEntry(session, params), replacesRejected: false };

  const rejected = (await listUnsentRecords(session.database)).find(
    (unsent) => unsent.id === id && unsent.rejection,
  );
  const rejectedEntry = rejected?.entity === 'time_entry' ? rejected.record : null;
  const stored = rejectedEntry ?? (await getRecord(session.database, 'time_entry', id));
  if (stored?.userId !== session.userId) return null;

  const [entry = stored] = await addDocumentationIds(session, [stored]);
  const replacesRejected = !!rejected;
  if (!isStopped(entry)) {
    return {
      mode: 'stop',
      entry: stopTimer(entry, getTimerEnd(entry, session.device.getNow())),
      replacesRejected,
    };
  }
  const { closedMonths } = await readRuleContext(session, entry);
  return { mode: closedMonths.includes(entry.month) && !rejected ? 'view' : 'edit', entry, replacesRejected };
}
