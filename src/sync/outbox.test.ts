import { getRecord } from '@/database/read-records';
import {
  acceptTaskWrites,
  buildOutboxChange,
  buildOutboxTask,
  listTaskWrites,
} from '@/testing/outbox-builders';
import { createProblemResponse } from '@/testing/test-network';
import { createTestSession, storeTestRecords, type TestSession } from '@/testing/test-session';

import { countUnsentRecords, listUnsentRecords } from './outbox-items';
import { discardUnsentRecord, retryRejectedRecord, saveChanges, saveChangesAndWait } from './save';

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession();
});

const listSentBodies = () => listTaskWrites(session.device.network).map((request) => request.body);
const getTask = () => getRecord(session.database, 'task', 'task-1');

async function sendSuccessfully(): Promise<void> {
  acceptTaskWrites(session.device.network);
  await session.sync.sendRequests();
}

async function sendIntoRevisionConflict(): Promise<void> {
  await saveChanges(session, [buildOutboxChange({ title: 'Mine', revision: 3 })]);
  await storeTestRecords(session, { task: [buildOutboxTask({ title: 'Theirs', revision: 4 })] });
  session.device.network.respond('PUT', () => createProblemResponse(409, 'revision_conflict'));
  await session.sync.sendRequests();
}

describe('saveChanges', () => {
  it('shows the record as pending', async () => {
    await saveChanges(session, [buildOutboxChange()]);

    expect(await getTask()).toMatchObject({ title: 'First title', isPending: true });
  });

  it('sends ten unsent saves of one record as one request', async () => {
    for (let count = 1; count <= 10; count++)
      await saveChanges(session, [buildOutboxChange({ title: `Save ${count}` })]);

    await sendSuccessfully();

    expect(listSentBodies()).toEqual([{ title: 'Save 10', revision: 0 }]);
  });

  it('does not merge across a dependent item', async () => {
    await saveChanges(session, [buildOutboxChange({ title: 'Before' })]);
    await saveChanges(session, [
      buildOutboxChange({ id: 'task-2', title: 'Dependent' }, { dependsOn: ['task-1'] }),
    ]);
    await saveChanges(session, [buildOutboxChange({ title: 'After' })]);

    await sendSuccessfully();

    expect(listSentBodies().map((body) => body.title)).toEqual(['Before', 'Dependent', 'After']);
  });

  it('keeps a pending edit above a newer server record', async () => {
    await saveChanges(session, [buildOutboxChange({ title: 'Mine', revision: 3 })]);

    await storeTestRecords(session, { task: [buildOutboxTask({ title: 'Theirs', revision: 4 })] });

    expect((await getTask())?.title).toBe('Mine');
  });
});

