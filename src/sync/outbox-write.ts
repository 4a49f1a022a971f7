import type { Transaction } from '@/database/database';
import type { Entity } from '@/database/entities';
import { getServerRevision } from '@/database/read-records';
import { getRecordValues, RECORD_COLUMNS } from '@/database/record-columns';
import type { DeviceServices } from '@/device/types';

import { listOutboxItems } from './outbox-items';
import { getRequestRevision, setRequestRevision } from './revisions';
import type { Change, OutboxItem } from './types';

/** Adds `change` to the outbox and returns the sequence of its item. */
export async function enqueueChange(
  transaction: Transaction,
  device: DeviceServices,
  change: Change,
  canMerge = true,
): Promise<number> {
  const items = await listOutboxItems(transaction);
  const recordItems = items.filter((item) => item.id === change.id);
  const rejectedItem = recordItems.find((item) => item.rejection);
  const lastItem = recordItems.at(-1);

  if (change.replacesRejected && rejectedItem) {
    // The replacement keeps the position, so that it still precedes the items that depend on it.
    await transaction.query('DELETE FROM outbox WHERE id = ? AND sequence >= ?', [
      change.id,
      rejectedItem.sequence,
    ]);
    const serverRevision = await getServerRevision(transaction, change.entity, change.id);
    const request = setRequestRevision(change.request, serverRevision ?? 0);
    return writeItem(transaction, device, { ...change, request }, rejectedItem.sequence);
  }
  if (canMerge && lastItem && isMergeable(lastItem, change, items)) {
    const request = setRequestRevision(change.request, getRequestRevision(lastItem.request) ?? 0);
    return writeItem(transaction, device, { ...change, request }, lastItem.sequence);
  }
  return writeItem(transaction, device, change, null);
}

/**
 * Merging sends the change earlier than the items behind `item`. That is safe only if neither
 * depends on the other. Records of one entity can collide, as two time entries do.
 */
function isMergeable(item: OutboxItem, change: Change, items: OutboxItem[]): boolean {
  const isSamePut =
    item.request.method === 'PUT' &&
    change.request.method === 'PUT' &&
    item.request.path === change.request.path;
  const isRelated = (later: OutboxItem) =>
    later.entity === item.entity || later.dependsOn.includes(item.id) || change.dependsOn?.includes(later.id);
  return (
    isSamePut &&
    item.attemptCount === 0 &&
    !items.some((later) => later.sequence > item.sequence && isRelated(later))
  );
}

async function writeItem(
  transaction: Transaction,
  device: DeviceServices,
  change: Change,
  sequence: number | null,
): Promise<number> {
  const values = [
    sequence,
    device.generateId(),
    JSON.stringify(change.request),
    JSON.stringify(change.dependsOn?.filter(Boolean) ?? []),
    device.getNow().toISOString(),
    ...getRecordValues(change.entity, change.id, change.record),
  ];
  const [row] = await transaction.query<{ sequence: number }>(
    `REPLACE INTO outbox (sequence, idempotency_key, request, depends_on, created_at, ${RECORD_COLUMNS.join()})
     VALUES (${values.map(() => '?').join()}) RETURNING sequence`,
    values,
  );
  markOutboxChanged(transaction, change.entity);
  return row!.sequence;
}

export function markOutboxChanged(transaction: Transaction, entity: Entity): void {
  transaction.markChanged(entity);
  transaction.markChanged('outbox');
}

/** Queues a record's rejected item again. After a revision conflict it then replaces the server's version. */
export async function retryRejectedItem(transaction: Transaction, recordId: string): Promise<void> {
  const items = await listOutboxItems(transaction);
  const rejectedItem = items.find((item) => item.id === recordId && item.rejection);
  if (!rejectedItem) return;
  if (rejectedItem.rejection?.code === 'revision_conflict') {
    const serverRevision = (await getServerRevision(transaction, rejectedItem.entity, recordId)) ?? 0;
    for (const item of items.filter(({ id }) => id === recordId)) {
      const request = JSON.stringify(setRequestRevision(item.request, serverRevision));
      await transaction.query('UPDATE outbox SET request = ? WHERE sequence = ?', [request, item.sequence]);
    }
  }
  // The server stores no idempotency key for a refusal, so the key can be used again.
  await transaction.query(
    'UPDATE outbox SET rejection = NULL, attempt_count = 0, was_pulled = 0 WHERE id = ?',
    [recordId],
  );
  markOutboxChanged(transaction, rejectedItem.entity);
}

/** Drops all unsent changes of a record. Items that depended on it are sent and get their own answer. */
export async function discardItems(transaction: Transaction, recordId: string): Promise<void> {
  const rows = await transaction.query<{ entity: Entity }>(
    'DELETE FROM outbox WHERE id = ? RETURNING entity',
    [recordId],
  );
  rows.forEach((row) => markOutboxChanged(transaction, row.entity));
}
