import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getData } from '@/api/client';
import type { StaffList, StaffMember } from '@/api/schema';
import { getLocalValue, setLocalValue } from '@/database/local-values';
import { MINUTE_MS } from '@/lib/dates';
import { useCacheQuery } from '@/session/queries';
import type { Session } from '@/session/session';
import { useIsOnline, useSession, useSyncStatus } from '@/session/session-context';

const SNAPSHOT_KEY = 'staff.timeSnapshot';
const PAGE_SIZE = 200;

/** What the staff overview needs of other users' time entries, which the phone does not cache. */
export interface TimeSnapshot {
  fetchedAt: string;
  timesByUserId: Record<string, Pick<StaffMember, 'hasRunningTimer' | 'monthMinutes'>>;
}

export async function refreshTimeSnapshot(session: Session): Promise<TimeSnapshot> {
  const snapshot: TimeSnapshot = { fetchedAt: session.device.getNow().toISOString(), timesByUserId: {} };
  let cursor: string | undefined;
  do {
    const page: StaffList = await getData(
      session.api.GET('/staff', { params: { query: { cursor, limit: PAGE_SIZE } } }),
    );
    for (const { userId, hasRunningTimer, monthMinutes } of page.items) {
      snapshot.timesByUserId[userId] = { hasRunningTimer, monthMinutes };
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  await session.database.runTransaction((transaction) => setLocalValue(transaction, SNAPSHOT_KEY, snapshot));
  return snapshot;
}

/** The stored snapshot. While the screen is in view, it is fetched again each minute and after each sync. */
export function useTimeSnapshot() {
  const session = useSession();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const refresh = useQuery({
    queryKey: ['refreshTimeSnapshot', lastSyncedAt],
    queryFn: () => refreshTimeSnapshot(session),
    enabled: isFocused && isOnline,
    refetchInterval: MINUTE_MS,
  });
  const { data } = useCacheQuery({
    key: ['timeSnapshot'],
    topics: ['local_values'],
    read: (database) => getLocalValue<TimeSnapshot>(database, SNAPSHOT_KEY),
  });
  return { snapshot: data ?? undefined, isOutdated: !isOnline || refresh.isError };
}
