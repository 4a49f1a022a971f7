import type { Contact, FileAsset, SyncPage } from '@/api/schema';
import { getRecord, listRecords } from '@/database/read-records';
import { buildClient, buildSyncPage, TEST_USER_ID } from '@/testing/builders';
import { buildOutboxChange, buildOutboxTask } from '@/testing/outbox-builders';
import { TEST_NOW } from '@/testing/test-device';
import { createJsonResponse, createProblemResponse } from '@/testing/test-network';
import { createTestSession, type TestSession } from '@/testing/test-session';
import { buildTimeEntry } from '@/testing/time-builders';

import { countUnsentRecords } from './outbox-items';
import { pullChanges } from './pull';
import { purgeExpiredClients } from './purge';
import { saveChanges } from './save';

const client = buildClient();
const contact: Contact = {
  id: 'contact',
  clientId: client.id,
  name: 'Selin',
  relation: 'Mutter',
  revision: 1,
};
const file = { id: 'file', clientId: client.id, createdAt: TEST_NOW } as FileAsset;

function pullPage(session: TestSession, page: Partial<SyncPage>): Promise<void> {
  session.device.network.respond('GET /sync', () => createJsonResponse(buildSyncPage(page)));
  return pullChanges(session);
}

describe('pullChanges', () => {
  it('purges an unlisted client with its contacts and files', async () => {
    const session = await createTestSession({
      records: { client: [client], contact: [contact], file_asset: [file] },
    });
    await session.files.write('file.thumbnail', new Uint8Array([1]));

    await pullPage(session, { clientIds: [] });

    expect(await session.database.query('SELECT id FROM records WHERE client_id IS NOT NULL')).toEqual([]);
    expect(await session.files.list()).toEqual([]);
  });

  it("keeps only the user's own time entries of a purged client", async () => {
    const entries = [TEST_USER_ID, 'colleague'].map((userId) =>
      buildTimeEntry('01-14 09:00', '01-14 10:00', { id: userId + '-entry', clientId: client.id, userId }),
    );
    const session = await createTestSession({ records: { time_entry: entries } });

    await pullPage(session, { clientIds: [] });

    expect(await listRecords(session.database, 'time_entry')).toMatchObject([{ userId: TEST_USER_ID }]);
  });

  it('keeps the unsent changes of a purged client', async () => {
    const session = await createTestSession({ records: { client: [client] } });
    await saveChanges(session, [buildOutboxChange({ clientId: client.id })]);

    await pullPage(session, { clientIds: [] });

    expect((await countUnsentRecords(session.database)).unsentCount).toBe(1);
  });

  it('reloads the cache and keeps the outbox when the cursor is invalid', async () => {
    const session = await createTestSession({
      records: { task: [buildOutboxTask({ id: 'lost-in-restore' })] },
    });
    await pullPage(session, { cursor: 'old' });
    await saveChanges(session, [buildOutboxChange()]);
    session.device.network.respond('GET /sync', ({ path }) =>
      path.includes('old')
        ? createProblemResponse(409, 'cursor_invalid')
        : createJsonResponse(buildSyncPage()),
    );

    await pullChanges(session);

    expect(await listRecords(session.database, 'task')).toMatchObject([{ id: 'task-1', isPending: true }]);
  });

  it('continues an interrupted first sync after its last stored page', async () => {
    const session = await createTestSession();
    session.device.network.respond('GET /sync', ({ path }) =>
      path.includes('page-2')
        ? createProblemResponse(503, 'unavailable')
        : createJsonResponse(buildSyncPage({ cursor: 'page-2', hasMore: true, remainingChannelCount: 1 })),
    );
    await expect(pullChanges(session)).rejects.toThrow();

    await pullPage(session, {});

    expect(session.device.network.requests.at(-1)?.path).toBe('/sync?cursor=page-2');
  });

  it("measures the difference from the server's clock", async () => {
    const session = await createTestSession({ now: '2027-01-15T11:00:00Z' });

    await pullPage(session, { serverTime: '2027-01-14T11:00:00Z' });

    expect(session.status.getState().clockOffsetMs).toBe(-24 * 60 * 60 * 1000);
  });
});

describe('purgeExpiredClients', () => {
  async function createSessionWithExpiredCover(): Promise<TestSession> {
    const session = await createTestSession({
      records: { client: [{ ...client, accessExpiresAt: TEST_NOW }], contact: [contact] },
    });
    await pullPage(session, { clientIds: [client.id] });
    await session.database.runTransaction((transaction) =>
      purgeExpiredClients(transaction, session.userId, new Date(TEST_NOW)),
    );
    return session;
  }

  it('deletes the file of a cover that has ended', async () => {
    const session = await createSessionWithExpiredCover();

    expect(await getRecord(session.database, 'contact', contact.id)).toBeNull();
  });

  it('leads to a reload if the server still lists the client', async () => {
    const session = await createSessionWithExpiredCover();

    await pullPage(session, { clientIds: [client.id] });

    expect(session.device.network.requests.at(-1)?.path).toBe('/sync');
  });
});
