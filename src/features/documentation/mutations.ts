import { downloadBytes, getData } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { ConcernAcknowledgementInput, Documentation, FinaliseInput, Signature } from '@/api/schema';
import { getRecord, listRecords } from '@/database/read-records';
import { PDF_MIME_TYPE } from '@/features/files/file-type';
import type { Session } from '@/session/session';
import { listOutboxItems } from '@/sync/outbox-items';
import { discardUnsentRecord, saveChanges, storeServerRecords } from '@/sync/save';

import { buildDraftChange } from './changes';
import { createCorrection, type Draft } from './rules/draft';
import { matchesInScope } from './rules/signature-scope';

export function voidSignature(session: Session, signature: Signature): Promise<void> {
  const record = { ...signature, voidedAt: session.device.getNow().toISOString() };
  const request = { method: 'POST', path: `/signatures/${signature.id}/void` } as const;
  return saveChanges(session, [{ entity: 'signature', id: signature.id, record, request }]);
}

/** The request is sent even for an unsent draft, whose creation may have arrived. */
export async function deleteDraft(session: Session, draft: Draft): Promise<void> {
  const signatures = await listRecords(session.database, 'signature', { parentId: draft.id });
  for (const id of [...signatures.map((signature) => signature.id), ...draft.fileIds, draft.id]) {
    await discardUnsentRecord(session, id);
  }
  const request = { method: 'DELETE', path: `/documentation/${draft.id}` } as const;
  await saveChanges(session, [{ entity: 'documentation', id: draft.id, record: null, request }]);
}

/** Saves the next version of `entry` as a draft, and resolves to its id. */
export async function startCorrection(
  session: Session,
  entry: Documentation,
  correctionReason: string,
): Promise<string> {
  const draft = createCorrection(entry, {
    id: session.device.generateId(),
    authorId: session.userId,
    correctionReason,
  });
  await saveChanges(session, [await buildDraftChange(session.database, draft, null)]);
  return draft.id;
}

/** Moves the text of a draft that was finalised elsewhere into a correction, and resolves to the correction's id. */
export async function moveDraftToCorrection(
  session: Session,
  draft: Draft,
  finalEntry: Documentation,
  correctionReason: string,
): Promise<string> {
  const { type, occurredAt, endedAt, participants, bodyHtml, concernSummary } = draft;
  const confidential = draft.confidential || finalEntry.confidential;
  const values = {
    ...finalEntry,
    type,
    occurredAt,
    endedAt,
    participants,
    bodyHtml,
    concernSummary,
    confidential,
  };
  const correctionId = await startCorrection(session, values, correctionReason);
  await discardUnsentRecord(session, draft.id);
  return correctionId;
}

export function acknowledgeConcern(session: Session, entry: Documentation): Promise<void> {
  const body: ConcernAcknowledgementInput = { concernSummary: entry.concernSummary ?? '' };
  const concernAcknowledgedAt = session.device.getNow().toISOString();
  return saveChanges(session, [
    {
      entity: 'documentation',
      id: entry.id,
      record: { ...entry, concernAcknowledgedAt, concernAcknowledgedBy: session.userId },
      request: { method: 'POST', path: `/documentation/${entry.id}/acknowledge-concern`, body },
    },
  ]);
}

export async function finaliseEntry(session: Session, id: string, body: FinaliseInput): Promise<void> {
  const entry = await getData(
    session.api.POST('/documentation/{id}/finalise', { params: { path: { id } }, body }),
  );
  await storeServerRecords(session, 'documentation', [entry]);
}

/** Sends the saved draft's changes and uploads, then finalises exactly what the editor shows. */
export async function finaliseDraft(session: Session, draft: Draft, signatureIds: string[]): Promise<void> {
  const relatedIds = [draft.id, ...signatureIds, ...draft.fileIds];
  const listRelatedItems = async () =>
    (await listOutboxItems(session.database)).filter((item) => relatedIds.includes(item.id));
  await session.sync.sendRequests();
  if ((await listRelatedItems()).some((item) => item.request.method === 'UPLOAD'))
    await session.sync.sendUploads();
  const rejection = (await listRelatedItems()).find((item) => item.rejection)?.rejection;
  if (rejection) throw new ApiError(rejection);

  // The cache also receives another phone's edits, so its revision counts only if it holds what the user saw.
  const stored = await getRecord(session.database, 'documentation', draft.id);
  if (
    !stored ||
    stored.isPending ||
    !matchesInScope(stored, draft, 'content') ||
    stored.confidential !== draft.confidential
  ) {
    throw new ApiError({
      status: 409,
      code: 'revision_conflict',
      detail: `documentation ${draft.id} differs from the editor's draft`,
    });
  }
  await finaliseEntry(session, draft.id, { revision: stored.revision, signatureIds, fileIds: draft.fileIds });
}

export async function shareEntryPdf(session: Session, id: string, fileName: string): Promise<void> {
  const bytes = await downloadBytes(session.send, `/documentation/${id}/pdf`, { mimeType: PDF_MIME_TYPE });
  await session.device.shareFile({ name: fileName, mimeType: PDF_MIME_TYPE, bytes });
}
