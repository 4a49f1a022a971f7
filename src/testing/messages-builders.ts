import { randomUUID } from 'node:crypto';

import type { Alert, Message, Notice, Thread } from '@/api/schema';

import { buildUser, TEST_ORG_ID, TEST_USER_ID } from './builders';
import { TEST_NOW } from './test-device';

export const TEST_COLLEAGUE = buildUser({
  id: '00000000-0000-4000-8000-0000000000c1',
  displayName: 'Marek Hoffmann',
  role: 'coordinator',
});
export const TEST_THREAD_ID = '00000000-0000-4000-8000-0000000000d1';

/** The direct thread of the test user and TEST_COLLEAGUE. */
export function buildThread(overrides: Partial<Thread> = {}, readSequence = 0): Thread {
  const memberIds = overrides.memberIds ?? [TEST_USER_ID, TEST_COLLEAGUE.id];
  return {
    id: TEST_THREAD_ID,
    kind: 'direct',
    memberIds,
    readPositions: memberIds.map((userId) => ({ userId, joinedSequence: 0, readSequence })),
    lastMessageAt: TEST_NOW,
    revision: 1,
    ...overrides,
  };
}

/** A message from TEST_COLLEAGUE that names a client. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    threadId: TEST_THREAD_ID,
    sequence: 1,
    senderId: TEST_COLLEAGUE.id,
    text: 'Mia Özdemir is ill today',
    fileIds: [],
    sentAt: TEST_NOW,
    readBy: [],
    ...overrides,
  };
}

export function buildNotice(overrides: Partial<Notice> = {}): Notice {
  return {
    id: randomUUID(),
    orgId: TEST_ORG_ID,
    authorId: TEST_COLLEAGUE.id,
    title: 'Case conference for Mia Özdemir',
    body: 'Friday at nine in room 2.',
    pinned: false,
    publishedAt: TEST_NOW,
    readBy: [],
    revision: 1,
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: randomUUID(),
    userId: TEST_USER_ID,
    kind: 'cover_requested',
    entity: 'assignment',
    recordId: randomUUID(),
    createdAt: TEST_NOW,
    ...overrides,
  };
}
