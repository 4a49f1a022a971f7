import * as Notifications from 'expo-notifications';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

describe('notifications on Android', () => {
  it.each([
    { status: 'granted', granted: true, canAskAgain: true, expected: 'granted' },
    { status: 'denied', granted: false, canAskAgain: true, expected: 'undetermined' },
    { status: 'denied', granted: false, canAskAgain: false, expected: 'denied' },
    { status: 'denied', granted: true, canAskAgain: true, expected: 'denied' },
  ])('reports $expected for status $status, granted $granted, canAskAgain $canAskAgain', async (response) => {
    (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue(response);

    expect(await notifications.getPermission()).toBe(response.expected);
  });

  it('shows a notification in the channel that it created', async () => {
    await notifications.show({ id: 'notice', title: 'New notice' });

    const [channelId] = jest.mocked(Notifications.setNotificationChannelAsync).mock.calls[0]!;
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ identifier: 'notice', trigger: { channelId } }),
    );
  });

  it('delivers and clears the tap that started the app', () => {
    const data = { entity: 'thread', recordId: 'thread-id' };
    (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValue({
      notification: { request: { content: { data } } },
    });
    const listener = jest.fn();

    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[data]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
