import type { Transaction } from '@/database/database';
import { getRevision } from '@/database/entities';

import type { OutboxItem, OutboxRequest } from './types';

/** Undefined for a request whose body has no `revision`. */
export function getRequestRevision(request: OutboxRequest): number | undefined {
  return request.method !== 'UPLOAD' && request.body && 'revision' in request.body
    ? getRevision(request.body)
    : undefined;
}

/** Leaves a request without `revision` as it is. */
export function setRequestRevision(request: OutboxRequest, revision: number): OutboxRequest {
  if (request.method === 'UPLOAD' || getRequestRevision(request) === undefined) return request;
  return { ...request, body: { ...request.body, revision } };
}

/** Moves the item's revision past the phone's own acknowledged writes, and never past anyone else's. */
export async function advanceRequestRevision(
  transaction: Transaction,
  item: OutboxItem,
): Promise<OutboxRequest> {
  const [row] = await transaction.query<{ last_revision: number }>(
    'SELECT last_revision FROM own_revisions WHERE id = ? AND entity = ? AND ? BETWEEN first_revision AND last_revision',
    [item.id, item.entity, getRequestRevision(item.request) ?? null],
  );
  return row ? setRequestRevision(item.request, row.last_revision) : item.request;
}

export async function recordOwnRevision(
  transaction: Transaction,
  item: OutboxItem,
  acknowledgedRevision: number,
): Promise<void> {
  const sentRevision = getRequestRevision(item.request);
  if (sentRevision === undefined) return;
  await transaction.query(
    `INSERT INTO own_revisions (entity, id, first_revision, last_revision) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET
       first_revision = iif(last_revision = excluded.first_revision, first_revision, excluded.first_revision),
       last_revision = excluded.last_revision`,
    [item.entity, item.id, sentRevision, acknowledgedRevision],
  );
}
