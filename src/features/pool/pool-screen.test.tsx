import { act, fireEvent, screen } from '@testing-library/react-native';

import { deleteRecords } from '@/database/write-records';
import { listOutboxItems } from '@/sync/outbox-items';
import { TEST_USER_ID } from '@/testing/builders';
import { buildAssignment, buildRange } from '@/testing/planning-builders';
import { renderWithSession } from '@/testing/render';
import { createTestSession, type TestSessionOptions } from '@/testing/test-session';

import { PoolScreen } from './pool-screen';

const pooled = buildAssignment({ status: 'pooled', ownerId: undefined, postcode: '34127', town: 'Kassel' });

async function renderPool(options: TestSessionOptions) {
  const session = await createTestSession(options);
  renderWithSession(session, <PoolScreen />);
  return session;
}

describe('PoolScreen', () => {
  it('disables Accept offline and says why', async () => {
    await renderPool({ isOnline: false, records: { assignment: [pooled] } });

    expect(await screen.findByLabelText('Accept')).toBeDisabled();
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });

  it('warns of a clash and still offers Accept', async () => {
    const own = buildAssignment(buildRange('2027-01-18 09:30', '2027-01-18 11:00'));
    await renderPool({ records: { assignment: [pooled, own] } });

    await screen.findByText('Overlaps an assignment');

    expect(screen.getByLabelText('Accept')).toBeEnabled();
  });

  it('keeps the row of an assignment that a colleague took', async () => {
    const { database } = await renderPool({ records: { assignment: [pooled] } });
    await screen.findByText('Fits your calendar');

    await act(() =>
      database.runTransaction((transaction) => deleteRecords(transaction, 'assignment', [pooled.id])),
    );

    expect(await screen.findByText('Already taken')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Accept')).not.toBeOnTheScreen();
  });

  it('queues taking back a release offline', async () => {
    const ownRelease = { ...pooled, releasedBy: TEST_USER_ID };
    const { database } = await renderPool({ isOnline: false, records: { assignment: [ownRelease] } });

    fireEvent.press(await screen.findByText('My assignments'));
    fireEvent.press(await screen.findByLabelText('Take back'));

    await screen.findByLabelText('Release to pool');
    expect(await listOutboxItems(database)).toMatchObject([
      { request: { path: `/assignments/${pooled.id}/take-back` } },
    ]);
  });
});
