import type { TFunction } from 'i18next';

import type { Transaction } from '@/database/database';
import { getLocalValue, setLocalValue } from '@/database/local-values';
import type { Session } from '@/session/session';

import { requestNotificationPermissionOnce } from './permission';
import { listUnreadItems, type UnreadItem } from './unread-items';

const POSITIONS_KEY = 'notified_positions';

/** The highest position that has been handled, by notification id. */
type Positions = Record<string, number>;

export interface AppVisibility {
  /** The app is in the foreground, so it can ask for permission. */
  isActive: boolean;
  /** The thread that the user is looking at. */
  openThreadId?: string;
}

/** One transaction, so that the foreground and the background sync never both announce a record. */
async function claimNewItems(transaction: Transaction, unreadItems: UnreadItem[]) {
  const storedPositions = await getLocalValue<Positions>(transaction, POSITIONS_KEY);
  const positions = { ...storedPositions };
  const newItems = unreadItems.filter((item) => item.position > (positions[item.notification.id] ?? 0));
  for (const item of newItems) positions[item.notification.id] = item.position;
  if (!storedPositions || newItems.length > 0) await setLocalValue(transaction, POSITIONS_KEY, positions);
  // What the first sync after a sign-in brings is not news.
  return { newItems: storedPositions ? newItems : [], handledIds: Object.keys(positions) };
}

/** Runs after a complete pull: announces what is new, and dismisses what has been read or withdrawn. */
export async function raiseNotifications(
  session: Session,
  t: TFunction,
  visibility: AppVisibility,
): Promise<void> {
  const { database, device, userId } = session;
  const { notifications } = device;
  const unreadItems = await listUnreadItems(database, userId, t);
  const { newItems, handledIds } = await database.runTransaction((transaction) =>
    claimNewItems(transaction, unreadItems),
  );

  for (const id of await notifications.listShownIds()) {
    const isUnread = unreadItems.some((item) => item.notification.id === id);
    if (handledIds.includes(id) && !isUnread) await notifications.dismiss(id);
  }

  const announcedItems = newItems.filter(
    (item) => item.notification.data.recordId !== visibility.openThreadId,
  );
  if (announcedItems.length === 0) return;
  const permission = await (visibility.isActive
    ? requestNotificationPermissionOnce(device)
    : notifications.getPermission());
  if (permission !== 'granted') return;
  for (const item of announcedItems) await notifications.show(item.notification);
}
