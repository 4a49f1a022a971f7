import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/schema';
import { useDevice } from '@/device/device-context';
import { requestNotificationPermissionOnce } from '@/features/notifications/permission';
import { useFormat } from '@/i18n/use-format';

import { useOpenTasks } from './queries';
import { scheduleTaskReminders } from './reminders';

/** Keeps a notification scheduled for each of the next due tasks. It renders nothing. */
export function TaskReminders() {
  const { t } = useTranslation();
  const device = useDevice();
  const { today } = useFormat();
  const openTasks = useOpenTasks().data;
  const title = t('tasks.reminder');
  // The scope runs one update at a time, so that an older list never schedules after a newer one.
  const { mutate: updateReminders } = useMutation({
    scope: { id: 'taskReminders' },
    async mutationFn(tasks: Task[]) {
      if (tasks.some((task) => task.dueAt)) await requestNotificationPermissionOnce(device);
      await scheduleTaskReminders(device.notifications, tasks, device.getNow(), title);
    },
  });
  useEffect(() => {
    if (openTasks) updateReminders(openTasks);
  }, [updateReminders, openTasks, title, today]);
  return null;
}
