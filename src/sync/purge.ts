import type { Database, Transaction } from '@/database/database';
import { getLocalValue, setLocalValue } from '@/database/local-values';
import { listRecords } from '@/database/read-records';
import { deleteRecordsWhere } from '@/database/write-records';
import type { FileStore } from '@/device/types';

export const PULL_STATE_KEY = 'pull_state';
const READABLE_IDS_KEY = 'readable_ids';
const EXPIRED_CLIENT_IDS_KEY = 'expired_client_ids';

/** Records that are read through their client. A user keeps their own time entries. Takes the user's id. */
const INHERITS_CLIENT_ACCESS = `client_id IS NOT NULL AND (
  entity IN ('client', 'contact', 'documentation', 'signature', 'file_asset', 'service_quota', 'task')
  OR (entity = 'time_entry' AND user_id <> ?))`;

/** Deletes the records of clients and threads that are not listed. It does nothing while the lists are unchanged. */
export async function purgeUnreadableRecords(
  transaction: Transaction,
  userId: string,
  { clientIds, threadIds }: { clientIds: string[]; threadIds: string[] },
): Promise<void> {
  const readableIds = `${clientIds.join()} ${threadIds.join()}`;
  if ((await getLocalValue(transaction, READABLE_IDS_KEY)) === readableIds) return;
  await deleteRecordsWhere(
    transaction,
    `${INHERITS_CLIENT_ACCESS} AND client_id NOT IN (SELECT value FROM json_each(?))`,
    [userId, JSON.stringify(clientIds)],
  );
  await deleteRecordsWhere(
    transaction,
    `entity IN ('thread', 'message', 'file_asset') AND thread_id IS NOT NULL
     AND thread_id NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(threadIds)],
  );
  await setLocalValue(transaction, READABLE_IDS_KEY, readableIds);
}

/** Makes the next pull purge even if its lists are unchanged. */
export function schedulePurge(transaction: Transaction): Promise<void> {
  return setLocalValue(transaction, READABLE_IDS_KEY, null);
}

/** Deletes the clients whose cover has ended, for a phone that cannot ask the server. */
export async function purgeExpiredClients(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const rows = await transaction.query<{ id: string }>(
    "SELECT id FROM server_records WHERE entity = 'client' AND end_at <= ?",
    [now.toISOString()],
  );
  if (rows.length === 0) return;
  const clientIds = rows.map((row) => row.id);
  await deleteRecordsWhere(
    transaction,
    `${INHERITS_CLIENT_ACCESS} AND client_id IN (SELECT value FROM json_each(?))`,
    [userId, JSON.stringify(clientIds)],
  );
  const earlierIds = (await getLocalValue<string[]>(transaction, EXPIRED_CLIENT_IDS_KEY)) ?? [];
  await setLocalValue(transaction, EXPIRED_CLIENT_IDS_KEY, [...earlierIds, ...clientIds]);
}

/** True if `purgeExpiredClients` deleted a client that the server still lists, as after a wrong clock. */
export async function hasPurgedReadableClient(
  transaction: Transaction,
  readableClientIds: string[],
): Promise<boolean> {
  const expiredIds = await getLocalValue<string[]>(transaction, EXPIRED_CLIENT_IDS_KEY);
  if (!expiredIds) return false;
  await setLocalValue(transaction, EXPIRED_CLIENT_IDS_KEY, null);
  return expiredIds.some((id) => readableClientIds.includes(id));
}

/** Empties the cache for a reload. The outbox stays, and so do the user and organisation that every screen needs. */
export async function resetCache(transaction: Transaction, userId: string): Promise<void> {
  await deleteRecordsWhere(transaction, "entity <> 'organisation' AND id <> ?", [userId]);
  await setLocalValue(transaction, PULL_STATE_KEY, null);
  await schedulePurge(transaction);
}

/** A stored file's name starts with the id of its `file_asset`. */
export function getFileId(fileName: string): string {
  return fileName.split('.')[0] ?? fileName;
}

/** Deletes the stored files among `fileNames` that neither the cache nor the outbox refers to. */
export async function deleteOrphanedFiles(
  database: Database,
  files: FileStore,
  fileNames: string[],
): Promise<void> {
  const rows = await database.query<{ id: string }>(
    "SELECT id FROM server_records WHERE entity = 'file_asset' UNION SELECT id FROM outbox WHERE entity = 'file_asset'",
  );
  const referencedIds = new Set(rows.map((row) => row.id));
  for (const name of fileNames) {
    if (!referencedIds.has(getFileId(name))) await files.remove(name);
  }
}

/**
 * Runs `work` and then deletes the stored files whose records it removed. A file that is being
 * queued has no record yet, so only files that had one before are candidates.
 */
export async function runWithFileCleanup<Result>(
  { database, files }: { database: Database; files: FileStore },
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const storedNames = await files.list();
  if (storedNames.length === 0) return database.runTransaction(work);
  const known = await listRecords(database, 'file_asset', { ids: storedNames.map(getFileId) });
  const knownIds = new Set(known.map((file) => file.id));
  const result = await database.runTransaction(work);
  await deleteOrphanedFiles(
    database,
    files,
    storedNames.filter((name) => knownIds.has(getFileId(name))),
  );
  return result;
}
