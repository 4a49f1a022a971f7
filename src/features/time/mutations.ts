import type { Activity, TimeEntry } from '@/api/schema';
import { getMonth } from '@/lib/dates';
import type { Session } from '@/session/session';
import { saveChanges, saveChangesAndWait } from '@/sync/save';

import { buildPutChange, buildSplitChanges, buildStopTimerChanges } from './changes';
import { getRunningTimer, getTimeZone, readRuleContext } from './reads';
import type { Stopped } from './rules/duration';
import {
  getTimerEnd,
  getTimerStart,
  needsEndConfirmation,
  pauseTimer,
  resumeTimer,
  stopTimer,
} from './rules/timer';
import { findViolation, findViolationAfterSplit } from './rules/validation';

/** What a timer books. */
export interface TimerTarget {
  clientId: string;
  assignmentId?: string;
  activity?: Activity;
}

/** A refusal by the phone's own rules, with the code that the server would answer. */
class RuleError extends Error {
  constructor(readonly code: string) {
    super(`the time entry violates the rule ${code}`);
  }
}

/** `previousEntry` is a timer that is stopped in the same transaction. */
async function buildNewTimer(
  session: Session,
  target: TimerTarget,
  previousEntry?: Stopped,
): Promise<TimeEntry> {
  const id = session.device.generateId();
  const now = session.device.getNow();
  const context = await readRuleContext(session, { id, clientId: target.clientId, start: now.toISOString() });
  const followsDirectly = previousEntry && new Date(previousEntry.end) > now;
  const start = followsDirectly ? previousEntry.end : getTimerStart(now, context.otherEntries);
  const timer: TimeEntry = {
    id,
    userId: session.userId,
    clientId: target.clientId,
    assignmentId: target.assignmentId,
    activity: target.activity ?? 'direct_contact',
    start,
    breakMin: 0,
    source: 'timer',
    month: getMonth(start, context.timeZone),
    billableMinutes: 0,
    revision: 0,
  };
  const violation = findViolation(timer, context);
  if (violation) throw new RuleError(violation.code);
  return timer;
}

export async function startTimer(session: Session, target: TimerTarget): Promise<void> {
  if (await getRunningTimer(session)) throw new RuleError('timer_already_running');
  await saveChanges(session, [buildPutChange(await buildNewTimer(session, target))]);
}

/** A screen can still show a timer that a first tap, or another phone, has just changed. */
async function readCurrentTimer(session: Session, shownTimer: TimeEntry): Promise<TimeEntry> {
  const timer = await getRunningTimer(session);
  if (timer?.id !== shownTimer.id) throw new RuleError('timer_not_running');
  return timer;
}

export async function toggleTimerPause(session: Session, shownTimer: TimeEntry): Promise<void> {
  const timer = await readCurrentTimer(session, shownTimer);
  if (!timer.pausedAt !== !shownTimer.pausedAt) return;
  const now = session.device.getNow();
  const change = buildPutChange(timer.pausedAt ? resumeTimer(timer, now) : pauseTimer(timer, now));
  await saveChanges(session, [{ ...change, replacesRejected: true }]);
}

/**
 * The entry that a Stop would book now. It is null if the user must confirm or correct the end
 * first, in the route TimeEntryEditor: after more than 12 hours, or when a rule refuses it.
 */
export async function planTimerStop(session: Session, timer: TimeEntry): Promise<Stopped | null> {
  const entry = stopTimer(timer, getTimerEnd(timer, session.device.getNow()));
  const violation = findViolationAfterSplit(entry, await readRuleContext(session, entry));
  return violation || needsEndConfirmation(entry) ? null : entry;
}

/** Stops the timer now, and starts one for `nextTarget` at the same minute. Like `planTimerStop`, it can return null. */
export async function finishTimer(
  session: Session,
  shownTimer: TimeEntry,
  nextTarget?: TimerTarget,
): Promise<Stopped | null> {
  const timer = await readCurrentTimer(session, shownTimer);
  const entry = await planTimerStop(session, timer);
  if (!entry) return null;
  const changes = buildStopTimerChanges(session, timer, entry.end, await getTimeZone(session));
  if (nextTarget) changes.push(buildPutChange(await buildNewTimer(session, nextTarget, entry), timer.id));
  await saveChanges(session, changes);
  return entry;
}

/** Saves the form's entry, split at midnight. Online it rejects with the server's refusal. */
export async function saveTimeEntry(
  session: Session,
  entry: Stopped,
  replacesRejected: boolean,
): Promise<void> {
  const changes = buildSplitChanges(session, entry, await getTimeZone(session));
  await saveChangesAndWait(
    session,
    changes.map((change) => ({ ...change, replacesRejected })),
  );
}

export function deleteTimeEntry(session: Session, id: string): Promise<void> {
  const request = { method: 'DELETE', path: `/time-entries/${id}` } as const;
  return saveChanges(session, [{ entity: 'time_entry', id, record: null, request, replacesRejected: true }]);
}
