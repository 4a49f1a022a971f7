import { skipToken, useQuery } from '@tanstack/react-query';

import type { FileAsset } from '@/api/schema';
import type { Queryable } from '@/database/database';
import { getIndexedFields } from '@/database/entities';
import { listRecords } from '@/database/read-records';
import { useCacheQuery } from '@/session/queries';
import { useIsOnline, useSession } from '@/session/session-context';
import { listOutboxItems, listUnsentRecords } from '@/sync/outbox-items';
import type { Rejection } from '@/sync/types';

import { loadThumbnailUri } from './content';
import { isImage } from './file-type';
import type { PreparedFile } from './prepare-file';

/** `uploadState` is `failed` after any attempt that did not finish, and `rejection` is set if the server refused it. */
export type ListedFile = FileAsset & { rejection?: Rejection };

/** `parentId` is an entry, a message or a booking. */
export type FileFilter = { ids: string[] } | { clientId: string } | { parentId: string };

function matchesFilter(file: FileAsset, filter: FileFilter): boolean {
  if ('ids' in filter) return filter.ids.includes(file.id);
  if ('clientId' in filter) return file.clientId === filter.clientId;
  return getIndexedFields('file_asset', file).parentId === filter.parentId;
}

/** Newest first. It includes rejected uploads, which the cache's view leaves out, so that they can be retried. */
export async function listFiles(database: Queryable, filter: FileFilter): Promise<ListedFile[]> {
  const attemptedIds = new Set(
    (await listOutboxItems(database)).filter((item) => item.attemptCount > 0).map((item) => item.id),
  );
  const filesById = new Map<string, ListedFile>();
  for (const file of await listRecords(database, 'file_asset', filter)) {
    filesById.set(
      file.id,
      file.isPending && attemptedIds.has(file.id) ? { ...file, uploadState: 'failed' } : file,
    );
  }
  for (const { entity, record, rejection, isDeletion } of await listUnsentRecords(database)) {
    if (entity === 'file_asset' && record && rejection && !isDeletion && matchesFilter(record, filter)) {
      filesById.set(record.id, { ...record, uploadState: 'failed', rejection });
    }
  }
  return [...filesById.values()].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

export function useFiles(filter: FileFilter) {
  return useCacheQuery({
    key: ['files', filter],
    topics: ['file_asset'],
    read: (database) => listFiles(database, filter),
    keepsPreviousData: 'ids' in filter,
  });
}

/** Undefined for a PDF, and for a photo that is not on the phone yet. It tries again after a reconnect. */
export function useThumbnailUri(file: PreparedFile): string | undefined {
  const session = useSession();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['thumbnail', file.id],
    queryFn: isImage(file) ? () => loadThumbnailUri(session, file) : skipToken,
    enabled: (query) => isOnline || query.state.status !== 'error',
    staleTime: Infinity,
  }).data;
}
