import { isRefusal, type ApiError } from '@/api/errors';
import type { Transaction } from '@/database/database';
import { getRevision, type Entity, type RecordByEntity } from '@/database/entities';
import { getServerRevision } from '@/database/read-records';
import { deleteRecords, storeRecords } from '@/database/write-records';

import { listOutboxItems } from './outbox-items';
import { markOutboxChanged } from './outbox-write';
import { schedulePurge } from './purge';
import { advanceRequestRevision, recordOwnRevision } from './revisions';
import type { OutboxItem, Rejection, SyncContext } from './types';
import { sendUpload } from './upload';

/** Uploads have their own queue, so that a slow file holds back no other change. */
export type Queue = 'requests' | 'uploads';

/** Sends the queue's items in order. It rejects at the first failure that a retry can cure. */
export async function replayOutbox(context: SyncContext, queue: Queue): Promise<void> {
  const { database } = context;
  const claimItem = () => database.runTransaction((transaction) => claimNextItem(transaction, queue));
  for (let item = await claimItem(); item; item = await claimItem()) {
    const sentItem = item;
    try {
      const result = await sendItem(context, sentItem);
      await database.runTransaction((transaction) => acknowledgeItem(transaction, sentItem, result));
    } catch (error) {
      if (!isRefusal(error) || error.code === 'unexpected_response') throw error;
      await database.runTransaction((transaction) => rejectItem(transaction, sentItem, error));
    }
  }
}

/** An item waits for each earlier item of its own record and of the records that it depends on. */
function findNextItem(items: OutboxItem[], queue: Queue): OutboxItem | undefined {
  const waitingRecordIds = new Set<string>();
  for (const item of items) {
    const isInQueue = (item.request.method === 'UPLOAD') === (queue === 'uploads');
    const isHeld = [item.id, ...item.dependsOn].some((id) => waitingRecordIds.has(id));
    if (isInQueue && !isHeld && !item.rejection) return item;
    waitingRecordIds.add(item.id);
  }
  return undefined;
}

/** Counts the attempt before the request leaves, which fixes the request for every replay. */
async function claimNextItem(transaction: Transaction, queue: Queue): Promise<OutboxItem | undefined> {
  const item = findNextItem(await listOutboxItems(transaction), queue);
  if (!item) return undefined;
  const request = item.attemptCount === 0 ? await advanceRequestRevision(transaction, item) : item.request;
  await transaction.query(
    'UPDATE outbox SET request = ?, attempt_count = attempt_count + 1 WHERE sequence = ?',
    [JSON.stringify(request), item.sequence],
  );
  return { ...item, request };
}

async function sendItem(context: SyncContext, item: OutboxItem): Promise<RecordByEntity[Entity] | null> {
  const { request } = item;
  const response =
    request.method === 'UPLOAD'
      ? await sendUpload(context, item, request)
      : await context.send({
          method: request.method,
          path: request.path,
          headers: {
            'Idempotency-Key': item.idempotencyKey,
            ...(request.body && { 'Content-Type': 'application/json' }),
          },
          body: request.body && JSON.stringify(request.body),
        });
  return response.status === 204 ? null : JSON.parse(response.body as string);
}

async function acknowledgeItem(
  transaction: Transaction,
  item: OutboxItem,
  result: RecordByEntity[Entity] | null,
): Promise<void> {
  const [row] = await transaction.query<{ was_pulled: number; data: string | null }>(
    'DELETE FROM outbox WHERE sequence = ? AND idempotency_key = ? RETURNING was_pulled, data',
    [item.sequence, item.idempotencyKey],
  );
  markOutboxChanged(transaction, item.entity);
  if (result) await recordOwnRevision(transaction, item, getRevision(result));
  if (!row) return;
  if (row.data === null) return deleteRecords(transaction, item.entity, [item.id]);

  // Without a response body, the pending record stands in until the next pull.
  const record: RecordByEntity[Entity] = result ?? JSON.parse(row.data);
  const cachedRevision = await getServerRevision(transaction, item.entity, record.id);
  const isOutdated = row.was_pulled && (cachedRevision === null || cachedRevision >= getRevision(record));
  if (!isOutdated) await storeRecords(transaction, item.entity, [record]);
  // A replayed answer can belong to a client that the user has lost since the first attempt.
  if (item.attemptCount > 0) await schedulePurge(transaction);
}

async function rejectItem(transaction: Transaction, item: OutboxItem, error: ApiError): Promise<void> {
  const rejection: Rejection = {
    status: error.status,
    code: error.code,
    detail: error.message,
    conflictingId: error.conflictingId,
  };
  await transaction.query('UPDATE outbox SET rejection = ? WHERE sequence = ? AND idempotency_key = ?', [
    JSON.stringify(rejection),
    item.sequence,
    item.idempotencyKey,
  ]);
  markOutboxChanged(transaction, item.entity);
}
