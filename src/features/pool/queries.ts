import { useMemo } from 'react';

import { useNow } from '@/device/device-context';
import { getEpochMs, HOUR_MS } from '@/lib/dates';
import { useRecords } from '@/session/queries';
import { useAccount } from '@/session/session-context';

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
