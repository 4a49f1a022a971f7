import type { TFunction } from 'i18next';

import type { Queryable } from '@/database/database';
import { listRecords } from '@/database/read-records';
import type { LocalNotification } from '@/device/notifications-types';
import { listThreadSummaries } from '@/features/messages/read-messages';
import { listUnreadNotices } from '@/features/notices/queries';

/** What is unread in one thread, among the notices, or among the alerts of one kind. */
export interface UnreadItem {
  /** Built from fixed texts and ids only, because the lock screen shows it. It opens the newest record. */
  notification: Required<LocalNotification>;
  /** Grows with each newer record. */
  position: number;
}

export async function listUnreadItems(
  source: Queryable,
  userId: string,
  t: TFunction,
): Promise<UnreadItem[]> {
  const body = t('notifications.body');
  const items: UnreadItem[] = [];

  for (const { thread, lastUnreadSequence } of await listThreadSummaries(source, userId)) {
    if (lastUnreadSequence === 0) continue;
    const data = { entity: 'thread', recordId: thread.id };
    items.push({
      notification: { id: `thread.${thread.id}`, title: t('notifications.message'), body, data },
      position: lastUnreadSequence,
    });
  }

  const [notice] = await listUnreadNotices(source, userId);
  if (notice) {
    const data = { entity: 'notice', recordId: notice.id };
    items.push({
      notification: { id: 'notice', title: t('notifications.notice'), body, data },
      position: Date.parse(notice.publishedAt),
    });
  }

  const alerts = await listRecords(source, 'alert', { status: 'unread' });
  const newestAlertsByKind = new Map(alerts.map((alert) => [alert.kind, alert]));
  for (const { kind, entity, recordId, createdAt } of newestAlertsByKind.values()) {
    // A newer server can send a kind that has no text here.
    const title = t(`notifications.alerts.${kind}`, { defaultValue: t('notifications.update') });
    items.push({
      notification: { id: `alert.${kind}`, title, body, data: { entity, recordId } },
      position: Date.parse(createdAt),
    });
  }
  return items;
}
