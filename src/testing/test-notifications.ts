import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from '@/device/notifications-types';

export interface TestNotifications extends NotificationService {
  scheduledById: Map<string, { notification: LocalNotification; time: Date }>;
}

export function createTestNotifications(): TestNotifications {
  const scheduledById: TestNotifications['scheduledById'] = new Map();
  let permission: NotificationPermission = 'undetermined';
  return {
    scheduledById,
    getPermission: async () => permission,
    requestPermission: async () => (permission = 'granted'),
    schedule: async (notification, time) => void scheduledById.set(notification.id, { notification, time }),
    cancel: async (id) => void scheduledById.delete(id),
    listScheduledIds: async () => [...scheduledById.keys()],
    clearAll: async () => scheduledById.clear(),
  };
}
