import { buildDocumentation, buildSignature } from '@/testing/documentation-builders';
import { createTestSession } from '@/testing/test-session';
import { buildTimeEntry, buildTimer } from '@/testing/time-builders';

import { readEditorStart } from './editor-start';

const clientId = 'client';
const timer = buildTimer('01-14 10:00', { clientId, assignmentId: 'assignment' });
const stoppedTimer = buildTimeEntry('01-14 10:00', '01-14 11:30', { clientId });

describe('readEditorStart', () => {
  it("prefills a new entry from the client's running timer", async () => {
    const session = await createTestSession({ records: { time_entry: [timer] } });

    expect((await readEditorStart(session, { clientId }))?.draft).toMatchObject({
      occurredAt: timer.start,
      assignmentId: 'assignment',
    });
  });

  it("ignores another client's timer", async () => {
    const session = await createTestSession({ records: { time_entry: [timer] } });

    expect((await readEditorStart(session, { clientId: 'other client' }))?.draft.occurredAt).toBe(
      session.device.getNow().toISOString(),
    );
  });

  it('continues the draft that the timer already has', async () => {
    const entry = buildDocumentation({ endedAt: undefined });
    const session = await createTestSession({ records: { time_entry: [timer], documentation: [entry] } });

    expect((await readEditorStart(session, { clientId }))?.draft.id).toBe(entry.id);
  });

  it('adds the end of a timer that was stopped meanwhile', async () => {
    const entry = buildDocumentation({ endedAt: undefined });
    const session = await createTestSession({
      records: { time_entry: [stoppedTimer], documentation: [entry] },
    });

    expect((await readEditorStart(session, { id: entry.id }))?.draft.endedAt).toBe(stoppedTimer.end);
  });

  it('adds no end to a signed draft', async () => {
    const entry = buildDocumentation({ endedAt: undefined });
    const session = await createTestSession({
      records: { time_entry: [stoppedTimer], documentation: [entry], signature: [buildSignature(entry)] },
    });

    expect((await readEditorStart(session, { id: entry.id }))?.draft.endedAt).toBeUndefined();
  });

  it.each([{ status: 'final' as const }, { authorId: 'colleague' }])(
    'has nothing to edit in an entry with %j',
    async (fields) => {
      const entry = buildDocumentation(fields);

      expect(
        await readEditorStart(await createTestSession({ records: { documentation: [entry] } }), {
          id: entry.id,
        }),
      ).toBeNull();
    },
  );
});
