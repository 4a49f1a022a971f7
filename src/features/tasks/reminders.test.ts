import { buildTask } from '@/testing/task-builders';
import { createTestNotifications } from '@/testing/test-notifications';

import { MAX_REMINDER_COUNT, scheduleTaskReminders } from './reminders';

const NOW = new Date('2027-01-14T11:00:00Z');
const DUE_AT = '2027-01-15T08:00:00Z';

describe('scheduleTaskReminders', () => {
  it('schedules generic text for future tasks only', async () => {
    const notifications = createTestNotifications();
    const task = buildTask({ title: 'Call Mia’s school', dueAt: DUE_AT });

    await scheduleTaskReminders(
      notifications,
      [buildTask({ dueAt: '2027-01-14T08:00:00Z' }), task, buildTask()],
      NOW,
      'Due',
    );

    expect([...notifications.scheduledById.values()]).toEqual([
      {
        time: new Date(DUE_AT),
        notification: {
          id: `task-due-${task.id}`,
          title: 'Due',
          data: { entity: 'task', recordId: task.id },
        },
      },
    ]);
  });

  it('cancels the reminder of a closed task and no other notification', async () => {
    const notifications = createTestNotifications();
    await notifications.schedule({ id: 'timer', title: 'Timer' }, new Date(DUE_AT));
    await scheduleTaskReminders(notifications, [buildTask({ dueAt: DUE_AT })], NOW, 'Due');

    await scheduleTaskReminders(notifications, [], NOW, 'Due');

    expect(await notifications.listScheduledIds()).toEqual(['timer']);
  });

  it('stays below the phone’s limit', async () => {
    const notifications = createTestNotifications();

    await scheduleTaskReminders(
      notifications,
      Array.from({ length: 100 }, () => buildTask({ dueAt: DUE_AT })),
      NOW,
      'Due',
    );

    expect(notifications.scheduledById.size).toBe(MAX_REMINDER_COUNT);
  });
});
