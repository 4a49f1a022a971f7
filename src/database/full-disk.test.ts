import { getRecord } from '@/database/read-records';
import { saveChanges } from '@/sync/save';
import { buildOutboxChange } from '@/testing/outbox-builders';
import { createTestSession, type TestSession } from '@/testing/test-session';

const LONG_TITLE = 'a'.repeat(100_000);

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession();
  await saveChanges(session, [buildOutboxChange({ title: 'Saved' })]);
  // SQLite raises the limit to the database's current size.
  await session.database.query('PRAGMA max_page_count = 1');
});

const saveLongTitle = () => saveChanges(session, [buildOutboxChange({ title: LONG_TITLE })]);

it('reports a full disk with its own code', async () => {
  await expect(saveLongTitle()).rejects.toMatchObject({ code: 'storage_full' });
});

it('keeps the last saved version', async () => {
  await saveLongTitle().catch(() => undefined);

  expect((await getRecord(session.database, 'task', 'task-1'))?.title).toBe('Saved');
});

it('saves again once there is space', async () => {
  await saveLongTitle().catch(() => undefined);
  await session.database.query('PRAGMA max_page_count = 100000');

  await saveLongTitle();

  expect((await getRecord(session.database, 'task', 'task-1'))?.title).toBe(LONG_TITLE);
});
