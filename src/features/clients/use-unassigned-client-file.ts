import { useQuery } from '@tanstack/react-query';

import { getData } from '@/api/client';
import type { Client } from '@/api/schema';
import type { Transaction } from '@/database/database';
import type { RecordByEntity } from '@/database/entities';
import { deleteRecordsWhere, storeRecords } from '@/database/write-records';
import type { Session } from '@/session/session';
import { useIsOnline, useSession } from '@/session/session-context';
import { runWithFileCleanup } from '@/sync/purge';

const PAGE_SIZE = 200;

async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<{ items: Item[]; nextCursor: string | null }>,
): Promise<Item[]> {
  let page = await fetchPage(undefined);
  const items = [...page.items];
  while (page.nextCursor) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}

async function replaceRecords<E extends 'contact' | 'file_asset'>(
  transaction: Transaction,
  entity: E,
  clientId: string,
  records: RecordByEntity[E][],
): Promise<void> {
  await deleteRecordsWhere(transaction, 'entity = ? AND client_id = ?', [entity, clientId]);
  await storeRecords(transaction, entity, records);
}

async function fetchContactsAndFiles(session: Session, id: string): Promise<null> {
  const getOptions = (cursor: string | undefined) => ({
    params: { path: { id }, query: { cursor, limit: PAGE_SIZE } },
  });
  const [contacts, files] = await Promise.all([
    fetchAllPages((cursor) => getData(session.api.GET('/clients/{id}/contacts', getOptions(cursor)))),
    fetchAllPages((cursor) => getData(session.api.GET('/clients/{id}/files', getOptions(cursor)))),
  ]);
  await runWithFileCleanup(session, async (transaction) => {
    await replaceRecords(transaction, 'contact', id, contacts);
    await replaceRecords(transaction, 'file_asset', id, files);
  });
  return null;
}

/**
 * The sync brings only the master data of a client that a coordinator is not assigned to. This
 * fetches the contacts and files into the cache, and the server audits that they were opened.
 */
export function useUnassignedClientFile(client: Pick<Client, 'id' | 'assignedUserIds'> | null | undefined) {
  const session = useSession();
  const isOnline = useIsOnline();
  const isUnassigned = !!client && !client.assignedUserIds.includes(session.userId);
  return useQuery({
    queryKey: ['unassignedClientFile', client?.id],
    queryFn: () => fetchContactsAndFiles(session, client?.id ?? ''),
    // After a failure it runs again on reconnect.
    enabled: (query) => isUnassigned && (isOnline || query.state.status !== 'error'),
    gcTime: 0,
  });
}
