import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeEntry } from '@/api/schema';
import { useDevice } from '@/device/device-context';
import { requestNotificationPermissionOnce } from '@/features/notifications/permission';
import { addMinutes } from '@/lib/dates';

import { useRunningTimer } from './queries';
import { REMINDER_AFTER_MINUTES } from './rules/timer';

const REMINDER_ID = 'timer-reminder';

/** Keeps the running timer's reminder scheduled, so that it fires with the app closed. It renders nothing. */
export function TimerReminder() {
  const { t } = useTranslation();
  const device = useDevice();
  const timer = useRunningTimer().data;
  const title = t('time.timer.reminderTitle');
  const body = t('time.timer.reminderBody');
  // The scope runs one update at a time, so that a stopped timer's cancellation comes last.
  const { mutate: updateReminder } = useMutation({
    scope: { id: REMINDER_ID },
    async mutationFn(runningTimer: TimeEntry | null) {
      if (!runningTimer) return device.notifications.cancel(REMINDER_ID);
      const time = addMinutes(runningTimer.start, REMINDER_AFTER_MINUTES);
      if (time <= device.getNow()) return;
      await requestNotificationPermissionOnce(device);
      const data = { entity: 'time_entry', recordId: runningTimer.id };
      await device.notifications.schedule({ id: REMINDER_ID, title, body, data }, time);
    },
  });
  useEffect(() => {
    if (timer !== undefined) updateReminder(timer);
  }, [updateReminder, timer, title]);
  return null;
}
