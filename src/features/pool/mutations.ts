import { getData } from '@/api/client';
import { isRefusal } from '@/api/errors';
import type { Assignment, ReleaseInput } from '@/api/schema';
import type { Session } from '@/session/session';
import { saveChanges, storeServerRecords } from '@/sync/save';

function queueVerb(session: Session, verb: string, record: Assignment, body?: object): Promise<void> {
  const request = { method: 'POST', path: `/assignments/${record.id}/${verb}`, body } as const;
  return saveChanges(session, [{ entity: 'assignment', id: record.id, record, request }]);
}

export function releaseAssignment(
  session: Session,
  assignment: Assignment,
  input: ReleaseInput,
): Promise<void> {
  const release = { ...input, status: 'pooled', poolCause: 'released', releasedBy: session.userId } as const;
  const record = { ...assignment, ownerId: undefined, coverRecipientId: undefined, ...release };
  return queueVerb(session, 'release', record, input);
}

export function takeBackAssignment(session: Session, assignment: Assignment): Promise<void> {
  const { releasedBy, poolCause, poolReason, coverRecipientId, ...remainingFields } = assignment;
  return queueVerb(session, 'take-back', {
    ...remainingFields,
    status: 'scheduled',
    ownerId: session.userId,
  });
}

export function declineAssignment(session: Session, assignment: Assignment): Promise<void> {
  return queueVerb(session, 'decline', { ...assignment, coverRecipientId: undefined });
}

/** Online only. After a refusal it pulls first, so that the screens show who or what came between. */
async function changeOwner(
  session: Session,
  sendRequest: () => Promise<{ data?: Assignment }>,
): Promise<void> {
  // An unsent absence or release decides the answer, so it has to arrive first.
  await session.sync.sendRequests();
  try {
    await storeServerRecords(session, 'assignment', [await getData(sendRequest())]);
  } catch (error) {
    if (isRefusal(error)) await session.sync.syncNow().catch(() => undefined);
    throw error;
  }
}

export function acceptAssignment(session: Session, id: string): Promise<void> {
  return changeOwner(session, () =>
    session.api.POST('/assignments/{id}/accept', { params: { path: { id } } }),
  );
}

/** With `onlyIfPooled` it refuses to take the assignment from a colleague who has just accepted it. */
export function assignAssignment(
  session: Session,
  id: string,
  ownerId: string,
  onlyIfPooled: boolean,
): Promise<void> {
  return changeOwner(session, () =>
    session.api.POST('/assignments/{id}/assign', {
      params: { path: { id } },
      body: { ownerId, onlyIfPooled },
    }),
  );
}
