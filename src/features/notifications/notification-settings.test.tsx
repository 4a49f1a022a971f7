import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithSession } from '@/testing/render';
import { createTestSession } from '@/testing/test-session';

import { NotificationSettings } from './notification-settings';

describe('NotificationSettings', () => {
  it('asks for a permission that is undetermined', async () => {
    renderWithSession(await createTestSession(), <NotificationSettings />);

    fireEvent.press(await screen.findByText('Off. Tap to turn them on.'));

    expect(await screen.findByText('On. They never show names or content.')).toBeOnTheScreen();
  });

  it('opens the phone’s settings for a denied permission', async () => {
    const session = await createTestSession();
    session.device.notifications.setPermission('denied');
    renderWithSession(session, <NotificationSettings />);

    fireEvent.press(await screen.findByText('Off. Tap to allow them in the phone’s settings.'));

    await waitFor(() => expect(session.device.openSystemSettings).toHaveBeenCalled());
  });
});
