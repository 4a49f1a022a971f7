import type { TimeEntry } from '@/api/schema';
import { getRecord, getServerRevision } from '@/database/read-records';
import { findCurrentAssignment } from '@/features/calendar/current-assignment';
import { addDocumentationIds, getRunningTimer, getTimeZone } from '@/features/time/reads';
import { getDay, getInstant, truncateToMinute } from '@/lib/dates';
import type { Session } from '@/session/session';
import { listUnsentRecords, type UnsentRecordOf } from '@/sync/outbox-items';

import { listLinkedTimeEntries, readSignatures } from '../queries';
import { addBookedEnd, createDraft, isOwnDraft, toDraft, type Draft } from '../rules/draft';

export interface EditorTarget {
  id?: string;
  clientId?: string;
  assignmentId?: string;
  timeEntryId?: string;
}

export interface EditorStart {
  draft: Draft;
  /** The draft as the phone has stored it. It is null for a new entry. */
  savedDraft: Draft | null;
  /** The draft is a change that the server rejected, which the first save replaces. */
  isRejected: boolean;
}

/** Resolves to null if the user has nothing to edit under `target`. */
export async function readEditorStart(session: Session, target: EditorTarget): Promise<EditorStart | null> {
  if (target.id) return (await readRejectedStart(session, target.id)) ?? readDraftStart(session, target.id);

  const timeEntry = await findSourceTimeEntry(session, target);
  const linkedStart = timeEntry?.docId ? await readEditorStart(session, { id: timeEntry.docId }) : null;
  if (linkedStart) return linkedStart;

  const clientId = timeEntry?.clientId ?? target.clientId;
  if (!clientId) return null;
  const occurredAt = timeEntry?.start ?? (await getDefaultStart(session, clientId));
  const search = { userId: session.userId, clientId, instant: occurredAt };
  const draft = createDraft({
    id: session.device.generateId(),
    clientId,
    authorId: session.userId,
    occurredAt,
    endedAt: timeEntry?.end,
    assignmentId:
      target.assignmentId ??
      timeEntry?.assignmentId ??
      (await findCurrentAssignment(session.database, search))?.id,
  });
  return { draft, savedDraft: null, isRejected: false };
}

async function readRejectedStart({ database }: Session, id: string): Promise<EditorStart | null> {
  const unsent = (await listUnsentRecords(database)).find(
    (candidate): candidate is UnsentRecordOf<'documentation'> =>
      candidate.id === id && candidate.entity === 'documentation',
  );
  if (!unsent?.rejection || unsent.isDeletion || !unsent.record) return null;
  const revision = (await getServerRevision(database, 'documentation', id)) ?? 0;
  const draft = { ...toDraft(unsent.record), revision };
  return { draft, savedDraft: draft, isRejected: true };
}

async function readDraftStart(session: Session, id: string): Promise<EditorStart | null> {
  const entry = await getRecord(session.database, 'documentation', id);
  if (!entry || !isOwnDraft(entry, session.userId)) return null;
  const savedDraft = toDraft(entry);
  const { valid } = await readSignatures(session.database, id);
  // Adding the end would void a signature.
  const draft =
    valid.length > 0
      ? savedDraft
      : addBookedEnd(savedDraft, await listLinkedTimeEntries(session, savedDraft));
  return { draft, savedDraft, isRejected: false };
}

/** The time entry that the editor was opened from, or else the client's running timer. */
async function findSourceTimeEntry(session: Session, target: EditorTarget): Promise<TimeEntry | undefined> {
  const timeEntry = target.timeEntryId
    ? await getRecord(session.database, 'time_entry', target.timeEntryId)
    : null;
  if (timeEntry) return (await addDocumentationIds(session, [timeEntry]))[0];
  const timer = await getRunningTimer(session);
  return timer && timer.clientId === target.clientId ? timer : undefined;
}

/** A closed client takes documentation up to its closing day. */
async function getDefaultStart(session: Session, clientId: string): Promise<string> {
  const now = truncateToMinute(session.device.getNow());
  const closedOn = (await getRecord(session.database, 'client', clientId))?.closedOn;
  const timeZone = await getTimeZone(session);
  return (
    closedOn && closedOn < getDay(now, timeZone) ? getInstant(closedOn, '12:00', timeZone) : now
  ).toISOString();
}
