import type { SqlValue } from '@/device/types';

import type { Queryable } from './database';
import type { Entity, RecordByEntity } from './entities';
import { normaliseTime } from './record-columns';

/** `isPending` marks a record with a change that the server has not confirmed. */
export type Cached<E extends Entity> = RecordByEntity[E] & { isPending?: true };

/** Filters by the fields that entities.ts indexes. An undefined property does not filter. */
export interface RecordFilter {
  ids?: string[];
  clientId?: string | string[];
  userId?: string;
  threadId?: string;
  parentId?: string | string[];
  status?: string | string[];
  /** start ≥ value */
  startsFrom?: Date | string;
  /** start < value */
  startsBefore?: Date | string;
  /** end > value */
  endsAfter?: Date | string;
  /** By start. The default is ascending. */
  order?: 'ascending' | 'descending';
  limit?: number;
}

/** The WHERE clause for `filter` on the `records` view. */
export function buildConditions(
  entity: Entity,
  filter: RecordFilter,
): { sql: string; parameters: SqlValue[] } {
  // With ids given, the unary plus keeps SQLite on the id index instead of scanning the entity.
  const conditions = [filter.ids ? '+entity = ?' : 'entity = ?'];
  const parameters: SqlValue[] = [entity];
  const matches = {
    id: filter.ids,
    client_id: filter.clientId,
    user_id: filter.userId,
    thread_id: filter.threadId,
    parent_id: filter.parentId,
    status: filter.status,
  };
  for (const [column, value] of Object.entries(matches)) {
    if (value === undefined) continue;
    conditions.push(Array.isArray(value) ? `${column} IN (SELECT value FROM json_each(?))` : `${column} = ?`);
    parameters.push(Array.isArray(value) ? JSON.stringify(value) : value);
  }
  const bounds = {
    'start_at >= ?': filter.startsFrom,
    'start_at < ?': filter.startsBefore,
    'end_at > ?': filter.endsAfter,
  };
  for (const [condition, value] of Object.entries(bounds)) {
    if (value === undefined) continue;
    conditions.push(condition);
    parameters.push(normaliseTime(value));
  }
  return { sql: conditions.join(' AND '), parameters };
}

export interface RecordRow {
  data: string;
  is_pending: number;
}

/** Converts a row of a feature's own query on the `records` view. */
export function parseRecordRow<E extends Entity>(row: RecordRow): Cached<E> {
  const record = JSON.parse(row.data) as Cached<E>;
  if (row.is_pending) record.isPending = true;
  else delete record.isPending;
  return record;
}

/** Reads server records with the pending changes laid over them. */
export async function listRecords<E extends Entity>(
  source: Queryable,
  entity: E,
  filter: RecordFilter = {},
): Promise<Cached<E>[]> {
  const { sql, parameters } = buildConditions(entity, filter);
  const direction = filter.order === 'descending' ? 'DESC' : 'ASC';
  // With a list filter, SQLite would rather scan the whole entity in order than sort. The unary plus makes it sort.
  const sortKey = Object.values(filter).some(Array.isArray) ? '+start_at' : 'start_at';
  const rows = await source.query<RecordRow>(
    `SELECT data, is_pending, start_at FROM records WHERE ${sql} ORDER BY ${sortKey} ${direction} LIMIT ?`,
    [...parameters, filter.limit ?? -1],
  );
  return rows.map((row) => parseRecordRow<E>(row));
}

export async function getRecord<E extends Entity>(
  source: Queryable,
  entity: E,
  id: string,
): Promise<Cached<E> | null> {
  const [row] = await source.query<RecordRow>(
    'SELECT data, is_pending FROM records WHERE id = ? AND entity = ?',
    [id, entity],
  );
  return row ? parseRecordRow<E>(row) : null;
}

export async function countRecords(
  source: Queryable,
  entity: Entity,
  filter: RecordFilter = {},
): Promise<number> {
  const { sql, parameters } = buildConditions(entity, filter);
  const [row] = await source.query<{ count: number }>(
    `SELECT count(*) AS count FROM records WHERE ${sql}`,
    parameters,
  );
  return row?.count ?? 0;
}

/** The revision of the server's version, or null when the cache does not hold one. */
export async function getServerRevision(
  source: Queryable,
  entity: Entity,
  id: string,
): Promise<number | null> {
  const [row] = await source.query<{ revision: number }>(
    'SELECT revision FROM server_records WHERE id = ? AND entity = ?',
    [id, entity],
  );
  return row?.revision ?? null;
}
