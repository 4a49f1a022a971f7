import type { Contact, ContactInput } from '@/api/schema';
import type { Session } from '@/session/session';
import { discardUnsentRecord, saveChanges } from '@/sync/save';

export function saveContact(session: Session, contact: Contact, replacesRejected: boolean): Promise<void> {
  const { id, ...body } = contact;
  const request = { method: 'PUT', path: `/contacts/${id}`, body: body satisfies ContactInput } as const;
  return saveChanges(session, [{ entity: 'contact', id, record: contact, request, replacesRejected }]);
}

export async function deleteContact(session: Session, id: string, isRejected: boolean): Promise<void> {
  // A rejected edit would hold the deletion back.
  if (isRejected) await discardUnsentRecord(session, id);
  await saveChanges(session, [
    { entity: 'contact', id, record: null, request: { method: 'DELETE', path: `/contacts/${id}` } },
  ]);
}
