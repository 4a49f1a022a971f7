import { useInfiniteQuery } from '@tanstack/react-query';

import { useCacheQuery } from '@/session/queries';
import { useSession } from '@/session/session-context';

import { listMessagePage, listThreadSummaries, type ThreadMessage } from './read-messages';

const PAGE_SIZE = 60;
/** With more unread messages, rendering up to the first of them would keep the list busy for seconds. */
const MAX_PRELOADED_UNREAD_COUNT = 200;

export function useThreadSummaries() {
  const { userId } = useSession();
  return useCacheQuery({
    key: ['threadSummaries'],
    topics: ['thread', 'message'],
    read: (database) => listThreadSummaries(database, userId),
  });
}

export function useUnreadMessageCount(): number {
  const { data: summaries = [] } = useThreadSummaries();
  return summaries.reduce((total, summary) => total + summary.unreadCount, 0);
}

/** A thread's messages, newest first, one page at a time. The first page reaches past the unread messages. */
export function useMessages(threadId: string, unreadCount: number) {
  const { database } = useSession();
  const firstPageSize = PAGE_SIZE + (unreadCount <= MAX_PRELOADED_UNREAD_COUNT ? unreadCount : 0);
  return useInfiniteQuery({
    queryKey: ['messages', threadId, firstPageSize],
    meta: { topics: ['message'] },
    staleTime: Infinity,
    // Reopening a thread must not read every page that was scrolled through before.
    gcTime: 0,
    initialPageParam: null as number | null,
    queryFn: ({ pageParam: beforeSequence }) =>
      listMessagePage(database, threadId, beforeSequence, beforeSequence ? PAGE_SIZE : firstPageSize),
    getNextPageParam(page) {
      const oldestSequence = page.at(-1)?.sequence ?? 0;
      return oldestSequence > 1 ? oldestSequence : undefined;
    },
    select: flattenPages,
  });
}

function flattenPages({ pages }: { pages: ThreadMessage[][] }): ThreadMessage[] {
  return pages.flat();
}
