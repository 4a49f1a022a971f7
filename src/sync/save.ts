import { ApiError } from '@/api/errors';
import type { Entity, RecordByEntity } from '@/database/entities';
import { storeRecords } from '@/database/write-records';

import type { SyncEngine } from './engine';
import { listOutboxItems } from './outbox-items';
import { discardItems, enqueueChange, markOutboxChanged, retryRejectedItem } from './outbox-write';
import { deleteOrphanedFiles, getFileId } from './purge';
import type { Change, SyncContext } from './types';

export type WriteContext = SyncContext & { sync: SyncEngine };

function enqueueChanges(context: WriteContext, changes: Change[], canMerge: boolean): Promise<number[]> {
  return context.database.runTransaction(async (transaction) => {
    const sequences: number[] = [];
    for (const change of changes)
      sequences.push(await enqueueChange(transaction, context.device, change, canMerge));
    return sequences;
  });
}

/** Like `saveChanges`, but leaves the sending to the next sync, so that frequent autosaves merge. */
export async function queueChanges(context: WriteContext, changes: Change[]): Promise<void> {
  await enqueueChanges(context, changes, true);
}

/** Stores all changes or none, and resolves as soon as they are safe on the phone. */
export async function saveChanges(context: WriteContext, changes: Change[]): Promise<void> {
  await enqueueChanges(context, changes, true);
  context.sync.requestSync();
}

/**
 * For forms that show a refusal in place. Online it waits for the answer, and rejects with the
 * ApiError after taking the changes out of the outbox, since the form still holds them.
 */
export async function saveChangesAndWait(
  context: WriteContext,
  changes: Change[],
): Promise<'confirmed' | 'pending'> {
  const sequences = await enqueueChanges(context, changes, false);
  // After a failed attempt the changes stay pending, which is the result below.
  if (context.status.getState().isOnline) await context.sync.sendRequests().catch(() => undefined);
  context.sync.requestSync();

  const remainingItems = (await listOutboxItems(context.database)).filter((item) =>
    sequences.includes(item.sequence),
  );
  const rejection = remainingItems.find((item) => item.rejection)?.rejection;
  if (!rejection) return remainingItems.length === 0 ? 'confirmed' : 'pending';
  if (!changes.some((change) => change.replacesRejected)) {
    await context.database.runTransaction(async (transaction) => {
      for (const item of remainingItems) {
        await transaction.query('DELETE FROM outbox WHERE sequence = ?', [item.sequence]);
        markOutboxChanged(transaction, item.entity);
      }
    });
  }
  throw new ApiError(rejection);
}

/** Stores the answer of an online-only operation, and pulls what else it changed. */
export async function storeServerRecords<E extends Entity>(
  context: WriteContext,
  entity: E,
  records: RecordByEntity[E][],
): Promise<void> {
  await context.database.runTransaction((transaction) => storeRecords(transaction, entity, records));
  context.sync.requestSync();
}

export async function retryRejectedRecord(context: WriteContext, recordId: string): Promise<void> {
  await context.database.runTransaction((transaction) => retryRejectedItem(transaction, recordId));
  context.sync.requestSync();
}

/** Drops a record's unsent changes, and its queued file if it has one. */
export async function discardUnsentRecord(context: WriteContext, recordId: string): Promise<void> {
  await context.database.runTransaction((transaction) => discardItems(transaction, recordId));
  const fileNames = (await context.files.list()).filter((name) => getFileId(name) === recordId);
  await deleteOrphanedFiles(context.database, context.files, fileNames);
  context.sync.requestSync();
}
