import { buildThread, TEST_COLLEAGUE, TEST_THREAD_ID } from '@/testing/messages-builders';
import { createTestDevice } from '@/testing/test-device';
import { createTestSession } from '@/testing/test-session';

import ruleCases from '../../../server/testdata/rules/direct-thread-id.json';
import { deriveDirectThreadId, getDirectThreadId } from './direct-thread';

describe('deriveDirectThreadId', () => {
  it.each(ruleCases)('matches the server: $name', async ({ firstUserId, secondUserId, expectedId }) => {
    expect(await deriveDirectThreadId(createTestDevice(), firstUserId, secondUserId)).toBe(expectedId);
  });
});

describe('getDirectThreadId', () => {
  it('reuses the direct thread and not a group of the same two users', async () => {
    const group = buildThread({ id: 'group', kind: 'group', title: 'Team North' });
    const session = await createTestSession({ records: { thread: [group, buildThread()] } });

    expect(await getDirectThreadId(session, TEST_COLLEAGUE.id)).toBe(TEST_THREAD_ID);
  });
});
