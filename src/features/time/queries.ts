import { addDays, getDayRange, type Day } from '@/lib/dates';
import { useCacheQuery } from '@/session/queries';
import { useAccount, useSession } from '@/session/session-context';

import { addDocumentationIds, getRunningTimer, listOwnEntries, listUnlinkedVisits } from './reads';
import { isUndocumented } from './rules/documentation-link';
import { getWeek, summariseWeek } from './rules/week';

/** `data` is null while no timer of the user runs. */
export function useRunningTimer() {
  const session = useSession();
  return useCacheQuery({
    key: ['runningTimer'],
    topics: ['time_entry', 'documentation'],
    read: () => getRunningTimer(session),
  });
}

/** The user's stopped entries in the ISO week that contains `day`. */
export function useWeekSummary(day: Day) {
  const session = useSession();
  const { timeZone } = useAccount();
  const week = getWeek(day);
  return useCacheQuery({
    key: ['weekSummary', week.firstDay, timeZone],
    topics: ['time_entry', 'documentation'],
    keepsPreviousData: true,
    async read() {
      const { start, end } = getDayRange(addDays(week.firstDay, -1), week.lastDay, timeZone);
      const entries = await addDocumentationIds(session, await listOwnEntries(session, start, end));
      return summariseWeek(week, entries, timeZone);
    },
  });
}

/** The user's visits without documentation from `firstDay` to `lastDay`, by start. */
export function useUndocumentedEntries(firstDay: Day, lastDay: Day) {
  const session = useSession();
  const { timeZone } = useAccount();
  return useCacheQuery({
    key: ['undocumentedEntries', firstDay, lastDay, timeZone],
    topics: ['time_entry', 'documentation'],
    async read() {
      const { start, end } = getDayRange(firstDay, lastDay, timeZone);
      const unlinkedEntries = await listUnlinkedVisits(session, start, end);
      return (await addDocumentationIds(session, unlinkedEntries)).filter(isUndocumented);
    },
  });
}
