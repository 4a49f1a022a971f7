import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
  NotificationTarget,
} from '@/device/notifications-types';

export interface TestNotifications extends NotificationService {
  scheduledById: Map<string, { notification: LocalNotification; time: Date }>;
  shownById: Map<string, LocalNotification>;
  setPermission(permission: NotificationPermission): void;
  /** Taps a notification. Without a subscriber, the tap waits for the next one, as on a cold start. */
  tap(target: NotificationTarget): void;
}

/** A permission request is granted unless the permission was denied before. */
export function createTestNotifications(): TestNotifications {
  const scheduledById: TestNotifications['scheduledById'] = new Map();
  const shownById: TestNotifications['shownById'] = new Map();
  let permission: NotificationPermission = 'undetermined';
  let tapListener: ((target: NotificationTarget) => void) | undefined;
  let unhandledTap: NotificationTarget | undefined;
  return {
    scheduledById,
    shownById,
    setPermission: (value) => void (permission = value),
    getPermission: async () => permission,
    requestPermission: async () => (permission = permission === 'denied' ? 'denied' : 'granted'),
    schedule: async (notification, time) => void scheduledById.set(notification.id, { notification, time }),
    cancel: async (id) => void scheduledById.delete(id),
    listScheduledIds: async () => [...scheduledById.keys()],
    show: async (notification) => void shownById.set(notification.id, notification),
    dismiss: async (id) => void shownById.delete(id),
    listShownIds: async () => [...shownById.keys()],
    tap(target) {
      if (tapListener) tapListener(target);
      else unhandledTap = target;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (unhandledTap) listener(unhandledTap);
      unhandledTap = undefined;
      return () => void (tapListener = undefined);
    },
    async clearAll() {
      scheduledById.clear();
      shownById.clear();
    },
  };
}
