import type { Documentation } from '@/api/schema';
import { getRecord } from '@/database/read-records';
import { countUnsentRecords, listOutboxItems } from '@/sync/outbox-items';
import { buildDocumentation, buildSignature } from '@/testing/documentation-builders';
import { createJsonResponse, createProblemResponse } from '@/testing/test-network';
import {
  createTestSession,
  storeTestRecords,
  type RecordSet,
  type TestSession,
} from '@/testing/test-session';

import { deleteDraft, finaliseDraft, moveDraftToCorrection } from '../mutations';
import { readSignatures } from '../queries';
import { toDraft } from '../rules/draft';
import { createDraftWriter } from './draft-writer';
import { readEditorStart, type EditorTarget } from './editor-start';

const entry = buildDocumentation({ revision: 3 });

async function openWriter(session: TestSession, target: EditorTarget = { id: entry.id }) {
  return createDraftWriter(session, (await readEditorStart(session, target))!);
}

async function createTestWriter(records: RecordSet = {}) {
  const session = await createTestSession({ records: { documentation: [entry], ...records } });
  return { session, writer: await openWriter(session) };
}

/** Accepts only saves that name the server's revision. */
function serveDraft(session: TestSession, initial: Documentation) {
  let stored = initial;
  session.device.network.respond('PUT /documentation/', ({ body }) => {
    if (body.revision !== stored.revision) return createProblemResponse(409, 'revision_conflict');
    stored = { ...stored, ...body, revision: stored.revision + 1 };
    return createJsonResponse(stored);
  });
  return () => stored;
}

describe('createDraftWriter', () => {
  it('stores no entry that the user only looked at', async () => {
    const session = await createTestSession();

    await (await openWriter(session, { clientId: entry.clientId })).flushChanges();

    expect(await listOutboxItems(session.database)).toEqual([]);
  });

  it('merges ten saves into one request', async () => {
    const { session, writer } = await createTestWriter();

    for (let count = 1; count <= 10; count++) {
      writer.changeDraft({ bodyHtml: `<p>${count}</p>` });
      await writer.flushChanges();
    }

    expect(await listOutboxItems(session.database)).toMatchObject([
      { request: { body: { bodyHtml: '<p>10</p>', revision: 3 } } },
    ]);
  });

  it('voids on the phone only the signatures that cover the change', async () => {
    const [attendance, content] = [
      buildSignature(entry),
      buildSignature(entry, { signatureScope: 'content' }),
    ];
    const { session, writer } = await createTestWriter({ signature: [attendance, content] });

    writer.changeDraft({ bodyHtml: '<p>Neuer Text</p>' });
    await writer.saveDraft();

    expect(await readSignatures(session.database, entry.id)).toMatchObject({
      valid: [attendance],
      voided: [content],
    });
  });

  it('sends no text with an attendance signature', async () => {
    const { session, writer } = await createTestWriter();

    await writer.saveDraft({ signature: buildSignature(entry) });

    expect(JSON.stringify((await listOutboxItems(session.database)).at(-1))).not.toContain('Morgenplan');
  });

  it('keeps the text of the second phone that edits one revision', async () => {
    const { session, writer } = await createTestWriter();
    serveDraft(session, { ...entry, revision: 4 });
    writer.changeDraft({ bodyHtml: '<p>Zweites Telefon</p>' });
    await writer.saveDraft();

    await session.sync.sendRequests();

    expect(await readEditorStart(session, { id: entry.id })).toMatchObject({
      isRejected: true,
      draft: { bodyHtml: '<p>Zweites Telefon</p>' },
    });
  });

  it('continues to save after it has replaced a rejected change', async () => {
    const { session, writer } = await createTestWriter();
    const getStored = serveDraft(session, { ...entry, revision: 4 });
    await storeTestRecords(session, { documentation: [getStored()] });
    for (const [index, replacesRejected] of [false, true, false].entries()) {
      writer.changeDraft({ bodyHtml: `<p>${index}</p>` });
      await writer.saveDraft({ replacesRejected });
      await session.sync.sendRequests();
    }

    expect(getStored().bodyHtml).toBe('<p>2</p>');
  });
});

describe('deleteDraft', () => {
  it('drops the unsent changes and signatures, also when the editor closes afterwards', async () => {
    const { session, writer } = await createTestWriter();
    await writer.saveDraft({ signature: buildSignature(entry) });
    writer.changeDraft({ participants: 'Mia' });

    await writer.discardChanges();
    await deleteDraft(session, toDraft(entry));
    await writer.flushChanges();

    expect(await listOutboxItems(session.database)).toMatchObject([{ request: { method: 'DELETE' } }]);
  });
});

describe('moveDraftToCorrection', () => {
  it('replaces the unsent change with a correction that has its text', async () => {
    const { session, writer } = await createTestWriter();
    writer.changeDraft({ bodyHtml: '<p>Nachtrag</p>' });
    await writer.saveDraft();

    const id = await moveDraftToCorrection(session, writer.store.getState().draft, entry, 'Nachgetragen');

    expect(await listOutboxItems(session.database)).toMatchObject([
      { id, request: { body: { supersedesId: entry.id, bodyHtml: '<p>Nachtrag</p>' } } },
    ]);
  });
});

describe('finaliseDraft', () => {
  it('sends the pending change first and names the revision that results', async () => {
    const { session, writer } = await createTestWriter();
    const getStored = serveDraft(session, entry);
    session.device.network.respond('POST /documentation/', () =>
      createJsonResponse({ ...getStored(), status: 'final' }),
    );
    writer.changeDraft({ participants: 'Mia' });
    await writer.saveDraft();

    await finaliseDraft(session, writer.store.getState().draft, []);

    expect(session.device.network.requests.at(-1)?.body).toEqual({
      revision: 4,
      signatureIds: [],
      fileIds: [],
    });
    expect((await getRecord(session.database, 'documentation', entry.id))?.status).toBe('final');
  });

  it("refuses to finalise another phone's text", async () => {
    const session = await createTestSession({
      records: { documentation: [{ ...entry, bodyHtml: '<p>Anderes Telefon</p>', revision: 4 }] },
    });

    await expect(finaliseDraft(session, toDraft(entry), [])).rejects.toMatchObject({
      code: 'revision_conflict',
    });
  });

  it('keeps the draft pending without a connection', async () => {
    const { session, writer } = await createTestWriter();
    writer.changeDraft({ participants: 'Mia' });
    await writer.saveDraft();

    await expect(finaliseDraft(session, writer.store.getState().draft, [])).rejects.toMatchObject({
      code: 'needs_connection',
    });
    expect(await countUnsentRecords(session.database)).toEqual({ unsentCount: 1, rejectedCount: 0 });
  });
});
