import type { Session } from '@/session/session';
import { discardUnsentRecord, retryRejectedRecord, saveChanges } from '@/sync/save';
import type { ChangeOf } from '@/sync/types';

import type { PreparedFile } from './prepare-file';

/** The client or thread lets the phone purge the file with it. */
export type FileParent =
  | { clientId: string; docId?: string }
  | { threadId: string; messageId: string }
  | { vehicleBookingId: string };

function getParentField(parent: FileParent): [name: string, id: string] {
  if ('messageId' in parent) return ['messageId', parent.messageId];
  if ('vehicleBookingId' in parent) return ['vehicleBookingId', parent.vehicleBookingId];
  return parent.docId ? ['docId', parent.docId] : ['clientId', parent.clientId];
}

/** Save it after the change that adds `file.id` to the entry's or message's `fileIds`. */
export function buildUploadChange(
  session: Session,
  file: PreparedFile,
  parent: FileParent,
): ChangeOf<'file_asset'> {
  const [parentFieldName, parentId] = getParentField(parent);
  return {
    entity: 'file_asset',
    id: file.id,
    record: {
      ...file,
      ...parent,
      storageKey: '',
      sha256: '',
      uploadedBy: session.userId,
      createdAt: session.device.getNow().toISOString(),
      uploadState: 'queued',
    },
    request: {
      method: 'UPLOAD',
      path: '/files',
      fields: { id: file.id, [parentFieldName]: parentId, name: file.name },
      fileName: file.name,
      mimeType: file.mime,
    },
    dependsOn: [parentId],
  };
}

export function queueUploads(session: Session, files: PreparedFile[], parent: FileParent): Promise<void> {
  return saveChanges(
    session,
    files.map((file) => buildUploadChange(session, file, parent)),
  );
}

export async function retryUpload(session: Session, fileId: string): Promise<void> {
  await retryRejectedRecord(session, fileId);
  await session.sync.sendUploads();
}

/** Drops a prepared or queued file. The server deletes an uploaded attachment once its draft no longer lists it. */
export function discardAttachment(session: Session, fileId: string): Promise<void> {
  return discardUnsentRecord(session, fileId);
}

/** For a file of a client or a booking. The request is sent even for a queued file, whose upload may have arrived. */
export async function deleteFile(session: Session, fileId: string): Promise<void> {
  await discardUnsentRecord(session, fileId);
  await saveChanges(session, [
    {
      entity: 'file_asset',
      id: fileId,
      record: null,
      request: { method: 'DELETE', path: `/files/${fileId}` },
    },
  ]);
}
