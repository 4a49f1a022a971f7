import { randomUUID } from 'node:crypto';

import type { Documentation, Signature } from '@/api/schema';

import { TEST_USER_ID } from './builders';

/** A draft of a home visit on the day of TEST_NOW, from 10:00 to 11:30 in Berlin. */
export function buildDocumentation(overrides: Partial<Documentation> = {}): Documentation {
  return {
    id: randomUUID(),
    clientId: 'client',
    authorId: TEST_USER_ID,
    type: 'home_visit',
    occurredAt: '2027-01-14T09:00:00Z',
    endedAt: '2027-01-14T10:30:00Z',
    participants: 'Selin Özdemir',
    bodyHtml: '<p>Der Morgenplan hängt am Kühlschrank.</p>',
    fileIds: [],
    status: 'draft',
    signatureIds: [],
    inheritedSignatureIds: [],
    version: 1,
    confidential: false,
    childProtectionConcern: false,
    revision: 1,
    ...overrides,
  };
}

export function buildSignature(entry: Documentation, overrides: Partial<Signature> = {}): Signature {
  return {
    id: randomUUID(),
    docId: entry.id,
    clientId: entry.clientId,
    signerName: 'Selin Özdemir',
    signerRole: 'parent',
    svgPath: 'M40 200 L120 80 L420 150',
    signedAt: '2027-01-14T10:30:00Z',
    signatureScope: 'attendance',
    ...overrides,
  };
}
