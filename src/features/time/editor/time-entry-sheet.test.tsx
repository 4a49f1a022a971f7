import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { TimeEntry } from '@/api/schema';
import { listRecords } from '@/database/read-records';
import { listUnsentRecords } from '@/sync/outbox-items';
import { buildClient } from '@/testing/builders';
import { renderWithSession } from '@/testing/render';
import { createProblemResponse } from '@/testing/test-network';
import { createTestSession, type TestSessionOptions } from '@/testing/test-session';
import { buildTimeEntry, buildTimer, parseBerlinTime } from '@/testing/time-builders';

import { getWorkedMinutes } from '../rules/duration';
import { readDraft } from './draft';
import { TimeEntrySheet } from './time-entry-sheet';

const client = buildClient();

async function renderEditor(entry: TimeEntry, options: TestSessionOptions) {
  const session = await createTestSession({ ...options, records: { client: [client], time_entry: [entry] } });
  renderWithSession(session, <TimeEntrySheet draft={(await readDraft(session, { id: entry.id }))!} />);
  return session;
}

async function pressWhenEnabled(name: string): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

// The sheet is the only screen here, so there is none to go back to.
jest.mock('@/components/use-discard-guard', () => ({ useDiscardGuard: () => jest.fn() }));

describe('TimeEntrySheet', () => {
  it('asks to confirm a timer of several days, then books each day', async () => {
    const timer = buildTimer('01-29 16:00', { clientId: client.id });
    const session = await renderEditor(timer, {
      now: parseBerlinTime('02-01 08:00').toISOString(),
      isOnline: false,
    });
    expect(await screen.findByText('Please check the end')).toBeOnTheScreen();

    await pressWhenEnabled('Save 64:00 h');

    await screen.findByText('64:00 h booked');
    expect((await listRecords(session.database, 'time_entry')).map(getWorkedMinutes)).toEqual([
      480, 1440, 1440, 480,
    ]);
  });

  it("shows the server's refusal in place and keeps the input", async () => {
    const session = await renderEditor(
      buildTimeEntry('01-14 09:00', '01-14 10:00', { clientId: client.id }),
      {},
    );
    session.device.network.respond('PUT /time-entries/', () =>
      createProblemResponse(409, 'statement_not_open'),
    );
    fireEvent.changeText(await screen.findByLabelText('Note'), 'Hausaufgaben');

    await pressWhenEnabled('Save 1:00 h');

    expect(await screen.findByText('This month is already submitted or locked.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Hausaufgaben');
    expect(await listUnsentRecords(session.database)).toEqual([]);
  });

  it('deletes an entry after a confirmation', async () => {
    const session = await renderEditor(
      buildTimeEntry('01-14 09:00', '01-14 10:00', { clientId: client.id }),
      {},
    );

    await pressWhenEnabled('Delete entry');
    await pressWhenEnabled('Delete');

    await waitFor(async () => expect(await listRecords(session.database, 'time_entry')).toEqual([]));
  });
});
