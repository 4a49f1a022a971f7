import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { buildAbsence } from '@/testing/absences-builders';
import { buildUser } from '@/testing/builders';
import { renderWithSession } from '@/testing/render';
import { createJsonResponse } from '@/testing/test-network';
import { createTestSession } from '@/testing/test-session';

import statusCases from '../../../server/testdata/rules/staff-status.json';
import { StaffScreen } from './staff-screen';
import { getStaffStatus } from './status';
import { refreshTimeSnapshot } from './time-snapshot';

describe('getStaffStatus', () => {
  it.each(statusCases)('$name', ({ situation, expected }) => {
    expect(getStaffStatus(situation)).toBe(expected);
  });
});

describe('StaffScreen offline', () => {
  const colleague = buildUser({ id: randomUUID(), displayName: 'Sören Krüger' });

  function createOfflineSession(absence = [buildAbsence({ userId: colleague.id })]) {
    return createTestSession({
      now: '2027-07-14T08:00:00Z',
      user: { role: 'coordinator' },
      isOnline: false,
      records: { user: [colleague], absence },
    });
  }

  it('filters by a status that it derives from the cache', async () => {
    renderWithSession(await createOfflineSession(), <StaffScreen />);

    fireEvent.press(await screen.findByLabelText('Absent: 1'));

    expect(await screen.findByText('Sören Krüger')).toBeOnTheScreen();
    expect(screen.queryByText('Jana Weber')).not.toBeOnTheScreen();
  });

  it('finds a name typed without umlauts', async () => {
    renderWithSession(await createOfflineSession(), <StaffScreen />);
    await screen.findByText('Jana Weber');

    fireEvent.changeText(screen.getByLabelText('Search by name'), 'krueger');

    expect(await screen.findByText('Sören Krüger')).toBeOnTheScreen();
    expect(screen.queryByText('Jana Weber')).not.toBeOnTheScreen();
  });

  it('shows the last fetched hours and timers with their time', async () => {
    const session = await createOfflineSession([]);
    const items = [{ userId: colleague.id, hasRunningTimer: true, monthMinutes: 3510 }];
    session.device.network.respond('GET /staff', () => createJsonResponse({ items, nextCursor: null }));
    await refreshTimeSnapshot(session);
    session.status.setState({ isOnline: false });

    renderWithSession(session, <StaffScreen />);

    expect(await screen.findByText('58:30 h this month')).toBeOnTheScreen();
    expect(screen.getByLabelText('On assignment: 1')).toBeOnTheScreen();
    expect(screen.getByText('Hours and timers as of: Today, 10:00')).toBeOnTheScreen();
  });
});
