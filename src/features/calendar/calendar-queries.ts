import { useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getData } from '@/api/client';
import type { Database } from '@/database/database';
import { listRecords } from '@/database/read-records';
import { storeRecords } from '@/database/write-records';
import { getAbsenceRange } from '@/features/absences/rules';
import { listTrips } from '@/features/fleet/queries';
import { useFormat } from '@/i18n/use-format';
import { addDays, getDay, getDayRange, type Day } from '@/lib/dates';
import { useCacheQuery } from '@/session/queries';
import type { Session } from '@/session/session';
import { useAccount, useIsOnline, useSession } from '@/session/session-context';

import { compareAgendaItems, type AgendaItem, type AgendaSlot, type TimeRange } from './agenda-item';
import { createRangeFilter, listAgenda, listTeamAgendaSlots } from './queries';

/** The change feed sends the team's planning from this many days before a phone's first sync. */
const SYNCED_TEAM_HISTORY_DAYS = 35;
const PAGE_SIZE = 200;

async function listAbsenceItems(
  database: Database,
  t: TFunction,
  range: TimeRange,
  userId: string | undefined,
  timeZone: string,
): Promise<AgendaItem[]> {
  const absences = await listRecords(database, 'absence', {
    userId,
    status: 'approved',
    startsBefore: addDays(getDay(range.end, timeZone), 1),
    endsAfter: addDays(getDay(range.start, timeZone), -1),
  });
  return absences.map((absence) => {
    const { start, end } = getAbsenceRange(absence, timeZone);
    return {
      id: absence.id,
      entity: 'absence',
      kind: 'absence',
      title: t(`absences.kinds.${absence.kind}`),
      kindLabel: t('calendar.kinds.absence'),
      start: start.toISOString(),
      end: end.toISOString(),
      userId: absence.userId,
      isPending: absence.isPending,
    };
  });
}

async function listBookingItems(
  database: Database,
  t: TFunction,
  range: TimeRange,
  userId: string | undefined,
): Promise<AgendaItem[]> {
  const trips = await listTrips(database, { ...createRangeFilter(range), userId, status: 'booked' });
  return trips.map(({ id, booking, vehicle }) => ({
    id,
    entity: 'vehicle_booking',
    kind: 'booking',
    title: vehicle.label,
    kindLabel: t('calendar.kinds.booking'),
    start: booking.start,
    end: booking.end,
    userId: booking.userId,
    isPending: booking.isPending,
  }));
}

/** A user's agenda with their approved absences and vehicle bookings, by start. Without `userId`, the whole team's. */
export function useCalendarItems(range: TimeRange, userId: string | undefined) {
  const { t, i18n } = useTranslation();
  const { timeZone } = useAccount();
  return useCacheQuery({
    key: ['calendarItems', range.start, range.end, userId, timeZone, i18n.language],
    topics: ['assignment', 'calendar_item', 'client', 'absence', 'vehicle_booking', 'vehicle'],
    keepsPreviousData: true,
    async read(database) {
      const lists = await Promise.all([
        listAbsenceItems(database, t, range, userId, timeZone),
        listAgenda(database, t, range, userId),
        listBookingItems(database, t, range, userId),
      ]);
      return lists.flat().sort(compareAgendaItems);
    },
  });
}

/** What `useCalendarItems` lists for the whole team, counted in SQL: a team's month has thousands of items. */
export function useTeamSlots(range: TimeRange, isEnabled: boolean) {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  return useCacheQuery({
    key: ['teamSlots', range.start, range.end, timeZone],
    topics: ['assignment', 'calendar_item', 'absence', 'vehicle_booking', 'vehicle'],
    isEnabled,
    keepsPreviousData: true,
    read: async (database): Promise<AgendaSlot[]> => [
      ...(await listAbsenceItems(database, t, range, undefined, timeZone)),
      ...(await listTeamAgendaSlots(database, range)),
      ...(await listBookingItems(database, t, range, undefined)),
    ],
  });
}

/** Downloads colleagues' planning for days that the change feed leaves out. It returns whether that is still missing. */
export function useOlderTeamPlanning(firstDay: Day, lastDay: Day, userId: string | undefined): boolean {
  const session = useSession();
  const isOnline = useIsOnline();
  const { user, timeZone } = useAccount();
  const { today } = useFormat();
  const isNeeded = userId !== user.id && firstDay < addDays(today, -SYNCED_TEAM_HISTORY_DAYS);
  const { isSuccess, isFetching } = useQuery({
    queryKey: ['olderTeamPlanning', firstDay, lastDay, userId],
    enabled: isNeeded && isOnline,
    async queryFn() {
      const { start, end } = getDayRange(firstDay, lastDay, timeZone);
      await downloadPlanning(session, { from: start.toISOString(), until: end.toISOString(), userId });
      return true;
    },
  });
  return isNeeded && !isSuccess && !isFetching;
}

async function downloadPlanning(
  { api, database }: Session,
  filter: { from: string; until: string; userId?: string },
): Promise<void> {
  const sources = [
    { path: '/assignments', entity: 'assignment' },
    { path: '/calendar-items', entity: 'calendar_item' },
  ] as const;
  for (const { path, entity } of sources) {
    let cursor: string | undefined;
    do {
      const page = await getData(
        api.GET(path, { params: { query: { ...filter, limit: PAGE_SIZE, cursor } } }),
      );
      await database.runTransaction((transaction) => storeRecords(transaction, entity, page.items));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
}
