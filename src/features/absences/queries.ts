import { useMemo } from 'react';

import type { Absence } from '@/api/schema';
import type { Queryable } from '@/database/database';
import { listRecords, type RecordFilter } from '@/database/read-records';
import { useDevice, useNow } from '@/device/device-context';
import { createRangeFilter } from '@/features/calendar/queries';
import { useFormat } from '@/i18n/use-format';
import { addDays, getEpochMs, type Day } from '@/lib/dates';
import { useCacheQuery, useRecords } from '@/session/queries';
import { useAccount } from '@/session/session-context';
import { useUsers } from '@/session/users';

import { calculateBalance, type WorkCalendar } from './balance';
import { useHolidays } from './holidays';
import { ACTIVE_STATUSES, doDatesOverlap, getAbsenceRange, type AbsenceDates } from './rules';

const DECISION_HISTORY_DAY_COUNT = 90;

function getDaysFilter(firstDay: Day, lastDay: Day): RecordFilter {
  return { endsAfter: addDays(firstDay, -1), startsBefore: addDays(lastDay, 1) };
}

export function useUserAbsences(userId: string) {
  return useRecords('absence', { userId });
}

/** The requested and approved absences that touch these days: everybody's for a coordinator, otherwise one's own. */
export function useAbsencesBetween(firstDay: Day, lastDay: Day) {
  return useRecords('absence', { ...getDaysFilter(firstDay, lastDay), status: ACTIVE_STATUSES });
}

/** One approved absence for each active user who is away today. */
export function useAbsentToday() {
  const { today } = useFormat();
  return useCacheQuery({
    key: ['absentToday', today],
    topics: ['absence', 'user'],
    async read(database) {
      const filter = { ...getDaysFilter(today, today), status: 'approved' };
      const absences = await listRecords(database, 'absence', filter);
      const absencesByUserId = new Map(absences.map((absence) => [absence.userId, absence]));
      const users = await listRecords(database, 'user', { ids: [...absencesByUserId.keys()] });
      for (const user of users) if (!user.active) absencesByUserId.delete(user.id);
      return [...absencesByUserId.values()];
    },
  });
}

/** Returns whether the signed-in user decides the requests of `ownerId`: their own only as the sole approver. */
export function useIsApproverOf(): (ownerId: string) => boolean {
  const { user, isCoordinator } = useAccount();
  const activeUsers = useUsers().data?.activeUsers;
  const isSoleApprover = !!activeUsers?.every(({ id, role }) => role === 'caseworker' || id === user.id);
  return (ownerId) => isCoordinator && (ownerId !== user.id || isSoleApprover);
}

/** The requests that wait for the signed-in user's decision, by start. Empty for a caseworker. */
export function usePendingApprovals() {
  const { user, isCoordinator } = useAccount();
  const decidesOwnRequests = useIsApproverOf()(user.id);
  return useCacheQuery({
    key: ['pendingApprovals', isCoordinator, decidesOwnRequests],
    topics: ['absence'],
    async read(database) {
      const requests = isCoordinator ? await listRecords(database, 'absence', { status: 'requested' }) : [];
      return requests.filter(
        ({ userId, isPending }) => !isPending && (userId !== user.id || decidesOwnRequests),
      );
    },
  });
}

/** The decided requests that are upcoming or ended recently, latest decision first. */
export function useDecidedAbsences() {
  const endsAfter = addDays(useFormat().today, -DECISION_HISTORY_DAY_COUNT);
  return useCacheQuery({
    key: ['decidedAbsences', endsAfter],
    topics: ['absence'],
    async read(database) {
      const getDecisionTime = (absence: Absence) => (absence.decidedAt ? getEpochMs(absence.decidedAt) : 0);
      const absences = await listRecords(database, 'absence', { endsAfter });
      return absences
        .filter(({ decidedAt }) => decidedAt)
        .sort((a, b) => getDecisionTime(b) - getDecisionTime(a));
    },
  });
}

export function useEmployment(userId: string) {
  return useUsers().data?.usersById.get(userId)?.employment;
}

/** Undefined until the user's employment has loaded. */
export function useWorkCalendar(userId: string): WorkCalendar | undefined {
  const workingWeekdays = useEmployment(userId)?.workingWeekdays;
  const daysOff = useHolidays();
  return useMemo(() => workingWeekdays && { workingWeekdays, daysOff }, [workingWeekdays, daysOff]);
}

type AffectedStatus = 'scheduled' | 'pooled';

async function listAffectedAssignments(
  source: Queryable,
  absence: AbsenceDates & Pick<Absence, 'userId'>,
  status: AffectedStatus,
  timeZone: string,
  now: Date,
) {
  const { start, end } = getAbsenceRange(absence, timeZone);
  if (end <= now) return [];
  const filter = { status, ...createRangeFilter({ start: start > now ? start : now, end }) };
  if (status === 'scheduled') return listRecords(source, 'assignment', { ...filter, userId: absence.userId });
  const pooled = await listRecords(source, 'assignment', filter);
  return pooled.filter(({ releasedBy }) => releasedBy === absence.userId);
}

/** The owner's assignments in an absence that have not ended: those still `scheduled`, or those that wait in the pool. */
export function useAffectedAssignments(
  { userId, startDate, endDate, halfDayPeriod }: Absence,
  status: AffectedStatus,
) {
  const { timeZone } = useAccount();
  const now = useNow();
  const absence = { userId, startDate, endDate, halfDayPeriod };
  const { data = [] } = useCacheQuery({
    key: ['affectedAssignments', absence, status, now],
    topics: ['assignment'],
    keepsPreviousData: true,
    read: (database) => listAffectedAssignments(database, absence, status, timeZone, now),
  });
  return data;
}

/** A request with the facts that an approver weighs. */
export interface AssessedRequest extends Absence {
  ownerAbsences: Absence[];
  colleagueAbsences: Absence[];
  assignmentCount: number;
}

/** Reads the facts of all requests at once, so that no Approve button moves while they load. */
export function useAssessedRequests(requests: Absence[] | undefined) {
  const { timeZone } = useAccount();
  const device = useDevice();

  async function assessRequest(source: Queryable, request: Absence): Promise<AssessedRequest> {
    const filter = { ...getDaysFilter(request.startDate, request.endDate), status: ACTIVE_STATUSES };
    const absences = await listRecords(source, 'absence', filter);
    const assignments = await listAffectedAssignments(
      source,
      request,
      'scheduled',
      timeZone,
      device.getNow(),
    );
    return {
      ...request,
      ownerAbsences: await listRecords(source, 'absence', { userId: request.userId }),
      colleagueAbsences: absences.filter(
        (other) => other.userId !== request.userId && doDatesOverlap(other, request),
      ),
      assignmentCount: assignments.length,
    };
  }

  return useCacheQuery({
    key: ['assessedRequests', requests],
    topics: ['absence', 'assignment'],
    isEnabled: !!requests,
    keepsPreviousData: true,
    read: (database) => Promise.all((requests ?? []).map((request) => assessRequest(database, request))),
  });
}

/** Undefined until the user's absences and employment have loaded. */
export function useVacationBalance(userId: string, year: number) {
  const absences = useUserAbsences(userId).data;
  const employment = useEmployment(userId);
  const calendar = useWorkCalendar(userId);
  return absences && employment && calendar && calculateBalance(absences, employment, calendar, year);
}
