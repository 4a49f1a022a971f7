import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationPermission, NotificationService } from './notifications-types';

const channelId = 'default';

// Without a handler, the phone drops a notification while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs a channel before it asks for permission or shows a notification. Repeating this is harmless. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Fallbuch',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 reports `granted` with the status `denied` when notifications are switched off. */
function convertPermission(response: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

async function submitNotification(
  { id, ...content }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { ...content, sound: true },
    trigger,
  });
}

export const notifications: NotificationService = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },
  schedule: (notification, date) =>
    submitNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId,
    }),
  cancel: Notifications.cancelScheduledNotificationAsync,
  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },
  show: (notification) => submitNotification(notification, Platform.OS === 'android' ? { channelId } : null),
  dismiss: Notifications.dismissNotificationAsync,
  async listShownIds() {
    const shown = await Notifications.getPresentedNotificationsAsync();
    return shown.map((notification) => notification.request.identifier);
  },
  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      // A handled tap must not open its record again after the next sign-in.
      Notifications.clearLastNotificationResponse();
      const { entity, recordId } = response.notification.request.content.data ?? {};
      if (typeof entity === 'string' && typeof recordId === 'string') listener({ entity, recordId });
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const earlierResponse = Notifications.getLastNotificationResponse();
    if (earlierResponse) handleResponse(earlierResponse);
    return () => subscription.remove();
  },
  async clearAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