describe('replayOutbox', () => {
  it('replays an unanswered create unchanged and sends the edit after it', async () => {
    await saveChanges(session, [buildOutboxChange({ title: 'Created' })]);
    await expect(session.sync.sendRequests()).rejects.toThrow();
    await saveChanges(session, [buildOutboxChange({ title: 'Edited' })]);

    await sendSuccessfully();

    const [unanswered, replay, edit] = listTaskWrites(session.device.network);
    expect(replay).toEqual(unanswered);
    expect(edit?.body).toEqual({ title: 'Edited', revision: 1 });
  });

  it("advances the revision past the phone's own writes only", async () => {
    await saveChanges(session, [buildOutboxChange({ revision: 3 })]);
    await sendSuccessfully();
    await storeTestRecords(session, { task: [buildOutboxTask({ title: 'Theirs', revision: 5 })] });

    await saveChanges(session, [buildOutboxChange({ revision: 3 })]);
    await sendSuccessfully();

    expect(listSentBodies()[1]?.revision).toBe(4);
  });

  it.each([408, 429, 500, 503])('keeps the item pending after status %d', async (status) => {
    session.device.network.respond('PUT', () => createProblemResponse(status, 'failure'));
    await saveChanges(session, [buildOutboxChange()]);

    await expect(session.sync.sendRequests()).rejects.toThrow();

    expect(await countUnsentRecords(session.database)).toEqual({ unsentCount: 1, rejectedCount: 0 });
  });

  it("keeps the item pending after a captive portal's page", async () => {
    session.device.network.respond('PUT', () => ({
      status: 403,
      body: '<html>Log in to the hotel network</html>',
    }));
    await saveChanges(session, [buildOutboxChange()]);

    await expect(session.sync.sendRequests()).rejects.toThrow();

    expect(await countUnsentRecords(session.database)).toEqual({ unsentCount: 1, rejectedCount: 0 });
  });

  it('holds back only the items that depend on a rejected one', async () => {
    acceptTaskWrites(session.device.network);
    session.device.network.respond('PUT /tasks/task-1', () => createProblemResponse(422, 'invalid_request'));
    await saveChanges(session, [
      buildOutboxChange(),
      buildOutboxChange({ id: 'dependent' }, { dependsOn: ['task-1'] }),
      buildOutboxChange({ id: 'independent' }),
    ]);

    await session.sync.sendRequests();

    expect((await listUnsentRecords(session.database)).map((unsent) => unsent.id)).toEqual([
      'task-1',
      'dependent',
    ]);
  });

  it('delivers the requests behind a refused photo', async () => {
    await session.files.write('photo', new Uint8Array([1]));
    const upload = {
      method: 'UPLOAD',
      path: '/files',
      fields: {},
      fileName: 'photo.jpg',
      mimeType: 'image/jpeg',
    } as const;
    await saveChanges(session, [
      buildOutboxChange({ id: 'photo' }, { request: upload }),
      buildOutboxChange(),
      buildOutboxChange({ id: 'task-2' }),
    ]);
    session.device.network.respond('POST /files', () => createProblemResponse(422, 'unsupported_file_type'));

    await session.sync.sendUploads();
    await sendSuccessfully();

    expect(await listUnsentRecords(session.database)).toMatchObject([
      { id: 'photo', rejection: { code: 'unsupported_file_type' } },
    ]);
  });
});

describe('a rejected change', () => {
  beforeEach(sendIntoRevisionConflict);

  it("gives way to the server's version", async () => {
    expect((await getTask())?.title).toBe('Theirs');
  });

  it('keeps what the user typed', async () => {
    expect(await listUnsentRecords(session.database)).toMatchObject([{ record: { title: 'Mine' } }]);
  });

  it("is not forced over the server's version by a later autosave", async () => {
    await saveChanges(session, [buildOutboxChange({ title: 'Mine, longer', revision: 3 })]);

    await sendSuccessfully();

    expect(await listUnsentRecords(session.database)).toMatchObject([{ record: { title: 'Mine, longer' } }]);
  });

  it("is replaced by an edit on the server's revision", async () => {
    await saveChanges(session, [
      buildOutboxChange({ title: 'Merged', revision: 3 }, { replacesRejected: true }),
    ]);

    await sendSuccessfully();

    expect(await getTask()).toMatchObject({ title: 'Merged', revision: 5 });
  });

  it("is retried on the server's revision", async () => {
    await retryRejectedRecord(session, 'task-1');

    await sendSuccessfully();

    expect(await getTask()).toMatchObject({ title: 'Mine', revision: 5 });
  });

  it('leaves the outbox when it is discarded', async () => {
    await discardUnsentRecord(session, 'task-1');

    expect(await listUnsentRecords(session.database)).toEqual([]);
  });
});

describe('saveChangesAndWait', () => {
  it('hands a refusal back to the form instead of keeping it', async () => {
    session.device.network.respond('PUT', () => createProblemResponse(409, 'vehicle_unavailable'));

    await expect(saveChangesAndWait(session, [buildOutboxChange()])).rejects.toMatchObject({
      code: 'vehicle_unavailable',
    });

    expect(await listUnsentRecords(session.database)).toEqual([]);
  });

  it('leaves an unanswered change pending', async () => {
    expect(await saveChangesAndWait(session, [buildOutboxChange()])).toBe('pending');
  });
});
