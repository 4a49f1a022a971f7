import fc from 'fast-check';

import { TEST_USER_ID } from '@/testing/builders';
import { buildMessage, buildThread, TEST_COLLEAGUE, TEST_THREAD_ID } from '@/testing/messages-builders';
import { createTestSession, storeTestRecords } from '@/testing/test-session';

import { markThreadRead, sendMessage } from './mutations';
import { listMessagePage, listThreadSummaries } from './read-messages';

describe('listThreadSummaries', () => {
  it('counts the colleagues’ messages after the read position', async () => {
    const property = fc.asyncProperty(fc.array(fc.boolean()), fc.nat(10), async (ownFlags, readSequence) => {
      const messages = ownFlags.map((isOwn, index) =>
        buildMessage({ sequence: index + 1, senderId: isOwn ? TEST_USER_ID : TEST_COLLEAGUE.id }),
      );
      const records = { thread: [buildThread({}, readSequence)], message: messages };
      const { database } = await createTestSession({ records });

      const [summary] = await listThreadSummaries(database, TEST_USER_ID);

      expect(summary?.unreadCount).toBe(ownFlags.slice(readSequence).filter((isOwn) => !isOwn).length);
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });

  it('counts nothing after a receipt that is not sent yet', async () => {
    const session = await createTestSession({
      records: { thread: [buildThread()], message: [buildMessage()] },
    });

    await markThreadRead(session, TEST_THREAD_ID, 1);

    expect(await listThreadSummaries(session.database, TEST_USER_ID)).toMatchObject([{ unreadCount: 0 }]);
  });
});

describe('listMessagePage', () => {
  it('pages by sequence, with the unsent messages on the first page only', async () => {
    const messages = [2, 10, 1].map((sequence) => buildMessage({ sequence, text: `Sent ${sequence}` }));
    const session = await createTestSession({ records: { thread: [buildThread()], message: messages } });
    await sendMessage(session, buildThread(), 'Unsent 1');
    await sendMessage(session, buildThread(), 'Unsent 2');

    const firstPage = await listMessagePage(session.database, TEST_THREAD_ID, null, 2);
    const secondPage = await listMessagePage(session.database, TEST_THREAD_ID, 2, 2);

    expect(firstPage.map((message) => message.text)).toEqual(['Unsent 2', 'Unsent 1', 'Sent 10', 'Sent 2']);
    expect(secondPage.map((message) => message.text)).toEqual(['Sent 1']);
  });

  it('lists a message once when a pull delivers it before its lost answer is replayed', async () => {
    const session = await createTestSession({ records: { thread: [buildThread()] } });
    await sendMessage(session, buildThread(), 'Hello');
    const [unsent] = await listMessagePage(session.database, TEST_THREAD_ID, null, 10);

    await storeTestRecords(session, { message: [buildMessage({ id: unsent?.id })] });

    expect(await listMessagePage(session.database, TEST_THREAD_ID, null, 10)).toMatchObject([
      { isUnsent: false },
    ]);
  });
});
