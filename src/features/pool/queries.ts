import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getData } from '@/api/client';
import type { Assignment } from '@/api/schema';
import { useNow } from '@/device/device-context';
import { useCalendarItems } from '@/features/calendar/calendar-queries';
import { findClash, isAbsentDuring } from '@/features/calendar/conflicts';
import { getLoadedDays } from '@/features/calendar/periods';
import { getDay, getDayRange, getEpochMs, HOUR_MS } from '@/lib/dates';
import { useRecords } from '@/session/queries';
import { useAccount, useIsOnline, useSession } from '@/session/session-context';

const STARTING_SOON_MS = 24 * HOUR_MS;

/** The pooled assignments that have not ended, by start. The lists are undefined while `query` loads. */
export function usePool() {
  const userId = useAccount().user.id;
  const nowMs = useNow().getTime();
  const query = useRecords('assignment', { status: 'pooled' });
  const lists = useMemo(() => {
    const items = query.data?.filter(({ end }) => getEpochMs(end) > nowMs);
    return {
      /** Released by others, cover requests included. */
      openItems: items?.filter(({ releasedBy }) => releasedBy !== userId),
      ownReleases: items?.filter(({ releasedBy }) => releasedBy === userId),
      /** Addressed to the signed-in user. */
      coverRequests: items?.filter(({ coverRecipientId }) => coverRecipientId === userId),
      /** Running, or starting within 24 hours. */
      itemsStartingSoon: items?.filter(({ start }) => getEpochMs(start) <= nowMs + STARTING_SOON_MS),
    };
  }, [query.data, userId, nowMs]);
  return { query, ...lists };
}

/** How an assignment fits the signed-in user's calendar. Undefined while that loads. */
export function useFit(assignment: Assignment) {
  const { user, timeZone } = useAccount();
  // Whole months, so that the rows of a list share one query.
  const { firstDay } = getLoadedDays('month', getDay(assignment.start, timeZone));
  const { lastDay } = getLoadedDays('month', getDay(assignment.end, timeZone));
  const { data: items, isPlaceholderData } = useCalendarItems(
    getDayRange(firstDay, lastDay, timeZone),
    user.id,
  );
  if (!items || isPlaceholderData) return undefined;
  return {
    isAbsent: isAbsentDuring(items, assignment),
    clash: findClash(items, assignment, [assignment.id]),
  };
}

/** The server's ranking of who could take an assignment. It loads again on every visit and on reconnect. */
export function useCandidates(id: string) {
  const { api, sync } = useSession();
  return useQuery({
    queryKey: ['candidates', id],
    enabled: useIsOnline(),
    async queryFn() {
      // The assignment itself can still be in the outbox.
      await sync.sendRequests();
      return (await getData(api.GET('/assignments/{id}/candidates', { params: { path: { id } } }))).items;
    },
  });
}
