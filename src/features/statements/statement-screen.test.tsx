import { screen } from '@testing-library/react-native';

import { buildStatement } from '@/testing/billing-builders';
import { buildClient, TEST_USER_ID } from '@/testing/builders';
import { renderWithSession } from '@/testing/render';
import { createJsonResponse } from '@/testing/test-network';
import { createTestSession } from '@/testing/test-session';
import { buildTimeEntry } from '@/testing/time-builders';

import { StatementCheck } from './check-screen';
import { Statement } from './statement-screen';

const january = { userId: TEST_USER_ID, month: '2027-01' };
const client = buildClient();
const entry = buildTimeEntry('01-13 09:00', '01-13 10:30', { clientId: client.id, billableMinutes: 90 });

describe('Statement', () => {
  it('shows the own month from the cache while offline', async () => {
    const session = await createTestSession({
      isOnline: false,
      records: { client: [client], time_entry: [entry] },
    });

    renderWithSession(session, <Statement {...january} />);

    expect(await screen.findByText('1:30 billable · 0:00 other')).toBeOnTheScreen();
    expect(await screen.findByText('Mia Özdemir')).toBeOnTheScreen();
  });

  it('offers a caseworker no action on a submitted month', async () => {
    const session = await createTestSession({
      records: { month_statement: [buildStatement({ ...january, status: 'submitted' })] },
    });

    renderWithSession(session, <Statement {...january} />);

    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Submit|Lock|Reopen/ })).not.toBeOnTheScreen();
  });
});

describe('StatementCheck', () => {
  it('disables Submit while a timer runs', async () => {
    const session = await createTestSession({ records: { client: [client] } });
    const findings = [{ kind: 'timer_running', clientId: client.id, start: entry.start }];
    session.device.network.respond('GET /statements/', () =>
      createJsonResponse({ ...buildStatement(january), entries: [], findings }),
    );

    renderWithSession(session, <StatementCheck {...january} />);

    expect(await screen.findByText('Timer still running')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit now' })).toBeDisabled();
  });
});
