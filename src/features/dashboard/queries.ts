import { useMemo } from 'react';

import { listRecords } from '@/database/read-records';
import { useNow } from '@/device/device-context';
import { useAgenda } from '@/features/calendar/queries';
import { useOwnClientIds } from '@/features/clients/queries';
import { useFormat } from '@/i18n/use-format';
import { addDays, getDayRange } from '@/lib/dates';
import { useCacheQuery, useRecords } from '@/session/queries';
import { useAccount } from '@/session/session-context';

import { listContactGaps } from './contact-gaps';
import { buildSchedule } from './schedule';

const PAST_DAY_COUNT = 7;
const FUTURE_DAY_COUNT = 28;

/** `data` is undefined while the agenda or the entries load. */
export function useSchedule() {
  const { user, timeZone } = useAccount();
  const { today } = useFormat();
  const now = useNow();
  const range = getDayRange(addDays(today, -PAST_DAY_COUNT), addDays(today, FUTURE_DAY_COUNT), timeZone);
  const agenda = useAgenda(range);
  const entries = useRecords('time_entry', { userId: user.id, startsFrom: range.start });
  const data = useMemo(
    () =>
      agenda.data &&
      entries.data &&
      buildSchedule(agenda.data, entries.data, now, getDayRange(today, today, timeZone).end),
    [agenda.data, entries.data, now, today, timeZone],
  );
  return {
    data,
    error: agenda.error ?? entries.error,
    refetch: agenda.error ? agenda.refetch : entries.refetch,
  };
}

/** `data` is true until the user has booked time or written documentation. */
export function useIsNewUser() {
  const userId = useAccount().user.id;
  return useCacheQuery({
    key: ['isNewUser'],
    topics: ['time_entry', 'documentation'],
    async read(database) {
      const entries = await listRecords(database, 'time_entry', { userId, limit: 1 });
      const documentation = await listRecords(database, 'documentation', { userId, limit: 1 });
      return entries.length + documentation.length === 0;
    },
  });
}

/** The user's own active clients without contact for three weeks. */
export function useContactGaps() {
  const { timeZone } = useAccount();
  const { today } = useFormat();
  const clientIds = useOwnClientIds();
  return useCacheQuery({
    key: ['contactGaps', clientIds, today, timeZone],
    topics: ['time_entry', 'documentation', 'service_quota'],
    read: (database) => listContactGaps(database, clientIds, today, timeZone),
  });
}

/** The unread alerts, newest first, each with the absence, assignment or booking that it names. */
export function useUnreadAlerts() {
  return useCacheQuery({
    key: ['dashboardAlerts'],
    topics: ['alert', 'absence', 'assignment', 'vehicle_booking'],
    async read(database) {
      const alerts = await listRecords(database, 'alert', { status: 'unread', order: 'descending' });
      const filter = { ids: alerts.map((alert) => alert.recordId) };
      const absences = await listRecords(database, 'absence', filter);
      const assignments = await listRecords(database, 'assignment', filter);
      const bookings = await listRecords(database, 'vehicle_booking', filter);
      return alerts.map((alert) => ({
        ...alert,
        absence: absences.find(({ id }) => id === alert.recordId),
        assignment: assignments.find(({ id }) => id === alert.recordId),
        booking: bookings.find(({ id }) => id === alert.recordId),
      }));
    },
  });
}
