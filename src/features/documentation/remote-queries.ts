import { useQuery } from '@tanstack/react-query';

import { getData } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { HistoryList } from '@/api/schema';
import { deleteRecords, storeRecords } from '@/database/write-records';
import { useClientLookup } from '@/features/clients/queries';
import { MINUTE_MS } from '@/lib/dates';
import type { Session } from '@/session/session';
import { useAccount, useSession } from '@/session/session-context';

const PAGE_SIZE = 200;
const historyEntities = ['documentation', 'time_entry'] as const;

/** The pull leaves out the files of clients that a coordinator reads without being assigned. */
export function useIsUnassignedClient(clientId: string | undefined): boolean {
  const { user } = useAccount();
  const client = useClientLookup()(clientId);
  return !!client && !client.assignedUserIds.includes(user.id);
}

/** Stores each page as it arrives, then removes what the server no longer has. */
async function downloadHistory({ api, database }: Session, clientId: string): Promise<null> {
  const cachedRows = await database.query<{ id: string }>(
    'SELECT id FROM server_records WHERE entity IN (?, ?) AND client_id = ?',
    [...historyEntities, clientId],
  );
  const removedIds = new Set(cachedRows.map((row) => row.id));
  let cursor: string | undefined;
  do {
    const params = { path: { id: clientId }, query: { cursor, limit: PAGE_SIZE } };
    const { items, nextCursor }: HistoryList = await getData(api.GET('/clients/{id}/history', { params }));
    await database.runTransaction(async (transaction) => {
      await storeRecords(
        transaction,
        'documentation',
        items.flatMap((item) => item.documentation ?? []),
      );
      await storeRecords(
        transaction,
        'time_entry',
        items.flatMap((item) => item.timeEntry ?? []),
      );
    });
    items.forEach((item) => removedIds.delete(item.id));
    cursor = nextCursor ?? undefined;
  } while (cursor);
  await database.runTransaction(async (transaction) => {
    for (const entity of historyEntities) await deleteRecords(transaction, entity, [...removedIds]);
  });
  return null;
}

/** Fills the cache with the history of a client that the user is not assigned to. */
export function useHistoryDownload(clientId: string) {
  const session = useSession();
  return useQuery({
    queryKey: ['historyDownload', clientId],
    queryFn: () => downloadHistory(session, clientId),
    enabled: useIsUnassignedClient(clientId),
    staleTime: MINUTE_MS,
  });
}

async function downloadEntry({ api, database }: Session, id: string): Promise<null> {
  const options = { params: { path: { id } } };
  try {
    const entry = await getData(api.GET('/documentation/{id}', options));
    const { items } = await getData(api.GET('/documentation/{id}/signatures', options));
    await database.runTransaction(async (transaction) => {
      await storeRecords(transaction, 'documentation', [entry]);
      await storeRecords(transaction, 'signature', items);
    });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    await database.runTransaction((transaction) => deleteRecords(transaction, 'documentation', [id]));
  }
  return null;
}

/** Fills the cache with an entry and its signatures when the pull does not deliver them. */
export function useEntryDownload(id: string, isEnabled: boolean) {
  const session = useSession();
  return useQuery({
    queryKey: ['entryDownload', id],
    queryFn: () => downloadEntry(session, id),
    enabled: isEnabled,
  });
}
