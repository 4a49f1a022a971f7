import type { Signature, SignatureScope, SignedValues } from '@/api/schema';
import type { Cached } from '@/database/read-records';

import { sanitiseBodyHtml } from './body-html';

/** The server stores whole seconds. */
function getEpochSeconds(timestamp: string | undefined): number | undefined {
  return timestamp === undefined ? undefined : Math.floor(Date.parse(timestamp) / 1000);
}

function serialiseCoveredValues(values: SignedValues, scope: SignatureScope): string {
  const attendance = [values.type, getEpochSeconds(values.occurredAt), getEpochSeconds(values.endedAt)];
  if (scope === 'attendance') return JSON.stringify(attendance);
  const fileIds = [...(values.fileIds ?? [])].sort();
  return JSON.stringify([
    ...attendance,
    values.participants,
    sanitiseBodyHtml(values.bodyHtml ?? ''),
    fileIds,
  ]);
}

/** Whether a signature of `scope` that covers `signed` covers `current` too. Client and author never change. */
export function matchesInScope(signed: SignedValues, current: SignedValues, scope: SignatureScope): boolean {
  return serialiseCoveredValues(signed, scope) === serialiseCoveredValues(current, scope);
}

/** The server voids a signature when the change arrives. Until then the entry's pending record leaves it out. */
export function isValidSignature(signature: Signature, entry: Cached<'documentation'> | null): boolean {
  return !signature.voidedAt && (!entry?.isPending || entry.signatureIds.includes(signature.id));
}

export function listVoidedByChange(
  validSignatures: Signature[],
  before: SignedValues,
  after: SignedValues,
): Signature[] {
  return validSignatures.filter((signature) => !matchesInScope(before, after, signature.signatureScope));
}

export function pickSignedValues(values: SignedValues, scope: SignatureScope): SignedValues {
  const { clientId, authorId, type, occurredAt, endedAt, participants, bodyHtml, fileIds } = values;
  const attendance = { clientId, authorId, type, occurredAt, endedAt };
  return scope === 'attendance' ? attendance : { ...attendance, participants, bodyHtml, fileIds };
}
