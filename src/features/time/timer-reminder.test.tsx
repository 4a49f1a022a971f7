import { act, waitFor } from '@testing-library/react-native';

import { renderWithSession } from '@/testing/render';
import { createTestSession } from '@/testing/test-session';
import { buildTimer, parseBerlinTime } from '@/testing/time-builders';

import { finishTimer } from './mutations';
import { TimerReminder } from './timer-reminder';

const timer = buildTimer('01-14 09:00');

async function renderReminder() {
  const session = await createTestSession({ records: { time_entry: [timer] } });
  const { scheduledById } = session.device.notifications;
  renderWithSession(session, <TimerReminder />);
  await waitFor(() => expect(scheduledById.size).toBe(1));
  return { session, scheduledById };
}

describe('TimerReminder', () => {
  it('schedules a generic notification 10 hours after the start', async () => {
    const { scheduledById } = await renderReminder();

    expect([...scheduledById.values()]).toMatchObject([
      { time: parseBerlinTime('01-14 19:00'), notification: { title: 'Your timer is still running' } },
    ]);
  });

  it('cancels the notification when the timer stops', async () => {
    const { session, scheduledById } = await renderReminder();

    await act(() => finishTimer(session, timer));

    await waitFor(() => expect(scheduledById.size).toBe(0));
  });
});
