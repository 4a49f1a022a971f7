import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { SignatureScope } from '@/api/schema';
import { listRecords } from '@/database/read-records';
import { listOutboxItems } from '@/sync/outbox-items';
import { buildClient } from '@/testing/builders';
import { buildDocumentation, buildSignature } from '@/testing/documentation-builders';
import { renderWithSession } from '@/testing/render';
import { createTestSession, type RecordSet } from '@/testing/test-session';
import { buildTimer } from '@/testing/time-builders';

import { Editor } from './editor';
import { readEditorStart } from './editor-start';

const client = buildClient();
const entry = buildDocumentation({ clientId: client.id, endedAt: undefined });

async function renderEditor(records: RecordSet = {}) {
  const session = await createTestSession({
    records: { client: [client], documentation: [entry], ...records },
  });
  renderWithSession(session, <Editor start={(await readEditorStart(session, { id: entry.id }))!} />);
  await screen.findByText('Mia Özdemir');
  return session;
}

async function renderSignedEditor(signatureScope: SignatureScope) {
  await renderEditor({ signature: [buildSignature(entry, { signatureScope })] });
  await screen.findByText('Add another signature');
}

function resizeCanvas(width: number, height: number) {
  fireEvent(screen.getByLabelText(/^Signature field/), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

async function openPadAndDraw() {
  fireEvent.press(screen.getByText('Sign'));
  fireEvent.press(await screen.findByText('Selin Özdemir'));
  resizeCanvas(600, 300);
  const [start, end] = [
    { x: 20, y: 200 },
    { x: 580, y: 100 },
  ];
  const events = [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    end,
    { state: State.END, ...end },
  ];
  act(() => fireGestureHandler(getByGestureTestId('signature-gesture'), events));
}

async function confirmSignature() {
  fireEvent.press(await screen.findByRole('button', { name: 'Confirm', disabled: false }));
  await screen.findByText('Add another signature');
}

describe('Editor', () => {
  it('asks before a change that voids a signature', async () => {
    await renderSignedEditor('attendance');

    fireEvent.press(screen.getByText('Parent meeting'));
    fireEvent.press(await screen.findByText('Cancel'));

    expect(await screen.findByRole('button', { name: 'Home visit', selected: true })).toBeOnTheScreen();
  });

  it('marks the signature as voided after the confirmed change', async () => {
    await renderSignedEditor('attendance');

    fireEvent.press(screen.getByText('Parent meeting'));
    fireEvent.press(await screen.findByText('Change and void'));

    expect(await screen.findByText('Voided')).toBeOnTheScreen();
  });

  it('offers no input for notes that a signature covers', async () => {
    await renderSignedEditor('content');

    expect(screen.queryByLabelText('Notes')).not.toBeOnTheScreen();
  });

  it('keeps the notes collapsed after the pad closes', async () => {
    await renderEditor();
    await openPadAndDraw();

    await confirmSignature();

    expect(screen.queryByLabelText('Notes')).not.toBeOnTheScreen();
    fireEvent.press(screen.getByText('Show notes'));
    expect(await screen.findByLabelText('Notes')).toBeOnTheScreen();
  });

  it("queues the timer's stop, the entry and the signature with the same times", async () => {
    const timer = buildTimer('01-14 10:00', { clientId: client.id });
    const session = await renderEditor({ time_entry: [timer] });
    await openPadAndDraw();

    await confirmSignature();

    const times = { occurredAt: timer.start, endedAt: session.device.getNow().toISOString() };
    expect(await listOutboxItems(session.database)).toMatchObject([
      { entity: 'time_entry', request: { body: { start: times.occurredAt, end: times.endedAt } } },
      { entity: 'documentation', request: { body: times } },
      { entity: 'signature', request: { body: { signedValues: times } } },
    ]);
  });

  it('stores the same path after the phone was rotated', async () => {
    const session = await renderEditor();
    await openPadAndDraw();

    resizeCanvas(330, 400);
    await confirmSignature();

    expect(await listRecords(session.database, 'signature')).toMatchObject([
      { svgPath: 'M20 200 L20 200 L580 100' },
    ]);
  });
});
