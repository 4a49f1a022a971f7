import type { Notice, NoticeInput } from '@/api/schema';
import { getRecord } from '@/database/read-records';
import type { Session } from '@/session/session';
import { saveChanges } from '@/sync/save';

export function buildNewNotice(session: Session, orgId: string): Notice {
  return {
    id: session.device.generateId(),
    orgId,
    authorId: session.userId,
    title: '',
    body: '',
    pinned: false,
    publishedAt: session.device.getNow().toISOString(),
    readBy: [session.userId],
    revision: 0,
  };
}

export function saveNotice(session: Session, notice: Notice, replacesRejected = false): Promise<void> {
  const { id, title, pinned, revision } = notice;
  const body: NoticeInput = { title, body: notice.body, pinned, revision };
  return saveChanges(session, [
    {
      entity: 'notice',
      id,
      record: notice,
      request: { method: 'PUT', path: `/notices/${id}`, body },
      replacesRejected,
    },
  ]);
}

export function withdrawNotice(session: Session, id: string): Promise<void> {
  return saveChanges(session, [
    {
      entity: 'notice',
      id,
      record: null,
      request: { method: 'DELETE', path: `/notices/${id}` },
      // Otherwise the withdrawal would wait behind a rejected edit.
      replacesRejected: true,
    },
  ]);
}

/** Does nothing if the user has already read the notice. */
export async function markNoticeRead(session: Session, id: string): Promise<void> {
  const notice = await getRecord(session.database, 'notice', id);
  if (!notice || notice.readBy.includes(session.userId)) return;
  await saveChanges(session, [
    {
      entity: 'notice',
      id,
      record: { ...notice, readBy: [...notice.readBy, session.userId] },
      request: { method: 'POST', path: `/notices/${id}/read` },
    },
  ]);
}
