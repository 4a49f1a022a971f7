import type { Queryable } from '@/database/database';
import type { Entity, RecordByEntity } from '@/database/entities';

import type { OutboxItem, Rejection } from './types';

type OutboxRow = Omit<OutboxItem, 'request' | 'dependsOn' | 'rejection'> & {
  request: string | null;
  dependsOn: string;
  rejection: string | null;
};

/** All items in the order in which they are sent. */
export async function listOutboxItems(source: Queryable): Promise<OutboxItem[]> {
  const rows = await source.query<OutboxRow>(
    `SELECT sequence, idempotency_key AS idempotencyKey, entity, id, request, depends_on AS dependsOn,
            attempt_count AS attemptCount, rejection
     FROM outbox ORDER BY sequence`,
  );
  return rows.map((row) => ({
    ...row,
    request: JSON.parse(row.request ?? 'null'),
    dependsOn: JSON.parse(row.dependsOn),
    rejection: JSON.parse(row.rejection ?? 'null'),
  }));
}

export interface UnsentRecordOf<E extends Entity> {
  entity: E;
  id: string;
  /** What the user last saved, or for a deletion the server's version. */
  record: RecordByEntity[E] | null;
  isDeletion: boolean;
  savedAt: string;
  rejection: Rejection | null;
}

export type UnsentRecord = { [E in Entity]: UnsentRecordOf<E> }[Entity];

/** One entry per record, however many changes it has. */
export async function listUnsentRecords(source: Queryable): Promise<UnsentRecord[]> {
  type Row = { entity: Entity; id: string; savedAt: string; isDeletion: number } & Record<
    'data' | 'rejection',
    string | null
  >;
  const rows = await source.query<Row>(
    `SELECT entity, id, created_at AS savedAt, data IS NULL AS isDeletion,
            coalesce(data, (SELECT data FROM server_records WHERE id = item.id AND entity = item.entity)) AS data,
            (SELECT max(rejection) FROM outbox WHERE id = item.id) AS rejection
     FROM outbox item WHERE sequence IN (SELECT max(sequence) FROM outbox GROUP BY id) ORDER BY sequence`,
  );
  return rows.map(({ data, ...row }) => ({
    ...row,
    isDeletion: Boolean(row.isDeletion),
    record: JSON.parse(data ?? 'null'),
    rejection: JSON.parse(row.rejection ?? 'null'),
  }));
}

export async function countUnsentRecords(
  source: Queryable,
): Promise<{ unsentCount: number; rejectedCount: number }> {
  const [counts] = await source.query<{ unsentCount: number; rejectedCount: number }>(
    `SELECT count(DISTINCT id) AS unsentCount,
            count(DISTINCT CASE WHEN rejection IS NOT NULL THEN id END) AS rejectedCount
     FROM outbox`,
  );
  return counts ?? { unsentCount: 0, rejectedCount: 0 };
}
