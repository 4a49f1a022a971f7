import type { Task } from '@/api/schema';
import type { NotificationService } from '@/device/notifications-types';

const ID_PREFIX = 'task-due-';
/** iOS keeps only 64 scheduled notifications, which other features need too. */
export const MAX_REMINDER_COUNT = 40;

/** Makes the scheduled reminders match `openTasks`, which are sorted by due date. No task text is shown. */
export async function scheduleTaskReminders(
  notifications: NotificationService,
  openTasks: Task[],
  now: Date,
  title: string,
): Promise<void> {
  const reminders = openTasks
    .flatMap(({ id, dueAt }) => (dueAt ? [{ id: ID_PREFIX + id, taskId: id, time: new Date(dueAt) }] : []))
    .filter(({ time }) => time > now)
    .slice(0, MAX_REMINDER_COUNT);
  const reminderIds = new Set(reminders.map(({ id }) => id));
  for (const id of await notifications.listScheduledIds()) {
    if (id.startsWith(ID_PREFIX) && !reminderIds.has(id)) await notifications.cancel(id);
  }
  for (const { id, taskId, time } of reminders)
    await notifications.schedule({ id, title, data: { entity: 'task', recordId: taskId } }, time);
}
