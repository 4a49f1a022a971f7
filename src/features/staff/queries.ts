import { useMemo } from 'react';

import type { StaffStatus, User } from '@/api/schema';
import { listRecords } from '@/database/read-records';
import { useNow } from '@/device/device-context';
import { isWorkingDay } from '@/features/absences/balance';
import { useHolidays } from '@/features/absences/holidays';
import { useAbsencesBetween } from '@/features/absences/queries';
import { isUserAbsent } from '@/features/absences/rules';
import { createRangeFilter } from '@/features/calendar/queries';
import { getDay, getMonth } from '@/lib/dates';
import { useCacheQuery } from '@/session/queries';
import { useAccount } from '@/session/session-context';
import { useUsers } from '@/session/users';

import { getStaffStatus } from './status';
import { useTimeSnapshot } from './time-snapshot';

export interface StaffEntry extends User {
  searchKey: string;
  status: StaffStatus;
  /** Undefined until the server has been asked this month. */
  monthMinutes: number | undefined;
}

function getInstantRange(instant: Date) {
  return { start: instant, end: new Date(instant.getTime() + 1) };
}

function useCurrentAssignments(now: Date) {
  return useCacheQuery({
    key: ['currentAssignments', now],
    topics: ['assignment'],
    keepsPreviousData: true,
    read: (database) =>
      listRecords(database, 'assignment', {
        ...createRangeFilter(getInstantRange(now)),
        status: 'scheduled',
      }),
  });
}

/** The active users by name. Their status comes from the cache, so it keeps following the clock offline. */
export function useStaff() {
  const { timeZone } = useAccount();
  const now = useNow();
  const today = getDay(now, timeZone);
  const daysOff = useHolidays();
  const usersQuery = useUsers();
  const absencesQuery = useAbsencesBetween(today, today);
  const assignmentsQuery = useCurrentAssignments(now);
  const { snapshot, isOutdated } = useTimeSnapshot();

  const [users, absences, assignments] = [
    usersQuery.data?.activeUsers,
    absencesQuery.data,
    assignmentsQuery.data,
  ];
  const entries = useMemo(() => {
    if (!users || !absences || !assignments) return undefined;
    const isFromToday = !!snapshot && getDay(snapshot.fetchedAt, timeZone) === today;
    const isFromThisMonth = !!snapshot && getMonth(snapshot.fetchedAt, timeZone) === getMonth(now, timeZone);
    return users.map((user): StaffEntry => {
      const times = snapshot?.timesByUserId[user.id];
      const status = getStaffStatus({
        isAbsent: isUserAbsent(absences, user.id, getInstantRange(now), timeZone),
        hasRunningTimer: isFromToday && !!times?.hasRunningTimer,
        hasCurrentAssignment: assignments.some(({ ownerId }) => ownerId === user.id),
        isWorkingDay: isWorkingDay(today, {
          workingWeekdays: user.employment?.workingWeekdays ?? [],
          daysOff,
        }),
      });
      return { ...user, status, monthMinutes: isFromThisMonth ? times?.monthMinutes : undefined };
    });
  }, [users, absences, assignments, snapshot, daysOff, now, today, timeZone]);

  return {
    entries,
    /** The first query that has not loaded, for QueryFallback. */
    query: [usersQuery, absencesQuery].find(({ data }) => !data) ?? assignmentsQuery,
    isOutdated,
    timesFetchedAt: snapshot?.fetchedAt,
  };
}
