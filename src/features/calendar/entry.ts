import type { User } from '@/api/schema';
import { listRecords, type Cached } from '@/database/read-records';
import { addMinutes } from '@/lib/dates';
import { useCacheQuery } from '@/session/queries';

/** A record that the calendar's editor writes. */
export type Entry =
  | { entity: 'assignment'; record: Cached<'assignment'> }
  | { entity: 'calendar_item'; record: Cached<'calendar_item'> };

export type EntryKind = Cached<'calendar_item'>['kind'];

type Viewer = Pick<User, 'id' | 'role'>;

export function getEntryKind(entry: Entry): EntryKind {
  return entry.entity === 'assignment' ? 'assignment' : entry.record.kind;
}

/** Undefined for an assignment in the pool. */
export function getEntryUserId(entry: Entry): string | undefined {
  return entry.entity === 'assignment' ? entry.record.ownerId : entry.record.userId;
}

export function canEditEntry(entry: Entry, viewer: Viewer): boolean {
  const isCoordinator = viewer.role !== 'caseworker';
  if (entry.entity === 'calendar_item') {
    return isCoordinator || entry.record.kind !== 'shift' || !entry.record.plannedBy;
  }
  const { status, ownerId, clientId } = entry.record;
  const isOpen = status === 'scheduled' || status === 'pooled';
  return isOpen && !!clientId && (isCoordinator || ownerId === viewer.id);
}

/** A releaser who still reads the client can also cancel what nobody has taken. */
export function canCancelEntry(entry: Entry, viewer: Viewer): boolean {
  if (canEditEntry(entry, viewer)) return true;
  if (entry.entity !== 'assignment') return false;
  const { status, releasedBy, clientId } = entry.record;
  return status === 'pooled' && releasedBy === viewer.id && !!clientId;
}

/** The later entries of the series of `entry`, by start. */
export function useFollowingEntries(entry: Entry | undefined): Entry[] {
  const { data } = useCacheQuery({
    key: ['followingEntries', entry?.record.seriesId, entry?.record.start],
    topics: ['assignment', 'calendar_item'],
    async read(database) {
      if (!entry?.record.seriesId) return [];
      const filter = { parentId: entry.record.seriesId, startsFrom: addMinutes(entry.record.start, 1) };
      const records = await listRecords(database, entry.entity, filter);
      return records
        .filter(({ id }) => id !== entry.record.id)
        .map((record) => ({ entity: entry.entity, record }) as Entry);
    },
  });
  return data ?? [];
}
