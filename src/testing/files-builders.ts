import { randomUUID } from 'node:crypto';

import type { Contact, FileAsset } from '@/api/schema';

import { TEST_USER_ID } from './builders';
import { TEST_NOW } from './test-device';

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    name: 'Selin Özdemir',
    relation: 'Mutter',
    revision: 1,
    ...overrides,
  };
}

export function buildFile(overrides: Partial<FileAsset> = {}): FileAsset {
  return {
    id: randomUUID(),
    name: 'Zeugnis.pdf',
    storageKey: 'key',
    mime: 'application/pdf',
    sizeBytes: 2048,
    sha256: '0'.repeat(64),
    uploadedBy: TEST_USER_ID,
    createdAt: TEST_NOW,
    uploadState: 'done',
    ...overrides,
  };
}
