import type { Signature, SignatureInput } from '@/api/schema';
import type { Queryable } from '@/database/database';
import { getRecord } from '@/database/read-records';
import type { ChangeOf } from '@/sync/types';

import { readSignatures } from './queries';
import { toInput, toPendingRecord, type Draft } from './rules/draft';
import { listVoidedByChange, pickSignedValues } from './rules/signature-scope';

/** `savedDraft` is what the signatures were last checked against. `addedSignatureId` is saved right behind this change. */
export async function buildDraftChange(
  source: Queryable,
  draft: Draft,
  savedDraft: Draft | null,
  addedSignatureId?: string,
): Promise<ChangeOf<'documentation'>> {
  const { valid } = await readSignatures(source, draft.id);
  const voided = listVoidedByChange(valid, savedDraft ?? draft, draft);
  const signatureIds = valid
    .filter((signature) => !voided.includes(signature))
    .map((signature) => signature.id);
  if (addedSignatureId) signatureIds.push(addedSignatureId);
  return {
    entity: 'documentation',
    id: draft.id,
    record: toPendingRecord(draft, signatureIds, await getRecord(source, 'documentation', draft.id)),
    request: { method: 'PUT', path: `/documentation/${draft.id}`, body: toInput(draft) },
    dependsOn: [draft.assignmentId],
  };
}

export function buildSignatureChange(signature: Signature, draft: Draft): ChangeOf<'signature'> {
  const { id, docId, signerName, signerRole, svgPath, signedAt, signatureScope } = signature;
  const signedValues = pickSignedValues(draft, signatureScope);
  const body: SignatureInput = {
    docId,
    signerName,
    signerRole,
    svgPath,
    signedAt,
    signatureScope,
    signedValues,
  };
  return {
    entity: 'signature',
    id,
    record: signature,
    request: { method: 'PUT', path: `/signatures/${id}`, body },
    dependsOn: [docId],
  };
}
