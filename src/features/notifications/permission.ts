import type { NotificationPermission } from '@/device/notifications-types';
import type { DeviceServices } from '@/device/types';

const HAS_ASKED_KEY = 'notifications.hasAsked';

/** Shows the system's question at most once per installation. After a refusal, only Settings asks again. */
export async function requestNotificationPermissionOnce({
  notifications,
  preferenceStorage,
}: DeviceServices): Promise<NotificationPermission> {
  const permission = await notifications.getPermission();
  if (permission !== 'undetermined' || (await preferenceStorage.get(HAS_ASKED_KEY))) return permission;
  await preferenceStorage.set(HAS_ASKED_KEY, 'true');
  return notifications.requestPermission();
}
