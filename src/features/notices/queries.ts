import type { Queryable } from '@/database/database';
import { parseRecordRow, type Cached, type RecordRow } from '@/database/read-records';
import { useCacheQuery } from '@/session/queries';
import { useSession } from '@/session/session-context';

/** Newest first. */
export async function listUnreadNotices(source: Queryable, userId: string): Promise<Cached<'notice'>[]> {
  const rows = await source.query<RecordRow>(
    `SELECT data, is_pending, start_at FROM records
     WHERE entity = 'notice' AND instr(json_extract(data, '$.readBy'), ?) = 0 ORDER BY start_at DESC`,
    [userId],
  );
  return rows.map((row) => parseRecordRow<'notice'>(row));
}

export function useUnreadNoticeCount(): number {
  const { userId } = useSession();
  const { data } = useCacheQuery({
    key: ['unreadNoticeCount'],
    topics: ['notice'],
    read: async (database) => (await listUnreadNotices(database, userId)).length,
  });
  return data ?? 0;
}
